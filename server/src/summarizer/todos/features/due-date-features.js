import { countDaysBetween, getDate, getWeekday } from '../../dates/wall-clock.js';
import { listPrecedingTurns } from '../context.js';
import { getMainAct } from '../todo.js';

const ON_SITE_CATEGORIES = ['bring', 'transport', 'prepare', 'handle', 'other', 'unlisted'];
const ON_SITE_NOUN_KINDS = ['food', 'supply'];

/** Tells whether `todo` is the kind of task that is done at an event, unlike a booking or a payment. */
function isOnSite(todo) {
  const { category, nounKind } = getMainAct(todo).action;
  return ON_SITE_CATEGORIES.includes(category) || ON_SITE_NOUN_KINDS.includes(nounKind);
}

function refersToOccasion(todo) {
  return todo.acts.some(({ utterance: { markers } }) => markers.includes('occasion') || markers.includes('dayBefore'));
}

/** Returns the features of the hypothesis that a StatedDate is the due date of `todo`. */
export function getStatedDateFeatures({ turns }, todo, statedDate, { statedDates, occasions }) {
  const { day, date, sentence, source, position, distance, isInOwnAct, isInOtherAct } = statedDate;
  const { message } = sentence;
  const { markers } = turns[message.index];
  const isBorrowed = position !== 'source' && position !== 'after';
  const rivals = statedDates.filter((other) => other.day !== day && other.position === 'source');
  return {
    position,
    distance: Math.log1p(distance),
    isPostponement: sentence === todo.postponement,
    isBareDate: position === 'after' && sentence.terms.length <= 1,
    hasRivalInOwnAct: !isInOwnAct && rivals.some((other) => other.isInOwnAct),
    isOnlyTime: date.kind === 'time',
    isInOwnAct,
    isInOtherAct,
    isSameLine:
      position !== 'source' &&
      source.message === message &&
      source.tokens[0].lineIndex === sentence.tokens[0].lineIndex,
    isDeadline: date.isDeadline && !isBorrowed,
    isBorrowedDeadline: date.isDeadline && isBorrowed,
    isByAssignee: message.sender === todo.assignee,
    isByRequester: message.sender === todo.message.sender,
    isInFollowUp: message.index > todo.message.index,
    isExcuse: message.sender !== todo.assignee && (markers.has('refusal') || markers.has('excuse')),
    isSendingDay: day === getDate(message.sentAt) && !isInOwnAct,
    hasRival: rivals.length > 0,
    hasRivalDeadline: !date.isDeadline && rivals.some((other) => other.date.isDeadline),
    hasLaterDayInFollowUp:
      message !== todo.message && statedDates.some((other) => other.sentence.message === message && other.day > day),
    isReferredTo: isBorrowed && refersToOccasion(todo),
    isEventDay: occasions.some((occasion) => occasion.day === day),
    isBorrowedOnSite: isBorrowed && isOnSite(todo),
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
  const ownDates = statedDates.filter((option) => option.position === 'source' && option.date.kind !== 'time');
  const distance = measureDistance(occasion, message);
  const mentions = context.chat.termIndex.findMessages(occasion.mainTerm, message.index - 75, message.index + 75);
  const daysFromLastMessage = countDaysBetween(todo.lastMessage.sentAt, occasion.day);
  return {
    isOccasion: true,
    occasionVerb: act.action.category,
    noun: act.action.nounKind,
    category: occasion.category,
    isOnSite: isOnSite(todo),
    isMultiDay: occasion.lastDay > occasion.day,
    isPartOfOther: occasions.some((other) => other.day < occasion.day && other.lastDay >= occasion.day),
    isReferredTo: refersToOccasion(todo),
    isUnderDiscussion: distance <= 15,
    isUnassigned: !todo.assignee && todo.history.has('called'),
    isListEntry: act.form === 'listEntry',
    isNamedInTask: todo.acts.some((other) => namesOccasion(other.action.clause.sentence)),
    isNamedInMessage: todo.acts.some((other) => namesOccasion(other.turn)),
    isNamedInPassage: todo.acts.some(
      ({ utterance, heading }) => namesOccasion({ terms: utterance.passageTerms }) || heading.some(namesOccasion),
    ),
    isNamedNearby: mentions.some(({ index }) => Math.abs(index - message.index) <= 10),
    logMentionCount: Math.log1p(mentions.length) / 2,
    isNamedBefore: listPrecedingTurns(context, message).some(namesOccasion),
    logMessageCount: Math.log1p(distance) / 2,
    isNearest: occasions.every((other) => measureDistance(other, message) >= distance),
    isNext: occasions.every((other) => other.day >= occasion.day),
    isAnnouncedLater: occasion.messageIndexes[0] > message.index,
    logDaysAhead: Math.log1p(countDaysBetween(message.sentAt, occasion.day)) / 2,
    hasStatedDay: ownDates.some((option) => occasion.statedDays.has(option.day)),
    hasOtherStatedDay: ownDates.some((option) => !occasion.statedDays.has(option.day)),
    hasStatedWeekday: ownDates.some(
      ({ date }) =>
        !date.isDeadline &&
        ['weekday', 'period'].includes(date.kind) &&
        getWeekday(date.value) === getWeekday(occasion.day),
    ),
    hasOwnDeadline: ownDates.some((option) => option.date.isDeadline),
    isActiveOnTheDay: daysFromLastMessage === 0 || daysFromLastMessage === 1,
    isPostponed: todo.postponement !== null,
    isActiveAfterwards: daysFromLastMessage < 0,
    isDoneEarly: todo.status === 'done' && daysFromLastMessage > 2,
  };
}
