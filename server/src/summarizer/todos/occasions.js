import { getDate, getTime } from '../dates/wall-clock.js';
import { findKeywords } from '../events/keywords.js';
import { getDayNumber } from '../text/time.js';

const MIN_NAME_WORD_LENGTH = 3;
const MAX_UPCOMING_COUNT = 6;
const MAX_SCANNED_COUNT = 50;
const MAX_SOURCE_COUNT = 12;
/** How many messages before and after an event's own messages its preparations are usually discussed. */
export const DISCUSSION_LENGTH = 15;

/**
 * An event of the digest, as something that a task can be for.
 * @typedef {object} Occasion
 * @property {string} title
 * @property {string | null} category That of its Keyword.
 * @property {string} day Its final date.
 * @property {number} dayNumber
 * @property {string} lastDay
 * @property {number} expiryMs When it stops being upcoming.
 * @property {Set<string>} statedDays Every day that its messages name, including those it was moved from.
 * @property {Set<string>} terms Those of its name and place.
 * @property {string | undefined} mainTerm
 * @property {number[]} messageIndexes
 * @property {object | undefined} dateSentence The first sentence that gives the final date.
 */

function listCitedSentences(chat, { sourceRanges }) {
  return sourceRanges
    .slice(0, MAX_SOURCE_COUNT)
    .flatMap(({ messageIndex, startOffset, endOffset }) =>
      chat.messages[messageIndex].sentences.filter(
        (sentence) => sentence.startOffset < endOffset && sentence.endOffset > startOffset,
      ),
    );
}

function createOccasion(chat, event) {
  const day = getDate(event.startAt);
  const name = `${event.title} ${event.place ?? ''}`.toLowerCase();
  const sentences = listCitedSentences(chat, event);
  const isInName = (token) =>
    token.term && token.forms.some((form) => form.length >= MIN_NAME_WORD_LENGTH && name.includes(form));
  const keyword = sentences.flatMap(findKeywords).find(({ clause, start }) => isInName(clause.tokens[start]));
  const terms = sentences.flatMap((sentence) => sentence.tokens.filter(isInName).map((token) => token.term));
  const listDays = (sentence) => sentence.dates.map((date) => getDate(date.value));
  return {
    title: event.title,
    day,
    dayNumber: getDayNumber(Date.parse(day)),
    expiryMs: Date.parse(`${day}T${getTime(event.startAt) ?? '23:59'}Z`),
    category: keyword?.category ?? null,
    lastDay: getDate(event.endAt ?? day),
    statedDays: new Set(sentences.flatMap(listDays)),
    terms: new Set(terms),
    mainTerm: keyword?.clause.tokens[keyword.start].term ?? terms[0],
    messageIndexes: event.sourceRefs.slice(0, MAX_SOURCE_COUNT),
    dateSentence: sentences.find((sentence) => listDays(sentence).includes(day)),
  };
}

/** Returns how many messages lie between `message` and the nearest about `occasion`. Later ones count double. */
export function measureOccasionDistance({ messageIndexes }, message) {
  const getDistance = (index) => (index <= message.index ? message.index - index : 2 * (index - message.index));
  return messageIndexes.reduce((min, index) => Math.min(min, getDistance(index)), Infinity);
}

/** Returns the most recently announced of `occasions` (latest first) that have not passed, nearest first. */
function findUpcoming(occasions, message) {
  const start = occasions.findIndex((occasion) => occasion.messageIndexes[0] <= message.index + 2 * DISCUSSION_LENGTH);
  if (start === -1) return [];
  return occasions
    .slice(start, start + MAX_SCANNED_COUNT)
    .filter((occasion) => occasion.expiryMs >= message.timeMs)
    .slice(0, MAX_UPCOMING_COUNT)
    .sort((left, right) => measureOccasionDistance(left, message) - measureOccasionDistance(right, message));
}

/** Indexes the dated `events` of the digest by the messages around them. */
export function indexOccasions(chat, events) {
  const occasions = events
    .filter((event) => event.startAt && !event.cancelled)
    .map((event) => createOccasion(chat, event))
    .sort((left, right) => right.messageIndexes[0] - left.messageIndexes[0]);
  const dateSentences = new Set(occasions.map((occasion) => occasion.dateSentence));
  const upcomingByMessageIndex = new Array(chat.messages.length);
  const isDiscussed = new Array(chat.messages.length).fill(false);
  for (const index of occasions.flatMap((occasion) => occasion.messageIndexes)) {
    isDiscussed.fill(true, index, index + DISCUSSION_LENGTH);
  }

  return {
    isAnnouncement: (clause) => clause.dates.length > 0 && dateSentences.has(clause.sentence),
    isUnderDiscussion: (message) => isDiscussed[message.index],
    listUpcoming: (message) => (upcomingByMessageIndex[message.index] ??= findUpcoming(occasions, message)),
  };
}
