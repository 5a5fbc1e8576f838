// Arithmetic on wall-clock strings: '2026-11-05', '2026-11-05T08:00' and '2026-11-05T08:00:00'.
// They have no time zone, so they are computed as UTC, where every day has 24 hours.
import { DAY_MS } from '../text/time.js';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const DAYS_PER_WEEK = 7;
export const WEEKDAYS = { SUNDAY: 0, MONDAY: 1, TUESDAY: 2, WEDNESDAY: 3, THURSDAY: 4, FRIDAY: 5, SATURDAY: 6 };

const MONTHS_PER_YEAR = 12;
const DAYS_PER_COMMON_YEAR = 365;
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const FEBRUARY_INDEX = 1;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:MM'.length;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);
const EPOCH_YEAR = 1970;
const LEAP_YEARS_BEFORE_EPOCH = 477;
const EPOCH_WEEKDAY = WEEKDAYS.THURSDAY;

/** Chats name the same few hundred days again and again. */
const datesByDayNumber = new Map();

const padNumber = (number) => String(number).padStart(2, '0');
const getModulo = (dividend, divisor) => ((dividend % divisor) + divisor) % divisor;

/** Like `Number(value.slice(start, end))`, without the substring. */
function parseDigits(value, start, end) {
  let number = 0;
  for (let index = start; index < end; index++) number = number * 10 + value.charCodeAt(index) - ZERO_CHAR_CODE;
  return number;
}

/** Counts the leap years from year 1 to `year`. */
const countLeapYears = (year) => Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);

/** Returns the days since 1970, several times faster than `Date.UTC`. A `month` or `day` out of range carries over. */
function computeDayNumber(year, month, day) {
  const monthIndex = getModulo(month - 1, MONTHS_PER_YEAR);
  const fullYear = year + Math.floor((month - 1) / MONTHS_PER_YEAR);
  const leapDayCount = countLeapYears(monthIndex > FEBRUARY_INDEX ? fullYear : fullYear - 1) - LEAP_YEARS_BEFORE_EPOCH;
  return (fullYear - EPOCH_YEAR) * DAYS_PER_COMMON_YEAR + leapDayCount + DAYS_BEFORE_MONTH[monthIndex] + day - 1;
}

function formatDayNumber(dayNumber) {
  let date = datesByDayNumber.get(dayNumber);
  if (!date) {
    date = getDate(new Date(dayNumber * DAY_MS).toISOString());
    datesByDayNumber.set(dayNumber, date);
  }
  return date;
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
  return { year: parseDigits(value, 0, 4), month: parseDigits(value, 5, 7), day: parseDigits(value, 8, 10) };
}

/** Returns the days from 1970 to the date of `value`. */
export function parseDayNumber(value) {
  const { year, month, day } = getDateFields(value);
  return computeDayNumber(year, month, day);
}

/** Returns the minutes since midnight, or null if `value` has no time. */
export function getMinuteOfDay(value) {
  if (value.length < DATE_TIME_LENGTH) return null;
  return parseDigits(value, 11, 13) * MINUTES_PER_HOUR + parseDigits(value, 14, 16);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(value) {
  return getModulo(parseDayNumber(value) + EPOCH_WEEKDAY, DAYS_PER_WEEK);
}

/** Returns the date, or null if the calendar has no such day. */
export function createDate(year, month, day) {
  const dayNumber = computeDayNumber(year, month, day);
  const isInMonth = Number.isInteger(day) && day >= 1 && dayNumber < computeDayNumber(year, month + 1, 1);
  return isInMonth && month >= 1 && month <= MONTHS_PER_YEAR ? formatDayNumber(dayNumber) : null;
}

/** Returns the date and time that is `minuteOfDay` minutes after the start of `date`, which may be on another day. */
export function createDateTime(date, minuteOfDay) {
  const minutes = Math.floor(getModulo(minuteOfDay, MINUTES_PER_DAY));
  const time = `${padNumber(Math.floor(minutes / MINUTES_PER_HOUR))}:${padNumber(minutes % MINUTES_PER_HOUR)}`;
  return `${addDays(date, minuteOfDay / MINUTES_PER_DAY)}T${time}`;
}

/** Returns a date without a time. A fractional `dayCount` is rounded down. */
export function addDays(value, dayCount) {
  return formatDayNumber(parseDayNumber(value) + Math.floor(dayCount));
}

/** Returns the last day of the month that is `monthOffset` months after the month of `value`. */
export function getEndOfMonth(value, monthOffset = 0) {
  const { year, month } = getDateFields(value);
  return formatDayNumber(computeDayNumber(year, month + monthOffset + 1, 0));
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
