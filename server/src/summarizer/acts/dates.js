import { getDate } from '../dates/wall-clock.js';

/** @typedef {import('../dates/index.js').DateMatch & { message: object }} DueDate */

/** Returns the DueDates of a sentence or clause: its dates that are neither past nor being replaced. */
export function listDueDates({ dates, message }) {
  return dates
    .filter((date) => !date.isRejected && date.value >= getDate(message.sentAt))
    .map((date) => ({ ...date, message }));
}

export function findDeadline(span) {
  return listDueDates(span).find((dueDate) => dueDate.isDeadline);
}
