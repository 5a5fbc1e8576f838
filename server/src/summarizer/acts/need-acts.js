// Acts that ask for money, a thing or a helper without naming an action.
import { findPhrase, findPhrases, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { createAct } from './act.js';
import { createAction, findAmountIndex, findObjectEnd, readAction, STATEMENT } from './action.js';
import { FILLERS, MODALS, NEED_CUES, PAST_AMOUNT_CUES, SUBJECTS } from './cues.js';
import { findDeadline } from './dates.js';

const PAYMENT_MARKERS = ['perPerson', 'payment', 'polite', 'reminder'];
/** How many sentences, from the one with the amount, may hold the deadline of a payment. */
const PAYMENT_SENTENCE_COUNT = 3;
const BRING = { category: 'bring' };
const CONTACT = { category: 'contact' };
const PAY = { category: 'pay' };
const SEND = { category: 'send' };

const listLabels = (tokens, table) => findPhrases(tokens, table).map((match) => match.label);
const isPastVerb = (token) => token.verbs.length > 0 && token.verbs.every((verb) => verb.tense === 'past');

/** "£8 per child to my Monzo", "מקדמה 500 למשפחה" */
export function detectPayment(clause, { markers }) {
  const { tokens, sentence, message } = clause;
  const amountIndex = findAmountIndex(tokens);
  if (amountIndex === -1) return null;
  const leadingTokens = tokens.slice(0, amountIndex);
  const isReport =
    leadingTokens.some(isPastVerb) ||
    hasPhrase(leadingTokens, PAST_AMOUNT_CUES) ||
    listLabels(leadingTokens, MODALS).includes('negation');
  const isOwed =
    PAYMENT_MARKERS.some((marker) => markers.includes(marker)) ||
    message.sentences.slice(sentence.index, sentence.index + PAYMENT_SENTENCE_COUNT).some(findDeadline);
  return isOwed && !isReport ? createAct('request', 'payment', readAction(clause, PAY, amountIndex)) : null;
}

/** "Need two volunteers for the stall", "helpers needed for the fair", "still nobody for setup" */
function detectNeededHelper(clause, cue, subject) {
  const helper = matchPhraseAt(clause.tokens, cue.end, SUBJECTS);
  if (helper?.label !== 'someone' && subject !== 'someone' && cue.label !== 'helper') return null;
  const start = helper?.label === 'someone' ? helper.end : cue.end;
  const keepsPreposition = clause.tokens[start - 1].normalized === 'for';
  return createAct(
    'volunteerCall',
    'neededHelper',
    readAction(clause, { category: 'handle' }, keepsPreposition ? start - 1 : start),
  );
}

/** "They all need wellies", "צריך מכתב לעירייה", "forms are due Friday" */
function detectStatedNeed(clause, cue) {
  const { tokens } = clause;
  const leadingTokens = tokens.slice(0, cue.start);
  const modals = listLabels(leadingTokens.slice(-2), MODALS);
  if (clause.isQuestion || modals.includes('negation') || modals.includes('hypothetical')) return null;
  const subject = listLabels(leadingTokens, SUBJECTS).at(-1);
  if (cue.label === 'state') {
    const statement = readAction(clause, STATEMENT, skipPhrases(tokens, 0, FILLERS), tokens.length);
    return createAct('need', 'requirement', statement, { subject });
  }
  if (tokens[cue.end]?.normalized === 'to') return null;
  const helperAct = detectNeededHelper(clause, cue, matchPhraseAt(tokens, 0, SUBJECTS)?.label);
  const action = readAction(clause, subject === 'speaker' ? SEND : BRING, cue.end);
  if (helperAct || (action.isAnaphoric && !findDeadline(clause))) return helperAct;
  return createAct('need', cue.label === 'missing' ? 'missingThing' : 'neededThing', action, { subject });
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
    case 'answer':
      return findDeadline(clause.sentence)
        ? createAct('request', 'polite', readAction(clause, CONTACT, cue.end))
        : null;
    default:
      return detectStatedNeed(clause, cue);
  }
}

/** "Forms due Friday", "אישורים עד מחר" */
export function detectDeadline(clause) {
  if (clause.terms.length === 0 || !findDeadline(clause)) return null;
  const { tokens } = clause;
  const start = skipPhrases(tokens, 0, MODALS);
  const dateIndex = tokens.findIndex((token) => token.date);
  const end = findObjectEnd(tokens, Math.max(start, dateIndex), STATEMENT);
  return createAct('need', 'deadline', createAction(clause, STATEMENT, tokens.slice(start, end)));
}
