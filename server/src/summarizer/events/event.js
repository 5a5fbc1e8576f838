import { applyMeridiem, NOON } from '../dates/parsers/clock.js';
import {
  addDays,
  countDaysBetween,
  getDate,
  getDateFields,
  getMinuteOfDay,
  getWeekday,
  getWeekdayOnOrAfter,
  setDayOfMonth,
} from '../dates/wall-clock.js';
import { CONFIDENCE } from './places.js';

/**
 * The state of one event while the chat is read.
 * @typedef {object} TrackedEvent
 * @property {import('./mentions.js').Mention[]} mentions Every mention, in order.
 * @property {import('./mentions.js').Mention[]} sources The mentions that set or changed a field.
 * @property {import('./vocabulary.js').Keyword | null} keyword
 * @property {{ text: string, terms: string[] } | null} name
 * @property {string | null} date
 * @property {string | null} endDate
 * @property {{ start: number, end: number | null } | null} time In minutes since midnight.
 * @property {import('./places.js').Place | null} place
 * @property {number} score Of its most convincing mention.
 * @property {boolean} isProposal
 * @property {boolean} isCancelled
 */

const HALF_WEEK_DAYS = 3;

export function isProposal({ anchor, cues }) {
  return (anchor.isQuestion || cues.has('proposal')) && !cues.has('confirmation');
}

export function isChange(mention) {
  return mention.passageCues.has('rescheduling') && !isProposal(mention) && !mention.cues.has('hypothetical');
}

export function isCancellation(mention) {
  return mention.cues.has('cancellation') && !isProposal(mention) && !mention.cues.has('hypothetical');
}

/** Returns the date that `day` means in a talk about an event on `eventDate`, where "Sunday" is the nearest one. */
export function resolveNear(day, eventDate) {
  const date = getDate(day.value);
  if (!eventDate) return date;
  let nearDate = null;
  if (day.kind === 'weekday') nearDate = getWeekdayOnOrAfter(addDays(eventDate, -HALF_WEEK_DAYS), getWeekday(date));
  if (day.kind === 'dayOfMonth') nearDate = setDayOfMonth(eventDate, getDateFields(date).day);
  return nearDate > date ? nearDate : date;
}

export function isOnEventDay(day, { date, endDate }) {
  const mentionedDate = resolveNear(day, date);
  return date !== null && mentionedDate >= date && mentionedDate <= (endDate ?? date);
}

function setDay(event, { day }) {
  const date = resolveNear(day, event.date);
  const dayCount = day.endValue ? countDaysBetween(day.value, day.endValue) : 0;
  event.date = date;
  event.endDate = dayCount > 0 ? addDays(date, dayCount) : null;
}

/** An event at 20:00 that moves to "half past eight" stays in the evening. */
function readTime({ value, endValue, isMeridiemGuessed }, oldTime) {
  const start = getMinuteOfDay(value);
  const isOtherHalfOfDay = isMeridiemGuessed && oldTime && Math.abs(start - oldTime.start) > NOON * 0.75;
  if (isOtherHalfOfDay) return { start: applyMeridiem(start, start < NOON ? 'pm' : 'am'), end: null };
  return { start, end: endValue && getMinuteOfDay(endValue) };
}

export function createEvent() {
  return {
    mentions: [],
    sources: [],
    keyword: null,
    name: null,
    date: null,
    endDate: null,
    time: null,
    place: null,
    score: 0,
    isProposal: true,
    isCancelled: false,
  };
}

function updateDay(event, mention, canOverwrite) {
  if (!mention.day || isOnEventDay(mention.day, event) || (event.date && !canOverwrite)) return false;
  setDay(event, mention);
  event.isCancelled = false;
  return true;
}

function updateTime(event, mention, canOverwrite) {
  if (!mention.time || (event.time && !canOverwrite)) return false;
  if (mention.day && resolveNear(mention.day, event.date) !== event.date) return false;
  const time = readTime(mention.time, event.time);
  if (time.start === event.time?.start) return false;
  event.time = time;
  return true;
}

function updatePlace(event, { place, day }, canOverwrite) {
  if (!place || place.text === event.place?.text || (!day && place.confidence < CONFIDENCE.LIKELY)) return false;
  const isBetter =
    !event.place ||
    (place.confidence >= CONFIDENCE.LIKELY && (canOverwrite || event.place.confidence === CONFIDENCE.GUESSED));
  if (isBetter) event.place = place;
  return isBetter;
}

function updateName(event, { keyword, name }) {
  if (!name || event.name) return false;
  Object.assign(event, { keyword, name });
  return true;
}

function updateStatus(event, mention) {
  const hasNewDay = mention.day && event.date && !isOnEventDay(mention.day, event);
  if (isCancellation(mention) && !hasNewDay) event.isCancelled = true;
  else if (mention.passageCues.has('undated') && !hasNewDay)
    Object.assign(event, { date: null, endDate: null, time: null });
  else return false;
  return true;
}

/** Records `mention`, whose score is `score`, and takes from it what `event` lacks or what it changes. */
export function applyMention(event, mention, score) {
  const isFirst = event.mentions.length === 0;
  const isAside =
    !isFirst &&
    !isChange(mention) &&
    (mention.cues.has('task') || mention.cues.has('personal') || (isProposal(mention) && !event.isProposal));
  event.mentions.push(mention);
  if (isAside && !isCancellation(mention)) return;
  const canOverwrite = event.isProposal || isChange(mention) || mention.cues.has('confirmation');
  const changes = [updateName, updateDay, updateTime, updatePlace, updateStatus].map((update) =>
    update(event, mention, canOverwrite),
  );
  if (changes.includes(true) || (event.isProposal && !isProposal(mention))) event.sources.push(mention);
  event.score = Math.max(event.score, score);
  event.isProposal &&= isProposal(mention);
}
