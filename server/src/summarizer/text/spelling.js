import * as en from '../languages/en/grammar.js';
import * as he from '../languages/he/grammar.js';
import { listPrefixReadings } from '../languages/he/morphology.js';
import { mapArray } from './collections.js';
import { isPlainWord, normalizeWord } from './normalize.js';
import { getTokenKind } from './token-patterns.js';
import { findVerbReadings } from './verbs.js';
import { getListedWord, getWordId, registerWord, UNLISTED_WORD_ID } from './word-ids.js';

/** Longer runs of letters are noise, and are not analyzed. */
const MAX_WORD_LENGTH = 40;
const HEBREW_CONJUNCTION = 'ו';
const NO_WORD_IDS = [];
const HEBREW_LETTER = /[א-ת]/;
const ONLY_HEBREW_LETTERS = /^[א-ת]+$/;
const LATIN_LETTER = /[a-z]/;
const STOP_WORD_IDS = new Set(
  [...en.STOP_WORDS, ...he.STOP_WORDS.flatMap((word) => [word, `ו${word}`, `ש${word}`])]
    .map(normalizeWord)
    .filter((word) => !he.STOP_WORD_EXCEPTIONS.includes(word))
    .map(registerWord),
);

/**
 * What the spelling of a token tells without any context.
 * @typedef {object} Spelling
 * @property {'word' | 'number' | 'emoji' | 'url'} kind
 * @property {string} normalized See `normalizeWord`.
 * @property {'en' | 'he' | null} language
 * @property {string[]} forms `normalized`, then each reading of it without a Hebrew prefix.
 * @property {number} wordId The id of `normalized` in the word tables.
 * @property {number[]} unprefixedIds The ids of the other `forms`.
 * @property {number} conjunctId The id of the word after its prefix ו, if it has that.
 * @property {import('./verbs.js').VerbReading[]} verbs
 * @property {boolean} isStopWord
 */

/** Is filled from the word tables alone, so it never holds text of a chat. */
const listedSpellingsById = new Map();

function detectWordLanguage(normalized) {
  if (normalized.length > MAX_WORD_LENGTH) return null;
  if (HEBREW_LETTER.test(normalized)) return 'he';
  return LATIN_LETTER.test(normalized) ? 'en' : null;
}

function createSpelling(kind, normalized, wordId) {
  const language = kind === 'word' ? detectWordLanguage(normalized) : null;
  const forms = language === 'he' ? listPrefixReadings(normalized) : [normalized];
  const unprefixedIds = forms.length > 1 ? mapArray(forms.slice(1), getWordId) : NO_WORD_IDS;
  return {
    kind,
    normalized,
    language,
    forms,
    wordId,
    unprefixedIds,
    conjunctId: forms.length > 1 && normalized[0] === HEBREW_CONJUNCTION ? unprefixedIds[0] : UNLISTED_WORD_ID,
    verbs: findVerbReadings(normalized, wordId),
    isStopWord: STOP_WORD_IDS.has(wordId),
  };
}

function analyzeSpelling(text) {
  const normalized = normalizeWord(text);
  return createSpelling(getTokenKind(text), normalized, getWordId(normalized));
}

/** Returns the Spelling of a token. Most tokens are words of the tables, each of which is analyzed only once. */
export function getSpelling(text) {
  // Lower-casing a Hebrew word changes nothing, and is slow.
  const lowerCaseText = ONLY_HEBREW_LETTERS.test(text) ? text : text.toLowerCase();
  const wordId = getWordId(lowerCaseText);
  if (wordId === UNLISTED_WORD_ID) {
    return isPlainWord(lowerCaseText) ? createSpelling('word', lowerCaseText, wordId) : analyzeSpelling(text);
  }
  let spelling = listedSpellingsById.get(wordId);
  if (!spelling) {
    spelling = analyzeSpelling(getListedWord(wordId));
    listedSpellingsById.set(wordId, spelling);
  }
  return spelling;
}
