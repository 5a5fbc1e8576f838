import { parseDayNumber } from '../dates/wall-clock.js';
import { isNoun } from './keywords.js';

/** Added to each squared norm, so that one shared word does not make two very short passages identical. */
const NORM_SMOOTHING = 1;
/** Bounds the search of `keywords` in a thread of pasted documents. Further words count only in its norm. */
const MAX_KEYWORD_COUNT = 2000;

/**
 * The posts on one subject, in order. Its vector has `weight * sqrt(count)` for each keyword.
 * @typedef {object} Thread
 * @property {number} index Among the chat's threads.
 * @property {import('./posts.js').Post[]} posts
 * @property {number} startIndex The message index of the first of `posts`.
 * @property {number} endIndex That of the last.
 * @property {import('./posts.js').Post} opening The first of `posts` that is not a placeholder, or else the first.
 * @property {import('./posts.js').Post[][]} passages
 * @property {import('./keywords.js').Keyword[]} keywords Distinct.
 * @property {number[]} counts The number of posts with each of `keywords`.
 * @property {import('./keywords.js').Keyword | null} mainNoun
 * @property {number} mainNounCount The number of posts with `mainNoun`.
 * @property {number[]} eventDayNumbers The days of its events.
 * @property {number} greetingCount
 * @property {boolean} hasItem An event or a to-do cites one of its posts.
 * @property {number} squaredWordNorm Of the vector of its words, for cosine similarity.
 * @property {number} squaredSubjectNorm Of the vector of its subjects.
 */

/** Returns the number of posts of `thread` that have `keyword`. */
export function countPosts(thread, keyword) {
  const index = thread.keywords.indexOf(keyword);
  return index === -1 ? 0 : thread.counts[index];
}

function addKeyword(thread, keyword) {
  const { kind, weight, item } = keyword;
  if (kind === 'subject') thread.squaredSubjectNorm += weight * weight;
  else thread.squaredWordNorm += weight * weight;
  let index = thread.keywords.indexOf(keyword);
  if (index === -1) {
    if (thread.keywords.length >= MAX_KEYWORD_COUNT && !item) return;
    index = thread.keywords.push(keyword) - 1;
    thread.counts.push(0);
    if (item) thread.hasItem = true;
    if (item?.startAt) thread.eventDayNumbers.push(parseDayNumber(item.startAt));
  }
  const count = ++thread.counts[index];
  if (!isNoun(keyword)) return;
  const { mainNoun, mainNounCount } = thread;
  if (mainNoun && count * weight <= mainNounCount * mainNoun.weight) return;
  thread.mainNoun = keyword;
  thread.mainNounCount = count;
}

function addPost(thread, post) {
  post.thread = thread;
  thread.posts.push(post);
  thread.endIndex = post.index;
  if (post.isGreeting) thread.greetingCount++;
  if (post.sentenceCount > 0 && thread.opening.sentenceCount === 0) thread.opening = post;
  const keywords = post.threadKeywords;
  for (let index = 0; index < keywords.length; index++) addKeyword(thread, keywords[index]);
}

export function addPassage(thread, passage) {
  thread.passages.push(passage);
  for (let index = 0; index < passage.length; index++) addPost(thread, passage[index]);
}

/** @returns {Thread} */
export function createThread(passage, index) {
  const thread = {
    index,
    posts: [],
    startIndex: passage[0].index,
    endIndex: passage[0].index,
    opening: passage[0],
    passages: [],
    keywords: [],
    counts: [],
    mainNoun: null,
    mainNounCount: 0,
    eventDayNumbers: [],
    greetingCount: 0,
    hasItem: false,
    squaredWordNorm: NORM_SMOOTHING,
    squaredSubjectNorm: NORM_SMOOTHING,
  };
  addPassage(thread, passage);
  return thread;
}
