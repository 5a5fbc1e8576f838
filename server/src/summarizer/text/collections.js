/** Appends `value` to the array that `groups` holds for `key`. */
export function appendToGroup(groups, key, value) {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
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
