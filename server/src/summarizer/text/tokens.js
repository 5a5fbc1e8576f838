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

/** Names each field, since a spread of `spelling` is several times slower. Those that most scans read come first. */
function createToken(word, startOffset, lineIndex) {
  const { spelling } = word;
  return {
    wordId: spelling.wordId,
    unprefixedIds: spelling.unprefixedIds,
    term: null,
    date: null,
    verbs: spelling.verbs,
    kind: spelling.kind,
    word,
    separator: '',
    language: spelling.language,
    normalized: spelling.normalized,
    conjunctId: spelling.conjunctId,
    isStopWord: spelling.isStopWord,
    text: word.text,
    forms: spelling.forms,
    startOffset,
    endOffset: startOffset + word.text.length,
    lineIndex,
  };
}

/** Returns the Tokens of `text`, without their `term` and `date`. `getWord` returns the Word of a token's text. */
export function createTokens(text, getWord) {
  const tokenTexts = splitTokens(text);
  const tokens = [];
  let previous = null;
  let lineIndex = 0;
  for (let index = 0; index < tokenTexts.length; index++) {
    const startOffset = text.indexOf(tokenTexts[index], previous ? previous.endOffset : 0);
    if (previous) {
      previous.separator = text.slice(previous.endOffset, startOffset);
      if (previous.separator !== ' ' && previous.separator.includes('\n')) lineIndex++;
    }
    previous = createToken(getWord(tokenTexts[index]), startOffset, lineIndex);
    tokens.push(previous);
  }
  if (previous) previous.separator = text.slice(previous.endOffset);
  return tokens;
}

/** Returns the Tokens of a `text` that is not part of an analyzed chat. Every `term` is null. */
export const tokenizeWithoutTerms = (text) => createTokens(text, createWord);

export const hasTerm = (token) => token.term !== null;

/** Matches a number that is not part of a date. */
export const isPlainNumber = ({ kind, date }) => kind === 'number' && !date;

/** Matches the words that precede a definite noun. */
export const isDefiniteMarker = ({ normalized }) => normalized === 'the' || normalized === 'את';

/** Returns `tokens[index]`, or null outside the array. V8 reads a negative index as a property name, which is slow. */
export const getTokenAt = (tokens, index) => (index >= 0 && index < tokens.length ? tokens[index] : null);

/** Returns the normalized text of `tokens[index]`, or an empty string outside the array. */
export const getWordAt = (tokens, index) => (index >= 0 && index < tokens.length ? tokens[index].normalized : '');
