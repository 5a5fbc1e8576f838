// Tells whether a reply is worded as its question requires.
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { isPlainNumber } from '../text/tokens.js';
import { ANSWER_OPENINGS, BACK_REFERENCES, CLAIMS, NEWS_CUES, NUMBER_WORDS, TIME_WORDS, WHEREABOUTS } from './cues.js';
import { isInquiry } from './question.js';
import { measureOverlap } from './overlap.js';
import { saysYesOrNo, skipCourtesies } from './replies.js';

const MAX_TERSE_TOKEN_COUNT = 4;
const MAX_CLAIM_TOKEN_COUNT = 6;
const MIN_NEWS_TOKEN_COUNT = 4;
/** A phone number or a contact card. */
const CONTACT_DETAILS = /\d{3}[- ]?\d{3}[- ]?\d{3}|\.vcf/;
const HEBREW_LOCATIVE_PREFIX = 'ב';

export const isTerse = ({ tokens }) => tokens.length <= MAX_TERSE_TOKEN_COUNT;

/** Matches "My two have flooded the bathroom" and "Paid", but not "White vinegar, just did ours". */
export function tellsNews({ tokens, clauses }) {
  if (tokens.length === 0 || (tokens.length > 1 && clauses[0].tokens.length < MIN_NEWS_TOKEN_COUNT)) return false;
  return hasPhrase(clauses[0].tokens, NEWS_CUES);
}

const hasNumber = ({ tokens }) => tokens.some((token) => token.kind === 'number') || hasPhrase(tokens, NUMBER_WORDS);

/** Matches a contact after "Does anyone know a plumber?", and a link after "Where do I sign up?". */
export function givesReference({ type, cues }, { text, tokens }) {
  if (type === 'polar') return isInquiry(cues) && CONTACT_DETAILS.test(text);
  return (
    CONTACT_DETAILS.test(text) || (tokens.length <= MAX_TERSE_TOKEN_COUNT && tokens.some(({ kind }) => kind === 'url'))
  );
}

function statesPlace({ kind, tokens }, start) {
  return (
    kind === 'location' ||
    (tokens[start]?.term && tokens[start].normalized.startsWith(HEBREW_LOCATIVE_PREFIX)) ||
    hasPhrase(tokens, WHEREABOUTS)
  );
}

/** `opening` is the label of ANSWER_OPENINGS at `start`, the index of the first word after any name or courtesy. */
function fitsQuestion(question, post, opening, start, members) {
  const { type, cues } = question;
  const { message } = post;
  if (givesReference(question, message)) return true;
  // A placeholder stands for a photo of what was asked for.
  if (cues.search && (message.kind === 'placeholder' || opening === 'place' || statesPlace(message, start)))
    return true;
  if (
    (cues.search || type === 'person') &&
    message.tokens.length <= MAX_CLAIM_TOKEN_COUNT &&
    hasPhrase(message.tokens, CLAIMS)
  )
    return true;
  switch (type) {
    case 'polar':
      return (opening === 'person' && !cues.alternative) || saysYesOrNo(post);
    case 'open':
      return opening === 'person' || opening === 'polar' || message.tokens.slice(0, 2).some(isPlainNumber);
    case 'person':
      return opening === 'person' || (start > 0 && members.matchNameAt(message.tokens, 0) !== null);
    case 'place':
      return opening === 'place' || statesPlace(message, start);
    case 'amount':
      return (
        hasNumber(message) && (isTerse(message) || message.dates.length === 0 || message.tokens.some(isPlainNumber))
      );
    default:
      return (
        message.dates.length > 0 || hasNumber(message) || (isTerse(message) && hasPhrase(message.tokens, TIME_WORDS))
      );
  }
}

/** Matches a Hebrew verb that tells one person what to do. */
const isAdvice = (token) => token?.verbs.some(({ subject }) => subject === 'listener');

/** Returns the label of ANSWER_OPENINGS at `start`, with 'person' for advice, or null for "I have the van today". */
function findOpening(question, post, start) {
  const { tokens, clauses } = post.message;
  const label = matchPhraseAt(tokens, start, ANSWER_OPENINGS)?.label;
  if (label === 'advice' || isAdvice(tokens[start])) return 'person';
  if (label !== 'person' && label !== 'existential') return label;
  const isOnSubject =
    clauses[0].terms.length <= 1 || measureOverlap(question, post) > 0 || hasPhrase(tokens, BACK_REFERENCES);
  return isOnSubject ? label : null;
}

/** Returns how `post` is worded: 'fitting' if as `question` requires, such as with a time for "when". */
export function getAnswerForm(question, post, members) {
  const { tokens, sentences } = post.message;
  const start = skipCourtesies(tokens, members);
  const opening = findOpening(question, post, start);
  if (fitsQuestion(question, post, opening, start, members)) return 'fitting';
  return opening || hasPhrase(sentences[0]?.tokens ?? tokens, BACK_REFERENCES) ? 'responsive' : 'other';
}
