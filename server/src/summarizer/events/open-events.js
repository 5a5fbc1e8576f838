import { countDaysBetween, getDate } from '../dates/wall-clock.js';
import { appendToGroup, flatMapArray } from '../text/collections.js';
import { DAY_MS } from '../text/time.js';
import { listNameKeys } from './concepts.js';
import { isSameConversation } from './conversation.js';
import { MIN_EVENT_SCORE } from './evidence.js';

/** Bounds the work for each mention. Beyond it, the event that was mentioned least recently takes no more updates. */
const MAX_OPEN_EVENT_COUNT = 24;
/** A candidate that is not convincing yet takes no more updates after this long without a mention. */
const DOUBTFUL_EVENT_TIMEOUT_MS = 7 * DAY_MS;
/** A cancelled event may still get a new date for this long after its old one. */
const MAX_REINSTATEMENT_DAYS = 7;
const NO_EVENTS = [];

function isOpen({ date, endDate, isCancelled, keyword, score, mentions }, today, timeMs) {
  if (score < MIN_EVENT_SCORE && timeMs - mentions.at(-1).message.timeMs > DOUBTFUL_EVENT_TIMEOUT_MS) return false;
  if (date === null || (endDate ?? date) >= today) return true;
  return isCancelled && keyword?.category !== 'activity' && countDaysBetween(date, today) <= MAX_REINSTATEMENT_DAYS;
}

/** The EventStates that can still be updated, indexed by the terms and the concepts of their names. */
export class OpenEvents {
  /** Most recently mentioned first. */
  events = [];
  #eventsByNameKey = new Map();
  #nameKeysByEvent = new Map();
  #nextDayMs = -Infinity;
  #lastChangedEvent = null;

  /** Closes the events that are over on the day of `message`. */
  advanceTo({ sentAt, timeMs }) {
    if (timeMs < this.#nextDayMs) return;
    this.#nextDayMs = (Math.floor(timeMs / DAY_MS) + 1) * DAY_MS;
    const today = getDate(sentAt);
    for (const event of this.events.filter((other) => !isOpen(other, today, timeMs))) this.#close(event);
  }

  /** Opens `event`, or records that it was mentioned again. */
  moveToFront(event) {
    const index = this.events.indexOf(event);
    if (index !== -1) this.events.splice(index, 1);
    this.events.unshift(event);
    if (this.events.length > MAX_OPEN_EVENT_COUNT) this.#close(this.events.at(-1));
    if (event.mentions.at(-1) === event.sources.at(-1)) this.#lastChangedEvent = event;
    for (const key of listNameKeys(event)) {
      if (this.#eventsByNameKey.get(key)?.includes(event)) continue;
      appendToGroup(this.#eventsByNameKey, key, event);
      appendToGroup(this.#nameKeysByEvent, event, key);
    }
  }

  /** Returns the event that was last announced or changed, if `message` is in that conversation, or else null. */
  getPlannedEvent(message) {
    const event = this.#lastChangedEvent;
    return event && isSameConversation(event.sources.at(-1).message, message) ? event : null;
  }

  /** Returns the open events whose name has the term or the concept `key`. */
  listByNameKey(key) {
    return this.#eventsByNameKey.get(key) ?? NO_EVENTS;
  }

  /** Returns the events that a term or a keyword of `mention` names, with repeats. */
  listNamedEvents({ terms, keywords }) {
    return flatMapArray(terms.concat(keywords.map(({ concept }) => concept)), (key) => this.listByNameKey(key));
  }

  #close(event) {
    const removeFrom = (events) => events.splice(events.indexOf(event), 1);
    removeFrom(this.events);
    for (const key of this.#nameKeysByEvent.get(event) ?? []) removeFrom(this.#eventsByNameKey.get(key));
  }
}
