import { createStorage } from '../../dev/device/stand-ins';
import { createChunkedStorage, MAX_CHUNK_LENGTH } from './chunked-storage';

const LONG_VALUE = 'א'.repeat(2 * MAX_CHUNK_LENGTH + 1);

function createTestStorage() {
  const rows = new Map();
  return { rows, storage: createChunkedStorage(createStorage(rows), 'cache') };
}

test('splits a long value into rows that Android can read', async () => {
  const { rows, storage } = createTestStorage();

  await storage.setItem('cache-a', LONG_VALUE);

  expect([...rows.values()].map((row) => row.length)).toEqual([500_000, 500_000, 1]);
});

test('reads a long value back whole', async () => {
  const { storage } = createTestStorage();

  await storage.setItem('cache-a', LONG_VALUE);

  expect(await storage.entries()).toEqual([['cache-a', LONG_VALUE]]);
});

test('keeps an emoji at a chunk boundary in one row', async () => {
  const { rows, storage } = createTestStorage();

  await storage.setItem('cache-a', `${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🎒`);

  expect(rows.get('cache-a#1')).toBe('🎒');
});

test('a shorter value leaves no row of the longer one', async () => {
  const { rows, storage } = createTestStorage();
  await storage.setItem('cache-a', LONG_VALUE);

  await storage.setItem('cache-a', 'short');

  expect([...rows]).toEqual([['cache-a#0', 'short']]);
});

test('a removal waits for an earlier write', async () => {
  const { rows, storage } = createTestStorage();

  await Promise.all([storage.setItem('cache-a', LONG_VALUE), storage.removeItem('cache-a')]);

  expect(rows.size).toBe(0);
});

test('clear keeps the rows outside its prefix', async () => {
  const { rows, storage } = createTestStorage();
  rows.set('settings', '{}');
  await storage.setItem('cache-a', 'value');

  await storage.clear();

  expect([...rows.keys()]).toEqual(['settings']);
});
