import { countDaysBetween, DAYS_PER_WEEK, getDate } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { isSameConversation } from './conversation.js';
import { isOnEventDay, readTime } from './schedule.js';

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
  changesImminentEvent: 1,
  isInConversation: 1,
  isUnnamedFollowUp: 2,
  isChangedByOrganizer: 2,
};

/** Tells whether `mention` calls `event` by the noun in its name, or by a synonym. */
export function sharesConcept({ keyword, keywords }, event) {
  if (!event.name) return false;
  const isEventNoun = ({ concept, clause, end }) =>
    concept === event.keyword?.concept || event.name.terms.includes(clause.tokens[end - 1].term);
  return keywords.some(isEventNoun) || (keyword !== null && isEventNoun(keyword));
}

export function hasOtherConcept(mention, event) {
  const isSpecific = (keyword) => keyword !== null && !keyword.isPredicate && !keyword.isBackground;
  return isSpecific(mention.keyword) && isSpecific(event.keyword) && !sharesConcept(mention, event);
}

export function isFromOrganizer({ message }, event) {
  return event.sources.some((source) => source.message.sender === message.sender);
}

function compareNames(mention, event) {
  const hasTerm = (term) => mention.sentences.some((sentence) => sentence.terms.includes(term));
  const eventModifiers = event.name?.modifierTerms ?? [];
  const sharesModifier = eventModifiers.some(hasTerm);
  const isUnlistedNoun = event.keyword?.category === 'unlisted' && hasTerm(event.keyword.concept);
  return {
    sharesConcept: isUnlistedNoun || sharesConcept(mention, event),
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

/** Tells whether the organizer announces `event` again for a nearby day, which moves it without saying so. */
function isReannouncement(mention, event) {
  const { act, day, keyword, name, message, cues } = mention;
  if (act !== 'statement' || !day || !event.date || !keyword || keyword.concept !== event.keyword?.concept)
    return false;
  if (
    keyword.isBackground ||
    day.kind === 'relative' ||
    cues.has('addition') ||
    event.mentions.at(-1).message === message
  )
    return false;
  const hasSameName = name.modifierTerms.every((term) => event.name.modifierTerms.includes(term));
  const isOneOff = keyword.category === 'occasion' || name.modifierTerms.length > 0;
  const isNearby = Math.abs(countDaysBetween(event.date, day.value)) < DAYS_PER_WEEK;
  return hasSameName && isOneOff && isNearby && keyword.clause.dates.includes(day) && isFromOrganizer(mention, event);
}

/** Tells whether the organizer follows the announcement of `event` with little more than a date: "14.12 then". */
function isTerseCorrection(mention, event) {
  const { act, anchor, keyword, message, cues } = mention;
  const { message: announcement } = event.sources.at(-1);
  const isFollowUp =
    announcement !== message && announcement.sender === message.sender && isSameConversation(announcement, message);
  return isFollowUp && act === 'statement' && !keyword && anchor.terms.length === 0 && !cues.has('sideTime');
}

/** Tells whether `mention` may give `event` another day or time, rather than being about another event. */
export function mayChangeSchedule(mention, event) {
  if (mention.act === 'change' || event.isProposal || event.isCancelled) return true;
  return isReannouncement(mention, event) || isTerseCorrection(mention, event);
}

function compareSchedules(mention, event, isNamed) {
  const { message, act, day, time } = mention;
  const mayDiffer = mayChangeSchedule(mention, event);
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
    isOtherTime: hasBothTimes && !isSameTime && !mayDiffer,
    namesOldDay: message.dates.some((other) => (act === 'change' || other.isRejected) && isOldDay(other)),
    changesImminentEvent:
      act === 'change' && event.date !== null && countDaysBetween(message.sentAt, event.date) <= MAX_IMMINENT_DAYS,
  };
}

function scoreLink(mention, event) {
  const { message, act, keyword, day } = mention;
  const names = compareNames(mention, event);
  const lastMessage = event.mentions.at(-1).message;
  const isInConversation = lastMessage !== message && isSameConversation(lastMessage, message);
  const isUnnamed = !keyword || keyword.isBackground;
  const isUpdate = act === 'change' || act === 'cancellation';
  const context = {
    isInConversation,
    isUnnamedFollowUp: isUnnamed && isInConversation && (isUpdate || event.isProposal || !day || !event.date),
    isChangedByOrganizer: isUpdate && isFromOrganizer(mention, event),
  };
  const schedules = compareSchedules(mention, event, names.sharesConcept || names.sharesModifier);
  return [names, schedules, context].reduce((score, features) => score + sumWeights(LINK_WEIGHTS, features), 0);
}

/** Returns the one of `events` that `mention` is about, or null. On a tie, the earlier in `events` wins. */
export function findLinkedEvent(mention, events) {
  return findBest(events, (event) => scoreLink(mention, event), MIN_LINK_SCORE);
}
