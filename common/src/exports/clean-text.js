import { removeBidiControls, sanitizeText } from '../text.js';

const CARRIAGE_RETURNS = /\r+\n?/g;

/** Returns `body` as it is stored: trimmed, with LF line ends, and without direction marks, NUL or lone surrogates. */
export function cleanText(body) {
  return removeBidiControls(sanitizeText(body)).replace(CARRIAGE_RETURNS, '\n').trim();
}
