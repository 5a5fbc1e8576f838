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

const isQuantity = (token, index, tokens) => token.kind === 'number' || matchPhraseAt(tokens, index, QUANTITIES);

/** Tells whether `tokens` count something without naming it: "reserve three", "a big one", "עוד 20 במבצע". */
function hasBareQuantity(tokens) {
  const index = tokens.findIndex(isQuantity);
  if (index === -1 || tokens.slice(0, index).some(getTaskNounKind)) return false;
  const next = tokens[index + 1];
  if (!next) return true;
  if (isPrepositionAt(tokens, index + 1)) return next.normalized !== 'of';
  return next.normalized.startsWith('ב') && !getTaskNounKind(next);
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
  const isName = isFirstName(token) || members.matchNameAt(tokens, index) || matchPhraseAt(tokens, index, FAMILY_NAMES);
  return !isName || getTaskNounKind(token) !== null;
}

export const countInformativeWords = (chat, tokens) =>
  tokens.filter((_, index) => isInformativeAt(chat, tokens, index)).length;

/** Tells whether the title leaves a reader asking "which?" or "what for?". */
function isVague(chat, { act: { action }, tokens, gap, filler, verb }) {
  if (verb === null && action.terms.length === 1) return true;
  if (filler && !isPerson(filler) && !requiresPerson(gap) && countInformativeWords(chat, filler.tokens) > 0)
    return false;
  const informativeCount = countInformativeWords(chat, tokens);
  if (informativeCount === 0) return true;
  if (SELF_EXPLANATORY_KINDS.includes(action.nounKind)) return false;
  // "Register on the school site" says where, but not for what.
  const namesOnlyPlace = isRegistration(action) && matchPhraseAt(tokens, 0, PLACE_PREPOSITIONS) !== null;
  return namesOnlyPlace || hasLightVerb(action) || (informativeCount === 1 && hasPhrase(tokens, OUTWARD_REFERENCES));
}

/** Tells whether `draft` says whom to contact, but not what about: "ask the office". */
export const lacksPurpose = ({ act: { action } }) =>
  action.category === 'contact' && action.terms.length <= MAX_CONTACT_TERM_COUNT;

/** Tells whether a reader needs more than the words of `draft` to know what its task is about. */
export const needsSubject = (chat, draft) => lacksNoun(draft) || isVague(chat, draft);
