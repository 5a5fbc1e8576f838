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
  const index = letters.indexOf(word[word.length - 1]);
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

export function removeSuffix(word) {
  const suffix = SUFFIXES_BY_LAST_CODE.get(word.charCodeAt(word.length - 1))?.find(
    (ending) => word.length - ending.length >= MIN_STEM_LENGTH && word.endsWith(ending),
  );
  return foldFinalLetter(suffix ? word.slice(0, -suffix.length) : word);
}

/**
 * Returns the stem of each word of one chat. Spelling cannot tell a prefix from a first letter (ב+לון, בלון), so a
 * prefix is removed only if the chat also has the remainder on its own or with the definite article.
 * @param {{ forms: string[], stem: string }[]} spellings The results of `listPrefixReadings` and `removeSuffix` for
 *   each distinct word.
 */
export function stemHebrewWords(spellings) {
  const attestedForms = new Set();
  const attestedStems = new Set();
  for (const { forms, stem } of spellings) {
    const word = forms[0];
    attestedForms.add(word);
    attestedStems.add(stem);
    if (forms.length === 1) continue;
    const definitePrefix = DEFINITE_PREFIX.exec(word);
    if (definitePrefix) attestedStems.add(removeSuffix(word.slice(definitePrefix[0].length)));
    if (ARTICLE_OR_CONJUNCTION.test(word)) attestedForms.add(forms[1]);
  }
  function findUnprefixedStem(forms) {
    for (let index = 1; index < forms.length; index++) {
      const stem = removeSuffix(forms[index]);
      // Nearly any two letters are the stem of some word, so a short form must itself be in the chat.
      const isAttested =
        (stem.length >= MIN_ATTESTED_STEM_LENGTH && attestedStems.has(stem)) || attestedForms.has(forms[index]);
      if (isAttested) return findUnprefixedStem(listPrefixReadings(forms[index])) ?? stem;
    }
    return null;
  }
  return mapArray(spellings, ({ forms, stem }) => findUnprefixedStem(forms) ?? stem);
}
