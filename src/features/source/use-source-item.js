import { useChat } from '../chats/api';
import { useAllItems, useChatItems } from '../items/api';

/**
 * Returns `{ item, chat }` when both are loaded, and otherwise `{ isMissing, error, refetch }`. Offline, an item whose
 * digest is not cached is still found among its Space's items.
 */
export function useSourceItem(chatId, itemId) {
  const chatQuery = useChat(chatId);
  const itemsQuery = useChatItems(chatId);
  const { data: currentItems } = useAllItems();
  const hasItemId = ({ id }) => id === itemId;
  const item = itemsQuery.data?.find(hasItemId) ?? currentItems?.find(hasItemId);
  if (item && chatQuery.data) return { item, chat: chatQuery.data };

  const error = chatQuery.error ?? itemsQuery.error;
  return {
    isMissing: error ? error.code === 'not_found' : !item && !itemsQuery.isLoading,
    error,
    refetch: () => Promise.all([chatQuery.refetch(), itemsQuery.refetch()]),
  };
}
