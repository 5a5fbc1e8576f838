import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Keeps the splash screen until `hide`, so that the first visible frame has the stored theme and language. */
export function createSplash() {
  preventAutoHideAsync();
  return { hide };
}
