import { UNPREFIXED_WORDS } from './unprefixed-words.js';

const MIN_STEM_LENGTH = 2;
const MAX_PREFIX_LENGTH = 6;
const PREFIX_LETTERS = 'ובלהמשכ';
/** Grammatical prefix chains, longest first. */
const PREFIXES = ['', 'ו']
  .flatMap((conjunction) => ['', 'ש', 'כש'].map((subordinator) => conjunction + subordinator))
  .flatMap((chain) => ['', 'ה', 'ב', 'ל', 'כ', 'מ', 'מה'].map((particle) => chain + particle))
  .filter(Boolean)
  .sort((first, second) => second.length - first.length);

/** A single ו after the first letter is a vowel (מורה, בוקר), except in the few stems that begin with one. */
const STARTS_WITH_VOWEL = /^ו(?!ו|עד|ידאו|ילונ|יזה|רוד)/;
/** Three-letter words with these initials (שבת, מים, כסף) are almost never prefixed. */
const SHORT_ROOT_WORD = /^[משכ]..$/;
/** The ending changes in the construct and the plural: מסיבה, מסיבת, מסיבות. Shorter stems match unrelated words. */
const INFLECTED_WORD = /^(.{4,}?)(?:ה|ות|ת|ימ)$/;
/** An initial ו is doubled after a prefix: ועד, הוועד. */
const DOUBLED_VAV = /^וו/;

export function isHebrewPrefix(word) {
  return PREFIXES.includes(word);
}

/** Returns the part of a normalized query word that stays the same under any prefix. */
export function getQueryStem(word) {
  return removePrefix(word).replace(DOUBLED_VAV, 'ו').replace(INFLECTED_WORD, '$1');
}

function removePrefix(word) {
  if (SHORT_ROOT_WORD.test(word)) return word;
  const stems = PREFIXES.filter((prefix) => word.startsWith(prefix))
    .map((prefix) => word.slice(prefix.length))
    .filter((stem) => stem.length >= MIN_STEM_LENGTH && !STARTS_WITH_VOWEL.test(stem));
  return [word, ...stems].find((stem) => UNPREFIXED_WORDS.has(stem)) ?? stems[0] ?? word;
}

/** Returns a normalized word and each remainder after its leading prefix letters: לבית gives לבית, בית and ית. */
export function listStemCandidates(word) {
  const maxPrefixLength = Math.min(MAX_PREFIX_LENGTH, word.length - MIN_STEM_LENGTH);
  const candidates = [word];
  for (let index = 0; index < maxPrefixLength && PREFIX_LETTERS.includes(word[index]); index += 1) {
    candidates.push(word.slice(index + 1));
  }
  return candidates;
}
