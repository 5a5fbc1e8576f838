// Holds only the words of the word tables, which are registered when their modules load, before any text is read.

/** The id of every word that is in no table. */
export const UNLISTED_WORD_ID = 0;
export const WORD_ID_LIMIT = 2 ** 15;
/** The `unprefixedIds` of every word that has no listed form behind a prefix. */
export const NO_WORD_IDS = [];

const wordsById = [''];
const idsByWord = new Map();

/** Returns the id of a normalized word of a table, and assigns one if it is new. */
export function registerWord(word) {
  if (!idsByWord.has(word)) {
    if (wordsById.length === WORD_ID_LIMIT) throw new RangeError(`word count exceeds WORD_ID_LIMIT ${WORD_ID_LIMIT}`);
    idsByWord.set(word, wordsById.length);
    wordsById.push(word);
  }
  return idsByWord.get(word);
}

/** Returns the small integer by which all tables know a normalized word. */
export function getWordId(word) {
  return idsByWord.get(word) ?? UNLISTED_WORD_ID;
}

/** Returns an array that has 1 at the id of each of the normalized `words`, and 0 elsewhere. */
export function createWordIdSet(words) {
  const flags = new Uint8Array(WORD_ID_LIMIT);
  for (const word of words) flags[registerWord(word)] = 1;
  return flags;
}

export function getListedWord(wordId) {
  return wordsById[wordId];
}
