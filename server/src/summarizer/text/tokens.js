import { mapArray } from './collections.js';
import { splitTokens } from './token-patterns.js';
import { createWord } from './vocabulary.js';

/**
 * One occurrence of a Word, with its `text`, its `term` and the fields of its Spelling. Punctuation is not a token.
 * @typedef {object} Token
 * @property {import('./vocabulary.js').Word} word
 * @property {number} startOffset
 * @property {number} endOffset
 * @property {number} lineIndex Counts the lines that have a token.
 * @property {string} separator The spaces and punctuation between this token and the next.
 * @property {object | null} date The result of `findDates` that covers the token. Such a token has no `term`.
 */

/** Names each field, since a spread of `spelling` is several times slower. */
function createToken(word, startOffset, lineIndex) {
  const { spelling } = word;
  return {
    word,
    text: word.text,
    kind: spelling.kind,
    normalized: spelling.normalized,
    language: spelling.language,
    forms: spelling.forms,
    wordId: spelling.wordId,
    unprefixedIds: spelling.unprefixedIds,
    conjunctId: spelling.conjunctId,
    verbs: spelling.verbs,
    isStopWord: spelling.isStopWord,
    term: word.term,
    startOffset,
    endOffset: startOffset + word.text.length,
    lineIndex,
    separator: '',
    date: null,
  };
}

/** Builds the Tokens of `text` from its `words`. */
export function createTokens(text, words) {
  const tokens = [];
  let previous = null;
  let lineIndex = 0;
  for (const word of words) {
    const startOffset = text.indexOf(word.text, previous?.endOffset ?? 0);
    if (previous) {
      previous.separator = text.slice(previous.endOffset, startOffset);
      if (previous.separator !== ' ' && previous.separator.includes('\n')) lineIndex++;
    }
    previous = createToken(word, startOffset, lineIndex);
    tokens.push(previous);
  }
  if (previous) previous.separator = text.slice(previous.endOffset);
  return tokens;
}

/** Returns the Tokens of a `text` that is not part of an analyzed chat. Every `term` is null. */
export function tokenizeWithoutTerms(text) {
  return createTokens(text, mapArray(splitTokens(text), createWord));
}

export const hasTerm = (token) => token.term !== null;
