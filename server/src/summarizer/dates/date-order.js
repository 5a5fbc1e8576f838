import { listNumericReadings } from './parsers/numeric-date.js';
import { countDaysBetween, getDate } from './wall-clock.js';

/** Is several times faster than NUMERIC_DATE on the many messages without a numeric date. */
const NUMBER_PAIR = /\d[./]\d/;
/** A dotted pair counts only if it cannot be a time of the 12-hour clock. */
const NUMERIC_DATE = /(?<![\w/.$£€])(?:\d{1,2}\/\d{1,2}(?:\/\d{2,4})?|(?:1[3-9]|[23]\d)\.\d{1,2})(?![\w/])/g;
const FRACTION_OR_RATING = /^(?:[1-3]\/[2-5]|(?:\d|1[01])\/10|24\/7)$/;
/** Groups plan weeks ahead, so a reading that is further from the message than this is not the intended one. */
const MAX_PLAUSIBLE_DAYS = 75;

function isPlausible(date, today) {
  return date !== null && Math.abs(countDaysBetween(today, date)) <= MAX_PLAUSIBLE_DAYS;
}

/**
 * Returns the order in which the members write dates: that of most dates in `messages` with only one plausible
 * reading, or `defaultOrder` on a tie.
 * @returns {'dayFirst' | 'monthFirst'}
 */
export function inferDateOrder(messages, defaultOrder = 'dayFirst') {
  let dayFirstLead = 0;
  for (const { text, sentAt } of messages) {
    if (!NUMBER_PAIR.test(text)) continue;
    for (const dateText of text.match(NUMERIC_DATE) ?? []) {
      if (FRACTION_OR_RATING.test(dateText)) continue;
      const today = getDate(sentAt);
      const { dayFirst, monthFirst } = listNumericReadings(dateText, today);
      dayFirstLead += Number(isPlausible(dayFirst, today)) - Number(isPlausible(monthFirst, today));
    }
  }
  if (dayFirstLead === 0) return defaultOrder;
  return dayFirstLead > 0 ? 'dayFirst' : 'monthFirst';
}
