import { router } from 'expo-router';

export function openSource(item) {
  router.navigate(`/chats/${item.chatId}/items/${item.id}`);
}

export function openInDigest(item) {
  router.navigate(`/chats/${item.chatId}?itemId=${item.id}`);
}
