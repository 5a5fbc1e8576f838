import { countDaysBetween, getDate } from '../dates/wall-clock.js';

/** Bounds the work for a sentence that is a long run of dates. */
const MAX_DATE_COUNT = 12;

/** A holiday further off than this is more likely the last one than the next: "we went there at Easter". */
const MAX_HOLIDAY_LEAD_DAYS = 45;

function isDueDate({ value, kind, isDeadline, isRejected }, sentAt) {
  if (isRejected || value < getDate(sentAt)) return false;
  return kind !== 'holiday' || isDeadline || countDaysBetween(sentAt, value) <= MAX_HOLIDAY_LEAD_DAYS;
}

/** Returns the dates of a sentence or clause that are neither past nor being replaced. */
export function listDueDates({ dates, message }) {
  if (dates.length === 0 || (dates.length === 1 && isDueDate(dates[0], message.sentAt))) return dates;
  return dates.slice(0, MAX_DATE_COUNT).filter((date) => isDueDate(date, message.sentAt));
}

const isDeadline = (date) => date.isDeadline;

export function findDeadline(span) {
  return span.dates.some(isDeadline) ? listDueDates(span).find(isDeadline) : undefined;
}
