// Each function copies one field from a Mention to an EventState if it may, and returns whether it did.
import {
  addDays,
  countDaysBetween,
  createDateTime,
  getDate,
  getMinuteOfDay,
  MINUTES_PER_DAY,
} from '../dates/wall-clock.js';
import { isSideDay, mayChangeDay, mayChangePlace, mayChangeTime } from './authority.js';
import { CONFIDENCE } from './places/place.js';
import { isOnEventDay, readTime, resolveNear } from './schedule.js';

/** A later mention with a day also improves "party" to "Christmas party", which is no reason to cite a message. */
export function updateName(event, { keyword, name, day }) {
  if (!name) return false;
  const wasUnnamed = event.name === null;
  const isSameNoun = keyword?.concept === event.keyword?.concept && !keyword?.isPredicate;
  if (wasUnnamed || (isSameNoun && day && !event.name.text.includes(' '))) Object.assign(event, { keyword, name });
  return wasUnnamed;
}

export function updateDay(event, mention) {
  const { day } = mention;
  if (!day || isOnEventDay(mention, event)) return false;
  if (event.date && (!mayChangeDay(mention, event) || isSideDay(mention))) return false;
  const extraDayCount = day.endValue ? countDaysBetween(day.value, day.endValue) : 0;
  event.date = resolveNear(mention, event.date);
  event.endDate = extraDayCount > 0 ? addDays(event.date, extraDayCount) : null;
  event.isCancelled = false;
  return true;
}

export function updateTime(event, mention) {
  const { day, time } = mention;
  if (!time || (event.time && !mayChangeTime(mention, event))) return false;
  if (day && resolveNear(mention, event.date) !== event.date && !isSideDay(mention)) return false;
  const newTime = readTime(time, event.time);
  if (newTime.start === event.time?.start) return false;
  event.time = newTime;
  return true;
}

export function applyPostponement(event, { postponement, time }) {
  if (!postponement || !event.date) return false;
  const isWithinDay = Math.abs(postponement) < MINUTES_PER_DAY;
  if (isWithinDay && (time || !event.time)) return false;
  const startAt = createDateTime(event.date, (event.time?.start ?? 0) + postponement);
  event.endDate &&= addDays(event.endDate, countDaysBetween(event.date, startAt));
  event.date = getDate(startAt);
  if (isWithinDay) event.time = { start: getMinuteOfDay(startAt), end: null };
  return true;
}

function mayReplacePlace(event, mention) {
  const { text, terms } = mention.place;
  const isRepeat =
    terms.length > 0 ? terms.every((term) => event.place.terms.includes(term)) : text === event.place.text;
  return !isRepeat && (event.place.confidence === CONFIDENCE.GUESSED || mayChangePlace(mention, event));
}

export function updatePlace(event, mention) {
  const { act, day, place } = mention;
  if (!place) return false;
  const isReliable = place.confidence > CONFIDENCE.GUESSED || (act === 'change' && place.isDestination);
  const isAccepted = event.place
    ? isReliable && mayReplacePlace(event, mention)
    : isReliable || day !== null || mention.isDateOpen;
  if (isAccepted) event.place = place;
  return isAccepted;
}

/** Cancels `event`, or postpones it without a date, unless `mention` also gives it a new day. */
export function withdrawEvent(event, mention) {
  const { act, day, isDateOpen, passageCues } = mention;
  if (day && !isOnEventDay(mention, event) && mayChangeDay(mention, event)) return false;
  const isPostponed = isDateOpen && passageCues.has('rescheduling');
  if (act === 'cancellation') event.isCancelled = true;
  else if (isPostponed) Object.assign(event, { date: null, endDate: null, time: null });
  return act === 'cancellation' || isPostponed;
}
