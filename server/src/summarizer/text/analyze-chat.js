import { inferDateOrder } from '../dates/date-order.js';
import { findDates } from '../dates/index.js';
import { buildMembers } from '../members/index.js';
import { flatMapArray, mapArray } from './collections.js';
import { getMessageKind } from './message-kind.js';
import { collectTerms, detectLanguage, splitSentences } from './spans.js';
import { TermIndex } from './term-index.js';
import { createTokens } from './tokens.js';
import { analyzeWords } from './vocabulary.js';

/**
 * @typedef {object} AnalyzedMessage
 * @property {number} index
 * @property {string} sender
 * @property {string} sentAt
 * @property {number} timeMs `sentAt` read as UTC, for computing delays.
 * @property {string} text
 * @property {'text' | 'poll' | 'event' | 'location' | 'placeholder'} kind A placeholder has no tokens.
 * @property {'en' | 'he'} language
 * @property {Token[]} tokens
 * @property {string[]} terms
 * @property {object[]} dates The results of `findDates`.
 * @property {import('./spans.js').Span[]} sentences
 * @property {import('./spans.js').Span[]} clauses
 */

function attachDates(tokens, dates) {
  let dateIndex = 0;
  for (const token of tokens) {
    while (dateIndex < dates.length && dates[dateIndex].endOffset <= token.startOffset) dateIndex++;
    if (dateIndex === dates.length) return;
    if (dates[dateIndex].startOffset >= token.endOffset) continue;
    token.date = dates[dateIndex];
    token.term = null;
  }
}

function analyzeMessage({ sender, sentAt, text }, { index, kind, words }, { language, dateOrder, memberNames }) {
  const tokens = createTokens(text, words);
  const dates = findDates(text, { sentAt, dateOrder, tokens, memberNames });
  attachDates(tokens, dates);
  const message = {
    index,
    sender,
    sentAt,
    timeMs: Date.parse(`${sentAt}Z`),
    text,
    kind,
    language: detectLanguage(tokens, language),
    tokens,
    terms: collectTerms(tokens),
    dates,
    sentences: [],
    clauses: [],
  };
  const sentences = splitSentences(message);
  message.sentences = sentences;
  message.clauses = sentences.length === 1 ? sentences[0].clauses : flatMapArray(sentences, ({ clauses }) => clauses);
  return message;
}

/**
 * Runs the analysis that all extractors share. `chat.messages[i].index` is `i`.
 * @returns {{ messages: AnalyzedMessage[], language: 'en' | 'he', dateOrder: string, timeZone: string, members: object,
 *   termIndex: TermIndex }}
 */
export function analyzeChat(rawMessages, langHint = 'auto', { dateOrder: exportDateOrder, timeZone = 'UTC' } = {}) {
  const dateOrder = inferDateOrder(rawMessages, exportDateOrder);
  const kinds = rawMessages.map(({ text }) => getMessageKind(text));
  const { wordsByText, vocabulary } = analyzeWords(
    rawMessages.map(({ text }, index) => (kinds[index] === 'placeholder' ? '' : text)),
  );
  const spellings = mapArray(vocabulary, (word) => word.spelling);
  const language = langHint === 'auto' ? detectLanguage(spellings, 'en') : langHint;
  const memberNames = [...new Set(rawMessages.map((message) => message.sender))];
  const settings = { language, dateOrder, memberNames };
  const messages = mapArray(rawMessages, (message, index) =>
    analyzeMessage(message, { index, kind: kinds[index], words: wordsByText[index] }, settings),
  );
  return {
    messages,
    language,
    dateOrder,
    timeZone,
    members: buildMembers(memberNames),
    termIndex: new TermIndex(messages),
  };
}
