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
 * @property {import('./tokens.js').Token[]} tokens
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

function tokenizeMessages(rawMessages) {
  const kinds = mapArray(rawMessages, ({ text }) => getMessageKind(text));
  const typedTexts = mapArray(rawMessages, ({ text }, index) => (kinds[index] === 'placeholder' ? '' : text));
  const { wordsByText, vocabulary } = analyzeWords(typedTexts);
  const tokensByMessage = mapArray(typedTexts, (text, index) => createTokens(text, wordsByText[index]));
  return { kinds, tokensByMessage, spellings: mapArray(vocabulary, (word) => word.spelling) };
}

function analyzeMessage({ sender, sentAt, text }, { index, kind, tokens, dates }, defaultLanguage) {
  attachDates(tokens, dates);
  const message = {
    index,
    sender,
    sentAt,
    timeMs: Date.parse(`${sentAt}Z`),
    text,
    kind,
    language: detectLanguage(tokens, defaultLanguage),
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
 *   termIndex: TermIndex, wordCount: number }}
 */
export function analyzeChat(rawMessages, langHint = 'auto', { dateOrder: exportDateOrder, timeZone = 'UTC' } = {}) {
  const dateOrder = inferDateOrder(rawMessages, exportDateOrder);
  const { kinds, tokensByMessage, spellings } = tokenizeMessages(rawMessages);
  const language = langHint === 'auto' ? detectLanguage(spellings, 'en') : langHint;
  const memberNames = [...new Set(rawMessages.map((message) => message.sender))];
  // One pass for each step is measurably faster than one pass for all.
  const datesByMessage = mapArray(rawMessages, ({ text, sentAt }, index) =>
    findDates(text, { sentAt, dateOrder, tokens: tokensByMessage[index], memberNames }),
  );
  const messages = mapArray(rawMessages, (message, index) => {
    const parts = { index, kind: kinds[index], tokens: tokensByMessage[index], dates: datesByMessage[index] };
    return analyzeMessage(message, parts, language);
  });
  return {
    messages,
    language,
    dateOrder,
    timeZone,
    members: buildMembers(memberNames),
    termIndex: new TermIndex(messages),
    wordCount: spellings.length,
  };
}
