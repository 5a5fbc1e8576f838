import { getDate, getTime, getWeekday } from '../dates/wall-clock.js';
import { flatMapArray } from '../text/collections.js';
import { matchPhraseBefore } from '../text/phrases.js';
import { isCitedBy } from '../threads/digressions.js';
import { QUOTE_CUES } from './cues.js';

const MIN_SENTENCE_WORD_COUNT = 4;
const MIN_CLAUSE_WORD_COUNT = 3;

const isWord = ({ kind }) => kind === 'word';

function isFinalDay({ value, kind }, { startAt, endAt, dueAt }) {
  const finalValue = startAt ?? dueAt;
  // A bare weekday is resolved to the next one, but can mean one in a later week.
  if (kind === 'weekday' && getWeekday(value) === getWeekday(finalValue)) return true;
  return getDate(value) >= getDate(finalValue) && getDate(value) <= getDate(endAt ?? finalValue);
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

/**
 * Returns the tokens of `sentence` without `outdatedDates` and without a later clause that only gave one ("starts at
 * 9"). Returns none if the sentence says nothing without them: "The party is".
 */
export function removeOutdatedDates({ tokens, clauses, dates }, outdatedDates) {
  if (!dates.some((date) => outdatedDates.includes(date))) return tokens;
  const remaining = flatMapArray(clauses, (clause) => {
    const rest = clause.tokens.filter(({ date }) => !outdatedDates.includes(date));
    const isRemnant = rest.length < Math.min(clause.tokens.length, MIN_CLAUSE_WORD_COUNT);
    return isRemnant && clause.index > 0 ? [] : rest;
  });
  const words = remaining.filter(isWord);
  if (words.length < MIN_SENTENCE_WORD_COUNT) return [];
  const lastWord = words.at(-1);
  const needsDate = lastWord.isStopWord || matchPhraseBefore(words, words.length, QUOTE_CUES)?.label === 'scheduling';
  return needsDate && lastWord !== tokens.findLast(isWord) ? [] : remaining;
}
