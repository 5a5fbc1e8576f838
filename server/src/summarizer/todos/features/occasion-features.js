import { BROUGHT_NOUN_KINDS } from '../../acts/task-nouns.js';
import { findLowerBound } from '../../text/collections.js';
import { DAY_MS } from '../../text/time.js';
import { isImminent, isNamedBefore, isOnDay, isOwnDay } from '../occasions.js';

const MAX_FOLLOWING_MESSAGE_COUNT = 12;
const NEARBY_MESSAGE_COUNT = 10;

/** Tells whether `message` comes soon after one about `occasion`. */
function followsEventMessage({ messages }, { messageIndexes }, { index, timeMs }) {
  const earlierCount = findLowerBound(messageIndexes, index);
  if (earlierCount === 0) return false;
  const earlierIndex = messageIndexes[earlierCount - 1];
  return index - earlierIndex <= MAX_FOLLOWING_MESSAGE_COUNT && timeMs - messages[earlierIndex].timeMs <= DAY_MS;
}

/** Adds how the dates in and around a task agree with `occasion`. */
function addDateFeatures(sum, occasion, statedDates) {
  const { weights } = sum;
  const ownDates = statedDates.filter(isOwnDay);
  const isOccasionDay = ({ date }) => isOnDay(occasion, date);
  const isDeadline = ({ date }) => date.isDeadline;
  sum.addIf(weights.hasSameStatedDay, statedDates.some(isOccasionDay));
  sum.addIf(weights.hasOtherStatedDay, !ownDates.every(isOccasionDay));
  sum.addIf(weights.hasOwnDeadline, ownDates.some(isDeadline));
}

/** Adds where the chat names `occasion`. */
function addNameFeatures(sum, context, { message, acts }, occasion, namedOccasions) {
  const { weights } = sum;
  const { dayNumber, terms, mainTerm } = occasion;
  const isInObject = (act) => act.action.terms.includes(mainTerm);
  const isOther = (other) => other.dayNumber !== dayNumber && !terms.has(other.mainTerm);
  const startIndex = message.index - NEARBY_MESSAGE_COUNT;
  const endIndex = message.index + NEARBY_MESSAGE_COUNT;
  sum.addIf(weights.isNamedInObject, namedOccasions.length > 0 && acts.some(isInObject));
  sum.addIf(weights.namesOtherOccasion, namedOccasions.length > 0 && namedOccasions.some(isOther));
  sum.addIf(weights.isNamedBefore, isNamedBefore(context, occasion, message));
  sum.addIf(weights.isNamedNearby, context.chat.termIndex.hasMessage(mainTerm, startIndex, endIndex));
}

/** Adds the features of the hypothesis that `todo` is for the event of a DueDateOption, and due on its day. */
export function addOccasionFeatures(sum, context, todo, { occasion, reference }, { statedDates, namedOccasions }) {
  const { weights } = sum;
  const { announcement, category, dayNumber } = occasion;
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
  sum.addIf(weights.isNamedInPassage, reference.isNamedInPassage);
  addNameFeatures(sum, context, todo, occasion, namedOccasions);
  // Where the two are in the chat
  sum.addIf(weights.isNearest, reference.isNearest);
  sum.addIf(weights.followsEventMessage, followsEventMessage(context.chat, occasion, message));
  sum.add(weights.logNoticeDays, Math.log1p(Math.max(dayNumber - announcement.dayNumber, 0)) / 2);
  sum.addIf(weights.isAnnouncedLater, announcement.index > message.index);
  sum.addIf(weights.isActiveOnTheDay, isImminent(occasion, lastMessage));
  sum.addIf(weights.hasStatedWeekday, reference.hasStatedWeekday);
  if (statedDates.length > 0) addDateFeatures(sum, occasion, statedDates);
}
