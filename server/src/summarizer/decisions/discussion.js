import { isSuggestion } from '../questions/answers.js';
import { findPhrase, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { DAY_MS } from '../text/time.js';
import { NON_DIGITS } from '../text/token-patterns.js';
import { listPrecedingPosts } from '../threads/posts.js';
import { skipPreamble } from '../threads/wording.js';
import { ALTERNATIVE_WORDS, CHOICE_QUESTIONS, OPTION_QUESTIONS, STANCES } from './cues.js';

export const MAX_DISCUSSION_DISTANCE = 10;
export const MAX_DISCUSSION_DELAY_MS = 2 * DAY_MS;
export const MAX_REPLY_DISTANCE = 5;

const MAX_AGREEMENT_TOKEN_COUNT = 10;
const MAX_UNMARKED_QUESTION_TOKEN_COUNT = 10;
const PLUS_ONE = /^\+ ?1\b|^1\+/;

/**
 * The posts that lead up to a statement.
 * @typedef {object} Discussion
 * @property {import('../threads/posts.js').Post} post The statement's own.
 * @property {import('../threads/posts.js').Post[]} preceding
 */

function matchWholeClause({ tokens }) {
  const match = matchPhraseAt(tokens, 0, STANCES);
  return match?.end === tokens.length ? match : null;
}

/** @returns {'agreement' | 'objection' | null} */
export function getStance({ message: { text, tokens, clauses } }) {
  if (tokens.length === 0) return null;
  if (tokens[0].kind === 'number' && PLUS_ONE.test(text)) return 'agreement';
  const match = matchPhraseAt(tokens, 0, STANCES) ?? (clauses.length === 2 ? matchWholeClause(clauses[1]) : null);
  if (!match || text.includes('?')) return null;
  if (match.label !== 'assent') return match.label;
  return match.end === tokens.length ? 'agreement' : null;
}

export const isAgreement = (post) => post.tokenCount <= MAX_AGREEMENT_TOKEN_COUNT && getStance(post) === 'agreement';

export const isNumber = (token) => token.kind === 'number';

const getDigits = ({ text }) => text.replace(NON_DIGITS, '');

/** Tells whether `token` is the `number` token, as "£10" is "10". */
export const isSameNumber = (token, number) => isNumber(token) && getDigits(token) === getDigits(number);

export const hasNumber = (tokens, number) => tokens.some((token) => isSameNumber(token, number));

/** Tells whether an option can answer `sentence`: "Hotel or Airbnb", "What do we buy?". */
export function asksForOption({ isQuestion, tokens }) {
  const opensWithQuestionWord = matchPhraseAt(tokens, skipPreamble(tokens), OPTION_QUESTIONS) !== null;
  if (!opensWithQuestionWord && !hasPhrase(tokens, ALTERNATIVE_WORDS)) return false;
  // A colon introduces the options of a longer sentence.
  const start = isQuestion ? 0 : tokens.findLastIndex(({ separator }) => separator === ': ') + 1;
  if (!isQuestion && tokens.length - start > MAX_UNMARKED_QUESTION_TOKEN_COUNT) return false;
  const match = findPhrase(tokens, ALTERNATIVE_WORDS, start + 1);
  return opensWithQuestionWord || (match?.label === 'conjunction' && match.end < tokens.length);
}

const opensWithChoiceQuestion = ({ isQuestion, tokens }) =>
  isQuestion && matchPhraseAt(tokens, skipPreamble(tokens), CHOICE_QUESTIONS) !== null;

/** Matches "Are we charging for entry?", "Can the kids bring phones?" and "Magician?". */
export const asksWhatToDo = (post) =>
  post.hasQuestion && (post.message.sentences.some(opensWithChoiceQuestion) || isSuggestion(post));

/** @returns {Discussion} */
export function findDiscussion(post, posts, maxDistance = MAX_DISCUSSION_DISTANCE) {
  return { post, preceding: listPrecedingPosts(post, posts, maxDistance, MAX_DISCUSSION_DELAY_MS) };
}
