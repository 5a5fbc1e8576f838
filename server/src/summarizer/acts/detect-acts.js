import { detectClosingDate } from './closing-dates.js';
import { findDeadline } from './dates.js';
import {
  detectDeadline,
  detectListedThing,
  detectNeed,
  detectPayment,
  detectRequestedThing,
  detectReturnedDocument,
} from './need-acts.js';
import { detectAllocation, detectClaim, detectDelivery, detectResponsibility } from './ownership-acts.js';
import { detectVerbActs } from './verb-acts.js';

const STATEMENT_DETECTORS = [
  detectPayment,
  detectRequestedThing,
  detectNeed,
  detectResponsibility,
  detectClaim,
  detectListedThing,
  detectReturnedDocument,
  detectDeadline,
  detectAllocation,
];
const QUESTION_DETECTORS = [detectNeed, detectResponsibility, detectClaim, detectDeadline];

function detectVerblessAct(clause, context) {
  for (const detectAct of clause.isQuestion ? QUESTION_DETECTORS : STATEMENT_DETECTORS) {
    const act = detectAct(clause, context);
    if (act) return act;
  }
  return null;
}

/** Tells whether a reading without a verb is better: a participle, "leave (it to me)", "(tell me) who's coming". */
function isDoubtful({ form, action }) {
  if (form === 'call' || form === 'bareCall')
    return action.category === 'other' && findDeadline(action.clause) !== undefined;
  return (
    (action.lemma === 'להיות' && form === 'promise') ||
    form === 'tersePlan' ||
    form === 'invitation' ||
    form === 'jointPlan' ||
    (form === 'imperative' && action.lemma === 'leave')
  );
}

function detectClauseActs(clause, context) {
  const datedAct = detectDelivery(clause) ?? detectClosingDate(clause, context);
  if (datedAct) return [datedAct];
  const verbActs = detectVerbActs(clause, context.members);
  const verblessAct = verbActs.every(isDoubtful) && detectVerblessAct(clause, context);
  return verblessAct && (verbActs.length === 0 || verblessAct.form !== 'deadline') ? [verblessAct] : verbActs;
}

/**
 * Returns the Acts of `sentence`. `context` has the chat's `members`, the sentence's `markers`, and the `offerer` who
 * has just asked what to bring, if any.
 */
export function detectActs(sentence, context) {
  const acts = [];
  for (const clause of sentence.clauses) acts.push(...detectClauseActs(clause, context));
  return acts;
}
