import { getDate, getTime, getWeekday } from '../dates/wall-clock.js';
import { flatMapArray } from '../text/collections.js';
import { matchPhraseBefore } from '../text/phrases.js';
import { isCitedBy } from '../threads/digressions.js';
import { isWord } from '../threads/words.js';
import { QUOTE_CUES } from './cues.js';

const MIN_SENTENCE_WORD_COUNT = 4;
const MIN_CLAUSE_WORD_COUNT = 3;

function isFinalDay({ day, kind }, { startAt, endAt, dueAt }) {
  const finalValue = startAt ?? dueAt;
  // A bare weekday is resolved to the next one, but can mean one in a later week.
  if (kind === 'weekday' && getWeekday(day) === getWeekday(finalValue)) return true;
  return day >= getDate(finalValue) && day <= getDate(endAt ?? finalValue);
}

/** Tells whether `tokens` name the day on which `event` finally takes place. */
export const statesFinalDay = (tokens, event) => tokens.some(({ date }) => date?.hasDay && isFinalDay(date, event));

/** Returns those of the `dates` of one source that contradict the final day or time of `item`. */
function listContradictions(dates, item) {
  const days = dates.filter(({ hasDay, kind }) => hasDay && kind !== 'holiday');
  const times = dates.filter(({ value }) => getTime(value));
  if (days.length > 0 && !days.some((day) => isFinalDay(day, item))) return [...days, ...times];
  const finalTime = getTime(item.startAt ?? item.dueAt);
  return finalTime && !times.some(({ value }) => getTime(value) === finalTime) ? times : [];
}

/** Returns the dates that the sources of an event or to-do gave before a later source changed them. */
export function listOutdatedDates(item, messages) {
  if (!item.startAt && !item.dueAt) return [];
  return flatMapArray(item.sourceRefs.slice(0, -1), (index) => {
    const sentences = messages[index].sentences.filter(
      (sentence) => sentence.dates.length > 0 && isCitedBy(item, sentence),
    );
    return listContradictions(
      flatMapArray(sentences, ({ dates }) => dates),
      item,
    );
  });
}

/** Tells whether `words` end in one that needs the date that followed it: "The party is". */
function needsDate(words) {
  return words.at(-1).isStopWord || matchPhraseBefore(words, words.length, QUOTE_CUES)?.label === 'scheduling';
}

/** Returns the tokens of `clause` without `outdatedDates`, or null if it says nothing without them. */
function removeFromClause({ tokens, index }, outdatedDates) {
  const rest = tokens.filter(({ date }) => !outdatedDates.includes(date));
  const words = rest.filter(isWord);
  if (rest.length === tokens.length || words.length === 0) return rest;
  if (index > 0 && words.length < MIN_CLAUSE_WORD_COUNT) return null;
  if (words.at(-1) === tokens.findLast(isWord) && rest.at(-1) === tokens.at(-1)) return rest;
  return needsDate(words) ? null : rest.with(-1, { ...rest.at(-1), separator: tokens.at(-1).separator });
}

/** Returns the tokens of a sentence without `outdatedDates`, or none if its main clause only gave such a date. */
export function removeOutdatedDates({ tokens, clauses, dates }, outdatedDates) {
  if (!dates.some((date) => outdatedDates.includes(date))) return tokens;
  const remainders = clauses.map((clause) => removeFromClause(clause, outdatedDates));
  const remaining = remainders[0] ? remainders.filter(Boolean).flat() : [];
  return remaining.filter(isWord).length >= MIN_SENTENCE_WORD_COUNT ? remaining : [];
}

/** Returns what a sentence that only gave an outdated date was about: "Fire drill" of "Fire drill is on Monday". */
export function findDatedSubject({ tokens }) {
  const dateIndex = tokens.findIndex(({ date }) => date);
  let words = tokens.slice(0, Math.max(dateIndex, 0));
  while (words.length > 0 && needsDate(words)) words = words.slice(0, -1);
  return words;
}
