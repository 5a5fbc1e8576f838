import { appendToGroup } from './collections.js';

/** Returns the index of the first of the ascending `numbers` that is at least `minimum`. */
function findLowerBound(numbers, minimum) {
  let low = 0;
  let high = numbers.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (numbers[middle] < minimum) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Builds an inverted index from each term to the `messages` that contain it. */
export function buildTermIndex(messages) {
  const messageIndexesByTerm = new Map();
  for (const message of messages) {
    for (const term of message.terms) appendToGroup(messageIndexesByTerm, term, message.index);
  }
  const countMessages = (term) => messageIndexesByTerm.get(term)?.length ?? 0;

  return {
    countMessages,

    /** Returns the messages with `term` whose index is in [startIndex, endIndex), in order. */
    findMessages(term, startIndex = 0, endIndex = messages.length) {
      const indexes = messageIndexesByTerm.get(term) ?? [];
      const matches = [];
      let position = findLowerBound(indexes, startIndex);
      while (position < indexes.length && indexes[position] < endIndex) matches.push(messages[indexes[position++]]);
      return matches;
    },

    /** Returns the inverse document frequency of `term`: the rarer, the higher. */
    getWeight(term) {
      return Math.log((messages.length + 1) / Math.max(countMessages(term), 1));
    },
  };
}
