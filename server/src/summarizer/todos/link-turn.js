import { scoreAct } from './act-score.js';
import { findImpliedAddressee } from './context.js';
import { linkAct } from './link-acts.js';
import { linkCancellation } from './link-cancellation.js';
import { linkListEntries } from './link-lists.js';
import { linkProgress, linkUnannouncedCompletion } from './link-progress.js';
import { linkReminders } from './link-reminders.js';
import { linkReschedule } from './link-reschedule.js';
import {
  linkItemNumber,
  linkJoining,
  linkNomination,
  linkOpeningAcceptance,
  linkVolunteer,
} from './link-volunteers.js';

/** An act below these log-odds is not linked. Replies can lift one that is above them into the digest. */
const MIN_ACT_SCORE = -2.2;

/** Tells whether `act`, in a message that reschedules `todo`, only words the new date: "I'll wait until Friday". */
function isPartOfReschedule(store, todo, { isClear, form, action }) {
  const isOwnTask =
    (isClear || form === 'call') && (action.lemma !== null || (form === 'neededThing' && action.nounKind !== null));
  if (form === 'payment') return todo.isPayment;
  return !isOwnTask || (action.isAnaphoric && form !== 'call') || todo.terms.hasAny(action.terms);
}

/** Links `turn` to the tasks of others that it is about without stating them: "me", "last day tomorrow!". */
function linkReplies(context, turn) {
  if (linkUnannouncedCompletion(context, turn)) return;
  linkVolunteer(context, turn);
  linkReminders(context, turn);
  linkNomination(context, turn);
}

/** Applies one message to the to-dos in `context.store`. */
export function linkTurn(context, turn) {
  if (turn.utterances.length === 0) return;
  for (const act of turn.acts) {
    act.addressee ??= findImpliedAddressee(context, act);
    scoreAct(context, act);
  }
  // A request for a loan is a task only once someone answers it.
  const acts = turn.acts.filter((act) => act.score >= MIN_ACT_SCORE || act.form === 'loan');
  linkCancellation(context, turn);
  if (turn.listEntries.length > 0) {
    for (const act of acts) linkAct(context, act);
    linkListEntries(context, turn);
    return;
  }
  if (linkJoining(context, turn) || linkItemNumber(context, turn)) return;
  const rescheduled = linkReschedule(context, turn);
  linkProgress(context, turn);
  linkOpeningAcceptance(context, turn);
  for (const act of acts) {
    if (!rescheduled || !isPartOfReschedule(context.store, rescheduled, act)) linkAct(context, act);
  }
  linkReplies(context, turn);
}
