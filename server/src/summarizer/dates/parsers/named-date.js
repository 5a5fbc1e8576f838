import { getDayOfMonthBefore, listUpcomingDaysOfMonth, resolveMonthDay } from '../calendar.js';
import {
  BOUNDARY,
  followsRescheduling,
  getIntroducer,
  isDatePreposition,
  isDigits,
  isPhraseEnd,
  isQuantity,
  skipTag,
} from '../lexemes.js';
import { addMonths, getDateFields, setDayOfMonth } from '../wall-clock.js';
import { parseNumber, parseYearAfter } from './number.js';
import { findRangeEnd } from './range.js';
import { parseShift, skipShift } from './shift.js';

const MAX_DAY_OF_MONTH = 31;
const MAX_HOUR = 23;
const MAX_LOW_ORDINAL = 6;
const ABBREVIATION_GAP = /^(?:\. ?|\/)$/;

function parseDayNumber(first) {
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
  const day = parseDayNumber(first);
  if (!day || first.previous.tags.numberLabel) return null;
  const { next } = day.last;
  const name = skipTag(skipTag(day.isOrdinal && next.tags.durationUnit === 'day' ? next.next : next, 'of'), 'the');
  const month = parseMonth(name, context);
  const date = month && resolveMonthDay({ ...month, day: day.value }, context.today);
  const isModalVerb = name.tags.ambiguous && !day.isOrdinal && name.token.text === 'may' && name.next !== BOUNDARY;
  if (!date || isModalVerb) return null;
  return { first, last: month.last, isCertain: true, day: { kind: 'calendar', dates: [date] } };
}

/** Parses "March 5", "Mar. 5th, 2027" or "Nov 7-8". */
export function parseMonthThenDay(first, context) {
  const { month, ambiguous } = first.tags;
  if (!month) return null;
  const dayStart = ABBREVIATION_GAP.test(first.following.gap) ? first.following : skipTag(first.next, 'the');
  const day = parseDayNumber(dayStart);
  if (!day || isQuantity(dayStart, day.last) || day.last.next.tags.meridiem) return null;

  const endDay = parseDayNumber(findRangeEnd(first, day.last));
  const isRange = endDay?.value > day.value && !endDay.last.next.tags.meridiem && !endDay.last.next.tags.month;
  const { last } = isRange ? endDay : day;
  const year = parseYearAfter(last);
  const date = resolveMonthDay({ year: year?.value, month, day: day.value }, context.today);
  if (!date) return null;
  return {
    first,
    last: year?.last ?? last,
    isCertain: !ambiguous || isDigits(dayStart) || isPhraseEnd(last),
    day: { kind: 'calendar', dates: [date], endDate: isRange ? setDayOfMonth(date, endDay.value) : null },
  };
}

function hasDayOfMonthForm(first, day) {
  const { previous } = first;
  if (previous.token.language !== 'he') return day.isOrdinal && first.token.language !== 'he';
  if (previous.tags.the) return isDigits(first) ? first.gap !== ' ' || previous.token.text === 'ה' : !day.isOrdinal;
  return (
    (previous.tags.on || (previous.tags.to && followsRescheduling(first))) && isDigits(first) && day.value > MAX_HOUR
  );
}

/** Low ordinals modify all kinds of nouns ("the 2nd bus"), high ones only a few ("the 40th birthday"). */
function modifiesNoun({ value, last }) {
  const { countedNoun, numberLabel, durationUnit, quantityUnit } = last.next.tags;
  return (
    Boolean(countedNoun || numberLabel || durationUnit || quantityUnit) ||
    (value <= MAX_LOW_ORDINAL && !isPhraseEnd(last))
  );
}

/** Parses a day without its month: "the 14th", "ה-20" or "10 לחודש". */
export function parseDayOfMonth(first, { today, adjacentPart }) {
  const day = parseDayNumber(first);
  if (!day) return null;
  const noun = day.last.next.tags.of ? skipTag(day.last.next.next, 'the') : BOUNDARY;
  const isIntroduced = first.previous.tags.the || isDatePreposition(first.previous);
  const hasMonthNoun =
    noun.tags.durationUnit === 'month' && (isIntroduced || first.previous === BOUNDARY || adjacentPart);
  if (!hasMonthNoun && !hasDayOfMonthForm(first, day)) return null;

  // "The first" and "my 30th" are rarely dates, but "the 14th" and "on the first" are.
  const hasDateContext = isDigits(first) ? isIntroduced : isDatePreposition(getIntroducer(first)) && day.isOrdinal;
  const isFollowedByNoun = modifiesNoun(day);
  const isUnlikely = isFollowedByNoun || (!isDigits(first) && !isIntroduced);
  if (isUnlikely && !hasMonthNoun && !adjacentPart?.weekday) return null;
  return {
    first,
    last: hasMonthNoun ? noun : day.last,
    isCertain: Boolean(hasMonthNoun || (hasDateContext && !isFollowedByNoun)),
    day: { kind: 'dayOfMonth', dates: listUpcomingDaysOfMonth(day.value, today) },
  };
}

/** Returns a parser for ranges such as "23-30 Jan", whose month only `parseEnd` finds, on the second day. */
export function createDayRangeParser(parseEnd) {
  return function parseDayRange(first, context) {
    const startDay = isDigits(first) && parseDayNumber(first);
    const end = startDay && parseEnd(findRangeEnd(first, startDay.last), context);
    if (!end) return null;
    const [endDate] = end.day.dates;
    const date = getDayOfMonthBefore(startDay.value, endDate);
    return date && { first, last: end.last, isCertain: true, day: { kind: 'calendar', dates: [date], endDate } };
  };
}
