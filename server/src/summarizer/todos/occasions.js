import { DEADLINE_PREPOSITIONS } from '../acts/cues.js';
import { addDays, getDate, getTime, getWeekday } from '../dates/wall-clock.js';
import { findKeywords } from '../events/keywords.js';
import { hasPhrase } from '../text/phrases.js';
import { getDayNumber } from '../text/time.js';
import { getMainAct, isInAdvance, refersToOccasion } from './todo.js';

export const WEEK_DAY_COUNT = 7;
const MIN_NAME_WORD_LENGTH = 3;
const MAX_UPCOMING_COUNT = 6;
const MAX_SCANNED_COUNT = 50;
const MAX_SOURCE_COUNT = 12;
/** How many tokens before the name of an event can hold its preposition: "before the annual meeting". */
const MAX_PREPOSITION_DISTANCE = 3;
const UNCATERED_CATEGORIES = ['appointment', 'disruption'];
/** How many messages before and after an event's own messages its preparations are usually discussed. */
const DISCUSSION_LENGTH = 15;

/**
 * An event of the digest, as something that a task can be for.
 * @typedef {object} Occasion
 * @property {string} title
 * @property {string | null} category That of its Keyword.
 * @property {string} day Its final date.
 * @property {number} dayNumber
 * @property {string} lastDay
 * @property {boolean} isHoliday
 * @property {number} expiryMs When it stops being upcoming.
 * @property {Set<string>} formerDays The days that its messages name before the final one: those it was moved from.
 * @property {Set<string>} terms Those of its name and place.
 * @property {string | undefined} mainTerm
 * @property {number[]} messageIndexes
 * @property {object | undefined} dateSentence The first sentence that gives the final date.
 */

function listCitedSentences(chat, { sourceRanges }) {
  return sourceRanges
    .slice(0, MAX_SOURCE_COUNT)
    .flatMap(({ messageIndex, startOffset, endOffset }) =>
      chat.messages[messageIndex].sentences.filter(
        (sentence) => sentence.startOffset < endOffset && sentence.endOffset > startOffset,
      ),
    );
}

function createOccasion(chat, event) {
  const day = getDate(event.startAt);
  const name = `${event.title} ${event.place ?? ''}`.toLowerCase();
  const sentences = listCitedSentences(chat, event);
  const isInName = (token) =>
    token.term && token.forms.some((form) => form.length >= MIN_NAME_WORD_LENGTH && name.includes(form));
  const keyword = sentences.flatMap(findKeywords).find(({ clause, start }) => isInName(clause.tokens[start]));
  const terms = sentences.flatMap((sentence) => sentence.tokens.filter(isInName).map((token) => token.term));
  const listDays = (sentence) => sentence.dates.map((date) => getDate(date.value));
  const dateSentence = sentences.find((sentence) => listDays(sentence).includes(day));
  const earlierSentences = sentences.filter(({ message }) => message.index < dateSentence?.message.index);
  return {
    title: event.title,
    day,
    dayNumber: getDayNumber(Date.parse(day)),
    expiryMs: Date.parse(`${day}T${getTime(event.startAt) ?? '23:59'}Z`),
    category: keyword?.category ?? null,
    isHoliday: sentences.some(({ dates }) => dates.some((date) => date.kind === 'holiday')),
    lastDay: getDate(event.endAt ?? day),
    formerDays: new Set(earlierSentences.flatMap(listDays)),
    terms: new Set(terms),
    mainTerm: keyword?.clause.tokens[keyword.start].term ?? terms[0],
    messageIndexes: event.sourceRefs.slice(0, MAX_SOURCE_COUNT),
    dateSentence,
  };
}

/** Returns how many messages lie between `message` and the nearest about `occasion`. Later ones count double. */
function measureOccasionDistance({ messageIndexes }, message) {
  const getDistance = (index) => (index <= message.index ? message.index - index : 2 * (index - message.index));
  return messageIndexes.reduce((min, index) => Math.min(min, getDistance(index)), Infinity);
}

/** Returns the number of days, 0 to 6, from `day` until the weekday of `otherDay`. */
export const countDaysToWeekday = (day, otherDay) =>
  (getWeekday(otherDay) - getWeekday(day) + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;

/** Returns the day of `occasion` that a task names by its weekday alone ("Friday dinner" on a trip), or undefined. */
export function findStatedWeekday(occasion, statedDates) {
  return statedDates
    .filter(
      ({ position, date }) => position === 'source' && !date.isDeadline && ['weekday', 'period'].includes(date.kind),
    )
    .map(({ day }) => addDays(occasion.day, countDaysToWeekday(occasion.day, day)))
    .find((day) => day <= occasion.lastDay);
}

/** Tells whether the sentences around an act of `todo`, or its list's heading, name `occasion`. */
export function namesOccasion(todo, occasion) {
  const isNamedIn = (terms) => terms.some((term) => occasion.terms.has(term));
  return todo.acts.some(
    ({ utterance, heading, turn }) =>
      isNamedIn(utterance.passageTerms) ||
      heading.some(({ terms }) => isNamedIn(terms)) ||
      (occasion.isHoliday && turn.markers.has('holiday')),
  );
}

/** Tells whether `todo` has `occasion` as its deadline: "before the meeting", "עד האסיפה". */
export function isDueBefore(todo, occasion) {
  const isDeadline = (token, index, tokens) =>
    occasion.terms.has(token.term) &&
    hasPhrase(tokens.slice(Math.max(index - MAX_PREPOSITION_DISTANCE, 0), index), DEADLINE_PREPOSITIONS);
  return todo.acts.some(({ action }) => action.clause.tokens.some(isDeadline));
}

/** Tells whether `todo` can be due at `occasion`. Unless it says so, no booking is, and no food is for a check-up. */
export function canBeFor(todo, occasion) {
  if (todo.acts.some(({ turn }) => turn.markers.has('unhurried') && turn.dueDates.length === 0)) return false;
  // "Booked for the 14th" announces the result of the task.
  if (todo.status === 'done' && occasion.messageIndexes[0] >= todo.lastMessage.index) return false;
  if (isInAdvance(todo)) return isDueBefore(todo, occasion);
  const isUncatered = getMainAct(todo).action.nounKind === 'food' && UNCATERED_CATEGORIES.includes(occasion.category);
  return !isUncatered || refersToOccasion(todo) || namesOccasion(todo, occasion);
}

/** Returns the most recently announced of `occasions` (latest first) that have not passed, nearest first. */
function findUpcoming(occasions, message) {
  const start = occasions.findIndex((occasion) => occasion.messageIndexes[0] <= message.index + 2 * DISCUSSION_LENGTH);
  if (start === -1) return [];
  return occasions
    .slice(start, start + MAX_SCANNED_COUNT)
    .filter((occasion) => occasion.expiryMs >= message.timeMs)
    .slice(0, MAX_UPCOMING_COUNT)
    .sort((left, right) => measureOccasionDistance(left, message) - measureOccasionDistance(right, message));
}

/** Indexes the dated `events` of the digest by the messages around them. */
export function indexOccasions(chat, events) {
  const occasions = events
    .filter((event) => event.startAt && !event.cancelled)
    .map((event) => createOccasion(chat, event))
    .sort((left, right) => right.messageIndexes[0] - left.messageIndexes[0]);
  const dateSentences = new Set(occasions.map((occasion) => occasion.dateSentence));
  const upcomingByMessageIndex = new Array(chat.messages.length);
  const isDiscussed = new Array(chat.messages.length).fill(false);
  for (const index of occasions.flatMap((occasion) => occasion.messageIndexes)) {
    isDiscussed.fill(true, index, index + DISCUSSION_LENGTH);
  }

  return {
    isAnnouncement: (clause) => clause.dates.length > 0 && dateSentences.has(clause.sentence),
    isUnderDiscussion: (message) => isDiscussed[message.index],
    listUpcoming: (message) => (upcomingByMessageIndex[message.index] ??= findUpcoming(occasions, message)),
  };
}
