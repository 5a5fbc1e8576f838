import { PREFIXES, SUFFIXES } from './grammar.js';

const MIN_WORD_LENGTH = 2;
const MIN_STEM_LENGTH = 2;
const MIN_ATTESTED_STEM_LENGTH = 3;
const DEFINITE_PREFIX = /^[וש]?מ?ה(?=...)|^ו(?=...)/;
const FINAL_LETTERS = 'ךםןףץ';
const REGULAR_LETTERS = 'כמנפצ';

function replaceLastLetter(word, letters, replacements) {
  const index = letters.indexOf(word.at(-1));
  return index === -1 ? word : word.slice(0, -1) + replacements[index];
}

export const foldFinalLetter = (word) => replaceLastLetter(word, FINAL_LETTERS, REGULAR_LETTERS);
export const restoreFinalLetter = (word) => replaceLastLetter(word, REGULAR_LETTERS, FINAL_LETTERS);

/** Returns `word` followed by each reading of it without a prefix, longest first. */
export function listPrefixReadings(word) {
  const prefixes = PREFIXES.filter(
    (prefix) => word.startsWith(prefix) && word.length - prefix.length >= MIN_WORD_LENGTH,
  );
  return [word, ...prefixes.map((prefix) => word.slice(prefix.length))];
}

function removeSuffix(word) {
  const suffix = SUFFIXES.find((ending) => word.endsWith(ending) && word.length - ending.length >= MIN_STEM_LENGTH);
  return foldFinalLetter(suffix ? word.slice(0, -suffix.length) : word);
}

/**
 * Returns a stemmer for the words of one chat. Spelling cannot tell a prefix from a first letter (ב+לון, בלון), so
 * a prefix is removed only if `vocabulary` also has the remainder on its own or with the definite article.
 */
export function createHebrewStemmer(vocabulary) {
  const attestedStems = new Set(
    vocabulary.flatMap((word) => [word, word.replace(DEFINITE_PREFIX, '')].map(removeSuffix)),
  );
  const words = new Set(vocabulary);
  // Nearly any two letters are the stem of some word, so a short form must itself be in the chat.
  const isBaseForm = (form) =>
    words.has(form) ||
    words.has(`ה${form}`) ||
    (form.length > MIN_WORD_LENGTH && words.has(`ו${form}`)) ||
    (removeSuffix(form).length >= MIN_ATTESTED_STEM_LENGTH && attestedStems.has(removeSuffix(form)));

  return function stemHebrewWord(word) {
    const baseForm = listPrefixReadings(word).slice(1).find(isBaseForm);
    return baseForm ? stemHebrewWord(baseForm) : removeSuffix(word);
  };
}
