import { getHolidayDate } from '../holidays.js';
import { BOUNDARY } from '../lexemes.js';
import { createDatePart } from '../part.js';
import { isDatePreposition, isPhraseEnd, skipTag } from '../surroundings.js';
import { addDays, getDateFields } from '../wall-clock.js';
import { parseNumber, parseYearAfter } from './number.js';
import { skipShift } from './shift.js';

const HANUKKAH_CANDLE_COUNT = 8;

function getUpcomingDate(holiday, dayOffset, today) {
  const { year } = getDateFields(today);
  const date = addDays(getHolidayDate(holiday, year), dayOffset);
  return date >= today ? date : addDays(getHolidayDate(holiday, year + 1), dayOffset);
}

/** Parses "Christmas", "Easter 2027" or "בערב פסח", but not the modifier in "Christmas fair" or "מסיבת חנוכה". */
export function parseHoliday(first, { today }) {
  const name = skipTag(skipShift(first), 'eve');
  const { holiday, durationUnit } = name.tags;
  if (!holiday || first.tags.shift === -1) return null;
  const { previous } = first;
  const isHebrewModifier = name.token.language === 'he' && previous !== BOUNDARY && !isDatePreposition(previous);
  // שבועות is also "weeks".
  const isPluralUnit = durationUnit && !first.tags.eve && (name.next !== BOUNDARY || !previous.tags.on);
  if (isHebrewModifier || isPluralUnit || !isPhraseEnd(name)) return null;

  const dayOffset = first.tags.eve ? -1 : 0;
  const year = parseYearAfter(name);
  const date = year
    ? addDays(getHolidayDate(holiday, year.value), dayOffset)
    : getUpcomingDate(holiday, dayOffset, today);
  return createDatePart(first, year?.last ?? name, 'holiday', [date]);
}

/** Parses "נר שלישי" or "third candle". The first candle is lit on the evening before Hanukkah's first day. */
export function parseHanukkahCandle(first, { today }) {
  const number = first.tags.lastCandle
    ? { value: HANUKKAH_CANDLE_COUNT, last: first }
    : parseNumber(skipTag(first, 'candle'));
  if (!number?.value || number.value > HANUKKAH_CANDLE_COUNT) return null;
  const last = first.tags.candle ? number.last : number.last.next;
  if (!first.tags.candle && !(number.isOrdinal && last.tags.candle)) return null;
  const part = createDatePart(first, last, 'calendar', [getUpcomingDate('hanukkah', number.value - 2, today)]);
  part.dayPart = 'evening';
  return part;
}
