import { loadSettings } from './settings';

function createStorage() {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: jest.fn(async (key, value) => valuesByKey.set(key, value)),
  };
}

const readSavedSettings = async (storage) => (await loadSettings(storage)).store.getState();

test('saves both of two concurrent updates', async () => {
  const storage = createStorage();
  const { updateSettings } = await loadSettings(storage);

  await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ language: 'he' })]);

  expect(await readSavedSettings(storage)).toMatchObject({ theme: 'dark', language: 'he' });
});

test('does not save a failed update with the next one', async () => {
  const storage = createStorage();
  const { updateSettings } = await loadSettings(storage);
  storage.setItem.mockRejectedValueOnce(new Error('storage is full'));
  await expect(updateSettings({ theme: 'dark' })).rejects.toThrow('storage is full');

  await updateSettings({ language: 'he' });

  expect(await readSavedSettings(storage)).toMatchObject({ theme: 'system', language: 'he' });
});
