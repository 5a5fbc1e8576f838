import { matchPhraseAt } from '../text/phrases.js';
import { AUXILIARIES, INVERSIONS } from './cues.js';

/** "Can renters come" asks, while "Can bring cups" and "Do not park" only omit their subject. */
export function opensWithInversion(tokens) {
  const subject = tokens[1];
  if (!subject || !matchPhraseAt(tokens, 0, AUXILIARIES)) return false;
  return Boolean(subject.date || (subject.term && subject.verbs.length === 0) || matchPhraseAt(tokens, 0, INVERSIONS));
}
