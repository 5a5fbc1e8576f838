import { QUESTION_TYPES } from '../questions/cues.js';
import { getLast } from '../text/collections.js';
import { matchPhraseAt } from '../text/phrases.js';
import { DAY_MS, HOUR_MS } from '../text/time.js';
import { asksAboutPlans } from './cues.js';
import { findReplyCues } from './replies.js';

const MAX_CONVERSATION_MESSAGES = 10;
/** Long enough for an evening's question to be answered the next morning. */
const MAX_CONVERSATION_DELAY_MS = 16 * HOUR_MS;
const MAX_LOOKBACK_MESSAGE_COUNT = 60;
const MAX_LOOKBACK_MS = 14 * DAY_MS;
const MAX_REPLY_COUNT = 5;
const MAX_CONFLICT_DISTANCE = 3;

export function isSameConversation(earlierMessage, laterMessage) {
  return (
    laterMessage.index - earlierMessage.index <= MAX_CONVERSATION_MESSAGES &&
    laterMessage.timeMs - earlierMessage.timeMs <= MAX_CONVERSATION_DELAY_MS
  );
}

/** Returns `{ type, terms }` for the question that another member asked right before `message`, or null. */
export function findPrecedingQuestion({ index, sender }, chat) {
  if (index === 0) return null;
  const previous = chat.messages[index - 1];
  const sentence = getLast(previous.sentences);
  if (!sentence?.isQuestion || previous.sender === sender) return null;
  return { type: matchPhraseAt(sentence.tokens, 0, QUESTION_TYPES)?.label, terms: sentence.terms };
}

/** Returns 'time' if `message` follows a question about one, 'place' if it follows a bare "Where?", or else null. */
export function findAskedDetail(message, chat) {
  const question = findPrecedingQuestion(message, chat);
  return question?.type === 'time' || (question?.type === 'place' && question.terms.length === 0)
    ? question.type
    : null;
}

/** Returns the messages that may be replies to `message`. */
export function listFollowingMessages(message, { messages }) {
  let end = Math.min(message.index + 1 + MAX_REPLY_COUNT, messages.length);
  while (!isSameConversation(message, messages[end - 1])) end--;
  return messages.slice(message.index + 1, end);
}

/** Returns `{ accepting, objecting, isAccepted }`: who agrees or objects right after `message`, and the outcome. */
export function findResponders(message, chat) {
  const accepting = [];
  const objecting = [];
  // One acceptance is enough if the proposer takes it as settled: "Great".
  let isAcknowledged = false;
  for (const { index, sender, tokens } of listFollowingMessages(message, chat)) {
    const cues = findReplyCues(tokens);
    if (sender === message.sender) isAcknowledged ||= index > message.index + 1 && cues.agreement;
    else if (cues.objection) objecting.push(sender);
    else if (cues.agreement) accepting.push(sender);
  }
  const isAccepted = accepting.length > (isAcknowledged ? 0 : 1) && objecting.length === 0;
  return { accepting, objecting, isAccepted };
}

/** Matches an answer to "What's everyone up to?", and a `message` to which the others reply "enjoy!". */
export function isSmallTalk(message, chat) {
  const isInquiry = (earlier) => earlier.sender !== message.sender && asksAboutPlans(earlier);
  const isWish = ({ sender, tokens }) => sender !== message.sender && findReplyCues(tokens).wish;
  return (
    findPrecedingMessage(message, chat, isInquiry, MAX_REPLY_COUNT) !== null ||
    listFollowingMessages(message, chat).some(isWish)
  );
}

/** Tells whether another member named the date of `day` just before `message`. */
export function repeatsDay({ day, message, chat }) {
  const namesDate = ({ sender, dates }) =>
    sender !== message.sender && dates.some(({ dayNumber }) => dayNumber === day.dayNumber);
  return findPrecedingMessage(message, chat, namesDate, MAX_CONFLICT_DISTANCE) !== null;
}

/** Returns the earlier messages of the conversation that `message` belongs to. */
export function listPrecedingMessages(message, { messages }) {
  let start = Math.max(message.index - MAX_CONVERSATION_MESSAGES, 0);
  while (!isSameConversation(messages[start], message)) start++;
  return messages.slice(start, message.index);
}

/** Returns the latest of the `maxCount` messages before `message` in its conversation that `isMatch`, or null. */
export function findPrecedingMessage(message, { messages }, isMatch, maxCount = MAX_CONVERSATION_MESSAGES) {
  const firstIndex = Math.max(message.index - maxCount, 0);
  for (let index = message.index - 1; index >= firstIndex && isSameConversation(messages[index], message); index--) {
    if (isMatch(messages[index])) return messages[index];
  }
  return null;
}

/** Returns the index of the first message that is recent enough to tell what `message` is about. */
export function findLookbackStart({ index, timeMs }, { messages }) {
  let start = Math.max(index - MAX_LOOKBACK_MESSAGE_COUNT, 0);
  while (timeMs - messages[start].timeMs > MAX_LOOKBACK_MS) start++;
  return start;
}

/** Returns `message` and the recent ones before it. */
export function listEarlierMessages(message, chat) {
  return chat.messages.slice(findLookbackStart(message, chat), message.index + 1);
}
