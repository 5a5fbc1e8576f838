import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/locale-context';
import { useNow } from '../../lib/use-now';
import { filterTodos, findChatNeedingSelfSender } from './todo-filters';
import { getTodoHeadline } from './todo-groups';
import { useTodoItems } from './use-todo-items';

/** Returns Home's translated line about the user's open to-dos, or null until they have loaded. */
export function useTodoHeadline() {
  const { t } = useTranslation('todos');
  const now = useNow();
  const { firstWeekday } = useLocale();
  const { query, chatsById } = useTodoItems();
  if (!query.data) return null;

  const { key, count } = getTodoHeadline(filterTodos(query.data, 'mine', chatsById), now, firstWeekday);
  if (key === 'none' && findChatNeedingSelfSender(query.data, chatsById)) return t('headline.unidentified');
  return t(`headline.${key}`, { count });
}
