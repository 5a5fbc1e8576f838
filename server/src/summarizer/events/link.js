import { countDaysBetween, DAYS_PER_WEEK, getMinuteOfDay, parseDayNumber } from '../dates/wall-clock.js';
import { findBest, mapArray } from '../text/collections.js';
import { sharesTerm } from '../text/spans.js';
import { WeightedSum } from '../text/weighted-sum.js';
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

function addNameFeatures(sum, mention, event, hasSharedConcept, hasSharedModifier) {
  const { terms, name, keyword } = mention;
  const hasOwnModifier = name !== null && name.modifierTerms.length > 0 && !keyword?.isBackground;
  sum.addIf(WEIGHTS.sharesConcept, hasSharedConcept);
  sum.addIf(WEIGHTS.hasOtherConcept, !hasSharedConcept && hasOtherConcept(mention, event));
  sum.addIf(WEIGHTS.sharesModifier, hasSharedModifier);
  sum.addIf(WEIGHTS.hasOtherModifier, !hasSharedModifier && hasOwnModifier && getModifierTerms(event).length > 0);
  sum.addIf(WEIGHTS.sharesHeadNoun, keyword && keyword.concept === event.keyword?.concept);
  sum.addIf(WEIGHTS.sharesPlace, event.place && sharesTerm(event.place.terms, terms));
}

function namesOldDay(mention, event) {
  const isOldDay = (day) =>
    isOnEventDay({ day, date: day.day, time: null, moveDirection: null, act: 'statement' }, event) &&
    (day.isRejected || mayChangeDay(mention, event));
  return mention.otherDays.some(isOldDay);
}

function addDayFeatures(sum, mention, event, isOnDay, isNamed) {
  const { day, date, otherDays, passageCues } = mention;
  const isMove = day !== null && passageCues.rescheduling;
  sum.addIf(WEIGHTS.namesOldDay, otherDays.length > 0 && namesOldDay(mention, event));
  // Many things happen during a trip of several days, and any week has a Friday.
  sum.addIf(WEIGHTS.isSameDay, isOnDay && (isNamed || (!event.endDate && date === event.date)));
  sum.addIf(WEIGHTS.movesToNearbyDay, isMove && countDaysMoved(mention, event) <= DAYS_PER_WEEK);
}

const countMinutesApart = (time, event) => Math.abs(readTime(time, event).start - event.time.start);

function addTimeFeatures(sum, mention, event) {
  const { time, day, act, message, isUpdate } = mention;
  const isOldTime = (date) => date !== time && date.kind === 'time' && countMinutesApart(date, event) === 0;
  const distance = countMinutesApart(time, event);
  sum.addIf(WEIGHTS.isSameTime, distance === 0);
  sum.addIf(WEIGHTS.isOtherTime, distance !== 0 && !mayChangeTime(mention, event));
  sum.addIf(WEIGHTS.namesOldTime, isUpdate && message.dates.some(isOldTime));
  sum.addIf(WEIGHTS.movesToNearbyTime, act === 'change' && !day && distance <= MAX_USUAL_MOVE_MINUTES);
}

function addConversationFeatures(sum, mention, event) {
  const { keyword, day, isUpdate } = mention;
  const isUnnamedFollowUp = isGeneric(keyword) && (isUpdate || !day || !event.date || mayChangeDay(mention, event));
  sum.addIf(WEIGHTS.isInConversation, true);
  sum.addIf(WEIGHTS.isUnnamedFollowUp, isUnnamedFollowUp);
}

function addUpdateFeatures(sum, mention, event, isOnlyEvent) {
  const { keyword, act, cues, terms, message } = mention;
  const isImminent = event.date !== null && parseDayNumber(event.date) - message.dayNumber <= MAX_IMMINENT_DAYS;
  const isUnnamedUpdate = isGeneric(keyword) && (act !== 'statement' || cues.start);
  sum.addIf(WEIGHTS.isUpdateByOrganizer, isBackedByOrganizer(mention, event));
  sum.addIf(WEIGHTS.isUpdateOfOnlyEvent, isOnlyEvent && isUnnamedUpdate);
  sum.addIf(WEIGHTS.isUpdateWithSharedTerm, sharesTerm(event.mentions[0].anchor.terms, terms));
  sum.addIf(WEIGHTS.isUpdateOfImminentEvent, isImminent);
  sum.addIf(WEIGHTS.isUpdateOfDoubtfulEvent, event.score < MIN_EVENT_SCORE);
}

function scoreLink(mention, event, isOnlyEvent) {
  const { day, time, act, isDateOpen, isUpdate } = mention;
  const isOnDay = day !== null && isOnEventDay(mention, event);
  const hasOwnDay = event.date !== null && (day ? !isOnDay : isDateOpen && act === 'statement');
  const sum = new WeightedSum(WEIGHTS);
  sum.addIf(WEIGHTS.isOtherDay, hasOwnDay && !mayChangeDay(mention, event));
  // Only the evidence of an update can outweigh that.
  if (sum.total < 0 && !isUpdate) return sum.total;
  const hasSharedConcept = sharesConcept(mention, event);
  const hasSharedModifier = sharesModifier(mention, event);
  addNameFeatures(sum, mention, event, hasSharedConcept, hasSharedModifier);
  if (event.date) addDayFeatures(sum, mention, event, isOnDay, hasSharedConcept || hasSharedModifier);
  if (time && event.time && (!event.endDate || act === 'change')) addTimeFeatures(sum, mention, event);
  if (isInConversation(mention, event)) addConversationFeatures(sum, mention, event);
  if (isUpdate) addUpdateFeatures(sum, mention, event, isOnlyEvent);
  return sum.total;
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
