import { readJson, writeJson } from './json-storage';

/**
 * @typedef {object} QueueEntry
 * @property {string} path The API path of the item or Chat to patch.
 * @property {object} changes The request body.
 * @property {string} [lineageId] Present for an item.
 * @property {string} chatId
 * @property {string} spaceId
 * @property {string} expiresAt The expiry time of the item or Chat.
 */

const CHANGE_QUEUE_STORAGE_KEY = 'changeQueue.v1';

// A retry cannot succeed after these. Every other failure keeps the entry.
const PERMANENT_ERROR_CODES = ['not_found', 'invalid_request'];

/**
 * Loads the stored queue of changes (pins, ticks, edits, dismissals, `selfSender`) that the server has not confirmed.
 * The queue belongs to one user. It outlives that user's session, and is discarded when another user signs in.
 */
export async function loadChangeQueue({ storage, sendEntry }) {
  let { ownerId = null, entries = [] } = (await readJson(storage, CHANGE_QUEUE_STORAGE_KEY)) ?? {};
  let isOwnerSignedIn = false;
  let lastFlush = Promise.resolve();
  const recordings = new Set();
  const listeners = new Set();

  function saveEntries(nextEntries) {
    entries = nextEntries;
    if (entries.length === 0) return storage.removeItem(CHANGE_QUEUE_STORAGE_KEY);
    return writeJson(storage, CHANGE_QUEUE_STORAGE_KEY, { ownerId, entries });
  }

  async function sendEntries() {
    while (isOwnerSignedIn && entries.length > 0) {
      const [entry] = entries;
      const error = await sendEntry(entry).then(
        () => null,
        (reason) => reason,
      );
      if (error && !PERMANENT_ERROR_CODES.includes(error.code)) return;
      await saveEntries(entries.filter((queuedEntry) => queuedEntry !== entry));
      listeners.forEach((listener) => listener({ entry, error }));
    }
  }

  /** Sends the entries in order, one at a time, and stops at the first that may succeed later. */
  function flush() {
    lastFlush = lastFlush.then(sendEntries, sendEntries);
    return lastFlush;
  }

  /** @param {QueueEntry} entry */
  function enqueue(entry) {
    recordings.forEach((recordedEntries) => recordedEntries.push(entry));
    return Promise.all([saveEntries([...entries, entry]), flush()]);
  }

  /**
   * Runs `request` and also returns the entries that were queued at any time during it.
   * The server may have read its response before it received those changes.
   */
  async function recordEntriesDuring(request) {
    const recordedEntries = [...entries];
    recordings.add(recordedEntries);
    try {
      return { response: await request(), entries: recordedEntries };
    } finally {
      recordings.delete(recordedEntries);
    }
  }

  /** @param {string | null} userId The signed-in user, or null after the session ends. */
  function setActiveUser(userId) {
    isOwnerSignedIn = userId !== null;
    if (!isOwnerSignedIn || userId === ownerId) return flush();
    ownerId = userId;
    return saveEntries([]);
  }

  async function removeEntries(shouldRemove) {
    if (entries.some(shouldRemove)) await saveEntries(entries.filter((entry) => !shouldRemove(entry)));
  }

  /** Calls `listener({ entry, error })` when the server confirms an entry (`error` is null) or permanently rejects it. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { enqueue, flush, recordEntriesDuring, setActiveUser, removeEntries, subscribe, clear: () => saveEntries([]) };
}
