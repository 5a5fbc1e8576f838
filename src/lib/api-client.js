import { ApiError } from './api-error';

/**
 * Returns the API's HTTP methods. Each call carries the session's access token. A 401 causes one token refresh,
 * shared by concurrent calls, and one retry. Only a refused refresh ends the session; a network failure never does.
 */
export function createApiClient({ httpClient, session, connectivity }) {
  let pendingRefresh = null;

  async function sendRequest(config, accessToken) {
    if (!connectivity.store.getState().hasNetwork) throw new ApiError('offline', 'The device has no network');
    const authorization = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    try {
      const body = await httpClient.request({ ...config, headers: { ...config.headers, ...authorization } });
      connectivity.reportSuccess();
      return body;
    } catch (error) {
      connectivity.reportFailure(error);
      throw error;
    }
  }

  async function refreshTokens(expiredTokens) {
    // The user can sign out while the request is in flight.
    const isSameSession = () => session.store.getState().tokens === expiredTokens;
    try {
      const data = { refreshToken: expiredTokens.refreshToken };
      const tokens = await sendRequest({ method: 'post', url: '/auth/refresh', data });
      if (isSameSession()) await session.update({ tokens });
    } catch (error) {
      if (error.code === 'unauthorized' && isSameSession()) await session.end({ isExpired: true });
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** Throws if the session of `user` has ended, so that a late call neither uses nor fills the next user's session. */
  function assertUserIsSignedIn(user) {
    if (session.store.getState().user?.id !== user.id) {
      throw new ApiError('unauthorized', `The session of userId ${user.id} ended during the request`);
    }
  }

  async function sendAuthorizedRequest(config) {
    const { user, tokens } = session.store.getState();
    if (!user) return sendRequest(config);

    const body = await sendRequest(config, tokens.accessToken).catch(async (error) => {
      if (error.code !== 'unauthorized') throw error;
      if (session.store.getState().tokens === tokens) pendingRefresh ??= refreshTokens(tokens);
      await pendingRefresh;
      assertUserIsSignedIn(user);
      return sendRequest(config, session.store.getState().tokens.accessToken);
    });
    assertUserIsSignedIn(user);
    return body;
  }

  return {
    get: (url, config) => sendAuthorizedRequest({ method: 'get', url, ...config }),
    post: (url, data = {}, config) => sendAuthorizedRequest({ method: 'post', url, data, ...config }),
    patch: (url, data) => sendAuthorizedRequest({ method: 'patch', url, data }),
    delete: (url) => sendAuthorizedRequest({ method: 'delete', url }),
  };
}
