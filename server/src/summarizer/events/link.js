import { countDaysBetween, DAYS_PER_WEEK, getDate, getMinuteOfDay } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { isCalledOff } from './acts.js';
import { isFromOrganizer, mayChangeDay, mayChangeTime } from './authority.js';
import { hasOtherConcept, isGeneric, sharesConcept } from './concepts.js';
import { isSameConversation } from './conversation.js';
import { MIN_EVENT_SCORE } from './evidence.js';
import { isDailyHours, isDayOff } from './kinds.js';
import { isOnEventDay, readTime, resolveNear } from './schedule.js';

const MIN_LINK_SCORE = 3;
const MAX_IMMINENT_DAYS = 3;
const MAX_USUAL_MOVE_MINUTES = 120;
const MAX_CONVERSATION_EVENT_COUNT = 3;

/** The evidence for and against a mention being about a known event. */
const LINK_WEIGHTS = {
  sharesConcept: 3,
  sharesHeadNoun: 1,
  sharesModifier: 2,
  sharesPlace: 1,
  hasOtherConcept: -2,
  hasOtherModifier: -1.5,

  isSameDay: 3,
  // This keeps next month's committee meeting apart from this month's.
  isOtherDay: -8,
  namesOldDay: 3,
  movesToNearbyDay: 3,
  isSameTime: 1,
  isOtherTime: -1,
  namesOldTime: 2,
  movesToNearbyTime: 1,

  isInConversation: 1,
  isUnnamedFollowUp: 2,
  isUpdateByOrganizer: 2,
  isUpdateOfOnlyEvent: 1,
  isUpdateWithSharedTerm: 1.5,
  isUpdateOfImminentEvent: 1,
  // Chatter that looks a little like an event must not attract the updates of a real one.
  isUpdateOfDoubtfulEvent: -1.5,
};

function isUpdate({ act, passageCues, day, time, responders }) {
  if (act === 'proposal') return !day && time !== null && responders.accepting.length > 0;
  if (act === 'statement' && time && passageCues.has('start')) return !day || day.kind === 'relative';
  if (act === 'statement') return passageCues.has('obstacle') || passageCues.has('relocation');
  return act === 'change' || isCalledOff(act);
}

function isBackedByOrganizer(mention, event) {
  return (
    isFromOrganizer(mention, event) ||
    Boolean(mention.responders?.accepting.some((sender) => event.organizers.has(sender)))
  );
}

function isInConversation({ message }, event) {
  const lastMessage = event.mentions.at(-1).message;
  // Two passages of one message are about two events, unless the first has just called one off.
  return lastMessage === message ? event.isCancelled : isSameConversation(lastMessage, message);
}

const getModifierTerms = (event) => event.name?.modifierTerms ?? event.mentions[0].anchor.terms;

function sharesModifier({ terms, keyword }, event) {
  const headTerm = event.name && keyword?.clause.tokens[keyword.start].term;
  return getModifierTerms(event).some((term) => term !== headTerm && terms.includes(term));
}

function compareNames(mention, event) {
  const { terms, name, keyword } = mention;
  const hasSharedModifier = sharesModifier(mention, event);
  const hasOwnModifier = name?.modifierTerms.length > 0 && !keyword?.isBackground;
  return {
    sharesConcept: sharesConcept(mention, event),
    sharesHeadNoun: keyword !== null && keyword.concept === event.keyword?.concept,
    sharesModifier: hasSharedModifier,
    sharesPlace: event.place?.terms.some((term) => terms.includes(term)),
    hasOtherConcept: hasOtherConcept(mention, event),
    hasOtherModifier: hasOwnModifier && getModifierTerms(event).length > 0 && !hasSharedModifier,
  };
}

function compareDays(mention, event, isNamed) {
  if (!event.date) return null;
  const mayDiffer = mayChangeDay(mention, event);
  const isOldDay = (day) => (mayDiffer || day.isRejected) && isOnEventDay({ day, date: getDate(day.value) }, event);
  const namesOldDay = mention.otherDays.some(isOldDay);
  if (!mention.day) return { namesOldDay, isOtherDay: mention.isDateOpen && !mayDiffer && mention.act === 'statement' };

  const isOnDay = isOnEventDay(mention, event);
  const dayDistance = Math.abs(countDaysBetween(event.date, resolveNear(mention, event.date)));
  return {
    namesOldDay,
    // Many things happen during a trip of several days, and any week has a Friday.
    isSameDay: isOnDay && (isNamed || (!event.endDate && mention.date === event.date)),
    isOtherDay: !isOnDay && !mayDiffer,
    movesToNearbyDay: mention.passageCues.has('rescheduling') && dayDistance <= DAYS_PER_WEEK,
  };
}

function compareTimes(mention, event) {
  const { time, message } = mention;
  if (!time || !event.time || (event.endDate && mention.act !== 'change')) return null;
  const countMinutesApart = (date) => Math.abs(readTime(date, event).start - event.time.start);
  const isOldTime = (date) => date !== time && date.kind === 'time' && countMinutesApart(date) === 0;
  const distance = countMinutesApart(time);
  return {
    isSameTime: distance === 0,
    isOtherTime: distance > 0 && !mayChangeTime(mention, event),
    namesOldTime: isUpdate(mention) && message.dates.some(isOldTime),
    movesToNearbyTime: mention.act === 'change' && !mention.day && distance <= MAX_USUAL_MOVE_MINUTES,
  };
}

function describeConversation(mention, event) {
  if (!isInConversation(mention, event)) return null;
  const { keyword, day } = mention;
  const hasCompatibleDay = isUpdate(mention) || !day || !event.date || mayChangeDay(mention, event);
  return { isInConversation: true, isUnnamedFollowUp: isGeneric(keyword) && hasCompatibleDay };
}

function describeUpdate(mention, event, isOnlyEvent) {
  if (!isUpdate(mention)) return null;
  const { sentAt } = mention.message;
  return {
    isUpdateByOrganizer: isBackedByOrganizer(mention, event),
    isUpdateOfOnlyEvent:
      isOnlyEvent && isGeneric(mention.keyword) && (mention.act !== 'statement' || mention.cues.has('start')),
    isUpdateWithSharedTerm: event.mentions[0].anchor.terms.some((term) => mention.terms.includes(term)),
    isUpdateOfImminentEvent: event.date !== null && countDaysBetween(sentAt, event.date) <= MAX_IMMINENT_DAYS,
    isUpdateOfDoubtfulEvent: event.score < MIN_EVENT_SCORE,
  };
}

function scoreLink(mention, event, isOnlyEvent) {
  const names = compareNames(mention, event);
  return sumWeights(LINK_WEIGHTS, {
    names,
    days: compareDays(mention, event, names.sharesConcept || names.sharesModifier),
    times: compareTimes(mention, event),
    conversation: describeConversation(mention, event),
    update: describeUpdate(mention, event, isOnlyEvent),
  });
}

function findLikeliestEvent(mention, events) {
  return findBest(events, (event) => scoreLink(mention, event, events.length === 1), MIN_LINK_SCORE);
}

/** Anyone's update can identify an event by its old day or time, or by moving it a few days. */
function hasNearbyDate({ message, day, passageCues }, { date, time }) {
  const maxDistance = day && passageCues.has('rescheduling') ? DAYS_PER_WEEK : 0;
  return message.dates.some(({ value, hasDay }) =>
    hasDay
      ? date !== null && Math.abs(countDaysBetween(date, value)) <= maxDistance
      : getMinuteOfDay(value) === time?.start,
  );
}

/** Returns the open events that `mention` has a name, a day, a conversation or an organizer in common with. */
function listRelatedEvents(mention, openEvents) {
  // "We finish at 12 tomorrow" is about the day itself, not about a test on that day.
  if (isDailyHours(mention.keyword) && !mention.cues.has('start')) {
    return openEvents.events.filter(({ keyword }) => isDailyHours(keyword) || isDayOff(keyword));
  }
  const isUpdateMention = isUpdate(mention);
  const namedEvents = openEvents.listNamedEvents(mention);
  return openEvents.events.filter(
    (event, index) =>
      namedEvents.includes(event) ||
      (mention.date !== null && mention.date === event.date) ||
      (index < MAX_CONVERSATION_EVENT_COUNT && isInConversation(mention, event)) ||
      (isUpdateMention && (isBackedByOrganizer(mention, event) || hasNearbyDate(mention, event))),
  );
}

/** Returns the one of `openEvents` that `mention` is about, or null. On a tie, the one mentioned last wins. */
export function findLinkedEvent(mention, openEvents) {
  if (!mention.isEventCard) return findLikeliestEvent(mention, listRelatedEvents(mention, openEvents));
  const { events } = openEvents;
  // Two cards are two events. A cancellation notice has no day, and repeats the name of its card.
  const getCardName = (event) => event.mentions.find(({ isEventCard }) => isEventCard)?.name.text;
  const cardEvent = mention.day ? null : events.find((event) => getCardName(event) === mention.name.text);
  const typedEvents = events.filter((event) => !getCardName(event) && (mention.day || sharesConcept(mention, event)));
  return cardEvent ?? findLikeliestEvent(mention, typedEvents);
}
