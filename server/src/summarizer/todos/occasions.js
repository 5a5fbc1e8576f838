import { DEADLINE_PREPOSITIONS } from '../acts/cues.js';
import { addDays, DAYS_PER_WEEK, getWeekday } from '../dates/wall-clock.js';
import { hasPhrase } from '../text/phrases.js';
import { listPrecedingTurns } from './context.js';

/** How many tokens before the name of an event can hold its preposition: "before the annual meeting". */
const MAX_PREPOSITION_DISTANCE = 3;
/** How many of the last announced events a task that is done on site can be for without any other connection. */
const MAX_IMPLIED_COUNT = 3;
const UNCATERED_CATEGORIES = ['appointment', 'disruption'];

/**
 * How a to-do refers to an Occasion that it may be for.
 * @typedef {object} OccasionReference
 * @property {boolean} isNearest No other upcoming event has messages nearer to the task.
 * @property {boolean} isNamedInPassage See `namesOccasion`.
 * @property {boolean} hasStatedWeekday See `findStatedWeekday`.
 */

/** Returns the number of days, 0 to 6, from `day` until the weekday of `otherDay`. */
export const countDaysToWeekday = (day, otherDay) =>
  (getWeekday(otherDay) - getWeekday(day) + DAYS_PER_WEEK) % DAYS_PER_WEEK;

/** Tells whether a StatedDate is a day in the words of the task itself. */
export const isOwnDay = ({ position, date }) => position === 'source' && date.kind !== 'time';

/** Returns the day on which `todo` is due for an event on `eventDay`. */
export function getDueDay(todo, eventDay) {
  if (!todo.refersToOccasion) return eventDay;
  if (todo.acts.some((act) => act.utterance.markers.weekBefore)) return addDays(eventDay, -DAYS_PER_WEEK);
  return todo.acts.some((act) => act.utterance.markers.dayBefore) ? addDays(eventDay, -1) : eventDay;
}

/** Returns the day of `occasion` that a task names by its weekday alone ("Friday dinner" on a trip), or null. */
function findStatedWeekday({ day, dayNumber, lastDayNumber }, statedDates) {
  for (const { position, date } of statedDates) {
    if (position !== 'source' || date.isDeadline || (date.kind !== 'weekday' && date.kind !== 'period')) continue;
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

/** Tells whether the turns that lead up to `message` name `occasion`. */
export const isNamedBefore = (context, occasion, message) =>
  listPrecedingTurns(context, message).some(({ terms }) => occasion.terms.hasAny(terms));

/** Returns the upcoming events whose main term is in a message that states `todo`. */
export function listNamedOccasions({ occasions }, { message, acts }) {
  const named = [];
  for (const { turn } of acts)
    for (const occasion of occasions.listUpcoming(message))
      if (turn.terms.includes(occasion.mainTerm)) named.push(occasion);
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

/** Tells whether `occasion` is on the day of `date`, or has moved from it. */
export const isOnDay = ({ dayNumber, formerDayNumbers }, date) =>
  date.dayNumber === dayNumber || formerDayNumbers.includes(date.dayNumber);

/** Tells whether a `todo` without a day of its own may be for `occasion`, wherever that was announced. */
const isImpliedByContext = (context, todo, occasion) =>
  occasion.isMultiDay || isImminent(occasion, todo.lastMessage) || isNamedBefore(context, occasion, todo.message);

/**
 * Returns a DueDateOption for each upcoming event that `todo` refers to, by its name or its day. A task without a
 * day of its own can also be for the nearest event, one that its context implies or, if it is done on site, a recent one.
 */
export function listOccasionOptions(context, todo, statedDates) {
  const { occasions } = context;
  const { message } = todo;
  const hasOwnDay = statedDates.some(isOwnDay);
  const nearest = occasions.findNearest(message);
  const options = [];
  let announcedCount = 0;
  for (const occasion of occasions.listUpcoming(message)) {
    const isAnnounced = occasion.announcement.index <= message.index;
    if (isAnnounced) announcedCount++;
    const isNearest = occasion === nearest;
    const isNamedInPassage = namesOccasion(todo, occasion);
    const statedWeekday = hasOwnDay ? findStatedWeekday(occasion, statedDates) : null;
    const isImplied = hasOwnDay
      ? statedWeekday !== null || statedDates.some(({ date }) => isOnDay(occasion, date))
      : isNearest ||
        (todo.isOnSite && announcedCount <= MAX_IMPLIED_COUNT) ||
        isImpliedByContext(context, todo, occasion);
    const isConnected = isNamedInPassage || todo.refersToOccasion || (isAnnounced && isImplied);
    if (!isConnected || !canBeFor(todo, occasion)) continue;
    const reference = { isNearest, isNamedInPassage, hasStatedWeekday: statedWeekday !== null };
    options.push({ day: statedWeekday ?? getDueDay(todo, occasion.day), statedDate: null, occasion, reference });
  }
  return options;
}
