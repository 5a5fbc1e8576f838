// Reads the posts after a question, until one answers it beyond doubt.
import { DAY_MS } from '../text/time.js';
import { getDelayMs, listFollowingPosts } from '../threads/posts.js';
import { isAnsweredBySuggestion, isClosedByAsker, isDirectAnswer, isPlainAnswer } from './answers.js';
import { measureOverlap } from './overlap.js';
import {
  acknowledgesNonAnswer,
  addressesAsker,
  changesSubject,
  isNonAnswer,
  isOnlyGreeting,
  isOnlyQuestion,
} from './replies.js';

const MAX_REPLY_DISTANCE = 8;
const MAX_DIRECT_REPLY_COUNT = 3;
const MAX_REPLY_DELAY_MS = DAY_MS;
const MAX_LATE_ANSWER_DISTANCE = 60;
const MAX_LATE_ANSWER_DELAY_MS = 7 * DAY_MS;

/**
 * The posts after a question. A statement is a post in which another member states something.
 * @typedef {object} Replies
 * @property {import('../threads/posts.js').Post[]} following The next few.
 * @property {import('../threads/posts.js').Post | null} firstStatement Of `following`.
 * @property {import('../threads/posts.js').Post[]} direct The first statements, before the subject changes.
 * @property {number} overlap The highest `measureOverlap` of a statement in `following`.
 * @property {number} lateOverlap The same for the next days, and any sender.
 */

/** Sets `replies.lateOverlap`. Returns whether a statement of the next days answers `question` beyond doubt. */
function readLateStatements(question, replies, members) {
  const { post, keywords } = question;
  const seenPosts = [];
  for (const { posts } of keywords) {
    const startIndex = posts.indexOf(post) + 1;
    for (let index = startIndex; startIndex > 0 && index < posts.length; index++) {
      const later = posts[index];
      if (later.index - post.index > MAX_LATE_ANSWER_DISTANCE) break;
      if (getDelayMs(post, later) > MAX_LATE_ANSWER_DELAY_MS) break;
      if (seenPosts.includes(later)) continue;
      seenPosts.push(later);
      const overlap = measureOverlap(question, later);
      const isAnswer = isPlainAnswer(question, later, overlap, members);
      if ((!isAnswer && overlap <= replies.lateOverlap) || isOnlyQuestion(later) || isNonAnswer(later, members))
        continue;
      if (isAnswer) return true;
      replies.lateOverlap = overlap;
    }
  }
  return false;
}

/** Adds the statements of `replies.following` to `replies`. Returns whether one answers `question` beyond doubt. */
function readNextStatements(question, replies, { posts, members, decisionFlags }) {
  const { following, direct } = replies;
  let isOnSubject = true;
  for (let index = 0; index < following.length; index++) {
    const post = following[index];
    if (post.senderIndex === question.post.senderIndex) continue;
    const overlap = measureOverlap(question, post);
    // After a change of subject, only the first statement and those that refer to the question count.
    if (!isOnSubject && replies.firstStatement && overlap === 0 && !addressesAsker(question, post, members)) continue;
    if (isNonAnswer(post, members)) continue;
    isOnSubject &&= !changesSubject(question, post, decisionFlags);
    if (isOnlyQuestion(post) || acknowledgesNonAnswer(post, posts[post.index - 1])) continue;
    if (isOnSubject && !isOnlyGreeting(question, post)) {
      if (direct.length === 0 && isDirectAnswer(question, post, members)) return true;
      direct.push(post);
      isOnSubject = direct.length < MAX_DIRECT_REPLY_COUNT;
    }
    if (isPlainAnswer(question, post, overlap, members)) return true;
    replies.firstStatement ??= post;
    replies.overlap = Math.max(replies.overlap, overlap);
  }
  return false;
}

/**
 * Returns the Replies to `question`, or null in the cases that need no model: a terse or restating answer, a
 * suggestion, or "never mind" from the asker.
 * @param {{ posts: object[], members: object, decisionFlags: Uint8Array }} context
 */
export function findInconclusiveReplies(question, context) {
  const following = listFollowingPosts(question.post, context.posts, MAX_REPLY_DISTANCE, MAX_REPLY_DELAY_MS);
  const replies = { following, firstStatement: null, direct: [], overlap: 0, lateOverlap: 0 };
  const isAnswered =
    isAnsweredBySuggestion(question, following) ||
    readNextStatements(question, replies, context) ||
    isClosedByAsker(question, replies) ||
    readLateStatements(question, replies, context.members);
  return isAnswered ? null : replies;
}
