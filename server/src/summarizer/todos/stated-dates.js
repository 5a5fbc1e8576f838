import { isDeadline, listDueDates } from '../acts/dates.js';
import { getUtterance } from '../acts/index.js';
import { getLast } from '../text/collections.js';
import { isSameLine } from '../text/spans.js';
import { listDatedSentences } from './dated-sentences.js';
import { isLikely, isPlausible } from './todo.js';

/** A line with more terms than this has a subject of its own, unlike "by Friday please". */
const MAX_AFTERTHOUGHT_TERM_COUNT = 3;
const MAX_DATE_COUNT = 12;
/** The forms of acts whose action holds every date of the sentence that applies to them. */
const SELF_DATED_FORMS = ['listEntry', 'closingDate'];

/**
 * One date of a DatedSentence, with the fields of that.
 * @typedef {object} StatedDate
 * @property {import('../dates/index.js').DateMatch} date
 * @property {boolean} isInOwnAct
 * @property {boolean} isInOtherAct
 */

function isInAction(date, { clause, tokens }) {
  return date.endOffset > clause.startOffset && date.startOffset < (getLast(tokens) ?? clause).endOffset;
}

function isActOf({ acts }, { action: { clause, verbToken } }) {
  for (const { action } of acts) if (action.clause === clause && action.verbToken === verbToken) return true;
  return false;
}

/** Tells whether `act` states a task other than `todo`. */
const isOtherAct = (todo, act) => isPlausible(act) && !isActOf(todo, act);

/** Tells whether another task is stated after `source`, up to and including `sentence` of `turn`. */
function followsOtherTask(turn, todo, source, sentence) {
  const startIndex = source.message === sentence.message ? source.index + 1 : 0;
  const isBetween = ({ index }) => index >= startIndex && index <= sentence.index;
  return turn.acts.some(
    (act) =>
      isLikely(act) &&
      (act.action.lemma || (act.isClear && act.action.nounKind)) &&
      isBetween(act.utterance.sentence) &&
      !isActOf(todo, act),
  );
}

/** Tells whether the dates of a sentence are about something other than when `todo` is due. */
function isIrrelevant({ turns, occasions }, todo, { sentence, source, position }, acts) {
  const { message } = sentence;
  if (sentence === todo.reschedule) return false;
  // A report that the task is done gives the date of its result: "booked for Friday".
  if (todo.status === 'done' && message.index >= todo.lastMessage.index) return true;
  if (position === 'after') {
    const hasOwnSubject =
      sentence.terms.length > MAX_AFTERTHOUGHT_TERM_COUNT ||
      (message !== source.message && !sentence.dates.some(isDeadline) && sentence.terms.length > 0);
    if (
      (!isSameLine(source, sentence) && hasOwnSubject) ||
      followsOtherTask(turns[message.index], todo, source, sentence)
    )
      return true;
  }
  if (message.index <= todo.message.index) return false;
  const otherActs = acts.filter((act) => isOtherAct(todo, act));
  if (
    otherActs.some((act) => act.isClear && !act.action.isAnaphoric) &&
    !todo.acts.some((act) => act.utterance.sentence === sentence)
  )
    return true;
  const { markers } = turns[message.index];
  const isExcuse =
    markers.refusal || todo.acts.some((act) => act.turn.message === message && act.type === 'volunteerCall');
  const isByBystander = message.sender !== todo.assignee && message.sender !== todo.message.sender;
  const setsDeadline = markers.extension || sentence.dates.some(isDeadline);
  return (
    (isByBystander && (isExcuse || !setsDeadline || otherActs.length > 0)) ||
    sentence.clauses.some(occasions.isAnnouncement)
  );
}

/** A list line counts only for its own slot, and in "שני - כוסות" the weekday is a member's name. */
function isUsable(todo, date, position, acts) {
  const { form, action } = acts.find((act) => isActOf(todo, act)) ?? acts[0];
  if (!SELF_DATED_FORMS.includes(form)) return true;
  return (position === 'source' || form === 'closingDate') && action.tokens.some((token) => token.date === date);
}

/** @returns {StatedDate} */
function createStatedDate(todo, date, { sentence, source, position, distance }, datedAct) {
  const isInOwnAct =
    datedAct !== undefined &&
    isActOf(todo, datedAct) &&
    (date.isDeadline || datedAct.action.category !== 'statement' || datedAct === todo.acts[0]);
  const isInOtherAct = datedAct !== undefined && !isInOwnAct && isOtherAct(todo, datedAct);
  return { date, sentence, source, position, distance, isInOwnAct, isInOtherAct };
}

function addStatedDates(statedDates, context, todo, location) {
  const { acts } = getUtterance(context, location.sentence);
  if (isIrrelevant(context, todo, location, acts)) return;
  for (const date of listDueDates(location.sentence)) {
    if (date.dayNumber < todo.message.dayNumber) continue;
    if (acts.length > 0 && !isUsable(todo, date, location.position, acts)) continue;
    const datedAct = acts.find((act) => isInAction(date, act.action));
    statedDates.push(createStatedDate(todo, date, location, datedAct));
  }
}

/** Tells whether a date sets a new deadline or makes a new promise, after the message that raised the task. */
function isRevision({ turns }, todo, { date, sentence, source, position, isInOwnAct, isInOtherAct }) {
  const { message } = sentence;
  if (sentence === todo.reschedule) return true;
  if (isInOtherAct) return false;
  if (message === todo.message || message !== source.message || position === 'before' || date.kind === 'time')
    return false;
  const { markers } = turns[message.index];
  if (message.sender === todo.assignee && isInOwnAct) return true;
  if (markers.refusal && !markers.incomplete) return false;
  const isLaterDay = date.dayNumber > message.dayNumber;
  if (message.sender === todo.assignee) return isLaterDay;
  const isByRequester = message.sender === todo.message.sender && !todo.assignee && isLaterDay;
  return (date.isDeadline && (isByRequester || !markers.excuse)) || (position === 'source' && markers.extension);
}

/** Returns the StatedDates that may be the due date of `todo`. The last revision replaces all dates before it. */
export function listStatedDates(context, todo) {
  const statedDates = [];
  for (const location of listDatedSentences(context, todo)) addStatedDates(statedDates, context, todo, location);
  let minIndex = 0;
  for (const statedDate of statedDates)
    if (isRevision(context, todo, statedDate)) minIndex = Math.max(minIndex, statedDate.sentence.message.index);
  return statedDates.filter(({ sentence }) => sentence.message.index >= minIndex).slice(0, MAX_DATE_COUNT);
}
