import { isSuggestion } from '../questions/answers.js';
import { findPhrase, matchPhraseAt } from '../text/phrases.js';
import { DAY_MS, HOUR_MS } from '../text/time.js';
import { NON_DIGITS } from '../text/token-patterns.js';
import { listFollowingPosts, listPrecedingPosts } from '../threads/posts.js';
import { skipPreamble } from '../threads/wording.js';
import {
  ALTERNATIVE_WORDS,
  JOINT_QUESTIONS,
  OPTION_QUESTIONS,
  PERMISSION_QUESTIONS,
  STANCES,
  SUBJECT_INTRODUCERS,
} from './cues.js';

export const MAX_DISCUSSION_DISTANCE = 10;
export const MAX_DISCUSSION_DELAY_MS = 2 * DAY_MS;
export const MAX_REPLY_DISTANCE = 5;

const MAX_VOTING_DISTANCE = 20;
const MAX_REPLY_DELAY_MS = 6 * HOUR_MS;
const MAX_AGREEMENT_TOKEN_COUNT = 10;
const MAX_UNMARKED_QUESTION_TOKEN_COUNT = 10;
const CHOICE_QUESTIONS = [JOINT_QUESTIONS, OPTION_QUESTIONS, PERMISSION_QUESTIONS, SUBJECT_INTRODUCERS];
const PLUS_ONE = /^\+ ?1\b|^1\+/;

/**
 * The posts around a statement.
 * @typedef {object} Discussion
 * @property {import('../threads/posts.js').Post} post The statement's own.
 * @property {import('../threads/posts.js').Post[]} preceding
 * @property {import('../threads/posts.js').Post[]} precedingInThread
 * @property {import('../threads/posts.js').Post[]} following
 * @property {import('../threads/posts.js').Post[]} replies Those of `following` by other members.
 */

function matchWholeClause({ tokens }) {
  const match = matchPhraseAt(tokens, 0, STANCES);
  return match?.end === tokens.length ? match : null;
}

/** @returns {'agreement' | 'objection' | undefined} */
export function getStance({ message: { text, tokens, clauses } }) {
  if (tokens[0]?.kind === 'number' && PLUS_ONE.test(text)) return 'agreement';
  const match = matchPhraseAt(tokens, 0, STANCES) ?? (clauses.length === 2 ? matchWholeClause(clauses[1]) : null);
  if (!match || text.includes('?')) return undefined;
  if (match.label !== 'assent') return match.label;
  return match.end === tokens.length ? 'agreement' : undefined;
}

export const isAgreement = (post) =>
  post.message.tokens.length <= MAX_AGREEMENT_TOKEN_COUNT && getStance(post) === 'agreement';

export const isNumber = (token) => token.kind === 'number';

/** Tells whether two tokens are one number, as "10" and "£10" are. */
export const isSameNumber = (left, right) =>
  isNumber(left) && isNumber(right) && left.text.replace(NON_DIGITS, '') === right.text.replace(NON_DIGITS, '');

/** Tells whether an option can answer `sentence`: "Hotel or Airbnb", "What do we buy?". */
export function asksForOption({ isQuestion, tokens }) {
  // A colon introduces the options of a longer sentence.
  const start = isQuestion ? 0 : tokens.findLastIndex(({ separator }) => separator === ': ') + 1;
  if (!isQuestion && tokens.length - start > MAX_UNMARKED_QUESTION_TOKEN_COUNT) return false;
  if (matchPhraseAt(tokens, skipPreamble(tokens), OPTION_QUESTIONS)) return true;
  const match = findPhrase(tokens, ALTERNATIVE_WORDS, start + 1);
  return match?.label === 'conjunction' && match.end < tokens.length;
}

function opensWithChoiceQuestion({ isQuestion, tokens }) {
  if (!isQuestion) return false;
  const start = skipPreamble(tokens);
  return CHOICE_QUESTIONS.some((table) => matchPhraseAt(tokens, start, table));
}

/** Matches "Are we charging for entry?", "Can the kids bring phones?" and "Magician?". */
export const asksWhatToDo = (post) =>
  post.hasQuestion && (post.message.sentences.some(opensWithChoiceQuestion) || isSuggestion(post));

/** Returns `discussion` with more of the `preceding` posts, since a round of votes can be long. */
export function extendDiscussion(discussion, posts) {
  const preceding = listPrecedingPosts(discussion.post, posts, MAX_VOTING_DISTANCE, MAX_DISCUSSION_DELAY_MS);
  return { ...discussion, preceding };
}

/** @returns {Discussion} */
export function findDiscussion(post, posts) {
  const preceding = listPrecedingPosts(post, posts, MAX_DISCUSSION_DISTANCE, MAX_DISCUSSION_DELAY_MS);
  const nextPosts = listFollowingPosts(post, posts, MAX_REPLY_DISTANCE, MAX_REPLY_DELAY_MS);
  const isInThread = (other) => other.thread === post.thread;
  // A question on another subject, or another suggestion, takes over the "yes" that follows it.
  const endIndex = nextPosts.findIndex((next) => next.hasQuestion && (!isInThread(next) || isSuggestion(next)));
  const following = endIndex === -1 ? nextPosts : nextPosts.slice(0, endIndex);
  const replies = following.filter((next) => next.message.sender !== post.message.sender);
  return { post, preceding, precedingInThread: preceding.filter(isInThread), following, replies };
}
