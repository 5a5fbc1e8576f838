import { createStorage } from '../../dev/device/stand-ins';
import { ApiError } from './api-error';
import { loadChangeQueue } from './change-queue';

const PIN = { path: '/items/a', changes: { pinned: true } };
const UNPIN = { ...PIN, changes: { pinned: false } };

const rejectWithCode = (code) => () => Promise.reject(new ApiError(code, `code ${code}`));

async function startQueue({ storage = createStorage(new Map()), userId = 'user-1', send = async () => {} } = {}) {
  const sendEntry = jest.fn(send);
  const queue = await loadChangeQueue({ storage, sendEntry });
  await queue.setActiveUser(userId);
  return { queue, storage, sendEntry, getSentEntries: () => sendEntry.mock.calls.flat() };
}

async function storeUnsentEntries(entries, errorCode = 'offline') {
  const { queue, storage } = await startQueue({ send: rejectWithCode(errorCode) });
  await Promise.all(entries.map(queue.enqueue));
  return { queue, storage };
}

test('sends each entry once, in order', async () => {
  const { queue, getSentEntries } = await startQueue();

  await Promise.all([queue.enqueue(PIN), queue.enqueue(UNPIN), queue.flush()]);

  expect(getSentEntries()).toEqual([PIN, UNPIN]);
});

test.each(['offline', 'timeout', 'unauthorized', 'too_many_requests', 'internal_error'])(
  'entries that failed with %s are sent after a restart',
  async (errorCode) => {
    const { storage } = await storeUnsentEntries([PIN, UNPIN], errorCode);

    const { getSentEntries } = await startQueue({ storage });

    expect(getSentEntries()).toEqual([PIN, UNPIN]);
  },
);

test('an entry whose item is gone does not block the next', async () => {
  const { queue, storage, sendEntry } = await startQueue();
  const errorCodes = [];
  queue.subscribe(({ error }) => errorCodes.push(error?.code ?? null));
  sendEntry.mockImplementationOnce(rejectWithCode('not_found'));

  await Promise.all([queue.enqueue(PIN), queue.enqueue(UNPIN)]);

  expect(errorCodes).toEqual(['not_found', null]);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('sends nothing while signed out', async () => {
  const { storage } = await storeUnsentEntries([PIN]);

  const { getSentEntries } = await startQueue({ storage, userId: null });

  expect(getSentEntries()).toEqual([]);
});

test('discards the entries when another user signs in', async () => {
  const { storage } = await storeUnsentEntries([PIN]);

  const { queue, getSentEntries } = await startQueue({ storage, userId: 'user-2' });
  await queue.flush();

  expect(getSentEntries()).toEqual([]);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a removed entry is not sent after a restart', async () => {
  const { queue, storage } = await storeUnsentEntries([PIN, UNPIN]);
  await queue.removeEntries((entry) => entry.changes.pinned);

  const { getSentEntries } = await startQueue({ storage });

  expect(getSentEntries()).toEqual([UNPIN]);
});

test('reports an entry that was queued and confirmed during a request', async () => {
  const { queue } = await startQueue();

  const { entries } = await queue.recordEntriesDuring(() => queue.enqueue(PIN));

  expect(entries).toEqual([PIN]);
});
