import { MAX_PLACE_LENGTH } from '@tachles/common';
import { addDays, createDateTime } from '../dates/wall-clock.js';
import { buildItem, formatField } from '../text/build-item.js';
import { flatMapArray, getLast, removeDuplicates } from '../text/collections.js';
import { balancePairedMarks } from '../threads/paired-marks.js';
import { isCalledOff } from './acts.js';
import { formatPlace } from './places/format.js';
import { getPlace } from './places/select.js';
import { buildTitle, toSentenceCase } from './title.js';

const UNPUNCTUATED_END = /[\p{L}\d)]$/u;

/** Returns the sentences of `mention` that state its name, day, time or place. */
function listKeySentences(mention) {
  const { isEventCard, anchor, sentences, keyword, time } = mention;
  if (isEventCard || sentences.length === 1) return sentences;
  const isKey = (sentence) =>
    sentence === anchor ||
    sentence === keyword?.clause.sentence ||
    sentence.dates.includes(time) ||
    sentence === getPlace(mention)?.sentence;
  return sentences.filter(isKey);
}

const quoteSentence = ({ text, tokens }) =>
  UNPUNCTUATED_END.test(text.slice(-2)) && getLast(tokens).kind !== 'url' ? `${text}.` : text;

/** Returns the text of `mention` from its first key sentence on, as one paragraph. */
function quoteMention(mention) {
  const { sentences, anchor, description } = mention;
  if (description !== null || sentences.length === 1) return description ?? quoteSentence(anchor);
  const firstIndex = listKeySentences(mention).reduce((min, { index }) => Math.min(min, index), anchor.index);
  return anchor.message.sentences
    .filter((sentence) => sentence.index >= firstIndex && sentences.includes(sentence))
    .map(quoteSentence)
    .join(' ');
}

/** Starts at the last change, since what was written before it no longer holds. */
function buildDetail({ sources }) {
  const quotes = [];
  for (const source of sources) {
    if (source.act === 'change' || isCalledOff(source.act)) quotes.length = 0;
    if (source.message.kind !== 'poll') quotes.push(quoteMention(source));
  }
  return removeDuplicates(quotes).join(' ');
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
  const { date, endDate, time, place, destination } = event;
  const isTimed = date !== null && time !== null;
  const { title, sentences } = buildTitle(event, chat);
  const sources = flatMapArray(event.sources, listKeySentences);
  sources.push(...sentences);
  if (destination) sources.push(destination.sentence);
  return buildItem({
    type: 'event',
    title: balancePairedMarks(title),
    detail: buildDetail(event),
    sources,
    startAt: isTimed ? createDateTime(date, time.start) : date,
    endAt: isTimed && time.end !== null ? getEndAt(event) : endDate,
    allDay: date !== null && !isTimed,
    place: place && buildPlaceField(place),
    cancelled: event.isCancelled,
  });
}
