import { stemHebrewWords } from '../languages/he/morphology.js';
import { mapArray } from './collections.js';
import { getSpelling } from './spelling.js';

/**
 * One distinct token text of one chat.
 * @typedef {object} Word
 * @property {number} index Counts the chat's Words from 0, so that a stage can keep its findings on each in an array.
 * @property {string} text As written.
 * @property {import('./spelling.js').Spelling} spelling
 * @property {string | null} term The stem of a content word; null for a stop word and for other kinds.
 * @property {object[] | null} namedMembers The members whom it may name. The member directory sets it on first use.
 * @property {object | null} taskNoun What the noun tables say about it. `acts/task-nouns.js` sets it on first use.
 */

/** Returns a Word without its `term`, which depends on the other words of the chat. */
export function createWord(text, index = -1) {
  return { index, text, spelling: getSpelling(text), term: null, namedMembers: null, taskNoun: null };
}

/** The distinct Words of one chat. */
export class Vocabulary {
  words = [];
  #wordsByText = new Map();

  /** Returns the Word of a token, and analyzes it only if it is new. */
  getWord = (text) => {
    let word = this.#wordsByText.get(text);
    if (!word) {
      word = createWord(text, this.words.length);
      this.words.push(word);
      this.#wordsByText.set(text, word);
    }
    return word;
  };

  /** Sets the `term` of each Word. Every text of the chat must have been read. */
  assignTerms() {
    for (const word of this.words) word.term = word.spelling.stem;
    const hebrewWords = this.words.filter(({ term, spelling }) => term !== null && spelling.language === 'he');
    const hebrewStems = stemHebrewWords(mapArray(hebrewWords, ({ spelling }) => spelling));
    hebrewWords.forEach((word, index) => (word.term = hebrewStems[index]));
  }
}
