import * as enSubjects from '../languages/en/topic-subjects.js';
import * as enWords from '../languages/en/topic-words.js';
import { foldFinalLetter } from '../languages/he/morphology.js';
import * as heSubjects from '../languages/he/topic-subjects.js';
import * as heWords from '../languages/he/topic-words.js';

const MIN_INFLECTED_LENGTH = 3;
const GENERAL_ENTRY = { lemma: null, subjects: [] };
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
function inflectEnglishWord(word) {
  return [word, `${word}s`, word.replace(/y$/, 'ie').replace(/(?<=ch|sh|s|x)$/, 'e') + 's'];
}

function inflectHebrewWord(word) {
  if (word.length < MIN_INFLECTED_LENGTH) return [word];
  if (word.endsWith('ת')) return [word, `${word.slice(0, -1)}ות`];
  if (word.endsWith('ה')) return [word, `${word.slice(0, -1)}ת`, `${word.slice(0, -1)}ות`];
  return [word, `${foldFinalLetter(word)}ים`, `${foldFinalLetter(word)}י`];
}

function listEntries({ SUBJECTS }, { GENERAL_WORDS }, inflectWord) {
  const subjectEntries = Object.entries(SUBJECTS).flatMap(([subject, lemmas]) =>
    lemmas.flatMap((lemma) => inflectWord(lemma).map((form) => [form, { lemma, subjects: listSubjects(subject) }])),
  );
  return [...GENERAL_WORDS.flatMap(inflectWord).map((form) => [form, GENERAL_ENTRY]), ...subjectEntries];
}

const ENTRIES = new Map([
  ...listEntries(enSubjects, enWords, inflectEnglishWord),
  ...listEntries(heSubjects, heWords, inflectHebrewWord),
]);

/** Returns the reading of `token`, without any Hebrew prefix, that the lexicon has. */
export function findLexiconForm(token) {
  return token.forms.find((form) => ENTRIES.has(form));
}

/** Returns `{ lemma, subjects }` for a subject noun, a null `lemma` for a general word, and undefined for any other. */
export function findLexiconEntry(token) {
  return ENTRIES.get(findLexiconForm(token));
}
