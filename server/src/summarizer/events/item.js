import { MAX_PLACE_LENGTH } from '@tachles/common';
import { createDateTime } from '../dates/wall-clock.js';
import * as en from '../languages/en/event-names.js';
import * as he from '../languages/he/event-names.js';
import { buildItem, formatField } from '../text/build-item.js';
import { findBest } from '../text/collections.js';
import { sliceText, splitAtBoundaries } from '../text/spans.js';

const LANGUAGES = { en, he };
const MAX_DESCRIPTIVE_TITLE_LENGTH = 8;
const MIN_DESCRIPTIVE_TERM_COUNT = 2;

const SHOUTED_TEXT = /^[^a-z]*[A-Z]{5}[^a-z]*$/;

function toSentenceCase(text) {
  return text.charAt(0).toUpperCase() + (SHOUTED_TEXT.test(text) ? text.slice(1).toLowerCase() : text.slice(1));
}

/** Returns the most informative run of words beside the dates of `sentence`, or null if it has little else. */
function describeSentence(sentence, place) {
  const isBoundary = (previous, next) => [previous, next].some((token) => token.date || token.kind === 'emoji');
  const runs = sentence.clauses.flatMap((clause) => splitAtBoundaries(clause.tokens, isBoundary));
  const countTerms = (tokens) => tokens.filter(({ term }) => term && !place?.terms.includes(term)).length;
  const precedesDate = (tokens) => runs[runs.indexOf(tokens) + 1]?.[0].date;
  const run =
    runs.find((tokens) => precedesDate(tokens) && countTerms(tokens) > 0) ??
    findBest(runs, countTerms, MIN_DESCRIPTIVE_TERM_COUNT);
  if (!run) return null;
  const words = run.slice(run.findIndex((token) => token.term)).slice(0, MAX_DESCRIPTIVE_TITLE_LENGTH);
  return sliceText(sentence.message, words.slice(0, words.findLastIndex((token) => token.term) + 1));
}

/** A bare noun such as "Drinks" gets its place, so that the title tells the event from others. */
function buildTitle({ name, place, mentions: [{ anchor }] }) {
  const { UNNAMED_EVENT, formatNameAtPlace } = LANGUAGES[anchor.language];
  if (name?.modifierTerms.length > 0 || name?.text.includes(' ')) return name.text;
  const description = name ? null : describeSentence(anchor, place);
  if (description) return description;
  const noun = name?.text ?? UNNAMED_EVENT;
  return place ? formatNameAtPlace(noun, place) : noun;
}

/** Returns the sentences of `mention` that state its name, day, time or place, in text order. */
function listKeySentences({ message, anchor, sentences, keyword, time, place }) {
  if (message.kind === 'event') return sentences;
  const isKey = (sentence) =>
    [anchor, keyword?.clause.sentence, place?.sentence].includes(sentence) || sentence.dates.includes(time);
  return sentences.filter(isKey).sort((left, right) => left.startOffset - right.startOffset);
}

/** Starts at the last change, since what was written before it no longer holds. */
function buildDetail({ sources }) {
  const lastChangeIndex = sources.findLastIndex(({ act }) => act === 'change' || act === 'cancellation');
  const texts = sources
    .slice(Math.max(lastChangeIndex, 0))
    .filter(({ message }) => message.kind !== 'poll')
    .flatMap(
      ({ description, sentences }) =>
        description ??
        sentences.toSorted((left, right) => left.startOffset - right.startOffset).map(({ text }) => text),
    );
  return [...new Set(texts)].map((text) => (/[.!?…]$|^$/.test(text) ? text : `${text}.`)).join(' ');
}

/** Returns the digest item for the final EventState `event`. */
export function buildEventItem(event) {
  const { date, endDate, time, place } = event;
  const hasTime = date !== null && time !== null;
  return buildItem({
    type: 'event',
    title: toSentenceCase(buildTitle(event)),
    detail: buildDetail(event),
    sources: event.sources.flatMap(listKeySentences),
    startAt: hasTime ? createDateTime(date, time.start) : date,
    endAt: hasTime && time.end !== null ? createDateTime(endDate ?? date, time.end) : endDate,
    allDay: date !== null && !hasTime,
    place: place && toSentenceCase(formatField(place.text, MAX_PLACE_LENGTH)),
    cancelled: event.isCancelled,
  });
}
