import { getDayNumber } from '../../text/time.js';
import { findStatedWeekday, isImminent } from '../occasions.js';
import { getMainAct, isOnSite, refersToOccasion } from '../todo.js';

/** Returns the features of the hypothesis that `todo` is for the event of an OccasionReference, and due on its day. */
export function getOccasionFeatures(context, todo, reference, { statedDates, occasions }) {
  const { occasion, isNamedInPassage, isNamedBefore, isNamedNearby } = reference;
  const { message, acts } = todo;
  const { type, action } = getMainAct(todo);
  const ownDates = statedDates.filter(({ position, date }) => position === 'source' && date.kind !== 'time');
  const isOccasionDay = ({ day }) => day === occasion.day || occasion.formerDays.has(day);
  return {
    // The task
    isOccasion: true,
    occasionVerb: action.category,
    noun: action.nounKind,
    isOnSite: isOnSite(todo),
    actType: type,
    isUnassigned: !todo.assignee && todo.history.has('called'),
    isRescheduled: todo.reschedule !== null,
    // The event
    category: occasion.category,
    suppliedCategory: ['food', 'supply'].includes(action.nounKind) && (occasion.category ?? 'none'),
    isMultiDay: occasion.lastDay > occasion.day,
    isPartOfOther: occasions.some((other) => other.dayNumber < occasion.dayNumber && other.lastDay >= occasion.day),
    isLast: occasions.every((other) => other.dayNumber <= occasion.dayNumber),
    isAnnouncedBySender: context.chat.messages[occasion.messageIndexes[0]].sender === message.sender,
    logDaysAhead: Math.log1p(occasion.dayNumber - getDayNumber(message.timeMs)) / 2,
    // Whether the task refers to the event
    isReferredTo: refersToOccasion(todo),
    isNamedInObject: acts.some((act) => act.action.terms.includes(occasion.mainTerm)),
    namesOtherOccasion: occasions.some(
      (other) =>
        other.dayNumber !== occasion.dayNumber &&
        !occasion.terms.has(other.mainTerm) &&
        acts.some(({ turn }) => turn.terms.includes(other.mainTerm)),
    ),
    isNamedInPassage,
    isNamedBefore,
    isNamedNearby,
    // Where the two are in the chat
    isInSameMessage: occasion.messageIndexes.includes(message.index),
    isNearest: occasion === occasions[0],
    isAnnouncedLater: occasion.messageIndexes[0] > message.index,
    isActiveOnTheDay: isImminent(occasion, todo.lastMessage),
    isActiveAfterwards: occasion.dayNumber < getDayNumber(todo.lastMessage.timeMs),
    // The dates that the task states itself
    hasOtherStatedDay: !ownDates.every(isOccasionDay),
    hasStatedWeekday: findStatedWeekday(occasion, statedDates) !== undefined,
    hasOwnDeadline: ownDates.some(({ date }) => date.isDeadline),
  };
}
