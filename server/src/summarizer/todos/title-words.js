import { COMPOUNDS, DANGLING_WORDS, DATE_PREPOSITIONS, TITLE_NOISE } from '../acts/cues.js';
import { isConjunctionAt } from '../acts/enumeration.js';
import { findPhrases, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';

const LINE_BREAK_AND_BULLET = /\s*\n[\s\S]*/;
const FORMATTING_MARKS = /[*_~?!]/g;
const UNCLOSED_PARENTHESIS = /\([^)]*$/;
const UNOPENED_PARENTHESIS = /^([^(]*)\)/;

/** Returns `tokens` without what the fields of the to-do already say, or what only a conversation needs. */
export function removeNoise(tokens) {
  const removed = new Set();
  tokens.forEach((token, index) => {
    if (!token.date) return;
    const start = matchPhraseBefore(tokens, index, DATE_PREPOSITIONS)?.start ?? index;
    tokens.slice(start, index + 1).forEach((other) => removed.add(other));
  });
  for (const { start, end } of findPhrases(tokens, TITLE_NOISE)) {
    if (!matchPhraseBefore(tokens, end, COMPOUNDS)) tokens.slice(start, end).forEach((token) => removed.add(token));
  }
  return tokens.filter((token) => !removed.has(token) && token.kind !== 'emoji' && token.kind !== 'url');
}

/** Returns the first of `tokens` that fit in `maxLength` characters and end on a meaningful word. */
export function shortenTokens(tokens, maxLength) {
  let length = 0;
  const kept = tokens.filter(
    ({ text, separator }) => (length += text.length + Math.min(separator.length, 2)) <= maxLength,
  );
  // Half an item ("a hat and food for") reads worse than none.
  const lastItemStart = kept.findLastIndex(
    (_, index) => index > 0 && (isConjunctionAt(kept, index) || kept[index - 1].separator.includes(',')),
  );
  if (kept.length < tokens.length && lastItemStart > kept.length / 2) kept.length = lastItemStart;
  while (kept.length > 0 && !kept.at(-1).term && matchPhraseAt(kept, kept.length - 1, DANGLING_WORDS)) kept.pop();
  return kept;
}

function getSeparator(token, next) {
  if (!next) return '';
  const isAdjacent = next.startOffset === token.endOffset + token.separator.length;
  return isAdjacent ? token.separator.replace(LINE_BREAK_AND_BULLET, ', ').replace(FORMATTING_MARKS, '') : ' ';
}

/** Joins `tokens` with their original punctuation. `getText` may rewrite each one. */
export function joinTokens(tokens, getText = (token) => token.text) {
  return tokens
    .map((token, index) => getText(token, index) + getSeparator(token, tokens[index + 1]))
    .join('')
    .replace(UNOPENED_PARENTHESIS, '$1')
    .replace(UNCLOSED_PARENTHESIS, '$&)')
    .trim();
}
