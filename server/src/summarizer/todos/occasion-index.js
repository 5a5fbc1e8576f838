import { DAYS_PER_WEEK, getDate, getTime, parseDayNumber, parseTimeMs } from '../dates/wall-clock.js';
import { findKeywords } from '../events/keywords.js';
import { findBest, flatMapArray, mapArray } from '../text/collections.js';
import { TermSet } from '../text/term-set.js';

const MIN_NAME_WORD_LENGTH = 3;
const MAX_UPCOMING_COUNT = 6;
const MAX_SOURCE_COUNT = 12;
/** How many messages after an event's own messages its preparations are usually discussed. */
const DISCUSSION_LENGTH = 15;
/** How many messages before its announcement a task can already be for an event. */
const MAX_LEAD_MESSAGE_COUNT = 30;

/**
 * An event of the digest, as something that a task can be for.
 * @typedef {object} Occasion
 * @property {string} title
 * @property {string | null} category That of its Keyword.
 * @property {string} day Its final date.
 * @property {number} dayNumber
 * @property {number} lastDayNumber
 * @property {boolean} isMultiDay
 * @property {boolean} isHoliday
 * @property {boolean} isCancelled No task is for such an event, but its announcement is still no task.
 * @property {number} expiryMs When it stops being upcoming.
 * @property {number[]} formerDayNumbers The days that its messages name before the final one: those it was moved from.
 * @property {TermSet} terms Those of its name and place.
 * @property {number | undefined} mainTerm
 * @property {number[]} messageIndexes
 * @property {object} announcement The first of those messages.
 * @property {object | undefined} dateSentence The first sentence that gives the final date.
 */

function listCitedSentences(chat, { sourceRanges }) {
  return flatMapArray(sourceRanges.slice(0, MAX_SOURCE_COUNT), ({ messageIndex, startOffset, endOffset }) =>
    chat.messages[messageIndex].sentences.filter(
      (sentence) => sentence.startOffset < endOffset && sentence.endOffset > startOffset,
    ),
  );
}

/** Returns the terms of `sentences` that are in the title or the place of `event`, and the first such Keyword. */
function readName({ title, place }, sentences) {
  const name = `${title} ${place ?? ''}`.toLowerCase();
  const isNamePart = (word) => word.length >= MIN_NAME_WORD_LENGTH && name.includes(word);
  const isInName = ({ term, word, forms }) => term !== null && (isNamePart(word.stem) || forms.some(isNamePart));
  const terms = new TermSet();
  let keyword;
  for (const sentence of sentences) {
    const nameTokens = sentence.tokens.filter(isInName);
    if (nameTokens.length === 0) continue;
    for (const { term } of nameTokens) terms.add(term);
    keyword ??= findKeywords(sentence).find(({ clause, start }) => nameTokens.includes(clause.tokens[start]));
  }
  return { terms, keyword };
}

/** Returns the first of `sentences` that gives the day `dayNumber`, or undefined. */
function findDateSentence(sentences, dayNumber) {
  const isDay = (date) => date.dayNumber === dayNumber;
  // In "move it to Tuesday", the event counts the weekday from its former day, and not from the message.
  const isWeekday = (date) => date.kind === 'weekday' && (dayNumber - date.dayNumber) % DAYS_PER_WEEK === 0;
  return sentences.find(({ dates }) => dates.some(isDay)) ?? sentences.findLast(({ dates }) => dates.some(isWeekday));
}

/** @returns {Occasion} */
function createOccasion(chat, event) {
  const { title, startAt, endAt, sourceRefs } = event;
  const dayNumber = parseDayNumber(startAt);
  const lastDayNumber = parseDayNumber(endAt ?? startAt);
  const day = getDate(startAt);
  const sentences = listCitedSentences(chat, event);
  const { terms, keyword } = readName(event, sentences);
  const dateSentence = findDateSentence(sentences, dayNumber);
  const earlierSentences = sentences.filter(({ message }) => message.index < dateSentence?.message.index);
  return {
    title,
    day,
    dayNumber,
    expiryMs: parseTimeMs(getTime(startAt) ? startAt : `${day}T23:59`),
    category: keyword?.category ?? null,
    isMultiDay: lastDayNumber > dayNumber,
    isHoliday: sentences.some(({ dates }) => dates.some((date) => date.kind === 'holiday')),
    isCancelled: Boolean(event.cancelled),
    lastDayNumber,
    formerDayNumbers: flatMapArray(earlierSentences, ({ dates }) => dates.map((date) => date.dayNumber)),
    terms,
    mainTerm: keyword?.clause.tokens[keyword.start].term ?? terms.values[0],
    messageIndexes: sourceRefs.slice(0, MAX_SOURCE_COUNT),
    announcement: chat.messages[sourceRefs[0]],
    dateSentence,
  };
}

/** Returns how many messages lie between `message` and the nearest about `occasion`. Later ones count double. */
function measureOccasionDistance({ messageIndexes }, message) {
  let distance = Infinity;
  for (const index of messageIndexes)
    distance = Math.min(distance, index <= message.index ? message.index - index : 2 * (index - message.index));
  return distance;
}

/**
 * Returns, by message index, the most recently announced of `occasions` that have not passed. `occasions` is in the
 * order of announcement. Messages share one array until an event is announced or passes.
 */
function listUpcomingByMessage(messages, occasions) {
  let announcedCount = 0;
  let pending = [];
  let upcoming = [];
  let nextExpiryMs = Infinity;
  const updateUpcoming = (timeMs) => {
    pending = pending.filter(({ expiryMs }) => expiryMs >= timeMs);
    upcoming = pending.slice(-MAX_UPCOMING_COUNT).reverse();
    nextExpiryMs = Math.min(...upcoming.map(({ expiryMs }) => expiryMs));
  };
  return mapArray(messages, ({ index, timeMs }) => {
    const previousCount = announcedCount;
    while (
      announcedCount < occasions.length &&
      occasions[announcedCount].announcement.index <= index + MAX_LEAD_MESSAGE_COUNT
    )
      pending.push(occasions[announcedCount++]);
    if (announcedCount > previousCount || timeMs > nextExpiryMs) updateUpcoming(timeMs);
    return upcoming;
  });
}

/** Indexes the dated `events` of the digest by the messages around them. */
export class OccasionIndex {
  #dateSentences;
  #formerDayNumbers;
  #upcomingByMessage;
  #isDiscussedByMessage;

  constructor(chat, events) {
    const allOccasions = events.filter((event) => event.startAt).map((event) => createOccasion(chat, event));
    const occasions = allOccasions
      .filter((occasion) => !occasion.isCancelled)
      .reverse()
      .sort((left, right) => left.announcement.index - right.announcement.index);
    this.#dateSentences = new Set(allOccasions.map((occasion) => occasion.dateSentence));
    this.#formerDayNumbers = new Set(flatMapArray(occasions, (occasion) => occasion.formerDayNumbers));
    this.#upcomingByMessage = listUpcomingByMessage(chat.messages, occasions);
    this.#isDiscussedByMessage = new Uint8Array(chat.messages.length);
    for (const index of flatMapArray(occasions, (occasion) => occasion.messageIndexes)) {
      this.#isDiscussedByMessage.fill(1, index, index + DISCUSSION_LENGTH);
    }
  }

  /** Tells whether `clause` has a date and is in the sentence that gives the final date of an event. */
  isAnnouncement = (clause) => clause.dates.length > 0 && this.#dateSentences.has(clause.sentence);

  /** Tells whether an event has moved from the day `dayNumber`. */
  isFormerDay(dayNumber) {
    return this.#formerDayNumbers.has(dayNumber);
  }

  isUnderDiscussion(message) {
    return this.#isDiscussedByMessage[message.index] === 1;
  }

  /** Returns the Occasions that are upcoming at `message`, the last announced first. */
  listUpcoming(message) {
    return this.#upcomingByMessage[message.index];
  }

  /** Returns the upcoming Occasion that satisfies `isMatch` and whose messages are nearest to `message`, or null. */
  findNearest(message, isMatch = () => true) {
    const getProximity = (occasion) => (isMatch(occasion) ? -measureOccasionDistance(occasion, message) : -Infinity);
    return findBest(this.listUpcoming(message), getProximity, -Infinity);
  }

  /** Tells whether `term` is in the name of an event that is upcoming at `message`. */
  isUpcomingName(term, message) {
    const upcoming = this.listUpcoming(message);
    for (let index = 0; index < upcoming.length; index++) if (upcoming[index].terms.has(term)) return true;
    return false;
  }
}
