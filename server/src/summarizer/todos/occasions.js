import { DEADLINE_PREPOSITIONS } from '../acts/cues.js';
import { addDays, getWeekday } from '../dates/wall-clock.js';
import { flatMapArray } from '../text/collections.js';
import { hasPhrase } from '../text/phrases.js';
import { getDayNumber } from '../text/time.js';
import { listPrecedingTurns } from './context.js';

export const WEEK_DAY_COUNT = 7;
/** How many tokens before the name of an event can hold its preposition: "before the annual meeting". */
const MAX_PREPOSITION_DISTANCE = 3;
const NEARBY_MESSAGE_COUNT = 10;
const UNCATERED_CATEGORIES = ['appointment', 'disruption'];

/**
 * An Occasion that a to-do may be for, with where the chat names it.
 * @typedef {object} OccasionReference
 * @property {import('./occasion-index.js').Occasion} occasion
 * @property {boolean} isNamedInPassage See `namesOccasion`.
 * @property {boolean} isNamedBefore In the turns that lead up to the task.
 * @property {boolean} isNamedNearby Within NEARBY_MESSAGE_COUNT messages.
 */

/** Returns the number of days, 0 to 6, from `day` until the weekday of `otherDay`. */
export const countDaysToWeekday = (day, otherDay) =>
  (getWeekday(otherDay) - getWeekday(day) + WEEK_DAY_COUNT) % WEEK_DAY_COUNT;

/** Returns the day of `occasion` that a task names by its weekday alone ("Friday dinner" on a trip), or undefined. */
export function findStatedWeekday(occasion, statedDates) {
  for (const { position, date, day } of statedDates) {
    if (position !== 'source' || date.isDeadline || (date.kind !== 'weekday' && date.kind !== 'period')) continue;
    const eventDay = addDays(occasion.day, countDaysToWeekday(occasion.day, day));
    if (eventDay <= occasion.lastDay) return eventDay;
  }
  return undefined;
}

/** Tells whether the sentences around an act of `todo`, or its list's heading, name `occasion`. */
export function namesOccasion(todo, occasion) {
  const isNamedIn = (terms) => terms.some((term) => occasion.terms.has(term));
  return todo.acts.some(
    ({ utterance, heading, turn }) =>
      isNamedIn(utterance.passageTerms) ||
      heading.some(({ terms }) => isNamedIn(terms)) ||
      (occasion.isHoliday && turn.markers.holiday),
  );
}

/** Tells whether `todo` has `occasion` as its deadline: "before the meeting", "עד האסיפה". */
export function isDueBefore(todo, occasion) {
  const isDeadline = (token, index, tokens) =>
    occasion.terms.has(token.term) &&
    hasPhrase(tokens.slice(Math.max(index - MAX_PREPOSITION_DISTANCE, 0), index), DEADLINE_PREPOSITIONS);
  return todo.acts.some(({ action }) => action.clause.tokens.some(isDeadline));
}

/** Tells whether `occasion` is on the day of `message` or the day after. */
export function isImminent(occasion, message) {
  const daysLeft = occasion.dayNumber - getDayNumber(message.timeMs);
  return daysLeft === 0 || daysLeft === 1;
}

/** Tells whether `todo` can be due at `occasion`. Unless it says so, no booking is, and no food is for a check-up. */
export function canBeFor(todo, occasion) {
  if (todo.acts.some(({ turn }) => turn.markers.unhurried && turn.dueDates.length === 0)) return false;
  // "Booked for the 14th" announces the result of the task.
  if (todo.status === 'done' && occasion.messageIndexes[0] >= todo.lastMessage.index) return false;
  if (todo.isInAdvance) return isDueBefore(todo, occasion);
  const isUncatered = todo.mainAct.action.nounKind === 'food' && UNCATERED_CATEGORIES.includes(occasion.category);
  return !isUncatered || todo.refersToOccasion || namesOccasion(todo, occasion);
}

/**
 * Returns an OccasionReference for each of `occasions` (nearest first) that anything connects to `todo`: its name, its
 * position in the chat, or its day. A task that is done on site, and a trip of several days, need no such connection.
 */
export function listOccasionReferences(context, todo, { statedDates, occasions }) {
  const { message, lastMessage } = todo;
  const isEventName = (term) => context.occasions.isUpcomingName(term, message);
  const precedingNames = flatMapArray(listPrecedingTurns(context, message), ({ terms }) => terms.filter(isEventName));
  const [startIndex, endIndex] = [message.index - NEARBY_MESSAGE_COUNT, message.index + NEARBY_MESSAGE_COUNT];
  const isOnSiteTask = todo.isOnSite || todo.refersToOccasion;
  const isImplied = (occasion) =>
    isOnSiteTask ||
    occasion === occasions[0] ||
    occasion.lastDay > occasion.day ||
    isImminent(occasion, lastMessage) ||
    findStatedWeekday(occasion, statedDates) !== undefined;
  const references = [];
  for (const occasion of occasions) {
    const isNamedInPassage = namesOccasion(todo, occasion);
    const isNamedBefore = precedingNames.some((term) => occasion.terms.has(term));
    const isNamedNearby = context.chat.termIndex.hasMessage(occasion.mainTerm, startIndex, endIndex);
    const isConnected = isNamedInPassage || isNamedBefore || isNamedNearby || isImplied(occasion);
    if (isConnected && canBeFor(todo, occasion))
      references.push({ occasion, isNamedInPassage, isNamedBefore, isNamedNearby });
  }
  return references;
}
