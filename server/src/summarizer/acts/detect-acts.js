import { detectDeadline, detectNeed, detectPayment } from './need-acts.js';
import { detectAllocation, detectClaim, detectResponsibility } from './ownership-acts.js';
import { detectVerbActs } from './verb-acts.js';

const STATEMENT_DETECTORS = [
  detectPayment,
  detectNeed,
  detectResponsibility,
  detectClaim,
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

/** Returns the Acts of `sentence`. `context` has the chat's `members` and the sentence's `markers`. */
export function detectActs(sentence, context) {
  const acts = [];
  for (const clause of sentence.clauses) {
    const verbActs = detectVerbActs(clause, context.members);
    const verblessAct = verbActs.every(isDoubtful) && detectVerblessAct(clause, context);
    if (verblessAct && (verbActs.length === 0 || verblessAct.form !== 'deadline')) acts.push(verblessAct);
    else acts.push(...verbActs);
  }
  return acts;
}
