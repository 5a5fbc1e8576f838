import { getDayOfMonthBefore, resolveMonthDay } from '../calendar.js';
import { BOUNDARY, isDigits } from '../lexemes.js';
import { createDatePart } from '../part.js';
import { isLoneNumber, isPhraseEnd, isQuantity, skipTag } from '../surroundings.js';
import { addDays, addMonths, getDateFields, setDayOfMonth } from '../wall-clock.js';
import { parseNumber, parseYearAfter } from './number.js';
import { findListItem, findRangeEnd } from './range.js';
import { parseShift, skipShift } from './shift.js';

const MAX_DAY_OF_MONTH = 31;
const DAY_PAIR = /^(\d{1,2})\/(\d{1,2})$/;
const ABBREVIATION_GAP = /^(?:\. ?|\/)$/;

export function parseDayNumeral(first) {
  const number = parseNumber(first);
  return number?.value >= 1 && number.value <= MAX_DAY_OF_MONTH ? number : null;
}

/** Parses "March", "March 2027" or "next month" into `{ month, year, last }`. `year` may be undefined. */
export function parseMonth(first, { today }) {
  if (first.tags.month) {
    const year = parseYearAfter(first);
    return { month: first.tags.month, year: year?.value, last: year?.last ?? first };
  }
  const noun = skipShift(first);
  if (noun.tags.durationUnit !== 'month') return null;
  const { shift, last } = parseShift(first, noun);
  if (shift === null) return null;
  const { year, month } = getDateFields(addMonths(today, shift));
  return { month, year, last };
}

/** Parses "5 March", "the fifth of next month" or "חמישה במרץ". */
export function parseDayThenMonth(first, context) {
  const day = parseDayNumeral(first);
  if (!day || first.previous.tags.numberLabel) return null;
  const { next } = day.last;
  const name = skipTag(skipTag(day.isOrdinal && next.tags.durationUnit === 'day' ? next.next : next, 'of'), 'the');
  const month = parseMonth(name, context);
  const date = month && resolveMonthDay(month.year, month.month, day.value, context.today);
  const isModalVerb = name.tags.ambiguous && !day.isOrdinal && name.token.text === 'may' && name.next !== BOUNDARY;
  if (!date || isModalVerb) return null;
  return createDatePart(first, month.last, 'calendar', [date]);
}

/** Parses "March 5", "Mar. 5th, 2027" or "Nov 7-8". */
export function parseMonthThenDay(first, context) {
  const { month, ambiguous } = first.tags;
  const dayStart = ABBREVIATION_GAP.test(first.following.gap) ? first.following : skipTag(first.next, 'the');
  const day = parseDayNumeral(dayStart);
  if (!day || isQuantity(dayStart, day.last) || day.last.next.tags.meridiem) return null;

  const endDay = parseDayNumeral(findRangeEnd(first, day.last));
  const isRange = endDay?.value > day.value && !endDay.last.next.tags.meridiem && !endDay.last.next.tags.month;
  const { last } = isRange ? endDay : day;
  const year = parseYearAfter(last);
  const date = resolveMonthDay(year?.value, month, day.value, context.today);
  if (!date) return null;
  const isCertain = !ambiguous || isDigits(dayStart) || isPhraseEnd(last);
  const part = createDatePart(first, year?.last ?? last, 'calendar', [date], isCertain);
  if (isRange) part.day.endDate = setDayOfMonth(date, endDay.value);
  return part;
}

/** Returns a parser for ranges such as "23-30 Jan", whose month only `parseEnd` finds, on the second day. */
export function createDayRangeParser(parseEnd) {
  return function parseDayRange(first, context) {
    const startDay = isDigits(first) && parseDayNumeral(first);
    const end = startDay && parseEnd(findRangeEnd(first, startDay.last), context);
    if (!end) return null;
    const [endDate] = end.day.dates;
    const date = getDayOfMonthBefore(startDay.value, endDate);
    if (!date) return null;
    const part = createDatePart(first, end.last, 'calendar', [date]);
    part.day.endDate = endDate;
    return part;
  };
}

/** Parses two consecutive days with a slash: "5/6 December", "Dec 5/6". */
export function parseDayPair(first, { today }) {
  const last = first.next;
  const [name, digits] = first.tags.month ? [first, last] : [last, first];
  const pair = name.tags.month && DAY_PAIR.exec(digits.token.text);
  if (!pair || Number(pair[2]) !== Number(pair[1]) + 1) return null;
  const endDate = resolveMonthDay(undefined, name.tags.month, Number(pair[2]), today);
  if (!endDate) return null;
  const part = createDatePart(first, last, 'calendar', [addDays(endDate, -1)]);
  part.day.endDate = endDate;
  return part;
}

/** Parses the "16" of "16 and 23 November". */
export function parseDayBeforeListedDate(first, context) {
  const { numberLabel, at, on } = first.previous.tags;
  const day = isDigits(first) && !numberLabel && (on || !at) && parseDayNumeral(first);
  const next = day && parseDayThenMonth(findListItem(day.last), context);
  if (!next || day.value >= getDateFields(next.day.dates[0]).day) return null;
  return createDatePart(first, day.last, 'calendar', [setDayOfMonth(next.day.dates[0], day.value)]);
}

/** Parses the "23" of "Nov 16 and 23". */
export function parseDayAfterListedDate(first, { previousPart }) {
  const isListed = previousPart?.first.tags.month && findListItem(previousPart.last) === first;
  const day = isListed && isDigits(first) && parseDayNumeral(first);
  if (!day || !isLoneNumber(day.last)) return null;
  const [previousDate] = previousPart.day.dates;
  const date = setDayOfMonth(previousDate, day.value);
  return date > previousDate ? createDatePart(first, day.last, 'calendar', [date]) : null;
}
