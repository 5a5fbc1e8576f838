import { foldFinalLetter } from './morphology.js';

/** The vowel letter that a stem loses before an ending: יכתוב → יכתבו, יקנה → יקנו. */
const DROPPED_VOWEL = /(?<=..)(?<!ו)ו(?=[^הו]$)|ה$/;
const INNER_YOD = /(?<=^.)י(?=..)/;

const addEndings = (stem, endings) => endings.map((ending) => foldFinalLetter(stem) + ending);
const dropFinalHe = (word) => word.replace(/ה$/, '');

/** Adds the spellings without the optional י: תיקח and תקח, שילמתי and שלמתי. */
const addShortSpellings = (words) => words.flatMap((word) => [word, word.replace(INNER_YOD, '')]);

/** Returns the inflections of a row of the verb table, as `{ spellings, tense, subject }`. */
export function conjugateHebrewVerb([infinitive, future, present, past, passive]) {
  const stem = future.slice(1);
  const [feminineStem, pluralStem] = addEndings(stem.replace(DROPPED_VOWEL, ''), ['י', 'ו']);
  const imperative = infinitive.startsWith('לה') ? `ה${pluralStem}` : pluralStem.replace(/^י/, '');
  const pastStem = past.slice(0, -'תי'.length);
  return [
    { spellings: [infinitive, infinitive.replace(/^להי(?=...)(?!ות)/, 'לה')], tense: 'base' },
    { spellings: infinitive.length > 5 ? addEndings(infinitive, ['ו', 'ם']) : [], tense: 'base' },
    { spellings: addShortSpellings([`א${stem}`]), tense: 'future', subject: 'speaker' },
    { spellings: addShortSpellings([`ת${stem}`, `ת${feminineStem}`]), tense: 'imperative', subject: 'listener' },
    { spellings: addShortSpellings([`ת${pluralStem}`]), tense: 'imperative', subject: 'listeners' },
    // The formal imperative is spelled like a past form (העבירו), so, like an infinitive, it needs a fitting context.
    { spellings: [imperative], tense: 'base', subject: 'listeners' },
    { spellings: addShortSpellings([future, `ת${stem}`, `י${pluralStem}`]), tense: 'future' },
    { spellings: [present, ...addEndings(present, ['ה', 'ת'])], tense: 'present' },
    { spellings: addEndings(dropFinalHe(present), ['ים', 'ות']), tense: 'present', subject: 'speakers' },
    { spellings: addShortSpellings([past, `${pastStem.replace(/נ$/, '')}נו`]), tense: 'past', subject: 'speaker' },
    { spellings: passive ? [passive, ...addEndings(dropFinalHe(passive), ['ה', 'ו', 'תה'])] : [], tense: 'past' },
    { spellings: addShortSpellings([`נ${stem}`]), tense: 'future', subject: 'speakers' },
  ];
}
