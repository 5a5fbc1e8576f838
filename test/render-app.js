import nodeAxios from 'axios/dist/node/axios.cjs';
import { renderRouter, waitFor } from 'expo-router/testing-library';

import { createMemoryDevice } from '../dev/device/memory-device';
import { loadSession } from '../src/features/auth/session';
import { loadSettings } from '../src/lib/settings';
import { ServicesProvider } from '../src/ServicesProvider';
import { testServer } from './support/test-server';

export { buildMessages, createAccount } from './support/test-account';
export { testServer };

// The first render of a run also transpiles every screen.
const STARTUP_TIMEOUT_MS = 240_000;

/** Sends real HTTP requests. In Jest, axios's default adapter would use Expo's mock of fetch. */
export const nodeHttpAdapter = nodeAxios.getAdapter('http');

/**
 * Renders the whole app at `url` against `testServer`, signed in as `account` if one is given.
 * To restart the app, call `unmount` and render again with the same `device` and no `account`.
 */
export async function renderApp({
  account,
  url = '/',
  language,
  device = createMemoryDevice(),
  httpAdapter = nodeHttpAdapter,
} = {}) {
  if (account) await storeSession(device, account);
  if (language) await storeLanguage(device, language);

  function Wrapper({ children }) {
    return (
      <ServicesProvider device={device} apiUrl={testServer.url} httpAdapter={httpAdapter}>
        {children}
      </ServicesProvider>
    );
  }

  const { splashHideCount } = device.calls;
  const view = renderRouter('./app', { initialUrl: url, wrapper: Wrapper });
  // renderRouter enables fake timers, under which polling and timeouts would never fire.
  jest.useRealTimers();
  // Responses from the server update the screens at times that no act() call can cover.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await waitFor(() => expect(device.calls.splashHideCount).toBeGreaterThan(splashHideCount), {
    timeout: STARTUP_TIMEOUT_MS,
  });
  return { ...view, device };
}

async function storeSession(device, { user, tokens }) {
  const session = await loadSession(device.secureStorage);
  await session.update({ user, tokens });
}

async function storeLanguage(device, language) {
  const settings = await loadSettings(device.storage);
  await settings.updateSettings({ language });
  device.layout.applyDirection(language === 'he');
  await device.layout.reload();
  device.calls.reloadCount = 0;
}
