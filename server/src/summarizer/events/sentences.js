import { flatMapArray } from '../text/collections.js';

/** What goes beyond these limits is a pasted document rather than an announcement. They bound the work per message. */
const MAX_SENTENCE_COUNT = 80;
const MAX_TOKEN_COUNT = 120;
const MAX_END_OFFSET = 6000;
/** Bounds the work per chat. MAX_MESSAGE_COUNT ordinary messages have about a third as many. */
const MAX_CHAT_CLAUSE_COUNT = 20_000;
/** Up to this many clauses of a message are counted without a look at the limits. */
const MAX_SHORT_MESSAGE_CLAUSE_COUNT = 5;

function isWithinLimits({ index, tokens, endOffset }) {
  return index < MAX_SENTENCE_COUNT && tokens.length <= MAX_TOKEN_COUNT && endOffset <= MAX_END_OFFSET;
}

/** Returns those of `sentences`, which are of one message, that events are read from. */
export function limitSentences(sentences) {
  return sentences.every(isWithinLimits) ? sentences : sentences.filter(isWithinLimits);
}

/** Returns the latest `messages` that together have at most MAX_CHAT_CLAUSE_COUNT clauses to read. */
export function limitMessages(messages) {
  let clauseCount = 0;
  for (let index = messages.length - 1; index >= 0; index--) {
    const { sentences, clauses } = messages[index];
    const isShort = clauses.length <= MAX_SHORT_MESSAGE_CLAUSE_COUNT;
    clauseCount += (isShort ? clauses : flatMapArray(limitSentences(sentences), (sentence) => sentence.clauses)).length;
    if (clauseCount > MAX_CHAT_CLAUSE_COUNT) return messages.slice(index + 1);
  }
  return messages;
}
