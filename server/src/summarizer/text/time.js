export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the days since 1970, which compare and subtract faster than date strings. */
export const getDayNumber = (timeMs) => Math.floor(timeMs / DAY_MS);
