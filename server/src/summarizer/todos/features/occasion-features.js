import { DAY_MS } from '../../text/time.js';
import { isImminent } from '../occasions.js';

const MAX_FOLLOWING_MESSAGE_COUNT = 12;

const isSoonAfter = (earlier, { index, timeMs }) =>
  index > earlier.index && index - earlier.index <= MAX_FOLLOWING_MESSAGE_COUNT && timeMs - earlier.timeMs <= DAY_MS;

/** Returns how the dates in and around a task agree with `occasion`. */
function compareStatedDates(occasion, statedDates) {
  const ownDates = statedDates.filter(({ position, date }) => position === 'source' && date.kind !== 'time');
  const isOccasionDay = ({ day }) => day === occasion.day || occasion.formerDays.includes(day);
  return {
    hasSameStatedDay: statedDates.some(isOccasionDay),
    hasOtherStatedDay: !ownDates.every(isOccasionDay),
    hasOwnDeadline: ownDates.some(({ date }) => date.isDeadline),
  };
}

/** Returns the features of the hypothesis that `todo` is for the event of an OccasionReference, and due on its day. */
export function getOccasionFeatures(context, todo, reference, { statedDates, occasions, namedOccasions }) {
  const { occasion, isNamedInPassage, isNamedBefore, isNamedNearby, statedWeekday } = reference;
  const { message, acts } = todo;
  const { type, action } = todo.mainAct;
  const announcement = context.chat.messages[occasion.messageIndexes[0]];
  return {
    // The task
    isOccasion: true,
    occasionVerb: action.category,
    noun: action.nounKind,
    isOnSite: todo.isOnSite,
    actType: type,
    isUnassigned: !todo.assignee && todo.isCalledFor,
    isRescheduled: todo.reschedule !== null,
    // The event
    category: occasion.category,
    suppliedCategory: ['food', 'supply'].includes(action.nounKind) && (occasion.category ?? 'none'),
    isMultiDay: occasion.isMultiDay,
    isPartOfOther: occasions.some(
      (other) => other.isMultiDay && other.dayNumber < occasion.dayNumber && other.lastDay >= occasion.day,
    ),
    isAnnouncedBySender: announcement.sender === message.sender,
    logDaysAhead: Math.log1p(occasion.dayNumber - message.dayNumber) / 2,
    // Whether the task refers to the event
    isReferredTo: todo.refersToOccasion,
    isNamedInObject: acts.some((act) => act.action.terms.includes(occasion.mainTerm)),
    namesOtherOccasion: namedOccasions.some(
      (other) => other.dayNumber !== occasion.dayNumber && !occasion.terms.has(other.mainTerm),
    ),
    isNamedInPassage,
    isNamedBefore,
    isNamedNearby,
    // Where the two are in the chat
    isInSameMessage: occasion.messageIndexes.includes(message.index),
    isNearest: occasion === occasions[0],
    followsEventMessage: occasion.messageIndexes.some((index) => isSoonAfter(context.chat.messages[index], message)),
    prominence: Math.log1p(context.chat.termIndex.countMessages(occasion.mainTerm)) / 2,
    logNoticeDays: Math.log1p(Math.max(occasion.dayNumber - announcement.dayNumber, 0)) / 2,
    isAnnouncedLater: occasion.messageIndexes[0] > message.index,
    isActiveOnTheDay: isImminent(occasion, todo.lastMessage),
    isActiveAfterwards: occasion.dayNumber < todo.lastMessage.dayNumber,
    hasStatedWeekday: statedWeekday !== null,
    dates: statedDates.length > 0 && compareStatedDates(occasion, statedDates),
  };
}
