import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageTitle, QueryState, Screen } from '../../../components/ui';
import { SelfSenderPrompt } from '../../digest/components/SelfSenderPrompt';
import { ItemList } from '../../items/components/ItemList';
import { useStableDoneState } from '../../items/use-stable-done-state';
import { TodoFilterTabs } from '../components/TodoFilterTabs';
import { TodosEmptyState } from '../components/TodosEmptyState';
import { filterTodos, findChatNeedingSelfSender } from '../todo-filters';
import { useTodoItems } from '../use-todo-items';
import { useTodoSections } from '../use-todo-sections';

export function TodosScreen() {
  const { t } = useTranslation('todos');
  const [filter, setFilter] = useState('mine');
  const { query, chatsById } = useTodoItems();
  const items = query.data ?? [];
  const { isListedAsDone, retainDoneState, resetDoneStates } = useStableDoneState();
  const sections = useTodoSections(filterTodos(items, filter, chatsById, isListedAsDone), filter);
  const promptChat = filter === 'mine' ? findChatNeedingSelfSender(items, chatsById) : null;

  function changeFilter(nextFilter) {
    resetDoneStates();
    setFilter(nextFilter);
  }

  const header = (
    <View className="gap-2">
      <PageTitle eyebrow={t('eyebrow')} title={t('title')} />
      <TodoFilterTabs items={items} chatsById={chatsById} filter={filter} onChange={changeFilter} />
      {promptChat && (
        <SelfSenderPrompt
          key={promptChat.id}
          chat={promptChat}
          message={t('selfSenderMessage', { title: promptChat.title })}
        />
      )}
    </View>
  );
  const placeholder = <QueryState query={query}>{() => <TodosEmptyState items={items} filter={filter} />}</QueryState>;
  return (
    <Screen>
      <ItemList
        sections={sections}
        header={header}
        placeholder={placeholder}
        showsOrigin
        onToggleDone={retainDoneState}
      />
    </Screen>
  );
}
