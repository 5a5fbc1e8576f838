import { VAGUE_NOUNS } from '../languages/en/event-names.js';
import { hasTerm } from '../text/tokens.js';
import { isNameWord, MAX_MODIFIER_COUNT } from './names/name-words.js';
import { extendRight } from './words.js';

const continuesObject = (token) => isNameWord(token) || VAGUE_NOUNS.includes(token.normalized);

/** Returns the one of `keywords` that is the object of the PhraseMatch `verb` in `clause`, or undefined. */
export function findObject(clause, verb, keywords) {
  const { tokens, language } = clause;
  const index = tokens.findIndex((token, tokenIndex) => tokenIndex >= verb.end && hasTerm(token));
  if (index === -1) return undefined;
  const end = language === 'he' ? index + 1 : extendRight(tokens, index + 1, MAX_MODIFIER_COUNT, continuesObject);
  return keywords.find((keyword) => keyword.clause === clause && keyword.start < end && keyword.end >= end);
}
