import {
  addDays,
  countDaysBetween,
  createDate,
  DAYS_PER_WEEK,
  getDateFields,
  getEndOfMonth,
  getWeekdayOnOrAfter,
  getWeekdayOnOrBefore,
  setDayOfMonth,
} from './wall-clock.js';

/** A date without a year that is further back than this is read as next year's. */
const MAX_DAYS_IN_PAST = 30;
/** Nobody calls tomorrow "next Monday". */
const MIN_DAYS_TO_NEXT_WEEKDAY = 2;
const UPCOMING_MONTH_OFFSETS = [0, 1, 2, 3];

/** Returns the date of `month` and `day` in `year`, or in the year that a writer means on `today`; null if invalid. */
export function resolveMonthDay(year, month, day, today) {
  if (year) return createDate(year, month, day);
  const currentYear = getDateFields(today).year;
  const earliestDate = addDays(today, -MAX_DAYS_IN_PAST);
  for (let candidateYear = getDateFields(earliestDate).year; candidateYear <= currentYear + 1; candidateYear++) {
    const date = createDate(candidateYear, month, day);
    if (date !== null && date >= earliestDate) return date;
  }
  return null;
}

/** Returns the next few dates, from `today` on, that are the `day` of their month. */
export function listUpcomingDaysOfMonth(day, today) {
  return UPCOMING_MONTH_OFFSETS.map((offset) => setDayOfMonth(getEndOfMonth(today, offset), day)).filter(
    (date) => date !== null && date >= today,
  );
}

/** Returns the last date before `endDate` that is the `day` of its month, or null. */
export function getDayOfMonthBefore(day, endDate) {
  return setDayOfMonth(getEndOfMonth(endDate, day < getDateFields(endDate).day ? 0 : -1), day);
}

/** Returns `weekday` of the calendar week that is `weekShift` weeks after the current one. */
export function getWeekdayInWeek(weekday, weekShift, { today, conventions }) {
  const weekStart = getWeekdayOnOrBefore(today, conventions.firstWeekday);
  return getWeekdayOnOrAfter(addDays(weekStart, weekShift * DAYS_PER_WEEK), weekday);
}

/** Returns the date of a weekday that is named without its week or its day of the month. */
export function resolveWeekday({ value, shift, isWeekLater, mayBeToday }, context) {
  const { today } = context;
  if (shift === -1) return getWeekdayOnOrBefore(addDays(today, -1), value);
  if (shift > 0) {
    const date = getWeekdayInWeek(value, shift, context);
    return countDaysBetween(today, date) < MIN_DAYS_TO_NEXT_WEEKDAY ? addDays(date, DAYS_PER_WEEK) : date;
  }
  // On a Friday, a writer who means that day says "today". Only מוצ״ש is also said on the day itself.
  const date = getWeekdayOnOrAfter(mayBeToday ? today : addDays(today, 1), value);
  return isWeekLater ? addDays(date, DAYS_PER_WEEK) : date;
}
