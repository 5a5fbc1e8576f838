// Acts that ask for something only by stating when it can last be done.
import { findPhrase, findPhrases, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { createAct } from './act.js';
import { createAction } from './action.js';
import { CLOSING_CUES, CLOSING_NOUNS, CLOSING_OBJECT_TERMINATORS, FILLERS, MODALS } from './cues.js';
import { listDueDates } from './dates.js';
import { collectLinkTerms } from './link-terms.js';
import { findObjectEnd } from './object-end.js';

const PAYMENT_LEMMAS = ['pay', 'לשלם'];
const REGISTRATION_LEMMAS = ['register', 'להירשם'];
const NON_FACTUAL_MODALS = ['negation', 'hypothetical'];

const getNounVerb = ({ label }) => ({ lemma: label, category: PAYMENT_LEMMAS.includes(label) ? 'pay' : 'register' });
const trimObject = (tokens) => tokens.slice(0, findPhrase(tokens, CLOSING_OBJECT_TERMINATORS)?.start);

/** Returns `{ verb, verbToken, object }` for "registration for the camp closes" or "camp registration closes". */
function readBeforeCue({ tokens, language }, cue) {
  const subject = trimObject(tokens.slice(skipPhrases(tokens, 0, FILLERS), cue.start));
  const noun = findPhrase(subject, CLOSING_NOUNS);
  if (!noun || findPhrases(subject, MODALS).some(({ label }) => NON_FACTUAL_MODALS.includes(label))) return null;
  const reading = { verb: getNounVerb(noun), verbToken: subject[noun.start], object: subject.slice(noun.end) };
  if (language === 'he') return reading;
  // In "the entry gate closes", the noun is only a modifier.
  if (reading.object.length > 0) return reading.object[0].term ? null : reading;
  const modifiers = subject.slice(0, noun.start);
  return { ...reading, object: modifiers.slice(modifiers.findLastIndex((token) => !token.term) + 1) };
}

/** Returns `{ verb, verbToken, object }` for "last day to order photos" or "מועד אחרון לתשלום על הטיול". */
function readAfterCue({ tokens }, cue) {
  const noun = matchPhraseAt(tokens, cue.end, CLOSING_NOUNS);
  const isInfinitive = ({ tense, category }) =>
    tense === 'base' && category !== 'other' && tokens[cue.end - 1].normalized !== 'for';
  const verb = noun ? getNounVerb(noun) : tokens[cue.end]?.verbs.find(isInfinitive);
  if (!verb) return null;
  const start = noun?.end ?? cue.end + 1;
  const object = trimObject(tokens.slice(start, findObjectEnd(tokens, start, verb)));
  return { verb, verbToken: tokens[cue.end], object };
}

/** Returns an empty `suffix` cue before the deadline of "registration until Thursday", or null. */
function findImpliedCue({ tokens }) {
  if (!REGISTRATION_LEMMAS.includes(matchPhraseAt(tokens, 0, CLOSING_NOUNS)?.label)) return null;
  const index = tokens.findIndex((token) => token.date?.isDeadline);
  return index === -1 ? null : { start: index, end: index, label: 'suffix' };
}

/** Returns the tokens of the dates after `cue` or, if it has none, before it. The "היום" of a cue is not "today". */
function listDateTokens({ tokens, sentence }, cue) {
  const offset = sentence.tokens.indexOf(tokens[0]);
  const [before, after] = [sentence.tokens.slice(0, offset + cue.start), sentence.tokens.slice(offset + cue.end)];
  const date = (after.find((token) => token.date) ?? before.findLast((token) => token.date))?.date;
  return sentence.tokens.filter((token) => token.date === date);
}

/** "Registration closes Thursday", "מחר היום האחרון להזמין תמונות" */
export function detectClosingDate(clause, { markers }) {
  const cue = findPhrase(clause.tokens, CLOSING_CUES) ?? findImpliedCue(clause);
  if (!cue || (listDueDates(clause.sentence).length === 0 && !markers.thisWeek)) return null;
  const reading = (cue.label === 'suffix' ? readBeforeCue : readAfterCue)(clause, cue);
  if (!reading) return null;
  const { verb, verbToken, object } = reading;
  const tokens = [...object.filter((token) => !token.date), ...listDateTokens(clause, cue)];
  // Without a `verbToken`, the title adds the object marker that "להגשת הבקשה" lacks.
  const action = createAction(clause, verb, tokens, object[0]?.normalized.startsWith('ה') ? null : verbToken);
  action.terms = collectLinkTerms([...object, verbToken]);
  return createAct('request', 'closingDate', action, { subject: 'group' });
}
