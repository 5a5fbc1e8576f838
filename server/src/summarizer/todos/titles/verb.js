import { DEMONSTRATIVES, OWNERSHIP_PREFIXES, PRONOUNS, SENDER_PRONOUNS } from '../../acts/cues.js';
import { isConjunctionAt } from '../../acts/enumeration.js';
import { BROUGHT_NOUN_KINDS, getTaskNounKind, hasNounClass } from '../../acts/task-nouns.js';
import { findPhrase, hasPhrase, matchPhraseAt } from '../../text/phrases.js';
import { getTokenAt, getWordAt } from '../../text/tokens.js';
import { isPrepositionAt } from '../antecedents/verb-phrases.js';
import { PARTICLES } from '../title-cues.js';
import { isPlausible } from '../todo.js';
import { getTitleRules } from './language-rules.js';
import { removeNoise } from './words.js';

const MAX_BARE_NOUN_LENGTH = 3;
const MAX_SAMPLED_ENTRY_COUNT = 12;
const REPLY_VERB_CATEGORIES = ['buy', 'book', 'send', 'prepare', 'maintain'];
/** The implied verbs that a title replaces with one that fits the noun. */
const NOUN_DEPENDENT_CATEGORIES = ['bring', 'handle', 'send'];
/** "החזרת" */
const HEBREW_VERBAL_NOUN = /^ה...(?<!ו)ת$/;

/** Returns the head of the first listed thing in `tokens`: "pickup" in "popcorn machine pickup at school". */
function findHeadNoun(tokens) {
  let head;
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    // In "a dozen of those rolls", the head follows the preposition.
    const startsAdverbial = index > 0 && isPrepositionAt(tokens, index) && (head || token.normalized !== 'of');
    if (startsAdverbial || (head && isConjunctionAt(tokens, index))) break;
    if (getTaskNounKind(token)) head = token;
    if (head && (head.language === 'he' || token.separator !== ' ')) break;
  }
  return head;
}

/** "Grocery run", "scoring", "בדיקה רפואית" */
function isActivity(tokens) {
  const head = tokens[0]?.language === 'he' ? tokens[0] : tokens.length <= MAX_BARE_NOUN_LENGTH && tokens.at(-1);
  if (!head) return false;
  return (
    hasNounClass(head, 'activity') || (tokens.length === 1 && head.normalized.endsWith('ing') && !getTaskNounKind(head))
  );
}

/** Returns the key of VERBS_BY_NOUN_KIND for the first listed thing in `tokens`, or null. */
function classifyThing(tokens) {
  if (isActivity(tokens)) return 'activity';
  const head = findHeadNoun(tokens);
  if (!head) return null;
  if (hasNounClass(head, 'issued')) return 'issued';
  return getTaskNounKind(head);
}

/** Tells whether the other lines of the list of `act` are mostly things to bring, so that an unlisted one is too. */
function isInPackingList({ form, turn }) {
  if (form !== 'listEntry') return false;
  const kinds = turn.listEntries
    .slice(0, MAX_SAMPLED_ENTRY_COUNT)
    .map(({ action }) => classifyThing(action.tokens))
    .filter(Boolean);
  return kinds.length > 0 && kinds.filter((kind) => BROUGHT_NOUN_KINDS.includes(kind)).length > kinds.length / 2;
}

/** Tells whether a noun in `tokens` is followed by the state that it must reach: "forms signed", "posters up". */
function statesResult(tokens) {
  const isResult = (token, index) =>
    token.language === 'en' &&
    getTokenAt(tokens, index - 1)?.term &&
    !getTokenAt(tokens, index + 1)?.term &&
    (token.verbs[0]?.tense === 'past' || (index === tokens.length - 1 && matchPhraseAt(tokens, index, PARTICLES)));
  return tokens.some(isResult);
}

/** "Receipts back to me", "קבלות אליי" */
function isThingForWriter(tokens) {
  const recipient = tokens.at(-1);
  if (!matchPhraseAt([recipient], 0, SENDER_PRONOUNS)) return false;
  if (recipient.language === 'he') return tokens.length <= MAX_BARE_NOUN_LENGTH && recipient.normalized !== 'לי';
  const isNounOrParticle = (token) => token.term || matchPhraseAt([token], 0, PARTICLES);
  return tokens.at(-2)?.normalized === 'to' && tokens.slice(1, -2).every(isNounOrParticle);
}

/** Returns the verb for a statement that is only a thing and where or when it is due, as `chooseVerb` does. */
function chooseStatementVerb({ VERBS_BY_CATEGORY, VERBS_FOR_DUE_NOUNS }, { nounKind }, tokens) {
  const head = findHeadNoun(tokens);
  const headKind = head && (hasNounClass(head, 'borrowed') ? 'borrowed' : getTaskNounKind(head));
  // The "day" of "sports day forms" is a stop word.
  if (tokens.length <= MAX_BARE_NOUN_LENGTH && tokens.every(({ term, normalized }) => term || normalized === 'day'))
    return VERBS_FOR_DUE_NOUNS[headKind] ?? (tokens.length === 1 && tokens[0].language === 'en' ? null : '');
  return nounKind && isThingForWriter(tokens) ? VERBS_BY_CATEGORY.deliver : '';
}

/** Tells whether `action` is a verb with at most a pronoun or a number. An English particle would change its meaning. */
function isBareVerb({ lemma, tokens, isAnaphoric }) {
  if (!isAnaphoric) return false;
  const words = removeNoise(tokens, lemma);
  if (words.length !== 1) return words.length === 0;
  const [{ language, kind }] = words;
  return language === 'he' || kind === 'number' || hasPhrase(words, PRONOUNS) || hasPhrase(words, DEMONSTRATIVES);
}

/** Returns the verb of a reply such as "I'll write it", which says what to do with a thing that is only named. */
function findReplyVerb(todo, language) {
  const hasOnlyVerb = ({ action }) =>
    action.lemma &&
    REPLY_VERB_CATEGORIES.includes(action.category) &&
    action.clause.language === language &&
    isBareVerb(action);
  return todo.acts.find((act) => isPlausible(act) && hasOnlyVerb(act))?.action.lemma;
}

/** Returns the verb that certainly fits the thing in `tokens`, or null. */
function chooseVerbForThing({ VERBS_BY_CATEGORY, VERBS_BY_NOUN_KIND }, todo, act, tokens) {
  const { form, action } = act;
  const kind = classifyThing(tokens);
  if (statesResult(tokens))
    return tokens.at(-1).normalized === 'back' ? VERBS_BY_CATEGORY.bring : VERBS_BY_CATEGORY.deliver;
  if (HEBREW_VERBAL_NOUN.test(getWordAt(tokens, 0)) && tokens[1]?.term && !getTaskNounKind(tokens[0])) return null;
  // "Leave the table to me" may be about booking one.
  const isLeftToWriter = form === 'claim' && findPhrase(action.clause.tokens, OWNERSHIP_PREFIXES)?.label === 'opening';
  if (BROUGHT_NOUN_KINDS.includes(kind)) return isLeftToWriter ? null : VERBS_BY_NOUN_KIND[kind];
  if (action.category === 'send' && kind !== 'service') return VERBS_BY_CATEGORY.send;
  const isAskedOfAll = form === 'neededThing' && !todo.assignee;
  if (isAskedOfAll && (kind === 'document' || kind === 'issued')) return VERBS_BY_CATEGORY.provide;
  if (kind in VERBS_BY_NOUN_KIND) return VERBS_BY_NOUN_KIND[kind];
  const isBroughtByReply = todo.acts.some((other) => other.action.category === 'bring' && isBareVerb(other.action));
  if (form === 'loan' || act.isForEveryone || isBroughtByReply || isInPackingList(act)) return VERBS_BY_CATEGORY.bring;
  return form === 'neededThing' ? VERBS_BY_CATEGORY.obtain : null;
}

/**
 * Returns the verb that a title puts before `tokens`, the object of `act`: the writer's own, or one that certainly
 * fits. Returns an empty string if they need none, and null if no verb is certain.
 */
export function chooseVerb(todo, act, tokens) {
  const { form, action } = act;
  const { lemma, category, clause } = action;
  const rules = getTitleRules(clause.language);
  if (lemma) return rules.formatVerb(lemma, tokens);
  if (category === 'statement') return chooseStatementVerb(rules, action, tokens);
  if (form === 'neededHelper') return rules.VERBS_BY_CATEGORY.volunteer;
  // "It'll be in your inbox by Friday"
  if (form === 'delivery' && tokens.length > 0 && isPrepositionAt(tokens, 0)) return rules.VERBS_BY_CATEGORY.deliver;
  if (form === 'polite' || !NOUN_DEPENDENT_CATEGORIES.includes(category)) return rules.VERBS_BY_CATEGORY[category];
  return findReplyVerb(todo, clause.language) ?? chooseVerbForThing(rules, todo, act, tokens);
}
