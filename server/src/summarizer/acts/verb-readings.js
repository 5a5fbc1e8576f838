import * as en from '../languages/en/act-cues.js';
import { VERBS as ENGLISH_VERBS } from '../languages/en/verbs.js';
import * as he from '../languages/he/act-cues.js';
import { conjugateHebrewVerb, guessHebrewVerb } from '../languages/he/conjugation.js';
import { VERBS as HEBREW_VERBS } from '../languages/he/verbs.js';
import { compilePhrases, hasPhrase } from '../text/phrases.js';
import { getWordAt } from '../text/tokens.js';
import { findVerbReadings } from '../text/verbs.js';
import { isDeadline } from './dates.js';
import { getTaskNounKind } from './task-nouns.js';

const UNLISTED_VERB = /^(?:[a-z]{3,}(?<!ly|s|ing|ed)|ל[א-ת]{3,}(?<!ים|ה))$/;
const HEBREW_INFINITIVE = /^לה[א-ת]{3,}(?<!ים|ות|ה)$/;
const HEBREW_OBJECT_MARKERS = ['את', 'אותו', 'אותה', 'אותם', 'אותן'];
const HEBREW_OWN_FUTURE = /^א(?!ו|מור)...(?!.*ת$)/;
const SUBJECTS_OF_UNLISTED_VERBS = ['speaker', 'someone', 'listener', 'everyone'];
const HEBREW_SHORT_IMPERATIVE = /^(?:..+י|קח|תן|שים)$/;
const THIRD_PERSON_SUBJECTS = ['member', 'everyone'];

/** Returns the readings of forms that are verbs only after their subject: "Tom brings", "נועה קחי". */
function listDependentReadings(subject, { normalized, language }, dates) {
  if (language === 'en' && THIRD_PERSON_SUBJECTS.includes(subject) && normalized.endsWith('s')) {
    return findVerbReadings(normalized.slice(0, -1))
      .filter(({ tense, category }) => tense === 'base' && category !== 'other')
      .map((verb) => ({ ...verb, tense: 'present' }));
  }
  // The masculine imperative is spelled like the past (שלח), so it needs a deadline.
  const isImperative = HEBREW_SHORT_IMPERATIVE.test(normalized) || dates.some(isDeadline);
  if (subject !== 'member' || !isImperative) return [];
  return findVerbReadings(`ת${normalized.replace(/^ה/, '')}`).filter(({ tense }) => tense === 'imperative');
}

/** Returns the readings of a token as a verb. Where only a verb can stand, a word is one even if it is unlisted. */
export function listVerbReadings({ subject, modals, gapLength }, { tokens, dates }, index) {
  const { verbs, term, text, normalized, language } = tokens[index];
  if (verbs.length > 0 || gapLength > 0) return verbs;
  const dependentReadings = subject ? listDependentReadings(subject, tokens[index], dates) : verbs;
  if (dependentReadings.length > 0 || !term) return dependentReadings;
  const followsModal =
    SUBJECTS_OF_UNLISTED_VERBS.includes(subject) && (modals.includes('future') || modals.includes('ability'));
  const isInfinitive =
    (followsModal && !tokens[index - 1].date && UNLISTED_VERB.test(text)) ||
    (modals.includes('obligation') && HEBREW_INFINITIVE.test(normalized));
  if (isInfinitive && !getTaskNounKind(tokens[index]))
    return [{ lemma: normalized, category: 'unlisted', tense: 'base', subject: null }];
  const hasObject = language === 'he' && HEBREW_OBJECT_MARKERS.includes(getWordAt(tokens, index + 1));
  const isDatedPromise = subject === 'speaker' && dates.length > 0 && HEBREW_OWN_FUTURE.test(normalized);
  if (!(hasObject || isDatedPromise) || getTaskNounKind(tokens[index])) return verbs;
  const guess =
    modals.length > 0 && UNLISTED_VERB.test(text)
      ? { lemma: normalized, tense: 'base', subject: null }
      : guessHebrewVerb(normalized);
  // After "מי שעוד לא" comes a past form, which can look like a present one.
  if (subject === 'everyone' && guess?.tense === 'present') return verbs;
  return guess && (subject || guess.subject || modals.length > 0) ? [{ ...guess, category: 'unlisted' }] : verbs;
}

/** Returns every word for which `listDependentReadings` can find a reading. */
function listDependentForms() {
  const listRows = (verbs) => Object.values(verbs).flatMap((rows) => rows.map((row) => row.split(' ')));
  const imperatives = listRows(HEBREW_VERBS)
    .flatMap(conjugateHebrewVerb)
    .flatMap(({ tense, spellings }) => (tense === 'imperative' ? spellings : []));
  return [
    ...listRows(ENGLISH_VERBS).map(([lemma]) => `${lemma}s`),
    ...imperatives.flatMap((imperative) => [imperative.slice(1), `ה${imperative.slice(1)}`]),
  ];
}

/** A past or unlisted verb states a task only in a clause with one of these. */
const VERB_SIGNS = compilePhrases([
  ...['future', 'ability', 'obligation', 'wish'].flatMap((label) => [...en.MODALS[label], ...he.MODALS[label]]),
  ...he.SUBJECTS.speaker,
  ...HEBREW_OBJECT_MARKERS,
  ...listDependentForms(),
]);

const isNonPast = ({ tense }) => tense !== 'past';

/** Tells whether `clause` can have the verb of a task. More than half of all clauses cannot. */
export function mayHaveVerb({ tokens }) {
  for (let index = 0; index < tokens.length; index++) {
    const { verbs } = tokens[index];
    if (verbs.length > 0 && verbs.some(isNonPast)) return true;
  }
  return tokens.length > 1 && hasPhrase(tokens, VERB_SIGNS);
}
