import assert from 'node:assert/strict';

/** Asserts that `actual` has the properties of `expected`, ignoring its others. */
export function assertProperties(actual, expected) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);
}

/** Returns how many responses have each status, such as `{ 200: 1, 400: 4 }`. */
export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
