import { DAY_MS } from '../../lib/time.js';

export { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/time.js';

/** Returns the days since 1970, which compare and subtract faster than date strings. */
export const getDayNumber = (timeMs) => Math.floor(timeMs / DAY_MS);
