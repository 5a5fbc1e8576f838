export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const WALL_CLOCK_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

export const systemClock = { now: () => new Date() };

export function addMilliseconds(date, durationMs) {
  return new Date(date.getTime() + durationMs);
}

export function toUtcWallClock(date) {
  return date.toISOString().slice(0, WALL_CLOCK_LENGTH);
}
