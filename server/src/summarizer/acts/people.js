import * as en from '../languages/en/first-names.js';
import { POSSESSIVE_ENDING } from '../languages/en/grammar.js';
import * as he from '../languages/he/first-names.js';
import { matchPhraseAt } from '../text/phrases.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';
import { createWordIdSet } from '../text/word-ids.js';
import { TASK_HEADINGS } from './cues.js';

const FIRST_NAME_IDS = createWordIdSet([...en.FIRST_NAMES, ...he.FIRST_NAMES]);
const MENTION_PREFIX = /(?:^|\s)@~?\s?$/;
const MAX_MENTION_PREFIX_LENGTH = 4;
const HEBREW_DATIVE = /^ל[א-ת]{2}/;
const MAX_NAME_LENGTH = 2;
export const PROPER_NAME = /^(?:[A-Z][a-z]+(?: [A-Z][a-z]*)?|(?:משפחת )?[א-ת]+)$/;

export const isFirstName = ({ wordId, text }) => FIRST_NAME_IDS[wordId] === 1 && !POSSESSIVE_ENDING.test(text);

export function isMention({ text }, { startOffset }) {
  return MENTION_PREFIX.test(text.slice(Math.max(startOffset - MAX_MENTION_PREFIX_LENGTH, 0), startOffset));
}

/**
 * Returns `{ sender, end }` for the person whose name starts at `span.tokens[index]`, or null. For someone who never
 * writes, `sender` is the name as written.
 */
export function matchPersonAt({ tokens, message }, index, members) {
  const token = tokens[index];
  const member = members.matchNameAt(tokens, index);
  if (member || !token.term) return member;
  const isName =
    isFirstName(token) ||
    (token.startOffset > 0 && message.text[token.startOffset - 1] === '@' && isMention(message, token));
  if (isName) return { sender: token.text, end: index + 1 };
  // "ויוסי"
  const isConjunct = FIRST_NAME_IDS[token.conjunctId] === 1;
  return isConjunct ? { sender: token.text.slice(1), end: index + 1 } : null;
}

/** Returns the sender, or else the name as written, of the person in `tokens` such as "Tom Lee's", or null. */
export function findPossessor(tokens, members) {
  if (tokens.length === 0 || tokens.length > MAX_NAME_LENGTH) return null;
  const possessive = tokens.map(({ text }) => text).join(' ');
  if (!POSSESSIVE_ENDING.test(possessive)) return null;
  const name = possessive.replace(POSSESSIVE_ENDING, '');
  const nameTokens = tokenizeWithoutTerms(name);
  const member = members.matchNameAt(nameTokens, 0);
  if (member?.end === nameTokens.length) return member.sender;
  return isFirstName(nameTokens[0]) && PROPER_NAME.test(name) ? name : null;
}

/** Returns `{ sender, end }` for the member in a Hebrew heading such as "משימה ליוסי", or null. */
export function matchHeadingRecipient({ tokens }, members) {
  const isHeading =
    tokens.length === 2 && matchPhraseAt(tokens, 0, TASK_HEADINGS) && HEBREW_DATIVE.test(tokens[1].text);
  const member = isHeading && members.matchNameAt(tokenizeWithoutTerms(tokens[1].text.slice(1)), 0);
  return member ? { sender: member.sender, end: tokens.length } : null;
}
