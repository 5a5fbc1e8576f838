import { getWeekday } from '../../dates/wall-clock.js';
import { getDayNumber } from '../../text/time.js';
import { listPrecedingTurns } from '../context.js';
import { DISCUSSION_LENGTH, measureOccasionDistance } from '../occasions.js';
import { getMainAct, isOnSite, refersToOccasion } from '../todo.js';

const NEARBY_MESSAGE_COUNT = 10;
const SURROUNDING_MESSAGE_COUNT = 75;

const isBareWeekday = (date) => !date.isDeadline && (date.kind === 'weekday' || date.kind === 'period');

/** Returns the features of the hypothesis that `todo` is for `occasion`, and is due on its day. */
export function getOccasionFeatures(context, todo, occasion, { statedDates, occasions }) {
  const { message, acts } = todo;
  const { form, action } = getMainAct(todo);
  const isNamedIn = (terms) => terms.some((term) => occasion.terms.has(term));
  const ownDates = statedDates.filter(({ position, date }) => position === 'source' && date.kind !== 'time');
  const distance = measureOccasionDistance(occasion, message);
  const mentions = context.chat.termIndex.findMessages(
    occasion.mainTerm,
    message.index - SURROUNDING_MESSAGE_COUNT,
    message.index + SURROUNDING_MESSAGE_COUNT,
  );
  const daysAfterLastMessage = occasion.dayNumber - getDayNumber(todo.lastMessage.timeMs);
  return {
    // The task
    isOccasion: true,
    occasionVerb: action.category,
    noun: action.nounKind,
    isOnSite: isOnSite(todo),
    isListEntry: form === 'listEntry',
    isUnassigned: !todo.assignee && todo.history.has('called'),
    isPostponed: todo.postponement !== null,
    // The event
    category: occasion.category,
    isMultiDay: occasion.lastDay > occasion.day,
    isPartOfOther: occasions.some((other) => other.day < occasion.day && other.lastDay >= occasion.day),
    isNext: occasions.every((other) => other.dayNumber >= occasion.dayNumber),
    logDaysAhead: Math.log1p(occasion.dayNumber - getDayNumber(message.timeMs)) / 2,
    logMentionCount: Math.log1p(mentions.length) / 2,
    // Whether the task refers to the event
    isReferredTo: refersToOccasion(todo),
    isNamedInTask: acts.some(({ utterance }) => isNamedIn(utterance.terms)),
    isNamedInPassage: acts.some(
      ({ utterance, heading }) => isNamedIn(utterance.passageTerms) || heading.some(({ terms }) => isNamedIn(terms)),
    ),
    isNamedInMessage: acts.some(({ turn }) => isNamedIn(turn.terms)),
    isNamedBefore: listPrecedingTurns(context, message).some(({ terms }) => isNamedIn(terms)),
    isNamedNearby: mentions.some(({ index }) => Math.abs(index - message.index) <= NEARBY_MESSAGE_COUNT),
    // Where the two are in the chat
    logMessageCount: Math.log1p(distance) / 2,
    isUnderDiscussion: distance <= DISCUSSION_LENGTH,
    isNearest: occasion === occasions[0],
    isAnnouncedLater: occasion.messageIndexes[0] > message.index,
    isActiveOnTheDay: daysAfterLastMessage === 0 || daysAfterLastMessage === 1,
    isActiveAfterwards: daysAfterLastMessage < 0,
    isDoneEarly: todo.status === 'done' && daysAfterLastMessage > 2,
    // The dates that the task states itself
    hasStatedDay: ownDates.some(({ day }) => occasion.statedDays.has(day)),
    hasOtherStatedDay: ownDates.some(({ day }) => !occasion.statedDays.has(day)),
    hasStatedWeekday: ownDates.some(
      ({ date }) => isBareWeekday(date) && getWeekday(date.value) === getWeekday(occasion.day),
    ),
    hasOwnDeadline: ownDates.some(({ date }) => date.isDeadline),
  };
}
