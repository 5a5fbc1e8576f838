// Holds only the words of the word tables, which are registered when their modules load, before any text is read.

/** The id of every word that is in no table. */
export const UNLISTED_WORD_ID = 0;
export const WORD_ID_LIMIT = 2 ** 16;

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

export function getListedWord(wordId) {
  return wordsById[wordId];
}
