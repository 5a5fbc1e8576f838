import { addDays, createDate, DAYS_PER_COMMON_YEAR } from '../dates.js';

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

/** Returns the Gregorian `YYYY-MM-DD` of a date as a phone wrote it, or null if no such date exists. */
export function buildIsoDate(year, month, day) {
  const range = YEAR_RANGES.find(({ minYear, maxYear }) => year >= minYear && year <= maxYear);
  if (!range) return null;
  if (range.calendar === 'persian') return convertPersianDate(year, month, day);
  return createDate(year + range.offset, month, day);
}

function convertPersianDate(year, month, day) {
  if (!(day >= 1 && day <= PERSIAN_MONTH_LENGTHS[month - 1])) return null;
  const leapDayCount = PERSIAN_LEAP_YEARS.filter((leapYear) => leapYear < year).length;
  const daysBeforeYear = (year - PERSIAN_EPOCH.year) * DAYS_PER_COMMON_YEAR + leapDayCount;
  const daysBeforeMonth = PERSIAN_MONTH_LENGTHS.slice(0, month - 1).reduce((sum, length) => sum + length, 0);
  return addDays(PERSIAN_EPOCH.date, daysBeforeYear + daysBeforeMonth + day - 1);
}
