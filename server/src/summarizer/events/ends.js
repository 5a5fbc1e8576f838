// Reads an end that is stated apart from the start: "leaves at 9, back by 3".
import { addDays, countDaysBetween, getMinuteOfDay } from '../dates/wall-clock.js';
import { getLast } from '../text/collections.js';
import { findClauseOf } from './clauses.js';
import { findCues } from './cues.js';
import { resolveNear } from './schedule.js';
import { findDateRole, isEndRole } from './times.js';

const MAX_DURATION_DAYS = 31;

/** Returns `{ date, role }` for the date that follows `start` in its line, if that is an end, and otherwise null. */
function findEndAfter(start, message) {
  if (!start || getLast(message.dates) === start) return null;
  const date = message.dates.find(({ startOffset }) => startOffset >= start.endOffset);
  if (!date || message.text.slice(start.endOffset, date.startOffset).includes('\n')) return null;
  const role = findDateRole(date, message);
  // In "forms back by Friday", it is not the group that returns.
  const isTaskDate = date.hasDay && (date.isDeadline || findCues(findClauseOf(date, message).tokens).task);
  return isEndRole(role) && !isTaskDate ? { date, role } : null;
}

/** Returns the minute of the day at which the event of `mention` ends, or null. */
export function findEndTime({ time, message }, startMinute) {
  const end = findEndAfter(time, message);
  const minute = end && !end.date.hasDay ? getMinuteOfDay(end.date.value) : null;
  return minute > startMinute ? minute : null;
}

/** Returns the last day of the event of `mention` if it is after `startDate`, and otherwise null. */
export function findEndDate({ day, time, keyword, message }, startDate) {
  const end = findEndAfter(day, message) ?? findEndAfter(time, message);
  if (!end?.date.hasDay || keyword?.category === 'appointment') return null;
  const date = resolveNear({ day: end.date, date: end.date.day, moveDirection: 'after' }, startDate);
  const lastDate = end.role === 'return' && keyword?.category === 'disruption' ? addDays(date, -1) : date;
  return lastDate > startDate && countDaysBetween(startDate, lastDate) <= MAX_DURATION_DAYS ? lastDate : null;
}
