import { conjugateEnglishVerb } from '../languages/en/morphology.js';
import * as en from '../languages/en/verbs.js';
import { conjugateHebrewVerb } from '../languages/he/conjugation.js';
import { HEBREW_CONJUNCTION } from '../languages/he/grammar.js';
import * as he from '../languages/he/verbs.js';
import { appendToGroup, mapArray } from './collections.js';
import { getWordId, registerWord } from './word-ids.js';

export const NO_READINGS = [];
const HEBREW_SUBORDINATOR = /^ו?ש/;

/**
 * @typedef {object} VerbReading
 * @property {string} lemma The base form in English, the infinitive in Hebrew.
 * @property {string} category A key of the verb tables.
 * @property {'base' | 'present' | 'future' | 'imperative' | 'past'} tense `past` includes passives.
 * @property {'speaker' | 'speakers' | 'listener' | 'listeners' | null} subject What the inflection implies.
 * @property {boolean} isSubordinate Has the Hebrew prefix ש.
 */

function createReading({ lemma, category, tense, subject }, isSubordinate) {
  return { lemma, category, tense, subject, isSubordinate };
}

function listReadings(verbsByCategory, conjugate) {
  return Object.entries(verbsByCategory).flatMap(([category, rows]) =>
    rows.flatMap((row) => {
      const principalParts = row.split(' ');
      return conjugate(principalParts).map(({ spellings, tense, subject = null }) => ({
        spellings: new Set(spellings),
        reading: createReading({ lemma: principalParts[0], category, tense, subject }, false),
      }));
    }),
  );
}

function indexByWordId(entries) {
  const readingsByWordId = new Map();
  for (const { spellings, reading } of entries) {
    for (const spelling of spellings) appendToGroup(readingsByWordId, registerWord(spelling), reading);
  }
  return readingsByWordId;
}

const READINGS = indexByWordId([
  ...listReadings(en.VERBS, conjugateEnglishVerb),
  ...listReadings(he.VERBS, conjugateHebrewVerb),
]);

function findUnprefixedReadings(word, prefixPattern) {
  return prefixPattern.test(word) ? READINGS.get(getWordId(word.replace(prefixPattern, ''))) : undefined;
}

/** Returns the reading of `token` in a tense of `verbToken`, if any. An unlisted Hebrew verb is in the future. */
export function findCoordinatedReading(token, verbToken) {
  if (!verbToken) return undefined;
  const tenses = verbToken.verbs.length > 0 ? verbToken.verbs.map(({ tense }) => tense) : ['future'];
  return token.verbs.find(({ tense }) => tenses.includes(tense));
}

/** Returns every VerbReading of a normalized word. Only its context tells whether the word is a verb. */
export function findVerbReadings(word, wordId = getWordId(word)) {
  const readings = READINGS.get(wordId) ?? findUnprefixedReadings(word, HEBREW_CONJUNCTION);
  if (readings) return readings;
  const subordinateReadings = findUnprefixedReadings(word, HEBREW_SUBORDINATOR);
  return subordinateReadings ? mapArray(subordinateReadings, (reading) => createReading(reading, true)) : NO_READINGS;
}
