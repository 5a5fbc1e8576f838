import { countDaysBetween, DAYS_PER_WEEK, getDate, getMinuteOfDay, parseDayNumber } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { haveCommonValue } from './arrays.js';
import { isFromOrganizer, mayChangeDay, mayChangeTime } from './authority.js';
import { hasOtherConcept, isGeneric, sharesConcept } from './concepts.js';
import { isSameConversation } from './conversation.js';
import { CUE, hasCue } from './cues.js';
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

function isBackedByOrganizer(mention, event) {
  return (
    isFromOrganizer(mention, event) ||
    (mention.responders !== null && haveCommonValue(mention.responders.accepting, event.organizers))
  );
}

function isInConversation({ message }, { lastMessage, isCancelled }) {
  // Two passages of one message are about two events, unless the first has just called one off.
  return lastMessage === message ? isCancelled : isSameConversation(lastMessage, message);
}

const getModifierTerms = (event) => event.name?.modifierTerms ?? event.mentions[0].anchor.terms;

function sharesModifier({ terms, keyword }, event) {
  const headTerm = event.name && keyword?.clause.tokens[keyword.start].term;
  return getModifierTerms(event).some((term) => term !== headTerm && terms.includes(term));
}

function compareNames(mention, event) {
  const { terms, name, keyword } = mention;
  const hasSharedConcept = sharesConcept(mention, event);
  const hasSharedModifier = sharesModifier(mention, event);
  const hasOwnModifier = name !== null && name.modifierTerms.length > 0 && !keyword?.isBackground;
  return {
    sharesConcept: hasSharedConcept,
    sharesHeadNoun: keyword !== null && keyword.concept === event.keyword?.concept,
    sharesModifier: hasSharedModifier,
    sharesPlace: event.place !== null && haveCommonValue(event.place.terms, terms),
    hasOtherConcept: !hasSharedConcept && hasOtherConcept(mention, event),
    hasOtherModifier: hasOwnModifier && !hasSharedModifier && getModifierTerms(event).length > 0,
  };
}

function namesOldDay(mention, event) {
  const isOldDay = (day) =>
    isOnEventDay({ day, date: getDate(day.value), time: null, moveDirection: null, act: 'statement' }, event) &&
    (day.isRejected || mayChangeDay(mention, event));
  return mention.otherDays.some(isOldDay);
}

function compareDays(mention, event, isNamed) {
  const { day, date, act, isDateOpen, passageCues } = mention;
  if (!event.date) return null;
  const isOnDay = day !== null && isOnEventDay(mention, event);
  const isMove = day !== null && hasCue(passageCues, CUE.rescheduling);
  return {
    namesOldDay: mention.otherDays.length > 0 && namesOldDay(mention, event),
    // Many things happen during a trip of several days, and any week has a Friday.
    isSameDay: isOnDay && (isNamed || (!event.endDate && date === event.date)),
    isOtherDay: (day ? !isOnDay : isDateOpen && act === 'statement') && !mayChangeDay(mention, event),
    movesToNearbyDay:
      isMove && Math.abs(countDaysBetween(event.date, resolveNear(mention, event.date))) <= DAYS_PER_WEEK,
  };
}

const countMinutesApart = (time, event) => Math.abs(readTime(time, event).start - event.time.start);

function compareTimes(mention, event) {
  const { time, day, act, message, isUpdate } = mention;
  if (!time || !event.time || (event.endDate && act !== 'change')) return null;
  const isOldTime = (date) => date !== time && date.kind === 'time' && countMinutesApart(date, event) === 0;
  const distance = countMinutesApart(time, event);
  return {
    isSameTime: distance === 0,
    isOtherTime: distance > 0 && !mayChangeTime(mention, event),
    namesOldTime: isUpdate && message.dates.some(isOldTime),
    movesToNearbyTime: act === 'change' && !day && distance <= MAX_USUAL_MOVE_MINUTES,
  };
}

function describeConversation(mention, event) {
  if (!isInConversation(mention, event)) return null;
  const { keyword, day, isUpdate } = mention;
  const isUnnamedFollowUp = isGeneric(keyword) && (isUpdate || !day || !event.date || mayChangeDay(mention, event));
  return { isInConversation: true, isUnnamedFollowUp };
}

function describeUpdate(mention, event, isOnlyEvent) {
  const { keyword, act, cues, terms, message } = mention;
  return {
    isUpdateByOrganizer: isBackedByOrganizer(mention, event),
    isUpdateOfOnlyEvent: isOnlyEvent && isGeneric(keyword) && (act !== 'statement' || hasCue(cues, CUE.start)),
    isUpdateWithSharedTerm: haveCommonValue(event.mentions[0].anchor.terms, terms),
    isUpdateOfImminentEvent: event.date !== null && parseDayNumber(event.date) - message.dayNumber <= MAX_IMMINENT_DAYS,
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
    update: mention.isUpdate ? describeUpdate(mention, event, isOnlyEvent) : null,
  });
}

function findLikeliestEvent(mention, events) {
  return findBest(events, (event) => scoreLink(mention, event, events.length === 1), MIN_LINK_SCORE);
}

/** Anyone's update can identify an event by its old day or time, or by moving it a few days. */
function hasNearbyDate({ message, day, passageCues }, { date, time }) {
  const isMove = day !== null && hasCue(passageCues, CUE.rescheduling);
  return message.dates.some(({ value, hasDay }) => {
    if (!hasDay) return time !== null && getMinuteOfDay(value) === time.start;
    return (
      date !== null && (isMove ? Math.abs(countDaysBetween(date, value)) <= DAYS_PER_WEEK : value.startsWith(date))
    );
  });
}

/** Returns the open events that `mention` has a name, a day, a conversation or an organizer in common with. */
function listRelatedEvents(mention, openEvents) {
  // "We finish at 12 tomorrow" is about the day itself, not about a test on that day.
  if (isDailyHours(mention.keyword) && !hasCue(mention.cues, CUE.start)) {
    return openEvents.events.filter(({ keyword }) => isDailyHours(keyword) || isDayOff(keyword));
  }
  const { date, isUpdate } = mention;
  const namedEvents = openEvents.listNamedEvents(mention);
  return openEvents.events.filter(
    (event, index) =>
      (namedEvents.length > 0 && namedEvents.includes(event)) ||
      (date !== null && date === event.date) ||
      (index < MAX_CONVERSATION_EVENT_COUNT && isInConversation(mention, event)) ||
      (isUpdate && (isBackedByOrganizer(mention, event) || hasNearbyDate(mention, event))),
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
