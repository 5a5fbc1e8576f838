import * as en from '../languages/en/grammar.js';
import * as he from '../languages/he/grammar.js';
import { registerWord } from './word-ids.js';

const MARK_OR_ELONGATION = /[^a-zא-ת]|(.)\1\1/;
const COMBINING_MARKS = /\p{M}|\p{Emoji_Modifier}/gu;
const QUOTE_MARKS = /['’‘`´׳״"”]/g;
const ELONGATED_LETTER = /([a-zא-ת])\1{2,}/g;
/** It keeps two letters, since one is the eighth grade. */
const HEBREW_LAUGHTER = /^ח{3,}$/;
const GENDER_SUFFIX = /(?<=[א-ת])[/.](?:ה|ת|י|ות)$/;

const AMBIGUOUS_CONTRACTIONS = new Set(en.AMBIGUOUS_CONTRACTIONS);
const STANDARD_SPELLINGS = new Map(
  Object.entries({ ...en.SPELLING_VARIANTS, ...he.SPELLING_VARIANTS }).flatMap(([standard, variants]) =>
    variants.map((variant) => [variant, standard]),
  ),
);
// With the variants listed, a plain word that has no id is known to be normalized.
for (const variant of STANDARD_SPELLINGS.keys()) registerWord(variant);

/** Tells whether `text` has only lower-case Latin or Hebrew letters, and none of them three times in a row. */
export const isPlainWord = (text) => !MARK_OR_ELONGATION.test(text);

function removeMarks(text) {
  const word = text.replace(COMBINING_MARKS, '').replace(QUOTE_MARKS, "'");
  return AMBIGUOUS_CONTRACTIONS.has(word) ? word : word.replaceAll("'", '').replace(GENDER_SUFFIX, '');
}

/** Returns the spelling under which tables match `text`: "Plsss" gives "please", "don't" "dont", and ש"ח gives שח. */
export function normalizeWord(text) {
  let word = text.toLowerCase();
  if (!isPlainWord(word)) word = removeMarks(word).replace(HEBREW_LAUGHTER, 'חח').replace(ELONGATED_LETTER, '$1');
  return STANDARD_SPELLINGS.get(word) ?? word;
}
