import { isNoun } from '../threads/keywords.js';
import { describeLink } from '../threads/link-features.js';
import { countPosts } from '../threads/thread.js';

export const MIN_POST_COUNT = 5;

const MAX_SHORT_POST_COUNT = 6;
const MIN_EXCLUSIVE_SHARE = 0.7;
const UNRELATED_LINK_SCORE = -4;

const getStartIndex = (thread) => thread.posts[0].message.index;

/** Returns how much `thread` looks like a detached part of one of `largerThreads`. */
function measureRedundancy(thread, largerThreads, model) {
  const linkScores = largerThreads.map((other) => {
    const [earlier, later] = getStartIndex(thread) < getStartIndex(other) ? [thread, other] : [other, thread];
    return model.score('link', later, describeLink(earlier, later));
  });
  return Math.max(UNRELATED_LINK_SCORE, ...linkScores) - UNRELATED_LINK_SCORE;
}

/** Returns the features that tell whether `thread` is one whole topic, apart from those of `largerThreads`. */
export function describeTopic(thread, largerThreads, model) {
  const { posts, counts, mainNoun } = thread;
  const isRecurring = (keyword) => !keyword.item && countPosts(thread, keyword) > 1;
  const isRecurringSubject = (keyword) => (isNoun(keyword) || keyword.kind === 'subject') && isRecurring(keyword);
  const isExclusiveNoun = (keyword) =>
    isNoun(keyword) && countPosts(thread, keyword) > MIN_EXCLUSIVE_SHARE * keyword.posts.length;
  const countPostsWith = (isMatch) => posts.filter((post) => post.keywords.some(isMatch)).length;
  const recurringKeywords = [...counts.keys()].filter(isRecurring);
  const recurringDays = recurringKeywords.filter(({ kind }) => kind === 'date');
  return {
    brevity: MIN_POST_COUNT / posts.length,
    isShort: posts.length <= MAX_SHORT_POST_COUNT,
    passageCount: Math.log(thread.passageCount),
    longestPassageLength: Math.log(Math.max(...posts.map((post) => post.passage.length))),
    senderCount: Math.log(thread.senderCounts.size),
    nounPostCount: Math.log1p(countPostsWith(isRecurringSubject)),
    exclusiveNounCount: Math.log1p(recurringKeywords.filter(isExclusiveNoun).length),
    cohesion: countPostsWith(isRecurring) / posts.length,
    opensWithMainNoun: posts[0].keywords.includes(mainNoun),
    hasItem: thread.hasItem,
    hasPoll: posts.some((post) => post.message.kind === 'poll'),
    sharesMainNoun: largerThreads.some(
      (other) => countPosts(other, mainNoun) > 1 || countPosts(thread, other.mainNoun) > 1,
    ),
    sharesDay: largerThreads.some((other) => recurringDays.some((day) => other.counts.has(day))),
    redundancy: measureRedundancy(thread, largerThreads, model),
  };
}
