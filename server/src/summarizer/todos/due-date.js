import { findDeadline, listDueDates } from '../acts/dates.js';
import { getDate } from '../dates/wall-clock.js';

/** Returns the DueDate that the sentence of `action` gives it, or undefined. */
export function findStatedDueDate({ clause, tokens }) {
  const objectDates = listDueDates(clause).filter((dueDate) =>
    tokens.some((token) => token.date?.startOffset === dueDate.startOffset),
  );
  const deadline = objectDates.find((dueDate) => dueDate.isDeadline) ?? findDeadline(clause);
  return deadline ?? findDeadline(clause.sentence) ?? objectDates[0] ?? listDueDates(clause)[0];
}

/** Returns the deadline of `sentence`, or else its first usable date. */
export function findSentenceDueDate(sentence) {
  return findDeadline(sentence) ?? listDueDates(sentence)[0];
}

/** Sets the due date of `todo` if `dueDate` is given. The last stated date wins. */
export function updateDueDate(todo, dueDate) {
  if (!dueDate) return;
  const isSameDay = todo.dueDate && getDate(todo.dueDate.value) === dueDate.value;
  if (!isSameDay) todo.dueDate = dueDate;
}
