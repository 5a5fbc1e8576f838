import { parseDayNumber } from '../dates/wall-clock.js';
import { isNoun } from './keywords.js';

/** Added to each squared norm, so that one shared word does not make two very short passages identical. */
const NORM_SMOOTHING = 1;
const MIN_REPEATED_POST_SHARE = 0.07;

/**
 * The posts on one subject, in order. Its vector has `weight * sqrt(count)` for each keyword.
 * @typedef {object} Thread
 * @property {import('./posts.js').Post[]} posts
 * @property {import('./posts.js').Post[][]} passages
 * @property {import('./keywords.js').Keyword[]} keywords Distinct.
 * @property {Map<import('./keywords.js').Keyword, number>} counts The number of posts with each keyword.
 * @property {import('./keywords.js').Keyword | null} mainNoun
 * @property {number[]} eventDayNumbers The days of its events.
 * @property {Map<string, number>} senderCounts The number of posts by each member.
 * @property {number} greetingCount
 * @property {boolean} hasItem An event or a to-do cites one of its posts.
 * @property {number} squaredWordNorm Of the vector of its words, for cosine similarity.
 * @property {number} squaredSubjectNorm Of the vector of its subjects.
 */

export function countPosts(thread, keyword) {
  return thread.counts.get(keyword) ?? 0;
}

/** The longer the thread, the more often a keyword must occur to be characteristic of it. */
export function isRepeated(thread, keyword) {
  return countPosts(thread, keyword) > Math.max(1, thread.posts.length * MIN_REPEATED_POST_SHARE);
}

function addKeyword(thread, keyword) {
  const { kind, weight, item } = keyword;
  const count = countPosts(thread, keyword) + 1;
  thread.counts.set(keyword, count);
  if (count === 1) thread.keywords.push(keyword);
  if (kind === 'subject') thread.squaredSubjectNorm += weight * weight;
  else thread.squaredWordNorm += weight * weight;
  if (item) thread.hasItem = true;
  if (item?.startAt && count === 1) thread.eventDayNumbers.push(parseDayNumber(item.startAt));
  const { mainNoun } = thread;
  if (isNoun(keyword) && (!mainNoun || count * weight > countPosts(thread, mainNoun) * mainNoun.weight)) {
    thread.mainNoun = keyword;
  }
}

export function addPassage(thread, passage) {
  thread.passages.push(passage);
  for (const post of passage) {
    const { sender } = post.message;
    post.thread = thread;
    thread.posts.push(post);
    thread.senderCounts.set(sender, (thread.senderCounts.get(sender) ?? 0) + 1);
    if (post.isGreeting) thread.greetingCount++;
    for (const keyword of post.threadKeywords) addKeyword(thread, keyword);
  }
}

/** @returns {Thread} */
export function createThread(passage) {
  const thread = {
    posts: [],
    passages: [],
    keywords: [],
    counts: new Map(),
    mainNoun: null,
    eventDayNumbers: [],
    senderCounts: new Map(),
    greetingCount: 0,
    hasItem: false,
    squaredWordNorm: NORM_SMOOTHING,
    squaredSubjectNorm: NORM_SMOOTHING,
  };
  addPassage(thread, passage);
  return thread;
}
