import { matchPhraseAt } from '../text/phrases.js';
import { AMBIGUOUS_INVERSIONS, AUXILIARIES, INVERSIONS } from './cues.js';

/** Matches "Did the shopping", which lacks the second verb of "Did the parcel arrive". */
function isReportWithoutSubject(tokens, start) {
  const match = matchPhraseAt(tokens, start, AMBIGUOUS_INVERSIONS);
  const isBaseVerb = ({ verbs }) => verbs.some(({ tense }) => tense === 'base');
  return match !== null && !tokens.slice(match.end + Number(match.label === 'determiner')).some(isBaseVerb);
}

/** "Can renters come" asks, while "Can bring cups" and "Do not park" only omit their subject. */
export function hasInversionAt(tokens, start) {
  if (start + 1 >= tokens.length || !matchPhraseAt(tokens, start, AUXILIARIES)) return false;
  if (isReportWithoutSubject(tokens, start)) return false;
  const { date, term, verbs } = tokens[start + 1];
  return Boolean(date || (term && verbs.length === 0) || matchPhraseAt(tokens, start, INVERSIONS));
}

export const opensWithInversion = (tokens) => hasInversionAt(tokens, 0);
