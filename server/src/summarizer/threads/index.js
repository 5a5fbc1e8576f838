import { createModel } from '../text/model.js';
import { measureBanterLevel } from '../text/banter.js';
import { createKeywordTable } from './keywords.js';
import { linkPassages } from './link.js';
import { splitPassages } from './passages.js';
import { createPosts } from './posts.js';
import { WEIGHTS } from './weights.js';

/**
 * A chat divided by subject. Decisions, open questions and topics are read from it.
 * @typedef {object} Conversation
 * @property {object} chat
 * @property {object[]} items The chat's events and to-dos.
 * @property {import('./posts.js').Post[]} posts One for each message, at the message's index.
 * @property {import('./thread.js').Thread[]} threads
 * @property {(token: object) => import('./keywords.js').Keyword | null} getKeyword
 * @property {(tokens: object[]) => import('./keywords.js').Keyword[]} listKeywords The distinct keywords of `tokens`.
 * @property {number} banterLevel 0 for a chat with the usual share of events and to-dos, and higher with fewer.
 * @property {object} model See `createModel`.
 */

/**
 * Separates the threads of `chat`, also where they interleave or resume days later.
 * @param {object[]} items The chat's events and to-dos, each of which ties its source messages together.
 * @returns {Conversation}
 */
export function analyzeConversation(chat, items, model = createModel(WEIGHTS)) {
  const keywordTable = createKeywordTable(chat);
  const posts = createPosts(chat.messages, items, keywordTable);
  const threads = linkPassages(splitPassages(posts, model), model);
  const { getKeyword, listKeywords } = keywordTable;
  const banterLevel = measureBanterLevel(posts.length, items.length);
  return { chat, items, posts, threads, banterLevel, getKeyword, listKeywords, model };
}
