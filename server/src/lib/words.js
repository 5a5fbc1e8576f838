import { getSearchTermSets } from '@tachles/common';

/** Returns the Set of the words of `text` as search compares them: without case, punctuation or Hebrew prefixes. */
export function getWordSet(text) {
  const [terms = []] = getSearchTermSets(text);
  return new Set(terms.map((term) => term.trim()));
}

/** Returns the words of `text` that `otherText` lacks. */
export function subtractWords(text, otherText) {
  const otherWords = getWordSet(otherText);
  return [...getWordSet(text)].filter((word) => !otherWords.has(word));
}
