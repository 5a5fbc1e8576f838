import { isNoun } from '../threads/keywords.js';
import { addLinkFeatures } from '../threads/link-features.js';
import { isPoll } from '../threads/posts.js';
import { countPosts } from '../threads/thread.js';

export const MIN_POST_COUNT = 5;

const MAX_SHORT_POST_COUNT = 6;
const MIN_EXCLUSIVE_SHARE = 0.7;
const UNRELATED_LINK_SCORE = -4;
/** Threads with more messages than this between them are not compared, which bounds the work in a long chat. */
const MAX_THREAD_DISTANCE = 150;

const getStartIndex = (thread) => thread.posts[0].message.index;
const getEndIndex = (thread) => thread.posts.at(-1).message.index;
const areNear = (left, right) =>
  Math.max(getStartIndex(left) - getEndIndex(right), getStartIndex(right) - getEndIndex(left)) <= MAX_THREAD_DISTANCE;

/** Returns how much `thread` looks like a detached part of one of `largerThreads`. */
function measureRedundancy(thread, largerThreads, model) {
  const linkScores = largerThreads.map((other) => {
    const [earlier, later] = getStartIndex(thread) < getStartIndex(other) ? [thread, other] : [other, thread];
    return model.scoreBySum('link', later, earlier, addLinkFeatures);
  });
  return Math.max(UNRELATED_LINK_SCORE, ...linkScores) - UNRELATED_LINK_SCORE;
}

/** Returns the features that tell whether `thread` is one whole topic, apart from those of `largerThreads`. */
export function describeTopic(thread, largerThreads, model) {
  const { posts, passages, counts, mainNoun } = thread;
  const neighbours = largerThreads.filter((other) => areNear(thread, other));
  const recurringKeywords = [];
  thread.keywords.forEach((keyword, index) => {
    if (counts[index] > 1 && !keyword.item) recurringKeywords.push(keyword);
  });
  const isRecurring = (keyword) => recurringKeywords.includes(keyword);
  const isExclusiveNoun = (keyword) =>
    isNoun(keyword) && countPosts(thread, keyword) > MIN_EXCLUSIVE_SHARE * keyword.posts.length;
  const recurringDays = recurringKeywords.filter(({ kind }) => kind === 'date');
  return {
    brevity: MIN_POST_COUNT / posts.length,
    isShort: posts.length <= MAX_SHORT_POST_COUNT,
    passageCount: Math.log(passages.length),
    longestPassageLength: Math.log(Math.max(...passages.map((passage) => passage.length))),
    exclusiveNounCount: Math.log1p(recurringKeywords.filter(isExclusiveNoun).length),
    cohesion: posts.filter((post) => post.keywords.some(isRecurring)).length / posts.length,
    opensWithMainNoun: posts[0].keywords.includes(mainNoun),
    resumesItem: posts[0].keywords.some(({ item }) => item && item.sourceRefs[0] < getStartIndex(thread)),
    hasItem: thread.hasItem,
    hasPoll: posts.some(isPoll),
    sharesDay: neighbours.some((other) => recurringDays.some((day) => other.keywords.includes(day))),
    redundancy: measureRedundancy(thread, neighbours, model),
  };
}
