import { stemEnglishWord } from '../languages/en/morphology.js';
import * as en from '../languages/en/task-nouns.js';
import { foldFinalLetter } from '../languages/he/morphology.js';
import * as he from '../languages/he/task-nouns.js';

const EMPTY_OBJECT = /^(?:nothing|nobody|nowhere|כלום)$/;
/** "my good vibes" */
const MAX_QUALITY_LENGTH = 3;
const MIN_INFLECTED_NOUN_LENGTH = 4;

/** Returns the regular plural and construct forms of `noun`: חולצה gives חולצות and חולצת. */
function inflectHebrewNoun(noun) {
  if (noun.length < MIN_INFLECTED_NOUN_LENGTH) return [];
  if (noun.endsWith('ים')) return noun.length > MIN_INFLECTED_NOUN_LENGTH ? [noun.slice(0, -1)] : [];
  return noun.endsWith('ה') ? ['ות', 'ת'].map((ending) => noun.slice(0, -1) + ending) : [`${foldFinalLetter(noun)}ים`];
}

/**
 * Maps each English stem and Hebrew spelling of the two tables to its label. A listed spelling overrides a derived one.
 */
function indexNouns(englishTable, hebrewTable) {
  const listEntries = (table, listKeys) =>
    Object.entries(table).flatMap(([label, nouns]) => nouns.flatMap(listKeys).map((key) => [key, label]));
  return new Map([
    ...listEntries(englishTable, (noun) => stemEnglishWord(noun)),
    ...listEntries(hebrewTable, inflectHebrewNoun),
    ...listEntries(hebrewTable, (noun) => noun),
  ]);
}

const KINDS = indexNouns(en.TASK_NOUNS, he.TASK_NOUNS);
const LEMMAS = indexNouns(en.ACTION_NOUNS, he.ACTION_NOUNS);
const CLASS_INDEXES = Object.fromEntries(
  Object.keys(en.NOUN_CLASSES).map((name) => [
    name,
    indexNouns({ [name]: en.NOUN_CLASSES[name] }, { [name]: he.NOUN_CLASSES[name] }),
  ]),
);
const IMPLIED_LEMMAS = new Set(LEMMAS.values());

function findLabel(index, { term, language, forms }) {
  if (!term) return null;
  if (language !== 'he') return index.get(term) ?? null;
  for (const form of forms) {
    const label = index.get(form);
    if (label) return label;
  }
  return null;
}

/** Returns the kind ('document', 'food'…) of a token that is a task noun, or null. */
export const getTaskNounKind = (token) => findLabel(KINDS, token);

/** Returns the verb that a noun such as "drivers" or "הסעה" implies, or null. */
export const getImpliedLemma = (token) => findLabel(LEMMAS, token);

/** Tells whether a token is a noun of `className`, a key of NOUN_CLASSES. */
export const hasNounClass = (token, className) => findLabel(CLASS_INDEXES[className], token) !== null;

/** Tells whether the object at `tokens[start]` is "nothing" or a quality such as "charm", which makes no task. */
export function isEmptyObjectAt(tokens, start) {
  if (EMPTY_OBJECT.test(tokens[start]?.normalized)) return true;
  const end = Math.min(tokens.length, start + MAX_QUALITY_LENGTH);
  for (let index = start; index < end; index++) {
    // "Energy drinks" are a thing.
    if (tokens[index].term)
      return hasNounClass(tokens[index], 'abstract') && !tokens.slice(index + 1).some(getTaskNounKind);
  }
  return false;
}

export const hasActionNoun = (verb) => IMPLIED_LEMMAS.has(verb.lemma);

/** Tells whether a Hebrew token is a task noun as it stands: בלונים is one, and בשער is not. */
export const isUnprefixedTaskNoun = (token) => KINDS.has(token.normalized);
