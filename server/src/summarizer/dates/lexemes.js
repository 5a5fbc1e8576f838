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

const MAX_VERB_DISTANCE = 8;
const JOINING_GAP = /^(?:[ \u00a0\u202f*_]*|[-־])$/;
const INTEGER = /^\d{1,4}$/;
const HEBREW_NUMERAL = /^[בלמ]?(?:[א-ל]['׳]|[טיכ]["״][א-ט])$/;
const HEBREW_PREPOSITION = /^[בלו]/;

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

function getTokenTags({ kind, text }) {
  if (kind !== 'number') return HEBREW_NUMERAL.test(text) ? HEBREW_NUMERAL_TAGS : NO_TAGS;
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

/** Returns the lexeme after `lexeme` if it has `tag`, and otherwise `lexeme` itself. */
export function skipTag(lexeme, tag) {
  return lexeme.tags[tag] ? lexeme.next : lexeme;
}

/** Returns the lexeme before `first`, ignoring an article: "by" in "by the 14th". */
export function getIntroducer(first) {
  return first.previous.tags.the ? first.previous.previous : first.previous;
}

/** Tells whether `tag` is on one of the two words before `first`, as in "not on Friday" and "עד ליום שני". */
export function isIntroducedBy(first, tag) {
  const introducer = getIntroducer(first);
  const { at, on, to, from } = introducer.tags;
  return Boolean(introducer.tags[tag] || ((at || on || to || from) && introducer.previous.tags[tag]));
}

export function isDatePreposition({ tags }) {
  return Boolean(tags.at || tags.on || tags.from || tags.to || tags.until || tags.deadline || tags.between);
}

/** Tells whether a verb such as "moved" comes shortly before `first`, which makes "from 5 to 6" a change. */
export function followsRescheduling(first) {
  let lexeme = first.previous;
  for (let count = 1; count < MAX_VERB_DISTANCE && !lexeme.tags.rescheduling; count++) lexeme = lexeme.previous;
  return Boolean(lexeme.tags.rescheduling);
}

/** Tells whether the number from `first` to `last` is an amount or an identifier: "12.5 kg", "room 4". */
export function isQuantity(first, last) {
  return Boolean(first.previous.tags.numberLabel || last.next.tags.quantityUnit || last.next.tags.durationUnit);
}

/** Tells whether no noun follows `last`. One would make "at 3" a count, and "Christmas" a modifier. */
export function isPhraseEnd({ next }) {
  if (next.tags.quantityUnit || next.tags.durationUnit || next.tags.numberLabel || next.tags.meridiemHint) return false;
  if (next === BOUNDARY || next.tags !== NO_TAGS || next.token.isStopWord) return true;
  return (
    next.token.language === 'he' && (next.token.verbs.length > 0 || HEBREW_PREPOSITION.test(next.token.normalized))
  );
}
