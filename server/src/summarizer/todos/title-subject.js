import { GENERIC_SUBJECTS, NON_ANAPHORIC_OBJECTS, PRONOUNS } from '../acts/cues.js';
import { getTaskNounKind } from '../acts/task-nouns.js';
import { hasPhrase, skipPhrases } from '../text/phrases.js';
import { isSameLine } from '../text/spans.js';
import { findAntecedent } from './antecedent.js';
import { HEBREW_DEFINITE_PREFIX, isInflectedVerb, listNounPhrases } from './noun-phrases.js';

const PURPOSE_NOUN_KINDS = ['money', 'service', 'supply', 'food'];
const MAX_VAGUE_TERM_COUNT = 2;
/** "Do it" is useless as a title, so any likely noun is better than none. */
const MIN_ONLY_NOUN_SCORE = -3;
const MIN_PRONOUN_SCORE = -1.5;
const MIN_OMITTED_OBJECT_SCORE = -0.7;

const hasTaskNoun = (phrase) => phrase.tokens.some(getTaskNounKind);

/** Returns the NounPhrase before the amount that says what a payment is for: "dues" in "dues are £20". */
function findPurpose({ clause, tokens }) {
  const isInClause = (phrase) => phrase.tokens[0].startOffset >= clause.startOffset && phrase.tokens.length > 1;
  const phrases = listNounPhrases(clause.sentence, tokens[0].startOffset).filter(
    (phrase) => !isInflectedVerb(phrase.tokens[0]),
  );
  return phrases.findLast(hasTaskNoun) ?? phrases.find(isInClause);
}

/** Returns the thing that the later sources of `todo` call it by, if they repeat no word of `act`. */
function findRecurringPhrase({ members }, todo, { action }) {
  const { message, sentence } = action.clause;
  const laterSources = todo.sources.filter((source) => source.message.index > message.index);
  const recurs = (term) => laterSources.some((source) => source.terms.includes(term));
  if (laterSources.length === 0 || action.terms.some(recurs)) return null;
  const isRecurringNoun = (token) => token.verbs.length === 0 && recurs(token.term) && !members.matchNameAt([token], 0);
  const isNounPhrase = (phrase) => hasTaskNoun(phrase) || HEBREW_DEFINITE_PREFIX.test(phrase.tokens[0].normalized);
  return (
    message.sentences
      .slice(Math.max(sentence.index - 1, 0), sentence.index + 2)
      .filter((other) => isSameLine(other, sentence))
      .flatMap((other) => listNounPhrases(other))
      .find((phrase) => isNounPhrase(phrase) && phrase.tokens.some(isRecurringNoun)) ?? null
  );
}

function getMinAntecedentScore({ terms, tokens }) {
  if (terms.length === 0) return MIN_ONLY_NOUN_SCORE;
  return hasPhrase(tokens, PRONOUNS) ? MIN_PRONOUN_SCORE : MIN_OMITTED_OBJECT_SCORE;
}

/** Returns the NounPhrase that replaces the pronoun or the missing object of `act` in a title, or null. */
export function findObject(context, todo, act) {
  const { category, isAnaphoric, tokens } = act.action;
  const isReplaceable =
    isAnaphoric &&
    category !== 'statement' &&
    (category !== 'pay' || (tokens.length === 1 && hasPhrase(tokens, PRONOUNS))) &&
    act.form !== 'listEntry';
  if (!isReplaceable || hasPhrase(tokens, NON_ANAPHORIC_OBJECTS)) return null;
  return findAntecedent(context, todo, act, getMinAntecedentScore(act.action));
}

function findPaymentSubject(context, todo, act) {
  if (act.action.nounKind) return null;
  const purpose = act.form === 'payment' && findPurpose(act.action);
  if (purpose) return purpose;
  const phrase = findAntecedent(context, todo, act);
  const isPurpose = phrase?.tokens.some((token) => PURPOSE_NOUN_KINDS.includes(getTaskNounKind(token)));
  return isPurpose && isSameLine(phrase.sentence, act.action.clause) ? phrase : null;
}

function findTaskSubject(context, todo, act, isNaming) {
  const { category, isAnaphoric, nounKind, terms } = act.action;
  const isVague = !nounKind && terms.length <= MAX_VAGUE_TERM_COUNT && (!isNaming || category === 'contact');
  const needsAntecedent = isVague && (!isAnaphoric || category === 'statement');
  return findRecurringPhrase(context.chat, todo, act) ?? (needsAntecedent ? findAntecedent(context, todo, act) : null);
}

/**
 * Returns the NounPhrase that a title adds in parentheses, because `act` leaves a reader asking "what for?", or null.
 */
export function findSubject(context, todo, act, isNaming) {
  if (act.form === 'listEntry') return null;
  const phrase = (act.action.category === 'pay' ? findPaymentSubject : findTaskSubject)(context, todo, act, isNaming);
  return phrase && skipPhrases(phrase.tokens, 0, GENERIC_SUBJECTS) < phrase.tokens.length ? phrase : null;
}
