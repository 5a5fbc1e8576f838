import { MAX_ITEM_TITLE_LENGTH } from '@tachles/common';
import { capitalize } from '../../text/capitalize.js';
import { isLikely } from '../todo.js';
import { listBackground } from './background.js';
import { chooseDraft } from './draft.js';
import { formatListLine, hasNamedList, listHeadingSentences } from './heading.js';
import { joinWords } from './join-tokens.js';
import { getTitleRules } from './language-rules.js';
import { chooseNamingAct, hasSpecificVerb } from './naming-act.js';
import { formatObject } from './object.js';
import { findPaymentSubject, formatMissingAmount } from './payment.js';
import { findTaskSubject, formatSubject } from './subject.js';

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
const isEmpty = ({ act, verb, tokens, filler }) =>
  (act.action.lemma === null ? !verb || act.form === 'listEntry' : !hasSpecificVerb(act)) &&
  !filler &&
  tokens.every((token) => token.isStopWord);

function formatTask(context, todo, draft) {
  const { act, tokens, isPayment } = draft;
  const verb = draft.verb ?? getTitleRules(act.action.clause.language).NEUTRAL_VERB;
  const amount = isPayment ? formatMissingAmount(act.action) : '';
  // The amount takes the place of "it" in "transfer it".
  const replacesPronoun = amount !== '' && !draft.filler && draft.gap?.start === 0;
  const object = formatObject(
    context,
    todo,
    replacesPronoun ? { ...draft, tokens: tokens.slice(draft.gap.end) } : draft,
    verb,
  );
  // "Venmo Dana $20", but "pay $20 to Dana"
  const isRecipient = tokens.length === 1 && tokens[0].normalized === 'me';
  const task = joinWords(verb, isRecipient ? joinWords(object, amount) : joinWords(amount, object));
  return capitalize(task || act.action.clause.text);
}

/** Returns the sentence of `phrase`, unless its message is a mere remark or is about another task. */
function findCitableSentence({ store, turns }, todo, { sentence }) {
  const isOfOtherTask = store.listTodosCiting(sentence.message).some((other) => other !== todo && isLikely(other));
  const isRemark = !sentence.isQuestion && turns[sentence.message.index].acts.length === 0;
  return isOfOtherTask || isRemark ? undefined : sentence;
}

/** Returns the NounPhrase or the occasion to add to the title of `draft`, or null if it needs none or already has it. */
function findSubject(context, todo, draft, dueDate) {
  const subject = (draft.isPayment ? findPaymentSubject : findTaskSubject)(context, todo, draft, dueDate);
  if (!subject) return null;
  const namesSubject = ({ term }) => term === (subject.head?.term ?? subject.mainTerm);
  return draft.tokens.some(namesSubject) || draft.filler?.tokens.some(namesSubject) ? null : subject;
}

function buildListTitle(context, act, tokens) {
  return { title: capitalize(formatListLine(context, act, tokens)), background: listHeadingSentences(context, act) };
}

/**
 * Returns a title that stands alone: a verb, its object and, where those leave it open, the subject in parentheses.
 * `background` holds the sentences that it relies on, and `source` is one that the to-do should also cite.
 * Returns null if nothing tells what is to be done.
 * @returns {{ title: string, background: object[], source?: object } | null}
 */
export function buildTitle(context, todo, dueDate) {
  const namingAct = chooseNamingAct(context, todo);
  const firstAct = todo.acts[0];
  if (isSlot(firstAct) && !(namingAct && hasSpecificVerb(namingAct)))
    return buildListTitle(context, firstAct, firstAct.action.tokens);
  const draft = chooseDraft(context, todo, namingAct);
  if (needsHeading(context, draft)) return buildListTitle(context, draft.act, draft.tokens);

  const task = formatTask(context, todo, draft);
  const subject = findSubject(context, todo, draft, dueDate);
  if (!subject && isEmpty(draft)) return null;
  const title = subject ? `${task} ${formatSubject(context, draft, subject)}` : task;
  const phrase = draft.filler ?? (subject?.sentence && subject);
  return {
    title: title.length <= MAX_ITEM_TITLE_LENGTH ? title : task,
    background: listBackground(context, draft, subject),
    source: phrase && !namingAct ? findCitableSentence(context, todo, phrase) : undefined,
  };
}
