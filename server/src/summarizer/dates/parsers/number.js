import { isDigits } from '../lexemes.js';
import { skipTag } from '../surroundings.js';

const TEN = 10;
const MIN_YEAR = 1990;
const MAX_YEAR = 2100;

function parseSimpleNumber(lexeme) {
  const { cardinal, ordinal } = lexeme.tags;
  const value = ordinal ?? cardinal;
  return value === undefined ? null : { value, isOrdinal: ordinal !== undefined, last: lexeme };
}

/** Parses "14", "14th", "twenty-third", "עשרים ושלושה" or "שלושה עשר" into `{ value, isOrdinal, last }`. */
export function parseNumber(first) {
  const number = parseSimpleNumber(first);
  if (!number) return null;
  const { next } = first;
  if (isDigits(first)) {
    return next.tags.ordinalSuffix && next.gap === '' ? { value: number.value, isOrdinal: true, last: next } : number;
  }
  const isHebrewTeen = number.value < TEN && next.tags.cardinal === TEN && next.token.language === 'he';
  if (isHebrewTeen && !number.isOrdinal) return { value: number.value + TEN, isOrdinal: false, last: next };

  const units = parseSimpleNumber(skipTag(next, 'and'));
  const isCompound = number.value > TEN && number.value % TEN === 0 && units?.value < TEN && !isDigits(units.last);
  return isCompound ? { ...units, value: number.value + units.value } : number;
}

/** Parses the year that may follow `last`, as in "5 March, 2027", into `{ value, last }`. */
export function parseYearAfter({ following }) {
  const value = following.tags.cardinal;
  return value >= MIN_YEAR && value <= MAX_YEAR && !following.gap.includes('\n') ? { value, last: following } : null;
}
