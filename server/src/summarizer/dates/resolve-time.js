import { BOUNDARY } from './lexemes.js';
import { applyMeridiem, NOON } from './parsers/clock.js';
import { isInSameSentence } from './share.js';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './wall-clock.js';

/** Without other evidence, 12:00 to 7:30 is in the afternoon, and what is later on the dial is in the morning. */
const LATEST_DEFAULT_PM = 7.5 * MINUTES_PER_HOUR;
const LATEST_PM_TODAY = 9 * MINUTES_PER_HOUR;
/** Where 18:30 is the usual spelling, "6:30" is in the morning, although "4:30" is still in the afternoon. */
const EARLIEST_DIGITAL_AM = 6 * MINUTES_PER_HOUR;
const END_OF_NIGHT = 5 * MINUTES_PER_HOUR;

/** The half of the day that each `meridiemHint` implies, and the hours on the dial for which it does. */
const HINT_RULES = {
  am: { meridiem: 'am', minHour: 5, maxHour: 9 },
  pm: { meridiem: 'pm', minHour: 5, maxHour: 9 },
  earlyEvening: { meridiem: 'pm', minHour: 5, maxHour: 8.5 },
  allDay: { meridiem: 'am', minHour: 6.5, maxHour: 9 },
};

/** A trip is often only the subject of a meeting, so `allDay` counts last, and only before `part` in its sentence. */
function findHint(part, { meridiemHint, text }) {
  if (meridiemHint) return meridiemHint;
  for (
    let last = part.last.preceding;
    last !== BOUNDARY && isInSameSentence({ last }, part, text);
    last = last.preceding
  ) {
    if (last.tags.meridiemHint) return last.tags.meridiemHint;
  }
  return undefined;
}

function guessMeridiem(part, date, context) {
  const { conventions, today, minuteOfDay } = context;
  const { time: clock } = part;
  const dialTime = clock.minuteOfDay % NOON;
  if (conventions.usesTwentyFourHourClock && clock.notation === 'colon' && dialTime >= EARLIEST_DIGITAL_AM) return 'am';
  if (date === today && dialTime + MINUTES_PER_HOUR < minuteOfDay && dialTime <= LATEST_PM_TODAY) return 'pm';
  const rule = HINT_RULES[findHint(part, context)];
  const dialHour = dialTime / MINUTES_PER_HOUR;
  if (rule && dialHour >= rule.minHour && dialHour <= rule.maxHour) return rule.meridiem;
  return dialTime <= LATEST_DEFAULT_PM ? 'pm' : 'am';
}

function resolveStart(part, date, context) {
  const { time: clock, dayPart, kind } = part;
  const dialTime = clock.minuteOfDay % NOON;
  const isAfterMidnight =
    dayPart === 'night' && dialTime < END_OF_NIGHT && (clock.isAmbiguous || clock.minuteOfDay < NOON);
  // "Tonight at 2" is tomorrow, but a calendar date is meant as written.
  if (isAfterMidnight) return kind === 'calendar' && dialTime > 0 ? dialTime : MINUTES_PER_DAY + dialTime;
  if (!clock.isAmbiguous) return clock.minuteOfDay;
  if (clock.end && !clock.end.isAmbiguous) return dialTime + NOON < clock.end.minuteOfDay ? dialTime + NOON : dialTime;
  if (dialTime < MINUTES_PER_HOUR) return NOON + dialTime;
  if (dayPart && dayPart !== 'noon') return applyMeridiem(dialTime, dayPart === 'morning' ? 'am' : 'pm');
  return applyMeridiem(dialTime, guessMeridiem(part, date, context));
}

/** Returns the first moment after `start` at which a clock shows `end`. */
function resolveEnd(end, start) {
  const period = end.isAmbiguous ? NOON : MINUTES_PER_DAY;
  let minuteOfDay = end.minuteOfDay % period;
  while (minuteOfDay <= start) minuteOfDay += period;
  return minuteOfDay;
}

/**
 * Returns `{ start, end }` of the `time` of `part`, in minutes after the start of `date`. `end` is null except for
 * a range. `date` is null if the text names no day.
 */
export function resolveTime(part, date, context) {
  const { time } = part;
  const start = resolveStart(part, date, context);
  // "Friday at midnight" stays on Friday, as a deadline must.
  return { start: start === MINUTES_PER_DAY ? start - 1 : start, end: time.end ? resolveEnd(time.end, start) : null };
}
