import { getDate, getTime } from '../dates/wall-clock.js';
import { findKeywords } from '../events/keywords.js';

const MIN_NAME_WORD_LENGTH = 3;
const MAX_UPCOMING_COUNT = 6;
const MAX_SOURCE_COUNT = 12;
/** How many messages before and after an event's own messages its preparations are usually discussed. */
const DISCUSSION_LENGTH = 15;

/**
 * An event of the digest, as something that a task can be for.
 * @typedef {object} Occasion
 * @property {string} day Its final date.
 * @property {Set<string>} statedDays Every day that its messages name, including those it was moved from.
 * @property {Set<string>} terms Those of its name and place.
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
    startAt: event.startAt,
    category: keyword?.category ?? null,
    lastDay: getDate(event.endAt ?? day),
    statedDays: new Set(sentences.flatMap(listDays)),
    terms: new Set(terms),
    mainTerm: keyword?.clause.tokens[keyword.start].term ?? terms[0],
    messageIndexes: event.sourceRefs.slice(0, MAX_SOURCE_COUNT),
    dateSentence: sentences.find((sentence) => listDays(sentence).includes(day)),
  };
}

/** Indexes the dated `events` of the digest by the messages around them. */
export function indexOccasions(chat, events) {
  const occasions = events
    .filter((event) => event.startAt && !event.cancelled)
    .map((event) => createOccasion(chat, event))
    .sort((left, right) => right.messageIndexes[0] - left.messageIndexes[0]);
  const dateSentences = new Set(occasions.map((occasion) => occasion.dateSentence));
  const upcomingByMessageIndex = new Array(chat.messages.length);
  const isDiscussed = new Uint8Array(chat.messages.length);
  for (const index of occasions.flatMap((occasion) => occasion.messageIndexes))
    isDiscussed.fill(1, index, index + DISCUSSION_LENGTH);

  return {
    isAnnouncement: (clause) => clause.dates.length > 0 && dateSentences.has(clause.sentence),
    isUnderDiscussion: (message) => isDiscussed[message.index] === 1,

    /** Returns the most recently announced Occasions that have not passed when `message` is sent. */
    listUpcoming(message) {
      const today = getDate(message.sentAt);
      return (upcomingByMessageIndex[message.index] ??= occasions
        .filter(
          (occasion) =>
            occasion.messageIndexes[0] <= message.index + 2 * DISCUSSION_LENGTH &&
            occasion.startAt >= (getTime(occasion.startAt) ? message.sentAt : today),
        )
        .slice(0, MAX_UPCOMING_COUNT));
    },
  };
}
