import * as en from '../languages/en/grammar.js';
import * as he from '../languages/he/grammar.js';
import { getLast, mapArray } from './collections.js';
import { compilePhrases, matchPhraseAt } from './phrases.js';
import { hasTerm } from './tokens.js';
import { createWordIdSet } from './word-ids.js';

const SENTENCE_END = /[\n!?…]|\.\S*\s|\.\./;
const DIGIT = /\d/;
const CLAUSE_END = /[,;:()—•|]|\s[-–]|[-–]\s/;
const AFTER_CLOSING_PUNCTUATION = /[^.!?…)"”'*]|$/;
const HEBREW_RELATIVE_OPENING = /^[ול]?(?:מי|מה) ש(?!ם |לומ|עות )/;
/** Up to this count, searching the terms so far is faster than building a Set. Most tokens add no term. */
const MAX_LINEAR_SEARCH_TOKEN_COUNT = 64;

const ABBREVIATIONS = new Set(en.ABBREVIATIONS);
const CLAUSE_CONNECTOR_IDS = createWordIdSet([...en.CLAUSE_CONNECTORS, ...he.CLAUSE_CONNECTORS]);
const QUESTION_OPENINGS = compilePhrases([...en.QUESTION_OPENINGS, ...he.QUESTION_OPENINGS]);

/**
 * A run of tokens in one message. A sentence also has `clauses`, and a clause has `sentence`.
 * @typedef {object} Span
 * @property {import('./analyze-chat.js').AnalyzedMessage} message
 * @property {number} index Of a sentence in its message, or of a clause in its sentence.
 * @property {number} startOffset
 * @property {number} endOffset
 * @property {string} text
 * @property {import('./tokens.js').Token[]} tokens
 * @property {number[]} terms
 * @property {object[]} dates The results of `findDates` that start inside the span.
 * @property {'en' | 'he'} language
 * @property {boolean} hasQuestionMark
 * @property {boolean} isQuestion Has a question mark or opens like a question.
 */

/** Returns the distinct terms of `tokens`. */
export function collectTerms(tokens) {
  if (tokens.length > MAX_LINEAR_SEARCH_TOKEN_COUNT)
    return [...new Set(tokens.filter(hasTerm).map(({ term }) => term))];
  const terms = [];
  for (let index = 0; index < tokens.length; index++) {
    const { term } = tokens[index];
    if (term !== null && !terms.includes(term)) terms.push(term);
  }
  return terms;
}

/** Separate from `sharesKeyword`, because V8 is slower at a comparison that has seen both numbers and objects. */
export function sharesTerm(leftTerms, rightTerms) {
  for (let leftIndex = 0; leftIndex < leftTerms.length; leftIndex++) {
    for (let rightIndex = 0; rightIndex < rightTerms.length; rightIndex++) {
      if (leftTerms[leftIndex] === rightTerms[rightIndex]) return true;
    }
  }
  return false;
}

/** Returns the language of most of `tokens`, or `defaultLanguage` on a tie. */
export function detectLanguage(tokens, defaultLanguage) {
  let hebrewLead = 0;
  for (let index = 0; index < tokens.length; index++) {
    const { language } = tokens[index];
    if (language !== null) hebrewLead += language === 'he' ? 1 : -1;
  }
  if (hebrewLead === 0) return defaultLanguage;
  return hebrewLead > 0 ? 'he' : 'en';
}

/** Returns the text of `message` from the first to the last of `tokens`, as written. */
export function sliceText(message, tokens) {
  return tokens.length > 0 ? message.text.slice(tokens[0].startOffset, getLast(tokens).endOffset) : '';
}

export const hasQuestion = ({ sentences }) => sentences.some(({ isQuestion }) => isQuestion);

/** Tells whether two spans start in one line of one message. */
export function isSameLine(left, right) {
  return left.message === right.message && left.tokens[0].lineIndex === right.tokens[0].lineIndex;
}

/** Splits `tokens` between each two neighbours for which `isBoundary(previous, next)` holds. */
export function splitAtBoundaries(tokens, isBoundary) {
  const groups = [];
  let start = 0;
  for (let end = 1; end <= tokens.length; end++) {
    if (end < tokens.length && !isBoundary(tokens[end - 1], tokens[end])) continue;
    groups.push(end - start === tokens.length ? tokens : tokens.slice(start, end));
    start = end;
  }
  return groups;
}

function isInsideDate(previous, next) {
  return previous.date !== null && previous.date === next.date;
}

/** Tells whether a token is an abbreviation. The "st" of "21st" is an ordinal suffix instead. */
function isAbbreviation({ normalized, startOffset }, text) {
  return ABBREVIATIONS.has(normalized) && !DIGIT.test(text.charAt(startOffset - 1));
}

function isSentenceBoundary(previous, next, text) {
  if (previous.separator === ' ') return false;
  if (previous.lineIndex !== next.lineIndex) return true;
  if (isInsideDate(previous, next)) return false;
  return SENTENCE_END.test(previous.separator) && !isAbbreviation(previous, text);
}

function isClauseBoundary(previous, next) {
  if (next.kind === 'emoji' || isInsideDate(previous, next)) return false;
  return (
    previous.kind === 'emoji' ||
    CLAUSE_CONNECTOR_IDS[next.wordId] === 1 ||
    (previous.separator !== ' ' && CLAUSE_END.test(previous.separator))
  );
}

function collectDates(tokens) {
  const dates = [];
  for (let index = 0; index < tokens.length; index++) {
    const { date } = tokens[index];
    if (date !== null && date !== getLast(dates)) dates.push(date);
  }
  return dates;
}

const isBeforeQuestionMark = ({ separator }) => separator !== ' ' && separator.includes('?');

/** Returns the offset after `token` and the punctuation that closes it. */
function getClosingOffset({ endOffset, separator }) {
  return separator === '' || separator === ' ' ? endOffset : endOffset + separator.search(AFTER_CLOSING_PUNCTUATION);
}

function createSpan(message, sentence, index, analysis) {
  const { startOffset, endOffset, text, tokens, terms, dates, language, hasQuestionMark, isQuestion } = analysis;
  return {
    message,
    index,
    startOffset,
    endOffset,
    text,
    tokens,
    terms,
    dates,
    language,
    hasQuestionMark,
    isQuestion,
    sentence,
    clauses: null,
  };
}

/** Returns the fields of a Span that depend only on its `tokens`. */
function analyzeTokens(message, tokens, mayHaveQuestionMark) {
  const { startOffset } = tokens[0];
  const endOffset = getClosingOffset(getLast(tokens));
  const text = message.text.slice(startOffset, endOffset);
  const hasQuestionMark = mayHaveQuestionMark && tokens.some(isBeforeQuestionMark);
  const isWholeMessage = tokens === message.tokens;
  return {
    startOffset,
    endOffset,
    text,
    tokens,
    terms: isWholeMessage ? message.terms : collectTerms(tokens),
    dates: message.dates.length === 0 ? message.dates : collectDates(tokens),
    language: isWholeMessage ? message.language : detectLanguage(tokens, message.language),
    hasQuestionMark,
    isQuestion:
      hasQuestionMark || (matchPhraseAt(tokens, 0, QUESTION_OPENINGS) !== null && !HEBREW_RELATIVE_OPENING.test(text)),
  };
}

function createSentence(message, sentenceIndex, analysis) {
  const { tokens, hasQuestionMark } = analysis;
  const sentence = createSpan(message, null, sentenceIndex, analysis);
  // Most sentences are one clause.
  sentence.clauses = mapArray(splitAtBoundaries(tokens, isClauseBoundary), (group, index) =>
    createSpan(message, sentence, index, group === tokens ? analysis : analyzeTokens(message, group, hasQuestionMark)),
  );
  return sentence;
}

/** Splits `message` into sentences at line ends and final punctuation, and those into clauses. */
export function splitSentences(message) {
  const { text, tokens } = message;
  const hasQuestionMark = text.includes('?');
  const groups = splitAtBoundaries(tokens, (previous, next) => isSentenceBoundary(previous, next, text));
  return mapArray(groups, (group, index) =>
    createSentence(message, index, analyzeTokens(message, group, hasQuestionMark)),
  );
}
