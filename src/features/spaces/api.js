import { useQuery } from '@tanstack/react-query';

import { ignoreNotFound } from '../../lib/api-error';
import { toQueryState } from '../../lib/query-client';
import { queryKeys } from '../../lib/query-keys';
import { useServices } from '../../lib/services-context';
import { useExclusiveMutation } from '../../lib/use-exclusive-mutation';
import { removeCachedChats } from '../chats/chat-cache';

/** @typedef {import('../../lib/api-types').components['schemas']['Space']} Space */

/** @returns {{ data?: Space[], isLoading: boolean, error: Error | null, refetch: Function }} */
export function useSpaces() {
  const { api } = useServices();
  const queryFn = async () => (await api.get('/spaces')).spaces;
  return toQueryState(useQuery({ queryKey: queryKeys.spaces, queryFn }));
}

/** Variables: `{ name, emoji }`. Resolves with the new Space. */
export function useCreateSpace() {
  const { api, queryClient } = useServices();
  return useExclusiveMutation({
    mutationFn: ({ name, emoji }) => api.post('/spaces', { name, emoji }),
    onSuccess: (space) => {
      queryClient.setQueryData(queryKeys.spaceItems(space.id), []);
      updateCachedSpaces(queryClient, (spaces) => [space, ...spaces.filter(({ id }) => id !== space.id)]);
    },
  });
}

/** Variables: `{ id, name, emoji }`. */
export function useUpdateSpace() {
  const { api, queryClient } = useServices();
  return useExclusiveMutation({
    mutationFn: ({ id, name, emoji }) => api.patch(`/spaces/${id}`, { name, emoji }),
    onSuccess: (updatedSpace) => {
      const replaceSpace = (space) => (space.id === updatedSpace.id ? updatedSpace : space);
      updateCachedSpaces(queryClient, (spaces) => spaces.map(replaceSpace));
    },
  });
}

/** Variable: the Space's id. */
export function useDeleteSpace() {
  const { api, changeQueue, queryClient } = useServices();
  return useExclusiveMutation({
    mutationFn: (spaceId) => api.delete(`/spaces/${spaceId}`).catch(ignoreNotFound),
    onSuccess: (_response, spaceId) => {
      updateCachedSpaces(queryClient, (spaces) => spaces.filter((space) => space.id !== spaceId));
      queryClient.removeQueries({ queryKey: queryKeys.spaceItems(spaceId) });
      removeCachedChats(queryClient, (chat) => chat.spaceId === spaceId);
      // This discards a response in flight, which would restore the deleted Chats.
      queryClient.invalidateQueries({ queryKey: queryKeys.chats });
      changeQueue.removeEntries((entry) => entry.spaceId === spaceId);
    },
  });
}

/** Shows a change at once, then refetches the list for the server's order. */
function updateCachedSpaces(queryClient, updateSpaces) {
  queryClient.setQueryData(queryKeys.spaces, (spaces) => spaces && updateSpaces(spaces));
  queryClient.invalidateQueries({ queryKey: queryKeys.spaces });
}
