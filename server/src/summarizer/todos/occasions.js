import { DEADLINE_PREPOSITIONS } from '../acts/cues.js';
import { addDays, DAYS_PER_WEEK, getWeekday } from '../dates/wall-clock.js';
import { hasPhrase } from '../text/phrases.js';
import { listPrecedingTurns } from './context.js';

/** How many tokens before the name of an event can hold its preposition: "before the annual meeting". */
const MAX_PREPOSITION_DISTANCE = 3;
const NEARBY_MESSAGE_COUNT = 10;
const UNCATERED_CATEGORIES = ['appointment', 'disruption'];

/**
 * An Occasion that a to-do may be for, with where the chat names it.
 * @typedef {object} OccasionReference
 * @property {import('./occasion-index.js').Occasion} occasion
 * @property {boolean} isNearest No other upcoming event has messages nearer to the task.
 * @property {boolean} isNamedInPassage See `namesOccasion`.
 * @property {boolean} isNamedBefore In the turns that lead up to the task.
 * @property {boolean} isNamedNearby Within NEARBY_MESSAGE_COUNT messages.
 * @property {string | null} statedWeekday See `findStatedWeekday`.
 */

/** Returns the number of days, 0 to 6, from `day` until the weekday of `otherDay`. */
export const countDaysToWeekday = (day, otherDay) =>
  (getWeekday(otherDay) - getWeekday(day) + DAYS_PER_WEEK) % DAYS_PER_WEEK;

const isOwnWeekday = ({ position, date }) =>
  position === 'source' && !date.isDeadline && (date.kind === 'weekday' || date.kind === 'period');

/** Returns the day of `occasion` that a task names by one of `weekdays` alone ("Friday dinner" on a trip), or null. */
function findStatedWeekday({ day, dayNumber, lastDayNumber }, weekdays) {
  for (const { date } of weekdays) {
    const dayCount = countDaysToWeekday(day, date.day);
    if (dayNumber + dayCount <= lastDayNumber) return addDays(day, dayCount);
  }
  return null;
}

/** Tells whether the sentences around an act of `todo`, or its list's heading, name `occasion`. */
export function namesOccasion(todo, occasion) {
  const { terms, isHoliday } = occasion;
  for (const { utterance, heading, turn } of todo.acts) {
    if (terms.hasAny(utterance.passageTerms) || (isHoliday && turn.markers.holiday)) return true;
    if (heading.length > 0 && heading.some((span) => terms.hasAny(span.terms))) return true;
  }
  return false;
}

/** Returns the upcoming events whose main term is in a message that states `todo`. */
export function listNamedOccasions({ occasions }, { message, acts }) {
  const named = [];
  for (const occasion of occasions.listUpcoming(message))
    for (const { turn } of acts) if (turn.terms.includes(occasion.mainTerm)) named.push(occasion);
  return named;
}

/** Tells whether `todo` has `occasion` as its deadline: "before the meeting", "עד האסיפה". */
export function isDueBefore(todo, occasion) {
  if (!todo.acts.some(({ action }) => occasion.terms.hasAny(action.clause.terms))) return false;
  const isDeadline = (token, index, tokens) =>
    occasion.terms.has(token.term) &&
    hasPhrase(tokens.slice(Math.max(index - MAX_PREPOSITION_DISTANCE, 0), index), DEADLINE_PREPOSITIONS);
  return todo.acts.some(({ action }) => action.clause.tokens.some(isDeadline));
}

/** Tells whether `occasion` is on the day of `message` or the day after. */
export function isImminent(occasion, message) {
  const daysLeft = occasion.dayNumber - message.dayNumber;
  return daysLeft === 0 || daysLeft === 1;
}

const isUnhurried = ({ turn }) => turn.markers.unhurried && turn.dueDates.length === 0;

/** Tells whether `todo` can be due at `occasion`. Unless it says so, no booking is, and no food is for a check-up. */
export function canBeFor(todo, occasion) {
  if (todo.acts.some(isUnhurried)) return false;
  // "Booked for the 14th" announces the result of the task.
  if (todo.status === 'done' && occasion.announcement.index >= todo.lastMessage.index) return false;
  if (todo.isInAdvance) return isDueBefore(todo, occasion);
  const isUncatered = todo.mainAct.action.nounKind === 'food' && UNCATERED_CATEGORIES.includes(occasion.category);
  return !isUncatered || todo.refersToOccasion || namesOccasion(todo, occasion);
}

function isNamedInTurns({ terms }, turns) {
  for (let index = 0; index < turns.length; index++) if (terms.hasAny(turns[index].terms)) return true;
  return false;
}

/**
 * Returns an OccasionReference for each upcoming event that anything connects to `todo`: its name, its position in the
 * chat, or its day. A task that is done on site, and a trip of several days, need no such connection.
 */
export function listOccasionReferences(context, todo, statedDates) {
  const { message, lastMessage } = todo;
  const precedingTurns = listPrecedingTurns(context, message);
  const weekdays = statedDates.filter(isOwnWeekday);
  const nearest = context.occasions.findNearest(message);
  const references = [];
  for (const occasion of context.occasions.listUpcoming(message)) {
    if (!canBeFor(todo, occasion)) continue;
    const isNamedInPassage = namesOccasion(todo, occasion);
    const isAnnounced = occasion.announcement.index <= message.index;
    if (!isAnnounced && !isNamedInPassage && !todo.refersToOccasion) continue;
    const isNearest = occasion === nearest;
    const isNamedBefore = isNamedInTurns(occasion, precedingTurns);
    const isNamedNearby = context.chat.termIndex.hasMessage(
      occasion.mainTerm,
      message.index - NEARBY_MESSAGE_COUNT,
      message.index + NEARBY_MESSAGE_COUNT,
    );
    const statedWeekday = findStatedWeekday(occasion, weekdays);
    const isImplied =
      todo.isOnSite ||
      todo.refersToOccasion ||
      isNearest ||
      occasion.isMultiDay ||
      isImminent(occasion, lastMessage) ||
      statedWeekday !== null;
    if (isImplied || isNamedInPassage || isNamedBefore || isNamedNearby)
      references.push({ occasion, isNearest, isNamedInPassage, isNamedBefore, isNamedNearby, statedWeekday });
  }
  return references;
}
