import { getListMarker } from '../acts/enumeration.js';
import { findBest } from '../text/collections.js';
import { TermSet } from '../text/term-set.js';
import { DAY_MS } from '../text/time.js';

const MIN_PLAUSIBLE_SCORE = -1;
const MAX_REPLY_MESSAGE_COUNT = 20;
const MAX_REPLY_DELAY_MS = 2 * DAY_MS;
export const NEAR_MESSAGE_COUNT = 6;
const ON_SITE_CATEGORIES = ['bring', 'transport', 'prepare', 'handle', 'other', 'unlisted'];
const ADVANCE_CATEGORIES = ['book', 'check', 'contact', 'pay'];
const ON_SITE_NOUN_KINDS = ['food', 'supply'];

/**
 * The state of a task, as far as the chat has been read.
 * @typedef {object} Todo
 * @property {object} message The message that raised the task.
 * @property {object} lastMessage The latest message about it.
 * @property {import('../acts/act.js').Act[]} acts Every act that states it.
 * @property {number} score The highest score of those acts.
 * @property {import('../acts/act.js').Act} mainAct The first with that score.
 * @property {boolean} isPayment
 * @property {boolean} hasGroupAct One of its acts is for everyone.
 * @property {boolean} refersToOccasion It says "on the day" or "the night before".
 * @property {boolean} isOnSite It is the kind of task that is done at an event, unlike a booking or a payment.
 * @property {boolean} isInAdvance It is done ahead of any event that it serves, as a booking or a phone call is.
 * @property {TermSet} terms The terms that name it.
 * @property {string[]} lemmas Its verbs.
 * @property {TermSet} concepts Those of its acts. See `listConcepts`.
 * @property {TermSet} contextTerms The other terms of the sentences around it.
 * @property {'open' | 'requested' | 'accepted' | 'done' | 'cancelled'} status
 * @property {string | null} assignee
 * @property {boolean} isReleased Another member may take over: the assignee has backed out, or never writes.
 * @property {boolean} isCalledFor A volunteer has been sought for it.
 * @property {boolean} isVolunteeredFor A member other than its author has taken it.
 * @property {boolean} isRefused An assignee has handed it back.
 * @property {object | null} antecedent What the pronoun of its first act stands for.
 * @property {object | null} reschedule The sentence that last moved its due date.
 * @property {number} revision Counts its citations and assignments.
 * @property {{ dueDate: object | null, revision: number } | null} dueDateCache See `getCurrentDueDate`.
 * @property {object[]} sources The sentences to cite.
 * @property {number} searchIndex The number of the store's last search that visited it, so that no search lists it twice.
 */

/** @returns {Todo} */
export function createTodo(act) {
  const { message } = act.turn;
  return {
    message,
    lastMessage: message,
    acts: [],
    score: act.score,
    mainAct: act,
    isPayment: false,
    hasGroupAct: false,
    refersToOccasion: false,
    isOnSite: false,
    isInAdvance: false,
    terms: new TermSet(),
    lemmas: [],
    concepts: new TermSet(),
    contextTerms: new TermSet(),
    status: 'open',
    assignee: null,
    isReleased: false,
    isCalledFor: false,
    isVolunteeredFor: false,
    isRefused: false,
    antecedent: null,
    reschedule: null,
    revision: 0,
    dueDateCache: null,
    sources: [],
    searchIndex: -1,
  };
}

const isOccasionReference = ({ utterance: { markers } }) => markers.occasion || markers.dayBefore || markers.weekBefore;

/** Sets the `acts` of `todo`, and the fields that derive from them. */
export function setActs(todo, acts) {
  const mainAct = findBest(acts, (act) => act.score, -Infinity);
  const { category, nounKind } = mainAct.action;
  todo.acts = acts;
  todo.score = mainAct.score;
  todo.mainAct = mainAct;
  todo.isPayment = acts.some((act) => act.action.category === 'pay');
  todo.hasGroupAct = acts.some((act) => act.isForEveryone);
  todo.refersToOccasion =
    (acts[0].form === 'listEntry' && acts[0].turn.markers.occasion) || acts.some(isOccasionReference);
  todo.isOnSite = ON_SITE_CATEGORIES.includes(category) || ON_SITE_NOUN_KINDS.includes(nounKind);
  todo.isInAdvance = ADVANCE_CATEGORIES.includes(category) && !todo.isOnSite && !todo.refersToOccasion;
}

/** Tells whether an act or a to-do is more likely a task than not. */
export const isLikely = ({ score }) => score > 0;

/** Tells whether an act or a to-do is likely enough to be a task that others may depend on it. */
export const isPlausible = ({ score }) => score >= MIN_PLAUSIBLE_SCORE;

export const isListed = ({ acts: [act] }) => act.form === 'listEntry' || getListMarker(act.action.clause) !== null;

export const isForEveryone = (todo) => todo.hasGroupAct && !todo.assignee && !todo.isCalledFor;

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

export const sharesConcept = ({ concepts }, turn) => concepts.values.length > 0 && concepts.hasAny(turn.concepts);

/** Tells whether `turn` has a term or a concept of `todo`. */
export const namesTodo = (todo, turn) => todo.terms.hasAny(turn.terms) || sharesConcept(todo, turn);
