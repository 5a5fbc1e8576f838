import { createTags, getPrefixTags, matchDatePhrase, NO_TAGS } from './lexicon.js';

/**
 * The unit that date parsers read: a phrase of the lexicon, a Hebrew prefix letter, or any other token. Splitting off
 * prefixes lets one grammar serve both languages, as בחמש becomes "at" and "five".
 * @typedef {object} Lexeme
 * @property {import('./lexicon.js').Tags} tags
 * @property {import('../text/tokens.js').Token} token The first of its tokens.
 * @property {number} endOffset
 * @property {string} gap The spaces and punctuation before it.
 * @property {Lexeme} previous The neighbour before it, or BOUNDARY if punctuation is in between. So for `next`.
 * @property {Lexeme} preceding The neighbour before it, whatever is in between. So for `following`.
 */

const JOINING_GAP = /^(?:[ \u00a0\u202f*_]*|[-־])$/;
const INTEGER = /^\d{1,4}$/;
const HEBREW_NUMERAL = /^[בלמ]?(?:[א-ל]['׳]|[טיכ]["״][א-ט])$/;

const NO_TOKEN = { text: '', normalized: '', kind: null, verbs: [] };
const DIGIT_GROUP_TAGS = createTags({ digitGroup: true });
const HEBREW_NUMERAL_TAGS = createTags({ hebrewNumeral: true });
const tagsByInteger = new Map();

function createLexeme(tags, token, endOffset, gap, neighbour) {
  return {
    tags,
    token,
    endOffset,
    gap,
    previous: neighbour,
    next: neighbour,
    preceding: neighbour,
    following: neighbour,
  };
}

/** Stands for a missing neighbour, so that parsers can look ahead and back without null checks. */
export const BOUNDARY = createLexeme(NO_TAGS, NO_TOKEN, 0, '\n', null);
Object.assign(BOUNDARY, { previous: BOUNDARY, next: BOUNDARY, preceding: BOUNDARY, following: BOUNDARY });

export const isDigits = (lexeme) => lexeme.token.kind === 'number';

function getTokenTags({ kind, text, normalized }) {
  // Normalizing removes the geresh of a Hebrew numeral.
  if (kind !== 'number')
    return text.length > normalized.length && HEBREW_NUMERAL.test(text) ? HEBREW_NUMERAL_TAGS : NO_TAGS;
  if (!INTEGER.test(text)) return DIGIT_GROUP_TAGS;
  const cardinal = Number(text);
  if (!tagsByInteger.has(cardinal)) tagsByInteger.set(cardinal, createTags({ cardinal }));
  return tagsByInteger.get(cardinal);
}

function isJoined(left, right) {
  if (left.token.kind === 'emoji' || right.token.kind === 'emoji') return false;
  if (right.gap === '-' && isDigits(left) && isDigits(right)) return false;
  return right.gap === ' ' || JOINING_GAP.test(right.gap);
}

function appendLexeme(lexemes, lexeme) {
  const last = lexemes.at(-1);
  lexemes.push(lexeme);
  if (!last) return;
  last.following = lexeme;
  lexeme.preceding = last;
  if (!isJoined(last, lexeme)) return;
  last.next = lexeme;
  lexeme.previous = last;
}

/** Returns the linked Lexemes of `text`, whose Tokens are `tokens`. */
export function createLexemes(text, tokens) {
  const lexemes = [];
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index];
    let gap = index > 0 ? tokens[index - 1].separator : text.slice(0, token.startOffset);
    const { tags, prefix = '', end = index + 1 } = matchDatePhrase(tokens, index) ?? { tags: getTokenTags(token) };
    for (const letter of prefix) {
      appendLexeme(lexemes, createLexeme(getPrefixTags(letter), token, token.endOffset, gap, BOUNDARY));
      gap = '';
    }
    appendLexeme(lexemes, createLexeme(tags, token, tokens[end - 1].endOffset, gap, BOUNDARY));
    index = end;
  }
  return lexemes;
}
