import { getHebrewDate } from '../holidays.js';
import { createDatePart } from '../part.js';
import { skipTag } from '../surroundings.js';
import { getDateFields } from '../wall-clock.js';

const NUMERAL = /^([יכל]|ט(?=.))?([א-ט])?$/;
const UNIT_LETTERS = 'אבגדהוזחט';
/** 15 and 16 are written as 9 + 6 and 9 + 7. */
const FIRST_LETTER_VALUES = { ט: 9, י: 10, כ: 20, ל: 30 };

/** Parses a date of the Hebrew calendar, such as "כ״ה בכסלו". */
export function parseHebrewDate(first, { today }) {
  const name = skipTag(first.next, 'of');
  const month = name.tags.hebrewMonth;
  const { normalized } = first.token;
  const match = month && (NUMERAL.exec(normalized) ?? (first.tags.hebrewNumeral && NUMERAL.exec(normalized.slice(1))));
  if (!match) return null;
  const [, firstLetter, unitLetter] = match;
  const day = (FIRST_LETTER_VALUES[firstLetter] ?? 0) + (unitLetter ? UNIT_LETTERS.indexOf(unitLetter) + 1 : 0);
  const { year } = getDateFields(today);
  const date = [year, year + 1]
    .map((candidate) => getHebrewDate(month, day, candidate))
    .find((value) => value >= today);
  return date ? createDatePart(first, name, 'calendar', [date]) : null;
}
