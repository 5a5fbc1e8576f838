import { countDaysBetween, DAYS_PER_WEEK, getMinuteOfDay, parseDayNumber } from '../dates/wall-clock.js';
import { findBest, mapArray } from '../text/collections.js';
import { sharesTerm } from '../text/spans.js';
import { isFromOrganizer, mayChangeDay, mayChangeTime } from './authority.js';
import { hasOtherConcept, isGeneric, sharesConcept } from './concepts.js';
import { isSameConversation } from './conversation.js';
import { MIN_EVENT_SCORE } from './evidence.js';
import { isDailyHours, isDayOff } from './kinds.js';
import { countDaysMoved, isOnEventDay, readTime } from './schedule.js';

const MIN_LINK_SCORE = 3;
const MAX_IMMINENT_DAYS = 3;
const MAX_USUAL_MOVE_MINUTES = 120;
const MAX_CONVERSATION_EVENT_COUNT = 3;

/** The evidence for and against a mention being about a known event. */
const WEIGHTS = {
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
    (mention.responders !== null && mention.responders.accepting.some((sender) => event.organizers.includes(sender)))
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

function scoreNames(mention, event, hasSharedConcept, hasSharedModifier) {
  const { terms, name, keyword } = mention;
  const hasOwnModifier = name !== null && name.modifierTerms.length > 0 && !keyword?.isBackground;
  let score = 0;
  if (hasSharedConcept) score += WEIGHTS.sharesConcept;
  else if (hasOtherConcept(mention, event)) score += WEIGHTS.hasOtherConcept;
  if (hasSharedModifier) score += WEIGHTS.sharesModifier;
  else if (hasOwnModifier && getModifierTerms(event).length > 0) score += WEIGHTS.hasOtherModifier;
  if (keyword && keyword.concept === event.keyword?.concept) score += WEIGHTS.sharesHeadNoun;
  if (event.place && sharesTerm(event.place.terms, terms)) score += WEIGHTS.sharesPlace;
  return score;
}

function namesOldDay(mention, event) {
  const isOldDay = (day) =>
    isOnEventDay({ day, date: day.day, time: null, moveDirection: null, act: 'statement' }, event) &&
    (day.isRejected || mayChangeDay(mention, event));
  return mention.otherDays.some(isOldDay);
}

function scoreDays(mention, event, isOnDay, isNamed) {
  const { day, date, otherDays, passageCues } = mention;
  const isMove = day !== null && passageCues.rescheduling;
  let score = 0;
  if (otherDays.length > 0 && namesOldDay(mention, event)) score += WEIGHTS.namesOldDay;
  // Many things happen during a trip of several days, and any week has a Friday.
  if (isOnDay && (isNamed || (!event.endDate && date === event.date))) score += WEIGHTS.isSameDay;
  if (isMove && countDaysMoved(mention, event) <= DAYS_PER_WEEK) score += WEIGHTS.movesToNearbyDay;
  return score;
}

const countMinutesApart = (time, event) => Math.abs(readTime(time, event).start - event.time.start);

function scoreTimes(mention, event) {
  const { time, day, act, message, isUpdate } = mention;
  const isOldTime = (date) => date !== time && date.kind === 'time' && countMinutesApart(date, event) === 0;
  const distance = countMinutesApart(time, event);
  let score = 0;
  if (distance === 0) score += WEIGHTS.isSameTime;
  else if (!mayChangeTime(mention, event)) score += WEIGHTS.isOtherTime;
  if (isUpdate && message.dates.some(isOldTime)) score += WEIGHTS.namesOldTime;
  if (act === 'change' && !day && distance <= MAX_USUAL_MOVE_MINUTES) score += WEIGHTS.movesToNearbyTime;
  return score;
}

function scoreConversation(mention, event) {
  const { keyword, day, isUpdate } = mention;
  const isUnnamedFollowUp = isGeneric(keyword) && (isUpdate || !day || !event.date || mayChangeDay(mention, event));
  return WEIGHTS.isInConversation + (isUnnamedFollowUp ? WEIGHTS.isUnnamedFollowUp : 0);
}

function scoreUpdate(mention, event, isOnlyEvent) {
  const { keyword, act, cues, terms, message } = mention;
  const isImminent = event.date !== null && parseDayNumber(event.date) - message.dayNumber <= MAX_IMMINENT_DAYS;
  const isUnnamedUpdate = isGeneric(keyword) && (act !== 'statement' || cues.start);
  let score = 0;
  if (isBackedByOrganizer(mention, event)) score += WEIGHTS.isUpdateByOrganizer;
  if (isOnlyEvent && isUnnamedUpdate) score += WEIGHTS.isUpdateOfOnlyEvent;
  if (sharesTerm(event.mentions[0].anchor.terms, terms)) score += WEIGHTS.isUpdateWithSharedTerm;
  if (isImminent) score += WEIGHTS.isUpdateOfImminentEvent;
  if (event.score < MIN_EVENT_SCORE) score += WEIGHTS.isUpdateOfDoubtfulEvent;
  return score;
}

function scoreLink(mention, event, isOnlyEvent) {
  const { day, time, act, isDateOpen, isUpdate } = mention;
  const isOnDay = day !== null && isOnEventDay(mention, event);
  const hasOwnDay = event.date !== null && (day ? !isOnDay : isDateOpen && act === 'statement');
  let score = hasOwnDay && !mayChangeDay(mention, event) ? WEIGHTS.isOtherDay : 0;
  // Only the evidence of an update can outweigh that.
  if (score < 0 && !isUpdate) return score;
  const hasSharedConcept = sharesConcept(mention, event);
  const hasSharedModifier = sharesModifier(mention, event);
  score += scoreNames(mention, event, hasSharedConcept, hasSharedModifier);
  if (event.date) score += scoreDays(mention, event, isOnDay, hasSharedConcept || hasSharedModifier);
  if (time && event.time && (!event.endDate || act === 'change')) score += scoreTimes(mention, event);
  if (isInConversation(mention, event)) score += scoreConversation(mention, event);
  return isUpdate ? score + scoreUpdate(mention, event, isOnlyEvent) : score;
}

function findLikeliestEvent(mention, events) {
  return findBest(events, (event) => scoreLink(mention, event, events.length === 1), MIN_LINK_SCORE);
}

/** Anyone's update can identify an event by its old day or time, or by moving it a few days. */
function hasNearbyDate({ message, day, passageCues }, { date, time }) {
  const isMove = day !== null && passageCues.rescheduling;
  return message.dates.some(({ value, day: namedDay, hasDay }) => {
    if (!hasDay) return time !== null && getMinuteOfDay(value) === time.start;
    return date !== null && (isMove ? Math.abs(countDaysBetween(date, value)) <= DAYS_PER_WEEK : namedDay === date);
  });
}

/** Returns the open events that `mention` has a name, a day, a conversation or an organizer in common with. */
function listRelatedEvents(mention, openEvents) {
  // "We finish at 12 tomorrow" is about the day itself, not about a test on that day.
  if (isDailyHours(mention.keyword) && !mention.cues.start) {
    return openEvents.events.filter(({ keyword }) => isDailyHours(keyword) || isDayOff(keyword));
  }
  const { date, terms, keywords, isUpdate } = mention;
  const namedEvents = openEvents.listByNameKeys([...terms, ...mapArray(keywords, ({ concept }) => concept)]);
  return openEvents.events.filter(
    (event, index) =>
      namedEvents.includes(event) ||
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
