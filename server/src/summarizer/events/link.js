import { countDaysBetween, DAYS_PER_WEEK, getDate } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { isSameConversation } from './conversation.js';
import { MIN_EVENT_SCORE } from './evidence.js';
import { hasOtherConcept, sharesConcept } from './concepts.js';
import { isFromOrganizer, mayChangeDay, mayChangeTime } from './authority.js';
import { isOnEventDay, readTime, resolveNear } from './schedule.js';

const MIN_LINK_SCORE = 3;
const MAX_IMMINENT_DAYS = 3;

/** The evidence for and against a mention being about a known event. */
const LINK_WEIGHTS = {
  sharesConcept: 3,
  sharesModifier: 2,
  sharesPlace: 1,
  hasOtherConcept: -2,
  hasOtherModifier: -1.5,
  isSameDay: 3,
  // This keeps next month's committee meeting apart from this month's.
  isOtherDay: -6,
  isSameTime: 1,
  isOtherTime: -1,
  namesOldDay: 3,
  reschedulesToNearbyDay: 3,
  changesImminentEvent: 1,
  isInConversation: 1,
  isUnnamedFollowUp: 2,
  isChangedByOrganizer: 2,
  // Chatter that looks a little like an event must not attract the updates of a real one.
  isDoubtfulEvent: -1.5,
};

function compareNames(mention, event) {
  const hasTerm = (term) => mention.sentences.some((sentence) => sentence.terms.includes(term));
  const eventModifiers = event.name?.modifierTerms ?? event.mentions[0].anchor.terms;
  const sharesModifier = eventModifiers.some(hasTerm);
  return {
    sharesConcept: sharesConcept(mention, event),
    sharesModifier,
    sharesPlace: event.place?.terms.some(hasTerm) ?? false,
    hasOtherConcept: hasOtherConcept(mention, event),
    hasOtherModifier:
      !sharesModifier &&
      eventModifiers.length > 0 &&
      mention.name?.modifierTerms.length > 0 &&
      !mention.keyword?.isBackground,
  };
}

function compareSchedules(mention, event, isNamed) {
  const { message, act, day, time } = mention;
  const mayDiffer = mayChangeDay(mention, event);
  const isOnDay = day !== null && isOnEventDay(mention, event);
  const hasBothTimes = time !== null && event.time !== null && !event.endDate;
  const isSameTime = hasBothTimes && readTime(time, event.time).start === event.time.start;
  const isOldDay = (other) =>
    other !== day && other.hasDay && isOnEventDay({ day: other, date: getDate(other.value) }, event);
  return {
    // Many things happen during a trip of several days, and any week has a Friday.
    isSameDay: isOnDay && (isNamed || (!event.endDate && mention.date === event.date)),
    isOtherDay: day !== null && event.date !== null && !isOnDay && !mayDiffer,
    isSameTime,
    isOtherTime: hasBothTimes && !isSameTime && !mayChangeTime(mention, event),
    namesOldDay: message.dates.some((other) => (mayDiffer || other.isRejected) && isOldDay(other)),
    reschedulesToNearbyDay:
      day !== null &&
      event.date !== null &&
      mention.passageCues.has('rescheduling') &&
      Math.abs(countDaysBetween(event.date, resolveNear(mention, event.date))) <= DAYS_PER_WEEK,
    changesImminentEvent:
      (act === 'change' || mention.passageCues.has('obstacle')) &&
      event.date !== null &&
      countDaysBetween(message.sentAt, event.date) <= MAX_IMMINENT_DAYS,
  };
}

function scoreLink(mention, event) {
  const { message, act, keyword, day } = mention;
  const names = compareNames(mention, event);
  const lastMessage = event.mentions.at(-1).message;
  // Two passages of one message are about two events, unless the first has just called one off.
  const isInConversation = lastMessage === message ? event.isCancelled : isSameConversation(lastMessage, message);
  const isUnnamed = !keyword || keyword.isBackground;
  const isUpdate =
    act === 'change' || act === 'cancellation' || (act === 'statement' && mention.passageCues.has('obstacle'));
  const context = {
    isInConversation,
    isUnnamedFollowUp:
      isUnnamed && isInConversation && (isUpdate || !day || !event.date || mayChangeDay(mention, event)),
    isChangedByOrganizer: isUpdate && isFromOrganizer(mention, event),
    isDoubtfulEvent: isUpdate && event.score < MIN_EVENT_SCORE,
  };
  const schedules = compareSchedules(mention, event, names.sharesConcept || names.sharesModifier);
  return [names, schedules, context].reduce((score, features) => score + sumWeights(LINK_WEIGHTS, features), 0);
}

/** Returns the one of `events` that `mention` is about, or null. On a tie, the earlier in `events` wins. */
export function findLinkedEvent(mention, events) {
  return findBest(events, (event) => scoreLink(mention, event), MIN_LINK_SCORE);
}
