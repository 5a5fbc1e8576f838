import { collapseWhiteSpace, sanitizeText } from '../text.js';

/** Combining marks (niqqud, accents), format characters, quote marks, geresh and gershayim. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}'"`‘’‚“”„′«»׳״]/gu;
const HYPHENS = /[\u2010\u05be]/g;
/** White space, and any dash but the hyphen. */
const SEPARATORS = /(?!-)[\s\p{Pd}]/gu;
const FINAL_LETTERS = /[ךםןףץς]/g;
const BASE_LETTER_BY_FINAL_LETTER = { ך: 'כ', ם: 'מ', ן: 'נ', ף: 'פ', ץ: 'צ', ς: 'σ' };

/** Folds each character independently of its neighbours, so that highlighting can map offsets back to the input. */
export function foldCharacters(text) {
  return sanitizeText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(HYPHENS, '-')
    .replace(SEPARATORS, ' ')
    .replace(FINAL_LETTERS, (letter) => BASE_LETTER_BY_FINAL_LETTER[letter]);
}

export function normalizeSearchText(text) {
  return collapseWhiteSpace(foldCharacters(text).replaceAll('-', ' '));
}
