import { areChatsRelated } from '../../src/chats/self-sender.js';
import { deleteChats, selectRows, updateRow } from './tables.js';

export function createChatRepository(tables) {
  const { chats, items } = tables;

  function listUserChats(userId, now) {
    return selectRows(chats, (chat) => chat.userId === userId && chat.summaryExpiresAt > now).reverse();
  }

  function addItemCounts(chat) {
    const itemCounts = {};
    for (const { type } of selectRows(items, (item) => item.chatId === chat.id && !item.overrides.dismissed)) {
      itemCounts[type] = (itemCounts[type] ?? 0) + 1;
    }
    return { ...chat, itemCounts };
  }

  return {
    insert: async (chat) => chats.set(chat.id, chat),
    async findById(userId, chatId, now) {
      const chat = listUserChats(userId, now).find(({ id }) => id === chatId);
      return chat ? addItemCounts(chat) : null;
    },
    findByIdempotencyKey: async (userId, idempotencyKey) =>
      selectRows(chats, (chat) => chat.userId === userId && chat.idempotencyKey === idempotencyKey)[0] ?? null,
    listByUser: async (userId, now) => listUserChats(userId, now).map(addItemCounts),
    listRelated: async (chat, now) =>
      listUserChats(chat.userId, now).filter((other) => other.id !== chat.id && areChatsRelated(chat, other)),
    countByUser: async (userId, now) => listUserChats(userId, now).length,
    async transitionStatus(userId, chatId, expectedStatuses, changes) {
      const chat = chats.get(chatId);
      const isExpected = chat?.userId === userId && expectedStatuses.includes(chat.status);
      if (isExpected) updateRow(chats, chatId, changes);
      return isExpected;
    },
    async setSelfSender(userId, chatIds, selfSender) {
      for (const chatId of chatIds) updateRow(chats, chatId, { selfSender, isSelfSenderAnswered: true });
    },
    deleteById: async (userId, chatId) => deleteChats(tables, (chat) => chat.userId === userId && chat.id === chatId),
    deleteBySpace: async (userId, spaceId) =>
      deleteChats(tables, (chat) => chat.userId === userId && chat.spaceId === spaceId),
    deleteByUser: async (userId) => deleteChats(tables, (chat) => chat.userId === userId),
  };
}

export function createTranscriptRepository({ transcripts }) {
  return {
    insert: async (transcript) => transcripts.set(transcript.chatId, transcript),
    async findByChat(userId, chatId, now) {
      const transcript = transcripts.get(chatId);
      return transcript?.userId === userId && transcript.expiresAt > now ? transcript : null;
    },
  };
}
