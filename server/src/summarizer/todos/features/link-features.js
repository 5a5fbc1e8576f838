import { countDaysBetween, getDate } from '../../dates/wall-clock.js';
import { DAY_MS, HOUR_MS } from '../../text/time.js';
import { isContinuation } from '../context.js';
import { resolveDueDate } from '../due-date.js';
import { isForEveryone } from '../todo.js';

const MAX_OVERLAP = 2;
const MAX_SCORE = 2;

export const clampScore = (score) => Math.max(-MAX_SCORE, Math.min(score, MAX_SCORE)) / MAX_SCORE;

/** Returns what `todo` is to `sender`. */
export function getRelation(todo, sender) {
  if (todo.assignee === sender) return todo.status === 'requested' ? 'asked' : 'own';
  if (todo.assignee) return todo.isReleased ? 'vacant' : 'taken';
  if (todo.history.has('called')) return 'vacant';
  return isForEveryone(todo) ? 'everyone' : 'unassigned';
}

export function namesParticipant(todo, turn) {
  return [todo.message.sender, todo.assignee, todo.lastMessage.sender].some((sender) => turn.addressees.has(sender));
}

/** Returns how the time of `message`, and the dates in it, relate to the due date of `todo`. */
export function getTimingFeatures(context, todo, message) {
  const { day: dueDay, dayNumber } = resolveDueDate(context, todo) ?? {};
  const daysLeft = dayNumber - Math.floor(message.timeMs / DAY_MS);
  return {
    isDueToday: daysLeft === 0,
    isDueAroundNow: Math.abs(daysLeft) <= 2,
    isOverdue: daysLeft < -2,
    namesLaterDay:
      daysLeft >= -12 &&
      daysLeft <= 8 &&
      message.dates.some((date) => getDate(date.value) > dueDay && countDaysBetween(dueDay, date.value) <= 21),
    namesDueDay: message.dates.some((date) => getDate(date.value) === dueDay),
  };
}

/** Returns the features that every hypothesis of the form "these `terms` of `message` are about `todo`" has. */
export function getProximityFeatures({ store }, todo, message, terms) {
  const overlap = store.measureOverlap(todo, terms);
  const hours = Math.abs(message.timeMs - todo.lastMessage.timeMs) / HOUR_MS;
  const distance = Math.log1p(message.index - todo.lastMessage.index + hours / 2) / 2;
  return {
    todoScore: clampScore(todo.score),
    overlap: Math.min(overlap, MAX_OVERLAP),
    hasOverlap: Math.min(overlap, 1),
    todoCoverage: overlap / Math.max(todo.terms.size, 1),
    sharesTaskNoun: overlap > 0 && todo.acts.some(({ action }) => terms.includes(action.nounTerm)),
    contextOverlap: todo.message !== message && Math.min(store.measureContextOverlap(todo, terms), MAX_OVERLAP),
    distance,
    unnamedDistance: overlap === 0 && distance,
    isContinuation: isContinuation(todo.lastMessage, message),
  };
}
