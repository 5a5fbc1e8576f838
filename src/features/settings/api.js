import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../../lib/query-keys';
import { useServices } from '../../lib/services-context';
import { useExclusiveMutation } from '../../lib/use-exclusive-mutation';

async function saveProfile(session, user) {
  if (session.store.getState().user?.id === user.id) await session.update({ user });
  return user;
}

/** Keeps the session's stored user current, since another phone can change the display name. */
export function useProfileRefresh() {
  const { api, session } = useServices();
  useQuery({
    queryKey: queryKeys.profile,
    queryFn: async () => {
      const userBeforeRequest = session.store.getState().user;
      const user = await api.get('/me');
      // An update that finished during the request is newer than this response.
      return session.store.getState().user === userBeforeRequest ? saveProfile(session, user) : user;
    },
  });
}

/** Variables: any of `{ displayName, locale, theme }`. */
export function useUpdateProfile() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (changes) => api.patch('/me', changes),
    onSuccess: (user) => saveProfile(session, user),
  });
}

export function useDeleteAllData() {
  const { api } = useServices();
  return useErasureMutation(() => api.delete('/me/data'));
}

export function useRequestAccountDeletion() {
  const { api } = useServices();
  return useErasureMutation(() => api.post('/me/deletion-request'));
}

/** After the server has erased the user's data, erases the phone's copy and signs out. */
function useErasureMutation(mutationFn) {
  const { changeQueue, session, settings } = useServices();
  return useExclusiveMutation({
    mutationFn,
    onSuccess: () => Promise.all([changeQueue.clear(), settings.updateSettings({ lastSpaceId: null }), session.end()]),
  });
}
