import { findPhrase } from './phrases.js';

/**
 * Tells, for each label of a phrase table, whether a text has one of its phrases: `cues.joke`. Flags are shared between
 * texts, and must not be modified.
 * @typedef {Record<string, boolean>} Flags
 */

/** Returns Flags in which none of `labels` is set. The spread makes its properties fast to read and to copy. */
export const createFlags = (labels) => ({ ...Object.fromEntries(labels.map((label) => [label, false])) });

/** Returns a copy of `flags` in which `labels` are set. */
export function addFlags(flags, labels) {
  const copy = { ...flags };
  for (let index = 0; index < labels.length; index++) copy[labels[index]] = true;
  return copy;
}

/** Returns the one object that `collectFlags` gives for every text without a phrase of `table`. */
export const getUnsetFlags = (table) => (table.unsetFlags ??= createFlags(table.labelNames));

/** Returns the Flags of the phrases of `table` in `tokens`. */
export function collectFlags(tokens, table) {
  const unsetFlags = getUnsetFlags(table);
  let flags = unsetFlags;
  for (let match = findPhrase(tokens, table); match; match = findPhrase(tokens, table, match.end)) {
    if (flags === unsetFlags) flags = { ...unsetFlags };
    flags[match.label] = true;
  }
  return flags;
}
