import { countDaysBetween } from '../dates/wall-clock.js';
import { appendToGroup, getLast } from '../text/collections.js';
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

function isOpen({ date, endDate, isCancelled, keyword, score, lastMessage }, { day, timeMs }) {
  if (score < MIN_EVENT_SCORE && timeMs - lastMessage.timeMs > DOUBTFUL_EVENT_TIMEOUT_MS) return false;
  if (date === null || (endDate ?? date) >= day) return true;
  return isCancelled && keyword?.category !== 'activity' && countDaysBetween(date, day) <= MAX_REINSTATEMENT_DAYS;
}

/** The EventStates that can still be updated, indexed by the terms and the concepts of their names. */
export class OpenEvents {
  /** Most recently mentioned first. */
  events = [];
  #eventsByNameKey = new Map();
  #dayNumber = 0;
  #lastChangedEvent = null;

  /** Closes the events that are over on the day of `message`. */
  advanceTo(message) {
    if (message.dayNumber <= this.#dayNumber) return;
    this.#dayNumber = message.dayNumber;
    const events = [];
    for (const event of this.events) {
      if (isOpen(event, message)) events.push(event);
      else this.#unindex(event);
    }
    this.events = events;
  }

  /** Opens `event`, or records that it was mentioned again. */
  moveToFront(event) {
    const { events } = this;
    const isNew = event.mentions.length === 1;
    for (let index = isNew ? events.length : events.indexOf(event); index > 0; index--)
      events[index] = events[index - 1];
    events[0] = event;
    if (events.length > MAX_OPEN_EVENT_COUNT) this.#unindex(events.pop());
    if (getLast(event.mentions) === getLast(event.sources)) this.#lastChangedEvent = event;
    // An event's name can change only to that of its last mention.
    if (isNew || event.name === getLast(event.mentions).name) this.#index(event);
  }

  /** Returns the event that was last announced or changed, if `message` is in that conversation, or else null. */
  getPlannedEvent(message) {
    const event = this.#lastChangedEvent;
    return event && isSameConversation(getLast(event.sources).message, message) ? event : null;
  }

  /** Returns the distinct open events whose name has one of the terms or concepts `keys`. */
  listByNameKeys(keys) {
    const events = [];
    for (let index = 0; index < keys.length; index++) {
      const named = this.#eventsByNameKey.get(keys[index]);
      if (named) for (const event of named) if (!events.includes(event)) events.push(event);
    }
    return events;
  }

  #index(event) {
    for (const key of listNameKeys(event)) {
      if (event.nameKeys.includes(key)) continue;
      event.nameKeys.push(key);
      appendToGroup(this.#eventsByNameKey, key, event);
    }
  }

  #unindex(event) {
    for (const key of event.nameKeys) {
      const events = this.#eventsByNameKey.get(key);
      events[events.indexOf(event)] = getLast(events);
      events.pop();
    }
  }
}
