import { findPhrase, findPhrases, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { createAct } from './act.js';
import { createAction, findAmountIndex, findObjectEnd, readAction, STATEMENT } from './action.js';
import {
  FILLERS,
  MARKERS,
  MODALS,
  NEED_CUES,
  OWNERSHIP_PREFIXES,
  OWNERSHIP_SUFFIXES,
  PAST_AMOUNT_CUES,
  SUBJECTS,
} from './cues.js';
import { findDeadline } from './dates.js';
import { getTaskNounKind } from './task-nouns.js';

const MAX_THING_LENGTH = 6;
const PAYMENT_MARKERS = ['perPerson', 'payment', 'polite', 'reminder'];
const HEBREW_PLACE_PREFIX = /^[בל]/;
const BRING = { category: 'bring' };
const CONTACT = { category: 'contact' };
const SEND = { category: 'send' };
const PAY = { category: 'pay' };
const HANDLE = { category: 'handle' };

const listLabels = (tokens, table) => findPhrases(tokens, table).map((match) => match.label);
const isPastVerb = (token) => token.verbs.length > 0 && token.verbs.every((verb) => verb.tense === 'past');
const isHebrewVerb = (token) => token.language === 'he' && token.verbs.length > 0;
const isThing = (tokens) =>
  tokens.length <= MAX_THING_LENGTH &&
  tokens.some((token) => token.term) &&
  !tokens.some(isHebrewVerb) &&
  !findPhrase(tokens, SUBJECTS);

/** "£8 per child to my Monzo", "מקדמה 500 למשפחה" */
function detectPayment(clause, members, markers) {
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
    message.sentences.slice(sentence.index, sentence.index + 3).some(findDeadline);
  return isOwed && !isReport ? createAct('request', 'payment', readAction(clause, PAY, amountIndex)) : null;
}

/** "Need two volunteers for the stall", "helpers needed for the fair", "still nobody for setup" */
function detectNeededHelper(clause, cue, subject) {
  const helper = matchPhraseAt(clause.tokens, cue.end, SUBJECTS);
  if (helper?.label !== 'someone' && subject !== 'someone' && cue.label !== 'helper') return null;
  const start = helper?.label === 'someone' ? helper.end : cue.end;
  const keepsPreposition = clause.tokens[start - 1].normalized === 'for';
  return createAct('volunteerCall', 'neededHelper', readAction(clause, HANDLE, keepsPreposition ? start - 1 : start));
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

function detectNeed(clause) {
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

/** "I'm on drinks", "תומר, אתם על החלה" */
function detectResponsibility(clause, members) {
  const { tokens } = clause;
  const cue = findPhrase(tokens, OWNERSHIP_PREFIXES);
  if (!cue) return null;
  const start = Math.min(skipPhrases(tokens, 0, FILLERS), cue.start);
  const name = members.matchNameAt(tokens, start);
  const pronoun = matchPhraseAt(tokens, name?.end ?? start, SUBJECTS);
  if (cue.label === 'subject' && !((pronoun ?? name)?.end >= cue.start)) return null;
  const suffix = findPhrase(tokens, OWNERSHIP_SUFFIXES, cue.end);
  const action = readAction(clause, HANDLE, cue.end, suffix?.start);
  if (action.isAnaphoric || (cue.label === 'opening' && !suffix)) return null;
  const owner = cue.label === 'subject' ? pronoun?.label : cue.label;
  if (['speaker', 'speakers', 'opening'].includes(owner)) return createAct('commitment', 'claim', action);
  if (owner === 'someone') return createAct('volunteerCall', 'bareCall', action);
  return createAct('request', 'responsibility', action, { subject: 'listener', addressee: name?.sender });
}

/** "Ham is on me", "הבשר עליי", "בירות עליך" */
function detectClaim(clause, members) {
  const { tokens } = clause;
  const cue = findPhrase(tokens, OWNERSHIP_SUFFIXES, 1);
  if (
    !cue ||
    cue.label === 'closing' ||
    (cue.label === 'final' ? tokens[cue.end]?.kind === 'word' : tokens[cue.end]?.kind === 'number')
  )
    return null;
  const start = Math.min(skipPhrases(tokens, 0, FILLERS), cue.start);
  const thing = tokens.slice(members.matchNameAt(tokens, start)?.end ?? start, cue.start);
  if (!isThing(thing) || matchPhraseAt(tokens, cue.start - 1, MARKERS)?.end > cue.start) return null;
  // An unlisted word before "אני" is as often the name of whoever asked.
  const action = createAction(clause, HANDLE, thing);
  action.isAnaphoric ||= cue.label === 'final' && !action.nounKind;
  return cue.label === 'listener'
    ? createAct('request', 'responsibility', action, { subject: 'listener' })
    : createAct('commitment', 'claim', action);
}

/** "Forms due Friday", "אישורים עד מחר" */
function detectDeadline(clause) {
  if (clause.terms.length === 0 || !findDeadline(clause)) return null;
  const { tokens } = clause;
  const start = skipPhrases(tokens, 0, MODALS);
  const end = findObjectEnd(
    tokens,
    Math.max(
      start,
      tokens.findIndex((token) => token.date),
    ),
    STATEMENT,
  );
  return createAct('need', 'deadline', createAction(clause, STATEMENT, tokens.slice(start, end)));
}

/** "אני מים וכוסות", "Fintan - drink" */
function detectAllocation(clause, members) {
  const { tokens } = clause.sentence;
  const start = clause.index === 0 ? skipPhrases(tokens, 0, FILLERS) : tokens.length;
  if (start === tokens.length) return null;
  const pronoun = matchPhraseAt(tokens, start, SUBJECTS);
  const isOwn = pronoun?.label.startsWith('speaker') && clause.language === 'he';
  const owner = isOwn ? pronoun : members.matchNameAt(tokens, start);
  const thing = owner ? tokens.slice(owner.end, owner.end + MAX_THING_LENGTH + 1) : [];
  if (!isThing(thing) || !thing.slice(0, thing[0].kind === 'number' ? 2 : 1).some(getTaskNounKind)) return null;
  // "אנחנו בשער" gives a place, not a thing.
  if (HEBREW_PLACE_PREFIX.test(thing[0].normalized) && !getTaskNounKind({ ...thing[0], forms: [thing[0].normalized] }))
    return null;
  const action = createAction(clause, HANDLE, thing);
  return isOwn
    ? createAct('commitment', 'allocation', action)
    : createAct('request', 'allocation', action, { addressee: owner.sender });
}

const STATEMENT_DETECTORS = [
  detectPayment,
  detectNeed,
  detectResponsibility,
  detectClaim,
  detectDeadline,
  detectAllocation,
];
const QUESTION_DETECTORS = [detectNeed, detectResponsibility, detectClaim, detectDeadline];

/** Returns the act of a `clause` that names a thing instead of an action, or null. `markers` are its sentence's. */
export function detectNounAct(clause, members, markers) {
  for (const detectAct of clause.isQuestion ? QUESTION_DETECTORS : STATEMENT_DETECTORS) {
    const act = detectAct(clause, members, markers);
    if (act) return act;
  }
  return null;
}
