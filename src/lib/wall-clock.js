// Exports carry no time zone, so times from a chat are wall-clock strings: '2026-11-05' or '2026-11-05T08:00[:00]'.
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local time of `date` as 'yyyy-MM-ddTHH:mm:ss'. */
export function toWallClock(date) {
  return lightFormat(date, "yyyy-MM-dd'T'HH:mm:ss");
}

/** Returns the Date whose local time is `wallClock`. A value without a time gives local midnight. */
export function parseWallClock(wallClock) {
  return parseISO(wallClock);
}

export function hasTime(wallClock) {
  return wallClock.includes('T');
}

export function removeTime(wallClock) {
  return wallClock.split('T')[0];
}

/** Wall-clock strings sort chronologically by code unit, and a bare date precedes the times of its day. */
export function compareWallClocks(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
