import { flatMapArray, getLast, mapArray } from '../text/collections.js';
import { findBareHour } from './bare-hours.js';
import { CONFIRMATION_CUES, findCues, indicatesChange, mergeCues, NO_CUES, settlesDate } from './cues.js';
import { hasTime, isExplicitDay, isStartDate, selectDay } from './days.js';
import { findKeywords } from './keywords.js';
import { limitSentences } from './sentences.js';

/**
 * The sentences of one message that are about one event.
 * @typedef {object} Passage
 * @property {import('../text/spans.js').Span} anchor The sentence with the day, or else with a time or a keyword.
 * @property {import('../text/spans.js').Span[]} sentences Nearest to `anchor` first, starting with it.
 * @property {import('../dates/index.js').DateMatch | null} day
 * @property {import('../dates/index.js').DateMatch[]} otherDays Those in and beside `anchor`, such as an old date.
 * @property {import('../dates/index.js').DateMatch | null} bareHour See `findBareHour`.
 * @property {import('../text/spans.js').Span[]} foreignClauses Those of `anchor` that announce another event.
 * @property {import('./keywords.js').Keyword[]} keywords In the order of `sentences`.
 * @property {number[]} terms Of all `sentences`.
 * @property {import('../dates/index.js').DateMatch[]} dates Of all `sentences`, in their order.
 * @property {import('../text/flags.js').Flags} cues Of `anchor`. See `findCues`.
 * @property {import('../text/flags.js').Flags} passageCues Of all `sentences`.
 */

const MAX_SENTENCE_DISTANCE = 3;
const NO_DAYS = [];
const NO_CLAUSES = [];
const PARAGRAPH_BREAK = /\n\s*\n|\n\s*[-•] /;
const LIST_NUMBER = /^\d{1,2}[.)](?!\d)/;

const indicatesUpdate = (cues) => cues.confirmation || indicatesChange(cues) || cues.relocation || cues.cancellation;

function opensParagraph({ text }, previousSentence) {
  const { separator } = getLast(previousSentence.tokens);
  return separator !== '' && (LIST_NUMBER.test(text) || (separator.length > 1 && PARAGRAPH_BREAK.test(separator)));
}

function describeSentences(sentences, isTimeAsked) {
  let paragraphIndex = 0;
  return mapArray(sentences, (sentence, index) => {
    if (index > 0 && opensParagraph(sentence, sentences[index - 1])) paragraphIndex++;
    return {
      sentence,
      index,
      paragraphIndex,
      day: selectDay(sentence),
      bareHour: findBareHour(sentence, isTimeAsked),
      keywords: findKeywords(sentence),
      cues: mergeCues(findCues(sentence.tokens), settlesDate(sentence) ? CONFIRMATION_CUES : NO_CUES),
      isInPassage: false,
    };
  });
}

/** In "Booked the hall today. 22nd at 11", today is when the news came, and the next sentence has the day. */
function isDayOfReport({ day, sentence }, nextEntry) {
  return nextEntry.day !== null && nextEntry.keywords.length === 0 && day?.value === sentence.message.day;
}

/** Counts the entries on one side of `anchor`, up to another day or the end of the paragraph. `step` is 1 or -1. */
function countNeighbours(anchor, entries, step) {
  let count = 0;
  // An invitation often has its name in a paragraph of its own, above the date.
  let mayBeHeading = step === -1 && anchor.keywords.length === 0;
  for (; count < MAX_SENTENCE_DISTANCE; count++) {
    const index = anchor.index + step * (count + 1);
    if (index < 0 || index >= entries.length) break;
    const entry = entries[index];
    if (entry.day && entry.day.dayNumber !== anchor.day?.dayNumber) break;
    if (entry.paragraphIndex !== anchor.paragraphIndex && !mayBeHeading) break;
    mayBeHeading &&= entry.keywords.length === 0;
  }
  return count;
}

function listOtherDays({ index, day }, entries) {
  const days = [];
  for (let other = Math.max(index - 1, 0); other <= index + 1 && other < entries.length; other++) {
    for (const date of entries[other].sentence.dates) if (date.hasDay && date !== day) days.push(date);
  }
  return days;
}

function addEntry(passage, entry) {
  const { sentence, bareHour, keywords, cues } = entry;
  entry.isInPassage = true;
  passage.sentences.push(sentence);
  passage.bareHour ??= bareHour;
  if (keywords.length > 0) passage.keywords = [...passage.keywords, ...keywords];
  if (sentence.dates.length > 0) passage.dates = [...passage.dates, ...sentence.dates];
  passage.passageCues = mergeCues(passage.passageCues, cues);
}

function createPassage(anchor, entries) {
  const { sentence, index, day, bareHour, keywords, cues } = anchor;
  const { message, dates } = sentence;
  const passage = {
    anchor: sentence,
    sentences: [sentence],
    day,
    otherDays: message.dates.length > (day ? 1 : 0) ? listOtherDays(anchor, entries) : NO_DAYS,
    bareHour,
    foreignClauses: NO_CLAUSES,
    keywords,
    terms: message.terms,
    dates,
    cues,
    passageCues: cues,
  };
  anchor.isInPassage = true;
  const beforeCount = countNeighbours(anchor, entries, -1);
  const afterCount = countNeighbours(anchor, entries, 1);
  for (let distance = 1; distance <= beforeCount || distance <= afterCount; distance++) {
    if (distance <= beforeCount) addEntry(passage, entries[index - distance]);
    if (distance <= afterCount) addEntry(passage, entries[index + distance]);
  }
  if (passage.sentences.length < message.sentences.length)
    passage.terms = flatMapArray(passage.sentences, ({ terms }) => terms);
  return passage;
}

/** Returns one Passage for each event of "rehearsal on the 8th, show on the 10th", and otherwise `passage` alone. */
function splitByClause(passage) {
  const { anchor, keywords, cues } = passage;
  if (anchor.dates.length < 2 || keywords.length < 2 || indicatesUpdate(cues)) return [passage];
  const parts = anchor.clauses
    .map((clause) => ({
      clause,
      day: clause.dates.find((date) => isExplicitDay(date) && isStartDate(date, anchor.message)),
      keywords: keywords.filter((keyword) => keyword.clause === clause && !keyword.isBackground),
    }))
    .filter((part) => part.day && part.keywords.length > 0);
  if (new Set(parts.map(({ day }) => day.dayNumber)).size < 2) return [passage];
  const clauses = parts.map(({ clause }) => clause);
  return parts.map(({ clause, ...fields }) => ({
    ...passage,
    ...fields,
    foreignClauses: clauses.filter((other) => other !== clause),
  }));
}

const isLoneTime = ({ kind }) => kind === 'time';
const statesTime = ({ sentence, bareHour }) => bareHour !== null || sentence.dates.some(isLoneTime);

/** Tells whether a sentence without a day may still add to an event: "the party", "7pm", "Cafeteria it is". */
function mayAddDetails(entry) {
  return entry.keywords.length > 0 || statesTime(entry) || indicatesUpdate(entry.cues);
}

/** Most sentences with nothing but "today" or "tomorrow" are chatter. */
function mayDateEvent({ day, cues }) {
  return day !== null && (day.kind !== 'relative' || hasTime(day) || cues.obstacle);
}

/**
 * Groups the `sentences` of a message into Passages: one for each day, then for the details that remain.
 * `askedDetail` is 'time' or 'place' if the message answers a question about one. Any sentence can be a place.
 */
export function findPassages(sentences, askedDetail = null) {
  const isPlaceAsked = askedDetail === 'place';
  const entries = describeSentences(limitSentences(sentences), askedDetail === 'time');
  const passages = [];
  if (!isPlaceAsked && !entries.some(mayAddDetails) && !entries.some(mayDateEvent)) return passages;
  for (let index = 1; index < entries.length; index++) {
    if (isDayOfReport(entries[index - 1], entries[index])) entries[index - 1].day = null;
  }
  for (const entry of entries) if (entry.day) passages.push(...splitByClause(createPassage(entry, entries)));
  if (entries.every(({ isInPassage }) => isInPassage)) return passages;
  for (const entry of entries)
    if (!entry.isInPassage && statesTime(entry)) passages.push(createPassage(entry, entries));
  for (const entry of entries) {
    if (!entry.isInPassage && (isPlaceAsked || mayAddDetails(entry))) passages.push(createPassage(entry, entries));
  }
  return passages;
}
