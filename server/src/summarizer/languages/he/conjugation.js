import { foldFinalLetter, restoreFinalLetter } from './morphology.js';

/** The vowel letter that a stem loses before an ending: יכתוב → יכתבו, יקנה → יקנו. */
const DROPPED_VOWEL = /(?<=..)(?<!ו)ו(?=[^הו]$)|ה$/;
const MIN_SUFFIXED_INFINITIVE_LENGTH = 6;
const INNER_YOD = /(?<=^.)י(?=..)/;

const addEndings = (stem, endings) => endings.map((ending) => foldFinalLetter(stem) + ending);
const dropFinalHe = (word) => word.replace(/ה$/, '');

/** Adds the spellings without the optional י: תיקח and תקח, שילמתי and שלמתי. */
const addShortSpellings = (words) => words.flatMap((word) => [word, word.replace(INNER_YOD, '')]);

/** Returns the passive participles that follow from a passive past: תוקן → מתוקן. מוזמן usually means "invited". */
function listParticiples(passive) {
  if (passive?.[1] !== 'ו' || passive === 'הוזמן') return [];
  const participle = `מ${passive.replace(/^ה/, '')}`;
  return [participle, ...addEndings(participle, ['ת', 'ים', 'ות'])];
}

/** Returns the inflections of a row of the verb table, as `{ spellings, tense, subject }`. */
export function conjugateHebrewVerb([infinitive, future, present, past, passive]) {
  const stem = future.slice(1);
  const [feminineStem, pluralStem] = addEndings(stem.replace(DROPPED_VOWEL, ''), ['י', 'ו']);
  const imperative = infinitive.startsWith('לה') ? `ה${pluralStem}` : pluralStem.replace(/^י/, '');
  const pastStem = past.slice(0, -'תי'.length);
  return [
    { spellings: [infinitive, infinitive.replace(/^להי(?=...)(?!ות)/, 'לה')], tense: 'base' },
    // With an object suffix (להחזירו). A shorter infinitive with one would be spelled like a noun.
    {
      spellings: infinitive.length >= MIN_SUFFIXED_INFINITIVE_LENGTH ? addEndings(infinitive, ['ו', 'ם']) : [],
      tense: 'base',
    },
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
    { spellings: listParticiples(passive), tense: 'past' },
    { spellings: addShortSpellings([`נ${stem}`]), tense: 'future', subject: 'speakers' },
  ];
}

/** The shapes of the forms that can state a task. The first group of each is the future stem. */
const VERB_SHAPES = [
  { pattern: /^ו?ת(.{3,})ו$/, tense: 'imperative', subject: 'listeners' },
  { pattern: /^ו?א(.{3,})(?<!ת|תי|נו)$/, tense: 'future', subject: 'speaker' },
  { pattern: /^[וש]?[ית](.{3,}?)[יו]?$/, tense: 'future', subject: null },
  { pattern: /^מ(.{3,}?)[תה]?$/, tense: 'present', subject: null },
];
/** The stems whose infinitive starts with לה: יעיף → להעיף, יתחפש → להתחפש. */
const STEM_WITH_HE = /י.$|^(?:ת|[שס]ת|צט)...$/;

/** Returns the likely reading of a `word` that the verb table lacks and that its context shows to be a verb. */
export function guessHebrewVerb(word) {
  const shape = VERB_SHAPES.find(({ pattern }) => pattern.test(word));
  if (!shape) return null;
  const stem = restoreFinalLetter(shape.pattern.exec(word)[1]);
  return { lemma: `${STEM_WITH_HE.test(stem) ? 'לה' : 'ל'}${stem}`, tense: shape.tense, subject: shape.subject };
}
