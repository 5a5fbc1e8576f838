import { buildItem } from '../text/build-item.js';
import { isNoun } from '../threads/keywords.js';
import { describeLink } from '../threads/link-features.js';
import { countPosts } from '../threads/thread.js';
import { summarizeThread } from './summary.js';
import { findThreadTitle } from './title.js';

const MIN_POST_COUNT = 5;
const MAX_SHORT_POST_COUNT = 6;
const MAX_TOPIC_COUNT = 15;
const MAX_CANDIDATE_COUNT = 40;
const MAX_GREETING_SHARE = 0.4;
const MIN_EXCLUSIVE_SHARE = 0.7;
const MIN_TOPIC_SCORE = -0.5;
const UNRELATED_LINK_SCORE = -4;

const getStartIndex = (thread) => thread.posts[0].message.index;
const byStartIndex = (left, right) => getStartIndex(left) - getStartIndex(right);

/** Returns how much `thread` looks like a stray part of one of `largerThreads`. */
function measureRedundancy(thread, largerThreads, model) {
  const linkScores = largerThreads.map((other) => {
    const [earlier, later] = [thread, other].sort(byStartIndex);
    return model.score('link', later, describeLink(earlier, later));
  });
  return Math.max(UNRELATED_LINK_SCORE, ...linkScores) - UNRELATED_LINK_SCORE;
}

function describeTopic(thread, largerThreads, model) {
  const { posts, counts, mainNoun } = thread;
  const isRepeated = (keyword) => !keyword.item && countPosts(thread, keyword) > 1;
  const isExclusiveNoun = (keyword) =>
    isNoun(keyword) && isRepeated(keyword) && countPosts(thread, keyword) > MIN_EXCLUSIVE_SHARE * keyword.messageCount;
  return {
    brevity: MIN_POST_COUNT / posts.length,
    isShort: posts.length <= MAX_SHORT_POST_COUNT,
    passageCount: Math.log(thread.passageCount),
    senderCount: Math.log(thread.senderCounts.size),
    longestPassageLength: Math.log(Math.max(...posts.map((post) => post.passage.length))),
    nounPostCount: Math.log1p(
      posts.filter((post) => post.keywords.some((k) => (isNoun(k) || k.kind === 'subject') && isRepeated(k))).length,
    ),
    sharesMainNoun: largerThreads.some(
      (other) => countPosts(other, mainNoun) > 1 || countPosts(thread, other.mainNoun) > 1,
    ),
    sharesDay: largerThreads.some((other) =>
      [...counts].some(([k, c]) => k.kind === 'date' && c > 1 && other.counts.has(k)),
    ),
    exclusiveNounCount: Math.log1p([...counts.keys()].filter(isExclusiveNoun).length),
    cohesion: posts.filter((post) => post.keywords.some(isRepeated)).length / posts.length,
    opensWithMainNoun: posts[0].keywords.includes(mainNoun),
    hasItem: thread.hasItem,
    hasPoll: posts.some((post) => post.message.kind === 'poll'),
    redundancy: measureRedundancy(thread, largerThreads, model),
  };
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

/**
 * Returns the largest coherent threads as topics, in order of their first message.
 * @param {import('../threads/index.js').Conversation} conversation
 * @param {object[]} decisions The chat's decisions, which a summary prefers to quote.
 */
export function extractTopics(conversation, decisions) {
  const { threads, model } = conversation;
  const candidates = listCandidates(threads);
  const topicsByTitle = new Map();
  for (const [rank, thread] of candidates.entries()) {
    const features = describeTopic(thread, candidates.slice(0, rank), model);
    if (model.score('topic', thread, features) < MIN_TOPIC_SCORE) continue;
    const title = findThreadTitle(thread, conversation);
    if (!title || topicsByTitle.has(title.text)) continue;
    const detail = summarizeThread(thread, title.keywords, conversation, decisions);
    const sources = thread.posts.map((post) => post.message).filter((message) => message.text);
    topicsByTitle.set(title.text, buildItem({ type: 'topic', title: title.text, detail, sources }));
    if (topicsByTitle.size === MAX_TOPIC_COUNT) break;
  }
  return [...topicsByTitle.values()].sort((left, right) => left.sourceRefs[0] - right.sourceRefs[0]);
}
