import { findPhrase, findPhrases, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { createAct } from './act.js';
import { createAction, isAmountAt, readAction } from './action.js';
import { FILLERS, MARKERS, MODALS, NEED_CUES, OWNERSHIP_PREFIXES, OWNERSHIP_SUFFIXES, SUBJECTS } from './cues.js';
import { findDeadline } from './dates.js';

const MAX_OWNED_THING_LENGTH = 5;

const listLabels = (tokens, table) => findPhrases(tokens, table).map((match) => match.label);
const isPastVerb = (token) => token.verbs.length > 0 && token.verbs.every((verb) => verb.tense === 'past');

function isShareAt(tokens, index) {
  const token = tokens[index];
  return (
    token.kind === 'number' &&
    !token.date &&
    token.text.length > 1 &&
    matchPhraseAt(tokens, index + 1, MARKERS)?.label === 'perPerson'
  );
}

/** "£8 per child to my Monzo", "מקדמה 500 למשפחה" */
function detectPayment(clause) {
  const { tokens } = clause;
  const amountIndex = tokens.findIndex((_, index) => isAmountAt(tokens, index) || isShareAt(tokens, index));
  if (amountIndex === -1 || tokens.some(isPastVerb)) return null;
  const markers = listLabels(tokens, MARKERS);
  const isOwed = markers.includes('perPerson') || markers.includes('payment') || findDeadline(clause);
  return isOwed ? createAct('request', 'payment', readAction(clause, { category: 'pay' }, amountIndex)) : null;
}

/** "They all need wellies", "צריך מכתב לעירייה" */
function detectNeed(clause) {
  const cue = findPhrase(clause.tokens, NEED_CUES);
  if (!cue) return null;
  const modals = listLabels(clause.tokens.slice(0, cue.start), MODALS);
  if (modals.includes('negation') || modals.includes('hypothetical')) return null;
  const subject = listLabels(clause.tokens.slice(0, cue.start), SUBJECTS).at(-1);
  const action = readAction(clause, { category: subject === 'speaker' ? 'send' : 'bring' }, cue.end);
  return action.isAnaphoric ? null : createAct('need', 'neededThing', action, { subject });
}

/** "I'm on drinks", "תומר, אתם על החלה" */
function detectResponsibility(clause, members) {
  const { tokens } = clause;
  const cue = findPhrase(tokens, OWNERSHIP_PREFIXES);
  if (!cue) return null;
  const start = Math.min(skipPhrases(tokens, 0, FILLERS), cue.start);
  const name = members.matchNameAt(tokens, start);
  const pronoun = matchPhraseAt(tokens, name?.end ?? start, SUBJECTS);
  if (!((pronoun ?? name)?.end >= cue.start)) return null;
  const action = readAction(clause, { category: 'handle' }, cue.end);
  if (action.isAnaphoric) return null;
  if (pronoun?.label.startsWith('speaker')) return createAct('commitment', 'responsibility', action);
  if (pronoun?.label === 'someone') return createAct('volunteerCall', 'bareCall', action);
  return createAct('request', 'responsibility', action, { subject: 'listener' });
}

/** "Ham is on me", "הבשר עליי" */
function detectClaim(clause) {
  const cue = findPhrase(clause.tokens, OWNERSHIP_SUFFIXES);
  if (!cue) return null;
  const thing = clause.tokens.slice(skipPhrases(clause.tokens, 0, FILLERS), cue.start);
  if (thing.length > MAX_OWNED_THING_LENGTH || !thing.at(-1)?.term || findPhrase(thing, SUBJECTS)) return null;
  return createAct('commitment', 'claim', createAction(clause, { category: 'handle' }, thing));
}

/** "אני מים וכוסות", "Fintan - drink" */
function detectAllocation(clause, members) {
  if (clause.index > 0) return null;
  const { tokens } = clause.sentence;
  const start = skipPhrases(tokens, 0, FILLERS);
  if (start === tokens.length) return null;
  const pronoun = matchPhraseAt(tokens, start, SUBJECTS);
  const owner =
    pronoun?.label.startsWith('speaker') && clause.language === 'he' ? pronoun : members.matchNameAt(tokens, start);
  const thing = owner ? tokens.slice(owner.end) : [];
  if (
    !thing[0]?.term ||
    thing.length > MAX_OWNED_THING_LENGTH ||
    thing.some((token) => token.verbs.length > 0 && token.language === 'he')
  )
    return null;
  const action = createAction(clause, { category: 'bring' }, thing);
  return owner === pronoun
    ? createAct('commitment', 'ownAllocation', action)
    : createAct('request', 'allocation', action, { addressee: owner.sender });
}

/** "Forms due Friday", "אישורים עד מחר" */
function detectDeadline(clause) {
  if (clause.terms.length === 0 || !findDeadline(clause)) return null;
  const tokens = clause.tokens.slice(skipPhrases(clause.tokens, 0, MODALS));
  return createAct('need', 'deadline', createAction(clause, { category: 'statement' }, tokens));
}

/** Returns the act of a `clause` that names a thing instead of an action, or null. */
export function detectNounAct(clause, members) {
  if (clause.isQuestion) return detectResponsibility(clause, members);
  return (
    detectPayment(clause) ??
    detectNeed(clause) ??
    detectResponsibility(clause, members) ??
    detectClaim(clause) ??
    detectDeadline(clause) ??
    detectAllocation(clause, members)
  );
}
