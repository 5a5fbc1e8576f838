import { getMatchedPrefix, matchPhraseAt } from '../text/phrases.js';
import { createTags, DATE_PHRASES, getPhraseTags, NO_TAGS } from './lexicon.js';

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

function getNumberTags(text) {
  if (!INTEGER.test(text)) return DIGIT_GROUP_TAGS;
  const cardinal = Number(text);
  if (!tagsByInteger.has(cardinal)) tagsByInteger.set(cardinal, createTags({ cardinal }));
  return tagsByInteger.get(cardinal);
}

/** Returns the Tags of a `token` that starts no phrase. */
function getTokenTags({ kind, language, text, normalized }) {
  if (kind === 'number') return getNumberTags(text);
  // Normalizing removes the geresh of a Hebrew numeral.
  const isHebrewNumeral = language === 'he' && text.length > normalized.length && HEBREW_NUMERAL.test(text);
  return isHebrewNumeral ? HEBREW_NUMERAL_TAGS : NO_TAGS;
}

const isEmojiOrUrl = ({ token }) => token.kind === 'emoji' || token.kind === 'url';

function isJoined(left, right) {
  if (isEmojiOrUrl(left) || isEmojiOrUrl(right)) return false;
  const { gap } = right;
  if (gap === ' ' || gap === '') return true;
  return !(gap === '-' && isDigits(left) && isDigits(right)) && JOINING_GAP.test(gap);
}

/** Returns a new Lexeme that is linked after `last`. */
function appendLexeme(last, tags, token, endOffset, gap) {
  const lexeme = createLexeme(tags, token, endOffset, gap, BOUNDARY);
  if (last === BOUNDARY) return lexeme;
  last.following = lexeme;
  lexeme.preceding = last;
  if (isJoined(last, lexeme)) {
    last.next = lexeme;
    lexeme.previous = last;
  }
  return lexeme;
}

/** Links the Lexemes of `text`, whose Tokens are `tokens`. Returns those with tags; the others are only neighbours. */
export function createLexemes(text, tokens) {
  const lexemes = [];
  let last = BOUNDARY;
  for (let index = 0; index < tokens.length;) {
    const token = tokens[index];
    const match = matchPhraseAt(tokens, index, DATE_PHRASES);
    let gap = index > 0 ? tokens[index - 1].separator : text.slice(0, token.startOffset);
    if (match && token.language === 'he') {
      for (const letter of getMatchedPrefix(token, DATE_PHRASES)) {
        last = appendLexeme(last, getPhraseTags(letter), token, token.endOffset, gap);
        if (last.tags !== NO_TAGS) lexemes.push(last);
        gap = '';
      }
    }
    const tags = match ? getPhraseTags(match.label) : getTokenTags(token);
    index = match ? match.end : index + 1;
    last = appendLexeme(last, tags, token, tokens[index - 1].endOffset, gap);
    if (tags !== NO_TAGS) lexemes.push(last);
  }
  return lexemes;
}
