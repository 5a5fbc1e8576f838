// Calendar arithmetic on strings that start with 'YYYY-MM-DD'. They have no time zone, so every day has 24 hours.
import { parseDigits } from './digits.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const DATE_LENGTH = 'YYYY-MM-DD'.length;
const MONTHS_PER_YEAR = 12;
export const DAYS_PER_COMMON_YEAR = 365;
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const FEBRUARY_INDEX = 1;
const EPOCH_YEAR = 1970;
const LEAP_YEARS_BEFORE_EPOCH = 477;

/** Chats name the same few hundred days again and again. */
const datesByDayNumber = new Map();

/** Counts the leap years from year 1 to `year`. */
const countLeapYears = (year) => Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);

/** Returns the days since 1970, several times faster than `Date.UTC`. A `month` or `day` out of range carries over. */
function computeDayNumber(year, month, day) {
  const extraYearCount = Math.floor((month - 1) / MONTHS_PER_YEAR);
  const monthIndex = month - 1 - extraYearCount * MONTHS_PER_YEAR;
  const fullYear = year + extraYearCount;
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

/** Returns `{ year, month, day }`, with January as month 1. */
export function getDateFields(value) {
  return { year: parseDigits(value, 0, 4), month: parseDigits(value, 5, 7), day: parseDigits(value, 8, 10) };
}

/** Returns the days from 1970 to the date of `value`. */
export function parseDayNumber(value) {
  const { year, month, day } = getDateFields(value);
  return computeDayNumber(year, month, day);
}

/** Returns the date, or null if the calendar has no such day. */
export function createDate(year, month, day) {
  const dayNumber = computeDayNumber(year, month, day);
  const isInMonth = Number.isInteger(day) && day >= 1 && dayNumber < computeDayNumber(year, month + 1, 1);
  return isInMonth && month >= 1 && month <= MONTHS_PER_YEAR ? formatDayNumber(dayNumber) : null;
}

/** Returns a date without a time. A fractional `dayCount` is rounded down. */
export function addDays(value, dayCount) {
  return formatDayNumber(parseDayNumber(value) + Math.floor(dayCount));
}

/** Like `addDays`, but keeps the time of `dateTime`. */
export function addDaysToDateTime(dateTime, dayCount) {
  return addDays(dateTime, dayCount) + dateTime.slice(DATE_LENGTH);
}

/** Returns the last day of the month that is `monthOffset` months after the month of `value`. */
export function getEndOfMonth(value, monthOffset = 0) {
  const { year, month } = getDateFields(value);
  return formatDayNumber(computeDayNumber(year, month + monthOffset + 1, 0));
}
