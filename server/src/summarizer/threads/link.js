import { DAY_MS } from '../text/time.js';
import { Keyword } from './keywords.js';
import { addLinkFeatures } from './link-features.js';
import { getDelayMs } from './posts.js';
import { addPassage, createThread } from './thread.js';

/** A missed link costs two half topics, and a wrong one only a few stray messages, so less than even odds suffice. */
const MIN_LINK_SCORE = -0.7;
/** That of a busy week in the chats to which the weights are fitted. */
const USUAL_WEEKLY_PASSAGE_COUNT = 20;
const BUSY_CHAT_PENALTY = 2;
const WEEK_MS = 7 * DAY_MS;
const MAX_OPEN_POST_COUNT = 45;
/** Bounds the work per passage, whatever the length of the chat. */
const MAX_CANDIDATE_COUNT = 4;
const RECENCY_WEIGHT = 0.5;

/**
 * The threads that share keywords with one passage.
 * @typedef {object} Tally
 * @property {number[]} threadIndexes
 * @property {Float64Array} overlaps The shared keyword weight by thread index. All are 0 between passages.
 */

function addOverlap({ threadIndexes, overlaps }, threadIndex, weight) {
  if (threadIndex === -1) return;
  if (overlaps[threadIndex] === 0) threadIndexes.push(threadIndex);
  overlaps[threadIndex] += weight;
}

function addOverlaps(tally, { previousThreadIndex, latestThreadIndex, weight }) {
  // Dates and items have no weight of their own.
  addOverlap(tally, previousThreadIndex, weight || 1);
  addOverlap(tally, latestThreadIndex, weight || 1);
}

/** Removes the thread with the highest overlap from a Tally, and returns its index, or -1 if there is none. */
function takeBestThread({ threadIndexes, overlaps }) {
  let bestIndex = -1;
  let bestOverlap = 0;
  for (let position = 0; position < threadIndexes.length; position++) {
    if (overlaps[threadIndexes[position]] <= bestOverlap) continue;
    bestIndex = threadIndexes[position];
    bestOverlap = overlaps[bestIndex];
  }
  if (bestIndex !== -1) overlaps[bestIndex] = 0;
  return bestIndex;
}

/** Returns the threads that share the most keyword weight with `later`, or that name the day on which it was sent. */
function listCandidates(later, { threads, overlaps, recencyKeyword }) {
  const tally = { threadIndexes: [], overlaps };
  addOverlaps(tally, recencyKeyword);
  for (let index = 0; index < later.keywords.length; index++) addOverlaps(tally, later.keywords[index]);
  addOverlaps(tally, later.posts[0].day);

  const candidates = [];
  while (candidates.length < MAX_CANDIDATE_COUNT) {
    const threadIndex = takeBestThread(tally);
    if (threadIndex === -1) break;
    if (canResume(threads[threadIndex], later)) candidates.push(threads[threadIndex]);
  }
  for (let index = 0; index < tally.threadIndexes.length; index++) overlaps[tally.threadIndexes[index]] = 0;
  return candidates;
}

/** A long thread shares some word or date with almost any passage, and would otherwise absorb a busy chat. */
function canResume(earlier, later) {
  // A digression does not resume the thread that it leaves.
  if (earlier.endIndex >= later.startIndex) return false;
  return earlier.posts.length <= MAX_OPEN_POST_COUNT || later.keywords.includes(earlier.mainNoun);
}

/** Keeps `thread` and the one before it as the recent threads of `keyword`. */
function indexThread({ index }, keyword) {
  if (index === keyword.latestThreadIndex || index === keyword.previousThreadIndex) return;
  keyword.previousThreadIndex = keyword.latestThreadIndex;
  keyword.latestThreadIndex = index;
}

/** The more passages a week has, the likelier one of them resembles another by chance. */
function getMinLinkScore(weeklyPassageCount) {
  return MIN_LINK_SCORE + BUSY_CHAT_PENALTY * Math.log(Math.max(weeklyPassageCount / USUAL_WEEKLY_PASSAGE_COUNT, 1));
}

/** Adds `passage` to the earlier thread that it most likely resumes, or starts a thread with it. */
function linkPassage(passage, minScore, linker) {
  const { threads, recencyKeyword, model } = linker;
  const later = createThread(passage, threads.length);
  const addFeatures = (sum, earlier) => addLinkFeatures(sum, later, earlier);
  const thread = model.choose('link', later, listCandidates(later, linker), addFeatures, minScore) ?? later;
  if (thread === later) threads.push(later);
  else addPassage(thread, passage);
  indexThread(thread, recencyKeyword);
  for (let index = 0; index < later.keywords.length; index++) indexThread(thread, later.keywords[index]);
}

/** Returns the threads that `passages` form. */
export function linkPassages(passages, model) {
  // Every passage has this keyword, so that the latest threads are always candidates.
  const recencyKeyword = new Keyword('other', null);
  recencyKeyword.weight = RECENCY_WEIGHT;
  const linker = { threads: [], overlaps: new Float64Array(passages.length), recencyKeyword, model };
  let weekStartIndex = 0;
  passages.forEach((passage, index) => {
    while (getDelayMs(passages[weekStartIndex][0], passage[0]) > WEEK_MS) weekStartIndex++;
    linkPassage(passage, getMinLinkScore(index - weekStartIndex), linker);
  });
  return linker.threads;
}
