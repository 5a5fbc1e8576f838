import { MIN_SEARCH_QUERY_LENGTH } from '../limits.js';
import { getQueryStem, isHebrewPrefix, listStemCandidates } from './hebrew-stems.js';
import { normalizeSearchText } from './normalize.js';

const HEBREW_WORDS = /[א-ת]+/g;
const HEBREW_WORD = /^[א-ת]+$/;
const OUTER_PUNCTUATION = /^[(\p{Sc}]+|[.,:;!?…)\p{Sc}]+$/gu;
const HEBREW_LETTER_BEFORE_LATIN_OR_DIGIT = /[א-ת](?=[a-z\d])/g;
/** An English plural, or a Hebrew feminine or plural ending, after three letters or more. */
const WORD_WITH_SUFFIX = /^(.{3,}?)(?:ies|s|ה|ות|ת|ימ)$/;

/**
 * Returns the text that search terms are matched against: the item's distinct normalized words, and each Hebrew word
 * again without its possible prefixes. A space precedes every entry, so a term can require the start of a word.
 */
export function buildSearchText({ title, detail, place, assignee, excerpts = [] }) {
  const fields = [title, detail, place, assignee, ...excerpts.map((excerpt) => excerpt.text)];
  const text = normalizeSearchText(fields.filter(Boolean).join(' '));
  const stems = (text.match(HEBREW_WORDS) ?? []).flatMap(listStemCandidates);
  return ` ${[...new Set([...text.split(' '), ...stems])].join(' ')}`;
}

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

/**
 * Returns alternative term sets in order of preference, or `[]` for a query below the minimum length. An item matches
 * a set when every term, leading space included, is a substring of its search text. Use the first set that has hits.
 */
export function getSearchTermSets(query) {
  const queryWords = parseQuery(query);
  if (queryWords.length === 0) return [];
  const stemTerms = queryWords.map(({ word, stem }) => (stem === word ? word : ` ${stem}`));
  const fallbackTerms = queryWords.map(({ fallbackTerm }) => fallbackTerm);
  return stemTerms.every((term, index) => term === fallbackTerms[index]) ? [stemTerms] : [stemTerms, fallbackTerms];
}
