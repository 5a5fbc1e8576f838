import { AxiosError } from 'axios';

import { createMemoryDevice } from '../../dev/device/memory-device';
import { loadSession } from '../features/auth/session';
import { createApiClient } from './api-client';
import { PROBE_INTERVAL_MS, selectIsOnline, startConnectivityMonitor } from './connectivity';
import { createHttpClient } from './http-client';

const OLD_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function rejectWithStatus(status, data) {
  return Promise.reject(new AxiosError(`status ${status}`, undefined, undefined, undefined, { status, data }));
}

const rejectAsUnauthorized = () => rejectWithStatus(401, { code: 'unauthorized', message: 'token expired' });
const rejectAsNetworkError = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
const rejectAsTimeout = () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED));

function requireNewAccessToken(config) {
  return config.headers.Authorization === 'Bearer access-2' ? { spaces: [] } : rejectAsUnauthorized();
}

/** Returns a signed-in client whose requests are answered by `handlerByUrl`. */
async function createClient(handlerByUrl) {
  const device = createMemoryDevice();
  const adapter = async (config) => ({ status: 200, data: await handlerByUrl[config.url](config) });
  const httpClient = createHttpClient({ baseUrl: 'https://api.example.com', adapter });
  const connectivity = startConnectivityMonitor({ network: device.connectivity, httpClient });
  const session = await loadSession(device.secureStorage);
  await session.update({ user: { id: 'user-1' }, tokens: OLD_TOKENS });
  const isOnline = () => selectIsOnline(connectivity.store.getState());
  return { api: createApiClient({ httpClient, session, connectivity }), device, session, isOnline };
}

describe('token refresh', () => {
  test('concurrent calls share one refresh', async () => {
    const refresh = jest.fn(() => NEW_TOKENS);
    const { api } = await createClient({ '/spaces': requireNewAccessToken, '/auth/refresh': refresh });

    const bodies = await Promise.all([api.get('/spaces'), api.get('/spaces')]);

    expect(bodies).toEqual([{ spaces: [] }, { spaces: [] }]);
    expect(refresh).toHaveBeenCalledTimes(1);
  });

  test('stores the new tokens', async () => {
    const { api, device } = await createClient({ '/spaces': requireNewAccessToken, '/auth/refresh': () => NEW_TOKENS });

    await api.get('/spaces');

    const restoredSession = await loadSession(device.secureStorage);
    expect(restoredSession.store.getState().tokens).toEqual(NEW_TOKENS);
  });

  test('a refused refresh ends the session as expired', async () => {
    const { api, session } = await createClient({
      '/spaces': rejectAsUnauthorized,
      '/auth/refresh': rejectAsUnauthorized,
    });

    await expect(api.get('/spaces')).rejects.toMatchObject({ code: 'unauthorized' });

    expect(session.store.getState()).toEqual({ user: null, tokens: null, isExpired: true });
  });

  test('a network failure during the refresh keeps the session', async () => {
    const { api, session } = await createClient({
      '/spaces': rejectAsUnauthorized,
      '/auth/refresh': rejectAsNetworkError,
    });

    await expect(api.get('/spaces')).rejects.toMatchObject({ code: 'offline' });

    expect(session.store.getState().tokens).toEqual(OLD_TOKENS);
  });
});

describe('after another user signs in', () => {
  test("a refused call is not repeated with the new user's token", async () => {
    const listSpaces = jest.fn(requireNewAccessToken);
    const { api, session } = await createClient({ '/spaces': listSpaces });

    const request = api.get('/spaces');
    session.update({ user: { id: 'user-2' }, tokens: NEW_TOKENS });

    await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
    expect(listSpaces).toHaveBeenCalledTimes(1);
  });

  test("the first user's late response is discarded", async () => {
    const { api, session } = await createClient({ '/spaces': () => ({ spaces: [{ name: 'School' }] }) });

    const request = api.get('/spaces');
    session.update({ user: { id: 'user-2' }, tokens: NEW_TOKENS });

    await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
  });
});

describe('error codes', () => {
  test.each([
    ['a timeout', rejectAsTimeout, 'timeout'],
    ["a proxy's 502", () => rejectWithStatus(502, '<html>'), 'offline'],
    ["a proxy's 413", () => rejectWithStatus(413, '<html>'), 'file_too_large'],
    ["the API's own 503", () => rejectWithStatus(503, { code: 'mail_unavailable' }), 'mail_unavailable'],
  ])('%s', async (_description, handler, expectedCode) => {
    const { api } = await createClient({ '/spaces': handler, '/health': () => ({}) });

    await expect(api.get('/spaces')).rejects.toMatchObject({ code: expectedCode });
  });

  test('a network error after 20 seconds is a timeout', async () => {
    function rejectAfterTimeout(config) {
      jest.advanceTimersByTime(20_000);
      return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
    }
    const { api } = await createClient({ '/spaces': rejectAfterTimeout, '/health': () => ({}) });

    await expect(api.get('/spaces')).rejects.toMatchObject({ code: 'timeout' });
  });

  test('a call times out after 20 seconds', async () => {
    const { api } = await createClient({ '/spaces': (config) => config.timeout });

    expect(await api.get('/spaces')).toBe(20_000);
  });
});

describe('connectivity', () => {
  test('sends nothing without a network', async () => {
    const listSpaces = jest.fn();
    const { api, device } = await createClient({ '/spaces': listSpaces });
    device.connectivity.setConnected(false);

    await expect(api.get('/spaces')).rejects.toMatchObject({ code: 'offline' });

    expect(listSpaces).not.toHaveBeenCalled();
  });

  test('an unreachable server counts as offline until its health route answers', async () => {
    const { api, isOnline } = await createClient({ '/spaces': rejectAsNetworkError, '/health': () => ({}) });
    await Promise.allSettled([api.get('/spaces')]);
    expect(isOnline()).toBe(false);

    await jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS);

    expect(isOnline()).toBe(true);
  });

  test('one slow call does not count as offline', async () => {
    const { api, isOnline } = await createClient({ '/spaces': rejectAsTimeout, '/health': () => ({}) });

    await Promise.allSettled([api.get('/spaces')]);
    await jest.advanceTimersByTimeAsync(0);

    expect(isOnline()).toBe(true);
  });

  test('a server that never answers counts as offline', async () => {
    const { api, isOnline } = await createClient({ '/spaces': rejectAsTimeout, '/health': rejectAsTimeout });

    await Promise.allSettled([api.get('/spaces')]);
    await jest.advanceTimersByTimeAsync(0);

    expect(isOnline()).toBe(false);
  });
});
