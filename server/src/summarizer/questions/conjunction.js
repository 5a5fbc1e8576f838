import { splitPrefix } from '../threads/noun-phrases.js';

const CONJUNCTION_SPELLING = /^ו(?!ו|עד)/;

/** Tells whether the first letter of a Hebrew word is "and", as in "ואפשר" but not in "ואן". */
export function hasConjunction(token) {
  if (!CONJUNCTION_SPELLING.test(token.normalized)) return false;
  return !token.term || token.verbs.length > 0 || splitPrefix(token).prefix !== '';
}
