import { getDate } from '../dates/wall-clock.js';

/** Returns the dates of a sentence or clause that are neither past nor being replaced. */
export function listDueDates({ dates, message }) {
  return dates.filter((date) => !date.isRejected && date.value >= getDate(message.sentAt));
}

export function findDeadline(span) {
  return listDueDates(span).find((dueDate) => dueDate.isDeadline);
}
