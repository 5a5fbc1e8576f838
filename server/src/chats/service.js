import { ITEM_TYPES } from '../items/schemas.js';
import { ApiError, requireRecord } from '../lib/api-error.js';
import { replaceStoredName, selectChatsForAnswer } from './self-sender.js';

export async function getOwnChat(repositories, userId, chatId, now) {
  return requireRecord(await repositories.chats.findById(userId, chatId, now), 'chat', chatId);
}

function toChatResponse(chat) {
  return {
    ...chat,
    failureReason: chat.status === 'failed' ? 'summarize_failed' : null,
    itemCounts: Object.fromEntries(ITEM_TYPES.map((type) => [type, chat.itemCounts[type] ?? 0])),
  };
}

export function createChatService({ repositories, clock }) {
  async function listChats(userId) {
    return (await repositories.chats.listByUser(userId, clock.now())).map(toChatResponse);
  }

  async function getChat(userId, chatId) {
    return toChatResponse(await getOwnChat(repositories, userId, chatId, clock.now()));
  }

  function setSelfSender(userId, chatId, selfSender) {
    return repositories.runUserTransaction(userId, async (transaction) => {
      const now = clock.now();
      const chat = await getOwnChat(transaction, userId, chatId, now);
      if (selfSender !== null && !chat.senders.includes(selfSender)) {
        throw new ApiError('invalid_request', `selfSender is not a sender of chat ${chatId}`);
      }
      const chats = await transaction.chats.listByUser(userId, now);
      const chatIds = selectChatsForAnswer(chats, chat, selfSender).map(({ id }) => id);
      await transaction.chats.setSelfSender(userId, chatIds, selfSender);
      const user = await transaction.users.findById(userId);
      const selfSenders = replaceStoredName(user.selfSenders, chat.selfSender, selfSender);
      await transaction.users.update(userId, { selfSenders });
      return toChatResponse({ ...chat, selfSender, isSelfSenderAnswered: true });
    });
  }

  function retryChat(userId, chatId) {
    return repositories.runUserTransaction(userId, async (transaction) => {
      const now = clock.now();
      const chat = await getOwnChat(transaction, userId, chatId, now);
      if (chat.status !== 'failed') return toChatResponse(chat);
      if (!(await transaction.transcripts.findByChat(userId, chatId, now))) {
        throw new ApiError('transcript_expired', `the transcript of chat ${chatId} has expired`);
      }
      const changes = { status: 'reading', queuedAt: now };
      await transaction.chats.transitionStatus(userId, chatId, ['failed'], changes);
      await transaction.jobs.deleteByChats([chatId]);
      await transaction.jobs.enqueue({ userId, chatId });
      return toChatResponse({ ...chat, ...changes });
    });
  }

  function deleteChat(userId, chatId) {
    return repositories.runUserTransaction(userId, async (transaction) => {
      await getOwnChat(transaction, userId, chatId, clock.now());
      await transaction.chats.deleteById(userId, chatId);
      await transaction.jobs.deleteByChats([chatId]);
    });
  }

  return { listChats, getChat, setSelfSender, retryChat, deleteChat };
}
