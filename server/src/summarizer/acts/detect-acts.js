import { findPhrase, hasPhrase } from '../text/phrases.js';
import { detectDatedThing, detectRequestedThing } from './bare-things.js';
import { detectClosingDate } from './closing-dates.js';
import { NEED_CUES, VERBLESS_CUES } from './cues.js';
import { findDeadline } from './dates.js';
import { detectDressCode } from './dress-code.js';
import { detectDuty } from './duties.js';
import { detectFormalRequest } from './formal-requests.js';
import { detectDeadline, detectListedThing, detectNeed, detectPayment, detectReturnedDocument } from './need-acts.js';
import { detectAllocation, detectClaim, detectDelivery, detectResponsibility } from './ownership-acts.js';
import { detectVerbActs } from './verb-acts.js';
import { mayHaveVerb } from './verb-readings.js';

const NO_ACTS = [];

function detectCuedAct(clause, context) {
  if (!hasPhrase(clause.tokens, VERBLESS_CUES)) return null;
  return (
    detectDuty(clause, context) ??
    detectNeed(clause) ??
    detectResponsibility(clause, context) ??
    detectClaim(clause, context)
  );
}

function detectDatedAct(clause, context) {
  if (clause.dates.length === 0) return null;
  return (
    detectReturnedDocument(clause) ??
    detectFormalRequest(clause, context) ??
    detectDeadline(clause) ??
    detectDatedThing(clause)
  );
}

function detectVerblessAct(clause, context) {
  if (clause.isQuestion)
    return detectCuedAct(clause, context) ?? detectFormalRequest(clause, context) ?? detectDeadline(clause);
  return (
    detectPayment(clause, context) ??
    detectDressCode(clause) ??
    detectRequestedThing(clause, context) ??
    detectCuedAct(clause, context) ??
    detectListedThing(clause) ??
    detectDatedAct(clause, context) ??
    detectAllocation(clause, context)
  );
}

/** Tells whether a reading without a verb is better: a participle, "leave (it to me)", "(tell me) who's coming". */
function isAmbiguous({ form, action }) {
  if (form === 'call' || form === 'bareCall')
    return action.category === 'other' && findDeadline(action.clause) !== undefined;
  // "Make sure the kids have hats"
  if (action.lemma === 'have' && form === 'everyone')
    return findPhrase(action.clause.tokens, NEED_CUES)?.label === 'assurance';
  return (
    (action.lemma === 'להיות' && form === 'promise') ||
    form === 'tersePlan' ||
    form === 'invitation' ||
    form === 'jointPlan' ||
    (form === 'imperative' && action.lemma === 'leave')
  );
}

function detectClauseActs(clause, context) {
  const isDated = !clause.isQuestion && (clause.sentence.dates.length > 0 || context.markers.thisWeek);
  const datedAct = isDated && (detectDelivery(clause) ?? detectClosingDate(clause, context));
  if (datedAct) return [datedAct];
  const verbActs = mayHaveVerb(clause) ? detectVerbActs(clause, context.members) : NO_ACTS;
  const verblessAct = verbActs.every(isAmbiguous) && detectVerblessAct(clause, context);
  return verblessAct && (verbActs.length === 0 || verblessAct.form !== 'deadline') ? [verblessAct] : verbActs;
}

/**
 * Returns the Acts of `sentence`, and reads no further clause once it has `maxCount`. `context` has the chat's
 * `members`, the sentence's `markers`, and the `offerer` who has just asked what to bring, if any.
 */
export function detectActs({ clauses }, context, maxCount) {
  let acts = NO_ACTS;
  for (let index = 0; index < clauses.length && acts.length < maxCount; index++) {
    const clauseActs = detectClauseActs(clauses[index], context);
    if (clauseActs.length > 0) acts = acts.concat(clauseActs);
  }
  return acts;
}
