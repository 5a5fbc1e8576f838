import { appendToGroup } from './collections.js';

/** Returns the index of the first of `entries` (sorted by `index`) whose `index` is at least `minIndex`. */
function findLowerBound(entries, minIndex) {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (entries[middle].index < minIndex) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Builds an inverted index from each term to the `messages` that contain it. */
export function buildTermIndex(messages) {
  const messagesByTerm = new Map();
  for (const message of messages) {
    for (const term of message.terms) appendToGroup(messagesByTerm, term, message);
  }
  const countMessages = (term) => messagesByTerm.get(term)?.length ?? 0;

  return {
    countMessages,

    /** Returns the messages with `term` whose index is in [startIndex, endIndex), in order. */
    findMessages(term, startIndex = 0, endIndex = messages.length) {
      const matches = messagesByTerm.get(term) ?? [];
      return matches.slice(findLowerBound(matches, startIndex), findLowerBound(matches, endIndex));
    },

    /** Returns the inverse document frequency of `term`: the rarer, the higher. */
    getWeight(term) {
      return Math.log((messages.length + 1) / Math.max(countMessages(term), 1));
    },
  };
}
