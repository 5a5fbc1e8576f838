import { tz } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';

import { hasTime, parseWallClock } from '../../lib/wall-clock';
import { getItemDate } from '../items/item-dates';

const DEFAULT_DURATION_HOURS = 1;
const END_OF_DAY_TIME = 'T23:59';
const TIMED_REMINDER_MINUTES = 60;
/** 18:00 on the evening before, while there is still time to act. */
const ALL_DAY_REMINDER_MINUTES = 6 * 60;

/**
 * @typedef {object} CalendarEvent
 * @property {string} uid The same for every import of the item.
 * @property {string} title
 * @property {string} location
 * @property {string} notes
 * @property {boolean} isAllDay
 * @property {Date} startDate For an all-day event, local midnight of the first day.
 * @property {Date} endDate For an all-day event, local midnight of the last day.
 * @property {string} timeZone
 * @property {number | null} reminderMinutes Minutes before `startDate`.
 */

/**
 * Converts a dated event or to-do, whose times are wall-clock times in the IANA zone `timeZone`.
 * @returns {CalendarEvent}
 */
export function buildCalendarEvent(item, timeZone) {
  const startAt = getItemDate(item);
  const endAt = item.endAt ?? startAt;
  const isAllDay = Boolean(item.allDay) || !hasTime(startAt);
  const reminderMinutes = isAllDay ? ALL_DAY_REMINDER_MINUTES : TIMED_REMINDER_MINUTES;
  return {
    uid: item.lineageId,
    title: item.title,
    location: item.place ?? '',
    notes: item.detail ?? '',
    isAllDay,
    ...(isAllDay ? getDayRange(startAt, endAt) : getInstantRange(startAt, endAt, timeZone)),
    timeZone,
    reminderMinutes: item.type === 'todo' ? reminderMinutes : null,
  };
}

function getDayRange(startAt, endAt) {
  const startDate = startOfDay(parseWallClock(startAt));
  return { startDate, endDate: max([startDate, startOfDay(parseWallClock(endAt))]) };
}

function getInstantRange(startAt, endAt, timeZone) {
  const startDate = toInstant(startAt, timeZone);
  const isLaterDay = !hasTime(endAt) && endAt > startAt;
  const endDate = toInstant(isLaterDay ? endAt + END_OF_DAY_TIME : endAt, timeZone);
  return { startDate, endDate: endDate > startDate ? endDate : addHours(startDate, DEFAULT_DURATION_HOURS) };
}

function toInstant(wallClock, timeZone) {
  return new Date(parseISO(wallClock, { in: tz(timeZone) }).getTime());
}
