import { collapseWhiteSpace } from '@tachles/common';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';

import { hasTime, parseWallClock, removeTime } from '../../lib/wall-clock';
import { getDayOffset, getItemDate } from './item-dates';

const DAY_FORMAT = 'yyyy-MM-dd';
const DAY_AND_TIME_FORMAT = "yyyy-MM-dd'T'HH:mm";
const DEFAULT_TIME = '09:00';

/** Returns the wall-clock string that a picker in `mode` starts at: `value`, completed with today or a default time. */
export function getInitialPickerValue(value, mode, now) {
  if (mode === 'date') return value ?? lightFormat(now, DAY_FORMAT);
  return hasTime(value) ? value : `${value}T${DEFAULT_TIME}`;
}

/** Returns `value` with its day or its time, according to `mode`, replaced by that of `pickedDate`. */
export function applyPickedDate(value, mode, pickedDate) {
  if (mode === 'date') return lightFormat(pickedDate, DAY_FORMAT) + value.slice(DAY_FORMAT.length);
  return `${removeTime(value)}T${lightFormat(pickedDate, 'HH:mm')}`;
}

/** Returns the edit form's initial values for a to-do or an event. */
export function getFormValues(item) {
  return {
    title: item.title,
    date: getItemDate(item),
    assignee: item.assignee ?? '',
    assignedToAll: Boolean(item.assignedToAll),
    place: item.place ?? '',
  };
}

/**
 * Returns the `ItemChanges` for submitted form values. A sent field overrides the extracted value in later imports,
 * so unchanged fields are omitted.
 */
export function getItemChanges(item, values) {
  const title = collapseWhiteSpace(values.title);
  return {
    ...(title !== item.title && { title }),
    ...(item.type === 'todo' ? getTodoChanges(item, values) : getEventChanges(item, values)),
  };
}

function getTodoChanges(todo, values) {
  const { date, assignedToAll } = values;
  const assignee = values.assignee.trim() || null;
  const isReassigned = assignee !== todo.assignee || assignedToAll !== Boolean(todo.assignedToAll);
  return {
    ...(isReassigned && { assignee, assignedToAll }),
    ...(date !== todo.dueAt && { dueAt: date }),
  };
}

function getEventChanges(event, values) {
  const startAt = values.date;
  const place = values.place.trim() || null;
  const allDay = startAt !== null && !hasTime(startAt);
  return {
    ...(place !== event.place && { place }),
    ...(startAt !== event.startAt && { startAt, endAt: getShiftedEnd(event, startAt), allDay }),
  };
}

/** Returns the end that preserves the duration of `event` when it starts at `startAt`, or null. */
function getShiftedEnd(event, startAt) {
  if (!startAt || !event.startAt || !event.endAt) return null;
  const previousStart = parseWallClock(event.startAt);
  if ([startAt, event.startAt, event.endAt].every(hasTime)) {
    const durationMinutes = differenceInMinutes(parseWallClock(event.endAt), previousStart);
    return lightFormat(addMinutes(parseWallClock(startAt), durationMinutes), DAY_AND_TIME_FORMAT);
  }
  const durationDays = getDayOffset(event.endAt, previousStart);
  return durationDays > 0 ? lightFormat(addDays(parseWallClock(startAt), durationDays), DAY_FORMAT) : null;
}
