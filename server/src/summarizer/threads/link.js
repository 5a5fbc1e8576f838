import { DAY_MS } from '../text/time.js';
import { createKeyword } from './keywords.js';
import { describeLink } from './link-features.js';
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

function addOverlaps({ threads, overlaps }, { recentThreads, weight }) {
  for (let position = 0; position < recentThreads.length; position++) {
    const index = threads.indexOf(recentThreads[position]);
    // Dates and items have no weight of their own.
    const overlap = weight || 1;
    if (index >= 0) overlaps[index] += overlap;
    else {
      threads.push(recentThreads[position]);
      overlaps.push(overlap);
    }
  }
}

/** Returns the threads that share the most keyword weight with `later`, or that name the day on which it was sent. */
function listCandidates(later, recencyKeyword) {
  const tally = { threads: [], overlaps: [] };
  addOverlaps(tally, recencyKeyword);
  for (const keyword of later.keywords) addOverlaps(tally, keyword);
  addOverlaps(tally, later.posts[0].day);

  const { threads, overlaps } = tally;
  const candidates = [];
  for (let rank = 0; rank < threads.length && candidates.length < MAX_CANDIDATE_COUNT; rank++) {
    const index = overlaps.indexOf(Math.max(...overlaps));
    if (canResume(threads[index], later)) candidates.push(threads[index]);
    overlaps[index] = 0;
  }
  return candidates;
}

/** A long thread shares some word or date with almost any passage, and would otherwise absorb a busy chat. */
function canResume(earlier, later) {
  // A digression does not resume the thread that it leaves.
  if (earlier.posts.at(-1).message.index >= later.posts[0].message.index) return false;
  return earlier.posts.length <= MAX_OPEN_POST_COUNT || later.counts.has(earlier.mainNoun);
}

/** Keeps `thread` and the one before it as the recent threads of `keyword`. */
function indexThread(thread, keyword) {
  const { recentThreads } = keyword;
  if (recentThreads.length === 0) keyword.recentThreads = [thread];
  else if (!recentThreads.includes(thread)) keyword.recentThreads = [recentThreads.at(-1), thread];
}

/** The more passages a week has, the likelier one of them resembles another by chance. */
function getMinLinkScore(weeklyPassageCount) {
  return MIN_LINK_SCORE + BUSY_CHAT_PENALTY * Math.log(Math.max(weeklyPassageCount / USUAL_WEEKLY_PASSAGE_COUNT, 1));
}

/** Adds each passage to the earlier thread that it most likely resumes, or starts a thread with it. */
export function linkPassages(passages, model) {
  const threads = [];
  // Every passage has this keyword, so that the latest threads are always candidates.
  const recencyKeyword = createKeyword('other', null);
  recencyKeyword.weight = RECENCY_WEIGHT;
  let weekStartIndex = 0;
  for (const [index, passage] of passages.entries()) {
    while (getDelayMs(passages[weekStartIndex][0], passage[0]) > WEEK_MS) weekStartIndex++;
    const later = createThread(passage);
    const candidates = listCandidates(later, recencyKeyword);
    const getFeatures = (earlier) => describeLink(earlier, later);
    const resumedThread = model.choose('link', later, candidates, getFeatures, getMinLinkScore(index - weekStartIndex));
    if (resumedThread) addPassage(resumedThread, passage);
    else threads.push(later);
    indexThread(resumedThread ?? later, recencyKeyword);
    for (const keyword of later.keywords) indexThread(resumedThread ?? later, keyword);
  }
  return threads;
}
