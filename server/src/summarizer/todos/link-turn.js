import { scoreAct } from './act-score.js';
import { findImpliedAddressee, isOffer } from './context.js';
import { linkAct } from './link-acts.js';
import { linkCancellation } from './link-cancellation.js';
import { linkListEntries } from './link-lists.js';
import { linkProgress, linkUnannouncedCompletion } from './link-progress.js';
import { linkReminders, mayRemind } from './link-reminders.js';
import { linkReschedule } from './link-reschedule.js';
import {
  linkItemNumber,
  linkJoining,
  linkNomination,
  linkOpeningAcceptance,
  linkVolunteer,
  mayVolunteer,
} from './link-volunteers.js';
import { isPlausible } from './todo.js';

/** An act below these log-odds is not linked. Replies can lift one that is above them into the digest. */
const MIN_ACT_SCORE = -2.2;
const NO_TODOS = [];

/** Tells whether `act`, in a message that reschedules `todo`, only words the new date: "I'll wait until Friday". */
function isPartOfReschedule(todo, { isClear, form, action }) {
  const isOwnTask =
    (isClear || form === 'call') && (action.lemma !== null || (form === 'neededThing' && action.nounKind !== null));
  if (form === 'payment') return todo.isPayment;
  return !isOwnTask || (action.isAnaphoric && form !== 'call') || todo.terms.hasAny(action.terms);
}

const isPending = (todo) => todo.status !== 'done' && isPlausible(todo);

/** Returns the to-dos of which a turn may remind, or whose date it may move. */
const findPendingTodos = (store, { message, terms, concepts }) =>
  store.findCandidates(message, terms, concepts).filter(isPending);

/** Links `turn` to the tasks of others that it is about without stating them: "me", "last day tomorrow!". */
function linkReplies(context, turn, pendingTodos) {
  if (turn.pastVerbs.length > 0 && linkUnannouncedCompletion(context, turn)) return;
  if (mayVolunteer(context.store, turn)) linkVolunteer(context, turn);
  if (pendingTodos.length > 0) linkReminders(context, turn, pendingTodos);
  linkNomination(context, turn);
}

/** Scores the acts of `turn`, and returns those that are worth linking. */
function selectActs(context, turn) {
  for (const act of turn.acts) {
    act.addressee ??= findImpliedAddressee(context, act);
    scoreAct(context, act);
  }
  // A request for a loan is a task only once someone answers it.
  return turn.acts.filter((act) => act.score >= MIN_ACT_SCORE || act.form === 'loan');
}

function linkActs(context, acts, rescheduled) {
  for (const act of acts) if (!rescheduled || !isPartOfReschedule(rescheduled, act)) linkAct(context, act);
}

/** Applies one message to the to-dos in `context.store`. Most messages need few of the steps. */
export function linkTurn(context, turn) {
  const { utterances, markers, listEntries, dueDates } = turn;
  if (utterances.length === 0) return;
  const hasActs = turn.acts.length > 0;
  let acts = hasActs ? selectActs(context, turn) : turn.acts;
  const takeOver = markers.cancellation && linkCancellation(context, turn);
  if (takeOver) acts = acts.filter((act) => act !== takeOver);
  if (listEntries.length > 0) {
    linkActs(context, acts, null);
    linkListEntries(context, turn);
    return;
  }
  if ((markers.joining || isOffer(turn)) && linkJoining(context, turn)) return;
  const isClaim = markers.possession || markers.acceptance || (hasActs && turn.acts[0].type === 'commitment');
  if (isClaim && linkItemNumber(context, turn)) return;
  const pendingTodos = mayRemind(turn) ? findPendingTodos(context.store, turn) : NO_TODOS;
  const rescheduled = dueDates.length > 0 ? linkReschedule(context, turn, pendingTodos) : null;
  const assignedTodos = context.store.listAssignedTodos(turn.message);
  if (assignedTodos.length > 0) linkProgress(context, turn, assignedTodos);
  if (hasActs) {
    linkOpeningAcceptance(context, turn);
    linkActs(context, acts, rescheduled);
  }
  linkReplies(context, turn, pendingTodos);
}
