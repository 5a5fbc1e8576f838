import { PRONOUNS } from '../acts/cues.js';
import { findDeadline } from '../acts/dates.js';
import { getTaskNounKind } from '../acts/task-nouns.js';
import { hasPhrase } from '../text/phrases.js';
import { getTimingFeatures } from './features/link-features.js';
import { isForEveryone, isLikely, sharesConcept } from './todo.js';

const MAX_ANSWER_DISTANCE = 2;
const MAX_BARE_DEADLINE_TERM_COUNT = 2;

/** Tells whether a turn says little but a deadline: "the deadline is now Sunday", "צריכה את זה עד חמישי". */
function isBareDeadline({ message, terms, acts, markers }, sentence) {
  const statesTask = ({ type, action }) => type === 'commitment' || (action.lemma !== null && action.terms.length > 0);
  return (
    (findDeadline(sentence) !== undefined || (markers.extension && markers.reminder)) &&
    terms.length <= MAX_BARE_DEADLINE_TERM_COUNT &&
    !sentence.isQuestion &&
    !markers.excuse &&
    !markers.refusal &&
    !acts.some(statesTask) &&
    !message.tokens.some(getTaskNounKind)
  );
}

/** Tells whether the assignee of a task gives a new day for it: "not yet, Monday", "the clues will be tomorrow". */
function isDelay({ markers, acts, pastVerbs }, sentence, isNamed) {
  if (markers.incomplete || acts.some((act) => act.form === 'delivery')) return true;
  if (markers.completion || sentence.isQuestion || pastVerbs.length > 0) return false;
  return isNamed || (sentence.terms.length === 0 && sentence.index > 0);
}

/** Tells whether a turn gives a group more time: "only 8 so far, you have until Monday". */
function isExtension({ message, acts, markers }, sentence, isNamed) {
  const statesTask = (act) => isLikely(act) && act.form !== 'missingThing' && act.form !== 'deadline';
  const hasOtherSubject =
    !isNamed && (sentence.terms.length > MAX_BARE_DEADLINE_TERM_COUNT || message.tokens.some(getTaskNounKind));
  const setsDeadline = findDeadline(sentence) !== undefined || markers.reminder;
  return setsDeadline && !acts.some(statesTask) && !hasOtherSubject;
}

/** Tells whether a turn answers the assignee's offer with a deadline: "Great, Kim, get it to him by Friday". */
function isDeadlineForAssignee(todo, { message, acts, addressees }, sentence) {
  const { assignee, lastMessage } = todo;
  const followsOffer =
    isLikely(todo) && lastMessage.sender === assignee && message.index - lastMessage.index <= MAX_ANSWER_DISTANCE;
  const isAddressed =
    addressees.includes(assignee) || acts.some((act) => act.action.lemma && hasPhrase(act.action.tokens, PRONOUNS));
  const hasOtherSubject =
    sentence.tokens.some(getTaskNounKind) ||
    acts.some((act) => act.isForEveryone || act.type === 'commitment' || (act.action.lemma && !act.action.isAnaphoric));
  return followsOffer && isAddressed && findDeadline(sentence) !== undefined && !hasOtherSubject;
}

/** Tells whether a bare deadline follows `todo`, or it is delayed or extended around its due date. */
export function isEvidentReschedule(context, todo, turn, sentence) {
  const { message, terms, acts } = turn;
  const isNamed = todo.terms.hasAny(terms);
  const isDue = isLikely(todo) && getTimingFeatures(context, todo, turn).isDueAroundNow;
  if (todo.assignee === message.sender) return isDue && isDelay(turn, sentence, isNamed);
  const isRequester = todo.message.sender === message.sender;
  if (isDue && isRequester && isForEveryone(todo) && isExtension(turn, sentence, isNamed || sharesConcept(todo, turn)))
    return true;
  if (isDeadlineForAssignee(todo, turn, sentence)) return true;
  const isRecipient = isRequester || acts.some((act) => act.form === 'neededThing');
  return isRecipient && context.store.isLatest(todo) && isBareDeadline(turn, sentence);
}
