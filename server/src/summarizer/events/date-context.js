// "Friday" and "the 23rd" usually mean the next such day, but not while the group is planning a later one.
import {
  addDays,
  countDaysBetween,
  getDate,
  getDateFields,
  getWeekday,
  getWeekdayOnOrAfter,
  getWeekdayOnOrBefore,
} from '../dates/wall-clock.js';
import * as en from '../languages/en/event-cues.js';
import * as he from '../languages/he/event-cues.js';
import { compileBilingualPhrases, matchPhraseAt } from '../text/phrases.js';
import { listPrecedingMessages } from './conversation.js';
import { findCues } from './cues.js';
import { isExplicitDay } from './passages.js';
import { resolveNear } from './schedule.js';

/** On a longer trip nearly every weekday occurs, so a weekday is no sign that the trip is meant. */
const MAX_SHORT_TRIP_NIGHTS = 4;
const DEFAULT_TRIP_NIGHTS = 3;
const MIN_TRAVEL_MESSAGE_SHARE = 0.03;

const WEEKDAY_DIRECTIONS = compileBilingualPhrases(en.WEEKDAY_DIRECTIONS, he.WEEKDAY_DIRECTIONS);

/** Tells whether hotels and flights come up often enough for `chat` to be about one journey. */
export function isTravelChat({ messages }) {
  const travelMessages = messages.filter(({ tokens }) => findCues(tokens).has('travel'));
  return travelMessages.length >= MIN_TRAVEL_MESSAGE_SHARE * messages.length;
}

/** Reads "the Friday before" and "שבת שאחרי" against the event that was mentioned last. */
function findDateBesideEvent({ day, anchor }, openEvents) {
  const { tokens } = anchor.clauses.find((clause) => clause.dates.includes(day));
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

function findDateInTrip({ day }, openEvents) {
  const isJourney = ({ date, sources }) => date && sources.some(({ passageCues }) => passageCues.has('travel'));
  const trip = openEvents.find(({ endDate }) => endDate) ?? openEvents.findLast(isJourney);
  if (!trip) return undefined;
  const endDate = trip.endDate ?? addDays(trip.date, DEFAULT_TRIP_NIGHTS);
  if (day.kind === 'weekday' && countDaysBetween(trip.date, endDate) > MAX_SHORT_TRIP_NIGHTS) return undefined;
  const dates = [trip.date, endDate].map((tripDate) => resolveNear({ day, date: getDate(day.value) }, tripDate));
  return dates.find((date) => date >= trip.date && date <= endDate);
}

/** Returns the date that the day of `mention` stands for, or null if it has no day. */
export function resolveDateInContext(mention, { chat, openEvents, isAboutTravel }) {
  const { day } = mention;
  if (!day) return null;
  const nextDate = getDate(day.value);
  if (day.kind !== 'weekday' && day.kind !== 'dayOfMonth') return nextDate;
  const date = findDateBesideEvent(mention, openEvents) ?? findDateInConversation(mention, chat);
  return date ?? (isAboutTravel ? findDateInTrip(mention, openEvents) : undefined) ?? nextDate;
}
