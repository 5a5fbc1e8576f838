const PERIOD_START_HOURS = { morning: 5, afternoon: 12, evening: 17, night: 22 };

/** @returns {'morning' | 'afternoon' | 'evening' | 'night'} */
export function getDayPeriod(date) {
  return Object.keys(PERIOD_START_HOURS).findLast((period) => date.getHours() >= PERIOD_START_HOURS[period]) ?? 'night';
}
