import * as en from '../languages/en/event-cues.js';
import * as he from '../languages/he/event-cues.js';
import { collectLabels } from '../text/cue-tables.js';
import { compileBilingualPhrases, findPhrase, hasPhrase } from '../text/phrases.js';

const CUES = compileBilingualPhrases(en.EVENT_CUES, he.EVENT_CUES);
const REPLIES = compileBilingualPhrases(en.EVENT_REPLIES, he.EVENT_REPLIES);
const OPEN_DATE_WORDS = compileBilingualPhrases(en.OPEN_DATE_WORDS, he.OPEN_DATE_WORDS, { allowPrefixes: true });
const PRIVATE_PLAN_CUES = compileBilingualPhrases(en.PRIVATE_PLAN_CUES, he.PRIVATE_PLAN_CUES);
const MOVE_DIRECTIONS = compileBilingualPhrases(en.MOVE_DIRECTIONS, he.MOVE_DIRECTIONS);
const CONCLUSION_WORDS = [...en.CONCLUSION_WORDS, ...he.CONCLUSION_WORDS];

const MAX_SETTLING_WORD_COUNT = 3;

/** Returns the set of keys of EVENT_CUES that occur in `tokens`. */
export function findCues(tokens) {
  return collectLabels(tokens, CUES);
}

/** Returns the set of keys of EVENT_REPLIES that occur in `tokens`. */
export function findReplyCues(tokens) {
  return collectLabels(tokens, REPLIES);
}

/** Tells whether `sentence` says that a date is still to be set: "date to follow", "עוד אין תאריך". */
export function statesOpenDate(sentence) {
  return sentence.clauses.some(({ tokens }) => {
    const labels = collectLabels(tokens, OPEN_DATE_WORDS);
    return labels.has('indefinite') || (labels.has('dateNoun') && labels.has('pending'));
  });
}

export function statesPrivatePlan({ tokens }) {
  return hasPhrase(tokens, PRIVATE_PLAN_CUES);
}

export function hasChangeCue(tokens) {
  const cues = findCues(tokens);
  return cues.has('rescheduling') || cues.has('alteration');
}

export const isConclusionWord = (token) => CONCLUSION_WORDS.includes(token?.normalized);

/** Tells whether `clause` states the outcome of its sentence: "7 was full, so we're on at 8". */
export function isConclusion(clause) {
  return clause !== clause.sentence.clauses[0] && isConclusionWord(clause.tokens[0]);
}

/** Matches a `sentence` that ends a discussion with a date: "8:15 then", "אז בשלישי". */
export function settlesDate({ tokens, terms, dates, isQuestion }) {
  if (dates.length === 0 || terms.length > 0 || isQuestion) return false;
  const isMarked = [tokens[0], tokens.at(-1)].some(isConclusionWord);
  return isMarked && tokens.filter(({ date }) => !date).length <= MAX_SETTLING_WORD_COUNT;
}

/** Returns 'before' or 'after' if `sentence` brings something forward or postpones it, and otherwise null. */
export function findMoveDirection({ tokens }) {
  return findPhrase(tokens, MOVE_DIRECTIONS)?.label ?? null;
}
