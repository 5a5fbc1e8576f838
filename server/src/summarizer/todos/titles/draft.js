import { hasObjectSuffix } from '../../acts/anaphora.js';
import { HEBREW_PREPOSITION_PREFIX } from '../../languages/he/grammar.js';
import { hasTerm } from '../../text/tokens.js';
import { requiresPassenger, requiresPerson } from '../antecedents/constraints.js';
import { findGap } from '../antecedents/gap.js';
import { findDiscussedRelative, findGapFiller } from '../antecedents/index.js';
import { isLikely } from '../todo.js';
import { chooseVerbAct, hasSpecificVerb } from './naming-act.js';
import { quoteClause, rewordAct } from './rewording.js';
import { isVague, lacksNoun } from './vagueness.js';
import { chooseVerb } from './verb.js';
import { removeVocative } from './vocative.js';
import { removeNoise, shortenTokens } from './words.js';

const MAX_OBJECT_LENGTH = 66;
/** The least log-odds at which a noun fills a gap. */
const MIN_FILLER_SCORES = {
  request: -0.3,
  // A reply more often leaves out what has just been said.
  reply: -0.7,
  // "Fix it" is useless as a title.
  terse: -0.9,
  // Few nouns are people, so one that is has little competition.
  person: -2.6,
};
const MAX_TERSE_TERM_COUNT = 3;
/** "Send it to me" beside an amount is a payment. */
const TRANSFER_CATEGORIES = ['send', 'bring'];

/**
 * The words from which a title is made.
 * @typedef {object} Draft
 * @property {import('../../acts/act.js').Act} act
 * @property {string | null} verb See `chooseVerb`.
 * @property {object[]} tokens The words after the verb.
 * @property {import('../antecedents/gap.js').Gap | null} gap
 * @property {import('../antecedents/noun-phrases.js').NounPhrase | null} filler What `gap` stands for.
 * @property {boolean} isPayment
 * @property {boolean} lacksNoun It is no payment, and its verb has no noun to act on.
 * @property {boolean} needsSubject It is no payment, and a reader needs more words to know what it is about.
 */

/** Matches "Friday dinner" and "ארוחת שישי", but not "snacks on Friday" or "כיבוד בשישי", where the day is the due date. */
function isNamedByDay({ form, action: { lemma, terms, tokens } }) {
  if (lemma !== null || (form !== 'listEntry' && form !== 'claim') || terms.length !== 1) return false;
  const dayIndex = tokens.findIndex(({ date }) => date?.kind === 'weekday' && !date.isDeadline);
  if (dayIndex === -1) return false;
  const { language, normalized } = tokens[dayIndex];
  if (language === 'en') return dayIndex < tokens.findIndex(hasTerm);
  return normalized !== 'יום' && !HEBREW_PREPOSITION_PREFIX.test(normalized);
}

function getMinFillerScore({ type, action }, gap) {
  const isPronoun =
    gap.end > gap.start || (action.verbToken !== null && hasObjectSuffix(action.lemma, action.verbToken));
  if (action.terms.length > (isPronoun ? MAX_TERSE_TERM_COUNT : 0))
    return type === 'commitment' ? MIN_FILLER_SCORES.reply : MIN_FILLER_SCORES.request;
  return requiresPerson(gap) ? MIN_FILLER_SCORES.person : MIN_FILLER_SCORES.terse;
}

function findFiller(context, todo, act, gap) {
  const relative = requiresPassenger(gap) ? findDiscussedRelative(context, act.turn.message, gap) : null;
  return findGapFiller(context, { todo, act, gap }, relative ? 0 : getMinFillerScore(act, gap)) ?? relative;
}

/** @returns {Draft} */
function createDraft(context, todo, detectedAct) {
  const act = rewordAct(detectedAct);
  const { action } = act;
  const words = isNamedByDay(act)
    ? action.tokens
    : removeVocative(context.chat, act, removeNoise(action.tokens, action.lemma));
  const tokens = shortenTokens(words, MAX_OBJECT_LENGTH);
  const gap = act.form === 'listEntry' ? null : findGap(action, tokens);
  const draft = {
    act,
    verb: chooseVerb(todo, act, tokens),
    tokens,
    gap,
    filler: gap && findFiller(context, todo, act, gap),
    isPayment:
      action.category === 'pay' ||
      (action.isAnaphoric && TRANSFER_CATEGORIES.includes(action.category) && todo.isPayment),
    lacksNoun: false,
    needsSubject: false,
  };
  draft.lacksNoun = !draft.isPayment && lacksNoun(draft);
  draft.needsSubject = !draft.isPayment && (draft.lacksNoun || isVague(context.chat, draft));
  return draft;
}

/** Returns the Draft for a `todo` whose acts all name their subject poorly. */
function chooseFallbackDraft(context, todo) {
  const draft = createDraft(context, todo, chooseVerbAct(todo));
  if (draft.filler || draft.isPayment || draft.tokens.some(({ term }) => term)) return draft;
  const namesSomething = (act) => isLikely(act) && !act.action.isAnaphoric;
  const act = todo.acts.find(namesSomething);
  if (act) return createDraft(context, todo, act);
  // "Still nobody for pickup" says more than "Collect".
  const isImplied =
    draft.act.form === 'neededHelper' && draft.act.action.verbToken?.verbs.length === 0 && draft.gap !== null;
  return isImplied ? createDraft(context, todo, quoteClause(draft.act)) : draft;
}

/**
 * Returns the Draft for the title of `todo`. A `namingAct` without a verb ("the gutters are overdue") gives way to an
 * act whose verb takes its noun ("I'll clear them").
 */
export function chooseDraft(context, todo, namingAct) {
  if (!namingAct) return chooseFallbackDraft(context, todo);
  const verbAct = (namingAct.action.category === 'statement' || namingAct.form === 'allocation') && chooseVerbAct(todo);
  const draft = verbAct && hasSpecificVerb(verbAct) && createDraft(context, todo, verbAct);
  const takesNoun = draft && namingAct.action.terms.includes(draft.filler?.head.term);
  return takesNoun ? draft : createDraft(context, todo, namingAct);
}
