import { buildItem } from '../text/build-item.js';
import { createFilledArray, flatMapArray } from '../text/collections.js';
import { describeTopic, MIN_POST_COUNT } from './features.js';
import { collectPassages } from './follow-ups.js';
import { groupBySubject } from './groups.js';
import { summarizePassages } from './summary.js';

const MAX_TOPIC_COUNT = 15;
const MAX_CANDIDATE_COUNT = 40;
const MAX_GREETING_SHARE = 0.4;
const MIN_TOPIC_SCORE = -0.5;

/**
 * A Conversation with `listItems`, which returns the events, to-dos and decisions that cite a post.
 * @typedef {import('../threads/index.js').Conversation & { listItems: (post: object) => object[] }} TopicContext
 */

/** @returns {TopicContext} */
function createContext(conversation, decisions) {
  const itemsByIndex = createFilledArray(conversation.posts.length, null);
  const listItems = (post) => itemsByIndex[post.index] ?? post.items;
  for (const decision of decisions) {
    for (const index of decision.sourceRefs) itemsByIndex[index] = [...listItems(conversation.posts[index]), decision];
  }
  return { ...conversation, listItems };
}

/** Returns the threads that may be topics, the largest first. */
function listCandidates(threads) {
  return threads
    .filter(
      ({ posts, greetingCount }) =>
        posts.length >= MIN_POST_COUNT && greetingCount <= MAX_GREETING_SHARE * posts.length,
    )
    .sort((left, right) => right.posts.length - left.posts.length)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the threads that are topics, the most coherent first. The only thread of a chat is always one. */
function rankThreads({ threads, model }) {
  return listCandidates(threads)
    .map((thread, index, candidates) => ({
      thread,
      score: model.score('topic', thread, describeTopic(thread, candidates.slice(0, index), model)),
    }))
    .filter(({ score }) => score >= MIN_TOPIC_SCORE || threads.length === 1)
    .sort((left, right) => right.score - left.score)
    .map(({ thread }) => thread);
}

/**
 * Returns the most coherent of the large threads as topics, in order of their first message. A thread is left out if no
 * noun phrase names its subject, or if it says too little about that.
 * @param {import('../threads/index.js').Conversation} conversation
 * @param {object[]} decisions The chat's decisions, with which a summary can end.
 */
export function extractTopics(conversation, decisions) {
  const context = createContext(conversation, decisions);
  const groups = groupBySubject(rankThreads(conversation), context);
  const usedThreads = new Set(groups.flatMap(({ threads }) => threads));
  const topicsByTitle = new Map();
  for (const group of groups) {
    const { title } = group.subject;
    const passages = collectPassages(group, usedThreads, context);
    const detail = !topicsByTitle.has(title) && summarizePassages(passages, group.subject, context);
    if (!detail) continue;
    const sources = flatMapArray(passages, (passage) => passage)
      .map((post) => post.message)
      .filter((message) => message.text);
    topicsByTitle.set(title, buildItem({ type: 'topic', title, detail, sources }));
    if (topicsByTitle.size === MAX_TOPIC_COUNT) break;
  }
  return [...topicsByTitle.values()].sort((left, right) => left.sourceRefs[0] - right.sourceRefs[0]);
}
