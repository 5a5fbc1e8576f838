import { findAmountIndex, isAmountAt } from '../acts/action.js';
import { CURRENCIES, DEMONSTRATIVES, FILLERS, LIST_INSTRUCTIONS, PRONOUNS } from '../acts/cues.js';
import * as en from '../languages/en/todo-title.js';
import * as he from '../languages/he/todo-title.js';
import { findBest } from '../text/collections.js';
import { findPhrase, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { findAntecedent } from './antecedent.js';
import { getWordingFeatures } from './features/todo-features.js';
import { joinTokens, removeNoise, shortenTokens } from './title-words.js';
import { getMainAct, isPlausible } from './todo.js';

const LANGUAGES = { en, he };
const MAX_OBJECT_LENGTH = 62;
const MAX_OBJECT_LENGTH_WITH_SUBJECT = 40;
/** "Do it" is useless as a title, so any likely noun is better than none. */
const MIN_NEEDED_NOUN_SCORE = -1.5;
const MIN_HELPFUL_NOUN_SCORE = -0.3;
const SUPPLYING_CATEGORIES = ['bring', 'buy', 'book', 'send', 'prepare', 'maintain'];
const PARTICLE = /^(?:up|out|in|on|off|over)$/;
const LOWER_CASE_LETTER = /[a-z]/;

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "Snack schedule: 10/17", for a list line that is only a date or a time. */
function formatSlotTitle({ heading, action }) {
  const clauses = heading.flatMap((sentence) => sentence.clauses);
  const scoreClause = ({ terms, tokens }) => Math.min(terms.length, 2) - 1.5 * hasPhrase(tokens, LIST_INSTRUCTIONS);
  const tokens = findBest(clauses, scoreClause, 0)?.tokens ?? [];
  const subject = shortenTokens(removeNoise(tokens.slice(skipPhrases(tokens, 0, FILLERS))), MAX_OBJECT_LENGTH);
  return [subject, action.tokens]
    .map((part) => joinTokens(part))
    .filter(Boolean)
    .join(': ');
}

/** Returns the verb of `action`. Where it has none ("we need a letter"), another act may supply it ("I'll write it"). */
function chooseVerb(todo, { lemma, category, nounKind, clause }) {
  if (lemma || category === 'statement') return lemma ?? '';
  const { DEFAULT_VERBS } = LANGUAGES[clause.language];
  const hasUsableVerb = (act) =>
    isPlausible(act) &&
    act.action.isAnaphoric &&
    act.action.terms.length === 0 &&
    act.action.lemma &&
    act.action.clause.language === clause.language &&
    SUPPLYING_CATEGORIES.includes(act.action.category) &&
    !act.action.tokens.some((token) => PARTICLE.test(token.normalized));
  if (category === 'pay') return DEFAULT_VERBS.pay;
  const isRequestedDocument = nounKind === 'document' && category !== 'handle' && !todo.assignee;
  return (
    todo.acts.find(hasUsableVerb)?.action.lemma ??
    DEFAULT_VERBS[isRequestedDocument || category === 'send' ? category : (nounKind ?? category)]
  );
}

/** Returns the words after the verb, with `antecedent` in place of a pronoun or a missing object. */
function formatObject({ chat }, act, tokens, antecedent) {
  const { clause, verbToken, category } = act.action;
  const language = LANGUAGES[clause.language];
  const isShouted = clause.language === 'en' && !LOWER_CASE_LETTER.test(clause.text);
  const options = {
    requesterName: act.type === 'commitment' ? null : chat.members.getFirstName(clause.message.sender),
    verbTense: verbToken?.verbs.map((verb) => verb.tense) ?? [],
    followsOwnVerb: category === 'statement' || verbToken?.endOffset <= tokens[0]?.startOffset,
  };
  const formatWords = (words) => {
    const text = joinTokens(words, (token) =>
      language.rewriteWord(token, { ...options, isFirst: token === tokens[0] }),
    );
    return isShouted ? text.toLowerCase() : text;
  };
  if (!antecedent) return formatWords(tokens);

  const { start, end } = findPhrase(tokens, PRONOUNS) ??
    matchPhraseAt(tokens, 0, DEMONSTRATIVES) ?? { start: 0, end: 0 };
  const noun = language.formatAntecedent(antecedent.tokens, {
    pronoun: end > start ? tokens[start].normalized : null,
    isName: chat.members.matchNameAt(antecedent.tokens, 0) !== null,
    isSentenceStart: antecedent.start === 0,
  });
  return [formatWords(tokens.slice(0, start)), noun, formatWords(tokens.slice(end))].join(' ');
}

/** Returns the amount that the message of a payment gives outside the clause of `act`, or an empty string. */
function findMissingAmount({ action, turn: { message } }) {
  if (findAmountIndex(action.tokens) !== -1) return '';
  const tokens = message.tokens.filter((token) => token.endOffset <= action.clause.endOffset);
  const index = tokens.findLastIndex((_, position) => isAmountAt(tokens, position));
  return index === -1
    ? ''
    : joinTokens(tokens.slice(index, matchPhraseAt(tokens, index + 1, CURRENCIES)?.end ?? index + 1));
}

/** Tells whether a title from `action` alone would leave a reader asking "what for?" or "about what?". */
function needsSubject({ category, nounKind, terms }) {
  return nounKind === null && terms.length <= (category === 'pay' ? 4 : 2);
}

/**
 * Returns a title that stands alone, as a verb and its object, and the sentence from which it takes a noun, if any.
 * @returns {{ title: string, source?: object }}
 */
export function buildTitle(context, todo) {
  const namingAct = context.model.choose(
    'wording',
    todo,
    todo.acts.filter((other) => other.score >= Math.min(todo.score - 1, 0)),
    (other) => getWordingFeatures(todo, other),
  );
  const act = namingAct ?? todo.acts.find((other) => other.score > 0) ?? getMainAct(todo);
  const { action } = act;
  if (act.form === 'listEntry' && !action.lemma && !action.tokens.some((token) => token.term))
    return { title: capitalize(formatSlotTitle(act)) };

  const isVague =
    (action.isAnaphoric && act.form !== 'listEntry') ||
    (needsSubject(action) && (!namingAct || action.category === 'pay' || action.category === 'contact'));
  const noun = isVague
    ? findAntecedent(context, todo, act, action.isAnaphoric ? MIN_NEEDED_NOUN_SCORE : MIN_HELPFUL_NOUN_SCORE)
    : null;
  const tokens = shortenTokens(removeNoise(action.tokens), noun ? MAX_OBJECT_LENGTH_WITH_SUBJECT : MAX_OBJECT_LENGTH);
  const parts = [chooseVerb(todo, action), formatObject(context, act, tokens, action.isAnaphoric ? noun : null)];
  if (action.category === 'pay') parts.splice(1, 0, findMissingAmount(act));
  if (noun && !action.isAnaphoric) parts.push(`(${LANGUAGES[action.clause.language].formatSubject(noun.tokens)})`);
  return {
    title: capitalize(parts.join(' ').trim() || action.clause.text),
    source: namingAct ? undefined : noun?.sentence,
  };
}
