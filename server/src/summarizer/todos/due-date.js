import { listDueDates } from '../acts/dates.js';
import { getDate } from '../dates/wall-clock.js';
import { listFollowingSentences, listPrecedingSentences } from './context.js';
import { getOccasionFeatures, getStatedDateFeatures } from './features/due-date-features.js';

const MAX_SOURCE_COUNT = 8;
const MAX_DATE_COUNT_PER_SENTENCE = 4;

/** Returns the dates in and around the sources of `todo`, each with its position relative to the nearest source. */
function listStatedDates(context, todo) {
  const sources = todo.sources.slice(-MAX_SOURCE_COUNT);
  const positions = new Map(sources.map((source) => [source, { source, position: 'source', distance: 0 }]));
  const addSentences = (sentences, source, position) =>
    sentences.forEach((sentence, distance) => {
      if (sentence.dates.length > 0 && !positions.has(sentence))
        positions.set(sentence, { source, position, distance });
    });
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
  return [...positions].flatMap(([sentence, location]) =>
    listDueDates(sentence)
      .slice(0, MAX_DATE_COUNT_PER_SENTENCE)
      .map((date) => ({ day: getDate(date.value), date, sentence, ...location })),
  );
}

function toDueDate(todo, { day, date, sentence, position, occasion }) {
  if (occasion) {
    const isMovedLater = occasion.statedDays.size > 1 && occasion.dateSentence?.message.index > todo.message.index;
    return { day, value: day, isDeadline: false, source: isMovedLater ? occasion.dateSentence : null };
  }
  // A task has a time only when it states its own, not when it borrows the day of something else.
  const hasOwnTime = !date.endValue && (position === 'source' || date.isDeadline);
  const source = position === 'earlierMessage' ? null : sentence;
  return { day, value: hasOwnTime ? date.value : day, isDeadline: date.isDeadline, source };
}

function chooseDueDate(context, todo) {
  const statedDates = listStatedDates(context, todo);
  const occasions = context.occasions.listUpcoming(todo.message);
  const options = [...statedDates, ...occasions.map((occasion) => ({ day: occasion.day, occasion }))];
  const choice = context.model.choose('dueDate', todo, options, (option) =>
    option.occasion
      ? getOccasionFeatures(context, todo, option.occasion, { statedDates, occasions })
      : getStatedDateFeatures(context, todo, option, { statedDates, occasions }),
  );
  return choice && toDueDate(todo, choice);
}

/**
 * Returns the due date of `todo` as far as the chat has been read: a date that its messages state, or the day of the
 * event that it is for. The result is cached until the to-do gets another source.
 * @returns {{ day: string, value: string, isDeadline: boolean, source: object | null } | null}
 */
export function resolveDueDate(context, todo) {
  const sourceCount = todo.sources.length;
  if (context.dueDateCache.get(todo)?.sourceCount !== sourceCount) {
    context.dueDateCache.set(todo, { sourceCount, dueDate: chooseDueDate(context, todo) });
  }
  return context.dueDateCache.get(todo).dueDate;
}
