import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../lib/services-context';

/** Variables: any of `{ displayName, locale, theme }`. */
export function useUpdateProfile() {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: (changes) => api.patch('/me', changes),
    onSuccess: async (user) => {
      if (session.store.getState().user?.id === user.id) await session.update({ user });
    },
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
  return useMutation({
    mutationFn,
    onSuccess: () => Promise.all([changeQueue.clear(), settings.updateSettings({ lastSpaceId: null }), session.end()]),
  });
}
