// An event that has no noun is named by what is said to happen: "Garage is being washed".
import * as en from '../../languages/en/event-names.js';
import * as he from '../../languages/he/event-names.js';
import { extendLeft, extendRight } from '../words.js';
import { isContentWord, isNameWord } from './name-words.js';

const MAX_SIDE_LENGTH = 6;
const MAX_STATEMENT_LENGTH = 9;
/** The number or letter of "block 4" and "מעלית ב'". */
const LABEL = /^(?:\d+|[B-H]|[א-ה]['׳])$/;
const AUXILIARIES = new Set([...en.AUXILIARIES, ...he.AUXILIARIES]);

function canEndStatement(token) {
  if (en.SEQUENCE_ADVERBS.includes(token.normalized)) return false;
  return !token.isStopWord || isNameWord(token) || (token.verbs.length > 0 && !AUXILIARIES.has(token.normalized));
}

const trimStart = (tokens) => (tokens.some(isContentWord) ? tokens.slice(tokens.findIndex(isContentWord)) : []);
const trimEnd = (tokens) => tokens.slice(0, tokens.findLastIndex(canEndStatement) + 1);

/** Drops the words that cannot start or end a title, as in "so the roofers are coming to". */
export function trimStatement(tokens) {
  return trimEnd(trimStart(tokens).slice(0, MAX_STATEMENT_LENGTH));
}

/** Returns the tokens of the subject, the predicate Keyword and its object. */
export function readStatement({ clause: { tokens }, start, end }) {
  const isInSubject = (token) =>
    !token.date && (isContentWord(token) || LABEL.test(token.text) || AUXILIARIES.has(token.normalized));
  const isInObject = (token) => !token.date && token.kind !== 'emoji' && token.normalized !== 'and';
  const subject = tokens.slice(extendLeft(tokens, start, MAX_SIDE_LENGTH, isInSubject), start);
  const object = tokens.slice(end, extendRight(tokens, end, MAX_SIDE_LENGTH, isInObject));
  return [...trimStart(subject), ...tokens.slice(start, end), ...trimEnd(object)];
}
