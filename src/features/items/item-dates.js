import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfDay } from 'date-fns/endOfDay';

import { isExpired } from '../../lib/expiry';
import { hasTime, parseWallClock } from '../../lib/wall-clock';

/** A chat rarely reports that a task was finished, so an open to-do this far past its date is probably done. */
const MAX_OVERDUE_DAYS = 7;

/** Returns an event's start or a to-do's due date as a wall-clock string, or null. */
export function getItemDate(item) {
  return item.startAt ?? item.dueAt;
}

/** Returns the calendar days from `now` to `wallClock`: 0 for today, negative for the past. */
export function getDayOffset(wallClock, now) {
  return differenceInCalendarDays(parseWallClock(wallClock), now);
}

/** A date without a time lasts until the end of its day. */
function getDeadline(wallClock) {
  const date = parseWallClock(wallClock);
  return hasTime(wallClock) ? date : endOfDay(date);
}

export function isPastDue(todo, now) {
  return todo.dueAt !== null && getDeadline(todo.dueAt) < now;
}

export function isLongPastDue(todo, now) {
  return todo.dueAt !== null && getDayOffset(todo.dueAt, now) < -MAX_OVERDUE_DAYS;
}

/** An event is current until the end of its last day. */
export function isPastEvent(event, now) {
  return event.startAt !== null && getDayOffset(event.endAt ?? event.startAt, now) < 0;
}

/** Returns whether `item` has a date that still applies: it is neither cancelled nor done. */
export function isScheduled(item) {
  return getItemDate(item) !== null && !item.cancelled && !item.done;
}

/** Returns whether retention deletes `item` before its date. */
export function isExpiringBeforeDate(item) {
  return isScheduled(item) && isExpired(item.expiresAt, getDeadline(getItemDate(item)));
}
