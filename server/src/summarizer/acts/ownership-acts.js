// Acts that give a thing to a member without naming an action.
import { HEBREW_PREPOSITION_PREFIX } from '../languages/he/grammar.js';
import { findPhrase, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { createAct } from './act.js';
import { createAction, readAction } from './action.js';
import {
  DELIVERY_CUES,
  DEMONSTRATIVES,
  DETERMINERS,
  FILLERS,
  MARKERS,
  MODALS,
  OWNERSHIP_PREFIXES,
  OWNERSHIP_SUFFIXES,
  SUBJECTS,
} from './cues.js';
import { findDeadline, listDueDates } from './dates.js';
import { HANDLE, PREPARE } from './implied-verbs.js';
import { matchPersonAt } from './people.js';
import { getTaskNounKind, isEmptyObjectAt, isUnprefixedTaskNoun } from './task-nouns.js';

const MAX_THING_LENGTH = 6;
const ORDERING_CATEGORIES = ['book', 'buy'];
const HEBREW_PAST_STATE = /^(?:היה|היי?תה|היו|נגמר[הו]?)$/;

const isHebrewVerb = (token) => token.language === 'he' && token.verbs.length > 0;

function isThing(tokens) {
  if (tokens.length > MAX_THING_LENGTH || tokens.some(isHebrewVerb) || hasPhrase(tokens, SUBJECTS)) return false;
  return tokens.some((token) => token.term) && !tokens.some((token) => HEBREW_PAST_STATE.test(token.normalized));
}

/** Tells whether `token` is a task noun without a preposition. "אנחנו בשער" gives a place, not a thing. */
function isBareTaskNoun(token) {
  return HEBREW_PREPOSITION_PREFIX.test(token.normalized)
    ? isUnprefixedTaskNoun(token)
    : getTaskNounKind(token) !== null;
}

/** Returns the verb of "ordering pizza" or "cleaning the hall" at `tokens[index]`. "Cleaning supplies" has none. */
function findGerund(tokens, index) {
  if (index + 1 >= tokens.length || tokens[index].language !== 'en') return undefined;
  const verb = tokens[index].verbs.find(({ tense }) => tense === 'present');
  const hasObject =
    matchPhraseAt(tokens, index + 1, DETERMINERS) ||
    (tokens[index + 1].term && ORDERING_CATEGORIES.includes(verb?.category));
  return hasObject ? verb : undefined;
}

/** "I'm on drinks", "Tom is in charge of the music", "תומר, אתם על החלה" */
export function detectResponsibility(clause, { members }) {
  const { tokens } = clause;
  const cue = findPhrase(tokens, OWNERSHIP_PREFIXES);
  if (!cue) return null;
  const start = Math.min(skipPhrases(tokens, 0, FILLERS), cue.start);
  const isRole = cue.label === 'role';
  const needsSubject = isRole || cue.label === 'subject';
  const name = isRole ? matchPersonAt(clause, start, members) : members.matchNameAt(tokens, start);
  const pronoun = matchPhraseAt(tokens, name?.end ?? start, SUBJECTS);
  const followsSubject = (pronoun ?? name)?.end >= cue.start;
  if (needsSubject && !followsSubject) return null;
  // "I'm on shift", "Tom is in charge of morale"
  if (matchPhraseAt(tokens, cue.end - 1, MARKERS)?.label === 'excuse' || isEmptyObjectAt(tokens, cue.end)) return null;
  const suffix = findPhrase(tokens, OWNERSHIP_SUFFIXES, cue.end);
  const gerund = isRole ? findGerund(tokens, cue.end) : undefined;
  const action = readAction(clause, gerund ?? HANDLE, gerund ? cue.end + 1 : cue.end, suffix?.start);
  if (action.isAnaphoric || (cue.label === 'opening' && !(suffix && tokens[cue.end].normalized === 'the'))) return null;
  const owner = needsSubject ? pronoun?.label : cue.label;
  if (['speaker', 'speakers', 'opening'].includes(owner)) return createAct('commitment', 'claim', action);
  if (owner === 'someone') return createAct('volunteerCall', 'bareCall', action);
  // "Tom is responsible for this mess" is blame.
  const form = isRole && name && !matchPhraseAt(tokens, cue.end, DEMONSTRATIVES) ? 'assignment' : 'responsibility';
  return createAct('request', form, action, { subject: 'listener', addressee: name?.sender });
}

/**
 * Tells whether `cue`, one of OWNERSHIP_SUFFIXES, is part of a longer expression instead: "קטן עליי", "with me
 * tonight".
 */
function isInOtherExpression(tokens, cue) {
  const isContinued = tokens[cue.end]?.kind === (cue.label === 'final' ? 'word' : 'number');
  return cue.label === 'closing' || isContinued || matchPhraseAt(tokens, cue.start - 1, MARKERS)?.end > cue.start;
}

/** "Ham is on me", "הבשר עליי", "בירות עליך" */
export function detectClaim(clause, { members }) {
  const { tokens } = clause;
  const cue = findPhrase(tokens, OWNERSHIP_SUFFIXES, 1);
  if (!cue || isInOtherExpression(tokens, cue)) return null;
  const start = Math.min(skipPhrases(tokens, 0, FILLERS), cue.start);
  const thing = tokens.slice(members.matchNameAt(tokens, start)?.end ?? start, cue.start);
  if (!isThing(thing)) return null;
  const action = createAction(clause, HANDLE, thing);
  // An unlisted word before "אני" is as often the name of whoever asked.
  action.isAnaphoric ||= cue.label === 'final' && !action.nounKind && thing.length === 1 && clause.language === 'he';
  return cue.label === 'listener'
    ? createAct('request', 'responsibility', action, { subject: 'listener' })
    : createAct('commitment', 'claim', action);
}

/** "אני מים וכוסות", "אני יכולה עוגה", "Tom - drinks" */
export function detectAllocation(clause, { members }) {
  const { tokens } = clause.sentence;
  if (clause.index > 0 || tokens.length === 1) return null;
  const start = Math.min(skipPhrases(tokens, 0, FILLERS), MAX_THING_LENGTH);
  if (start === tokens.length) return null;
  const pronoun = clause.language === 'he' ? matchPhraseAt(tokens, start, SUBJECTS) : null;
  const isOwn = pronoun?.label.startsWith('speaker');
  const owner = isOwn ? pronoun : members.matchNameAt(tokens, start);
  if (!owner) return null;
  const modal = isOwn && matchPhraseAt(tokens, owner.end, MODALS);
  const thingStart = modal?.label === 'ability' ? modal.end : owner.end;
  const thing = tokens.slice(thingStart, thingStart + MAX_THING_LENGTH + 1);
  if (
    !thing.some(getTaskNounKind) ||
    !isThing(thing) ||
    !isBareTaskNoun(thing.find((token) => token.kind !== 'number'))
  )
    return null;
  const action = createAction(clause, HANDLE, thing);
  return isOwn
    ? createAct('commitment', 'allocation', action)
    : createAct('request', 'allocation', action, { addressee: owner.sender });
}

/** "You'll have it by Sunday", "תהיה טיוטה עד רביעי" */
export function detectDelivery(clause) {
  if (clause.dates.length === 0) return null;
  const cue = findPhrase(clause.tokens, DELIVERY_CUES);
  if (!cue || listDueDates(clause).length === 0 || (cue.label === 'weak' && !findDeadline(clause))) return null;
  if (clause.tokens.slice(0, cue.start).some((token) => token.term)) return null;
  const action = readAction(clause, PREPARE, cue.end);
  action.isAnaphoric ||= !action.nounKind;
  return createAct('commitment', 'delivery', action);
}
