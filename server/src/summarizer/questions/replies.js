import { collectLabels } from '../text/cue-tables.js';
import { matchPhraseAt } from '../text/phrases.js';
import { DAY_MS } from '../text/time.js';
import { SUBJECT_SHIFTS } from '../threads/cues.js';
import { getDelayMs, isCitedByEvent, listFollowingPosts } from '../threads/posts.js';
import { ANSWER_CUES, ANSWER_OPENINGS, COURTESIES } from './cues.js';

const MAX_REPLY_DISTANCE = 8;
const MAX_REPLY_DELAY_MS = DAY_MS;
const MAX_LATE_ANSWER_DISTANCE = 60;
const MAX_LATE_ANSWER_DELAY_MS = 7 * DAY_MS;
/** A longer message that says "not sure" or "good question" usually goes on to answer. */
const MAX_CUE_MESSAGE_TOKEN_COUNT = 12;

/**
 * The posts after a question.
 * @typedef {object} Replies
 * @property {import('../threads/posts.js').Post[]} following The next few.
 * @property {import('../threads/posts.js').Post[]} statements Those of `following` in which others state something.
 * @property {import('../threads/posts.js').Post[]} direct Those of `statements` before the subject changes.
 * @property {import('../threads/posts.js').Post[]} late The statements of the next days that repeat a keyword.
 */

/** Returns the share of the question's keyword weight that `post` repeats. */
export function measureOverlap({ keywords }, post) {
  let sharedWeight = 0;
  let totalWeight = 0;
  for (const keyword of keywords) {
    totalWeight += keyword.weight;
    if (post.keywords.includes(keyword)) sharedWeight += keyword.weight;
  }
  return sharedWeight && sharedWeight / totalWeight;
}

/** Returns the labels of ANSWER_CUES in `post`. A long post has none. */
export function findAnswerCues({ message: { tokens } }) {
  return collectLabels(tokens.length <= MAX_CUE_MESSAGE_TOKEN_COUNT ? tokens : [], ANSWER_CUES);
}

/** The second sentence counts too, as in "Welcome! No, just staff". */
export function saysYesOrNo({ message: { sentences } }) {
  return sentences.some(
    ({ tokens }, index) => index <= 1 && matchPhraseAt(tokens, 0, ANSWER_OPENINGS)?.label === 'polar',
  );
}

function isNonAnswer(post) {
  const cues = findAnswerCues(post);
  const { tokens } = post.message;
  const isCourtesy = matchPhraseAt(tokens, 0, COURTESIES)?.end === tokens.length;
  return isCourtesy || cues.has('echo') || cues.has('ignorance');
}

/** Matches "great" after "I'll check". */
function acknowledgesNonAnswer(post, previous) {
  if (!previous || post.message.tokens.length > 1) return false;
  return findAnswerCues(post).has('thanks') && findAnswerCues(previous).has('ignorance');
}

function isStatement(post) {
  const isOnlyQuestion = post.hasQuestion && post.message.sentences.every((sentence) => sentence.isQuestion);
  return !isOnlyQuestion && !isNonAnswer(post);
}

/** Matches "It's Wednesday, not Tuesday" after a `question` that is about neither a time nor a place. */
function isUnrequestedEventUpdate({ type, sentence }, post) {
  if (type === 'time' || type === 'place' || sentence.dates.length > 0) return false;
  return post.message.dates.length > 0 && isCitedByEvent(post);
}

/** Matches "They start on Monday" after "When can they start?": a date with no term that `question` lacks. */
function givesRequestedTime({ type, sentence }, { message: { dates, sentences } }) {
  return type === 'time' && dates.length > 0 && sentences[0].terms.every((term) => sentence.terms.includes(term));
}

/** Tells whether `post` turns from `question` to another matter, which takes over the replies that follow. */
function changesSubject(question, post, decisionIndexes) {
  const { index, tokens, sentences } = post.message;
  if (sentences[0]?.isQuestion) return !isNonAnswer(post);
  if (question.asksForChoice || question.cues.has('request') || saysYesOrNo(post)) return false;
  if (givesRequestedTime(question, post)) return false;
  const isNews =
    post.newItemType ||
    decisionIndexes.has(index) ||
    isUnrequestedEventUpdate(question, post) ||
    matchPhraseAt(tokens, 0, SUBJECT_SHIFTS);
  const isShared = (keyword) =>
    keyword.kind !== 'verb' && keyword.kind !== 'subject' && post.keywords.includes(keyword);
  return Boolean(isNews) && !question.post.keywords.some(isShared);
}

function listLateStatements({ post, keywords }) {
  const isInRange = (later) =>
    later.message.index - post.message.index <= MAX_LATE_ANSWER_DISTANCE &&
    getDelayMs(post, later) <= MAX_LATE_ANSWER_DELAY_MS;
  const statements = [];
  for (const { posts } of keywords) {
    const startIndex = posts.indexOf(post) + 1;
    for (let index = startIndex; startIndex > 0 && index < posts.length && isInRange(posts[index]); index++) {
      if (!statements.includes(posts[index]) && isStatement(posts[index])) statements.push(posts[index]);
    }
  }
  return statements;
}

/** @returns {Replies} */
export function findReplies(question, { posts }, decisionIndexes) {
  const following = listFollowingPosts(question.post, posts, MAX_REPLY_DISTANCE, MAX_REPLY_DELAY_MS);
  const reactions = following.filter(({ message }) => message.sender !== question.post.message.sender);
  const statements = reactions.filter(
    (post, index) => isStatement(post) && !acknowledgesNonAnswer(post, reactions[index - 1]),
  );
  const endIndex = reactions.find((post) => changesSubject(question, post, decisionIndexes))?.message.index ?? Infinity;
  const direct = statements.filter((post) => post.message.index < endIndex && (!post.isGreeting || saysYesOrNo(post)));
  return { following, statements, direct, late: listLateStatements(question) };
}
