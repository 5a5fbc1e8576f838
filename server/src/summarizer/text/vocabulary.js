import * as en from '../languages/en/grammar.js';
import { stemEnglishWord } from '../languages/en/morphology.js';
import * as he from '../languages/he/grammar.js';
import { createHebrewStemmer, listPrefixReadings } from '../languages/he/morphology.js';
import { mapArray } from './collections.js';
import { normalizeWord } from './normalize.js';
import { getTokenKind, splitTokens } from './token-patterns.js';
import { findVerbReadings } from './verbs.js';
import { getWordId, registerWord, UNLISTED_WORD_ID } from './word-ids.js';

/** Longer runs of letters are noise, and are not analyzed. */
const MAX_WORD_LENGTH = 40;
const HEBREW_CONJUNCTION = 'ו';
const NO_WORD_IDS = [];
const HEBREW_LETTER = /[א-ת]/;
const LATIN_LETTER = /[a-z]/;
const STOP_WORD_IDS = new Set(
  [...en.STOP_WORDS, ...he.STOP_WORDS.flatMap((word) => [word, `ו${word}`, `ש${word}`])]
    .map(normalizeWord)
    .filter((word) => !he.STOP_WORD_EXCEPTIONS.includes(word))
    .map(registerWord),
);

/**
 * One distinct spelling in one chat.
 * @typedef {object} Word
 * @property {string} text As written.
 * @property {'word' | 'number' | 'emoji' | 'url'} kind
 * @property {string} normalized See `normalizeWord`.
 * @property {'en' | 'he' | null} language
 * @property {string[]} forms `normalized`, then each reading of it without a Hebrew prefix.
 * @property {number} wordId The id of `normalized` in the phrase tables.
 * @property {number[]} unprefixedIds The ids of the other `forms`.
 * @property {number} conjunctId The id of the word after its prefix ו, if it has that.
 * @property {import('./verbs.js').VerbReading[]} verbs
 * @property {boolean} isStopWord
 * @property {string | null} term The stem of a content word; null for a stop word and for other kinds.
 * @property {object[] | null} namedMembers The members whom it may name. The member directory sets it on first use.
 */

function detectWordLanguage(normalized) {
  if (normalized.length > MAX_WORD_LENGTH) return null;
  if (HEBREW_LETTER.test(normalized)) return 'he';
  return LATIN_LETTER.test(normalized) ? 'en' : null;
}

/** Returns the Word of one token, without its `term`, which depends on the other words of the chat. */
export function analyzeWord(text) {
  const kind = getTokenKind(text);
  const normalized = normalizeWord(text);
  const language = kind === 'word' ? detectWordLanguage(normalized) : null;
  const forms = language === 'he' ? listPrefixReadings(normalized) : [normalized];
  const wordId = getWordId(normalized);
  const unprefixedIds = forms.length > 1 ? mapArray(forms.slice(1), getWordId) : NO_WORD_IDS;
  return {
    text,
    kind,
    normalized,
    language,
    forms,
    wordId,
    unprefixedIds,
    conjunctId: forms.length > 1 && normalized[0] === HEBREW_CONJUNCTION ? unprefixedIds[0] : UNLISTED_WORD_ID,
    verbs: findVerbReadings(normalized),
    isStopWord: STOP_WORD_IDS.has(wordId),
    term: null,
    namedMembers: null,
  };
}

function isContentWord(word) {
  return word.language !== null && word.normalized.length > 1 && !word.isStopWord;
}

function assignTerms(words) {
  const contentWords = words.filter(isContentWord);
  const hebrewWords = contentWords.filter((word) => word.language === 'he');
  const stemHebrewWord = createHebrewStemmer(mapArray(hebrewWords, (word) => word.normalized));
  for (const word of contentWords) {
    word.term = word.language === 'he' ? stemHebrewWord(word.forms) : stemEnglishWord(word.normalized);
  }
}

/**
 * Splits each of `texts` into Words, and analyzes each distinct one once.
 * @returns {{ wordsByText: Word[][], vocabulary: Word[] }}
 */
export function analyzeWords(texts) {
  const wordsBySpelling = new Map();
  function getWord(spelling) {
    let word = wordsBySpelling.get(spelling);
    if (!word) {
      word = analyzeWord(spelling);
      wordsBySpelling.set(spelling, word);
    }
    return word;
  }
  const wordsByText = texts.map((text) => mapArray(splitTokens(text), getWord));
  const vocabulary = [...wordsBySpelling.values()];
  assignTerms(vocabulary);
  return { wordsByText, vocabulary };
}
