// A schedule is an event's start and end, or a to-do's due date, as parts that change independently.
import { addDays, parseDayNumber } from '@tachles/common';

export const SCHEDULE_PARTS = ['day', 'time', 'end'];

/** Returns `{ day, time }`, each null if `value` lacks it. */
export function splitWallClock(value) {
  const [day = null, time = null] = value?.split('T') ?? [];
  return { day, time };
}

function joinWallClock(day, time) {
  return day && time ? `${day}T${time}` : day;
}

/** Compares at the precision of `endAt`, so a date without a time includes that whole day. */
export function isValidEnd({ startAt, endAt }) {
  return endAt === null || (startAt !== null && endAt >= startAt.slice(0, endAt.length));
}

/** Returns the `{ day, time, end }` of an item's values. `end` is relative to `day`, so that it moves with it. */
export function splitSchedule({ startAt, dueAt, endAt }) {
  const { day, time } = splitWallClock(startAt ?? dueAt);
  if (!day || !endAt) return { day, time, end: null };
  const dayCount = parseDayNumber(endAt) - parseDayNumber(day);
  return { day, time, end: { dayCount, time: splitWallClock(endAt).time } };
}

/** Returns the fields that hold these parts in an item of `type`, without an end that precedes the start. */
export function joinSchedule(type, { day, time, end }) {
  const startAt = joinWallClock(day, time);
  if (type === 'todo') return { dueAt: startAt };
  const endAt = day && end && joinWallClock(addDays(day, end.dayCount), end.time);
  return { startAt, endAt: isValidEnd({ startAt, endAt }) ? endAt : null, allDay: day !== null && time === null };
}
