import { getDate } from '../dates/wall-clock.js';
import { QUESTION_TYPES } from '../questions/cues.js';
import { matchPhraseAt } from '../text/phrases.js';
import { HOUR_MS } from '../text/time.js';
import { asksAboutPlans, findReplyCues } from './cues.js';

const MAX_CONVERSATION_MESSAGES = 10;
/** Long enough for an evening's question to be answered the next morning. */
const MAX_CONVERSATION_DELAY_MS = 16 * HOUR_MS;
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
  const previous = index > 0 ? chat.messages[index - 1] : null;
  const sentence = previous?.sentences.at(-1);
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

function listFollowingMessages(message, chat) {
  return chat.messages
    .slice(message.index + 1, message.index + 1 + MAX_REPLY_COUNT)
    .filter((laterMessage) => isSameConversation(message, laterMessage));
}

/** Returns `{ sender, cues }` for each message that another member writes right after `message`. */
function listReplies(message, chat) {
  return listFollowingMessages(message, chat)
    .filter(({ sender }) => sender !== message.sender)
    .map(({ sender, tokens }) => ({ sender, cues: findReplyCues(tokens) }));
}

/** Returns `{ accepting, objecting, isAccepted }`: who agrees or objects right after `message`, and the outcome. */
export function findResponders(message, chat) {
  const accepting = [];
  const objecting = [];
  for (const { sender, cues } of listReplies(message, chat)) {
    if (cues.has('objection')) objecting.push(sender);
    else if (cues.has('agreement')) accepting.push(sender);
  }
  // One acceptance is enough if the proposer takes it as settled: "Great".
  const isAcknowledged = ({ sender, tokens }) => sender === message.sender && findReplyCues(tokens).has('agreement');
  const isSupported =
    accepting.length > 1 ||
    (accepting.length === 1 && listFollowingMessages(message, chat).slice(1).some(isAcknowledged));
  return { accepting, objecting, isAccepted: isSupported && objecting.length === 0 };
}

/** Matches an answer to "What's everyone up to?", and a `message` to which the others reply "enjoy!". */
export function isSmallTalk(message, chat) {
  const isInquiry = (earlier) => earlier.sender !== message.sender && asksAboutPlans(earlier);
  return (
    listPrecedingMessages(message, chat, MAX_REPLY_COUNT).some(isInquiry) ||
    listReplies(message, chat).some(({ cues }) => cues.has('wish'))
  );
}

/** Tells whether another member named the date of `day` just before `message`. */
export function repeatsDay(day, message, chat) {
  return listPrecedingMessages(message, chat, MAX_CONFLICT_DISTANCE).some(
    ({ sender, dates }) =>
      sender !== message.sender && dates.some(({ value }) => getDate(value) === getDate(day.value)),
  );
}

/** Returns the earlier messages of the conversation that `message` belongs to. */
export function listPrecedingMessages(message, { messages }, maxCount = MAX_CONVERSATION_MESSAGES) {
  let start = Math.max(message.index - maxCount, 0);
  while (!isSameConversation(messages[start], message)) start++;
  return messages.slice(start, message.index);
}
