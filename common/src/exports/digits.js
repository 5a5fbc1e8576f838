/** Regular expression source for an ASCII, Arabic-Indic or Persian digit. */
export const DIGIT = '[0-9٠-٩۰-۹]';

const NON_ASCII_DIGITS = /[٠-٩۰-۹]/g;
/** Both non-ASCII ranges start at a multiple of 16, so the low four bits of a code point are the digit's value. */
const DIGIT_VALUE_MASK = 0xf;

export function parseDigits(text) {
  const value = Number(text);
  if (!Number.isNaN(value)) return value;
  return Number(text.replace(NON_ASCII_DIGITS, (digit) => digit.charCodeAt(0) & DIGIT_VALUE_MASK));
}
