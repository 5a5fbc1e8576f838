import { BROUGHT_NOUN_KINDS } from '../../acts/task-nouns.js';
import { findLowerBound } from '../../text/collections.js';
import { DAY_MS } from '../../text/time.js';
import { isImminent } from '../occasions.js';

const MAX_FOLLOWING_MESSAGE_COUNT = 12;

/** Tells whether `message` comes soon after one about `occasion`. */
function followsEventMessage({ messages }, { messageIndexes }, { index, timeMs }) {
  const earlierCount = findLowerBound(messageIndexes, index);
  if (earlierCount === 0) return false;
  const earlierIndex = messageIndexes[earlierCount - 1];
  return index - earlierIndex <= MAX_FOLLOWING_MESSAGE_COUNT && timeMs - messages[earlierIndex].timeMs <= DAY_MS;
}

/** Adds how the dates in and around a task agree with `occasion`. */
function addDateFeatures(sum, { dayNumber, formerDayNumbers }, statedDates) {
  let hasSameStatedDay = false;
  let hasOtherStatedDay = false;
  let hasOwnDeadline = false;
  for (const { position, date } of statedDates) {
    const isSameDay = date.dayNumber === dayNumber || formerDayNumbers.includes(date.dayNumber);
    const isOwnDate = position === 'source' && date.kind !== 'time';
    hasSameStatedDay ||= isSameDay;
    hasOtherStatedDay ||= isOwnDate && !isSameDay;
    hasOwnDeadline ||= isOwnDate && date.isDeadline;
  }
  sum.addIf(sum.weights.hasSameStatedDay, hasSameStatedDay);
  sum.addIf(sum.weights.hasOtherStatedDay, hasOtherStatedDay);
  sum.addIf(sum.weights.hasOwnDeadline, hasOwnDeadline);
}

/** Adds the features of the hypothesis that `todo` is for the event of an OccasionReference, and due on its day. */
export function addOccasionFeatures(sum, { chat }, todo, reference, { statedDates, namedOccasions }) {
  const { weights } = sum;
  const { occasion } = reference;
  const { announcement, category, dayNumber, mainTerm } = occasion;
  const { message, lastMessage } = todo;
  const { type, action } = todo.mainAct;
  // The task
  sum.addIf(weights.isOccasion, true);
  sum.addCategory(weights.occasionVerb, action.category);
  sum.addCategory(weights.noun, action.nounKind);
  sum.addIf(weights.isOnSite, todo.isOnSite);
  sum.addCategory(weights.actType, type);
  sum.addIf(weights.isUnassigned, !todo.assignee && todo.isCalledFor);
  sum.addIf(weights.isRescheduled, todo.reschedule !== null);
  // The event
  sum.addCategory(weights.category, category);
  if (BROUGHT_NOUN_KINDS.includes(action.nounKind)) sum.addCategory(weights.suppliedCategory, category ?? 'none');
  sum.addIf(weights.isMultiDay, occasion.isMultiDay);
  sum.addIf(weights.isAnnouncedBySender, announcement.sender === message.sender);
  sum.add(weights.logDaysAhead, Math.log1p(dayNumber - message.dayNumber) / 2);
  // Whether the task refers to the event
  sum.addIf(weights.isReferredTo, todo.refersToOccasion);
  if (namedOccasions.length > 0) {
    const isInObject = (act) => act.action.terms.includes(mainTerm);
    const isOther = (other) => other.dayNumber !== dayNumber && !occasion.terms.has(other.mainTerm);
    sum.addIf(weights.isNamedInObject, todo.acts.some(isInObject));
    sum.addIf(weights.namesOtherOccasion, namedOccasions.some(isOther));
  }
  sum.addIf(weights.isNamedInPassage, reference.isNamedInPassage);
  sum.addIf(weights.isNamedBefore, reference.isNamedBefore);
  sum.addIf(weights.isNamedNearby, reference.isNamedNearby);
  // Where the two are in the chat
  sum.addIf(weights.isInSameMessage, occasion.messageIndexes.includes(message.index));
  sum.addIf(weights.isNearest, reference.isNearest);
  sum.addIf(weights.followsEventMessage, followsEventMessage(chat, occasion, message));
  sum.add(weights.prominence, Math.log1p(chat.termIndex.countMessages(mainTerm)) / 2);
  sum.add(weights.logNoticeDays, Math.log1p(Math.max(dayNumber - announcement.dayNumber, 0)) / 2);
  sum.addIf(weights.isAnnouncedLater, announcement.index > message.index);
  sum.addIf(weights.isActiveOnTheDay, isImminent(occasion, lastMessage));
  sum.addIf(weights.isActiveAfterwards, dayNumber < lastMessage.dayNumber);
  sum.addIf(weights.hasStatedWeekday, reference.statedWeekday !== null);
  addDateFeatures(sum, occasion, statedDates);
}
