import { MIN_EVENT_SCORE } from './evidence.js';
import { buildEventItem } from './item.js';
import { scoreEvent } from './responses.js';
import { trackEvents } from './track.js';

/** Returns the event items of `chat`, each in its final state. */
export function extractEvents(chat) {
  return trackEvents(chat)
    .filter((event) => scoreEvent(event, chat) >= MIN_EVENT_SCORE)
    .map((event) => buildEventItem(event, chat));
}
