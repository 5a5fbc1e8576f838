import { QUESTION_TYPES } from '../questions/cues.js';
import { matchPhraseAt } from '../text/phrases.js';
import { HOUR_MS } from '../text/time.js';
import { findReplyCues } from './cues.js';

const MAX_CONVERSATION_MESSAGES = 10;
/** Long enough for an evening's question to be answered the next morning. */
const MAX_CONVERSATION_DELAY_MS = 16 * HOUR_MS;
const MAX_REPLY_COUNT = 5;

export function isSameConversation(earlierMessage, laterMessage) {
  return (
    laterMessage.index - earlierMessage.index <= MAX_CONVERSATION_MESSAGES &&
    laterMessage.timeMs - earlierMessage.timeMs <= MAX_CONVERSATION_DELAY_MS
  );
}

/** Returns `{ type, hasSubject }` for the question that another member asked right before `message`, or null. */
export function findPrecedingQuestion({ index, sender }, chat) {
  const previous = index > 0 ? chat.messages[index - 1] : null;
  const sentence = previous?.sentences.at(-1);
  if (!sentence?.isQuestion || previous.sender === sender) return null;
  return { type: matchPhraseAt(sentence.tokens, 0, QUESTION_TYPES)?.label, hasSubject: sentence.terms.length > 0 };
}

/** Tells whether `message` follows a bare "Where?". */
export function isAnswerAboutPlace(message, chat) {
  const question = findPrecedingQuestion(message, chat);
  return question?.type === 'place' && !question.hasSubject;
}

/** Returns `{ accepting, objecting }`: the members who agree or object right after `message`. */
export function findResponders(message, chat) {
  const responders = { accepting: [], objecting: [] };
  for (const reply of chat.messages.slice(message.index + 1, message.index + 1 + MAX_REPLY_COUNT)) {
    if (reply.sender === message.sender || !isSameConversation(message, reply)) continue;
    const cues = findReplyCues(reply.tokens);
    if (cues.has('objection')) responders.objecting.push(reply.sender);
    else if (cues.has('agreement')) responders.accepting.push(reply.sender);
  }
  return responders;
}

/** Returns the earlier messages of the conversation that `message` belongs to. */
export function listPrecedingMessages(message, chat) {
  return chat.messages
    .slice(Math.max(message.index - MAX_CONVERSATION_MESSAGES, 0), message.index)
    .filter((earlierMessage) => isSameConversation(earlierMessage, message));
}
