import { MIN_EVENT_SCORE } from './evidence.js';
import { buildEventItem } from './item.js';
import { scoreEvent } from './responses.js';
import { trackEvents } from './track.js';

/** Bounds the work of titles, to-dos and topics, which grows with the events. Those announced last are kept. */
const MAX_EVENT_COUNT = 1000;

/** Returns the event items of `chat`, each in its final state. */
export function extractEvents(chat) {
  return trackEvents(chat)
    .filter((event) => scoreEvent(event, chat) >= MIN_EVENT_SCORE)
    .slice(-MAX_EVENT_COUNT)
    .map((event) => buildEventItem(event, chat));
}
