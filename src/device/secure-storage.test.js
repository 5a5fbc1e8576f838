import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => 'tokens'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('stores a value for this device only', async () => {
  await secureStorage.setItem('session', 'tokens');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'tokens', { keychainAccessible: 1 });
});

test('returns a stored value', async () => {
  await secureStorage.setItem('session', 'tokens');

  expect(await secureStorage.getItem('session')).toBe('tokens');
});

test('deletes a value', async () => {
  await secureStorage.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', { keychainAccessible: 1 });
});

test('discards a value that the Keychain kept through a reinstallation', async () => {
  await secureStorage.setItem('session', 'tokens');
  await AsyncStorage.clear();

  expect(await secureStorage.getItem('session')).toBeNull();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', { keychainAccessible: 1 });
});
