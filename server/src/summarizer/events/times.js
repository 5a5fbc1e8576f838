// Chooses the time at which an event starts among the several that an announcement may give.
import * as en from '../languages/en/event-times.js';
import * as he from '../languages/he/event-times.js';
import { findBest } from '../text/collections.js';
import { sumWeights } from '../text/weighted-sum.js';
import { compileBilingualPhrases, findPhrases } from '../text/phrases.js';
import { findClauseOf, isInClauses } from './clauses.js';
import { hasChangeCue, indicatesChange, isConclusion } from './cues.js';
import { hasTime, isStartDate } from './days.js';
import { isDailyHours } from './kinds.js';

const DATE_ROLES = compileBilingualPhrases(en.DATE_ROLES, he.DATE_ROLES);
/** How many tokens can lie between a date and the words that give its role: "back at school by 3". */
const MAX_ROLE_DISTANCE = 2;

const TIME_WEIGHTS = {
  role: { start: 2, arrival: -2, end: -4, return: -4 },
  isWithDay: 1.5,
  isConclusion: 1,
  isNew: 1,
};

/** Returns the key of DATE_ROLES that the words beside `date` give it, or null. */
export function findDateRole(date, message) {
  const { tokens } = findClauseOf(date, message);
  const matches = findPhrases(tokens, DATE_ROLES);
  if (matches.length === 0) return null;
  const start = tokens.findIndex(({ endOffset }) => endOffset > date.startOffset);
  const end = tokens.findLastIndex(({ startOffset }) => startOffset < date.endOffset) + 1;
  // In "10am kick off" the role follows the time, but in "Saturday 9 kick off 10" it belongs to the next one.
  const following = matches.find((match) => match.start === end && !tokens[match.end]?.date);
  const preceding = matches.findLast((match) => match.start <= start && start - match.end <= MAX_ROLE_DISTANCE);
  return (following ?? preceding)?.label ?? null;
}

export const isEndRole = (role) => role === 'end' || role === 'return';

/** Returns the deadline among `dates` that is the time of an event, or null: "be at school by 8.15", "לומדים עד 12". */
function findEventDeadline({ dates, keywords, anchor: { message } }) {
  const isEndOfDay = (date) => keywords.some((keyword) => isDailyHours(keyword) && keyword.clause.dates.includes(date));
  const isArrival = (date) => date.isDeadline && !date.hasDay && findDateRole(date, message) === 'arrival';
  return dates.find((date) => hasTime(date) && (isArrival(date) || isEndOfDay(date))) ?? null;
}

function rateTime(time, { day, bareHour, passageCues, anchor: { message } }) {
  const clause = findClauseOf(time, message);
  return sumWeights(TIME_WEIGHTS, {
    role: findDateRole(time, message),
    isWithDay: time === day,
    isConclusion: isConclusion(clause),
    isNew: (time === bareHour && !day) || (indicatesChange(passageCues) && hasChangeCue(clause.tokens)),
  });
}

/** Returns the DateMatch with the start time of a Passage, as the second of "doors 6:30, show at 7", or null. */
export function selectTime(passage) {
  const { dates, day, bareHour, foreignClauses, anchor } = passage;
  if (!dates.some(hasTime)) return bareHour;
  const times = dates.filter(
    (date) => hasTime(date) && isStartDate(date, anchor.message) && !isInClauses(date, foreignClauses),
  );
  if (bareHour) times.push(bareHour);
  if (times.length > 1) return findBest(times, (time) => rateTime(time, passage), -Infinity);
  return times.length > 0 ? times[0] : day && findEventDeadline(passage);
}
