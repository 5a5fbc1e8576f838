import { countDaysBetween, getDate } from '../dates/wall-clock.js';

/** Bounds the work for a sentence that is a long run of dates. */
const MAX_DATE_COUNT = 12;

/** A holiday further off than this is more likely the last one than the next: "we went there at Easter". */
const MAX_HOLIDAY_LEAD_DAYS = 45;

/** Returns the dates of a sentence or clause that are neither past nor being replaced. */
export function listDueDates({ dates, message: { sentAt } }) {
  if (dates.length === 0) return dates;
  const isPast = ({ value, kind, isDeadline }) =>
    value < getDate(sentAt) ||
    (kind === 'holiday' && !isDeadline && countDaysBetween(sentAt, value) > MAX_HOLIDAY_LEAD_DAYS);
  return dates.slice(0, MAX_DATE_COUNT).filter((date) => !date.isRejected && !isPast(date));
}

export function findDeadline(span) {
  return listDueDates(span).find((dueDate) => dueDate.isDeadline);
}
