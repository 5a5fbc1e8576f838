import { findPhrase, hasPhrase, matchPhraseAt, removePhrases, skipPhrases } from '../text/phrases.js';
import { CURRENCY_SYMBOL } from './amounts.js';
import { hasImpliedObject, isAnaphoric } from './anaphora.js';
import {
  ACTION_TERMINATORS,
  COMPLEMENTIZERS,
  COMPOUNDS,
  CONJUNCTIONS,
  PRONOUNS,
  TITLE_NOISE,
  VERB_COMPLEMENTS,
} from './cues.js';
import { isConjunctionAt, readEnumeration } from './enumeration.js';
import { getImpliedLemma, getTaskNounKind, hasNounClass } from './task-nouns.js';

const MAX_LINK_TERM_COUNT = 80;
const DIGIT = /\d/;
const MAX_COMPLEMENTIZER_DISTANCE = 6;
const MAX_OBJECT_LENGTH = 24;
const CLAUSE_TAKING_CATEGORIES = ['check', 'contact'];
const ARRIVAL_LEMMAS = ['come', 'arrive', 'לבוא', 'להגיע', 'להתייצב', 'להתלבש'];
const HEBREW_TEMPORAL_PREPOSITION = /^(?:לפני|אחרי)$/;
const HEBREW_SUBORDINATE_VERB = /^ש[הינתא].../;
const HEBREW_PURPOSE_PREFIX = /^[לו]/;
const ENGLISH_PURPOSE_WORD = /^(?:and|to)$/;
export const HEBREW_TEMPORAL_PREFIX = /^כש../;

/** Stands in for the verb of an Action that has none and gets none. */
export const STATEMENT = { category: 'statement' };

/**
 * What is to be done.
 * @typedef {object} Action
 * @property {string | null} lemma Null where the message has no verb.
 * @property {string} category A verb category, or 'statement' where `tokens` describe the task without a verb.
 * @property {object | null} verbToken
 * @property {object[]} tokens The words after the verb.
 * @property {string[]} terms
 * @property {string | null} nounTerm The term of the first task noun in `tokens`.
 * @property {string | null} nounKind
 * @property {boolean} isAnaphoric The object is a pronoun or is missing.
 * @property {object} clause
 */

const isLinkNumber = ({ kind, date, text }) => kind === 'number' && !date && text.length > 1;

/** Returns the terms of `tokens` and their numbers, since a payment is often known only by its amount. */
export function collectLinkTerms(tokens) {
  const terms = [];
  for (const token of tokens) {
    const term = isLinkNumber(token) ? token.text.replace(CURRENCY_SYMBOL, '') : token.term;
    if (term && terms.length < MAX_LINK_TERM_COUNT && !terms.includes(term)) terms.push(term);
  }
  return terms;
}

/** Like `collectLinkTerms` for a message or a sentence, whose own `terms` are usually the same. */
export function getSpanLinkTerms({ text, tokens, terms }) {
  const isSame = terms.length <= MAX_LINK_TERM_COUNT && !(DIGIT.test(text) && tokens.some(isLinkNumber));
  return isSame ? terms : collectLinkTerms(tokens);
}

/** Returns the index of the verb if "and VERB" in the tense of `verb` starts at `tokens[index]`, else -1. */
function findCoordinatedVerb(tokens, index, verb) {
  if (!isConjunctionAt(tokens, index)) return -1;
  const verbIndex = matchPhraseAt(tokens, index, CONJUNCTIONS)?.end ?? index;
  return tokens[verbIndex]?.verbs.some((reading) => reading.tense === verb.tense) ? verbIndex : -1;
}

const hasDate = (tokens) => tokens.some((token) => token.date);

/** "Sign the form and return it" is one task, and "book the hall today and order the cake by Friday" is two. */
function startsSecondTask(tokens, start, index, verb) {
  const verbIndex = findCoordinatedVerb(tokens, index, verb);
  if (verbIndex === -1) return false;
  const objects = [tokens.slice(start, index), tokens.slice(verbIndex + 1, verbIndex + MAX_OBJECT_LENGTH)];
  return objects.every((object) => hasDate(object) && !isAnaphoric(object) && object.some((token) => token.term));
}

/** "כשאגיע", "לפני שייגמר" */
function startsTemporalClause(tokens, index) {
  const { normalized } = tokens[index];
  if (HEBREW_TEMPORAL_PREFIX.test(normalized)) return true;
  return HEBREW_TEMPORAL_PREPOSITION.test(normalized) && HEBREW_SUBORDINATE_VERB.test(tokens[index + 1]?.normalized);
}

function endsObject(tokens, index) {
  const token = tokens[index];
  if (token.date) return false;
  if (
    token.kind === 'emoji' ||
    token.kind === 'url' ||
    (token.language === 'he' && startsTemporalClause(tokens, index))
  )
    return true;
  // In "its own", "its" is not "it's".
  if (
    token.separator === '-' ||
    tokens[index + 1]?.normalized === 'own' ||
    !matchPhraseAt(tokens, index, ACTION_TERMINATORS)
  )
    return false;
  return index === 0 || !matchPhraseAt(tokens, index - 1, COMPOUNDS);
}

/** Returns the index in `tokens` after the object that begins at `start`. */
export function findObjectEnd(tokens, start, verb) {
  const maxEnd = Math.min(tokens.length, start + MAX_OBJECT_LENGTH);
  let end = start;
  // "Check if the hall is free" has a clause as its object, which its "if" and its subject do not end.
  const complementizer =
    CLAUSE_TAKING_CATEGORIES.includes(verb.category) &&
    findPhrase(tokens.slice(start, start + MAX_COMPLEMENTIZER_DISTANCE), COMPLEMENTIZERS);
  if (complementizer) end = Math.min(start + complementizer.end + 1, maxEnd);
  // "תדאגו שיהיה להם כובע"
  else if (verb.lemma === 'לדאוג' && start < maxEnd && tokens[start].normalized.startsWith('ש')) end++;
  while (end < maxEnd && !endsObject(tokens, end) && !startsSecondTask(tokens, start, end, verb)) end++;
  return end;
}

/** Returns the category of the verb that gives a verb of motion its purpose: "come early and put", "לנסוע לקחת". */
function findPurposeCategory({ lemma, category }, tokens) {
  if (category !== 'other') return undefined;
  // "להגיע עם כובע", "come in uniform"
  const isBrought = (token, index) =>
    (tokens[index - 1]?.normalized === 'עם' && getTaskNounKind(token) === 'supply') ||
    (ARRIVAL_LEMMAS.includes(lemma) && hasNounClass(token, 'clothing'));
  if (tokens.some(isBrought)) return 'bring';
  const isPurpose = (token, index) =>
    token.verbs.length > 0 &&
    (token.language === 'he'
      ? HEBREW_PURPOSE_PREFIX.test(token.normalized)
      : ENGLISH_PURPOSE_WORD.test(tokens[index - 1]?.normalized));
  return tokens.find(isPurpose)?.verbs[0].category;
}

const isTaskSignal = (token) => (getTaskNounKind(token) ?? 'thing') !== 'thing';

/** @returns {Action} */
export function createAction(clause, verb, tokens, verbToken = null) {
  const { lemma = null } = verb;
  const category = findPurposeCategory(verb, tokens) ?? verb.category;
  const words = removePhrases(tokens, TITLE_NOISE);
  const lacksObject =
    isAnaphoric(words.slice(skipPhrases(words, 0, VERB_COMPLEMENTS))) ||
    hasImpliedObject(verb, verbToken, words) ||
    (category !== verb.category && hasPhrase(tokens, PRONOUNS));
  const noun = tokens.find(isTaskSignal);
  return {
    lemma,
    category,
    verbToken,
    tokens,
    nounTerm: noun?.term ?? null,
    nounKind: noun ? getTaskNounKind(noun) : null,
    terms: collectLinkTerms(tokens),
    isAnaphoric: lacksObject,
    clause,
  };
}

/** Returns the Action of `verb` whose object is `clause.tokens[start..end]`, with any list that continues it. */
export function readAction(clause, verb, start, end = findObjectEnd(clause.tokens, start, verb)) {
  const tokens = clause.tokens.slice(start, end);
  const endsClause = clause.tokens.findLastIndex((token) => token.kind !== 'emoji') < end;
  const continuation = endsClause ? readEnumeration(clause, verb, tokens) : [];
  return createAction(
    clause,
    verb,
    continuation.length > 0 ? [...tokens, ...continuation.slice(0, findObjectEnd(continuation, 0, verb))] : tokens,
    verb.lemma ? clause.tokens[start - 1] : null,
  );
}

/**
 * Returns the verb of `action` and those joined to it: "check" and "book" in "check the dates and book".
 * Without a verb, returns those that its nouns imply.
 */
export function listLemmas({ lemma, verbToken, tokens }) {
  if (!lemma) return tokens.map(getImpliedLemma).filter(Boolean);
  const lemmas = [lemma];
  for (let index = 0; verbToken?.verbs.length > 0 && index < tokens.length; index++) {
    const verbIndex = findCoordinatedVerb(tokens, index, verbToken.verbs[0]);
    if (verbIndex !== -1) lemmas.push(tokens[verbIndex].verbs[0].lemma);
  }
  return lemmas;
}
