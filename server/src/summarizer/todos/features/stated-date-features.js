import { isSameLine } from '../../text/spans.js';

/** Adds the features that compare a StatedDate with the other `statedDates` of `todo`. */
function addRivalFeatures(sum, todo, { date, sentence: { message }, isInOwnAct }, statedDates) {
  const { weights } = sum;
  const rivals = statedDates.filter((other) => other.position === 'source' && other.date.dayNumber !== date.dayNumber);
  const isLaterDay = (other) => other.sentence.message === message && other.date.dayNumber > date.dayNumber;
  sum.addIf(weights.hasRivalInOwnAct, !isInOwnAct && rivals.some((other) => other.isInOwnAct));
  sum.addIf(weights.hasRivalDeadline, !date.isDeadline && rivals.some((other) => other.date.isDeadline));
  sum.addIf(weights.hasLaterDayInFollowUp, message !== todo.message && statedDates.some(isLaterDay));
}

/** Adds the features of the hypothesis that `statedDate`, one of `statedDates`, is the due date of `todo`. */
export function addStatedDateFeatures(sum, { turns, occasions }, todo, statedDate, statedDates) {
  const { weights } = sum;
  const { date, sentence, source, position, distance, isInOwnAct, isInOtherAct } = statedDate;
  const { message } = sentence;
  const { markers } = turns[message.index];
  const isBorrowed = position !== 'source' && position !== 'after';
  const isByAssignee = message.sender === todo.assignee;
  const isOnSameDay = (occasion) => occasion.dayNumber === date.dayNumber;
  sum.addCategory(weights.position, position);
  sum.add(weights.distance, Math.log1p(distance));
  sum.addIf(weights.isBareDate, position === 'after' && sentence.terms.length <= 1);
  sum.addIf(weights.isOnlyTime, date.kind === 'time');
  sum.addIf(weights.isInOwnAct, isInOwnAct);
  sum.addIf(weights.isInOtherAct, isInOtherAct);
  sum.addIf(weights.isSameLine, position !== 'source' && isSameLine(source, sentence));
  sum.addIf(weights.isDeadline, date.isDeadline && !isBorrowed);
  sum.addIf(weights.isBorrowedDeadline, date.isDeadline && isBorrowed);
  sum.addIf(weights.isDeadlineOfSameThing, date.isDeadline && isBorrowed && todo.terms.hasAny(sentence.terms));
  sum.addIf(weights.isByAssignee, isByAssignee);
  sum.addIf(weights.isInFollowUp, message.index > todo.message.index);
  sum.addIf(weights.isExcuse, !isByAssignee && (markers.refusal || markers.excuse));
  sum.addIf(weights.isReferredTo, isBorrowed && todo.refersToOccasion);
  sum.addIf(weights.isEventDay, occasions.listUpcoming(todo.message).some(isOnSameDay));
  sum.addIf(weights.isBorrowedOnSite, isBorrowed && todo.isOnSite);
  if (statedDates.length > 1) addRivalFeatures(sum, todo, statedDate, statedDates);
}
