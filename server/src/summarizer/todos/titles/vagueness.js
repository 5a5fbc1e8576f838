import { isFirstName } from '../../acts/people.js';
import { getTaskNounKind, hasNounClass } from '../../acts/task-nouns.js';
import { hasPhrase, matchPhraseAt } from '../../text/phrases.js';
import { isPerson, requiresPerson } from '../antecedents/constraints.js';
import { findChainedVerb, isPrepositionAt, lacksDirectObject } from '../antecedents/verb-phrases.js';
import { FAMILY_NAMES, OUTWARD_REFERENCES, PLACE_PREPOSITIONS, QUANTITIES } from '../title-cues.js';
import { hasLightVerb } from './naming-act.js';

const TRANSITIVE_CATEGORIES = ['bring', 'buy', 'send', 'prepare', 'maintain', 'check'];
const REGISTRATION_LEMMAS = ['register', 'enrol', 'enroll', 'להירשם', 'לרשום'];
const MAX_CONTACT_TERM_COUNT = 3;
const SELF_EXPLANATORY_KINDS = ['food', 'supply', 'document'];

export const isRegistration = ({ lemma }) => REGISTRATION_LEMMAS.includes(lemma);

/** Tells whether `tokens[index]`, which follows a quantity, can be what it counts. */
function isCountedAt(tokens, index) {
  if (index === tokens.length) return false;
  const token = tokens[index];
  if (isPrepositionAt(tokens, index)) return token.normalized === 'of';
  return !token.normalized.startsWith('ב') || getTaskNounKind(token) !== null;
}

/** Tells whether `tokens` count something without naming it: "reserve three", "a big one", "עוד 20 במבצע". */
function hasBareQuantity(tokens) {
  for (let index = 0; index < tokens.length; index++) {
    if (tokens[index].kind === 'number' || matchPhraseAt(tokens, index, QUANTITIES))
      return !isCountedAt(tokens, index + 1);
    if (getTaskNounKind(tokens[index])) return false;
  }
  return false;
}

/** Tells whether the title still lacks the noun that its verb acts on. */
export function lacksNoun({ act: { action, form }, tokens, gap, filler }) {
  if (form === 'listEntry' && action.lemma === null) return false;
  if (gap) return !filler;
  const isBare =
    action.lemma !== null &&
    action.lemma !== 'look' &&
    action.terms.length <= 1 &&
    TRANSITIVE_CATEGORIES.includes(action.category);
  return hasBareQuantity(tokens) || (isBare && lacksDirectObject(action, tokens));
}

/** Tells whether `tokens[index]` says what a task is about, unlike a verb, a person or a noun such as "form". */
function isInformativeAt({ members }, tokens, index) {
  const token = tokens[index];
  if (!token.term || findChainedVerb(tokens, index) || hasNounClass(token, 'relational')) return false;
  if (getTaskNounKind(token)) return true;
  return !isFirstName(token) && !members.matchNameAt(tokens, index) && !matchPhraseAt(tokens, index, FAMILY_NAMES);
}

/** Tells whether at least `minCount` of `tokens` say what a task is about. */
export function hasInformativeWords(chat, tokens, minCount = 1) {
  let count = 0;
  for (let index = 0; index < tokens.length && count < minCount; index++)
    if (isInformativeAt(chat, tokens, index)) count++;
  return count === minCount;
}

/** Tells whether the title leaves a reader asking "which?" or "what for?". */
export function isVague(chat, { act: { action }, tokens, gap, filler, verb }) {
  if (verb === null && action.terms.length === 1) return true;
  if (filler && !isPerson(filler) && !requiresPerson(gap) && hasInformativeWords(chat, filler.tokens)) return false;
  if (!hasInformativeWords(chat, tokens)) return true;
  if (SELF_EXPLANATORY_KINDS.includes(action.nounKind)) return false;
  // "Register on the school site" says where, but not for what.
  const namesOnlyPlace = isRegistration(action) && matchPhraseAt(tokens, 0, PLACE_PREPOSITIONS) !== null;
  if (namesOnlyPlace || hasLightVerb(action)) return true;
  return hasPhrase(tokens, OUTWARD_REFERENCES) && !hasInformativeWords(chat, tokens, 2);
}

/** Tells whether `draft` says whom to contact, but not what about: "ask the office". */
export const lacksPurpose = ({ act: { action } }) =>
  action.category === 'contact' && action.terms.length <= MAX_CONTACT_TERM_COUNT;
