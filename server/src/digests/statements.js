// An extracted value can differ between imports although the chat did not change it. It is the group's own word only
// if a cited message states it.
import {
  buildSearchText,
  filterByTermSets,
  getSearchTermSets,
  normalizeSearchText,
  parseDayNumber,
} from '@tachles/common';
import { splitWallClock } from '../items/schedule.js';
import { inferDateOrder } from '../summarizer/dates/date-order.js';
import { findDates } from '../summarizer/dates/index.js';
import { countMinutes } from '../summarizer/dates/parsers/duration.js';
import { findPostponement } from '../summarizer/dates/postponement.js';
import { DAYS_PER_WEEK } from '../summarizer/dates/wall-clock.js';
import { tokenizeWithoutTerms } from '../summarizer/text/tokens.js';
import { getWordSet } from '../lib/words.js';

const HOURS_PER_PERIOD = 12;
const WEEKDAY_KINDS = ['weekday', 'qualifiedWeekday'];
const WORD_SEPARATOR = /[^\p{L}\p{N}]+/u;
const FIRST_PERSON_WORDS = normalizeSearchText("I I'll I'm me myself אני עלי עליי בעצמי").split(' ');

/** Returns `{ dates, postponement }`: the dates that `message` affirms, and its relative move or null. */
function parseTimeExpressions({ text, sentAt }, dateOrder) {
  const tokens = tokenizeWithoutTerms(text);
  return {
    dates: findDates(text, { sentAt, dateOrder, tokens }).filter((date) => !date.isRejected),
    postponement: findPostponement(text, tokens),
  };
}

/** The summarizer reads "Friday" in the week of the event, which need not be the week of the message. */
function statesDay({ dates, postponement }, day) {
  if (postponement && countMinutes(postponement) === null) return true;
  return dates.some(({ dayNumber, kind, hasDay }) => {
    const dayCount = dayNumber - parseDayNumber(day);
    return hasDay && (WEEKDAY_KINDS.includes(kind) ? dayCount % DAYS_PER_WEEK : dayCount) === 0;
  });
}

/** The summarizer takes the half of the day from the context, so "at 5" states both 05:00 and 17:00. */
function isSameClockTime(time, otherTime) {
  if (!time || !otherTime) return false;
  const [[hour, minute], [otherHour, otherMinute]] = [time.split(':'), otherTime.split(':')];
  return (hour - otherHour) % HOURS_PER_PERIOD === 0 && minute === otherMinute;
}

function statesTime({ dates, postponement }, time) {
  if (postponement && countMinutes(postponement) !== null) return true;
  return dates.some(({ value }) => isSameClockTime(splitWallClock(value).time, time));
}

function statesEnd({ dates }, endAt) {
  const { day, time } = splitWallClock(endAt);
  const values = dates.map(({ value, endValue }) => splitWallClock(endValue ?? value));
  return values.some((value) => (time ? isSameClockTime(value.time, time) : value.day === day));
}

/** The sender's name counts, because "at my place" gives the place "Dana's place". */
function statesPlace({ sender, text }, place) {
  const searchText = buildSearchText({ title: sender, detail: text });
  return filterByTermSets([searchText], getSearchTermSets(place), String).length > 0;
}

function hasAnyWord(text, words) {
  const textWords = buildSearchText({ detail: text }).split(WORD_SEPARATOR);
  return textWords.some((word) => words.includes(word));
}

/** A later "thanks" from a member who was already involved assigns nothing, but their "I will" does. */
function findAssignment(sources, assignee) {
  const [firstName] = getWordSet(assignee);
  return (
    sources.findLast(({ sender, text }) => sender === assignee && hasAnyWord(text, FIRST_PERSON_WORDS)) ??
    sources.find(({ sender, text }) => sender === assignee || hasAnyWord(text, [firstName]))
  );
}

/**
 * Returns a function from an item's extracted fields to the `sentAt` of the cited message that states each of its `day`,
 * `time`, `end`, `place` and `assignee`. A value that no message states has no key.
 */
export function createStatementFinder(messages, exportDateOrder) {
  const dateOrder = inferDateOrder(messages, exportDateOrder);
  const expressionsByMessage = new Map();

  function getTimeExpressions(message) {
    if (!expressionsByMessage.has(message)) expressionsByMessage.set(message, parseTimeExpressions(message, dateOrder));
    return expressionsByMessage.get(message);
  }

  return function findStatementTimes({ sourceRefs, startAt, dueAt, endAt, place, assignee }) {
    const sources = sourceRefs.map((index) => messages[index]);
    const { day, time } = splitWallClock(startAt ?? dueAt);
    const statements = {
      day: day && sources.findLast((message) => statesDay(getTimeExpressions(message), day)),
      time: time && sources.findLast((message) => statesTime(getTimeExpressions(message), time)),
      end: endAt && sources.findLast((message) => statesEnd(getTimeExpressions(message), endAt)),
      place: place && sources.findLast((message) => statesPlace(message, place)),
      assignee: assignee && findAssignment(sources, assignee),
    };
    const entries = Object.entries(statements).filter(([, message]) => message);
    return Object.fromEntries(entries.map(([part, message]) => [part, message.sentAt]));
  };
}
