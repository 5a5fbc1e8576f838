const MIN_STEM_LENGTH = 3;
const PLURAL_SUFFIX = /(?<![su])s$/;
const VERB_SUFFIX = /(?=ing$|(?<!e)ed$)(?<=[aeiouy].*)/;
const FINAL_VOWEL = /(?:ie|e|y|i)$/;
const DOUBLED_CONSONANT = /(?<=([^aeiou]))\1$/;

function removeSuffix(word, suffixPattern) {
  const stemLength = word.search(suffixPattern);
  return stemLength >= MIN_STEM_LENGTH ? word.slice(0, stemLength) : word;
}

/** Returns a key that the inflections of `word` share: "baking", "baked" and "bakes" all give "bak". */
export function stemEnglishWord(word) {
  return [PLURAL_SUFFIX, VERB_SUFFIX, FINAL_VOWEL, DOUBLED_CONSONANT].reduce(removeSuffix, word);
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
