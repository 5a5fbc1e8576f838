import { HOUR_MS, MINUTE_MS } from '../text/time.js';

const MAX_CONTINUATION_DELAY_MS = 5 * MINUTE_MS;
const MAX_CONTEXT_AGE_MS = 6 * HOUR_MS;
const MAX_CONTEXT_MESSAGE_COUNT = 5;
const MAX_CONTEXT_SENTENCE_COUNT = 8;

/** Tells whether `later` continues `earlier`: one sender splitting a thought over several messages. */
export function isContinuation(earlier, later) {
  return earlier.sender === later.sender && later.timeMs - earlier.timeMs <= MAX_CONTINUATION_DELAY_MS;
}

/** Returns the messages of the conversation that leads up to `message`, nearest first. */
export function listPrecedingMessages(chat, message) {
  return chat.messages
    .slice(Math.max(message.index - MAX_CONTEXT_MESSAGE_COUNT, 0), message.index)
    .filter((earlier) => message.timeMs - earlier.timeMs <= MAX_CONTEXT_AGE_MS && earlier.kind === 'text')
    .reverse();
}

/** Returns the sentences that lead up to `sentence`, nearest first. */
export function listPrecedingSentences(chat, { message, index }) {
  const ownSentences = message.sentences.slice(Math.max(index - MAX_CONTEXT_SENTENCE_COUNT, 0), index).reverse();
  const earlierSentences = listPrecedingMessages(chat, message).flatMap((earlier) =>
    earlier.sentences.slice(-MAX_CONTEXT_SENTENCE_COUNT).reverse(),
  );
  return [...ownSentences, ...earlierSentences].slice(0, MAX_CONTEXT_SENTENCE_COUNT);
}

/** Returns how far `message` is from the last message about `todo`, in messages plus hours. */
export function measureDistance(todo, message) {
  return message.index - todo.lastMessage.index + (message.timeMs - todo.lastMessage.timeMs) / HOUR_MS / 2;
}
