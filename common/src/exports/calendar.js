const MS_PER_DAY = 24 * 60 * 60 * 1000;
const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

/** The year numberings that phones write. `offset` converts a year in the range to the Gregorian year. */
const YEAR_RANGES = [
  { calendar: 'gregorian', minYear: 0, maxYear: 51, offset: 2000 },
  { calendar: 'gregorian', minYear: 1970, maxYear: 2099, offset: 0 },
  { calendar: 'buddhist', minYear: 52, maxYear: 99, offset: 1957 },
  { calendar: 'buddhist', minYear: 2552, maxYear: 2599, offset: -543 },
  { calendar: 'persian', minYear: 1388, maxYear: 1429 },
];
const PERSIAN_MONTH_LENGTHS = [31, 31, 31, 31, 31, 31, 30, 30, 30, 30, 30, 30];
/** Within the range above, every fourth Persian year is a leap year, except for a five-year gap after 1403. */
const PERSIAN_LEAP_YEARS = [1391, 1395, 1399, 1403, 1408, 1412, 1416, 1420, 1424, 1428];
const PERSIAN_EPOCH = { year: 1388, date: '2009-03-21' };
const DAYS_PER_COMMON_YEAR = 365;

/** Returns the Gregorian `YYYY-MM-DD` of a date as a phone wrote it, or null if no such date exists. */
export function buildIsoDate(year, month, day) {
  const range = YEAR_RANGES.find(({ minYear, maxYear }) => year >= minYear && year <= maxYear);
  if (!range) return null;
  if (range.calendar === 'persian') return convertPersianDate(year, month, day);
  const date = new Date(Date.UTC(year + range.offset, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? getDatePart(date.toISOString()) : null;
}

function convertPersianDate(year, month, day) {
  if (!(day >= 1 && day <= PERSIAN_MONTH_LENGTHS[month - 1])) return null;
  const leapDayCount = PERSIAN_LEAP_YEARS.filter((leapYear) => leapYear < year).length;
  const daysBeforeYear = (year - PERSIAN_EPOCH.year) * DAYS_PER_COMMON_YEAR + leapDayCount;
  const daysBeforeMonth = PERSIAN_MONTH_LENGTHS.slice(0, month - 1).reduce((sum, length) => sum + length, 0);
  return addDays(PERSIAN_EPOCH.date, daysBeforeYear + daysBeforeMonth + day - 1);
}

/** Shifts a wall-clock date or date-time by whole days. */
export function addDays(wallClock, dayCount) {
  const date = new Date(Date.parse(getDatePart(wallClock)) + dayCount * MS_PER_DAY);
  return getDatePart(date.toISOString()) + wallClock.slice(ISO_DATE_LENGTH);
}

function getDatePart(wallClock) {
  return wallClock.slice(0, ISO_DATE_LENGTH);
}
