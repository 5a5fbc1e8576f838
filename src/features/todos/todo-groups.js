import { isSameWeek } from 'date-fns/isSameWeek';

import { parseWallClock } from '../../lib/wall-clock';
import { getDayOffset, isLongPastDue, isPastDue } from '../items/item-dates';
import { compareLatestFirst, compareSoonestFirst } from '../items/item-order';

const DUE_GROUP_KEYS = ['overdue', 'today', 'thisWeek', 'later', 'noDate'];

function getDueGroupKey(todo, now, firstWeekday) {
  if (todo.dueAt === null) return 'noDate';
  if (isPastDue(todo, now)) return 'overdue';
  if (getDayOffset(todo.dueAt, now) === 0) return 'today';
  return isSameWeek(parseWallClock(todo.dueAt), now, { weekStartsOn: firstWeekday }) ? 'thisWeek' : 'later';
}

/**
 * Returns the non-empty `{ key, items, foldedItems }` groups in order of urgency. Only long-past to-dos are folded.
 * `firstWeekday` is 0 for Sunday.
 */
export function groupTodosByDueDate(todos, now, firstWeekday) {
  const groupsByKey = new Map(DUE_GROUP_KEYS.map((key) => [key, { key, items: [], foldedItems: [] }]));
  for (const todo of todos) {
    const group = groupsByKey.get(getDueGroupKey(todo, now, firstWeekday));
    (isLongPastDue(todo, now) ? group.foldedItems : group.items).push(todo);
  }
  return [...groupsByKey.values()]
    .filter(({ items, foldedItems }) => items.length + foldedItems.length > 0)
    .map(({ key, items, foldedItems }) => ({
      key,
      items: items.sort(compareSoonestFirst),
      foldedItems: foldedItems.sort(compareLatestFirst),
    }));
}

/** Returns `{ key, count }` for the most urgent statement that is true of `openTodos`. Long-past ones are ignored. */
export function getTodoHeadline(openTodos, now, firstWeekday) {
  const todos = openTodos.filter((todo) => !isLongPastDue(todo, now));
  const countGroup = (key) => todos.filter((todo) => getDueGroupKey(todo, now, firstWeekday) === key).length;
  const headlines = [
    { key: 'today', count: countGroup('today') },
    { key: 'overdue', count: countGroup('overdue') },
    { key: 'thisWeek', count: countGroup('thisWeek') },
    // On the last day of a week, tomorrow belongs to the next one.
    { key: 'tomorrow', count: todos.filter(({ dueAt }) => dueAt && getDayOffset(dueAt, now) === 1).length },
    { key: 'open', count: todos.length },
  ];
  return headlines.find(({ count }) => count > 0) ?? { key: 'none', count: 0 };
}
