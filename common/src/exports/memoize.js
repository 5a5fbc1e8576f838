const CHAR_CODE_COUNT = 2 ** 16;

/** Tells most strings apart at a fraction of the cost of hashing them. */
const getFingerprint = (text) => text.length * CHAR_CODE_COUNT + (text ? text.charCodeAt(text.length >> 1) : 0);

/** Caches a function of one string. */
export function memoize(compute) {
  const entriesByKey = new Map();
  const lastEntriesByFingerprint = new Map();
  return (key) => {
    const fingerprint = getFingerprint(key);
    let entry = lastEntriesByFingerprint.get(fingerprint);
    if (!entry || entry.key !== key) {
      if (!entriesByKey.has(key)) entriesByKey.set(key, { key, value: compute(key) });
      entry = entriesByKey.get(key);
      lastEntriesByFingerprint.set(fingerprint, entry);
    }
    return entry.value;
  };
}

/** Caches only the latest result of a function of one non-empty string, for keys that come in runs. */
export function memoizeLast(compute) {
  let lastKey = '';
  let lastValue;
  return (key) => {
    if (key !== lastKey) [lastKey, lastValue] = [key, compute(key)];
    return lastValue;
  };
}
