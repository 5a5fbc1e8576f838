import { MAX_PLACE_LENGTH } from '@tachles/common';
import { createDateTime } from '../dates/wall-clock.js';
import { buildItem, formatField } from '../text/build-item.js';
import { MIN_EVENT_SCORE } from './score.js';
import { trackEvents } from './track.js';

function buildEventItem({ name, date, endDate, time, place, isCancelled, sources }) {
  const hasTime = date !== null && time !== null;
  return buildItem({
    type: 'event',
    title: name?.text ?? sources[0].anchor.text.slice(0, 80),
    detail: sources[0].anchor.text,
    sources: sources.map((mention) => mention.anchor),
    startAt: hasTime ? createDateTime(date, time.start) : date,
    endAt: hasTime && time.end ? createDateTime(endDate ?? date, time.end) : endDate,
    allDay: date !== null && !hasTime,
    place: place && formatField(place.text, MAX_PLACE_LENGTH),
    cancelled: isCancelled,
  });
}

/** Returns the event items of `chat`, each in its final state. */
export function extractEvents(chat) {
  return trackEvents(chat)
    .filter((event) => event.score >= MIN_EVENT_SCORE)
    .map(buildEventItem);
}
