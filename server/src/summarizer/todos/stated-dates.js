import { listDueDates } from '../acts/dates.js';
import { getDate } from '../dates/wall-clock.js';
import { listFollowingSentences, listPrecedingSentences } from './context.js';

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
 * @property {boolean} isReport It is in the message that reports the task done.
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
  const acts = turns[message.index].utterances[sentence.index].acts.slice(0, MAX_DATE_COUNT);
  const isReport = todo.status === 'done' && message.index >= todo.lastMessage.index;
  const isOwn = (act) => todo.acts.some(({ action }) => action.clause === act.action.clause);
  return listDueDates({ dates: sentence.dates.slice(0, MAX_DATE_COUNT), message }).flatMap((date) => {
    const act = acts.find(({ action }) => isWithin(date, action.clause));
    const isInOwnAct = act !== undefined && isOwn(act);
    const isOfOtherTask = act?.score > 0 && !isInOwnAct && position === 'after';
    // In the list line "שני - כוסות" the weekday is a member's name.
    const isName =
      acts[0]?.form === 'listEntry' &&
      position === 'source' &&
      !acts[0].action.tokens.some((token) => token.date === date);
    return isOfOtherTask || isName
      ? []
      : {
          date,
          day: getDate(date.value),
          sentence,
          source,
          position,
          distance,
          isInOwnAct,
          isInOtherAct: !isInOwnAct && act?.score > -1,
          isReport,
        };
  });
}

/** Tells whether a date sets a new deadline or makes a new promise, after the message that raised the task. */
function isRevision({ turns }, todo, { date, sentence: { message }, source, position, isInOwnAct, isReport }) {
  if (message === todo.message || message !== source.message || isReport || position === 'before') return false;
  const { markers } = turns[message.index];
  if (message.sender === todo.assignee)
    return isInOwnAct || (date.kind !== 'time' && getDate(date.value) > getDate(message.sentAt));
  if (markers.has('refusal') || markers.has('excuse') || date.kind === 'time') return false;
  return date.isDeadline || (position === 'source' && markers.has('extension'));
}

/** Returns the StatedDates that may be the due date of `todo`. The last revision replaces all dates before it. */
export function listStatedDates(context, todo) {
  const statedDates = locateDatedSentences(context, todo).flatMap((location) => readDates(context, todo, location));
  const revisionIndexes = statedDates
    .filter((statedDate) => isRevision(context, todo, statedDate))
    .map(({ sentence }) => sentence.message.index);
  const minIndex = Math.max(0, ...revisionIndexes);
  return statedDates.filter(({ sentence }) => sentence.message.index >= minIndex).slice(0, MAX_DATE_COUNT);
}
