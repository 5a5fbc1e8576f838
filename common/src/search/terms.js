import { MIN_SEARCH_QUERY_LENGTH } from '../limits.js';
import { getQueryStem, isHebrewPrefix } from './hebrew-stems.js';
import { foldCharacters, normalizeSearchText } from './normalize.js';

const HEBREW_WORD = /^[א-ת]+$/;
const OUTER_PUNCTUATION = /^[(\p{Sc}]+|[.,:;!?…)\p{Sc}]+$/gu;
const HEBREW_LETTER_BEFORE_LATIN_OR_DIGIT = /[א-ת](?=[a-z\d])/g;
/** An English plural, or a Hebrew feminine or plural ending, after three letters or more. */
const WORD_WITH_SUFFIX = /^(.{3,}?)(?:ies|s|ה|ות|ת|ימ)$/;

function splitQueryWords(text) {
  const words = text
    .replace(HEBREW_LETTER_BEFORE_LATIN_OR_DIGIT, '$& ')
    .split(' ')
    .map((word) => word.replace(OUTER_PUNCTUATION, ''))
    .filter(Boolean);
  // The prefix of "ב-17:00" or "ב17:00" is a separate word by now.
  return words.filter((word, index) => !isHebrewPrefix(word) || index === words.length - 1);
}

/**
 * Splits a query into normalized `{ word, stem, fallbackTerm }` records. Only a Hebrew word has a stem other than
 * itself. `fallbackTerm` is the word without its suffix, for a query that otherwise has no match.
 */
export function parseQuery(query) {
  const text = normalizeSearchText(query);
  if (text.length < MIN_SEARCH_QUERY_LENGTH) return [];
  return splitQueryWords(text).map((word) => ({
    word,
    stem: HEBREW_WORD.test(word) ? getQueryStem(word) : word,
    fallbackTerm: word.replace(WORD_WITH_SUFFIX, '$1'),
  }));
}

/** Returns one or two alternative sets with a term for each query word, or `[]` for a query that is too short. */
export function getSearchTermSets(query) {
  const queryWords = parseQuery(query);
  if (queryWords.length === 0) return [];
  const foldedQuery = foldCharacters(query);
  // A stem must start a word, unless it follows a hyphen that the item may omit.
  const stemTerms = queryWords.map(({ word, stem }) =>
    stem === word || foldedQuery.includes(`-${word}`) ? stem : ` ${stem}`,
  );
  const fallbackTerms = queryWords.map(({ fallbackTerm }) => fallbackTerm);
  return stemTerms.every((term, index) => term === fallbackTerms[index]) ? [stemTerms] : [stemTerms, fallbackTerms];
}

/** Returns the `items` whose search text contains every term of a set, for the first of `termSets` that has any. */
export function filterByTermSets(items, termSets, getSearchText) {
  for (const terms of termSets) {
    const matches = items.filter((item) => terms.every((term) => getSearchText(item).includes(term)));
    if (matches.length > 0) return matches;
  }
  return [];
}
