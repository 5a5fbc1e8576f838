import { splitTokens } from './token-patterns.js';
import { buildVocabulary } from './vocabulary.js';

/**
 * One occurrence of a Word, with the fields of that Word. Punctuation is not a token.
 * @typedef {object} Token
 * @property {string} text As written.
 * @property {number} startOffset
 * @property {number} endOffset
 * @property {number} lineIndex Counts the lines that have a token.
 * @property {string} separator The spaces and punctuation between this token and the next.
 * @property {object | null} date The result of `findDates` that covers the token. Such a token has no `term`.
 */

/** Builds the Tokens of `text` from its `tokenTexts`, which `vocabulary` has analyzed. */
export function createTokens(text, tokenTexts, vocabulary) {
  const tokens = [];
  let previous = null;
  for (const tokenText of tokenTexts) {
    const { kind, normalized, language, forms, verbs, isStopWord, term } = vocabulary.get(tokenText);
    const startOffset = text.indexOf(tokenText, previous?.endOffset);
    const endOffset = startOffset + tokenText.length;
    if (previous) previous.separator = text.slice(previous.endOffset, startOffset);
    const lineIndex = previous ? previous.lineIndex + Number(previous.separator.includes('\n')) : 0;
    previous = {
      text: tokenText,
      kind,
      normalized,
      language,
      forms,
      verbs,
      isStopWord,
      term,
      startOffset,
      endOffset,
      lineIndex,
      separator: '',
      date: null,
    };
    tokens.push(previous);
  }
  if (previous) previous.separator = text.slice(previous.endOffset);
  return tokens;
}

/** Returns the Tokens of a `text` that is not part of an analyzed chat. */
export function tokenize(text) {
  const tokenTexts = splitTokens(text);
  return createTokens(text, tokenTexts, buildVocabulary([tokenTexts]));
}
