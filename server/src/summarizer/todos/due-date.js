import { getDate, getTime, getWeekdayOnOrAfter, parseDayNumber, WEEKDAYS } from '../dates/wall-clock.js';
import { listStatedOptions } from './due-date-options.js';
import { findEvidentOccasionOption, findEvidentStatedOption } from './evident-due-date.js';
import { addOccasionFeatures } from './features/occasion-features.js';
import { addStatedDateFeatures } from './features/stated-date-features.js';
import { listNamedOccasions, listOccasionOptions } from './occasions.js';
import { listStatedDates } from './stated-dates.js';
import { isPlausible } from './todo.js';

/** A wrong date misleads more than a missing one, so a date needs better than even odds. */
const MIN_DATE_SCORE = 0.55;
/** "On the day" or "the night before" promises that there is a date, so the best one needs less than even odds. */
const MIN_REFERRED_DATE_SCORE = -2;

/**
 * @typedef {object} DueDate
 * @property {string} day
 * @property {number} dayNumber Days since 1970, for fast comparisons.
 * @property {string} value The day, with a time if the task states its own.
 * @property {boolean} isDeadline
 * @property {import('./occasion-index.js').Occasion | null} occasion The event from which the day is taken.
 * @property {object | null} source The sentence to cite for it.
 */

function createDueDate(value, { isDeadline = false, occasion = null, source = null } = {}) {
  const day = getDate(value);
  return { day, dayNumber: parseDayNumber(day), value, isDeadline, occasion, source };
}

function createOccasionDueDate(todo, { day, occasion }, statedDates) {
  const ownTime = statedDates.findLast(({ date, position }) => !date.hasDay && position === 'source' && !date.endValue);
  const time = ownTime && getTime(ownTime.date.value);
  const isMovedLater = occasion.formerDayNumbers.length > 0 && occasion.dateSentence.message.index > todo.message.index;
  return createDueDate(time ? `${day}T${time}` : day, {
    occasion,
    source: isMovedLater ? occasion.dateSentence : null,
  });
}

function createStatedDueDate({ day, statedDate: { date, sentence, position } }) {
  // A task has a time only when it states its own, not when it borrows the day of something else.
  const time = !date.endValue && (position === 'source' || date.isDeadline) && getTime(date.value);
  const source = position === 'earlierMessage' || position === 'sameSubject' ? null : sentence;
  return createDueDate(time ? `${day}T${time}` : day, { isDeadline: date.isDeadline, source });
}

/** "I'll call on my lunch break" names no day, and means the day on which it is sent. */
function findSameDayDueDate(todo) {
  const promise = todo.acts.findLast((act) => act.type === 'commitment' && act.utterance.markers.laterToday);
  return promise ? createDueDate(promise.turn.message.day) : null;
}

/** "This week" means by Friday. Returns null if `option` is earlier than that, or is a date that the task states. */
function findSameWeekDueDate(todo, option) {
  const act = todo.acts.findLast((other) => other.utterance.markers.thisWeek && isPlausible(other));
  // "I can't make it this week, can someone else?"
  if (!act || act.turn.markers.refusal) return null;
  const { day, index } = act.turn.message;
  const friday = getWeekdayOnOrAfter(day, WEEKDAYS.FRIDAY);
  const { position, date, sentence } = option?.statedDate ?? {};
  const isStated = position === 'source' || date?.isDeadline || sentence?.message.index > index;
  return isStated || option?.day <= friday ? null : createDueDate(friday, { isDeadline: true });
}

/** Tasks are mostly reported done on their due day. */
function compareCompletionDay({ lastMessage }, day) {
  if (lastMessage.day === day) return 'onTheDay';
  return lastMessage.day < day ? 'early' : 'late';
}

/** Returns the day of a line in a rota, or of a list line that is only a date. */
function getSlotDay({ rotaDay, form, action: { tokens } }) {
  const date = form === 'listEntry' && tokens.every((token) => token.date) && tokens[0].date;
  return rotaDay ?? (date?.hasDay ? date.value : null);
}

function chooseOption(context, todo, statedDates) {
  const statedOptions = listStatedOptions(context, todo, statedDates);
  const evidentOption = findEvidentStatedOption(todo, statedOptions);
  if (evidentOption) return evidentOption;
  const occasionOptions = listOccasionOptions(context, todo, statedDates);
  const evidence = { statedDates, namedOccasions: occasionOptions.length > 0 ? listNamedOccasions(context, todo) : [] };
  const options = [...statedOptions, ...occasionOptions];
  const addFeatures = (sum, option) => {
    if (option.statedDate) addStatedDateFeatures(sum, context, todo, option.statedDate, statedDates);
    else addOccasionFeatures(sum, context, todo, option, evidence);
    if (todo.status === 'done') sum.addCategory(sum.weights.completion, compareCompletionDay(todo, option.day));
  };
  const minScore = todo.refersToOccasion ? MIN_REFERRED_DATE_SCORE : MIN_DATE_SCORE;
  return (
    findEvidentOccasionOption(todo, statedOptions, occasionOptions) ??
    context.model.chooseByOutcome('dueDate', todo, options, addFeatures, minScore, ({ day }) => day) ??
    statedOptions.find(({ statedDate }) => statedDate.sentence === todo.reschedule && statedDate.date.hasDay)
  );
}

/** Returns the DueDate of `todo`, or null: a date that its messages state, or the day of the event that it is for. */
function findDueDate(context, todo) {
  const slotDay = getSlotDay(todo.acts[0]);
  if (slotDay && !todo.reschedule) return createDueDate(slotDay);
  const statedDates = listStatedDates(context, todo);
  const option = chooseOption(context, todo, statedDates);
  const sameWeekDueDate = findSameWeekDueDate(todo, option);
  if (sameWeekDueDate) return sameWeekDueDate;
  if (!option) return findSameDayDueDate(todo);
  return option.occasion ? createOccasionDueDate(todo, option, statedDates) : createStatedDueDate(option);
}

/** Returns the DueDate of `todo` as far as the chat has been read. It is kept until a message with a date is cited. */
export function getCurrentDueDate(context, todo) {
  todo.dueDateCache ??= { dueDate: findDueDate(context, todo), revision: todo.revision };
  return todo.dueDateCache.dueDate;
}

/** Returns the DueDate of `todo` after its last change. */
export function getFinalDueDate(context, todo) {
  return todo.dueDateCache?.revision === todo.revision ? todo.dueDateCache.dueDate : findDueDate(context, todo);
}
