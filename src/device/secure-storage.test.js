import * as SecureStore from 'expo-secure-store';
import { secureStorage } from './secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => 'tokens'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('stores a value for this device only', async () => {
  await secureStorage.setItem('session', 'tokens');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'tokens', { keychainAccessible: 1 });
});

test('returns a stored value', async () => {
  expect(await secureStorage.getItem('session')).toBe('tokens');
});

test('deletes a value', async () => {
  await secureStorage.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', { keychainAccessible: 1 });
});
