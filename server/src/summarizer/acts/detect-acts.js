import { detectDeadline, detectListedThing, detectNeed, detectPayment, detectRequestedThing } from './need-acts.js';
import { detectAllocation, detectClaim, detectDelivery, detectResponsibility } from './ownership-acts.js';
import { detectVerbActs } from './verb-acts.js';

const STATEMENT_DETECTORS = [
  detectPayment,
  detectNeed,
  detectResponsibility,
  detectClaim,
  detectListedThing,
  detectRequestedThing,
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

/** Tells whether a reading without a verb is better: the verb may be a participle, or is "leave (it to me)". */
function isDoubtful({ form, action }) {
  return form === 'tersePlan' || form === 'jointPlan' || (form === 'imperative' && action.lemma === 'leave');
}

function detectClauseActs(clause, context) {
  const delivery = detectDelivery(clause);
  if (delivery) return [delivery];
  const verbActs = detectVerbActs(clause, context.members);
  const verblessAct = verbActs.every(isDoubtful) && detectVerblessAct(clause, context);
  return verblessAct && (verbActs.length === 0 || verblessAct.form !== 'deadline') ? [verblessAct] : verbActs;
}

/** Returns the Acts of `sentence`. `context` has the chat's `members` and the sentence's `markers`. */
export function detectActs(sentence, context) {
  const acts = [];
  for (const clause of sentence.clauses) acts.push(...detectClauseActs(clause, context));
  return acts;
}
