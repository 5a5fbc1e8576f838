import { createStore, useStore } from 'zustand';

import { readJson, writeJson } from './json-storage';
import { useServices } from './services-context';

const SETTINGS_STORAGE_KEY = 'settings.v1';
const DEFAULT_SETTINGS = { theme: 'system', language: 'system', lastSpaceId: null };

/** Loads the settings that belong to the phone rather than to an account. */
export async function loadSettings(storage) {
  const storedSettings = await readJson(storage, SETTINGS_STORAGE_KEY);
  const store = createStore(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  let lastUpdate = Promise.resolve();

  // A language change reloads the app, so subscribers are notified only after the write.
  async function saveChanges(changes) {
    await writeJson(storage, SETTINGS_STORAGE_KEY, { ...store.getState(), ...changes });
    store.setState(changes);
  }

  /** Updates run one at a time, so that each builds on those that were saved. */
  function updateSettings(changes) {
    lastUpdate = Promise.allSettled([lastUpdate]).then(() => saveChanges(changes));
    return lastUpdate;
  }

  return { store, updateSettings };
}

export function useSettings() {
  const { store, updateSettings } = useServices().settings;
  return { settings: useStore(store), updateSettings };
}
