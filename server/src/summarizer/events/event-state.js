import {
  addDays,
  countDaysBetween,
  createDateTime,
  getDate,
  getMinuteOfDay,
  MINUTES_PER_DAY,
} from '../dates/wall-clock.js';
import { isSideDay, mayChangeDay, mayChangePlace, mayChangeTime } from './authority.js';
import { scoreMention } from './evidence.js';
import { CONFIDENCE } from './places/place.js';
import { isOnEventDay, readTime, resolveNear } from './schedule.js';

/**
 * What is known about one event while the chat is read.
 * @typedef {object} EventState
 * @property {import('./mentions.js').Mention[]} mentions Every mention, in order.
 * @property {import('./mentions.js').Mention[]} sources The mentions that set or changed a field.
 * @property {Set<string>} organizers The senders of `sources`.
 * @property {import('./keywords.js').Keyword | null} keyword
 * @property {import('./names.js').Name | null} name
 * @property {string | null} date
 * @property {string | null} endDate
 * @property {{ start: number, end: number | null } | null} time In minutes since midnight.
 * @property {import('./places/place.js').Place | null} place
 * @property {number} score Of its most convincing mention.
 * @property {boolean} isProposal No mention has stated it as a fact yet.
 * @property {boolean} isCancelled
 */

// Each update function returns whether it changed `event`.

function updateName(event, { keyword, name }) {
  const isMoreSpecific = keyword?.concept === event.keyword?.concept && event.name?.isBare && name?.isBare === false;
  if (!name || (event.name && !isMoreSpecific)) return false;
  const wasUnnamed = event.name === null;
  Object.assign(event, { keyword, name });
  return wasUnnamed;
}

function updateDay(event, mention) {
  const { day } = mention;
  if (!day || isOnEventDay(mention, event) || (event.date && (!mayChangeDay(mention, event) || isSideDay(mention))))
    return false;
  const date = resolveNear(mention, event.date);
  const extraDayCount = day.endValue ? countDaysBetween(day.value, day.endValue) : 0;
  if (event.date) event.isCancelled = false;
  Object.assign(event, { date, endDate: extraDayCount > 0 ? addDays(date, extraDayCount) : null });
  return true;
}

function updateTime(event, mention) {
  const { day, time } = mention;
  const isOnOtherDay = day && resolveNear(mention, event.date) !== event.date && !isSideDay(mention);
  if (!time || (event.time && !mayChangeTime(mention, event)) || isOnOtherDay) return false;
  const newTime = readTime(time, event.time);
  if (newTime.start === event.time?.start) return false;
  event.time = newTime;
  return true;
}

function applyPostponement(event, { postponement, time }) {
  if (!postponement || !event.date || (Math.abs(postponement) < MINUTES_PER_DAY && (time || !event.time))) return false;
  const startAt = createDateTime(event.date, (event.time?.start ?? 0) + postponement);
  event.endDate &&= addDays(event.endDate, countDaysBetween(event.date, startAt));
  event.date = getDate(startAt);
  if (event.time && event.time.start !== getMinuteOfDay(startAt))
    event.time = { start: getMinuteOfDay(startAt), end: null };
  return true;
}

function updatePlace(event, mention) {
  const { act, day, place } = mention;
  if (!place || place.text === event.place?.text) return false;
  const isGuess = place.confidence === CONFIDENCE.GUESSED && !(act === 'change' && place.isDestination);
  const isRepeat = place.terms.length > 0 && place.terms.every((term) => event.place?.terms.includes(term));
  const canReplace =
    !isGuess && !isRepeat && (mayChangePlace(mention, event) || event.place?.confidence === CONFIDENCE.GUESSED);
  if (event.place ? !canReplace : isGuess && !day) return false;
  event.place = place;
  return true;
}

function updateStatus(event, mention) {
  const { act, day, isDateOpen, passageCues } = mention;
  const hasNewDay = day !== null && !isOnEventDay(mention, event);
  if (hasNewDay && event.date) return false;
  if (act === 'cancellation') event.isCancelled = true;
  else if (isDateOpen && passageCues.has('rescheduling'))
    Object.assign(event, { date: null, endDate: null, time: null });
  else return false;
  return true;
}

/** Scores `mention` as if it also had the name and time that other messages gave `event`. */
function scoreWithDetails(mention, { keyword, sources }) {
  const time = mention.time ?? (sources.includes(mention) ? sources.find((source) => source.time)?.time : null) ?? null;
  return scoreMention({ ...mention, keyword: mention.keyword ?? keyword, time });
}

/** Takes from `mention` what `event` lacks and what `mention` changes. */
export function applyMention(event, mention) {
  const { act } = mention;
  const isConfirmation = event.isProposal && act !== 'proposal';
  const isStatusChanged = updateStatus(event, mention);
  const updates =
    isStatusChanged && event.sources.length > 0
      ? []
      : [updateName, updateDay, updateTime, applyPostponement, updatePlace];
  const isFieldChanged = updates.map((update) => update(event, mention)).includes(true);
  if (isStatusChanged || isFieldChanged || isConfirmation) {
    event.sources.push(mention);
    event.organizers.add(mention.message.sender);
  }
  if (isConfirmation) event.isProposal = false;
  event.score = Math.max(event.score, scoreWithDetails(mention, event), scoreWithDetails(event.mentions[0], event));
}

/** @returns {EventState} */
export function createEvent(mention) {
  const event = {
    mentions: [mention],
    sources: [],
    organizers: new Set(),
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
  applyMention(event, mention);
  return event;
}
