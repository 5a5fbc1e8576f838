import { createFilledArray, findLowerBound, sliceRange } from './collections.js';

const NO_INDEXES = [];

/** An inverted index from each term to the `messages` that contain it. */
export class TermIndex {
  #messages;
  #messageIndexesByTerm;

  constructor(messages, termLimit) {
    const indexesByTerm = createFilledArray(termLimit, NO_INDEXES);
    for (const { terms, index } of messages) {
      for (const term of terms) {
        if (indexesByTerm[term] === NO_INDEXES) indexesByTerm[term] = [index];
        else indexesByTerm[term].push(index);
      }
    }
    this.#messages = messages;
    this.#messageIndexesByTerm = indexesByTerm;
  }

  #listIndexes(term) {
    return term ? this.#messageIndexesByTerm[term] : NO_INDEXES;
  }

  countMessages(term) {
    return this.#listIndexes(term).length;
  }

  /** Returns the indexes in [startIndex, endIndex) of the messages with `term`. */
  listMessageIndexes(term, startIndex, endIndex) {
    return sliceRange(this.#listIndexes(term), startIndex, endIndex);
  }

  /** Tells whether a message with `term`, whose index is in [startIndex, endIndex), satisfies `isMatch`. */
  hasMessage(term, startIndex, endIndex, isMatch = Boolean) {
    const indexes = this.#listIndexes(term);
    let position = findLowerBound(indexes, startIndex);
    while (position < indexes.length && indexes[position] < endIndex) {
      if (isMatch(this.#messages[indexes[position++]])) return true;
    }
    return false;
  }
}
