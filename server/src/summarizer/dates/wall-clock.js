// Arithmetic on wall-clock strings: '2026-11-05', '2026-11-05T08:00' and '2026-11-05T08:00:00'.
// They have no time zone. The export parser shares the functions on whole days.
import { addDays, createDate, getDateFields, getEndOfMonth, parseDayNumber, parseDigits } from '@tachles/common';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../lib/time.js';

export { addDays, createDate, getDate, getDateFields, getEndOfMonth, parseDayNumber } from '@tachles/common';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;
export const WEEKDAYS = { SUNDAY: 0, MONDAY: 1, TUESDAY: 2, WEDNESDAY: 3, THURSDAY: 4, FRIDAY: 5, SATURDAY: 6 };

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:MM'.length;
const EPOCH_WEEKDAY = WEEKDAYS.THURSDAY;

const formatTwoDigits = (number) => String(number).padStart(2, '0');
const getModulo = (dividend, divisor) => ((dividend % divisor) + divisor) % divisor;

/** Returns the 'HH:MM' part of `value`, or null if it has none. */
export function getTime(value) {
  return value.slice(DATE_LENGTH + 1, DATE_TIME_LENGTH) || null;
}

/** Returns the minutes since midnight, or null if `value` has no time. */
export function getMinuteOfDay(value) {
  if (value.length < DATE_TIME_LENGTH) return null;
  return parseDigits(value, 11, 13) * MINUTES_PER_HOUR + parseDigits(value, 14, 16);
}

/** Returns the milliseconds from 1970 to the date and time `value`, read as UTC. `Date.parse` is several times slower. */
export function parseTimeMs(value) {
  const second = parseDigits(value, 17, Math.min(value.length, 19));
  return parseDayNumber(value) * DAY_MS + getMinuteOfDay(value) * MINUTE_MS + second * SECOND_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(value) {
  return getModulo(parseDayNumber(value) + EPOCH_WEEKDAY, DAYS_PER_WEEK);
}

/** Returns the date and time that is `minuteOfDay` minutes after the start of `date`, which may be on another day. */
export function createDateTime(date, minuteOfDay) {
  const minutes = Math.floor(getModulo(minuteOfDay, MINUTES_PER_DAY));
  const hour = formatTwoDigits(Math.floor(minutes / MINUTES_PER_HOUR));
  return `${addDays(date, minuteOfDay / MINUTES_PER_DAY)}T${hour}:${formatTwoDigits(minutes % MINUTES_PER_HOUR)}`;
}

/** Returns the same day of a later month, or that month's last day if it is shorter. */
export function addMonths(value, monthCount) {
  const endOfMonth = getEndOfMonth(value, monthCount);
  return setDayOfMonth(endOfMonth, getDateFields(value).day) ?? endOfMonth;
}

/** Returns `day` of the month of `value`, or null if the month is shorter. */
export function setDayOfMonth(value, day) {
  const { year, month } = getDateFields(value);
  return createDate(year, month, day);
}

/** Returns the first date on or after `value` that falls on `weekday`. */
export function getWeekdayOnOrAfter(value, weekday) {
  return addDays(value, (weekday - getWeekday(value) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** Returns the last date on or before `value` that falls on `weekday`. */
export function getWeekdayOnOrBefore(value, weekday) {
  return getWeekdayOnOrAfter(addDays(value, 1 - DAYS_PER_WEEK), weekday);
}

/** Returns the `occurrence`-th `weekday` in the month of `value`. An `occurrence` of -1 is the last one. */
export function getWeekdayOfMonth(value, weekday, occurrence) {
  if (occurrence === -1) return getWeekdayOnOrBefore(getEndOfMonth(value), weekday);
  return addDays(getWeekdayOnOrAfter(setDayOfMonth(value, 1), weekday), (occurrence - 1) * DAYS_PER_WEEK);
}

/** Returns the number of calendar days from `from` to `to`, which is negative if `to` is earlier. */
export function countDaysBetween(from, to) {
  return parseDayNumber(to) - parseDayNumber(from);
}

/** Returns the wall-clock date and time that the instant `epochMs` has in the IANA zone `timeZone`. */
export function convertToWallClock(epochMs, timeZone) {
  // Swedish is the locale whose short format is ISO 8601, apart from the space before the time.
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return format.format(epochMs).replace(' ', 'T');
}
