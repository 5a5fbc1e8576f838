import { addDays, getTime } from '../dates/wall-clock.js';
import { getDayNumber } from '../text/time.js';
import { getOccasionFeatures } from './features/occasion-features.js';
import { getStatedDateFeatures } from './features/stated-date-features.js';
import { listStatedDates } from './stated-dates.js';

/**
 * @typedef {object} DueDate
 * @property {string} day
 * @property {number} dayNumber Days since 1970, for fast comparisons.
 * @property {string} value The day, with a time if the task states its own.
 * @property {boolean} isDeadline
 * @property {import('./occasions.js').Occasion | null} occasion The event from which the day is taken.
 * @property {object | null} source The sentence to cite for it.
 */

function fromOccasion(todo, occasion, statedDates) {
  const isDayBefore = todo.acts.some((act) => act.utterance.markers.includes('dayBefore'));
  const day = isDayBefore ? addDays(occasion.day, -1) : occasion.day;
  const ownTime = statedDates.findLast(({ date, position }) => !date.hasDay && position === 'source' && !date.endValue);
  const isMovedLater = occasion.statedDays.size > 1 && occasion.dateSentence?.message.index > todo.message.index;
  return {
    day,
    dayNumber: getDayNumber(Date.parse(day)),
    value: ownTime && getTime(ownTime.date.value) ? `${day}T${getTime(ownTime.date.value)}` : day,
    isDeadline: false,
    occasion,
    source: isMovedLater ? occasion.dateSentence : null,
  };
}

function fromStatedDate({ day, date, sentence, position }) {
  // A task has a time only when it states its own, not when it borrows the day of something else.
  const hasOwnTime = !date.endValue && (position === 'source' || date.isDeadline);
  return {
    day,
    dayNumber: getDayNumber(Date.parse(day)),
    value: hasOwnTime ? date.value : day,
    isDeadline: date.isDeadline,
    occasion: null,
    source: position === 'earlierMessage' || position === 'sameSubject' ? null : sentence,
  };
}

/** Returns the event that was on the day of `statedDate` and has since moved: a task for it moves with it. */
function findMovedOccasion(todo, { day, date, sentence }, occasions) {
  if (date.isDeadline && date.hasDay) return undefined;
  const isOpenAt = (message) =>
    message.index > sentence.message.index && (todo.status !== 'done' || message.index < todo.lastMessage.index);
  return occasions.find(
    (occasion) =>
      occasion.day !== day &&
      occasion.statedDays.has(day) &&
      occasion.dateSentence &&
      isOpenAt(occasion.dateSentence.message),
  );
}

/** Returns the StatedDate that needs no weighing: the only deadline or relative day in the task's own words. */
function findEvidentDate(statedDates) {
  const ownDates = statedDates.filter(({ position }) => position === 'source' || position === 'after');
  const [{ date, isInOwnAct } = {}] = ownDates;
  return ownDates.length === 1 && isInOwnAct && date.hasDay && (date.isDeadline || date.kind === 'relative')
    ? ownDates[0]
    : null;
}

/** Returns the DueDate of `todo`, or null: a date that its messages state, or the day of the event that it is for. */
export function findDueDate(context, todo) {
  const statedDates = listStatedDates(context, todo);
  const occasions = context.occasions.listUpcoming(todo.message);
  const rivals = { statedDates, occasions };
  const getFeatures = (option) =>
    (option.date ? getStatedDateFeatures : getOccasionFeatures)(context, todo, option, rivals);
  const choice =
    findEvidentDate(statedDates) ?? context.model.choose('dueDate', todo, [...statedDates, ...occasions], getFeatures);
  if (!choice) return null;
  const occasion = choice.date ? findMovedOccasion(todo, choice, occasions) : choice;
  return occasion ? fromOccasion(todo, occasion, statedDates) : fromStatedDate(choice);
}

/** Returns the DueDate of `todo` as far as the chat has been read. It is kept until a message with a date is cited. */
export function getCurrentDueDate(context, todo) {
  if (todo.currentDueDate === undefined) todo.currentDueDate = findDueDate(context, todo);
  return todo.currentDueDate;
}
