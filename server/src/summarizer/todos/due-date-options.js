import { PRECEDING_WORDS } from '../acts/cues.js';
import { addDays } from '../dates/wall-clock.js';
import { matchPhraseAt } from '../text/phrases.js';
import { canBeFor, countDaysToWeekday, findStatedWeekday, namesOccasion, WEEK_DAY_COUNT } from './occasions.js';
import { getMainAct, hasMarker, isInAdvance } from './todo.js';

/**
 * A day on which a to-do may be due. It has both a `statedDate` and an `occasion` where an event has moved from that
 * date.
 * @typedef {object} DueDateOption
 * @property {string} day
 * @property {import('./stated-dates.js').StatedDate | null} statedDate
 * @property {import('./occasions.js').Occasion | null} occasion
 */

const isOwnDate = ({ position, date }) => position === 'source' || position === 'after' || date.isDeadline;

function getLeadDayCount(todo) {
  if (hasMarker(todo, 'weekBefore')) return WEEK_DAY_COUNT;
  return hasMarker(todo, 'dayBefore') ? 1 : 0;
}

/** Returns the event that was on the day of `statedDate` and has since moved: a task for it moves with it. */
function findMovedOccasion(todo, { day, date, sentence, position }, occasions) {
  if (date.isDeadline && date.hasDay) return undefined;
  // "I'll buy it tomorrow" keeps its day, even if an event happened to be on it.
  const isOwnPlan =
    position === 'source' && date.hasDay && (isInAdvance(todo) || getMainAct(todo).action.category === 'buy');
  const isOpenAt = (message) =>
    message.index > sentence.message.index && (todo.status !== 'done' || message.index < todo.lastMessage.index);
  return occasions.find(
    (occasion) =>
      occasion.formerDays.has(day) &&
      (!isOwnPlan || namesOccasion(todo, occasion)) &&
      isOpenAt(occasion.dateSentence.message),
  );
}

/** Resolves "the Friday before" or "עד שישי שלפני" against the nearest later event. Returns null for another date. */
function resolveWeekdayBefore({ day, date, sentence }, occasions) {
  if (date.kind !== 'weekday') return null;
  const { tokens } = sentence;
  const match = matchPhraseAt(tokens, tokens.findLastIndex((token) => token.date === date) + 1, PRECEDING_WORDS);
  const isAdverb = match && (sentence.language === 'he' || tokens[match.start].separator !== ' ');
  const occasion = isAdverb && occasions.find((other) => other.day > day);
  return occasion ? addDays(occasion.day, -(countDaysToWeekday(day, occasion.day) || WEEK_DAY_COUNT)) : null;
}

/**
 * Returns a DueDateOption for each of `statedDates`, and for each of the upcoming `occasions` that `todo` can be for.
 */
export function listDueDateOptions(todo, { statedDates, occasions }) {
  const suitedOccasions = occasions.filter((occasion) => canBeFor(todo, occasion));
  const leadDayCount = getLeadDayCount(todo);
  const getDueDay = ({ day }) => (leadDayCount > 0 ? addDays(day, -leadDayCount) : day);
  const fromStatedDate = (statedDate) => {
    const occasion = findMovedOccasion(todo, statedDate, suitedOccasions) ?? null;
    // "The day before" counts from a date that the task only borrows.
    const eventDate = occasion ?? (isOwnDate(statedDate) ? null : statedDate);
    const day = eventDate ? getDueDay(eventDate) : (resolveWeekdayBefore(statedDate, occasions) ?? statedDate.day);
    return { day, statedDate, occasion };
  };
  const fromOccasion = (occasion) => ({
    day: findStatedWeekday(occasion, statedDates) ?? getDueDay(occasion),
    statedDate: null,
    occasion,
  });
  // "Book a table for the party" is not due on the day of the party.
  const suitedDates = isInAdvance(todo) ? statedDates.filter(isOwnDate) : statedDates;
  return [...suitedDates.map(fromStatedDate), ...suitedOccasions.map(fromOccasion)];
}
