import { appendToGroup, mapArray } from '../../text/collections.js';
import { PREFIXES, SUFFIXES } from './grammar.js';

const MIN_WORD_LENGTH = 2;
const MIN_STEM_LENGTH = 2;
const MIN_ATTESTED_STEM_LENGTH = 3;
const DEFINITE_PREFIX = /^[וש]?מ?ה(?=...)|^ו(?=...)/;
const ARTICLE_OR_CONJUNCTION = /^(?:ה|ו...)/;
const FINAL_LETTERS = 'ךםןףץ';
const REGULAR_LETTERS = 'כמנפצ';

/** Groups `affixes` by their letter at `letterIndex`, so that a word is compared only with those that can fit. */
function groupByLetter(affixes, letterIndex) {
  const groups = new Map();
  for (const affix of affixes) appendToGroup(groups, affix.at(letterIndex).charCodeAt(0), affix);
  return groups;
}

const PREFIXES_BY_FIRST_CODE = groupByLetter(PREFIXES, 0);
const SUFFIXES_BY_LAST_CODE = groupByLetter(SUFFIXES, -1);

function replaceLastLetter(word, letters, replacements) {
  const index = letters.indexOf(word.at(-1));
  return index === -1 ? word : word.slice(0, -1) + replacements[index];
}

export const foldFinalLetter = (word) => replaceLastLetter(word, FINAL_LETTERS, REGULAR_LETTERS);
export const restoreFinalLetter = (word) => replaceLastLetter(word, REGULAR_LETTERS, FINAL_LETTERS);

/** Returns `word` followed by each reading of it without a prefix, longest first. */
export function listPrefixReadings(word) {
  const readings = [word];
  for (const prefix of PREFIXES_BY_FIRST_CODE.get(word.charCodeAt(0)) ?? []) {
    if (word.length - prefix.length >= MIN_WORD_LENGTH && word.startsWith(prefix))
      readings.push(word.slice(prefix.length));
  }
  return readings;
}

function removeSuffix(word) {
  const suffix = SUFFIXES_BY_LAST_CODE.get(word.charCodeAt(word.length - 1))?.find(
    (ending) => word.length - ending.length >= MIN_STEM_LENGTH && word.endsWith(ending),
  );
  return foldFinalLetter(suffix ? word.slice(0, -suffix.length) : word);
}

/**
 * Returns the stem of each word of one chat. Spelling cannot tell a prefix from a first letter (ב+לון, בלון), so a
 * prefix is removed only if the chat also has the remainder on its own or with the definite article.
 * @param {string[][]} readingsByWord The result of `listPrefixReadings` for each distinct word.
 */
export function stemHebrewWords(readingsByWord) {
  const attestedForms = new Set();
  const attestedStems = new Set();
  const prefixedStems = mapArray(readingsByWord, (readings) => {
    const word = readings[0];
    const stem = removeSuffix(word);
    attestedForms.add(word);
    attestedStems.add(stem);
    if (readings.length === 1) return stem;
    if (DEFINITE_PREFIX.test(word)) attestedStems.add(removeSuffix(word.replace(DEFINITE_PREFIX, '')));
    if (ARTICLE_OR_CONJUNCTION.test(word)) attestedForms.add(readings[1]);
    return stem;
  });

  // Nearly any two letters are the stem of some word, so a short form must itself be in the chat.
  function isBaseForm(form, index) {
    if (index === 0) return false;
    if (attestedForms.has(form)) return true;
    const stem = removeSuffix(form);
    return stem.length >= MIN_ATTESTED_STEM_LENGTH && attestedStems.has(stem);
  }

  function findUnprefixedStem(readings) {
    const baseForm = readings.find(isBaseForm);
    return baseForm && (findUnprefixedStem(listPrefixReadings(baseForm)) ?? removeSuffix(baseForm));
  }

  return mapArray(readingsByWord, (readings, index) => findUnprefixedStem(readings) ?? prefixedStems[index]);
}
