/** Regular expression source for an ASCII, Arabic-Indic or Persian digit. */
export const DIGIT = '[0-9٠-٩۰-۹]';

/** All three ranges start at a multiple of 16, so the low four bits of a code point are the digit's value. */
const DIGIT_VALUE_MASK = 0xf;
const DIGITS = new RegExp(DIGIT, 'g');

/** Returns the number that the DIGITs of `text` spell from `startOffset` to `endOffset`. */
export function parseDigits(text, startOffset = 0, endOffset = text.length) {
  let value = 0;
  for (let offset = startOffset; offset < endOffset; offset += 1) {
    value = value * 10 + (text.charCodeAt(offset) & DIGIT_VALUE_MASK);
  }
  return value;
}

export function convertDigitsToAscii(text) {
  return text.replace(DIGITS, (digit) => parseDigits(digit));
}
