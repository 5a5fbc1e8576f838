import * as en from '../languages/en/grammar.js';
import * as he from '../languages/he/grammar.js';

const COMBINING_MARKS = /\p{M}|\p{Emoji_Modifier}/gu;
const QUOTE_MARKS = /['’‘`´׳״"”]/g;
const ELONGATED_LETTER = /(\p{L})\1{2,}/gu;
const GENDER_SUFFIX = /(?<=[א-ת])[/.](?:ה|ת|י|ות)$/;

const AMBIGUOUS_CONTRACTIONS = new Set(en.AMBIGUOUS_CONTRACTIONS);
const STANDARD_SPELLINGS = new Map(
  Object.entries({ ...en.SPELLING_VARIANTS, ...he.SPELLING_VARIANTS }).flatMap(([standard, variants]) =>
    variants.map((variant) => [variant, standard]),
  ),
);

/** Returns the spelling under which tables match `text`: "Plsss" gives "please", "don't" "dont", and ש"ח gives שח. */
export function normalizeWord(text) {
  const word = text.toLowerCase().replace(COMBINING_MARKS, '').replace(QUOTE_MARKS, "'");
  if (AMBIGUOUS_CONTRACTIONS.has(word)) return word;
  const plainWord = word.replaceAll("'", '').replace(ELONGATED_LETTER, '$1').replace(GENDER_SUFFIX, '');
  return STANDARD_SPELLINGS.get(plainWord) ?? plainWord;
}
