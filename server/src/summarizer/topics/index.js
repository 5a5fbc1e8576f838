import { buildItem } from '../text/build-item.js';
import { describeLink } from '../threads/link-features.js';
import { countPosts } from '../threads/thread.js';
import { summarizeThread } from './summary.js';
import { findThreadTitle } from './title.js';

const MIN_POST_COUNT = 5;
const MAX_SHORT_POST_COUNT = 6;
const MAX_TOPIC_COUNT = 15;
const MAX_CANDIDATE_COUNT = 40;
const MAX_GREETING_SHARE = 0.4;
const MIN_TOPIC_SCORE = -0.3;
const UNRELATED_LINK_SCORE = -4;

const getStartIndex = (thread) => thread.posts[0].message.index;
const byStartIndex = (left, right) => getStartIndex(left) - getStartIndex(right);
const measureShare = (thread, isMatch) => thread.posts.filter(isMatch).length / thread.posts.length;

/** Returns how much `thread` looks like a stray part of one of `largerThreads`. */
function measureRedundancy(thread, largerThreads, model) {
  const linkScores = largerThreads.map((other) => {
    const [earlier, later] = [thread, other].sort(byStartIndex);
    return model.score('link', { earlier, later }, describeLink(earlier, later));
  });
  return Math.max(UNRELATED_LINK_SCORE, ...linkScores) - UNRELATED_LINK_SCORE;
}

function describeTopic(thread, largerThreads, model) {
  const isRepeated = (keyword) => !keyword.item && countPosts(thread, keyword) > 1;
  return {
    brevity: MIN_POST_COUNT / thread.posts.length,
    isShort: thread.posts.length <= MAX_SHORT_POST_COUNT,
    passageCount: Math.log(thread.passageCount),
    mainNounCount: Math.log1p(countPosts(thread, thread.mainNoun)),
    cohesion: measureShare(thread, (post) => [...post.keywords].some(isRepeated)),
    opensWithMainNoun: thread.posts[0].keywords.has(thread.mainNoun),
    hasItem: thread.hasItem,
    hasPoll: thread.posts.some((post) => post.message.kind === 'poll'),
    redundancy: measureRedundancy(thread, largerThreads, model),
  };
}

function selectThreads({ threads, model }) {
  const candidates = threads
    .filter((thread) => thread.posts.length >= MIN_POST_COUNT)
    .filter((thread) => measureShare(thread, (post) => post.isGreeting) <= MAX_GREETING_SHARE)
    .sort((left, right) => right.posts.length - left.posts.length)
    .slice(0, MAX_CANDIDATE_COUNT);
  const isTopic = (thread, rank) =>
    model.score('topic', thread, describeTopic(thread, candidates.slice(0, rank), model)) >= MIN_TOPIC_SCORE;
  return candidates.filter(isTopic);
}

/**
 * Returns the largest coherent threads as topics, in order of their first message.
 * @param {import('../threads/index.js').Conversation} conversation
 * @param {object[]} decisions The chat's decisions, which a summary prefers to quote.
 */
export function extractTopics(conversation, decisions) {
  const topicsByTitle = new Map();
  for (const thread of selectThreads(conversation)) {
    const title = findThreadTitle(thread, conversation);
    if (!title || topicsByTitle.has(title.text)) continue;
    const detail = summarizeThread(thread, title.keywords, conversation, decisions);
    const sources = thread.posts.map((post) => post.message).filter((message) => message.text);
    topicsByTitle.set(title.text, buildItem({ type: 'topic', title: title.text, detail, sources }));
    if (topicsByTitle.size === MAX_TOPIC_COUNT) break;
  }
  return [...topicsByTitle.values()].sort((left, right) => left.sourceRefs[0] - right.sourceRefs[0]);
}
