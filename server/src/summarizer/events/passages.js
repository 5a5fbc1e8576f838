import { getDate, getTime } from '../dates/wall-clock.js';
import { flatMapArray, mapArray } from '../text/collections.js';
import { findBareHour } from './bare-hours.js';
import { findCues, settlesDate } from './cues.js';
import { isExplicitDay, isStartDate, selectDay } from './days.js';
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
 * @property {Set<string>} cues Of `anchor`.
 * @property {Set<string>} passageCues Of all `sentences`.
 */

const MAX_SENTENCE_DISTANCE = 3;
const NO_CLAUSES = [];
const PARAGRAPH_BREAK = /\n\s*\n|\n\s*[-•] /;
const LIST_NUMBER = /^\d{1,2}[.)](?!\d)/;
const UPDATE_CUES = ['confirmation', 'rescheduling', 'alteration', 'relocation', 'cancellation'];

const hasUpdateCue = (cues) => UPDATE_CUES.some((label) => cues.has(label));

function describeSentences(sentences, isTimeAsked) {
  let paragraphIndex = 0;
  return mapArray(sentences, (sentence, index) => {
    const separator = index > 0 && sentences[index - 1].tokens.at(-1).separator;
    if (separator && (LIST_NUMBER.test(sentence.text) || PARAGRAPH_BREAK.test(separator))) paragraphIndex++;
    const cues = findCues(sentence.tokens);
    return {
      sentence,
      index,
      paragraphIndex,
      day: selectDay(sentence),
      bareHour: findBareHour(sentence, isTimeAsked),
      keywords: findKeywords(sentence),
      cues: settlesDate(sentence) ? new Set([...cues, 'confirmation']) : cues,
    };
  });
}

/** In "Booked the hall today. 22nd at 11", today is when the news came, and the next sentence has the day. */
function isDayOfReport({ day, sentence }, nextEntry) {
  return day?.value === getDate(sentence.message.sentAt) && Boolean(nextEntry?.day) && nextEntry.keywords.length === 0;
}

/** Returns the entries on one side of `anchor`, up to another day or the end of the paragraph. `step` is 1 or -1. */
function listNeighbours(anchor, entries, step) {
  const neighbours = [];
  // An invitation often has its name in a paragraph of its own, above the date.
  let mayBeHeading = step === -1 && anchor.keywords.length === 0;
  while (neighbours.length < MAX_SENTENCE_DISTANCE) {
    const index = anchor.index + step * (neighbours.length + 1);
    if (index < 0 || index >= entries.length) break;
    const entry = entries[index];
    if (entry.day && getDate(entry.day.value) !== getDate(anchor.day?.value ?? '')) break;
    if (entry.paragraphIndex !== anchor.paragraphIndex && !mayBeHeading) break;
    neighbours.push(entry);
    mayBeHeading &&= entry.keywords.length === 0;
  }
  return neighbours;
}

/** Returns `anchor` and its neighbours, nearest first. */
function listPassageEntries(anchor, entries) {
  if (entries.length === 1) return entries;
  return [anchor]
    .concat(listNeighbours(anchor, entries, -1), listNeighbours(anchor, entries, 1))
    .sort((left, right) => Math.abs(left.index - anchor.index) - Math.abs(right.index - anchor.index));
}

function createPassage(anchor, entries) {
  const passageEntries = listPassageEntries(anchor, entries);
  const nearbyEntries = entries.slice(Math.max(anchor.index - 1, 0), anchor.index + 2);
  const nearbyDates = flatMapArray(nearbyEntries, ({ sentence }) => sentence.dates);
  return {
    anchor: anchor.sentence,
    sentences: mapArray(passageEntries, ({ sentence }) => sentence),
    day: anchor.day,
    bareHour: passageEntries.find(({ bareHour }) => bareHour)?.bareHour ?? null,
    foreignClauses: NO_CLAUSES,
    otherDays: nearbyDates.filter((date) => date.hasDay && date !== anchor.day),
    keywords: flatMapArray(passageEntries, ({ keywords }) => keywords),
    cues: anchor.cues,
    passageCues: passageEntries.length === 1 ? anchor.cues : new Set(flatMapArray(passageEntries, ({ cues }) => cues)),
  };
}

/** Returns one Passage for each event of "rehearsal on the 8th, show on the 10th", and otherwise `passage` alone. */
function splitByClause(passage) {
  const { anchor, keywords, cues } = passage;
  if (anchor.dates.length < 2 || keywords.length < 2 || hasUpdateCue(cues)) return [passage];
  const parts = anchor.clauses
    .map((clause) => ({
      clause,
      day: clause.dates.find((date) => isExplicitDay(date) && isStartDate(date, anchor.message)),
      keywords: keywords.filter((keyword) => keyword.clause === clause && !keyword.isBackground),
    }))
    .filter((part) => part.day && part.keywords.length > 0);
  if (new Set(parts.map(({ day }) => getDate(day.value))).size < 2) return [passage];
  const clauses = parts.map(({ clause }) => clause);
  return parts.map(({ clause, ...fields }) => ({
    ...passage,
    ...fields,
    foreignClauses: clauses.filter((other) => other !== clause),
  }));
}

const statesTime = ({ sentence, bareHour }) => bareHour !== null || sentence.dates.some(({ kind }) => kind === 'time');

/** Tells whether a sentence without a day may still add to an event: "the party", "7pm", "Cafeteria it is". */
function mayAddDetails(entry) {
  return entry.keywords.length > 0 || statesTime(entry) || hasUpdateCue(entry.cues);
}

/** Most sentences with nothing but "today" or "tomorrow" are chatter. */
function mayDateEvent({ day, cues }) {
  return day !== null && (day.kind !== 'relative' || getTime(day.value) !== null || cues.has('obstacle'));
}

/**
 * Groups the `sentences` of a message into Passages: one for each day, then for the details that remain.
 * `askedDetail` is 'time' or 'place' if the message answers a question about one. Any sentence can be a place.
 */
export function findPassages(sentences, askedDetail = null) {
  const hasDetails = (entry) => askedDetail === 'place' || mayAddDetails(entry);
  const entries = describeSentences(limitSentences(sentences), askedDetail === 'time');
  if (!entries.some((entry) => hasDetails(entry) || mayDateEvent(entry))) return [];
  for (const entry of entries) if (isDayOfReport(entry, entries[entry.index + 1])) entry.day = null;
  const datedEntries = entries.filter(({ day }) => day);
  const passages = flatMapArray(datedEntries, (entry) => splitByClause(createPassage(entry, entries)));
  for (const entry of entries.filter(statesTime).concat(entries)) {
    const isCovered = passages.some((passage) => passage.sentences.includes(entry.sentence));
    if (!isCovered && hasDetails(entry)) passages.push(createPassage(entry, entries));
  }
  return passages;
}
