const NO_INDEXES = [];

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

/** An inverted index from each term to the `messages` that contain it. */
export class TermIndex {
  #messages;
  #messageIndexesByTerm;

  constructor(messages, termLimit) {
    const indexesByTerm = new Array(termLimit).fill(NO_INDEXES);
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
