import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/locale-context';
import { useNow } from '../../lib/use-now';
import { compareLatestFirst } from '../items/item-order';
import { groupTodosByDueDate } from './todo-groups';

/** Returns the labelled list sections for the `todos` that `filter` selected. */
export function useTodoSections(todos, filter) {
  const { t } = useTranslation('todos');
  const now = useNow();
  const { firstWeekday } = useLocale();
  if (todos.length === 0) return [];

  const groups =
    filter === 'done'
      ? [{ key: 'done', items: [...todos].sort(compareLatestFirst) }]
      : groupTodosByDueDate(todos, now, firstWeekday);
  return groups.map((group) => ({ ...group, label: t(`groups.${group.key}`), count: group.items.length }));
}
