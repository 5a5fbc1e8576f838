import * as en from '../languages/en/event-cues.js';
import * as he from '../languages/he/event-cues.js';
import { getLast } from '../text/collections.js';
import { addFlags, collectFlags, getUnsetFlags } from '../text/flags.js';
import { compileBilingualPhrases, findPhrase, hasPhrase, matchPhraseAt } from '../text/phrases.js';

const CUE_PHRASES = compileBilingualPhrases(en.EVENT_CUES, he.EVENT_CUES);
const OPEN_DATE_WORDS = compileBilingualPhrases(en.OPEN_DATE_WORDS, he.OPEN_DATE_WORDS, { allowPrefixes: true });
const PRIVATE_PLAN_CUES = compileBilingualPhrases(en.PRIVATE_PLAN_CUES, he.PRIVATE_PLAN_CUES);
const FOLLOW_UP_QUESTIONS = compileBilingualPhrases(en.FOLLOW_UP_QUESTIONS, he.FOLLOW_UP_QUESTIONS);
const PLAN_INQUIRIES = compileBilingualPhrases(en.PLAN_INQUIRIES, he.PLAN_INQUIRIES);
const SAME_TIME_PHRASES = compileBilingualPhrases(en.SAME_TIME_PHRASES, he.SAME_TIME_PHRASES);
const REINSTATEMENTS = compileBilingualPhrases(en.REINSTATEMENTS, he.REINSTATEMENTS);
const MOVE_DIRECTIONS = compileBilingualPhrases(en.MOVE_DIRECTIONS, he.MOVE_DIRECTIONS);
const POSTPONEMENT_FOLLOWERS = [...en.POSTPONEMENT_FOLLOWERS, ...he.POSTPONEMENT_FOLLOWERS];
const CONCLUSION_WORDS = [...en.CONCLUSION_WORDS, ...he.CONCLUSION_WORDS];
const VERB_NEGATIONS = [...en.VERB_NEGATIONS, ...he.VERB_NEGATIONS];

const MAX_SETTLING_WORD_COUNT = 3;

export const NO_CUES = getUnsetFlags(CUE_PHRASES);
export const CONFIRMATION_CUES = addFlags(NO_CUES, ['confirmation']);

/** Returns the Flags of EVENT_CUES in `tokens`. */
export const findCues = (tokens) => collectFlags(tokens, CUE_PHRASES);

/** Returns the cues of two texts together. */
export function mergeCues(left, right) {
  if (left === NO_CUES) return right;
  if (right === NO_CUES) return left;
  const labels = CUE_PHRASES.labelNames.filter((label) => right[label]);
  return addFlags(left, labels);
}

export const indicatesChange = (cues) => cues.rescheduling || cues.alteration;

/**
 * Returns those of the `cues` of `sentence` that are not in a remark on its plan. A remark follows the last future
 * date other than a deadline ("rehearsal at 8:45, I have bedtime first"), or is in parentheses and has no date.
 */
export function findLeadingCues({ clauses, dates, message }, cues) {
  if (cues === NO_CUES || clauses.length === 1) return cues;
  const lastDate = dates.findLast(({ isDeadline, dayNumber }) => !isDeadline && dayNumber >= message.dayNumber);
  if (!lastDate) return cues;
  const isInPlan = (clause) =>
    clause.startOffset < lastDate.endOffset &&
    (clause.dates.length > 0 || !message.text.endsWith('(', clause.startOffset));
  if (clauses.every(isInPlan)) return cues;
  return clauses.reduce(
    (leading, clause) => (isInPlan(clause) ? mergeCues(leading, findCues(clause.tokens)) : leading),
    NO_CUES,
  );
}

/** Matches "Picnic on Sunday?", but not "The scan is on Monday, who can drive?". */
export function isPlanQuestioned({ isQuestion, clauses }) {
  if (!isQuestion) return false;
  const { index, tokens, dates } = clauses.find((clause) => clause.isQuestion) ?? clauses[0];
  return index === 0 || dates.length > 0 || !matchPhraseAt(tokens, 0, FOLLOW_UP_QUESTIONS);
}

function leavesDateOpen({ tokens }) {
  const labels = collectFlags(tokens, OPEN_DATE_WORDS);
  return labels.indefinite || (labels.dateNoun && labels.pending);
}

/** Tells whether `sentence` says that a date is still to be set: "date to follow", "עוד אין תאריך". */
export function statesOpenDate({ tokens, clauses }) {
  return hasPhrase(tokens, OPEN_DATE_WORDS) && clauses.some(leavesDateOpen);
}

/** Matches "the party is back on", but not "practice is back on next week", which is about another one. */
export function statesReinstatement({ clauses }) {
  return clauses.some(({ tokens }) => {
    const match = findPhrase(tokens, REINSTATEMENTS);
    return match !== null && tokens.slice(match.end).every(({ kind, date }) => kind === 'emoji' || date);
  });
}

/** Matches "it is postponed" and "postponed due to rain", but not "pushed back a bit". */
export function statesBarePostponement({ clauses }) {
  return clauses.some(({ tokens }) => {
    const verb = findPhrase(tokens, MOVE_DIRECTIONS);
    const next = tokens[verb?.end];
    return (
      verb?.label === 'after' && (!next || next.kind === 'emoji' || POSTPONEMENT_FOLLOWERS.includes(next.normalized))
    );
  });
}

export function statesPrivatePlan({ tokens }) {
  return hasPhrase(tokens, PRIVATE_PLAN_CUES);
}

export function keepsTime({ tokens }) {
  return hasPhrase(tokens, SAME_TIME_PHRASES);
}

export function asksAboutPlans({ tokens }) {
  return hasPhrase(tokens, PLAN_INQUIRIES);
}

export const hasChangeCue = (tokens) => indicatesChange(findCues(tokens));

export const isNegation = (token) => VERB_NEGATIONS.includes(token?.normalized);

export const isConclusionWord = (token) => CONCLUSION_WORDS.includes(token?.normalized);

/** Tells whether `clause` states the outcome of its sentence: "7 was full, so we're on at 8". */
export function isConclusion(clause) {
  return clause.index > 0 && isConclusionWord(clause.tokens[0]);
}

/** Matches a `sentence` that ends a discussion with a date: "8:15 then", "אז בשלישי". */
export function settlesDate({ tokens, terms, dates, isQuestion }) {
  if (dates.length === 0 || terms.length > 0 || isQuestion) return false;
  const isMarked = [tokens[0], getLast(tokens)].some(isConclusionWord);
  return isMarked && tokens.filter(({ date }) => !date).length <= MAX_SETTLING_WORD_COUNT;
}

/** Returns 'before' or 'after' if `sentence` brings something forward or postpones it, and otherwise null. */
export function findMoveDirection({ tokens }) {
  return findPhrase(tokens, MOVE_DIRECTIONS)?.label ?? null;
}
