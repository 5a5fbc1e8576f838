import { isNoun, sharesKeyword } from '../threads/keywords.js';
import { addLinkFeatures } from '../threads/link-features.js';
import { isPoll } from '../threads/posts.js';

export const MIN_POST_COUNT = 5;

const MAX_SHORT_POST_COUNT = 6;
const MIN_EXCLUSIVE_SHARE = 0.7;
const UNRELATED_LINK_SCORE = -4;
/** Threads with more messages than this between them are not compared, which bounds the work in a long chat. */
const MAX_THREAD_DISTANCE = 150;

const areNear = (left, right) =>
  left.startIndex - right.endIndex <= MAX_THREAD_DISTANCE && right.startIndex - left.endIndex <= MAX_THREAD_DISTANCE;

/** Returns how much `thread` looks like a detached part of one of `largerThreads`. */
function measureRedundancy(thread, largerThreads, model) {
  const linkScores = largerThreads.map((other) => {
    const [earlier, later] = thread.startIndex < other.startIndex ? [thread, other] : [other, thread];
    return model.scoreOption('link', later, earlier, (sum) => addLinkFeatures(sum, later, earlier));
  });
  return Math.max(UNRELATED_LINK_SCORE, ...linkScores) - UNRELATED_LINK_SCORE;
}

/** Returns the keywords that several posts of a thread have, and how many of them are nouns that few others use. */
function findRecurringKeywords({ keywords, counts }) {
  const recurringKeywords = [];
  let exclusiveNounCount = 0;
  for (let index = 0; index < keywords.length; index++) {
    const keyword = keywords[index];
    if (counts[index] === 1 || keyword.item) continue;
    recurringKeywords.push(keyword);
    if (isNoun(keyword) && counts[index] > MIN_EXCLUSIVE_SHARE * keyword.postCount) exclusiveNounCount++;
  }
  return { recurringKeywords, exclusiveNounCount };
}

/** Returns the features that tell whether `thread` is one whole topic, apart from those of `largerThreads`. */
export function describeTopic(thread, largerThreads, model) {
  const { posts, passages, mainNoun, startIndex } = thread;
  const neighbours = largerThreads.filter((other) => areNear(thread, other));
  const { recurringKeywords, exclusiveNounCount } = findRecurringKeywords(thread);
  const recurringDays = recurringKeywords.filter(({ kind }) => kind === 'date');
  return {
    brevity: MIN_POST_COUNT / posts.length,
    isShort: posts.length <= MAX_SHORT_POST_COUNT,
    passageCount: Math.log(passages.length),
    longestPassageLength: Math.log(Math.max(...passages.map((passage) => passage.length))),
    exclusiveNounCount: Math.log1p(exclusiveNounCount),
    cohesion: posts.filter(({ keywords }) => sharesKeyword(keywords, recurringKeywords)).length / posts.length,
    opensWithMainNoun: posts[0].keywords.includes(mainNoun),
    resumesItem: posts[0].keywords.some(({ item }) => item && item.sourceRefs[0] < startIndex),
    hasItem: thread.hasItem,
    hasPoll: posts.some(isPoll),
    sharesDay: neighbours.some(({ keywords }) => sharesKeyword(recurringDays, keywords)),
    redundancy: measureRedundancy(thread, neighbours, model),
  };
}
