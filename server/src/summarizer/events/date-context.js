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
import { listPrecedingMessages } from './conversation.js';
import { isExplicitDay } from './days.js';

const ADJACENT_DAYS = compileBilingualPhrases(en.ADJACENT_DAYS, he.ADJACENT_DAYS);
const WEEKDAY_DIRECTIONS = compileBilingualPhrases(en.WEEKDAY_DIRECTIONS, he.WEEKDAY_DIRECTIONS);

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

/** Reads "rehearsal the day before at 4" against the event that was mentioned last. */
function findAdjacentDay({ anchor, keyword, time }, openEvents) {
  const direction = keyword && time && findPhrase(anchor.tokens, ADJACENT_DAYS);
  const event = direction && openEvents.find((other) => other.date && other.keyword?.concept !== keyword.concept);
  if (!event) return { day: null, date: null };
  const date = addDays(event.date, direction.label === 'before' ? -1 : 1);
  return { day: { ...time, value: date, endValue: null, kind: 'calendar' }, date };
}

/** Returns `{ day, date }`: the DateMatch for the day of `mention` and the date that it stands for, or nulls. */
export function resolveDayInContext(mention, chat, openEvents) {
  const { day } = mention;
  if (!day) return findAdjacentDay(mention, openEvents);
  const nextDate = getDate(day.value);
  if (day.kind !== 'weekday' && day.kind !== 'dayOfMonth') return { day, date: nextDate };
  const date = findDateBesideEvent(mention, openEvents) ?? findDateInConversation(mention, chat);
  return { day, date: date ?? nextDate };
}
