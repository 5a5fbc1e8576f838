import { parseDayNumber } from '../dates.js';
import { DIGIT, parseDigits } from '../digits.js';
import { buildIsoDate } from './calendar.js';

const NUMBERS = new RegExp(`${DIGIT}+`, 'g');
const MAX_DAY_OF_MONTH = 31;
const MAX_MONTH = 12;
/** WhatsApp was released in 2009, so a smaller last field is a day rather than a two-digit year. */
const MIN_TWO_DIGIT_YEAR = 9;
/** A short span is evidence only with this many dates: two messages can well be a month apart. */
const MIN_DATE_COUNT_FOR_SPAN = 3;
const MAX_SAMPLE_SIZE = 120;

/** Converts the date of a header to `YYYY-MM-DD`. Returns null if the date is impossible in `fieldOrder`. */
export function parseHeaderDate(dateText, fieldOrder) {
  const [first, second, third] = parseFields(dateText);
  if (fieldOrder === 'yearFirst') return buildIsoDate(first, second, third);
  return fieldOrder === 'dayFirst' ? buildIsoDate(third, second, first) : buildIsoDate(third, first, second);
}

/**
 * Decides between 'yearFirst', 'dayFirst' and 'monthFirst' for a whole file.
 *
 * @param {string[]} dateTexts The distinct header dates, in file order.
 * @param {{ latestSentAt: string, nearbySentAt: string, suggestsDayFirst: boolean }} evidence
 */
export function detectFieldOrder(dateTexts, { suggestsDayFirst, ...times }) {
  const sample = dateTexts.slice(-MAX_SAMPLE_SIZE);
  if (isYearFirst(sample.map(parseFields))) return 'yearFirst';
  const dayFirstPenalties = listPenalties(sample, 'dayFirst', { ...times, isUnconventional: false });
  const monthFirstPenalties = listPenalties(sample, 'monthFirst', { ...times, isUnconventional: suggestsDayFirst });
  const difference = dayFirstPenalties.map((penalty, index) => penalty - monthFirstPenalties[index]).find(Boolean);
  return difference > 0 ? 'monthFirst' : 'dayFirst';
}

function parseFields(dateText) {
  return dateText.match(NUMBERS).map((field) => parseDigits(field));
}

function isYearFirst(fieldLists) {
  const firstFields = fieldLists.map((fields) => fields[0]);
  const lastFields = fieldLists.map((fields) => fields[2]);
  const countLargeValues = (values) => values.filter((value) => value > MAX_DAY_OF_MONTH).length;
  if (countLargeValues(lastFields) > fieldLists.length / 2) return false;
  if (countLargeValues(firstFields) > fieldLists.length / 2) return true;
  if (firstFields.some((value) => value <= MAX_MONTH)) return false;
  // A two-digit year is the field that takes fewer distinct values.
  const distinctCountDifference = new Set(lastFields).size - new Set(firstFields).size;
  if (distinctCountDifference !== 0) return distinctCountDifference > 0;
  return lastFields[0] < MIN_TWO_DIGIT_YEAR;
}

/** Returns the evidence against reading the dates in `fieldOrder`, strongest kind first. */
function listPenalties(dateTexts, fieldOrder, { latestSentAt, nearbySentAt, isUnconventional }) {
  const dates = dateTexts.map((dateText) => parseHeaderDate(dateText, fieldOrder)).filter(Boolean);
  const dayNumbers = dates.map(parseDayNumber);
  const impossibleCount = dateTexts.length - dates.length;
  const futureCount = dates.filter((date) => date > latestSentAt).length;
  const backwardStepCount = dates.filter((date, index) => index > 0 && date < dates[index - 1]).length;
  const spanDays = dates.length >= MIN_DATE_COUNT_FOR_SPAN ? Math.max(...dayNumbers) - Math.min(...dayNumbers) : 0;
  const distanceDays = Math.abs(parseDayNumber(nearbySentAt) - Math.max(...dayNumbers));
  return [impossibleCount, futureCount, backwardStepCount, Number(isUnconventional), spanDays, distanceDays];
}
