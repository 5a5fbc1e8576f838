import { createStore } from 'zustand';

import { readJson, writeJson } from '../../lib/json-storage';

const SESSION_STORAGE_KEY = 'session.v1';

/** Loads the user and tokens from secure storage. The user is stored too, so that the app starts offline. */
export async function loadSession(secureStorage) {
  const storedSession = await readJson(secureStorage, SESSION_STORAGE_KEY);
  const store = createStore(() => ({ user: null, tokens: null, isExpired: false, ...storedSession }));

  /** Replaces `user`, `tokens` or both. */
  function update(changes) {
    store.setState({ ...changes, isExpired: false });
    const { user, tokens } = store.getState();
    return writeJson(secureStorage, SESSION_STORAGE_KEY, { user, tokens });
  }

  /** `isExpired` is true when the server, not the user, ended the session. */
  function end({ isExpired = false } = {}) {
    store.setState({ user: null, tokens: null, isExpired });
    return secureStorage.removeItem(SESSION_STORAGE_KEY);
  }

  return { store, update, end };
}
