// Reads a day or a time in the context of an event whose date is already known.
import { applyMeridiem, NOON } from '../dates/parsers/clock.js';
import {
  addDays,
  getDateFields,
  getMinuteOfDay,
  getWeekday,
  getWeekdayOnOrAfter,
  MINUTES_PER_HOUR,
  setDayOfMonth,
} from '../dates/wall-clock.js';

/** Where the seven days in which a weekday is looked up begin, in days from the event. */
const WEEK_START_OFFSETS = { before: -7, around: -3, after: 1 };
const MAX_TIME_CHANGE_MINUTES = 9 * MINUTES_PER_HOUR;

/** Returns the date that a mention means for an event on `eventDate`: its "Sunday" is the one nearest to that. */
export function resolveNear({ day, date, time, moveDirection }, eventDate) {
  if (!eventDate) return date;
  let nearDate = null;
  if (day.kind === 'weekday') {
    const isSameDayMove = time && getWeekday(date) === getWeekday(eventDate);
    const weekStart = addDays(eventDate, WEEK_START_OFFSETS[(!isSameDayMove && moveDirection) || 'around']);
    nearDate = getWeekdayOnOrAfter(weekStart, getWeekday(date));
  }
  if (day.kind === 'dayOfMonth') nearDate = setDayOfMonth(eventDate, getDateFields(date).day);
  return nearDate && nearDate > date ? nearDate : date;
}

export function isOnEventDay(mention, { date, endDate }) {
  const mentionedDate = resolveNear(mention, date);
  return date !== null && mentionedDate >= date && mentionedDate <= (endDate ?? date);
}

/** Returns `{ start, end }` of `time` in minutes. An event at 20:00 that moves to "half past eight" stays at night. */
export function readTime(time, oldTime) {
  const start = getMinuteOfDay(time.value);
  if (time.isMeridiemGuessed && oldTime && Math.abs(start - oldTime.start) > MAX_TIME_CHANGE_MINUTES) {
    return { start: applyMeridiem(start, start < NOON ? 'pm' : 'am'), end: null };
  }
  return { start, end: time.endValue && getMinuteOfDay(time.endValue) };
}
