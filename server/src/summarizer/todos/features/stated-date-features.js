import { isSameLine } from '../../text/spans.js';

/** Returns the features of the hypothesis that a StatedDate is the due date of `todo`. */
export function getStatedDateFeatures({ turns }, todo, statedDate, { statedDates, occasions }) {
  const { day, date, sentence, source, position, distance, isInOwnAct, isInOtherAct } = statedDate;
  const { message } = sentence;
  const { markers } = turns[message.index];
  const isBorrowed = position !== 'source' && position !== 'after';
  const conflictingDates = statedDates.filter((other) => other.day !== day && other.position === 'source');
  return {
    position,
    distance: Math.log1p(distance),
    isBareDate: position === 'after' && sentence.terms.length <= 1,
    hasRivalInOwnAct: !isInOwnAct && conflictingDates.some((other) => other.isInOwnAct),
    isOnlyTime: date.kind === 'time',
    isInOwnAct,
    isInOtherAct,
    isSameLine: position !== 'source' && isSameLine(source, sentence),
    isDeadline: date.isDeadline && !isBorrowed,
    isBorrowedDeadline: date.isDeadline && isBorrowed,
    isDeadlineOfSameThing: date.isDeadline && isBorrowed && sentence.terms.some((term) => todo.terms.has(term)),
    isByAssignee: message.sender === todo.assignee,
    isInFollowUp: message.index > todo.message.index,
    isExcuse: message.sender !== todo.assignee && (markers.refusal || markers.excuse),
    hasRivalDeadline: !date.isDeadline && conflictingDates.some((other) => other.date.isDeadline),
    hasLaterDayInFollowUp:
      message !== todo.message && statedDates.some((other) => other.sentence.message === message && other.day > day),
    isReferredTo: isBorrowed && todo.refersToOccasion,
    isEventDay: occasions.some((occasion) => occasion.day === day),
    isBorrowedOnSite: isBorrowed && todo.isOnSite,
  };
}
