import { listDueDates } from '../acts/dates.js';
import { getDate } from '../dates/wall-clock.js';
import { listFollowingSentences, listPrecedingSentences } from './context.js';
import { isPlausible } from './todo.js';

const MAX_SOURCE_COUNT = 8;
const MAX_DATE_COUNT = 12;

/**
 * A date in or near the sources of a to-do.
 * @typedef {object} StatedDate
 * @property {import('../dates/index.js').DateMatch} date
 * @property {string} day
 * @property {object} sentence
 * @property {object} source The source of the to-do that `sentence` is, or is near.
 * @property {'source' | 'after' | 'before' | 'earlierMessage'} position Where `sentence` is relative to `source`.
 * @property {number} distance The number of sentences between the two.
 * @property {boolean} isInOwnAct
 * @property {boolean} isInOtherAct
 */

const isWithin = (date, span) => date.startOffset < span.endOffset && date.endOffset > span.startOffset;

function locateDatedSentences(context, todo) {
  const sources = todo.sources.slice(-MAX_SOURCE_COUNT);
  const locations = new Map();
  const addSentences = (sentences, source, position) =>
    sentences.forEach((sentence, distance) => {
      if (sentence.dates.length > 0 && !locations.has(sentence))
        locations.set(sentence, { sentence, source, position, distance });
    });
  for (const source of sources) addSentences([source], source, 'source');
  for (const source of sources) addSentences(listFollowingSentences(context, source), source, 'after');
  for (const source of sources) {
    const preceding = listPrecedingSentences(context, source);
    addSentences(
      preceding.filter((sentence) => sentence.message === source.message),
      source,
      'before',
    );
    if (source.message === todo.message) addSentences(preceding, source, 'earlierMessage');
  }
  return [...locations.values()];
}

function readDates({ turns }, todo, { sentence, source, position, distance }) {
  const { message } = sentence;
  // A report that the task is done gives the date of its result: "booked for Friday".
  if (todo.status === 'done' && message.index >= todo.lastMessage.index) return [];
  const { acts } = turns[message.index].utterances[sentence.index];
  const isOwn = (act) => todo.acts.some(({ action }) => action.clause === act.action.clause);
  // A list line counts only for its own slot, and in "שני - כוסות" the weekday is a member's name.
  const isUsable = (date) =>
    acts[0]?.form !== 'listEntry' ||
    (position === 'source' && acts[0].action.tokens.some((token) => token.date === date));
  return listDueDates(sentence)
    .filter(isUsable)
    .flatMap((date) => {
      const act = acts.find(({ action }) => isWithin(date, action.clause));
      const isInOwnAct = act !== undefined && isOwn(act);
      const isInOtherAct = act !== undefined && !isInOwnAct && isPlausible(act);
      if (isInOtherAct && act.score > 0 && position === 'after') return [];
      return { date, day: getDate(date.value), sentence, source, position, distance, isInOwnAct, isInOtherAct };
    });
}

/** Tells whether a date sets a new deadline or makes a new promise, after the message that raised the task. */
function isRevision({ turns, occasions }, todo, { date, day, sentence, source, position, isInOwnAct }) {
  const { message } = sentence;
  if (message === todo.message || message !== source.message || position === 'before' || date.kind === 'time')
    return false;
  const { markers } = turns[message.index];
  if (message.sender === todo.assignee && isInOwnAct) return true;
  if (markers.has('refusal') && !markers.has('incomplete')) return false;
  if (!date.isDeadline && sentence.clauses.some(occasions.isAnnouncement)) return false;
  if (message.sender === todo.assignee) return day > getDate(message.sentAt);
  const isByRequester = message.sender === todo.message.sender && !todo.assignee && day > getDate(message.sentAt);
  return (
    (date.isDeadline && (isByRequester || !markers.has('excuse'))) ||
    (position === 'source' && markers.has('extension'))
  );
}

/** Returns the StatedDates that may be the due date of `todo`. The last revision replaces all dates before it. */
export function listStatedDates(context, todo) {
  const statedDates = locateDatedSentences(context, todo).flatMap((location) => readDates(context, todo, location));
  const revisions = statedDates.filter((statedDate) => isRevision(context, todo, statedDate));
  const minIndex = Math.max(0, ...revisions.map(({ sentence }) => sentence.message.index));
  return statedDates.filter(({ sentence }) => sentence.message.index >= minIndex).slice(0, MAX_DATE_COUNT);
}
