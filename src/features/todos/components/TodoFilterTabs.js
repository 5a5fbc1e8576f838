import { useTranslation } from 'react-i18next';

import { TabStrip } from '../../../components/ui';
import { filterTodos, TODO_FILTERS } from '../todo-filters';

export function TodoFilterTabs({ items, chatsById, filter, onChange }) {
  const { t } = useTranslation('todos');
  const tabs = TODO_FILTERS.map((value) => {
    const openCount = value === 'done' ? 0 : filterTodos(items, value, chatsById).length;
    return { value, label: t(`filters.${value}`), count: openCount > 0 ? openCount : undefined };
  });
  return <TabStrip tabs={tabs} value={filter} onChange={onChange} />;
}
