import { FILLERS, LIST_INSTRUCTIONS, ROTA_HEADINGS } from '../acts/cues.js';
import { findBest } from '../text/collections.js';
import { hasPhrase, skipPhrases } from '../text/phrases.js';
import { listPrecedingSentences } from './context.js';
import { getWordingFeatures } from './features/todo-features.js';
import { formatMissingAmount, formatObject, TITLE_RULES } from './title-object.js';
import { findObject, findSubject } from './title-subject.js';
import { joinTokens, removeNoise, shortenTokens } from './title-words.js';
import { getMainAct, isLikely, isPlausible } from './todo.js';

const MAX_OBJECT_LENGTH = 62;
const MAX_OBJECT_LENGTH_WITH_SUBJECT = 40;
const MAX_BARE_NOUN_LENGTH = 3;
const ASIDE_SCORE_MARGIN = 2;
const HEBREW_CONJUNCTION = /^ו/;
const LENDABLE_VERB_CATEGORIES = ['bring', 'buy', 'book', 'send', 'prepare', 'maintain'];

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "Snack schedule: 10/17", for a list line that is only a date or a time. */
function formatSlotTitle(context, { heading, action }) {
  const namesRota = ({ tokens }) => hasPhrase(tokens, ROTA_HEADINGS);
  const spans =
    heading.length > 0
      ? heading
      : listPrecedingSentences(context, action.clause.message.sentences[0]).filter(namesRota);
  const clauses = spans.flatMap((span) => span.clauses ?? span).filter((clause) => clause.terms.length > 0);
  const descriptions = clauses.filter((clause) => !hasPhrase(clause.tokens, LIST_INSTRUCTIONS));
  const tokens =
    findBest(descriptions.length > 0 ? descriptions : clauses, (clause) => clause.terms.length, 0)?.tokens ?? [];
  const subject = shortenTokens(removeNoise(tokens.slice(skipPhrases(tokens, 0, FILLERS))), MAX_OBJECT_LENGTH);
  return [joinTokens(subject), joinTokens(action.tokens).replace(HEBREW_CONJUNCTION, '')].filter(Boolean).join(': ');
}

const isBareNoun = (tokens) => tokens.length <= MAX_BARE_NOUN_LENGTH && tokens.every((token) => token.term);

/** Returns the verb of `act`. Where it has none ("we need a letter"), another act may lend one ("I'll write it"). */
function chooseVerb(todo, { form, action: { lemma, category, nounKind, clause } }, tokens) {
  const { VERBS_BY_CATEGORY, VERBS_BY_NOUN_KIND, VERBS_FOR_DUE_NOUNS, formatVerb } = TITLE_RULES[clause.language];
  if (lemma) return formatVerb(lemma, tokens);
  if (category === 'statement') return (isBareNoun(tokens) && VERBS_FOR_DUE_NOUNS[nounKind]) || '';
  if (form === 'neededHelper') return VERBS_BY_CATEGORY.volunteer;
  if (form === 'polite' || (category !== 'bring' && category !== 'handle')) return VERBS_BY_CATEGORY[category];
  const lendsVerb = ({ action }) =>
    action.lemma &&
    LENDABLE_VERB_CATEGORIES.includes(action.category) &&
    action.clause.language === clause.language &&
    action.isAnaphoric &&
    removeNoise(action.tokens).length <= 1;
  const isRequestedDocument = form === 'neededThing' && nounKind === 'document' && !todo.assignee;
  const nounVerb = isRequestedDocument ? VERBS_BY_CATEGORY.provide : VERBS_BY_NOUN_KIND[nounKind];
  return todo.acts.filter(isPlausible).find(lendsVerb)?.action.lemma ?? nounVerb ?? VERBS_BY_CATEGORY[category];
}

/** "Friday dinner" in a list */
const isNamedByDay = ({ form, action }) =>
  action.lemma === null &&
  ['listEntry', 'claim'].includes(form) &&
  action.terms.length === 1 &&
  action.tokens.some(({ date }) => date?.kind === 'weekday' && !date.isDeadline);

const isShare = ({ form, utterance }) => form === 'payment' && utterance.markers.includes('perPerson');

/**
 * Tells whether `act` only comments on a much likelier act of its message: "I'll drive her, and say it's for a prize".
 */
function isAside(todo, act) {
  const isFullWording = (other) => other.isClear && other.action.category !== 'statement' && !other.action.isAnaphoric;
  if (act.action.category === 'statement') return todo.acts.some(isFullWording);
  // "It was £80, so £10 each"
  if (act.form === 'payment') return !isShare(act) && todo.acts.some(isShare);
  const outranks = (other) =>
    other.turn === act.turn && other.action.lemma !== null && other.score > act.score + ASIDE_SCORE_MARGIN;
  return act.action.nounKind === null && todo.acts.some(outranks);
}

/** Returns the act that best says what `todo` is about, or null if none does. */
function chooseNamingAct({ model }, todo) {
  const wordings = todo.acts.filter((act) => act.score >= Math.min(todo.score - 1, 0) && !isAside(todo, act));
  return model.choose('wording', todo, wordings, (act) => getWordingFeatures(todo, act));
}

/** Returns the sentence of `phrase`, unless its message is a mere remark or is about another task. */
function findCitableSentence({ store, turns }, todo, { sentence }) {
  const isOfOtherTask = store.listTodosCiting(sentence.message).some((other) => other !== todo && isLikely(other));
  const isRemark = !sentence.isQuestion && turns[sentence.message.index].acts.length === 0;
  return isOfOtherTask || isRemark ? undefined : sentence;
}

/**
 * Returns a title that stands alone, as a verb and its object, and the sentence from which it takes a noun, if any.
 * @returns {{ title: string, source?: object }}
 */
export function buildTitle(context, todo, dueDate) {
  const namingAct = chooseNamingAct(context, todo);
  const act = namingAct ?? todo.acts.find((other) => isLikely(other) && other.action.lemma) ?? getMainAct(todo);
  const { action } = act;
  if (act.rotaDay || (act.form === 'listEntry' && !action.lemma && !action.tokens.some((token) => token.term))) {
    return { title: capitalize(formatSlotTitle(context, act)) };
  }

  const object = findObject(context, todo, act);
  const subject = object ? null : findSubject(context, todo, act, namingAct !== null);
  const phrase = object ?? subject;
  const tokens = shortenTokens(
    isNamedByDay(act) ? action.tokens : removeNoise(action.tokens),
    phrase ? MAX_OBJECT_LENGTH_WITH_SUBJECT : MAX_OBJECT_LENGTH,
  );
  const parts = [
    chooseVerb(todo, act, tokens),
    formatMissingAmount(action),
    formatObject(context.chat, act, tokens, object),
  ];
  if (subject) parts.push(`(${TITLE_RULES[action.clause.language].formatSubject(subject.tokens)})`);
  else if (!object && action.terms.length === 0 && dueDate?.occasion) parts.push(`(${dueDate.occasion.title})`);
  return {
    title: capitalize(parts.join(' ').trim() || action.clause.text),
    source: phrase && !namingAct ? findCitableSentence(context, todo, phrase) : undefined,
  };
}
