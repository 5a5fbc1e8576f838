import { scoreMention } from './evidence.js';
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
 * @property {Set<string>} organizers The senders of `sources`.
 * @property {import('./keywords.js').Keyword | null} keyword
 * @property {import('./names/index.js').Name | null} name
 * @property {string | null} date
 * @property {string | null} endDate
 * @property {{ start: number, end: number | null } | null} time In minutes since midnight.
 * @property {import('./places/place.js').Place | null} place
 * @property {number} score Of its most convincing mention.
 * @property {boolean} isProposal No mention has stated it as a fact yet.
 * @property {boolean} isCancelled
 */

const FIELD_UPDATES = [updateName, updateDay, reinstateEvent, updateTime, applyPostponement, updatePlace];

const updateFields = (event, mention) => FIELD_UPDATES.filter((update) => update(event, mention)).length > 0;

/** Takes from `mention` what `event` lacks and what `mention` changes. */
export function applyMention(event, mention) {
  const isChanged = withdrawEvent(event, mention) || updateFields(event, mention);
  const isConfirmation = event.isProposal && mention.act !== 'proposal' && !event.isCancelled;
  if (isConfirmation) event.isProposal = false;
  if (mention.day || mention.time || isChanged) {
    event.score = Math.max(event.score, scoreMention({ ...mention, keyword: mention.keyword ?? event.keyword }));
  }
  if (!isChanged && !isConfirmation) return;

  event.sources.push(mention);
  event.organizers.add(mention.message.sender);
  // An announcement is as convincing when its name or its time comes in a later message.
  const [announcement] = event.mentions;
  const completed = {
    ...announcement,
    keyword: announcement.keyword ?? event.keyword,
    time: announcement.time ?? mention.time,
  };
  event.score = Math.max(event.score, scoreMention(completed));
}

/** @returns {EventState} */
export function createEvent(announcement) {
  const event = {
    mentions: [announcement],
    sources: [announcement],
    organizers: new Set([announcement.message.sender]),
    keyword: null,
    name: null,
    date: null,
    endDate: null,
    time: null,
    place: null,
    score: scoreMention(announcement),
    isProposal: announcement.act === 'proposal',
    isCancelled: false,
  };
  updateFields(event, announcement);
  withdrawEvent(event, announcement);
  return event;
}
