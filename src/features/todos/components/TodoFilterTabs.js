import { useTranslation } from 'react-i18next';

import { TabStrip } from '../../../components/ui';
import { useNow } from '../../../lib/use-now';
import { isLongPastDue } from '../../items/item-dates';
import { filterTodos, TODO_FILTERS } from '../todo-filters';

/** The counts omit long-past to-dos, which the list folds away. */
export function TodoFilterTabs({ items, chatsById, filter, onChange }) {
  const { t } = useTranslation('todos');
  const now = useNow();
  const currentItems = items.filter((item) => !isLongPastDue(item, now));
  const tabs = TODO_FILTERS.map((value) => {
    const openCount = value === 'done' ? 0 : filterTodos(currentItems, value, chatsById).length;
    return { value, label: t(`filters.${value}`), count: openCount > 0 ? openCount : undefined };
  });
  return <TabStrip tabs={tabs} value={filter} onChange={onChange} />;
}
