import { stemHebrewWords } from '../languages/he/morphology.js';
import { mapArray } from './collections.js';
import { getSpelling } from './spelling.js';
import { CURRENCY_SYMBOL } from './token-patterns.js';

/**
 * One distinct token text of one chat.
 * @typedef {object} Word
 * @property {number} index Counts the chat's Words from 0, so that a stage can keep its findings on each in an array.
 * @property {string} text As written.
 * @property {import('./spelling.js').Spelling} spelling
 * @property {string | null} stem Of a content word, without any Hebrew prefix; null for a stop word and for other kinds.
 * @property {number | null} term A small positive integer that the chat's Words with one `stem` share.
 * @property {number | null} numberTerm The same for a number of several digits, whatever its currency.
 * @property {object[] | null} namedMembers The members whom it may name. The member directory sets it on first use.
 */

/** Returns a Word without its stem and terms, which depend on the other words of the chat. */
export function createWord(text, index = -1) {
  return {
    index,
    text,
    spelling: getSpelling(text),
    stem: null,
    term: null,
    numberTerm: null,
    namedMembers: null,
  };
}

/** The distinct Words of one chat. */
export class Vocabulary {
  words = [];
  /** Exceeds every term. */
  termLimit = 1;
  #wordsByText = new Map();
  #termsByStem = new Map();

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

  /** Sets the stem and terms of each Word. Every text of the chat must have been read. */
  assignTerms() {
    const hebrewWords = this.words.filter(({ spelling }) => spelling.stem !== null && spelling.language === 'he');
    const hebrewStems = stemHebrewWords(mapArray(hebrewWords, ({ spelling }) => spelling));
    hebrewWords.forEach((word, index) => (word.stem = hebrewStems[index]));
    for (const word of this.words) {
      const { text, spelling } = word;
      word.stem ??= spelling.stem;
      if (word.stem !== null) word.term = this.#getTerm(word.stem);
      if (spelling.kind === 'number' && text.length > 1)
        word.numberTerm = this.#getTerm(text.replace(CURRENCY_SYMBOL, ''));
    }
  }

  #getTerm(stem) {
    let term = this.#termsByStem.get(stem);
    if (!term) {
      term = this.termLimit++;
      this.#termsByStem.set(stem, term);
    }
    return term;
  }
}
