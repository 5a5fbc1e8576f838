// Reads a request to move an event ("can you move the meeting to Friday?") and the replies that grant it.
import { isConjunctionAt } from '../acts/enumeration.js';
import { getTime } from '../dates/wall-clock.js';
import * as en from '../languages/en/event-cues.js';
import * as he from '../languages/he/event-cues.js';
import { compileBilingualPhrases, findPhrase, hasPhrase, removePhrases } from '../text/phrases.js';
import { hasQuestion } from '../text/spans.js';
import { listFollowingMessages } from './conversation.js';
import { isNegation } from './cues.js';
import { findReplyCues, isBareReply } from './replies.js';
import { findObject } from './verb-objects.js';

const MOVE_REQUESTS = compileBilingualPhrases(en.MOVE_REQUESTS, he.MOVE_REQUESTS, { allowPrefixes: true });
const MOVE_HEDGES = compileBilingualPhrases(en.MOVE_HEDGES, he.MOVE_HEDGES);
const MOVE_RETRACTIONS = compileBilingualPhrases(en.MOVE_RETRACTIONS, he.MOVE_RETRACTIONS);
/** How many members other than the organizer must accept a request. */
const MIN_ACCEPTANCE_COUNT = 2;

const marksTarget = ({ normalized }) =>
  en.MOVE_TARGET_MARKERS.includes(normalized) || normalized.startsWith(he.MOVE_TARGET_PREFIX);

/** Matches "I don't think we need to move" and "we probably need to move", but not "I can't come and we need to move". */
export function hedgesMoveRequest({ clauses }) {
  return clauses.some(({ tokens }) => {
    const verb = findPhrase(tokens, MOVE_REQUESTS);
    if (!verb) return false;
    const conjunctionIndex = tokens.findLastIndex((_, index) => index <= verb.start && isConjunctionAt(tokens, index));
    const leadingTokens = tokens.slice(0, verb.start);
    return leadingTokens.slice(conjunctionIndex + 1).some(isNegation) || hasPhrase(leadingTokens, MOVE_HEDGES);
  });
}

export const statesMoveRequest = ({ tokens }) => hasPhrase(tokens, MOVE_REQUESTS);

/** Tells whether the writer of a request in `anchor` opens their next message with "never mind". */
export function retractsMoveRequest(anchor, chat) {
  if (!statesMoveRequest(anchor)) return false;
  const { message } = anchor;
  const next = listFollowingMessages(message, chat).find(({ sender }) => sender === message.sender);
  return next?.clauses.length > 0 && removePhrases(next.clauses[0].tokens, MOVE_RETRACTIONS).length === 0;
}

/** Matches "we need to move the meeting to Friday", but not "we need to move the chairs before the meeting". */
export function asksToMoveEvent({ anchor, keywords }) {
  if (keywords.length === 0 || !statesMoveRequest(anchor)) return false;
  return anchor.clauses.some((clause) => {
    const verb = findPhrase(clause.tokens, MOVE_REQUESTS);
    if (!verb) return false;
    const isSubject = (keyword) => keyword.clause === clause && keyword.end === verb.start;
    const moved = keywords.find(isSubject) ?? findObject(clause, verb, keywords);
    if (!moved || moved.isBackground) return false;
    const rest = clause.tokens.slice(Math.max(moved.end, verb.end));
    return (isSubject(moved) ? rest.slice(0, 1) : rest).some(marksTarget);
  });
}

/** Returns the bare replies to the request in `message`, up to the first message that a reply could also be to. */
function listAnswers({ message, day, time, chat }) {
  const isRequestedDate = ({ hasDay, dayNumber, value }) =>
    hasDay ? dayNumber === day?.dayNumber : !time || getTime(value) === getTime(time.value);
  const answers = [];
  for (const other of listFollowingMessages(message, chat)) {
    const isReason = other.sender === message.sender && !hasQuestion(other);
    if (isReason) continue;
    if (!other.dates.every(isRequestedDate)) break;
    if (isBareReply(other)) answers.push(other);
    else if (other.dates.length === 0) break;
  }
  return answers;
}

/**
 * Tells whether the request of `mention` holds: `organizer` accepts it or does it, several others accept it, or it is
 * the organizer's own and someone does it.
 */
export function isMoveGranted(mention, organizer) {
  const { objecting } = mention.responders;
  if (objecting.includes(organizer)) return false;
  const isOwnRequest = mention.message.sender === organizer;
  const accepting = new Set();
  for (const { sender, tokens } of listAnswers(mention)) {
    const { agreement, completion } = findReplyCues(tokens);
    if (sender === organizer ? agreement || completion : isOwnRequest && completion) return true;
    if (agreement) accepting.add(sender);
  }
  return accepting.size >= MIN_ACCEPTANCE_COUNT && objecting.length === 0;
}
