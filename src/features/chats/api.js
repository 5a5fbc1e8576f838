import { useQueries, useQuery } from '@tanstack/react-query';

import { ApiError, ignoreNotFound } from '../../lib/api-error';
import { isExpired } from '../../lib/expiry';
import { toQueryState } from '../../lib/query-client';
import { queryKeys } from '../../lib/query-keys';
import { useServices } from '../../lib/services-context';
import { useExclusiveMutation } from '../../lib/use-exclusive-mutation';
import { applySelfSenderEntries, removeCachedChats, saveCachedChat, updateChatDependents } from './chat-cache';

/** @typedef {import('../../lib/api-types').components['schemas']['Chat']} Chat */

const POLL_INTERVAL_MS = 2000;

/** @param {Chat} chat */
function isInProgress(chat) {
  return chat.status !== 'done' && chat.status !== 'failed';
}

function buildChatListQuery({ api, changeQueue, queryClient }) {
  async function fetchChats() {
    const { response, entries } = await changeQueue.recordEntriesDuring(() => api.get('/chats'));
    const chats = response.chats
      .filter((chat) => !isExpired(chat.summaryExpiresAt, new Date()))
      .map((chat) => applySelfSenderEntries(chat, entries));
    updateChatDependents(queryClient, chats);
    return chats;
  }
  return { queryKey: queryKeys.chats, queryFn: fetchChats };
}

/** Polls one Chat until it is done or failed, and writes each answer to the list that screens read. */
function buildChatStatusQuery({ api, changeQueue, queryClient }, chatId) {
  async function fetchChat() {
    const requestChat = () => api.get(`/chats/${chatId}`).catch(ignoreNotFound);
    const { response: chat, entries } = await changeQueue.recordEntriesDuring(requestChat);
    if (!chat || isExpired(chat.summaryExpiresAt, new Date())) {
      removeCachedChats(queryClient, ({ id }) => id === chatId);
      return null;
    }
    saveCachedChat(queryClient, applySelfSenderEntries(chat, entries));
    return chat;
  }
  return { queryKey: queryKeys.chatStatus(chatId), queryFn: fetchChat, staleTime: POLL_INTERVAL_MS, gcTime: 0 };
}

/** Returns all of the user's Chats, newest first. Those in progress keep updating. */
export function useChats() {
  const services = useServices();
  const listQuery = useQuery(buildChatListQuery(services));
  const chatsInProgress = listQuery.data?.filter(isInProgress) ?? [];
  useQueries({
    queries: chatsInProgress.map((chat) => ({
      ...buildChatStatusQuery(services, chat.id),
      refetchInterval: POLL_INTERVAL_MS,
    })),
  });
  return toQueryState(listQuery);
}

/** Returns one Chat, which keeps updating while it is in progress. A deleted or expired one gives 'not_found'. */
export function useChat(chatId) {
  const services = useServices();
  const listQuery = useQuery(buildChatListQuery(services));
  const chat = listQuery.data?.find(({ id }) => id === chatId);
  const statusQuery = useQuery({
    ...buildChatStatusQuery(services, chatId),
    refetchInterval: chat && isInProgress(chat) ? POLL_INTERVAL_MS : false,
  });

  return toQueryState({
    data: chat,
    error: statusQuery.error ?? listQuery.error ?? new ApiError('not_found', `chatId ${chatId} does not exist`),
    isFetching: statusQuery.isFetching || listQuery.isFetching,
    refetch: () => Promise.all([listQuery.refetch(), statusQuery.refetch()]),
  });
}

/** Variable: the Chat's id. */
export function useDeleteChat() {
  const { api, changeQueue, queryClient } = useServices();
  return useExclusiveMutation({
    mutationFn: async (chatId) => {
      // Queued changes to this Chat's items also apply to the matching items of its other imports.
      await changeQueue.flush();
      await api.delete(`/chats/${chatId}`).catch(ignoreNotFound);
    },
    onSuccess: (_response, chatId) => {
      removeCachedChats(queryClient, ({ id }) => id === chatId);
      queryClient.invalidateQueries({ queryKey: queryKeys.chats });
      changeQueue.removeEntries((entry) => entry.chatId === chatId);
    },
  });
}

/** Variable: the id of a failed Chat. */
export function useRetryChat() {
  const { api, queryClient } = useServices();
  return useExclusiveMutation({
    mutationFn: (chatId) => api.post(`/chats/${chatId}/retry`),
    onSuccess: (chat) => saveCachedChat(queryClient, chat),
  });
}

/** @returns {(chat: Chat, selfSender: string | null) => void} Applies and queues the answer; null skips the question. */
export function useSetSelfSender() {
  const { changeQueue, queryClient } = useServices();
  return (chat, selfSender) => {
    const { id: chatId, spaceId, summaryExpiresAt: expiresAt } = chat;
    const entry = { path: `/chats/${chatId}`, changes: { selfSender }, chatId, spaceId, expiresAt };
    saveCachedChat(queryClient, applySelfSenderEntries(chat, [entry]));
    changeQueue.enqueue(entry);
  };
}
