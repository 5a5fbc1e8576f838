import { buildEventItem } from './item.js';
import { isDayOff } from './kinds.js';
import { findDestination } from './places/destination.js';
import { isGroupEvent } from './responses.js';
import { trackEvents } from './track.js';

/** Bounds the work of titles, to-dos and topics, which grows with the events. Those announced last are kept. */
const MAX_EVENT_COUNT = 1000;

function settlePlace(event, chat) {
  event.destination = findDestination(event, chat);
  event.place = isDayOff(event.keyword) && !event.time ? null : (event.place ?? event.destination);
}

/** Returns the event items of `chat`, each in its final state. */
export function extractEvents(chat) {
  const events = trackEvents(chat);
  for (const event of events) settlePlace(event, chat);
  return events
    .filter((event) => isGroupEvent(event, chat))
    .slice(-MAX_EVENT_COUNT)
    .map((event) => buildEventItem(event, chat));
}
