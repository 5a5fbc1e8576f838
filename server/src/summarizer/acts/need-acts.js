// Acts that ask for money, a thing or a helper without naming an action.
import { findPhrase, findPhrases, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { isSameLine } from '../text/spans.js';
import { createAct } from './act.js';
import { createAction, readAction } from './action.js';
import { findAmountIndex } from './amounts.js';
import {
  AUXILIARIES,
  DURATION_CUES,
  FILLERS,
  HELPER_COUNTS,
  LEAD_INS,
  MARKERS,
  MODALS,
  NEED_CUES,
  PAST_AMOUNT_CUES,
  SUBJECTS,
} from './cues.js';
import { findDeadline, listDueDates } from './dates.js';
import { getListMarker } from './enumeration.js';
import { BRING, CONTACT, HANDLE, PAY, SEND, STATEMENT } from './implied-verbs.js';
import { findObjectEnd } from './object-end.js';
import { getImpliedLemma, getTaskNounKind } from './task-nouns.js';

/** How many sentences, from the one with an amount or a thing, may hold its deadline. */
const DEADLINE_SENTENCE_COUNT = 3;
const NON_PAYMENT_CATEGORIES = ['register', 'contact', 'prepare', 'maintain', 'check'];
const NON_OBJECT_OPENING = /^(?:at|until)$/;
const MAKE_SURE = { lemma: 'make sure', category: 'handle' };
const RETURN = { lemma: 'return', category: 'send' };

const listLabels = (tokens, table) => findPhrases(tokens, table).map((match) => match.label);
const listDeadlineSentences = ({ message, index }) => message.sentences.slice(index, index + DEADLINE_SENTENCE_COUNT);
const isBack = (token) => token.normalized === 'back';
const isPastVerb = (token) => token.verbs.length > 0 && token.verbs.every((verb) => verb.tense === 'past');

/** Tells whether `sentence` is about an action other than paying, so that its deadline is not that of an amount. */
function statesOtherAction({ tokens }) {
  const categories = tokens.filter((token) => !getTaskNounKind(token)).map(({ verbs }) => verbs[0]?.category);
  const mentionsPayment =
    categories.includes('pay') ||
    listLabels(tokens, MARKERS).includes('payment') ||
    tokens.some((token) => getTaskNounKind(token) === 'money');
  return !mentionsPayment && categories.some((category) => NON_PAYMENT_CATEGORIES.includes(category));
}

/** "£8 per child to my Monzo", "מקדמה 500 למשפחה" */
export function detectPayment(clause, { markers }) {
  const { tokens, sentence } = clause;
  const isRequested = markers.perPerson || markers.payment || markers.polite || markers.reminder;
  const amountIndex = isRequested || clause.message.dates.length > 0 ? findAmountIndex(tokens) : -1;
  if (amountIndex === -1) return null;
  const leadingTokens = tokens.slice(0, amountIndex);
  const hasDeadline = listDeadlineSentences(sentence).some(
    (other) => findDeadline(other) && (other === sentence || !statesOtherAction(other)),
  );
  if (!isRequested && !hasDeadline) return null;
  const isReport =
    leadingTokens.some(isPastVerb) ||
    (hasPhrase(leadingTokens, PAST_AMOUNT_CUES) && !(hasDeadline && markers.perPerson)) ||
    listLabels(leadingTokens, MODALS).includes('negation');
  return isReport ? null : createAct('request', 'payment', readAction(clause, PAY, amountIndex));
}

/** "Need two volunteers for the stall", "helpers needed for the fair", "still nobody for setup" */
function detectNeededHelper(clause, cue, subject) {
  const { tokens } = clause;
  const helper = [cue.end, skipPhrases(tokens, cue.end, FILLERS), cue.start]
    .map((index) => matchPhraseAt(tokens, index, SUBJECTS))
    .find((match) => match?.label === 'someone' && match.end >= cue.end);
  if (!helper && subject !== 'someone' && cue.label !== 'helper') return null;
  const helperEnd = helper?.end ?? cue.end;
  // The helpers' role gives the verb: "two drivers", "שני הורים מלווים".
  const roleIndex = tokens.slice(0, helperEnd + 1).findLastIndex(getImpliedLemma);
  const start = skipPhrases(tokens, Math.max(helperEnd, roleIndex + 1), HELPER_COUNTS);
  const verb = roleIndex === -1 ? HANDLE : { ...HANDLE, lemma: getImpliedLemma(tokens[roleIndex]) };
  const keepsPreposition = tokens[start - 1].normalized === 'for';
  const action = readAction(clause, verb, keepsPreposition ? start - 1 : start);
  return createAct('volunteerCall', 'neededHelper', action);
}

/** "They all need wellies", "צריך מכתב לעירייה", "forms are due Friday" */
function detectStatedNeed(clause, cue) {
  const { tokens } = clause;
  const leadingTokens = tokens.slice(0, cue.start);
  const modals = listLabels(leadingTokens.slice(-2), MODALS);
  // "Can I have your numbers by Friday?"
  const isAskedFor = tokens[cue.start + 1]?.normalized === 'i' && findDeadline(clause) !== undefined;
  if ((clause.isQuestion && !isAskedFor) || modals.includes('negation') || modals.includes('hypothetical')) return null;
  const subject = listLabels(leadingTokens, SUBJECTS).at(-1);
  if (cue.label === 'state') {
    const statement = readAction(clause, STATEMENT, skipPhrases(tokens, 0, LEAD_INS), tokens.length);
    // "One of us has to be there"
    if (subject === 'someone') return createAct('volunteerCall', 'neededHelper', statement);
    return createAct('need', 'requirement', statement, { subject });
  }
  // "Need to go", "the kit list is online"
  if (tokens[cue.end]?.normalized === 'to' || matchPhraseAt(tokens, cue.end, AUXILIARIES)) return null;
  const helperAct = detectNeededHelper(clause, cue, matchPhraseAt(tokens, 0, SUBJECTS)?.label);
  // "Needed at the hall" and "need until Monday" name no thing.
  if (helperAct || NON_OBJECT_OPENING.test(tokens[cue.end]?.normalized)) return helperAct;
  if (isAskedFor && findAmountIndex(tokens) === cue.end)
    return createAct('request', 'payment', readAction(clause, PAY, cue.end));
  const action = readAction(clause, subject === 'speaker' || isAskedFor ? SEND : BRING, cue.end);
  if (action.isAnaphoric && !findDeadline(clause)) return null;
  // "נשארו 200 שקל" is a balance.
  if (tokens[cue.start].normalized.includes('נשאר') && findAmountIndex(action.tokens) !== -1) return null;
  return createAct('need', cue.label === 'missing' ? 'missingThing' : 'neededThing', action, { subject });
}

/** "Make sure your child has a hat", "I'll make sure the invoice gets paid" */
function detectAssurance(clause, cue) {
  const action = readAction(clause, MAKE_SURE, cue.end);
  const isOwn = listLabels(clause.tokens.slice(0, cue.start), SUBJECTS).at(-1) === 'speaker';
  return isOwn ? createAct('commitment', 'promise', action) : createAct('request', 'polite', action);
}

/** "Library books are due back on Monday" */
function detectReturn(clause, cue) {
  const { tokens } = clause;
  const subject = tokens.slice(skipPhrases(tokens, 0, MODALS), cue.start);
  const action = createAction(clause, RETURN, [...subject, ...tokens.slice(cue.end)]);
  return clause.isQuestion ? null : createAct('need', 'requirement', action);
}

/** Dispatches on the kind of NEED_CUES phrase in `clause`. */
export function detectNeed(clause) {
  const cue = findPhrase(clause.tokens, NEED_CUES);
  switch (cue?.label) {
    case undefined:
      return null;
    case 'loan':
      return createAct('volunteerCall', 'loan', readAction(clause, BRING, cue.end));
    case 'reminder':
      return createAct('request', 'polite', readAction(clause, BRING, cue.end));
    case 'assurance':
      return detectAssurance(clause, cue);
    case 'dueBack':
      return detectReturn(clause, cue);
    case 'answer':
      return findDeadline(clause.sentence)
        ? createAct('request', 'polite', readAction(clause, CONTACT, cue.end))
        : null;
    default:
      return detectStatedNeed(clause, cue);
  }
}

/** "Medical form back to the office this Friday" */
export function detectReturnedDocument(clause) {
  const { tokens } = clause;
  const index = tokens.findIndex(isBack);
  if (index <= 0 || !listDueDates(clause).some((date) => date.hasDay)) return null;
  const subject = tokens.slice(0, index);
  const isDocument =
    getTaskNounKind(subject.at(-1)) === 'document' && subject.every((token) => token.term && !isPastVerb(token));
  return isDocument ? detectReturn(clause, { start: index, end: index + 1 }) : null;
}

/** "Forms due Friday", "אישורים עד מחר" */
export function detectDeadline(clause) {
  if (clause.terms.length === 0 || !findDeadline(clause) || hasPhrase(clause.tokens, DURATION_CUES)) return null;
  const { tokens } = clause;
  const start = skipPhrases(tokens, 0, MODALS);
  const dateIndex = tokens.findIndex((token) => token.date);
  const end = findObjectEnd(tokens, Math.max(start, dateIndex), STATEMENT);
  return createAct('need', 'deadline', createAction(clause, STATEMENT, tokens.slice(start, end)));
}

/** "2. A passport photo, on a white background. By Friday" */
export function detectListedThing(clause) {
  const { tokens, sentence } = clause;
  if (!tokens[0].lineIndex || getListMarker(clause) === null) return null;
  const hasDeadline = listDeadlineSentences(sentence).some(
    (other) => isSameLine(other, sentence) && findDeadline(other),
  );
  const startsWithThing = clause.terms.length > 1 && tokens.slice(0, 2).some(getTaskNounKind);
  return hasDeadline && startsWithThing ? createAct('need', 'neededThing', readAction(clause, BRING, 0)) : null;
}
