// Each exported function updates an EventState from a Mention if it may, and returns whether it did.
import { addDuration, countMinutes } from '../dates/parsers/duration.js';
import { findPostponement } from '../dates/postponement.js';
import {
  addDays,
  countDaysBetween,
  createDateTime,
  getDate,
  getMinuteOfDay,
  MINUTES_PER_HOUR,
} from '../dates/wall-clock.js';
import { isCalledOff } from './acts.js';
import {
  isFromOrganizer,
  isIncidentalDay,
  mayChangeDay,
  mayChangePlace,
  mayChangeTime,
  mayRelocate,
} from './authority.js';
import { sharesConcept } from './concepts.js';
import { keepsTime, statesBarePostponement, statesReinstatement } from './cues.js';
import { findEndDate, findEndTime } from './ends.js';
import { isDisruptionPredicate } from './kinds.js';
import { isOneWord } from './names/index.js';
import { CONFIDENCE } from './places/place.js';
import { getPlace, isNewVenue } from './places/select.js';
import { isOnEventDay, readTime, resolveNear } from './schedule.js';
import { findDateRole } from './times.js';

const MAX_BARE_HOUR_CHANGE_MINUTES = 3 * MINUTES_PER_HOUR;

/** A later mention with a day also improves "party" to "Christmas party", which is no reason to cite a message. */
export function updateName(event, { keyword, name, day }) {
  if (!name) return false;
  const wasUnnamed = event.name === null;
  const isSameNoun = keyword?.concept === event.keyword?.concept && !keyword?.isPredicate;
  if (wasUnnamed || (isSameNoun && day && isOneWord(event.name))) {
    event.keyword = keyword;
    event.name = name;
  }
  return wasUnnamed;
}

export function updateDay(event, mention) {
  const { day } = mention;
  if (!day || isOnEventDay(mention, event)) return false;
  if (event.date && (!mayChangeDay(mention, event) || isIncidentalDay(mention))) return false;
  const extraDayCount = day.endValue ? countDaysBetween(day.value, day.endValue) : 0;
  event.date = resolveNear(mention, event.date);
  event.endDate = extraDayCount > 0 ? addDays(event.date, extraDayCount) : findEndDate(mention, event.date);
  event.isCancelled = false;
  return true;
}

export function reinstateEvent(event, mention) {
  if (!event.isCancelled || !statesReinstatement(mention.anchor)) return false;
  if (mention.day && !isOnEventDay(mention, event)) return false;
  event.isCancelled = false;
  return true;
}

/** Matches "we'll be back at 4". חזרה is both a return and a rehearsal, so it counts only if it does not name `event`. */
function statesOnlyEnd({ day, time, message, keyword }, event) {
  // An early finish and a collection are events of their own.
  if (event.mentions[0].time === time && (time === day || keyword?.clause.dates.includes(time))) return false;
  const role = findDateRole(time, message);
  return role === 'end' || (role === 'return' && keyword?.concept !== event.keyword?.concept);
}

export function updateTime(event, mention) {
  const { day, time, anchor } = mention;
  if (!time) return false;
  const newTime = readTime(time, event);
  if (event.time && (newTime.start === event.time.start || !mayChangeTime(mention, event, getPlace(mention))))
    return false;
  if (day && resolveNear(mention, event.date) !== event.date && !isIncidentalDay(mention)) return false;
  if (statesOnlyEnd(mention, event)) return false;
  if (event.time && keepsTime(anchor) && !anchor.dates.includes(time)) return false;
  // A bare number far from the old time is a count or a price.
  if (time.kind === 'bareHour' && Math.abs(newTime.start - event.time?.start) > MAX_BARE_HOUR_CHANGE_MINUTES)
    return false;
  event.time = { start: newTime.start, end: newTime.end ?? findEndTime(mention, newTime.start) };
  return true;
}

/** Applies "pushed back a week". */
export function applyPostponement(event, { act, anchor, message, day, time }) {
  if (act !== 'change' || !event.date || (day && time)) return false;
  const postponement = findPostponement(message.text, anchor.tokens);
  if (!postponement) return false;
  const minuteCount = countMinutes(postponement);
  const movesTime = minuteCount !== null;
  if (movesTime ? time || !event.time : day) return false;
  const startAt = movesTime
    ? createDateTime(event.date, event.time.start + minuteCount)
    : addDuration(event.date, postponement);
  event.endDate &&= addDays(event.endDate, countDaysBetween(event.date, startAt));
  event.date = getDate(startAt);
  if (movesTime) event.time = { start: getMinuteOfDay(startAt), end: null };
  return true;
}

function mayReplacePlace(event, mention) {
  const { text, terms } = mention.place;
  const isRepeat =
    terms.length > 0 ? terms.every((term) => event.place.terms.includes(term)) : text === event.place.text;
  return !isRepeat && (event.place.confidence === CONFIDENCE.GUESSED || mayChangePlace(mention, event));
}

/** Matches "Photos from the last party. Found them in the garage", where nothing ties the place to a plan. */
function isUnrelatedPlace({ act, day, time, isDateOpen, passageCues, keyword, anchor, place }) {
  const isPlan = day || time || isDateOpen || act !== 'statement' || passageCues.confirmation;
  const { sentence, terms } = place;
  return !isPlan && keyword !== null && sentence !== anchor && sentence.terms.length > terms.length;
}

export function updatePlace(event, mention) {
  const { act, day } = mention;
  if (event.place?.confidence > CONFIDENCE.GUESSED && !mayRelocate(mention, event)) return false;
  const place = getPlace(mention);
  if (!place) return false;
  // In "the class is cancelled, I'm in Leeds", the place belongs to the reason.
  if (isCalledOff(act) && mention.keyword?.clause.endOffset < place.startOffset) return false;
  if (isUnrelatedPlace(mention)) return false;
  const isReliable = place.confidence > CONFIDENCE.GUESSED || (act === 'change' && isNewVenue(place));
  const isAccepted = event.place
    ? isReliable && mayReplacePlace(event, mention)
    : isReliable || day !== null || mention.isDateOpen;
  if (isAccepted) event.place = place;
  return isAccepted;
}

/** Matches an organizer's "The trip is postponed". After a move, such a remark is about that move. */
function isPostponedWithoutDate(mention, event) {
  const { act, anchor, time, otherDays } = mention;
  if (act !== 'change' || time || otherDays.length > 0 || !statesBarePostponement(anchor)) return false;
  const wasMoved = event.sources.some(({ act }) => act === 'change');
  return !wasMoved && isFromOrganizer(mention, event) && sharesConcept(mention, event);
}

/** Cancels `event`, or postpones it without a date, unless `mention` also gives it a new day. */
export function withdrawEvent(event, mention) {
  const { act, day, isDateOpen, passageCues } = mention;
  if (!isCalledOff(act) && !passageCues.rescheduling) return false;
  if (day && !isOnEventDay(mention, event) && mayChangeDay(mention, event)) return false;
  // In "buses cancelled, school is closed", the closure is not what is cancelled.
  if (isDisruptionPredicate(mention.keyword) && event.mentions[0] === mention) return false;
  const isPostponed = isDateOpen || isPostponedWithoutDate(mention, event);
  if (isCalledOff(act)) event.isCancelled = true;
  else if (isPostponed) Object.assign(event, { date: null, endDate: null, time: isDateOpen ? null : event.time });
  return isCalledOff(act) || isPostponed;
}
