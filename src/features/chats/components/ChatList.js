import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, GroupedRow, QueryState, RowList } from '../../../components/ui';
import { useChats } from '../api';
import { findNewerImport } from '../chat-imports';
import { ChatCard } from './ChatCard';
import { ChatMenuSheet } from './ChatMenuSheet';
import { DeleteChatSheet } from './DeleteChatSheet';

/** The Chats of one Space, newest first. */
export function ChatList({ spaceId, footer, onImport }) {
  const chatsQuery = useChats();
  const [menuChat, setMenuChat] = useState(null);
  const [chatToDelete, setChatToDelete] = useState(null);
  const chats = (chatsQuery.data ?? []).filter((chat) => chat.spaceId === spaceId);

  const renderChat = ({ item: chat, index }) => (
    <GroupedRow isFirst={index === 0} isLast={index === chats.length - 1}>
      <ChatCard chat={chat} isSuperseded={Boolean(findNewerImport(chats, chat))} onOpenMenu={() => setMenuChat(chat)} />
    </GroupedRow>
  );

  return (
    <>
      <RowList
        data={chats}
        renderItem={renderChat}
        keyExtractor={(chat) => chat.id}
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
