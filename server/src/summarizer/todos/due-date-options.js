import { PRECEDING_WORDS } from '../acts/cues.js';
import { addDays, DAYS_PER_WEEK } from '../dates/wall-clock.js';
import { matchPhraseAt } from '../text/phrases.js';
import { canBeFor, countDaysToWeekday, getDueDay, namesOccasion } from './occasions.js';

/**
 * A day on which a to-do may be due. It has both a `statedDate` and an `occasion` where an event has moved from that
 * date.
 * @typedef {object} DueDateOption
 * @property {string} day
 * @property {import('./stated-dates.js').StatedDate | null} statedDate
 * @property {import('./occasion-index.js').Occasion | null} occasion
 * @property {import('./occasions.js').OccasionReference | null} reference Of an option without a `statedDate`.
 */

const isOwnDate = ({ position, date }) => position === 'source' || position === 'after' || date.isDeadline;

/** Returns the event that was on the day of `statedDate` and has since moved: a task for it moves with it. */
function findMovedOccasion({ occasions }, todo, { date, sentence, position }) {
  if ((date.isDeadline && date.hasDay) || !occasions.isFormerDay(date.dayNumber)) return null;
  // "I'll buy it tomorrow" keeps its day, even if an event happened to be on it.
  const isOwnPlan =
    position === 'source' && date.hasDay && (todo.isInAdvance || todo.mainAct.action.category === 'buy');
  const isOpenAt = (message) =>
    message.index > sentence.message.index && (todo.status !== 'done' || message.index < todo.lastMessage.index);
  return occasions.findNearest(
    todo.message,
    (occasion) =>
      occasion.formerDayNumbers.includes(date.dayNumber) &&
      canBeFor(todo, occasion) &&
      (!isOwnPlan || namesOccasion(todo, occasion)) &&
      isOpenAt(occasion.dateSentence.message),
  );
}

/** Resolves "the Friday before" or "עד שישי שלפני" against the nearest later event. Returns null for another date. */
function resolveWeekdayBefore({ occasions }, todo, { date, sentence }) {
  const { tokens, language } = sentence;
  if (date.kind !== 'weekday') return null;
  const match = matchPhraseAt(tokens, tokens.findLastIndex((token) => token.date === date) + 1, PRECEDING_WORDS);
  const isAdverb = match && (language === 'he' || tokens[match.start].separator !== ' ');
  const occasion = isAdverb && occasions.findNearest(todo.message, (other) => other.dayNumber > date.dayNumber);
  return occasion ? addDays(occasion.day, -(countDaysToWeekday(date.day, occasion.day) || DAYS_PER_WEEK)) : null;
}

/** Returns a DueDateOption for each of `statedDates` that suits `todo`. */
export function listStatedOptions(context, todo, statedDates) {
  const options = [];
  for (const statedDate of statedDates) {
    const isBorrowed = !isOwnDate(statedDate);
    // "Book a table for the party" is not due on the day of the party.
    if (isBorrowed && todo.isInAdvance) continue;
    const occasion = findMovedOccasion(context, todo, statedDate);
    // "The day before" counts from a date that the task only borrows.
    const day =
      occasion || isBorrowed
        ? getDueDay(todo, (occasion ?? statedDate.date).day)
        : (resolveWeekdayBefore(context, todo, statedDate) ?? statedDate.date.day);
    options.push({ day, statedDate, occasion, reference: null });
  }
  return options;
}
