import { buildItem } from '../text/build-item.js';
import { describeTopic, MIN_POST_COUNT } from './features.js';
import { summarizeThread } from './summary.js';
import { findThreadTitle } from './title.js';

const MAX_TOPIC_COUNT = 15;
const MAX_CANDIDATE_COUNT = 40;
const MAX_GREETING_SHARE = 0.4;
const MIN_TOPIC_SCORE = -0.1;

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

/** Returns the threads that are topics, the most coherent first. */
function rankThreads({ threads, model }) {
  return listCandidates(threads)
    .map((thread, index, candidates) => ({
      thread,
      score: model.score('topic', thread, describeTopic(thread, candidates.slice(0, index), model)),
    }))
    .filter(({ score }) => score >= MIN_TOPIC_SCORE)
    .sort((left, right) => right.score - left.score)
    .map(({ thread }) => thread);
}

/**
 * Returns the most coherent of the large threads as topics, in order of their first message.
 * @param {import('../threads/index.js').Conversation} conversation
 * @param {object[]} decisions The chat's decisions, which a summary prefers to quote.
 */
export function extractTopics(conversation, decisions) {
  const topicsByTitle = new Map();
  for (const thread of rankThreads(conversation)) {
    const title = findThreadTitle(thread, conversation);
    if (!title || topicsByTitle.has(title.text)) continue;
    const detail = summarizeThread(thread, title.keywords, conversation, decisions);
    const sources = thread.posts.map((post) => post.message).filter((message) => message.text);
    topicsByTitle.set(title.text, buildItem({ type: 'topic', title: title.text, detail, sources }));
    if (topicsByTitle.size === MAX_TOPIC_COUNT) break;
  }
  return [...topicsByTitle.values()].sort((left, right) => left.sourceRefs[0] - right.sourceRefs[0]);
}
