import * as enSubjects from '../languages/en/topic-subjects.js';
import * as enWords from '../languages/en/topic-words.js';
import { foldFinalLetter } from '../languages/he/morphology.js';
import * as heSubjects from '../languages/he/topic-subjects.js';
import * as heWords from '../languages/he/topic-words.js';
import { createFilledArray } from '../text/collections.js';
import { getListedWord, registerWord, UNLISTED_WORD_ID, WORD_ID_LIMIT } from '../text/word-ids.js';

const MIN_INFLECTED_LENGTH = 3;
const GENERAL_ENTRY = { lemma: null, subjects: [], isNoun: false };
/** Broader subjects, for those that one topic often spans. */
const SUBJECT_FAMILIES = {
  celebration: ['party', 'birthday', 'holiday', 'drinks'],
  repairs: ['plumbing', 'roof', 'renovation'],
  medicine: ['health', 'illness', 'care'],
  travel: ['trip', 'lodging', 'flight'],
  driving: ['car', 'parking', 'road'],
  sport: ['competition', 'training'],
};

function listSubjects(subject) {
  return [subject, ...Object.keys(SUBJECT_FAMILIES).filter((family) => SUBJECT_FAMILIES[family].includes(subject))];
}

// A surplus spelling is harmless, as it never occurs.
export function inflectEnglishWord(word) {
  return [word, `${word}s`, word.replace(/y$/, 'ie').replace(/(?<=ch|sh|s|x)$/, 'e') + 's'];
}

export function inflectHebrewWord(word) {
  if (word.length < MIN_INFLECTED_LENGTH) return [word];
  if (word.endsWith('ת')) return [word, `${word.slice(0, -1)}ות`];
  if (word.endsWith('ה')) return [word, `${word.slice(0, -1)}ת`, `${word.slice(0, -1)}ות`];
  return [word, `${foldFinalLetter(word)}ים`, `${foldFinalLetter(word)}י`];
}

function listSubjectEntries(lemmasBySubject, isNoun, inflectWord) {
  return Object.entries(lemmasBySubject).flatMap(([subject, lemmas]) =>
    lemmas.flatMap((lemma) => {
      const entry = { lemma, subjects: listSubjects(subject), isNoun };
      return inflectWord(lemma).map((form) => [form, entry]);
    }),
  );
}

/** A later entry for a spelling replaces an earlier one. */
function listEntries({ SUBJECTS, SUBJECT_HINTS }, { GENERAL_WORDS }, inflectWord) {
  return [
    ...listSubjectEntries(SUBJECT_HINTS, false, inflectWord),
    ...GENERAL_WORDS.flatMap(inflectWord).map((form) => [form, GENERAL_ENTRY]),
    ...listSubjectEntries(SUBJECTS, true, inflectWord),
  ];
}

const entriesByWordId = createFilledArray(WORD_ID_LIMIT, undefined);
for (const [form, entry] of [
  ...listEntries(enSubjects, enWords, inflectEnglishWord),
  ...listEntries(heSubjects, heWords, inflectHebrewWord),
]) {
  entriesByWordId[registerWord(form)] = entry;
}

/** Returns the id of the reading of `token`, without any Hebrew prefix, that the lexicon has. */
function findLexiconWordId({ wordId, unprefixedIds }) {
  if (entriesByWordId[wordId]) return wordId;
  for (let index = 0; index < unprefixedIds.length; index++) {
    if (entriesByWordId[unprefixedIds[index]]) return unprefixedIds[index];
  }
  return UNLISTED_WORD_ID;
}

/** Returns the reading of `token`, without any Hebrew prefix, that the lexicon has, or undefined. */
export const findLexiconForm = (token) => getListedWord(findLexiconWordId(token)) || undefined;

/** Returns `{ lemma, subjects, isNoun }` for a word of a subject, a null `lemma` for a general word, or else undefined. */
export const findLexiconEntry = (token) => entriesByWordId[findLexiconWordId(token)];

export const isGeneralWord = (token) => findLexiconEntry(token) === GENERAL_ENTRY;
