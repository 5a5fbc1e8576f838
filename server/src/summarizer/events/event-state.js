import { isFromOrganizer } from './authority.js';
import { scoreMention } from './evidence.js';
import { getPlace } from './places/select.js';
import { isCertain } from './responses.js';
import {
  applyPostponement,
  reinstateEvent,
  updateDay,
  updateName,
  updatePlace,
  updateTime,
  withdrawEvent,
} from './updates.js';

/**
 * What is known about one event while the chat is read.
 * @typedef {object} EventState
 * @property {import('./mentions.js').Mention[]} mentions Every mention, in order.
 * @property {import('./mentions.js').Mention[]} sources The mentions that set or changed a field.
 * @property {string[]} organizers The distinct senders of `sources`.
 * @property {import('../text/analyze-chat.js').AnalyzedMessage} lastMessage That of the last of `mentions`.
 * @property {import('./keywords.js').Keyword | null} keyword
 * @property {import('./names/index.js').Name | null} name
 * @property {(number | string)[]} nameKeys The terms and concepts by which OpenEvents has indexed it.
 * @property {string | null} date
 * @property {string | null} endDate
 * @property {{ start: number, end: number | null } | null} time In minutes since midnight.
 * @property {import('./places/place.js').Place | null} place
 * @property {import('./places/place.js').Place | null} destination Is set once the whole chat has been read.
 * @property {number} score Of its most convincing mention.
 * @property {boolean} isProposal No mention has stated it as a fact yet.
 * @property {boolean} isCancelled
 */

const FIELD_UPDATES = [updateName, updateDay, reinstateEvent, updateTime, applyPostponement, updatePlace];

function updateFields(event, mention) {
  let isChanged = false;
  for (let index = 0; index < FIELD_UPDATES.length; index++) if (FIELD_UPDATES[index](event, mention)) isChanged = true;
  return isChanged;
}

/** Raises the score of `event` to that of `mention` with `keyword` and `time`, unless it is beyond doubt already. */
function raiseScore(event, mention, keyword, time) {
  if (isCertain(event)) return;
  // The place is read before the copy, so that it does not depend on `keyword`.
  getPlace(mention);
  const completed = keyword === mention.keyword && time === mention.time ? mention : { ...mention, keyword, time };
  event.score = Math.max(event.score, scoreMention(completed, event.score));
}

/** Takes from `mention` what `event` lacks and what `mention` changes. */
export function applyMention(event, mention) {
  const isChanged = withdrawEvent(event, mention) || updateFields(event, mention);
  const isConfirmation = event.isProposal && mention.act !== 'proposal' && !event.isCancelled;
  if (isConfirmation) event.isProposal = false;
  if (mention.day || mention.time || isChanged)
    raiseScore(event, mention, mention.keyword ?? event.keyword, mention.time);
  if (!isChanged && !isConfirmation) return;

  event.sources.push(mention);
  if (!isFromOrganizer(mention, event)) event.organizers.push(mention.message.sender);
  // An announcement is as convincing when its name or its time comes in a later message.
  const announcement = event.mentions[0];
  const { keyword, time } = announcement;
  if (!keyword || !time) raiseScore(event, announcement, keyword ?? event.keyword, time ?? mention.time);
}

/** @returns {EventState} */
export function createEvent(announcement, score) {
  const event = {
    mentions: [announcement],
    sources: [announcement],
    organizers: [announcement.message.sender],
    lastMessage: announcement.message,
    keyword: null,
    name: null,
    nameKeys: [],
    date: null,
    endDate: null,
    time: null,
    place: null,
    destination: null,
    score,
    isProposal: announcement.act === 'proposal',
    isCancelled: false,
  };
  updateFields(event, announcement);
  withdrawEvent(event, announcement);
  if (announcement.leadIn) event.sources.unshift(announcement.leadIn);
  return event;
}
