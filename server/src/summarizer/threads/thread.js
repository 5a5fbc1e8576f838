import { isNoun } from './posts.js';

/** Added to each squared norm, so that one shared word does not make two very short passages identical. */
const NORM_SMOOTHING = 1;
const MIN_REPEATED_POST_SHARE = 0.07;

/**
 * The posts on one subject, in order.
 * @typedef {object} Thread
 * @property {import('./posts.js').Post[]} posts
 * @property {number} passageCount
 * @property {Map<import('./posts.js').Keyword, number>} counts The number of posts with each keyword.
 * @property {import('./posts.js').Keyword | null} mainNoun
 * @property {Set<import('./posts.js').Keyword>} eventDays The dates of its events.
 * @property {Map<string, number>} senderCounts The number of posts by each member.
 * @property {boolean} hasItem An event or a to-do cites one of its posts.
 * @property {{ word: number, subject: number }} squaredNorms Of the keyword vectors, for cosine similarity.
 */

export const getVectorName = (keyword) => (keyword.kind === 'subject' ? 'subject' : 'word');

/** Returns the TF-IDF weight of a keyword that is in `count` posts of a thread. */
export function weighKeyword(keyword, count) {
  return count === 0 ? 0 : keyword.weight * (1 + Math.log(count));
}

export function countPosts(thread, keyword) {
  return thread.counts.get(keyword) ?? 0;
}

/** The longer the thread, the more often a keyword must occur to be characteristic of it. */
export function isRepeated(thread, keyword) {
  return countPosts(thread, keyword) > Math.max(1, thread.posts.length * MIN_REPEATED_POST_SHARE);
}

function addKeyword(thread, keyword) {
  const count = countPosts(thread, keyword) + 1;
  thread.counts.set(keyword, count);
  thread.squaredNorms[getVectorName(keyword)] +=
    weighKeyword(keyword, count) ** 2 - weighKeyword(keyword, count - 1) ** 2;
  if (keyword.item) thread.hasItem = true;
  if (keyword.day) thread.eventDays.add(keyword.day);
  const { mainNoun } = thread;
  if (isNoun(keyword) && (!mainNoun || count * keyword.weight > countPosts(thread, mainNoun) * mainNoun.weight)) {
    thread.mainNoun = keyword;
  }
}

export function addPassage(thread, passage) {
  thread.passageCount++;
  for (const post of passage) {
    const { sender } = post.message;
    thread.posts.push(post);
    thread.senderCounts.set(sender, (thread.senderCounts.get(sender) ?? 0) + 1);
    for (const keyword of post.keywords) addKeyword(thread, keyword);
  }
  return thread;
}

/** Moves the posts of `other`, which can interleave with those of `thread`, into `thread`. */
export function absorbThread(thread, other) {
  addPassage(thread, other.posts);
  thread.passageCount += other.passageCount - 1;
  thread.posts.sort((left, right) => left.message.index - right.message.index);
}

/** @returns {Thread} */
export function createThread(passage) {
  const squaredNorms = { word: NORM_SMOOTHING, subject: NORM_SMOOTHING };
  return addPassage(
    {
      posts: [],
      passageCount: 0,
      counts: new Map(),
      senderCounts: new Map(),
      eventDays: new Set(),
      hasItem: false,
      mainNoun: null,
      squaredNorms,
    },
    passage,
  );
}
