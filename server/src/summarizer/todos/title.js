import { collapseWhiteSpace, MAX_ITEM_TITLE_LENGTH } from '@tachles/common';
import { listPrecedingSentences } from './context.js';
import { chooseNamingAct, hasSpecificVerb } from './title-act.js';
import { chooseDraft } from './title-draft.js';
import { formatListLine, hasNamedList, listHeadingSpans } from './title-heading.js';
import { formatObject, TITLE_RULES } from './title-object.js';
import { findPaymentSubject, formatMissingAmount } from './title-payment.js';
import { findTaskSubject, formatSubject, needsSubject } from './title-subject.js';
import { isLikely } from './todo.js';

const MIN_BACKGROUND_TERM_COUNT = 3;

const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Tells whether `act` is a line of a list that is only a date or a time. */
function isSlot({ rotaDay, form, action }) {
  return rotaDay !== null || (form === 'listEntry' && !action.lemma && !action.tokens.some((token) => token.term));
}

/** Tells whether `draft` is a line of a list that its heading explains better than a supplied verb would. */
function needsHeading(context, { act, verb }) {
  if (act.form !== 'listEntry' || act.action.lemma) return false;
  return (verb === null || (!act.addressee && act.action.nounKind === 'service')) && hasNamedList(context, act);
}

/** Tells whether `draft` is as empty as "do it" or "go there". */
const isEmpty = ({ act, tokens, filler }) =>
  act.action.lemma !== null && !hasSpecificVerb(act) && !filler && tokens.every((token) => token.isStopWord);

function formatTask(context, todo, draft) {
  const { act, tokens, isPayment } = draft;
  const verb = draft.verb ?? TITLE_RULES[act.action.clause.language].NEUTRAL_VERB;
  const amount = isPayment ? formatMissingAmount(act.action) : '';
  const object = formatObject(context, todo, draft, verb);
  // "Venmo Dana $20", but "pay $20 to Dana"
  const parts = tokens[0]?.normalized === 'me' && tokens.length === 1 ? [verb, object, amount] : [verb, amount, object];
  return capitalize(collapseWhiteSpace(parts.join(' ')) || act.action.clause.text);
}

/** Returns the sentence of `phrase`, unless its message is a mere remark or is about another task. */
function findCitableSentence({ store, turns }, todo, { sentence }) {
  const isOfOtherTask = store.listTodosCiting(sentence.message).some((other) => other !== todo && isLikely(other));
  const isRemark = !sentence.isQuestion && turns[sentence.message.index].acts.length === 0;
  return isOfOtherTask || isRemark ? undefined : sentence;
}

/** Returns the sentences that a reader needs to understand `act`. `explanation` is one that the title draws on. */
function listBackground(context, act, explanation) {
  const { sentence } = act.utterance;
  if (act.form === 'listEntry') return listHeadingSpans(context, act).map((span) => span.sentence ?? span);
  return explanation && explanation.message.index <= sentence.message.index ? [explanation, sentence] : [sentence];
}

function buildListTitle(context, act, tokens) {
  return { title: capitalize(formatListLine(context, act, tokens)), background: listBackground(context, act) };
}

/** Returns the last substantial sentence before a `draft` that no noun or event explains, or undefined. */
function findLeadUp(context, draft) {
  if (!needsSubject(context.chat, draft)) return undefined;
  const isSubstantial = ({ terms }) => terms.length >= MIN_BACKGROUND_TERM_COUNT;
  return listPrecedingSentences(context, draft.act.utterance.sentence).find(isSubstantial);
}

/**
 * Returns a title that stands alone: a verb, its object and, where those leave it open, the subject in parentheses.
 * `background` holds the sentences that it relies on, and `source` is one that the to-do should also cite.
 * Returns null if nothing tells what is to be done.
 * @returns {{ title: string, background: object[], source?: object } | null}
 */
export function buildTitle(context, todo, dueDate) {
  const namingAct = chooseNamingAct(context, todo);
  const [firstAct] = todo.acts;
  if (isSlot(firstAct) && !(namingAct && hasSpecificVerb(namingAct)))
    return buildListTitle(context, firstAct, firstAct.action.tokens);
  const draft = chooseDraft(context, todo, namingAct);
  if (needsHeading(context, draft)) return buildListTitle(context, draft.act, draft.tokens);

  const task = formatTask(context, todo, draft);
  const subject = (draft.isPayment ? findPaymentSubject : findTaskSubject)(context, todo, draft, dueDate);
  if (!subject && isEmpty(draft)) return null;
  const title = subject ? `${task} ${formatSubject(context, draft, subject)}` : task;
  const phrase = draft.filler ?? (subject?.sentence && subject);
  return {
    title: title.length <= MAX_ITEM_TITLE_LENGTH ? title : task,
    background: listBackground(context, draft.act, phrase?.sentence ?? (!subject && findLeadUp(context, draft))),
    source: phrase && !namingAct ? findCitableSentence(context, todo, phrase) : undefined,
  };
}
