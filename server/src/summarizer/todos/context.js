import { HOUR_MS, MINUTE_MS } from '../text/time.js';

const MAX_CONTINUATION_DELAY_MS = 5 * MINUTE_MS;
const MAX_SHORT_CHAT_LENGTH = 50;
const MAX_CONVERSATION_GAP_MS = 6 * HOUR_MS;
const PRECEDING_TURN_COUNT = 5;
const FOLLOWING_TURN_COUNT = 4;
const MAX_SENTENCE_COUNT = 8;
/** Among so few members, a bare "buy milk" is meant for one of them. */
const MAX_PRIVATE_CHAT_SIZE = 3;

/** Tells whether `later` continues `earlier`: one sender splitting a thought over several messages. */
export function isContinuation(earlier, later) {
  return earlier.senderIndex === later.senderIndex && later.timeMs - earlier.timeMs <= MAX_CONTINUATION_DELAY_MS;
}

/** Returns the turns of the conversation around `message` in one direction (`step` is 1 or -1), nearest first. */
function listNeighbours(turns, message, step, count) {
  const neighbours = [];
  for (let offset = 1; offset <= count; offset++) {
    const index = message.index + step * offset;
    if (
      index < 0 ||
      index >= turns.length ||
      Math.abs(turns[index].message.timeMs - message.timeMs) > MAX_CONVERSATION_GAP_MS
    )
      break;
    if (turns[index].utterances.length > 0) neighbours.push(turns[index]);
  }
  return neighbours;
}

/** The result is cached, and must not be modified. */
export function listPrecedingTurns({ turns }, message) {
  return (turns[message.index].precedingTurns ??= listNeighbours(turns, message, -1, PRECEDING_TURN_COUNT));
}

/** The result is cached, and must not be modified. */
export function listFollowingTurns({ turns }, message) {
  return (turns[message.index].followingTurns ??= listNeighbours(turns, message, 1, FOLLOWING_TURN_COUNT));
}

function addSentencesBefore(sentences, { sentences: earlier }, endIndex, maxCount) {
  for (let index = endIndex - 1; index >= 0 && sentences.length < maxCount; index--) sentences.push(earlier[index]);
}

function addSentencesFrom(sentences, { sentences: later }, startIndex) {
  for (let index = startIndex; index < later.length && sentences.length < MAX_SENTENCE_COUNT; index++)
    sentences.push(later[index]);
}

/** Returns the sentences that lead up to a sentence, nearest first. */
export function listPrecedingSentences(context, { message, index }, maxCount = MAX_SENTENCE_COUNT) {
  const sentences = [];
  addSentencesBefore(sentences, message, index, maxCount);
  for (const { message: earlier } of listPrecedingTurns(context, message))
    addSentencesBefore(sentences, earlier, earlier.sentences.length, maxCount);
  return sentences;
}

/** Returns the sentences with which the sender of a sentence goes on, nearest first. */
export function listFollowingSentences(context, { message, index }) {
  const sentences = [];
  addSentencesFrom(sentences, message, index + 1);
  for (const { message: later } of listFollowingTurns(context, message)) {
    if (isContinuation(message, later)) addSentencesFrom(sentences, later, 0);
  }
  return sentences;
}

const isFirmCommitment = ({ type, form }) => type === 'commitment' && form !== 'tersePlan';

/** Tells whether the sender of `turn` takes on something. */
export function isOffer({ markers, acts }) {
  return markers.acceptance || acts.some(isFirmCommitment);
}

/** Returns whom a "you" without a name means: the previous speaker if they answer, or else whoever agrees at once. */
export function findImpliedAddressee(context, { type, subject, form, isForEveryone, turn: { message } }) {
  const hasListener =
    subject === 'listener' ||
    (form === 'imperative' && message.language === 'en' && context.chat.members.count <= MAX_PRIVATE_CHAT_SIZE);
  if (type !== 'request' || !hasListener || (isForEveryone && message.language === 'en')) return null;
  const isByOther = (turn) => turn.message.sender !== message.sender;
  const previousSpeaker = listPrecedingTurns(context, message).find(isByOther)?.message.sender;
  const isAgreement = (reply) => reply.markers.assent || isOffer(reply);
  const replies = listFollowingTurns(context, message).filter(isByOther);
  const answer = replies.find(
    (reply) => reply.message.sender === previousSpeaker && (isAgreement(reply) || form === 'favor'),
  );
  return (answer ?? (replies[0]?.markers.assent ? replies[0] : null))?.message.sender ?? null;
}

/** Tells whether the message after `message` is thanks from `sender`. */
export function isThankedBy(context, message, sender) {
  const [next] = listFollowingTurns(context, message);
  return next?.message.sender === sender && sender !== message.sender && next.markers.thanks;
}

/** A short chat has no room for the replies and reports that the model expects, so wording counts for more. */
export const isShortChat = ({ turns }) => turns.length <= MAX_SHORT_CHAT_LENGTH;
