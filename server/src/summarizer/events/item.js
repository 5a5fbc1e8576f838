import { MAX_PLACE_LENGTH } from '@tachles/common';
import { addDays, createDateTime } from '../dates/wall-clock.js';
import { buildItem, formatField } from '../text/build-item.js';
import { balancePairedMarks } from '../threads/paired-marks.js';
import { isCalledOff } from './acts.js';
import { isDayOff } from './kinds.js';
import { findDestination } from './places/destination.js';
import { formatPlace } from './places/format.js';
import { buildTitle, toSentenceCase } from './title.js';

const UNPUNCTUATED_END = /[\p{L}\d)]$/u;

const compareOffsets = (left, right) => left.startOffset - right.startOffset;

/** Returns the sentences of `mention` that state its name, day, time or place, in text order. */
function listKeySentences({ isEventCard, anchor, sentences, keyword, time, place }) {
  if (isEventCard) return sentences;
  const isKey = (sentence) =>
    [anchor, keyword?.clause.sentence, place?.sentence].includes(sentence) || sentence.dates.includes(time);
  return sentences.filter(isKey).sort(compareOffsets);
}

/** Returns the text of `mention` from its first key sentence on, as one paragraph. */
function quoteMention(mention) {
  const [{ startOffset }] = listKeySentences(mention);
  return mention.sentences
    .filter((sentence) => sentence.startOffset >= startOffset)
    .sort(compareOffsets)
    .map(({ text, tokens }) => (UNPUNCTUATED_END.test(text) && tokens.at(-1).kind !== 'url' ? `${text}.` : text))
    .join(' ');
}

/** Starts at the last change, since what was written before it no longer holds. */
function buildDetail({ sources }) {
  const lastChangeIndex = sources.findLastIndex(({ act }) => act === 'change' || isCalledOff(act));
  const typedSources = sources.slice(Math.max(lastChangeIndex, 0)).filter(({ message }) => message.kind !== 'poll');
  return [...new Set(typedSources.map((source) => source.description ?? quoteMention(source)))].join(' ');
}

function buildPlaceField(place) {
  const text = balancePairedMarks(formatPlace(place));
  return formatField(text.startsWith('https://') ? text : toSentenceCase(text), MAX_PLACE_LENGTH);
}

function getEndAt({ date, endDate, time }) {
  const endsAfterMidnight = time.end <= time.start;
  return createDateTime(endDate ?? addDays(date, Number(endsAfterMidnight)), time.end);
}

/** Returns the digest item for the final EventState `event`. */
export function buildEventItem(event, chat) {
  const { date, endDate, time, keyword } = event;
  const destination = findDestination(event, chat);
  const place = isDayOff(keyword) && !time ? null : (event.place ?? destination);
  const hasTime = date !== null && time !== null;
  const { title, sentences } = buildTitle({ ...event, place, destination }, chat);
  return buildItem({
    type: 'event',
    title: balancePairedMarks(title),
    detail: buildDetail(event),
    sources: [...sentences, ...(destination ? [destination.sentence] : []), ...event.sources.flatMap(listKeySentences)],
    startAt: hasTime ? createDateTime(date, time.start) : date,
    endAt: hasTime && time.end !== null ? getEndAt(event) : endDate,
    allDay: date !== null && !hasTime,
    place: place && buildPlaceField(place),
    cancelled: event.isCancelled,
  });
}
