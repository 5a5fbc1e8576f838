import { getDate, getTime } from '../dates/wall-clock.js';
import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/model.js';
import { findCues, hasChangeCue, isConclusion } from './cues.js';
import { findKeywords } from './keywords.js';

/**
 * The sentences of one message that are about one event.
 * @typedef {object} Passage
 * @property {import('../text/spans.js').Span} anchor The sentence with the day, or else with a keyword or a time.
 * @property {import('../text/spans.js').Span[]} sentences Nearest to `anchor` first, starting with it.
 * @property {import('../dates/index.js').DateMatch | null} day
 * @property {import('./keywords.js').Keyword[]} keywords In the order of `sentences`.
 */

const MAX_SENTENCE_DISTANCE = 3;
/** A longer run of words without a full stop is a pasted list or noise. */
const MAX_SENTENCE_LENGTH = 120;
const PARAGRAPH_BREAK = /\n\s*\n|\n\s*[-•] /;
const LIST_NUMBER = /^\d{1,2}[.)](?!\d)/;
const DAY_WEIGHTS = {
  followsChange: 3,
  isConclusion: 0.5,
  isAsked: 0.5,
  isToday: -1,
  isErrand: -2,
  isExplicit: 1,
  hasTime: 1,
  isVague: -1,
};

export const isExplicitDay = ({ kind }) => kind === 'calendar' || kind === 'dayOfMonth';
export const isVagueDay = ({ kind }) => kind === 'period' || kind === 'holiday' || kind === 'duration';

/** Tells whether `date`, which `message` states, could be when an event starts. */
export function isStartDate(date, message) {
  return !date.isDeadline && !date.isRejected && getDate(date.value) >= getDate(message.sentAt);
}

function rateDay(day, sentence) {
  const clause = sentence.clauses.find(({ dates }) => dates.includes(day));
  return sumWeights(DAY_WEIGHTS, {
    followsChange: hasChangeCue(clause.tokens.filter((token) => token.startOffset < day.startOffset)),
    isConclusion: isConclusion(clause),
    isAsked: clause.hasQuestionMark,
    isToday: day.value === getDate(sentence.message.sentAt),
    isErrand: findCues(clause.tokens).has('task'),
    isExplicit: isExplicitDay(day),
    hasTime: getTime(day.value) !== null,
    isVague: isVagueDay(day),
  });
}

function selectDay(sentence) {
  const days = sentence.dates.filter((date) => date.hasDay && isStartDate(date, sentence.message));
  return days.length > 1 ? findBest(days, (day) => rateDay(day, sentence), -Infinity) : (days[0] ?? null);
}

/** In "Booked the hall today. 22nd at 11", today is when the news came, and the next sentence has the day. */
function isDayOfReport(day, sentence, nextSentence) {
  if (!nextSentence || day?.value !== getDate(sentence.message.sentAt)) return false;
  return selectDay(nextSentence) !== null && findKeywords(nextSentence).length === 0;
}

function describeSentences(sentences) {
  let paragraphIndex = 0;
  return sentences.map((sentence, index) => {
    const separator = sentences[index - 1]?.tokens.at(-1).separator;
    if (separator && (LIST_NUMBER.test(sentence.text) || PARAGRAPH_BREAK.test(separator))) paragraphIndex++;
    const day = selectDay(sentence);
    const eventDay = isDayOfReport(day, sentence, sentences[index + 1]) ? null : day;
    return { sentence, index, paragraphIndex, day: eventDay, keywords: findKeywords(sentence) };
  });
}

/** Returns the entries on one side of `anchor`, up to another day or the end of the paragraph. `step` is 1 or -1. */
function listNeighbours(anchor, entries, step) {
  const neighbours = [];
  while (neighbours.length < MAX_SENTENCE_DISTANCE) {
    const entry = entries[anchor.index + step * (neighbours.length + 1)];
    if (!entry || (entry.day && getDate(entry.day.value) !== getDate(anchor.day?.value ?? ''))) break;
    // An invitation often has its name in a paragraph of its own, above the date.
    const mayBeHeading = step === -1 && [anchor, ...neighbours].every(({ keywords }) => keywords.length === 0);
    if (entry.paragraphIndex !== anchor.paragraphIndex && !mayBeHeading) break;
    neighbours.push(entry);
  }
  return neighbours;
}

function createPassage(anchor, entries) {
  const members = [anchor, ...listNeighbours(anchor, entries, -1), ...listNeighbours(anchor, entries, 1)];
  members.sort((left, right) => Math.abs(left.index - anchor.index) - Math.abs(right.index - anchor.index));
  return {
    anchor: anchor.sentence,
    sentences: members.map((entry) => entry.sentence),
    day: anchor.day,
    keywords: members.flatMap((entry) => entry.keywords),
  };
}

/** Tells whether a sentence without a day may still add to an event: "the party", "7pm", "Cafeteria it is". */
function mayAddDetails({ sentence, keywords }) {
  if (keywords.length > 0 || sentence.dates.some((date) => date.kind === 'time')) return true;
  const cues = findCues(sentence.tokens);
  return ['confirmation', 'rescheduling', 'alteration', 'cancellation'].some((cue) => cues.has(cue));
}

/** Groups the `sentences` of a message into Passages: one for each day, then for the details that remain. */
export function findPassages(sentences) {
  const entries = describeSentences(sentences.filter(({ tokens }) => tokens.length <= MAX_SENTENCE_LENGTH));
  const passages = entries.filter((entry) => entry.day).map((entry) => createPassage(entry, entries));
  const covered = new Set(passages.flatMap((passage) => passage.sentences));
  for (const entry of entries) {
    if (covered.has(entry.sentence) || !mayAddDetails(entry)) continue;
    passages.push(createPassage(entry, entries));
    passages.at(-1).sentences.forEach((sentence) => covered.add(sentence));
  }
  return passages;
}
