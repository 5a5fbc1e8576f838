import { listDueDates } from '../acts/dates.js';
import { flatMapArray } from '../text/collections.js';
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
 * @property {string} day
 * @property {boolean} isInOwnAct
 * @property {boolean} isInOtherAct
 */

function isInAction(date, { clause, tokens }) {
  return date.endOffset > clause.startOffset && date.startOffset < (tokens.at(-1) ?? clause).endOffset;
}

const isActOf = (todo, act) =>
  todo.acts.some(({ action }) => action.clause === act.action.clause && action.verbToken === act.action.verbToken);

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
function isIrrelevant({ turns, occasions }, todo, { sentence, source, position }, otherActs) {
  const { message } = sentence;
  if (sentence === todo.reschedule) return false;
  // A report that the task is done gives the date of its result: "booked for Friday".
  if (todo.status === 'done' && message.index >= todo.lastMessage.index) return true;
  if (position === 'after') {
    const hasOwnSubject =
      sentence.terms.length > MAX_AFTERTHOUGHT_TERM_COUNT ||
      (message !== source.message && !sentence.dates.some((date) => date.isDeadline) && sentence.terms.length > 0);
    if (
      (!isSameLine(source, sentence) && hasOwnSubject) ||
      followsOtherTask(turns[message.index], todo, source, sentence)
    )
      return true;
  }
  if (message.index <= todo.message.index) return false;
  if (
    otherActs.some((act) => act.isClear && !act.action.isAnaphoric) &&
    !todo.acts.some((act) => act.utterance.sentence === sentence)
  )
    return true;
  const { markers } = turns[message.index];
  const isExcuse =
    markers.refusal || todo.acts.some((act) => act.turn.message === message && act.type === 'volunteerCall');
  const isByBystander = message.sender !== todo.assignee && message.sender !== todo.message.sender;
  const setsDeadline = markers.extension || sentence.dates.some((date) => date.isDeadline);
  return (
    (isByBystander && (isExcuse || !setsDeadline || otherActs.length > 0)) ||
    sentence.clauses.some(occasions.isAnnouncement)
  );
}

function readDates(context, todo, location) {
  const { sentence, source, position, distance } = location;
  const { acts } = context.turns[sentence.message.index].utterances[sentence.index];
  const isOwn = (act) => isActOf(todo, act);
  const otherActs = acts.filter((act) => !isOwn(act) && isPlausible(act));
  if (isIrrelevant(context, todo, location, otherActs)) return [];
  // A list line counts only for its own slot, and in "שני - כוסות" the weekday is a member's name.
  const mainAct = acts.find(isOwn) ?? acts[0];
  const isInMainAct = (date) => mainAct.action.tokens.some((token) => token.date === date);
  const isUsable = (date) =>
    !SELF_DATED_FORMS.includes(mainAct?.form) ||
    ((position === 'source' || mainAct.form === 'closingDate') && isInMainAct(date));
  return listDueDates(sentence)
    .filter((date) => isUsable(date) && date.dayNumber >= todo.message.dayNumber)
    .map((date) => {
      const datedAct = acts.find((act) => isInAction(date, act.action));
      const isInOwnAct =
        datedAct !== undefined &&
        isOwn(datedAct) &&
        (date.isDeadline || datedAct.action.category !== 'statement' || datedAct === todo.acts[0]);
      const isInOtherAct = otherActs.includes(datedAct);
      return { date, day: date.day, sentence, source, position, distance, isInOwnAct, isInOtherAct };
    });
}

/** Tells whether a date sets a new deadline or makes a new promise, after the message that raised the task. */
function isRevision({ turns }, todo, { date, day, sentence, source, position, isInOwnAct, isInOtherAct }) {
  const { message } = sentence;
  if (sentence === todo.reschedule) return true;
  if (isInOtherAct) return false;
  if (message === todo.message || message !== source.message || position === 'before' || date.kind === 'time')
    return false;
  const { markers } = turns[message.index];
  if (message.sender === todo.assignee && isInOwnAct) return true;
  if (markers.refusal && !markers.incomplete) return false;
  if (message.sender === todo.assignee) return day > message.day;
  const isByRequester = message.sender === todo.message.sender && !todo.assignee && day > message.day;
  return (date.isDeadline && (isByRequester || !markers.excuse)) || (position === 'source' && markers.extension);
}

/** Returns the StatedDates that may be the due date of `todo`. The last revision replaces all dates before it. */
export function listStatedDates(context, todo) {
  const statedDates = flatMapArray(listDatedSentences(context, todo), (location) => readDates(context, todo, location));
  if (statedDates.length === 0) return statedDates;
  const revisions = statedDates.filter((statedDate) => isRevision(context, todo, statedDate));
  const minIndex = Math.max(0, ...revisions.map(({ sentence }) => sentence.message.index));
  return statedDates.filter(({ sentence }) => sentence.message.index >= minIndex).slice(0, MAX_DATE_COUNT);
}
