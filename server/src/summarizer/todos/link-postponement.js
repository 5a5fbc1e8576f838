import { listDueDates } from '../acts/dates.js';
import { getPostponementFeatures } from './features/follow-up-features.js';
import { getTimingFeatures } from './features/link-features.js';
import { isPlausible } from './todo.js';

/** A missed postponement leaves a wrong date and often a duplicate to-do, so it needs less than even odds. */
const MIN_POSTPONEMENT_SCORE = -0.4;

/**
 * Links a message in which whoever is in charge of a task moves its due date: "you have until Monday", "will be Friday
 * now". Returns the to-do, or null.
 */
export function linkPostponement(context, turn) {
  const { store, model, occasions } = context;
  const { message, terms } = turn;
  if (turn.dueDates.length === 0) return null;
  const givesNewDate = (sentence) =>
    listDueDates(sentence).length > 0 && !sentence.clauses.some(occasions.isAnnouncement);
  const sentences = message.sentences.filter(givesNewDate);
  if (sentences.length === 0) return null;

  const isInCharge = (todo) =>
    (todo.assignee ?? todo.message.sender) === message.sender ||
    (!todo.assignee && store.measureOverlap(todo, terms) > 0);
  const options = store
    .findCandidates(message, terms)
    .filter(
      (todo) =>
        todo.status !== 'done' &&
        isPlausible(todo) &&
        isInCharge(todo) &&
        getTimingFeatures(context, todo, turn).namesLaterDay,
    );
  const maxOverlap = store.measureMaxOverlap(options, terms);
  const getFeatures = (todo) => getPostponementFeatures(context, todo, turn, maxOverlap);
  const todo = model.choose('postponement', turn, options, getFeatures, MIN_POSTPONEMENT_SCORE);
  if (!todo) return null;
  const hasDeadline = (sentence) => sentence.dates.some((date) => date.isDeadline);
  todo.postponement = sentences.findLast(hasDeadline) ?? sentences.at(-1);
  store.cite(todo, todo.postponement);
  return todo;
}
