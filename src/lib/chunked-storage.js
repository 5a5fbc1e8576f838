// Android cannot read back an AsyncStorage row above about 2 MB. A code unit takes at most 3 bytes in UTF-8.
export const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_SEPARATOR = '#';
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

/**
 * Returns a key-value storage for the keys that start with `keyPrefix`, which splits each value across rows of
 * `deviceStorage`. Operations run in call order, so a removal is never overtaken by an earlier write.
 */
export function createChunkedStorage(deviceStorage, keyPrefix) {
  let lastOperation = Promise.resolve();

  function runInOrder(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function listRowKeys(prefix) {
    const rowKeys = await deviceStorage.getAllKeys();
    return rowKeys.filter((rowKey) => rowKey.startsWith(prefix));
  }

  async function removeRows(prefix, keptRowKeys = []) {
    const rowKeys = (await listRowKeys(prefix)).filter((rowKey) => !keptRowKeys.includes(rowKey));
    if (rowKeys.length > 0) await deviceStorage.multiRemove(rowKeys);
  }

  async function writeValue(key, value) {
    const rows = splitIntoChunks(value).map((chunk, index) => [key + CHUNK_SEPARATOR + index, chunk]);
    for (const [rowKey, chunk] of rows) await deviceStorage.setItem(rowKey, chunk);
    const writtenRowKeys = rows.map(([rowKey]) => rowKey);
    await removeRows(key + CHUNK_SEPARATOR, writtenRowKeys);
  }

  async function readEntries() {
    const chunksByKey = {};
    for (const [rowKey, chunk] of await deviceStorage.multiGet(await listRowKeys(keyPrefix))) {
      const [key, chunkIndex] = rowKey.split(CHUNK_SEPARATOR);
      chunksByKey[key] ??= [];
      chunksByKey[key][Number(chunkIndex)] = chunk;
    }
    return Object.entries(chunksByKey).map(([key, chunks]) => [key, chunks.join('')]);
  }

  return {
    setItem: (key, value) => runInOrder(() => writeValue(key, value)),
    removeItem: (key) => runInOrder(() => removeRows(key + CHUNK_SEPARATOR)),
    entries: () => runInOrder(readEntries),
    clear: () => runInOrder(() => removeRows(keyPrefix)),
  };
}

function splitIntoChunks(text) {
  const chunks = [];
  let startOffset = 0;
  while (startOffset < text.length) {
    let endOffset = startOffset + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive conversion to UTF-8.
    if (HIGH_SURROGATE.test(text.charAt(endOffset - 1))) endOffset -= 1;
    chunks.push(text.slice(startOffset, endOffset));
    startOffset = endOffset;
  }
  return chunks;
}
