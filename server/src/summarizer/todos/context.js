import { HOUR_MS, MINUTE_MS } from '../text/time.js';

const MAX_CONTINUATION_DELAY_MS = 5 * MINUTE_MS;
const MAX_CONVERSATION_GAP_MS = 6 * HOUR_MS;
const MAX_TURN_COUNT = 5;
const MAX_SENTENCE_COUNT = 8;

/** Tells whether `later` continues `earlier`: one sender splitting a thought over several messages. */
export function isContinuation(earlier, later) {
  return earlier.sender === later.sender && later.timeMs - earlier.timeMs <= MAX_CONTINUATION_DELAY_MS;
}

function keepSameConversation(turns, message) {
  return turns.filter(
    (turn) => turn.utterances.length > 0 && Math.abs(turn.message.timeMs - message.timeMs) <= MAX_CONVERSATION_GAP_MS,
  );
}

/** Returns the turns of the conversation that leads up to `message`, nearest first. */
export function listPrecedingTurns({ turns }, message) {
  return keepSameConversation(
    turns.slice(Math.max(message.index - MAX_TURN_COUNT, 0), message.index),
    message,
  ).reverse();
}

/** Returns the turns of the conversation after `message`, nearest first. */
export function listFollowingTurns({ turns }, message) {
  return keepSameConversation(turns.slice(message.index + 1, message.index + MAX_TURN_COUNT), message);
}

/** Returns the sentences that lead up to a sentence, nearest first. */
export function listPrecedingSentences(context, { message, index }) {
  const sentences = message.sentences.slice(Math.max(index - MAX_SENTENCE_COUNT, 0), index).reverse();
  for (const turn of listPrecedingTurns(context, message))
    sentences.push(...turn.message.sentences.slice(-MAX_SENTENCE_COUNT).reverse());
  return sentences.slice(0, MAX_SENTENCE_COUNT);
}

/** Returns the sentences with which the sender of a sentence goes on, nearest first. */
export function listFollowingSentences(context, { message, index }) {
  const sentences = message.sentences.slice(index + 1, index + 1 + MAX_SENTENCE_COUNT);
  for (const turn of listFollowingTurns(context, message)) {
    if (isContinuation(message, turn.message)) sentences.push(...turn.message.sentences.slice(0, MAX_SENTENCE_COUNT));
  }
  return sentences.slice(0, MAX_SENTENCE_COUNT);
}

/** Tells whether the sender of `turn` takes on something. */
export function isOffer({ markers, acts }) {
  return markers.has('acceptance') || acts.some(({ type, form }) => type === 'commitment' && form !== 'tersePlan');
}

/** Returns whom a "you" without a name means: the previous speaker if they answer, or else whoever agrees at once. */
export function findImpliedAddressee(context, { type, subject, form, isForEveryone, turn: { message } }) {
  if (type !== 'request' || subject !== 'listener' || (isForEveryone && message.language === 'en')) return null;
  const isByOther = (turn) => turn.message.sender !== message.sender;
  const previousSpeaker = listPrecedingTurns(context, message).find(isByOther)?.message.sender;
  const agrees = (reply) => reply.markers.has('assent') || isOffer(reply);
  const replies = listFollowingTurns(context, message).filter(isByOther);
  const answer = replies.find(
    (reply) => reply.message.sender === previousSpeaker && (agrees(reply) || form === 'favor'),
  );
  return (answer ?? (replies[0]?.markers.has('assent') ? replies[0] : null))?.message.sender ?? null;
}
