import { createModel } from '../text/model.js';
import { linkPassages } from './link.js';
import { mergeThreads } from './merge.js';
import { splitPassages } from './passages.js';
import { createPosts } from './posts.js';
import { WEIGHTS } from './weights.js';

/**
 * A chat divided by subject. Decisions, open questions and topics are read from it.
 * @typedef {object} Conversation
 * @property {object} chat
 * @property {import('./posts.js').Post[]} posts One for each message, at the message's index.
 * @property {import('./thread.js').Thread[]} threads
 * @property {(token: object) => import('./posts.js').Keyword | null} getKeyword
 * @property {(message: object) => import('./posts.js').Post[]} getPassage
 * @property {(message: object) => import('./thread.js').Thread} getThread
 * @property {object} model Scores named features.
 */

function indexByMessage(groups, getPosts) {
  const groupsByMessage = new Map();
  for (const group of groups) for (const post of getPosts(group)) groupsByMessage.set(post.message, group);
  return (message) => groupsByMessage.get(message);
}

/**
 * Separates the threads of `chat`, also where they interleave or resume days later.
 * @param {object[]} items The chat's events and to-dos, each of which ties its source messages together.
 * @returns {Conversation}
 */
export function analyzeConversation(chat, items, model = createModel(WEIGHTS)) {
  const { posts, getKeyword } = createPosts(chat, items);
  const passages = splitPassages(posts, model);
  const threads = mergeThreads(linkPassages(passages, model));
  const getPassage = indexByMessage(passages, (passage) => passage);
  const getThread = indexByMessage(threads, (thread) => thread.posts);
  return { chat, posts, threads, getKeyword, getPassage, getThread, model };
}
