import { linkAcceptance, linkCommitment, linkJoining } from './link-commitments.js';
import { linkListEntries } from './link-lists.js';
import { linkAnswer, linkCancellation, linkWithdrawal } from './link-replies.js';
import { linkRequest } from './link-requests.js';
import { linkAddition, linkUpdate } from './link-updates.js';

const WEAK_FORMS = ['deadline', 'tersePlan', 'imperative'];

function linkAct(context, act, utterance, turn) {
  if (act.type === 'commitment') return linkCommitment(context, act, utterance, turn);
  const todo = linkRequest(context, act, utterance, turn);
  if (act.type === 'volunteerCall') todo.history.add('called');
  return todo;
}

function linkUtterance(context, utterance, turn) {
  const { acts, markers } = utterance;
  const hasCommitment = acts.some((act) => act.type === 'commitment' && !WEAK_FORMS.includes(act.form));
  if (!hasCommitment && !markers.includes('refusal')) {
    if (markers.includes('joining') && linkJoining(context, utterance, turn)) return;
    if (markers.includes('acceptance') && linkAcceptance(context, utterance, turn)) return;
  }
  if (acts.every((act) => WEAK_FORMS.includes(act.form))) {
    if (acts.every((act) => act.form !== 'imperative') && linkAddition(context, utterance, turn)) return;
    if (linkUpdate(context, utterance, turn)) return;
  }
  for (const act of acts) linkAct(context, act, utterance, turn);
}

/** Applies one message to the to-dos in `context.store`. */
export function linkTurn(context, turn) {
  linkCancellation(context, turn);
  linkAnswer(context, turn);
  linkWithdrawal(context, turn);
  // The lines above a list introduce it ("copy and add your name") and state no task of their own.
  const listStart = turn.listEntries[0]?.sentence.tokens[0].lineIndex;
  for (const utterance of turn.utterances) {
    if (utterance.sentence.tokens[0].lineIndex !== listStart - 1) linkUtterance(context, utterance, turn);
  }
  linkListEntries(context, turn);
}
