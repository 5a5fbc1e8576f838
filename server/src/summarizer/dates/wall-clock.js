// Arithmetic on wall-clock strings: '2026-11-05', '2026-11-05T08:00' and '2026-11-05T08:00:00'.
// They have no time zone, so they are computed as UTC, where every day has 24 hours.

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;
export const WEEKDAYS = { SUNDAY: 0, MONDAY: 1, TUESDAY: 2, WEDNESDAY: 3, THURSDAY: 4, FRIDAY: 5, SATURDAY: 6 };

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:MM'.length;

const padNumber = (number, length = 2) => String(number).padStart(length, '0');

function formatDate(utcDate) {
  const year = padNumber(utcDate.getUTCFullYear(), 4);
  return `${year}-${padNumber(utcDate.getUTCMonth() + 1)}-${padNumber(utcDate.getUTCDate())}`;
}

/** Returns the 'YYYY-MM-DD' part of `value`. */
export function getDate(value) {
  return value.slice(0, DATE_LENGTH);
}

/** Returns the 'HH:MM' part of `value`, or null if it has none. */
export function getTime(value) {
  return value.slice(DATE_LENGTH + 1, DATE_TIME_LENGTH) || null;
}

/** Returns `{ year, month, day }`, with January as month 1. */
export function getDateFields(value) {
  return { year: Number(value.slice(0, 4)), month: Number(value.slice(5, 7)), day: Number(value.slice(8, 10)) };
}

function getMidnightMs(value) {
  const { year, month, day } = getDateFields(value);
  return Date.UTC(year, month - 1, day);
}

/** Returns the minutes since midnight, or null if `value` has no time. */
export function getMinuteOfDay(value) {
  const time = getTime(value);
  return time && Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(value) {
  return new Date(getMidnightMs(value)).getUTCDay();
}

/** Returns the date, or null if the calendar has no such day. */
export function createDate(year, month, day) {
  const utcDate = new Date(Date.UTC(year, month - 1, day));
  return utcDate.getUTCMonth() === month - 1 && utcDate.getUTCDate() === day ? formatDate(utcDate) : null;
}

/** Returns the date and time that is `minuteOfDay` minutes after the start of `date`, which may be on another day. */
export function createDateTime(date, minuteOfDay) {
  const utcDate = new Date(getMidnightMs(date) + minuteOfDay * MS_PER_MINUTE);
  return `${formatDate(utcDate)}T${padNumber(utcDate.getUTCHours())}:${padNumber(utcDate.getUTCMinutes())}`;
}

/** Returns a date without a time. */
export function addDays(value, dayCount) {
  return formatDate(new Date(getMidnightMs(value) + dayCount * MS_PER_DAY));
}

/** Returns the last day of the month that is `monthOffset` months after the month of `value`. */
export function getEndOfMonth(value, monthOffset = 0) {
  const { year, month } = getDateFields(value);
  return formatDate(new Date(Date.UTC(year, month + monthOffset, 0)));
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
  return (getMidnightMs(to) - getMidnightMs(from)) / MS_PER_DAY;
}

/** Returns the wall-clock date and time that the instant `epochMs` has in the IANA zone `timeZone`. */
export function convertToWallClock(epochMs, timeZone) {
  // Swedish is the locale whose short format is ISO 8601, apart from the space before the time.
  const format = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return format.format(epochMs).replace(' ', 'T');
}
