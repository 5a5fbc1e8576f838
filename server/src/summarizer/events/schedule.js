// Reads a day or a time in the context of an event whose date is already known.
import { applyMeridiem, NOON } from '../dates/parsers/clock.js';
import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDateFields,
  getMinuteOfDay,
  MINUTES_PER_HOUR,
  setDayOfMonth,
} from '../dates/wall-clock.js';
import * as en from '../languages/en/event-times.js';
import * as he from '../languages/he/event-times.js';
import { isCalledOff } from './acts.js';
import { POSSESSIVE_ENDING } from './words.js';

/** Where the seven days in which a weekday is looked up begin, in days from the event. */
const WEEK_START_OFFSETS = { before: -7, around: -3, after: 1 };
const EVENING_WORDS = new Set([...en.EVENING_WORDS, ...he.EVENING_WORDS]);
/** On the 12-hour dial. */
const LATEST_EVENING_START = 10 * MINUTES_PER_HOUR;
const WEEKEND_DAY_COUNT = 2;
const MAX_TIME_CHANGE_MINUTES = 9 * MINUTES_PER_HOUR;

/** Returns the date that a mention means for an event on `eventDate`: its "Sunday" is the one nearest to that. */
export function resolveNear({ day, date, time, moveDirection, act }, eventDate) {
  if (!eventDate || day.kind === 'calendar') return date;
  // "No yoga this week" is about whichever day yoga is on.
  if (day.kind === 'period' && isCalledOff(act) && countDaysBetween(date, eventDate) <= WEEKEND_DAY_COUNT)
    return eventDate;
  if (day.kind === 'weekday') {
    // `date` is the first such weekday, so the one near the event is whole weeks later.
    const distance = countDaysBetween(date, eventDate);
    const isSameDayMove = time && distance % DAYS_PER_WEEK === 0;
    const weekStart = distance + WEEK_START_OFFSETS[(!isSameDayMove && moveDirection) || 'around'];
    return weekStart > 0 ? addDays(date, Math.ceil(weekStart / DAYS_PER_WEEK) * DAYS_PER_WEEK) : date;
  }
  const nearDate = day.kind === 'dayOfMonth' && setDayOfMonth(eventDate, getDateFields(date).day);
  return nearDate && nearDate > date ? nearDate : date;
}

export const countDaysMoved = (mention, { date }) => Math.abs(countDaysBetween(date, resolveNear(mention, date)));

export function isOnEventDay(mention, { date, endDate }) {
  if (date === null) return false;
  const mentionedDate = resolveNear(mention, date);
  return mentionedDate >= date && mentionedDate <= (endDate ?? date);
}

function isEveningEvent({ keyword }) {
  const isEveningWord = ({ text, forms }) =>
    [text.toLowerCase().replace(POSSESSIVE_ENDING, ''), ...forms].some((form) => EVENING_WORDS.has(form));
  return keyword !== null && keyword.clause.tokens.slice(keyword.start, keyword.end).some(isEveningWord);
}

/** An event at 20:00 that moves to "half past eight" stays at night, and so does a quiz that is later said to be at 8. */
function isMeridiemWrong(start, event) {
  if (event.time) return Math.abs(start - event.time.start) > MAX_TIME_CHANGE_MINUTES;
  return start <= LATEST_EVENING_START && isEveningEvent(event);
}

/** Returns `{ start, end }` of `time` in minutes, as a time of `event`. */
export function readTime(time, event) {
  const start = getMinuteOfDay(time.value);
  if (time.isMeridiemGuessed && isMeridiemWrong(start, event)) {
    return { start: applyMeridiem(start, start < NOON ? 'pm' : 'am'), end: null };
  }
  return { start, end: time.endValue && getMinuteOfDay(time.endValue) };
}
