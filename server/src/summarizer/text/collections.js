/** Up to this length, searching an array is faster than building a Set. */
const MAX_LINEAR_SEARCH_LENGTH = 16;

/** Like `values.at(-1)`, which is many times slower until V8 has fully optimized its caller. */
export const getLast = (values) => (values.length > 0 ? values[values.length - 1] : undefined);

/** Like `new Array(length).fill(value)`, for which V8 can discard all optimized code that uses an array. */
export function createFilledArray(length, value) {
  const values = [];
  for (let index = 0; index < length; index++) values.push(value);
  return values;
}

/** Appends `value` to the array that `groups` holds for `key`. */
export function appendToGroup(groups, key, value) {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/**
 * Like `values.map`, for an array that hot code reads. V8's own `map` changes the internal kind of its result once its
 * caller is optimized, which discards the optimized code of every reader.
 */
export function mapArray(values, getResult) {
  // The first `push` reserves 17 elements, and most messages have one sentence of one clause.
  if (values.length === 1) return [getResult(values[0], 0)];
  const results = [];
  for (let index = 0; index < values.length; index++) results.push(getResult(values[index], index));
  return results;
}

/** Like `values.flatMap`, but several times faster. `listResults` must return an array. */
export function flatMapArray(values, listResults) {
  const results = [];
  for (const value of values) for (const result of listResults(value)) results.push(result);
  return results;
}

/** Returns the first of `values` with the highest score, or null if no score reaches `minScore`. */
export function findBest(values, getScore, minScore) {
  let best = null;
  let bestScore = -Infinity;
  for (const value of values) {
    const score = getScore(value);
    if (score < minScore || score <= bestScore) continue;
    best = value;
    bestScore = score;
  }
  return best;
}

/** Returns the distinct `values` in order: `values` itself if it is short and has no duplicate. */
export function removeDuplicates(values) {
  const isDistinct =
    values.length <= MAX_LINEAR_SEARCH_LENGTH && values.every((value, index) => values.indexOf(value) === index);
  return isDistinct ? values : [...new Set(values)];
}

/** Returns the index of the first of the ascending `numbers` that is at least `minimum`. */
export function findLowerBound(numbers, minimum) {
  let low = 0;
  let high = numbers.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (numbers[middle] < minimum) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns those of the ascending `numbers` that are in [start, end). */
export const sliceRange = (numbers, start, end) =>
  numbers.slice(findLowerBound(numbers, start), findLowerBound(numbers, end));
