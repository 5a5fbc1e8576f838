import { getDate } from '../dates/wall-clock.js';

/** Bounds the work for a sentence that is a long run of dates. */
const MAX_DATE_COUNT = 12;

/** Returns the dates of a sentence or clause that are neither past nor being replaced. */
export function listDueDates({ dates, message }) {
  return dates.slice(0, MAX_DATE_COUNT).filter((date) => !date.isRejected && date.value >= getDate(message.sentAt));
}

export function findDeadline(span) {
  return listDueDates(span).find((dueDate) => dueDate.isDeadline);
}
