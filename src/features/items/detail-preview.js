import { normalizeSearchText } from '@tachles/common';

import { splitQuotes } from './quotes';

/** The wording of a request, as in "Can someone please … on Friday?", adds up to four words by itself. */
const MIN_ADDED_WORD_COUNT = 5;
/** A task of this many words, apart from a subject in parentheses, explains itself. */
const MIN_SPECIFIC_TITLE_WORD_COUNT = 7;
const PARENTHESIZED_SUBJECT = / \(.*\)$/;
/** Shorter words are mostly function words. */
const WORDS = /\p{L}{3,}|\d+/gu;
const URLS = / ?\b(?:https?:\/\/|www\.)\S+/g;
const QUOTE_SEPARATOR = ' — ';

/**
 * Returns the detail of a to-do or decision as one line, without speakers' names and URLs. Returns null for another
 * type, for a poll's options, and when a to-do's title is long or the detail adds little to the title.
 */
export function buildDetailPreview({ type, title, detail, poll }, senders = []) {
  if (poll || (type !== 'todo' && type !== 'decision')) return null;
  // A detail of several lines quotes another member, whose message the title depends on.
  if (type === 'todo' && isSpecificTitle(title) && !detail.includes('\n')) return null;
  const titleWords = listWords(title);
  // Containment also matches a title's word that has a suffix or a Hebrew prefix.
  const isAdded = (word) => !titleWords.some((titleWord) => word.includes(titleWord));
  const preview = splitQuotes({ type, detail }, senders)
    .map((quote) => quote.text.replace(URLS, '').trim())
    .filter((text) => listWords(text).some(isAdded))
    .join(QUOTE_SEPARATOR);
  return listWords(preview).filter(isAdded).length >= MIN_ADDED_WORD_COUNT ? preview : null;
}

function isSpecificTitle(title) {
  return listWords(title.replace(PARENTHESIZED_SUBJECT, '')).length >= MIN_SPECIFIC_TITLE_WORD_COUNT;
}

function listWords(text) {
  return normalizeSearchText(text).match(WORDS) ?? [];
}
