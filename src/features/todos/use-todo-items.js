import { useChats } from '../chats/api';
import { useAllItems } from '../items/api';
import { useItemOrigins } from '../items/use-item-origins';

/** Returns the query for all items. It has no data until the Chats load, since they tell which to-dos are the user's. */
export function useTodoItems() {
  const itemsQuery = useAllItems();
  const chatsQuery = useChats();
  const { chatsById } = useItemOrigins();
  return { query: chatsQuery.data ? itemsQuery : chatsQuery, chatsById };
}
