import AsyncStorage from '@react-native-async-storage/async-storage';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// A refreshed token can be stored after the screen locks, and no backup restores it to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// Uninstalling erases AsyncStorage but not the iOS Keychain, so a value without its marker is an earlier installation's.
const getMarkerKey = (key) => `secureStorageMarker.${key}`;

export const secureStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key))) return getItemAsync(key, OPTIONS);
    await deleteItemAsync(key, OPTIONS);
    return null;
  },
  async setItem(key, value) {
    // Both writes start at once, so that a later `removeItem` cannot overtake the secure one.
    await Promise.all([setItemAsync(key, value, OPTIONS), AsyncStorage.setItem(getMarkerKey(key), 'true')]);
  },
  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
