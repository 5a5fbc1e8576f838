import * as enNames from '../languages/en/first-names.js';
import * as enTasks from '../languages/en/task-nouns.js';
import * as enSubjects from '../languages/en/topic-subjects.js';
import * as en from '../languages/en/topic-titles.js';
import * as heNames from '../languages/he/first-names.js';
import { foldFinalLetter } from '../languages/he/morphology.js';
import * as heTasks from '../languages/he/task-nouns.js';
import * as heSubjects from '../languages/he/topic-subjects.js';
import * as he from '../languages/he/topic-titles.js';
import { matchPhraseBefore } from '../text/phrases.js';
import { getTokenAt } from '../text/tokens.js';
import { NOUN_MARKERS, SUBJECT_PRONOUNS } from './cues.js';
import { findLexiconEntry, inflectEnglishWord, inflectHebrewWord } from './lexicon.js';
import { isCapitalizedMidSentence, isInNounPosition } from './words.js';

const ENGLISH_NON_NOUN = /(?:(?<!f)ly|(?<!e)ed|est)$/;
const AFTER_ENGLISH_SUBJECT = /^(?:is|are|was|were|has|have|at)$/;
/** Many past verbs start with the letter of the article: הודיעה, התחלנו. */
const HEBREW_PAST_SHAPE = /^ו?ה(?:ת.{3}[הו]?|.{1,2}י.[הו]?|ו.{3}[הו]?)$|(?:תי|נו|תם)$/;
const HEBREW_ADJECTIVE_ENDINGS = ['ה', 'ת', 'ים', 'ות'];
const NON_SUBJECTS = new Set([...enNames.FIRST_NAMES, ...heNames.FIRST_NAMES, ...en.NON_SUBJECTS]);
const UNKNOWN_WORD = { wordClass: null, prefix: '', base: '' };

const inflectNouns = (english, hebrew) => [
  ...english.flatMap(inflectEnglishWord),
  ...hebrew.flatMap(inflectHebrewWord),
];
const inflectHebrewAdjective = (word) => [
  word,
  ...HEBREW_ADJECTIVE_ENDINGS.map((ending) => foldFinalLetter(word) + ending),
];
const listNouns = ({ NOUNS }, { SUBJECTS }, { TASK_NOUNS }) =>
  [NOUNS, ...Object.values(SUBJECTS), ...Object.values(TASK_NOUNS)].flat();

/** A later class for a spelling replaces an earlier one. */
const CLASSES_BY_FORM = new Map(
  Object.entries({
    noun: inflectNouns(listNouns(en, enSubjects, enTasks), listNouns(he, heSubjects, heTasks)),
    generalNoun: inflectNouns(en.GENERAL_NOUNS, he.GENERAL_NOUNS),
    adjective: [...en.ADJECTIVES, ...he.ADJECTIVES.flatMap(inflectHebrewAdjective)],
  }).flatMap(([wordClass, forms]) => forms.map((form) => [form, wordClass])),
);

/**
 * Returns what the word tables know of `token`, and its Hebrew prefix and the rest on that reading.
 * @returns {{ wordClass: 'noun' | 'generalNoun' | 'adjective' | null, prefix: string, base: string }}
 */
export function classifyWord({ forms, normalized, isStopWord }) {
  const base = forms.find((form) => CLASSES_BY_FORM.has(form));
  // A stop word can look like a prefixed noun: בכלל, לבד.
  if (!base || (isStopWord && base !== normalized)) return UNKNOWN_WORD;
  return { wordClass: CLASSES_BY_FORM.get(base), prefix: normalized.slice(0, -base.length), base };
}

export const isListedNoun = (token) => classifyWord(token).wordClass === 'noun';

/** Tells whether `token` is a Hebrew noun in a form that needs another noun after it: סדנת, נעלי. */
export function isConstructForm(token) {
  const { wordClass, base } = classifyWord(token);
  const absolute = base.replace(/(?<!ו)ת$/, 'ה').replace(/י$/, 'ים');
  return wordClass !== 'adjective' && absolute !== base && CLASSES_BY_FORM.has(absolute);
}

export const isProperNoun = (tokens, index) => tokens[index].term !== null && isCapitalizedMidSentence(tokens, index);

/** Tells whether nothing rules out that `token`, which no table lists as a noun, is one. */
export function mayBeNoun(token) {
  const { term, verbs, language, normalized } = token;
  const isOtherWord = verbs.length > 0 || findLexiconEntry(token) !== undefined || NON_SUBJECTS.has(normalized);
  return term !== null && !isOtherWord && (language === 'he' || !ENGLISH_NON_NOUN.test(normalized));
}

/** Tells whether `tokens[index]` is a verb that is spelled like a noun: "who books", "מי צבע", "לספר". */
export function isUsedAsVerb(tokens, index) {
  const { language, verbs } = tokens[index];
  const isInfinitive = language === 'he' && verbs.some(({ tense, subject }) => tense === 'base' && !subject);
  return (
    isInfinitive ||
    (classifyWord(tokens[index]).prefix === '' && matchPhraseBefore(tokens, index, SUBJECT_PRONOUNS) !== null)
  );
}

/** A word after a definite Hebrew noun is its adjective, although it has the article too. */
function isHebrewAttribute(tokens, index) {
  const previous = getTokenAt(tokens, index - 1);
  return (
    previous?.separator === ' ' &&
    ((previous.date !== null && previous.language === 'he') ||
      (classifyWord(previous).prefix !== '' && !isConstructForm(previous)))
  );
}

/** Tells whether the context of `tokens[index]` shows a noun: it follows a determiner, or is the subject of a verb. */
export function isUsedAsNoun(tokens, index) {
  if (!mayBeNoun(tokens[index]) || isHebrewAttribute(tokens, index)) return false;
  if (HEBREW_PAST_SHAPE.test(tokens[index].normalized)) return matchPhraseBefore(tokens, index, NOUN_MARKERS) !== null;
  const next = index === 0 && tokens[0].separator === ' ' ? tokens[1] : undefined;
  const precedesVerb =
    next?.language === 'en' && (AFTER_ENGLISH_SUBJECT.test(next.normalized) || next.verbs[0]?.tense === 'past');
  return precedesVerb || isInNounPosition(tokens, index);
}
