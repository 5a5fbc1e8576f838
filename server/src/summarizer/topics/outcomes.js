import { findPhrases, hasPhrase } from '../text/phrases.js';
import { QUOTE_CUES, UNREAL_MARKERS } from './cues.js';

const MAX_MARKER_DISTANCE = 3;
/** An exclamation that opens with a sum says how much was collected: "£310 from the stall!". */
const SUM = /^[£$€][\d,]{3}/;

const announcesSum = (tokens) => SUM.test(tokens[0]?.text) && tokens.some(({ separator }) => separator.startsWith('!'));

/** Tells whether `tokens` report how something ended, unlike "not fixed yet" and "will be fixed". */
export function hasOutcomeCue(tokens) {
  const isReport = ({ label, start }) =>
    label === 'outcome' && !hasPhrase(tokens.slice(Math.max(start - MAX_MARKER_DISTANCE, 0), start), UNREAL_MARKERS);
  return findPhrases(tokens, QUOTE_CUES).some(isReport) || announcesSum(tokens);
}

const isPastVerb = ({ verbs, isStopWord }) => !isStopWord && verbs.some(({ tense }) => tense === 'past');

/** Tells whether `tokens` say that something was done, whether or not that ended the matter. */
export const isPastReport = (tokens) => tokens.some(isPastVerb) || hasOutcomeCue(tokens);
