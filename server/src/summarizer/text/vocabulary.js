import * as en from '../languages/en/grammar.js';
import { stemEnglishWord } from '../languages/en/morphology.js';
import * as he from '../languages/he/grammar.js';
import { createHebrewStemmer, listPrefixReadings } from '../languages/he/morphology.js';
import { normalizeWord } from './normalize.js';
import { getTokenKind } from './token-patterns.js';
import { findVerbReadings } from './verbs.js';

/** Longer runs of letters are noise, and are not analyzed. */
const MAX_WORD_LENGTH = 40;
const HEBREW_LETTER = /[א-ת]/;
const LATIN_LETTER = /[a-z]/;
const STOP_WORDS = new Set(
  [...en.STOP_WORDS, ...he.STOP_WORDS.flatMap((word) => [word, `ו${word}`, `ש${word}`])]
    .map(normalizeWord)
    .filter((word) => !he.STOP_WORD_EXCEPTIONS.includes(word)),
);

/**
 * @typedef {object} Word
 * @property {'word' | 'number' | 'emoji' | 'url'} kind
 * @property {string} normalized See `normalizeWord`.
 * @property {'en' | 'he' | null} language
 * @property {string[]} forms `normalized`, then each reading of it without a Hebrew prefix.
 * @property {import('./verbs.js').VerbReading[]} verbs
 * @property {boolean} isStopWord
 * @property {string | null} term The stem of a content word; null for a stop word and for other kinds.
 */

function detectWordLanguage(normalized) {
  if (normalized.length > MAX_WORD_LENGTH) return null;
  if (HEBREW_LETTER.test(normalized)) return 'he';
  return LATIN_LETTER.test(normalized) ? 'en' : null;
}

function analyzeWord(text) {
  const kind = getTokenKind(text);
  const normalized = normalizeWord(text);
  const language = kind === 'word' ? detectWordLanguage(normalized) : null;
  const forms = language === 'he' ? listPrefixReadings(normalized) : [normalized];
  const verbs = findVerbReadings(normalized);
  return { kind, normalized, language, forms, verbs, isStopWord: STOP_WORDS.has(normalized), term: null };
}

function isContentWord(word) {
  return word.language !== null && word.normalized.length > 1 && !word.isStopWord;
}

/**
 * Analyzes each distinct token text once.
 * @returns {Map<string, Word>}
 */
export function buildVocabulary(tokenTextsByMessage) {
  const vocabulary = new Map();
  for (const tokenTexts of tokenTextsByMessage) {
    for (const text of tokenTexts) if (!vocabulary.has(text)) vocabulary.set(text, analyzeWord(text));
  }
  const contentWords = [...vocabulary.values()].filter(isContentWord);
  const hebrewWords = contentWords.filter((word) => word.language === 'he').map((word) => word.normalized);
  const stemmers = { en: stemEnglishWord, he: createHebrewStemmer(hebrewWords) };
  for (const word of contentWords) word.term = stemmers[word.language](word.normalized);
  return vocabulary;
}
