import { createStore, useStore } from 'zustand';

import { readJson, writeJson } from './json-storage';
import { useServices } from './services-context';

const SETTINGS_STORAGE_KEY = 'settings.v1';
const DEFAULT_SETTINGS = { theme: 'system', language: 'system', lastSpaceId: null };

/** Loads the settings that belong to the phone rather than to an account. */
export async function loadSettings(storage) {
  const storedSettings = await readJson(storage, SETTINGS_STORAGE_KEY);
  let latestSettings = { ...DEFAULT_SETTINGS, ...storedSettings };
  const store = createStore(() => latestSettings);

  // A language change reloads the app, so subscribers are notified only after the write.
  async function updateSettings(changes) {
    latestSettings = { ...latestSettings, ...changes };
    await writeJson(storage, SETTINGS_STORAGE_KEY, latestSettings);
    store.setState(changes);
  }

  return { store, updateSettings };
}

export function useSettings() {
  const { store, updateSettings } = useServices().settings;
  return { settings: useStore(store), updateSettings };
}
