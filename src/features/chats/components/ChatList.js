import { FlashList } from '@shopify/flash-list';
import { normalizeName } from '@tachles/common';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedRow, QueryState, useScrollProps } from '../../../components/ui';
import { useRefresh } from '../../../lib/use-refresh';
import { useChats } from '../api';
import { ChatCard } from './ChatCard';
import { ChatMenuSheet } from './ChatMenuSheet';
import { DeleteChatSheet } from './DeleteChatSheet';

/** Returns whether a summarized Chat with the same title precedes `chats[index]` in the newest-first list. */
function hasNewerImport(chats, index) {
  const title = normalizeName(chats[index].title);
  return chats.slice(0, index).some((chat) => chat.status === 'done' && normalizeName(chat.title) === title);
}

/** The Chats of one Space, newest first. */
export function ChatList({ spaceId, footer, onImport }) {
  const scrollProps = useScrollProps(useRefresh());
  const chatsQuery = useChats();
  const [menuChat, setMenuChat] = useState(null);
  const [chatToDelete, setChatToDelete] = useState(null);
  const chats = (chatsQuery.data ?? []).filter((chat) => chat.spaceId === spaceId);

  const renderChat = ({ item: chat, index }) => (
    <GroupedRow isFirst={index === 0} isLast={index === chats.length - 1}>
      <ChatCard chat={chat} isSuperseded={hasNewerImport(chats, index)} onOpenMenu={() => setMenuChat(chat)} />
    </GroupedRow>
  );

  return (
    <>
      <FlashList
        {...scrollProps}
        data={chats}
        renderItem={renderChat}
        keyExtractor={(chat) => chat.id}
        // A new import is inserted at the top, where scroll anchoring would leave it out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<QueryState query={chatsQuery}>{() => <NoChats onImport={onImport} />}</QueryState>}
        ListFooterComponent={footer}
      />
      {menuChat && (
        <ChatMenuSheet
          chat={menuChat}
          onImport={onImport}
          onDelete={() => setChatToDelete(menuChat)}
          onClose={() => setMenuChat(null)}
        />
      )}
      {chatToDelete && <DeleteChatSheet chat={chatToDelete} onClose={() => setChatToDelete(null)} />}
    </>
  );
}

function NoChats({ onImport }) {
  const { t } = useTranslation('chats');
  const action = { label: t('common:importChat'), onPress: onImport };
  return <EmptyState icon={MessagesSquare} title={t('empty.title')} message={t('empty.message')} action={action} />;
}
