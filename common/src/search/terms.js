import { MIN_SEARCH_QUERY_LENGTH } from '../limits.js';
import { getQueryStem, isHebrewPrefix, listStemCandidates } from './hebrew-stems.js';
import { normalizeSearchText } from './normalize.js';

const HEBREW_WORDS = /[א-ת]+/g;
const HEBREW_QUERY_WORD = /^\(?([א-ת]+)[.,:!?)]*$/;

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

/** Splits a query into `{ word, stem }` pairs, both normalized. Only a Hebrew word has a stem other than itself. */
export function parseQuery(query) {
  const text = normalizeSearchText(query);
  if (text.length < MIN_SEARCH_QUERY_LENGTH) return [];
  const words = text.split(' ');
  // A hyphenated prefix, as in "ב-17:00", is a separate word after normalization.
  const contentWords = words.filter((word, index) => !isHebrewPrefix(word) || index === words.length - 1);
  return contentWords.map((word) => {
    const hebrewWord = HEBREW_QUERY_WORD.exec(word)?.[1];
    return { word, stem: hebrewWord ? getQueryStem(hebrewWord) : word };
  });
}

/**
 * Returns alternative term sets in order of preference, or `[]` for a query below the minimum length. An item matches
 * a set when every term, leading space included, is a substring of its search text. Use the first set that has hits.
 */
export function getSearchTermSets(query) {
  const queryWords = parseQuery(query);
  if (queryWords.length === 0) return [];
  const literalTerms = queryWords.map(({ word }) => word);
  if (queryWords.every(({ word, stem }) => stem === word)) return [literalTerms];
  const stemTerms = queryWords.map(({ word, stem }) => (stem === word ? word : ` ${stem}`));
  return [stemTerms, literalTerms];
}
