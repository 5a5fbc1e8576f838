// "Friday" and "the 23rd" usually mean the next such day, but not while the group is planning a later one.
import { countDaysBetween, getDate, getDateFields, getWeekday } from '../dates/wall-clock.js';
import { listPrecedingMessages } from './conversation.js';
import { isExplicitDay } from './passages.js';
import { resolveNear } from './schedule.js';

/** On a longer trip nearly every weekday occurs, so a weekday is no sign that the trip is meant. */
const MAX_SHORT_TRIP_DAYS = 4;

function findDateInConversation({ day, message }, chat) {
  const getKey = day.kind === 'weekday' ? getWeekday : (value) => getDateFields(value).day;
  return listPrecedingMessages(message, chat)
    .flatMap(({ dates }) => dates.filter(isExplicitDay))
    .map(({ value }) => getDate(value))
    .findLast((date) => date >= getDate(day.value) && getKey(date) === getKey(day.value));
}

/** Returns the event of several days that holds most of the group's dated plans, as in a chat about one trip. */
function findTrip(openEvents) {
  const datedEvents = openEvents.filter(
    ({ date, sources }) => date && sources.some(({ day }) => day?.kind === 'calendar'),
  );
  const countWithin = (trip) => datedEvents.filter(({ date }) => date >= trip.date && date <= trip.endDate).length;
  return datedEvents.find((trip) => trip.endDate && 2 * countWithin(trip) > datedEvents.length);
}

function findDateInTrip({ day }, openEvents) {
  const trip = findTrip(openEvents);
  if (!trip || trip.keyword?.category === 'disruption') return undefined;
  if (day.kind === 'weekday' && countDaysBetween(trip.date, trip.endDate) > MAX_SHORT_TRIP_DAYS) return undefined;
  const dates = [trip.date, trip.endDate].map((tripDate) => resolveNear({ day, date: getDate(day.value) }, tripDate));
  return dates.find((date) => date >= trip.date && date <= trip.endDate);
}

/** Returns the date that the day of `mention` stands for, or null if it has no day. */
export function resolveDateInContext(mention, chat, openEvents) {
  const { day } = mention;
  if (!day) return null;
  if (day.kind !== 'weekday' && day.kind !== 'dayOfMonth') return getDate(day.value);
  return findDateInConversation(mention, chat) ?? findDateInTrip(mention, openEvents) ?? getDate(day.value);
}
