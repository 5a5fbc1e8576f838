/** The id of every word that is in no phrase table. */
export const UNLISTED_WORD_ID = 0;

/** Holds only the words of the phrase tables, which are compiled when their modules load, before any text is read. */
const idsByWord = new Map();

/** Returns the id of a normalized word of a phrase table, and assigns one if it is new. */
export function registerWord(word) {
  if (!idsByWord.has(word)) idsByWord.set(word, idsByWord.size + 1);
  return idsByWord.get(word);
}

/** Returns the small integer by which all phrase tables know a normalized word. */
export function getWordId(word) {
  return idsByWord.get(word) ?? UNLISTED_WORD_ID;
}
