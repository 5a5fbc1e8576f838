import { scoreAct } from './act-score.js';
import { findImpliedAddressee } from './context.js';
import { linkAct } from './link-acts.js';
import { linkCancellation } from './link-cancellation.js';
import { linkListEntries } from './link-lists.js';
import { linkPostponement } from './link-postponement.js';
import { linkProgress } from './link-progress.js';
import { linkJoining, linkOpeningAcceptance, linkReplies } from './link-replies.js';

/** An act below these log-odds is not linked. Replies can lift one that is above them into the digest. */
const MIN_ACT_SCORE = -2.5;

/** Tells whether `act`, in a message that postpones `todo`, only words the postponement: "I'll wait until Friday". */
function isPartOfPostponement(store, todo, { isClear, action }) {
  return !isClear || !action.lemma || store.measureOverlap(todo, action.terms) > 0;
}

/** Applies one message to the to-dos in `context.store`. */
export function linkTurn(context, turn) {
  if (turn.utterances.length === 0) return;
  for (const act of turn.acts) {
    act.addressee ??= findImpliedAddressee(context, act);
    scoreAct(context, act);
  }
  const acts = turn.acts.filter((act) => act.score >= MIN_ACT_SCORE);
  linkCancellation(context, turn);
  if (turn.listEntries.length > 0) {
    for (const act of acts) linkAct(context, act);
    linkListEntries(context, turn);
    return;
  }
  if (linkJoining(context, turn)) return;
  const postponed = linkPostponement(context, turn);
  linkProgress(context, turn);
  linkOpeningAcceptance(context, turn);
  for (const act of acts) {
    if (!postponed || !isPartOfPostponement(context.store, postponed, act)) linkAct(context, act);
  }
  linkReplies(context, turn);
}
