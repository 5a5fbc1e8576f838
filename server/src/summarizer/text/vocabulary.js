import { stemEnglishWord } from '../languages/en/morphology.js';
import { stemHebrewWords } from '../languages/he/morphology.js';
import { mapArray } from './collections.js';
import { getSpelling } from './spelling.js';
import { splitTokens } from './token-patterns.js';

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
export function createWord(text, index) {
  return { index, text, spelling: getSpelling(text), term: null, namedMembers: null, taskNoun: null };
}

function isContentWord({ spelling }) {
  return spelling.language !== null && spelling.normalized.length > 1 && !spelling.isStopWord;
}

function assignTerms(words) {
  const contentWords = words.filter(isContentWord);
  const hebrewWords = contentWords.filter(({ spelling }) => spelling.language === 'he');
  const hebrewStems = stemHebrewWords(mapArray(hebrewWords, ({ spelling }) => spelling.forms));
  hebrewWords.forEach((word, index) => (word.term = hebrewStems[index]));
  for (const word of contentWords) word.term ??= stemEnglishWord(word.spelling.normalized);
}

/**
 * Splits each of `texts` into Words, and analyzes each distinct one once.
 * @returns {{ wordsByText: Word[][], vocabulary: Word[] }}
 */
export function analyzeWords(texts) {
  const wordsByTokenText = new Map();
  function getWord(tokenText) {
    let word = wordsByTokenText.get(tokenText);
    if (!word) {
      word = createWord(tokenText, wordsByTokenText.size);
      wordsByTokenText.set(tokenText, word);
    }
    return word;
  }
  const wordsByText = mapArray(texts, (text) => mapArray(splitTokens(text), getWord));
  const vocabulary = [...wordsByTokenText.values()];
  assignTerms(vocabulary);
  return { wordsByText, vocabulary };
}
