import { HOUR_MS } from '../../text/time.js';
import { isContinuation } from '../context.js';
import { getCurrentDueDate } from '../due-date.js';
import { isForEveryone, isPlausible, namesTodo } from '../todo.js';

const MAX_OVERLAP = 2;
const MAX_SCORE = 2;
const GRACE_DAYS = 2;
const MAX_POSTPONEMENT_DAYS = 21;
/** How long before or after its due date a task is usually postponed. */
const MAX_POSTPONEMENT_NOTICE_DAYS = 14;
const NO_TIMING = {
  isDueToday: false,
  isDueAroundNow: false,
  isOverdue: false,
  namesLaterDay: false,
  namesDueDay: false,
};

export const clampScore = (score) => Math.max(-MAX_SCORE, Math.min(score, MAX_SCORE)) / MAX_SCORE;

/** Returns what `todo` is to `sender`. */
export function getRelation(todo, sender) {
  if (todo.assignee === sender) return todo.status === 'requested' ? 'asked' : 'own';
  if (todo.assignee) return todo.isReleased ? 'vacant' : 'taken';
  if (todo.isCalledFor) return 'vacant';
  return isForEveryone(todo) ? 'everyone' : 'unassigned';
}

export function namesParticipant(todo, turn) {
  return turn.addressees.some(
    (sender) => sender === todo.message.sender || sender === todo.assignee || sender === todo.lastMessage.sender,
  );
}

/** Returns the DueDate of a plausible `todo`, or null. Others are not worth the search. */
const getKnownDueDate = (context, todo) => (isPlausible(todo) ? getCurrentDueDate(context, todo) : null);

/** Tells whether `message` is sent more than GRACE_DAYS after the due date of `todo`. */
export function isOverdue(context, todo, message) {
  const graceStart = message.dayNumber - GRACE_DAYS;
  // No task is due before it is raised.
  const dueDate = todo.message.dayNumber < graceStart && getKnownDueDate(context, todo);
  return Boolean(dueDate) && dueDate.dayNumber < graceStart;
}

/** Tells whether one of `dates` is from `minDayCount` to `maxDayCount` days after `dueDate`. */
function hasDateAfter(dates, dueDate, minDayCount, maxDayCount) {
  for (let index = 0; index < dates.length; index++) {
    const dayCount = dates[index].dayNumber - dueDate.dayNumber;
    if (dayCount >= minDayCount && dayCount <= maxDayCount) return true;
  }
  return false;
}

/** Tells whether a turn has a date on the due day of `todo`. */
export function namesDueDay(context, todo, { dueDates }) {
  const dueDate = dueDates.length > 0 && getKnownDueDate(context, todo);
  return Boolean(dueDate) && hasDateAfter(dueDates, dueDate, 0, 0);
}

/** Returns how the time of `turn`, and the dates in it, relate to the due date of `todo`. */
export function getTimingFeatures(context, todo, turn) {
  const dueDate = getKnownDueDate(context, todo);
  if (!dueDate) return NO_TIMING;
  const { message, dueDates } = turn;
  const daysLeft = dueDate.dayNumber - message.dayNumber;
  return {
    isDueToday: daysLeft === 0,
    isDueAroundNow: Math.abs(daysLeft) <= GRACE_DAYS,
    isOverdue: isOverdue(context, todo, message),
    namesLaterDay:
      Math.abs(daysLeft) <= MAX_POSTPONEMENT_NOTICE_DAYS && hasDateAfter(dueDates, dueDate, 1, MAX_POSTPONEMENT_DAYS),
    namesDueDay: namesDueDay(context, todo, turn),
  };
}

const hasNounIn = ({ acts }, terms) => acts.some(({ action }) => terms.includes(action.nounTerm));

/**
 * Adds to `sum` the features that every hypothesis of the form "these `terms` of `message` are about `todo`" has.
 * `overlap` is the result of `store.measureOverlap` for them.
 */
export function addProximityFeatures(sum, store, todo, { message, terms, overlap }) {
  const { weights } = sum;
  const hours = Math.abs(message.timeMs - todo.lastMessage.timeMs) / HOUR_MS;
  const distance = Math.log1p(message.index - todo.lastMessage.index + hours / 2) / 2;
  sum.add(weights.todoScore, clampScore(todo.score));
  sum.add(weights.distance, distance);
  sum.addIf(weights.isContinuation, isContinuation(todo.lastMessage, message));
  if (todo.message !== message)
    sum.add(weights.contextOverlap, Math.min(store.measureContextOverlap(todo, terms), MAX_OVERLAP));
  if (overlap === 0) {
    sum.add(weights.unnamedDistance, distance);
    return;
  }
  sum.add(weights.overlap, Math.min(overlap, MAX_OVERLAP));
  sum.add(weights.hasOverlap, Math.min(overlap, 1));
  sum.add(weights.todoCoverage, overlap / todo.terms.values.length);
  sum.addIf(weights.sharesTaskNoun, hasNounIn(todo, terms));
}

/** Tells whether `todo` is so long overdue that `turn` would have to name it to be about it, and does not. */
export function isStale(context, todo, turn) {
  return !namesTodo(todo, turn) && todo.lastMessage !== turn.message && isOverdue(context, todo, turn.message);
}
