import { measureBanterLevel } from '../text/banter.js';
import { mapArray } from '../text/collections.js';
import { createKeywordTable } from './keywords.js';
import { linkPassages } from './link.js';
import { createThreadModel } from './model.js';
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
 * @property {object} model See `createThreadModel`.
 */

/** Returns the distinct `senders` of `messages`, and for each message the index of its sender among them. */
function numberSenders(messages) {
  const idsBySender = new Map();
  const senderIds = mapArray(messages, ({ sender }) => {
    if (!idsBySender.has(sender)) idsBySender.set(sender, idsBySender.size);
    return idsBySender.get(sender);
  });
  return { senders: [...idsBySender.keys()], senderIds };
}

/**
 * Separates the threads of `chat`, also where they interleave or resume days later.
 * @param {object[]} items The chat's events and to-dos, each of which ties its source messages together.
 * @returns {Conversation}
 */
export function analyzeConversation(chat, items, model = createThreadModel(WEIGHTS)) {
  const { senders, senderIds } = numberSenders(chat.messages);
  const keywordTable = createKeywordTable(chat, senders);
  const posts = createPosts(chat.messages, senderIds, items, keywordTable);
  const threads = linkPassages(splitPassages(posts, model), model);
  const { getKeyword, listKeywords } = keywordTable;
  const banterLevel = measureBanterLevel(posts.length, items.length);
  return { chat, items, posts, threads, banterLevel, getKeyword, listKeywords, model };
}
