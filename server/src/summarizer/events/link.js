import { getDate, getMinuteOfDay } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { HOUR_MS } from '../text/time.js';
import { isCancellation, isChange, isOnEventDay } from './event.js';

const MIN_LINK_SCORE = 3;
const MAX_CONVERSATION_MESSAGES = 10;
const MAX_CONVERSATION_DELAY_MS = 14 * HOUR_MS;

export function isSameConversation(earlier, later) {
  return (
    later.index - earlier.index <= MAX_CONVERSATION_MESSAGES &&
    later.timeMs - earlier.timeMs <= MAX_CONVERSATION_DELAY_MS
  );
}

function listModifiers({ name, keyword }) {
  if (!keyword || keyword.isPredicate) return [];
  const keywordTokens = keyword.clause.tokens.slice(keyword.start, keyword.end);
  return name.terms.filter((term) => !keywordTokens.some((token) => token.term === term));
}

function comparePair(mention, event) {
  const { message, day, time, keyword, keywords, sentences } = mention;
  const lastMessage = event.mentions.at(-1).message;
  const terms = sentences.flatMap((sentence) => sentence.terms);
  const [modifiers, eventModifiers] = [listModifiers(mention), listModifiers(event)];
  const sharesConcept =
    keywords.some(({ concept }) => concept === event.keyword?.concept) ||
    event.sources[0].keywords.some(
      ({ concept, clause }) => concept === keyword?.concept && clause === event.keyword?.clause,
    );
  const sharesName = (event.keyword?.isPredicate || !event.keyword ? (event.name?.terms ?? []) : eventModifiers).some(
    (term) => terms.includes(term),
  );
  const isSameDay = day !== null && isOnEventDay(day, event);
  const isSameTime = time && event.time && getMinuteOfDay(time.value) % 720 === event.time.start % 720;
  const isOpenToChange = isChange(mention) || event.isProposal || event.isCancelled;
  return {
    sharesConcept,
    sharesName,
    sharesPlace: event.place?.terms.some((term) => terms.includes(term)),
    isOtherConcept: keyword && event.keyword && !sharesConcept && !keyword.isPredicate && !event.keyword.isPredicate,
    isOtherName: sharesConcept && !sharesName && modifiers.length > 0 && eventModifiers.length > 0,
    isSameDay: isSameDay && !event.endDate && (getDate(day.value) === event.date || sharesConcept || sharesName),
    isOtherDay: day && event.date && !isSameDay && !isOpenToChange,
    isSameTime,
    isOtherTime: time && event.time && !isSameTime && !isOpenToChange,
    namesOldDay:
      isChange(mention) &&
      message.dates.some((date) => date !== day && date.hasDay && getDate(date.value) === event.date),
    isInConversation: lastMessage !== message && isSameConversation(lastMessage, message),
    isUnnamedFollowUp:
      !keyword &&
      isSameConversation(lastMessage, message) &&
      (isOpenToChange || isCancellation(mention) || !event.date || (!day && !event.time)),
  };
}

/** The evidence for and against a mention being about a known event. */
const LINK_WEIGHTS = {
  sharesConcept: 3,
  sharesName: 2,
  sharesPlace: 1,
  isOtherConcept: -2,
  isOtherName: -1.5,
  isSameDay: 3,
  isOtherDay: -5,
  isSameTime: 1,
  isOtherTime: -1,
  namesOldDay: 3,
  isInConversation: 1,
  isUnnamedFollowUp: 2,
};

function scoreLink(mention, event) {
  const features = comparePair(mention, event);
  return Object.entries(LINK_WEIGHTS).reduce((score, [name, weight]) => (features[name] ? score + weight : score), 0);
}

/** Returns the one of `events` that `mention` is about, or null. On a tie, the earlier in `events` wins. */
export function findLinkedEvent(mention, events) {
  return findBest(events, (event) => scoreLink(mention, event), MIN_LINK_SCORE);
}
