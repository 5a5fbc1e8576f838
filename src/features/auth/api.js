import { selectIsOnline } from '../../lib/connectivity';
import { useServices } from '../../lib/services-context';
import { useExclusiveMutation } from '../../lib/use-exclusive-mutation';

/** Asks the server to email a sign-in code. Variables: `{ email, locale }`. */
export function useRequestCode() {
  const { api } = useServices();
  return useExclusiveMutation({ mutationFn: ({ email, locale }) => api.post('/auth/code', { email, locale }) });
}

/** Exchanges the emailed code for a session. Variables: `{ email, code }`. */
export function useVerifyCode() {
  const { api, session } = useServices();
  return useExclusiveMutation({
    mutationFn: async ({ email, code }) => {
      const { user, accessToken, refreshToken } = await api.post('/auth/verify', { email, code });
      await session.update({ user, tokens: { accessToken, refreshToken } });
      return user;
    },
  });
}

/** Ends the session on the phone, also when the server cannot be told. Unsent changes stay queued. */
export function useSignOut() {
  const { api, changeQueue, connectivity, session } = useServices();
  return useExclusiveMutation({
    mutationFn: async () => {
      if (selectIsOnline(connectivity.store.getState())) {
        await changeQueue.flush();
        await Promise.allSettled([api.post('/auth/sign-out')]);
      }
      await session.end();
    },
  });
}
