// "Friday" and "the 23rd" usually mean the next such day, but not while the group is planning a later one.
import {
  addDays,
  getDateFields,
  getWeekday,
  getWeekdayOnOrAfter,
  getWeekdayOnOrBefore,
  parseDayNumber,
} from '../dates/wall-clock.js';
import * as en from '../languages/en/event-cues.js';
import * as he from '../languages/he/event-cues.js';
import { compileBilingualPhrases, findPhrase, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { findClauseOf } from './clauses.js';
import { findPrecedingMessage } from './conversation.js';
import { isExplicitDay } from './days.js';
import { isTransport } from './kinds.js';

const DAY_OFFSETS = { before: -1, same: 0, after: 1 };
const ADJACENT_DAYS = compileBilingualPhrases(en.ADJACENT_DAYS, he.ADJACENT_DAYS);
const WEEKDAY_DIRECTIONS = compileBilingualPhrases(en.WEEKDAY_DIRECTIONS, he.WEEKDAY_DIRECTIONS);

/** Reads "the Friday before" and "שבת שאחרי" against the event that was mentioned last. */
function findDateBesideEvent({ day, anchor }, openEvents) {
  if (!hasPhrase(anchor.tokens, WEEKDAY_DIRECTIONS)) return undefined;
  const { tokens } = findClauseOf(day, anchor);
  const direction = matchPhraseAt(tokens, tokens.findLastIndex((token) => token.date === day) + 1, WEEKDAY_DIRECTIONS);
  if (!direction || (anchor.language === 'en' && tokens[direction.end]?.term)) return undefined;
  const event = openEvents.find(({ date }) => date !== null);
  if (!event) return undefined;
  const weekday = getWeekday(day.value);
  if (direction.label === 'before') return getWeekdayOnOrBefore(addDays(event.date, -1), weekday);
  return getWeekdayOnOrAfter(addDays(event.date, 1), weekday);
}

function findDateInConversation({ day, message, chat }) {
  const getKey = day.kind === 'weekday' ? getWeekday : (value) => getDateFields(value).day;
  const isSameDay = (date) =>
    isExplicitDay(date) && !date.isDeadline && date.day >= day.day && getKey(date.value) === getKey(day.value);
  const earlier = findPrecedingMessage(message, chat, ({ kind, dates }) => kind !== 'poll' && dates.some(isSameDay));
  return earlier ? earlier.dates.findLast(isSameDay).day : undefined;
}

/** Reads "the flight is on the 23rd" as the first or last day of a trip. */
function findDateOfTrip({ day, keyword }, openEvents) {
  if (day.kind !== 'dayOfMonth' || !isTransport(keyword)) return undefined;
  return openEvents
    .flatMap(({ date, endDate }) => (endDate ? [date, endDate] : []))
    .find((date) => getDateFields(date).day === getDateFields(day.value).day);
}

/** Returns the date of the holiday under discussion, or else of the first other event of `openEvents`. */
function findReferenceDate({ message, keyword, chat }, openEvents) {
  const event = keyword && openEvents.find((other) => other.date && other.keyword?.concept !== keyword.concept);
  const isHoliday = ({ kind }) => kind === 'holiday';
  const earlier = findPrecedingMessage(message, chat, ({ dates }) => dates.some(isHoliday));
  return earlier ? earlier.dates.findLast(isHoliday).day : event?.date;
}

/** Reads "the day before at 4" and "at 3 on the day". Returns a DateMatch, or null. */
function findAdjacentDay(mention, openEvents) {
  const { anchor, time } = mention;
  const direction = findPhrase(anchor.tokens, ADJACENT_DAYS);
  if (!direction) return null;
  // "The day" is that of the occasion that the group prepares for.
  const events =
    direction.label === 'same' ? openEvents.filter(({ keyword }) => keyword?.category === 'occasion') : openEvents;
  const referenceDate = findReferenceDate(mention, events);
  if (!referenceDate) return null;
  const day = addDays(referenceDate, DAY_OFFSETS[direction.label]);
  return { ...time, value: day, day, dayNumber: parseDayNumber(day), endValue: null, kind: 'calendar' };
}

/** Sets the fields of `mention` that depend on the other events: `day`, `date` and `isTripTransport`. */
export function resolveDayInContext(mention, openEvents) {
  if (mention.time) mention.day ??= findAdjacentDay(mention, openEvents);
  const { day } = mention;
  if (!day) return;
  mention.date = day.day;
  if (day.kind !== 'weekday' && day.kind !== 'dayOfMonth') return;
  const tripDate = findDateOfTrip(mention, openEvents);
  mention.date =
    findDateBesideEvent(mention, openEvents) ?? findDateInConversation(mention) ?? tripDate ?? mention.date;
  mention.isTripTransport = tripDate !== undefined;
}
