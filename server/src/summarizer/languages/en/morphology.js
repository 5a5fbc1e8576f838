const MIN_STEM_LENGTH = 3;
const VOWEL = /[aeiouy]/;

const removeLetters = (word, count) => (word.length - count >= MIN_STEM_LENGTH ? word.slice(0, -count) : word);

function removePluralSuffix(word) {
  return word.endsWith('s') && !word.endsWith('ss') && !word.endsWith('us') ? removeLetters(word, 1) : word;
}

function removeVerbSuffix(word) {
  const suffix = word.endsWith('ing') ? 'ing' : 'ed';
  if (!word.endsWith(suffix) || word.endsWith('eed')) return word;
  const stem = removeLetters(word, suffix.length);
  return VOWEL.test(stem) ? stem : word;
}

function removeFinalVowel(word) {
  if (word.endsWith('ie')) return removeLetters(word, 2);
  return 'eiy'.includes(word.at(-1)) ? removeLetters(word, 1) : word;
}

function removeDoubledConsonant(word) {
  return word.at(-1) === word.at(-2) && !'aeiou'.includes(word.at(-1)) ? removeLetters(word, 1) : word;
}

/** Returns a key that the inflections of `word` share: "baking", "baked" and "bakes" all give "bak". */
export function stemEnglishWord(word) {
  return removeDoubledConsonant(removeFinalVowel(removeVerbSuffix(removePluralSuffix(word))));
}

/** Returns the possible spellings of `base` with "ed" or "ing". A surplus spelling is harmless, as it never occurs. */
function addSuffix(base, suffix) {
  return [base.replace(/e$/, ''), base.replace(/y$/, 'i'), base + base.at(-1), base].map((stem) => stem + suffix);
}

/** Returns the inflections of a row of the verb table, as `{ spellings, tense, subject }`. */
export function conjugateEnglishVerb([base, ...irregularPasts]) {
  return [
    { spellings: [base], tense: 'base' },
    { spellings: addSuffix(base, 'ing'), tense: 'present' },
    { spellings: irregularPasts.length > 0 ? irregularPasts : addSuffix(base, 'ed'), tense: 'past' },
  ];
}
