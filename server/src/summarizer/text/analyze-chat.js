import { inferDateOrder } from '../dates/date-order.js';
import { findDates } from '../dates/index.js';
import { getDate, parseTimeMs } from '../dates/wall-clock.js';
import { buildMembers } from '../members/index.js';
import { flatMapArray, mapArray } from './collections.js';
import { getMessageKind } from './message-kind.js';
import { collectTerms, detectLanguage, splitSentences } from './spans.js';
import { TermIndex } from './term-index.js';
import { getDayNumber } from './time.js';
import { createTokens } from './tokens.js';
import { Vocabulary } from './vocabulary.js';

/**
 * @typedef {object} AnalyzedMessage
 * @property {number} index
 * @property {string} sender
 * @property {number} senderIndex Indexes the chat's `senders`.
 * @property {string} sentAt
 * @property {number} timeMs `sentAt` read as UTC, for computing delays.
 * @property {string} day The date of `sentAt`.
 * @property {number} dayNumber The days from 1970 to `day`.
 * @property {string} text
 * @property {'text' | 'poll' | 'event' | 'location' | 'placeholder'} kind A placeholder has no tokens.
 * @property {'en' | 'he'} language
 * @property {import('./tokens.js').Token[]} tokens
 * @property {number[]} terms
 * @property {object[]} dates The results of `findDates`.
 * @property {import('./spans.js').Span[]} sentences
 * @property {import('./spans.js').Span[]} clauses
 */

/** Sets the `date` of the tokens that one of `dates` covers, and the `term` of the others. */
function attachDatesAndTerms(tokens, dates) {
  let dateIndex = 0;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    while (dateIndex < dates.length && dates[dateIndex].endOffset <= token.startOffset) dateIndex++;
    if (dateIndex < dates.length && dates[dateIndex].startOffset < token.endOffset) token.date = dates[dateIndex];
    else token.term = token.word.term;
  }
}

/** Returns the index of `sender` in the keys of `indexesBySender`, and adds it if it is new. */
function registerSender(indexesBySender, sender) {
  if (!indexesBySender.has(sender)) indexesBySender.set(sender, indexesBySender.size);
  return indexesBySender.get(sender);
}

function createMessage({ sender, sentAt, text }, index, vocabulary, indexesBySender) {
  const kind = getMessageKind(text);
  const timeMs = parseTimeMs(sentAt);
  return {
    index,
    sender,
    senderIndex: registerSender(indexesBySender, sender),
    sentAt,
    timeMs,
    day: getDate(sentAt),
    dayNumber: getDayNumber(timeMs),
    text,
    kind,
    language: null,
    tokens: createTokens(kind === 'placeholder' ? '' : text, vocabulary.getWord),
    terms: null,
    dates: null,
    sentences: null,
    clauses: null,
  };
}

/** Sets the fields of `message` that depend on its dates and on the rest of the chat. */
function completeMessage(message, chatLanguage) {
  const { tokens } = message;
  message.language = detectLanguage(tokens, chatLanguage);
  attachDatesAndTerms(tokens, message.dates);
  message.terms = collectTerms(tokens);
  const sentences = splitSentences(message);
  message.sentences = sentences;
  message.clauses = sentences.length === 1 ? sentences[0].clauses : flatMapArray(sentences, ({ clauses }) => clauses);
}

/**
 * Runs the analysis that all extractors share. `chat.messages[i].index` is `i`.
 * @returns {{ messages: AnalyzedMessage[], language: 'en' | 'he', dateOrder: string, timeZone: string, senders: string[],
 *   members: object, termIndex: TermIndex, wordCount: number, termLimit: number }}
 */
export function analyzeChat(rawMessages, langHint = 'auto', { dateOrder: exportDateOrder, timeZone = 'UTC' } = {}) {
  const dateOrder = inferDateOrder(rawMessages, exportDateOrder);
  const vocabulary = new Vocabulary();
  const indexesBySender = new Map();
  const messages = mapArray(rawMessages, (message, index) =>
    createMessage(message, index, vocabulary, indexesBySender),
  );
  vocabulary.assignTerms();
  const spellings = mapArray(vocabulary.words, (word) => word.spelling);
  const language = langHint === 'auto' ? detectLanguage(spellings, 'en') : langHint;
  const senders = [...indexesBySender.keys()];
  // One pass for each step is measurably faster than one pass for all.
  messages.forEach((message) => {
    const { text, sentAt, tokens } = message;
    message.dates = findDates(text, { sentAt, dateOrder, tokens, memberNames: senders });
  });
  messages.forEach((message) => completeMessage(message, language));
  return {
    messages,
    language,
    dateOrder,
    timeZone,
    senders,
    members: buildMembers(senders),
    termIndex: new TermIndex(messages, vocabulary.termLimit),
    wordCount: spellings.length,
    termLimit: vocabulary.termLimit,
  };
}
