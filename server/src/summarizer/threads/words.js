// What the spelling and the position of one word tell about it.
import { CAPITALIZED_WORD } from '../languages/en/grammar.js';
import { foldFinalLetter } from '../languages/he/morphology.js';
import { matchPhraseAt } from '../text/phrases.js';
import { getTokenAt } from '../text/tokens.js';
import { NOUN_MARKERS } from './cues.js';
import { findLexiconForm } from './lexicon.js';

export const HEBREW_ARTICLE = 'ה';

const HONORIFIC = /^(?:mr|mrs|ms|miss|dr)$/;
const DEFINITE_SPELLING = /^ו?ה/;
const CONJUNCTION_SPELLING = /^ו(?!ו|עד)/;

export const isWord = ({ kind }) => kind === 'word';
export const isHonorific = ({ normalized }) => HONORIFIC.test(normalized);

/** Splits a Hebrew word into its prefix and the rest. Other words have the prefix ''. */
export function splitPrefix(token) {
  const isBase = (form) => token.term !== null && foldFinalLetter(form).startsWith(token.word.stem);
  const base = findLexiconForm(token) ?? token.forms.findLast(isBase) ?? token.normalized;
  const prefixLength = token.normalized.length - base.length;
  return { prefix: token.text.slice(0, prefixLength), base: token.text.slice(prefixLength) };
}

/** Tells whether the first letter of a Hebrew word is "and", as in "ואפשר" but not in "ואן". */
export function hasConjunction(token) {
  if (!CONJUNCTION_SPELLING.test(token.normalized)) return false;
  return !token.term || token.verbs.length > 0 || splitPrefix(token).prefix !== '';
}

/** Tells whether `tokens[index]` has a capital that its position does not explain. */
export function isCapitalizedMidSentence(tokens, index) {
  const previous = getTokenAt(tokens, index - 1);
  return previous?.kind === 'word' && previous.separator === ' ' && CAPITALIZED_WORD.test(tokens[index].text);
}

/** Tells whether an article, a capital or a word of NOUN_MARKERS marks `tokens[index]` as a noun. */
export function isInNounPosition(tokens, index) {
  const token = tokens[index];
  if (token.language === 'he' && token.verbs.length > 0) return false;
  if (token.language === 'he' && DEFINITE_SPELLING.test(token.normalized)) return true;
  if (index === 0 || tokens[index - 1].separator !== ' ') return false;
  return (
    (token.language === 'en' && isCapitalizedMidSentence(tokens, index)) ||
    matchPhraseAt(tokens, index - 1, NOUN_MARKERS) !== null
  );
}
