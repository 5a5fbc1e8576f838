// "Friday" and "the 23rd" usually mean the next such day, but not while the group is planning a later one.
import {
  addDays,
  getDate,
  getDateFields,
  getWeekday,
  getWeekdayOnOrAfter,
  getWeekdayOnOrBefore,
} from '../dates/wall-clock.js';
import * as en from '../languages/en/event-cues.js';
import * as he from '../languages/he/event-cues.js';
import { compileBilingualPhrases, findPhrase, matchPhraseAt } from '../text/phrases.js';
import { findClauseOf } from './clauses.js';
import { listPrecedingMessages } from './conversation.js';
import { isExplicitDay } from './days.js';
import { isTransport } from './kinds.js';

const DAY_OFFSETS = { before: -1, same: 0, after: 1 };
const ADJACENT_DAYS = compileBilingualPhrases(en.ADJACENT_DAYS, he.ADJACENT_DAYS);
const WEEKDAY_DIRECTIONS = compileBilingualPhrases(en.WEEKDAY_DIRECTIONS, he.WEEKDAY_DIRECTIONS);

/** Reads "the Friday before" and "שבת שאחרי" against the event that was mentioned last. */
function findDateBesideEvent({ day, anchor }, openEvents) {
  const { tokens } = findClauseOf(day, anchor);
  const direction = matchPhraseAt(tokens, tokens.findLastIndex((token) => token.date === day) + 1, WEEKDAY_DIRECTIONS);
  const event = openEvents.find(({ date }) => date !== null);
  const hasOwnObject = anchor.language === 'en' && tokens[direction?.end]?.term;
  if (!direction || !event || hasOwnObject) return undefined;
  const weekday = getWeekday(day.value);
  if (direction.label === 'before') return getWeekdayOnOrBefore(addDays(event.date, -1), weekday);
  return getWeekdayOnOrAfter(addDays(event.date, 1), weekday);
}

function findDateInConversation({ day, message }, chat) {
  const getKey = day.kind === 'weekday' ? getWeekday : (value) => getDateFields(value).day;
  return listPrecedingMessages(message, chat)
    .filter(({ kind }) => kind !== 'poll')
    .flatMap(({ dates }) => dates.filter((date) => isExplicitDay(date) && !date.isDeadline))
    .map(({ value }) => getDate(value))
    .findLast((date) => date >= getDate(day.value) && getKey(date) === getKey(day.value));
}

/** Reads "the flight is on the 23rd" as the first or last day of a trip. */
function findDateOfTrip({ day, keyword }, openEvents) {
  if (day.kind !== 'dayOfMonth' || !isTransport(keyword)) return undefined;
  return openEvents
    .flatMap(({ date, endDate }) => (endDate ? [date, endDate] : []))
    .find((date) => getDateFields(date).day === getDateFields(day.value).day);
}

/** Returns the date of the holiday under discussion, or else of the first other event of `openEvents`. */
function findReferenceDate({ message, keyword }, chat, openEvents) {
  const event = keyword && openEvents.find((other) => other.date && other.keyword?.concept !== keyword.concept);
  const holiday = listPrecedingMessages(message, chat)
    .flatMap(({ dates }) => dates)
    .findLast(({ kind }) => kind === 'holiday');
  return holiday ? getDate(holiday.value) : event?.date;
}

/** Reads "the day before at 4" and "at 3 on the day". */
function findAdjacentDay(mention, chat, openEvents) {
  const { anchor, time } = mention;
  const direction = time && findPhrase(anchor.tokens, ADJACENT_DAYS);
  // "The day" is that of the occasion that the group prepares for.
  const events =
    direction?.label === 'same' ? openEvents.filter(({ keyword }) => keyword?.category === 'occasion') : openEvents;
  const referenceDate = direction && findReferenceDate(mention, chat, events);
  if (!referenceDate) return { day: null, date: null };
  const date = addDays(referenceDate, DAY_OFFSETS[direction.label]);
  return { day: { ...time, value: date, endValue: null, kind: 'calendar' }, date };
}

/** Returns the fields of `mention` that depend on the other events: `day`, `date` and `isTripTransport`. */
export function resolveDayInContext(mention, chat, openEvents) {
  const { day } = mention;
  if (!day) return findAdjacentDay(mention, chat, openEvents);
  const nextDate = getDate(day.value);
  if (day.kind !== 'weekday' && day.kind !== 'dayOfMonth') return { day, date: nextDate };
  const tripDate = findDateOfTrip(mention, openEvents);
  const date = findDateBesideEvent(mention, openEvents) ?? findDateInConversation(mention, chat) ?? tripDate;
  return { day, date: date ?? nextDate, isTripTransport: tripDate !== undefined };
}
