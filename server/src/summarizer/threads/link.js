import { appendToGroup } from '../text/collections.js';
import { DAY_MS } from '../text/time.js';
import { createKeyword } from './keywords.js';
import { describeLink } from './link-features.js';
import { getDelayMs } from './posts.js';
import { addPassage, createThread } from './thread.js';

/** A missed link costs two half topics, and a wrong one only a few stray messages, so less than even odds suffice. */
const MIN_LINK_SCORE = -0.3;
/** That of a busy week in the chats to which the weights are fitted. */
const USUAL_WEEKLY_PASSAGE_COUNT = 20;
const BUSY_CHAT_PENALTY = 2;
const WEEK_MS = 7 * DAY_MS;
const MAX_OPEN_POST_COUNT = 45;
// These two bound the work per passage, whatever the length of the chat.
const MAX_THREADS_PER_KEYWORD = 2;
const MAX_CANDIDATE_COUNT = 4;
/** Stands for "any keyword" in the index, so that the latest threads are always candidates. */
const RECENCY_KEYWORD = { ...createKeyword('other'), weight: 0.5 };

/** Returns the threads that share the most keyword weight with `later`, or that name the day on which it was sent. */
function listCandidates(later, keywords, threadsByKeyword) {
  const overlaps = new Map();
  for (const keyword of [...keywords, later.posts[0].day]) {
    // Dates and items have no weight of their own.
    const weight = keyword.weight || 1;
    threadsByKeyword.get(keyword)?.forEach((thread) => overlaps.set(thread, (overlaps.get(thread) ?? 0) + weight));
  }
  const candidates = [...overlaps.keys()].filter((earlier) => canResume(earlier, later));
  if (candidates.length <= MAX_CANDIDATE_COUNT) return candidates;
  return candidates.sort((left, right) => overlaps.get(right) - overlaps.get(left)).slice(0, MAX_CANDIDATE_COUNT);
}

/** A long thread shares some word or date with almost any passage, and would otherwise absorb a busy chat. */
function canResume(earlier, later) {
  return earlier.posts.length <= MAX_OPEN_POST_COUNT || later.counts.has(earlier.mainNoun);
}

function indexThread(threadsByKeyword, thread, keywords) {
  for (const keyword of keywords) {
    const threads = threadsByKeyword.get(keyword);
    if (threads?.includes(thread)) continue;
    if (threads?.length === MAX_THREADS_PER_KEYWORD) threads.shift();
    appendToGroup(threadsByKeyword, keyword, thread);
  }
}

/** The more passages a week has, the likelier one of them resembles another by chance. */
function getMinLinkScore(weeklyPassageCount) {
  return MIN_LINK_SCORE + BUSY_CHAT_PENALTY * Math.log(Math.max(weeklyPassageCount / USUAL_WEEKLY_PASSAGE_COUNT, 1));
}

/** Adds each passage to the earlier thread that it most likely resumes, or starts a thread with it. */
export function linkPassages(passages, model) {
  const threads = [];
  const threadsByKeyword = new Map();
  let weekStartIndex = 0;
  for (const [index, passage] of passages.entries()) {
    while (getDelayMs(passages[weekStartIndex][0], passage[0]) > WEEK_MS) weekStartIndex++;
    const later = createThread(passage);
    const keywords = [RECENCY_KEYWORD, ...later.counts.keys()];
    const candidates = listCandidates(later, keywords, threadsByKeyword);
    const getFeatures = (earlier) => describeLink(earlier, later);
    const resumedThread = model.choose('link', later, candidates, getFeatures, getMinLinkScore(index - weekStartIndex));
    if (resumedThread) addPassage(resumedThread, passage);
    else threads.push(later);
    indexThread(threadsByKeyword, resumedThread ?? later, keywords);
  }
  return threads;
}
