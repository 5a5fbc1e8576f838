import { stemEnglishWord } from '../languages/en/morphology.js';
import * as en from '../languages/en/task-nouns.js';
import { foldFinalLetter } from '../languages/he/morphology.js';
import * as he from '../languages/he/task-nouns.js';

/** The keys of TASK_NOUNS for things that members bring. */
export const BROUGHT_NOUN_KINDS = ['food', 'supply'];

const EMPTY_OBJECTS = ['nothing', 'nobody', 'nowhere', 'כלום'];
/** "my good vibes" */
const MAX_QUALITY_LENGTH = 3;
const SHORT_WORD_WITH_AMBIGUOUS_PREFIX = /^[משכ]..$/;
const MIN_INFLECTED_NOUN_LENGTH = 4;

/** Returns the regular plural and construct forms of `noun`: חולצה gives חולצות and חולצת. */
function inflectHebrewNoun(noun) {
  if (noun.length < MIN_INFLECTED_NOUN_LENGTH) return [];
  if (noun.endsWith('ים')) return noun.length > MIN_INFLECTED_NOUN_LENGTH ? [noun.slice(0, -1)] : [];
  if (noun.endsWith('ת') && !noun.endsWith('ות')) return [`${noun.slice(0, -1)}ות`];
  return noun.endsWith('ה') ? ['ות', 'ת'].map((ending) => noun.slice(0, -1) + ending) : [`${foldFinalLetter(noun)}ים`];
}

/**
 * What the noun tables say about a word.
 * @typedef {object} TaskNoun
 * @property {string | null} kind A key of TASK_NOUNS.
 * @property {string | null} lemma A key of ACTION_NOUNS.
 * @property {string[]} classes Keys of NOUN_CLASSES.
 */

const UNLISTED_NOUN = { kind: null, lemma: null, classes: [] };

/** Returns `[key, label]` for each English stem and Hebrew spelling of a table, the listed spellings first. */
function listEntries(tableName) {
  const listKeys = (table, getKeys) =>
    Object.entries(table)
      .reverse()
      .flatMap(([label, nouns]) => nouns.flatMap(getKeys).map((key) => [key, label]));
  return [
    ...listKeys(en[tableName], (noun) => stemEnglishWord(noun)),
    ...listKeys(he[tableName], (noun) => noun),
    ...listKeys(he[tableName], inflectHebrewNoun),
  ];
}

/** Returns a TaskNoun with the labels of both. Where they conflict, `first` wins. */
function mergeNouns(first, second) {
  if (first === UNLISTED_NOUN) return second;
  return {
    kind: first.kind ?? second.kind,
    lemma: first.lemma ?? second.lemma,
    classes: [...first.classes, ...second.classes],
  };
}

function indexNouns() {
  const nounsByKey = new Map();
  const addNoun = (key, labels) =>
    nounsByKey.set(key, mergeNouns(nounsByKey.get(key) ?? UNLISTED_NOUN, { ...UNLISTED_NOUN, ...labels }));
  for (const [key, kind] of listEntries('TASK_NOUNS')) addNoun(key, { kind });
  for (const [key, lemma] of listEntries('ACTION_NOUNS')) addNoun(key, { lemma });
  for (const [key, className] of listEntries('NOUN_CLASSES')) addNoun(key, { classes: [className] });
  return nounsByKey;
}

const NOUNS_BY_KEY = indexNouns();
/** Concepts are negative, so that they can be listed together with terms. */
export const PAYMENT_CONCEPT = -1;
const CONCEPTS_BY_LEMMA = new Map(
  Object.keys({ ...en.ACTION_NOUNS, ...he.ACTION_NOUNS }).map((lemma, index) => [lemma, PAYMENT_CONCEPT - 1 - index]),
);

function lookUpNoun({ stem, language, forms }) {
  if (language !== 'he') return NOUNS_BY_KEY.get(stem) ?? UNLISTED_NOUN;
  // A short word is rarely a prefix and a two-letter noun: מתה is not מ + תה.
  const formCount = forms.length > 1 && SHORT_WORD_WITH_AMBIGUOUS_PREFIX.test(forms[0]) ? 1 : forms.length;
  let noun = UNLISTED_NOUN;
  for (let index = 0; index < formCount; index++) {
    const formNoun = NOUNS_BY_KEY.get(forms[index]);
    if (formNoun) noun = mergeNouns(noun, formNoun);
  }
  return noun;
}

/** @returns {TaskNoun} */
const getNoun = ({ term, word: { spelling } }) => (term ? (spelling.taskNoun ??= lookUpNoun(spelling)) : UNLISTED_NOUN);

/** Returns the kind ('document', 'food'…) of a token that is a task noun, or null. */
export const getTaskNounKind = (token) => getNoun(token).kind;

/** Returns the verb that a noun such as "drivers" or "הסעה" implies, or null. */
export const getImpliedLemma = (token) => getNoun(token).lemma;

/** Tells whether a token is a noun of `className`, a key of NOUN_CLASSES. */
export const hasNounClass = (token, className) => getNoun(token).classes.includes(className);

/** Tells whether the object at `tokens[start]` is "nothing" or a quality such as "charm", which makes no task. */
export function isEmptyObjectAt(tokens, start) {
  if (start < tokens.length && EMPTY_OBJECTS.includes(tokens[start].normalized)) return true;
  const end = Math.min(tokens.length, start + MAX_QUALITY_LENGTH);
  for (let index = start; index < end; index++) {
    // "Energy drinks" are a thing.
    if (tokens[index].term)
      return hasNounClass(tokens[index], 'abstract') && !tokens.slice(index + 1).some(getTaskNounKind);
  }
  return false;
}

/** Returns the concept that a token shares with the other forms of its action ("drivers", "drove"), or null. */
export function getConcept(token) {
  const { verbs } = token;
  for (let index = 0; index < verbs.length; index++) {
    const concept = CONCEPTS_BY_LEMMA.get(verbs[index].lemma);
    if (concept) return concept;
  }
  const lemma = getImpliedLemma(token);
  return lemma === null ? null : CONCEPTS_BY_LEMMA.get(lemma);
}

/** Tells whether a Hebrew token is the construct form of a task noun, which the next word completes: הצהרת. */
export const isConstructNoun = ({ normalized }) =>
  normalized.endsWith('ת') && NOUNS_BY_KEY.has(`${normalized.slice(0, -1)}ה`);

/** Tells whether a Hebrew token is a task noun as it stands: בלונים is one, and בשער is not. */
export const isUnprefixedTaskNoun = (token) => Boolean(NOUNS_BY_KEY.get(token.normalized)?.kind);
