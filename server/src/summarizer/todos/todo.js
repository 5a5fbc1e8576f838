import { getListMarker } from '../acts/enumeration.js';
import { DAY_MS } from '../text/time.js';

const MIN_PLAUSIBLE_SCORE = -1;
const MAX_REPLY_MESSAGE_COUNT = 20;
const MAX_REPLY_DELAY_MS = 2 * DAY_MS;
export const NEAR_MESSAGE_COUNT = 6;
const ON_SITE_CATEGORIES = ['bring', 'transport', 'prepare', 'handle', 'other', 'unlisted'];
const ADVANCE_CATEGORIES = ['book', 'check', 'contact', 'pay'];
const OCCASION_MARKERS = ['occasion', 'dayBefore', 'weekBefore'];
const ON_SITE_NOUN_KINDS = ['food', 'supply'];

/**
 * The state of a task, as far as the chat has been read.
 * @typedef {object} Todo
 * @property {object} message The message that raised the task.
 * @property {object} lastMessage The latest message about it.
 * @property {import('../acts/index.js').Act[]} acts Every act that states it.
 * @property {number} score The highest score of those acts.
 * @property {Set<string>} terms The terms that name it.
 * @property {Set<string>} lemmas Its verbs.
 * @property {Set<string>} contextTerms The other terms of the sentences around it.
 * @property {'open' | 'requested' | 'accepted' | 'done' | 'cancelled'} status
 * @property {string | null} assignee
 * @property {boolean} isReleased Another member may take over: the assignee has backed out, or never writes.
 * @property {Set<'called' | 'volunteered' | 'refused'>} history
 * @property {object | null} antecedent What the pronoun of its first act stands for.
 * @property {object | null} reschedule The sentence that last moved its due date.
 * @property {number} revision Counts its citations and assignments.
 * @property {{ dueDate: object | null, revision: number } | null} dueDateCache See `getCurrentDueDate`.
 * @property {object[]} sources The sentences to cite.
 */

/** @returns {Todo} */
export function createTodo(act) {
  const { message } = act.turn;
  return {
    message,
    lastMessage: message,
    acts: [],
    score: act.score,
    terms: new Set(),
    lemmas: new Set(),
    contextTerms: new Set(),
    status: 'open',
    assignee: null,
    isReleased: false,
    history: new Set(),
    antecedent: null,
    reschedule: null,
    revision: 0,
    dueDateCache: null,
    sources: [],
  };
}

export const getMainAct = (todo) => todo.acts.find((act) => act.score === todo.score);

/** Tells whether an act or a to-do is more likely a task than not. */
export const isLikely = ({ score }) => score > 0;

/** Tells whether an act or a to-do is likely enough to be a task that others may depend on it. */
export const isPlausible = ({ score }) => score >= MIN_PLAUSIBLE_SCORE;

export const hasMarker = (todo, marker) => todo.acts.some((act) => act.utterance.markers.includes(marker));

export const isListed = ({ acts: [act] }) => act.form === 'listEntry' || getListMarker(act.action.clause) !== null;

export const isPayment = (todo) => todo.acts.some((act) => act.action.category === 'pay');

export const isForEveryone = (todo) =>
  !todo.assignee && !todo.history.has('called') && todo.acts.some((act) => act.isForEveryone);

export const isVacant = (todo) => todo.isReleased || (!todo.assignee && !isForEveryone(todo));

/** Tells whether `todo` is unfinished, is not the task of the sender of `message`, and does not cite `message` yet. */
export const isOfOther = (todo, message) =>
  todo.status !== 'done' && todo.assignee !== message.sender && todo.lastMessage !== message;

/** Tells whether `message` is in the same exchange as the last message about `todo`. */
export const isNear = (todo, message) => message.index - todo.lastMessage.index <= NEAR_MESSAGE_COUNT;

/** Tells whether `message` comes soon enough after the last message about `todo` to refer to it without naming it. */
export function isInReplyRange(todo, message) {
  const { index, timeMs } = todo.lastMessage;
  return message.index - index <= MAX_REPLY_MESSAGE_COUNT && message.timeMs - timeMs <= MAX_REPLY_DELAY_MS;
}

/** Tells whether `todo` is the kind of task that is done at an event, unlike a booking or a payment. */
export function isOnSite(todo) {
  const { category, nounKind } = getMainAct(todo).action;
  return ON_SITE_CATEGORIES.includes(category) || ON_SITE_NOUN_KINDS.includes(nounKind);
}

/** Tells whether `todo` says "on the day" or "the night before". */
export function refersToOccasion(todo) {
  const { form, turn } = todo.acts[0];
  if (form === 'listEntry' && turn.markers.has('occasion')) return true;
  return todo.acts.some(({ utterance }) => utterance.markers.some((marker) => OCCASION_MARKERS.includes(marker)));
}

export const sharesConcept = (todo, { concepts }) => concepts.some((concept) => todo.contextTerms.has(concept));

/** Tells whether `todo` is done ahead of any event that it serves, as a booking or a phone call is. */
export function isInAdvance(todo) {
  return ADVANCE_CATEGORIES.includes(getMainAct(todo).action.category) && !isOnSite(todo) && !refersToOccasion(todo);
}
