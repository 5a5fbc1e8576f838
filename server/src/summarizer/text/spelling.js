import * as en from '../languages/en/grammar.js';
import { stemEnglishWord } from '../languages/en/morphology.js';
import * as he from '../languages/he/grammar.js';
import { listPrefixReadings, removeSuffix } from '../languages/he/morphology.js';
import { createFilledArray, mapArray } from './collections.js';
import { isPlainWord, normalizeWord } from './normalize.js';
import { getTokenKind } from './token-patterns.js';
import { findVerbReadings, NO_READINGS } from './verbs.js';
import { createWordIdSet, getListedWord, getWordId, NO_WORD_IDS, UNLISTED_WORD_ID, WORD_ID_LIMIT } from './word-ids.js';

/** Longer runs of letters are noise, and are not analyzed. */
const MAX_WORD_LENGTH = 40;
const HEBREW_CONJUNCTION = 'ו';
const HEBREW_LETTER = /[א-ת]/;
const ONLY_HEBREW_LETTERS = /^[א-ת]+$/;
const LATIN_LETTER = /[a-z]/;
const STEMMERS = { en: stemEnglishWord, he: removeSuffix };
const STOP_WORD_IDS = createWordIdSet(
  [...en.STOP_WORDS, ...he.STOP_WORDS.flatMap((word) => [word, `ו${word}`, `ש${word}`])]
    .map(normalizeWord)
    .filter((word) => !he.STOP_WORD_EXCEPTIONS.includes(word)),
);

/**
 * What the spelling of a token tells without any context.
 * @typedef {object} Spelling
 * @property {'word' | 'number' | 'emoji' | 'url'} kind
 * @property {string} normalized See `normalizeWord`.
 * @property {'en' | 'he' | null} language
 * @property {string[]} forms `normalized`, then each reading of it without a Hebrew prefix.
 * @property {number} wordId The id of `normalized` in the word tables.
 * @property {number[]} unprefixedIds The ids of the other `forms`, or NO_WORD_IDS if none of them is listed.
 * @property {number} conjunctId The id of the word after its prefix ו, if it has that.
 * @property {import('./verbs.js').VerbReading[]} verbs
 * @property {boolean} isStopWord
 * @property {string | null} stem Of a content word. That of a Hebrew word still has any prefix.
 * @property {object | null} taskNoun What the noun tables say about it. `acts/task-nouns.js` sets it on first use.
 */

/** Is filled from the word tables alone, so it never holds text of a chat. */
const listedSpellingsById = createFilledArray(WORD_ID_LIMIT, null);

function detectWordLanguage(normalized) {
  if (normalized.length > MAX_WORD_LENGTH) return null;
  if (HEBREW_LETTER.test(normalized)) return 'he';
  return LATIN_LETTER.test(normalized) ? 'en' : null;
}

function listUnprefixedIds(forms) {
  if (forms.length === 1) return NO_WORD_IDS;
  const wordIds = mapArray(forms.slice(1), getWordId);
  return wordIds.some((wordId) => wordId !== UNLISTED_WORD_ID) ? wordIds : NO_WORD_IDS;
}

function createSpelling(kind, normalized, wordId) {
  const language = kind === 'word' ? detectWordLanguage(normalized) : null;
  const forms = language === 'he' ? listPrefixReadings(normalized) : [normalized];
  const unprefixedIds = listUnprefixedIds(forms);
  const hasConjunction = unprefixedIds !== NO_WORD_IDS && normalized[0] === HEBREW_CONJUNCTION;
  const isStopWord = STOP_WORD_IDS[wordId] === 1;
  return {
    kind,
    normalized,
    language,
    forms,
    wordId,
    unprefixedIds,
    conjunctId: hasConjunction ? unprefixedIds[0] : UNLISTED_WORD_ID,
    verbs: wordId === UNLISTED_WORD_ID && forms.length === 1 ? NO_READINGS : findVerbReadings(normalized, wordId),
    isStopWord,
    stem: language !== null && normalized.length > 1 && !isStopWord ? STEMMERS[language](normalized) : null,
    taskNoun: null,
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
  return (listedSpellingsById[wordId] ??= analyzeSpelling(getListedWord(wordId)));
}
