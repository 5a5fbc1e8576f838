/** Caches a one-argument function that never returns undefined. */
export function memoize(compute) {
  const cache = new Map();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Caches only the latest result of a one-argument function, which is cheaper than hashing a key that repeats. */
export function memoizeLast(compute) {
  let lastKey;
  let lastValue;
  return (key) => {
    if (key !== lastKey) [lastKey, lastValue] = [key, compute(key)];
    return lastValue;
  };
}
