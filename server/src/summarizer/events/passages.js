import { getDate, getTime } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { findCues, findKeywords } from './vocabulary.js';

/**
 * The sentences of one message that are about one event.
 * @typedef {object} Passage
 * @property {import('../text/spans.js').Span} anchor The sentence with the day, or else the first with a keyword or time.
 * @property {import('../text/spans.js').Span[]} sentences Nearest to `anchor` first, starting with it.
 * @property {import('../dates/index.js').DateMatch | null} day
 * @property {import('./vocabulary.js').Keyword[]} keywords In the order of `sentences`.
 */

const MAX_SENTENCE_DISTANCE = 3;
const PARAGRAPH_BREAK = /\n\s*\n|\n\s*[-•*] /;
const LIST_NUMBER = /^\d{1,2}[.)]/;
const EXPLICIT_KINDS = new Set(['calendar', 'dayOfMonth']);

/** Tells whether `date` could be when an event starts. */
export function isStartDate(date, { sentAt }) {
  return !date.isDeadline && !date.isRejected && getDate(date.value) >= getDate(sentAt);
}

/** Of "funeral on the 9th so nativity is now Thursday", the date that follows the change is the one that holds. */
function selectDay(sentence) {
  const rateDay = (date) => {
    const clause = sentence.clauses.find((candidate) => candidate.dates.includes(date));
    const isNewDate = findCues({ tokens: clause.tokens.filter((token) => token.startOffset < date.startOffset) }).has(
      'rescheduling',
    );
    return (
      3 * Number(isNewDate) +
      Number(EXPLICIT_KINDS.has(date.kind)) +
      Number(getTime(date.value) !== null) -
      Number(date.kind === 'holiday' || date.kind === 'period')
    );
  };
  const days = sentence.dates.filter((date) => date.hasDay && isStartDate(date, sentence.message));
  return days.length > 1 ? findBest(days, rateDay, -Infinity) : (days[0] ?? null);
}

function startsParagraph(sentence, previous) {
  return LIST_NUMBER.test(sentence.text) || PARAGRAPH_BREAK.test(previous.tokens.at(-1).separator);
}

function describeSentences({ sentences }) {
  let paragraphIndex = 0;
  return sentences.map((sentence, index) => {
    if (index > 0 && startsParagraph(sentence, sentences[index - 1])) paragraphIndex++;
    return { sentence, index, paragraphIndex, day: selectDay(sentence), keywords: findKeywords(sentence) };
  });
}

/** Returns the entries around `anchor`, nearest first, up to another day or the end of the paragraph. */
function listNeighbours(anchor, entries) {
  const neighbours = [];
  for (const step of [-1, 1]) {
    for (let distance = 1; distance <= MAX_SENTENCE_DISTANCE; distance++) {
      const entry = entries[anchor.index + step * distance];
      if (!entry || (entry.day && getDate(entry.day.value) !== getDate(anchor.day?.value ?? ''))) break;
      // An invitation often has its name in a paragraph of its own, above the date.
      const isHeading = step === -1 && [anchor, ...neighbours].every(({ keywords }) => keywords.length === 0);
      if (entry.paragraphIndex !== anchor.paragraphIndex && !isHeading) break;
      neighbours.push(entry);
    }
  }
  return neighbours.sort((left, right) => Math.abs(left.index - anchor.index) - Math.abs(right.index - anchor.index));
}

/** Returns the Passages of `message`: one for each sentence with a day, then for the keywords and times that remain. */
export function findPassages(message) {
  const entries = describeSentences(message);
  const covered = new Set();
  const createPassage = (anchor) => {
    const members = [anchor, ...listNeighbours(anchor, entries)];
    members.forEach((entry) => covered.add(entry));
    return {
      anchor: anchor.sentence,
      sentences: members.map((entry) => entry.sentence),
      day: anchor.day,
      keywords: members.flatMap((entry) => entry.keywords),
    };
  };
  const passages = entries.filter((entry) => entry.day).map(createPassage);
  for (const entry of entries) {
    const isRelevant = entry.keywords.length > 0 || entry.sentence.dates.some((date) => date.kind === 'time');
    if (isRelevant && !covered.has(entry)) passages.push(createPassage(entry));
  }
  return passages;
}
