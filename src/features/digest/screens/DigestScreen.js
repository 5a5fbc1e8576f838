import { Redirect, router, useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState, NavigationBar, Screen, ScrollScreen } from '../../../components/ui';
import { useRefresh } from '../../../lib/use-refresh';
import { useChat } from '../../chats/api';
import { useChatItems } from '../../items/api';
import { DigestList } from '../components/DigestList';
import { DigestNavigationBar } from '../components/DigestNavigationBar';
import { DigestTitle } from '../components/DigestTitle';

export function DigestScreen() {
  const { chatId, itemId } = useLocalSearchParams();
  const chatQuery = useChat(chatId);
  const refresh = useRefresh();
  const chat = chatQuery.data;

  if (!chat) {
    return (
      <ScrollScreen header={<NavigationBar />} refresh={refresh}>
        <DigestPlaceholder query={chatQuery} />
      </ScrollScreen>
    );
  }
  if (chat.status !== 'done') return <Redirect href={`/chats/${chatId}/processing`} />;
  return <Digest key={`${chatId}:${itemId}`} chat={chat} focusedItemId={itemId} />;
}

function Digest({ chat, focusedItemId }) {
  const itemsQuery = useChatItems(chat.id);
  const refresh = useRefresh();
  const items = itemsQuery.data;
  const navigationBar = <DigestNavigationBar chat={chat} items={items} />;

  if (!items) {
    return (
      <ScrollScreen header={navigationBar} refresh={refresh}>
        <DigestTitle chat={chat} />
        <DigestPlaceholder query={itemsQuery} />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={navigationBar}>
      <DigestList chat={chat} items={items} focusedItemId={focusedItemId} />
    </Screen>
  );
}

function DigestPlaceholder({ query }) {
  const { t } = useTranslation('digest');
  if (!query.error) return <LoadingState />;
  if (query.error.code !== 'not_found') return <ErrorState error={query.error} onRetry={query.refetch} />;

  const importAction = { label: t('common:importChat'), onPress: () => router.replace('/import') };
  return (
    <EmptyState icon={Hourglass} title={t('missing.title')} message={t('missing.message')} action={importAction} />
  );
}
