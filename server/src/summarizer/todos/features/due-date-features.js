import { countDaysBetween, getDate } from '../../dates/wall-clock.js';
import { listPrecedingTurns } from '../context.js';
import { getMainAct } from '../todo-store.js';

const isWithin = (date, span) => date.startOffset < span.endOffset && date.endOffset > span.startOffset;

/** Returns the features of the hypothesis that a date in or near the sources of `todo` is its due date. */
export function getStatedDateFeatures({ turns }, todo, option, { statedDates, occasions }) {
  const { day, date, sentence, source, position, distance } = option;
  const { message } = sentence;
  const { markers, acts } = turns[message.index];
  const isInClause = ({ action }) => action.clause.message === message && isWithin(date, action.clause);
  const isInOwnAct = todo.acts.some(isInClause);
  const isReport = todo.status === 'done' && message.index >= todo.lastMessage.index;
  const rivals = statedDates.filter((other) => other.day !== day && other.position === 'source');
  const laterRivals = rivals.filter(
    (other) =>
      other.sentence.message.index > message.index &&
      !(todo.status === 'done' && other.sentence.message === todo.lastMessage),
  );
  return {
    position,
    distance: Math.log1p(distance),
    kind: date.kind,
    isInOwnAct,
    isInOtherAct: !isInOwnAct && acts.some((act) => act.score > -1 && isInClause(act)),
    isSameLine:
      position !== 'source' &&
      source.message === message &&
      source.tokens[0].lineIndex === sentence.tokens[0].lineIndex,
    isDeadline: date.isDeadline,
    isByAssignee: message.sender === todo.assignee,
    isByRequester: message.sender === todo.message.sender,
    isInFollowUp: message.index > todo.message.index && !isReport,
    isReport,
    isExcuse: markers.has('refusal') || markers.has('excuse'),
    isExtension: message !== todo.message && (markers.has('extension') || markers.has('incomplete')),
    isSendingDay: day === getDate(message.sentAt),
    isSuperseded: laterRivals.length > 0,
    isSupersededByDeadline: laterRivals.some((other) => other.date.isDeadline),
    hasRival: rivals.length > 0,
    hasRivalDeadline: !date.isDeadline && rivals.some((other) => other.date.isDeadline),
    hasLaterDayInMessage: statedDates.some((other) => other.sentence.message === message && other.day > day),
    isReferredTo:
      position !== 'source' &&
      position !== 'after' &&
      todo.acts.some(({ utterance }) => utterance.markers.includes('occasion')),
    isEventDay: occasions.some((occasion) => occasion.day === day),
    isFormerEventDay:
      !date.isDeadline &&
      occasions.some(
        (occasion) =>
          occasion.day !== day && occasion.statedDays.has(day) && occasion.dateSentence?.message.index > message.index,
      ),
    borrowingVerb: position === 'source' ? null : getMainAct(todo).action.category,
  };
}

function measureDistance({ messageIndexes }, message) {
  return Math.min(
    ...messageIndexes.map((index) => (index <= message.index ? message.index - index : 2 * (index - message.index))),
  );
}

/** Returns the features of the hypothesis that `todo` is for `occasion`, and is due on its day. */
export function getOccasionFeatures(context, todo, occasion, { statedDates, occasions }) {
  const { message } = todo;
  const act = getMainAct(todo);
  const namesOccasion = ({ terms }) => terms.some((term) => occasion.terms.has(term));
  const ownDates = statedDates.filter((option) => option.position === 'source');
  const distance = measureDistance(occasion, message);
  const daysFromLastMessage = countDaysBetween(todo.lastMessage.sentAt, occasion.day);
  return {
    isOccasion: true,
    occasionVerb: act.action.category,
    noun: act.action.nounKind,
    category: occasion.category,
    isReferredTo: todo.acts.some(
      ({ utterance }) => utterance.markers.includes('occasion') || utterance.markers.includes('dayBefore'),
    ),
    isUnderDiscussion: distance <= 15,
    isListEntry: act.form === 'listEntry',
    isNamedInTask: todo.acts.some((other) => namesOccasion(other.action.clause.sentence)),
    isNamedInMessage: todo.acts.some((other) => namesOccasion(other.turn)),
    isNamedBefore: listPrecedingTurns(context, message).some(namesOccasion),
    logMessageCount: Math.log1p(distance) / 2,
    isNearest: occasions.every((other) => measureDistance(other, message) >= distance),
    isNext: occasions.every((other) => other.day >= occasion.day),
    isAnnouncedLater: occasion.messageIndexes[0] > message.index,
    logDaysAhead: Math.log1p(countDaysBetween(message.sentAt, occasion.day)) / 2,
    hasStatedDay: ownDates.some((option) => occasion.statedDays.has(option.day)),
    hasOtherStatedDay: ownDates.some((option) => !occasion.statedDays.has(option.day)),
    hasOwnDeadline: ownDates.some((option) => option.date.isDeadline),
    isActiveOnTheDay: daysFromLastMessage === 0 || daysFromLastMessage === 1,
    isActiveAfterwards: daysFromLastMessage < 0,
    isDoneEarly: todo.status === 'done' && daysFromLastMessage > 2,
  };
}
