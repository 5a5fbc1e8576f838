import { findPhrase } from '../text/phrases.js';

/** Returns an object with false for each of `labels`. The spread makes its properties fast to read and to copy. */
export const createFlags = (labels) => ({ ...Object.fromEntries(labels.map((label) => [label, false])) });

/**
 * Returns an object with true for the label of each phrase of `table` in `tokens`. It must not be modified.
 * @param {Record<string, false>} noFlags Has every label of `table`, and is the result if nothing matches.
 */
export function collectFlags(tokens, table, noFlags) {
  let flags = noFlags;
  for (let match = findPhrase(tokens, table); match; match = findPhrase(tokens, table, match.end)) {
    if (flags === noFlags) flags = { ...noFlags };
    flags[match.label] = true;
  }
  return flags;
}
