import { convertDigitsToAscii, parseDigits } from '../digits.js';
import { memoizeLast } from './memoize.js';

const HOURS_PER_DAY = 24;
const HOURS_PER_PERIOD = 12;
/** Of the minute or the second, with its separator. */
const FIELD_LENGTH = ':00'.length;
const ISO_FIELD = /^:\d/;

/** Day-period markers without case, dots, quotes or spaces. Each selects the twelve hours from `startHour`. */
const DAY_PERIODS = [
  {
    startHour: 0,
    markers: 'am לפ לפנהצ בבוקר לפנותבוקר ص vorm morgens damanhã damadrugada öö 上午 清晨 凌晨 午前 오전',
  },
  { startHour: 6, markers: 'בצהריים mittags 中午' },
  { startHour: 12, markers: 'pm אח אחהצ אחרהצהריים אחריהצהריים בערב م nachm abends datarde ös 下午 傍晚 午後 오후' },
  { startHour: 18, markers: 'בלילה nachts danoite 晚上' },
];
const START_HOUR_BY_MARKER = new Map(
  DAY_PERIODS.flatMap(({ startHour, markers }) => markers.split(' ').map((marker) => [marker, startHour])),
);
const MARKER_PUNCTUATION = /[\s."'׳״\u200e\u200f]/g;

const getStartHour = memoizeLast((dayPeriod) =>
  START_HOUR_BY_MARKER.get(dayPeriod.replace(MARKER_PUNCTUATION, '').toLowerCase()),
);

const getHourLength = (clock) => clock.length % FIELD_LENGTH;

/**
 * Returns a function from a Header to its `YYYY-MM-DDTHH:mm:ss`, or to null if its date or hour is impossible.
 *
 * @param {import('./header-format.js').HeaderFormat} format
 * @param {(dateText: string) => string | null} parseDate
 */
export function createSentAtParser({ hasIsoClock }, parseDate) {
  const getPrefixes = memoizeLast((dateText) => {
    const date = parseDate(dateText);
    return date && { plain: `${date}T`, padded: `${date}T0` };
  });
  return (header) => {
    const prefixes = getPrefixes(header.dateText);
    const clock = hasIsoClock ? header.clock : convertToIsoClock(header);
    if (!prefixes || !clock) return null;
    const dateTime = (getHourLength(clock) === 1 ? prefixes.padded : prefixes.plain) + clock;
    return clock.length > 2 * FIELD_LENGTH ? dateTime : `${dateTime}:00`;
  };
}

/** Returns `H:mm` or `H:mm:ss` with 24 hours and ASCII digits, or null for an impossible hour. */
function convertToIsoClock(header) {
  const hour = parseHeaderHour(header);
  if (hour === null) return null;
  const fields = header.clock.slice(getHourLength(header.clock));
  return hour + (ISO_FIELD.test(fields) ? fields : convertDigitsToAscii(fields).replaceAll('.', ':'));
}

/** Returns the hour of a Header from 0 to 23, or null for an impossible hour or an unknown day period. */
export function parseHeaderHour({ leadingPeriod, clock, trailingPeriod }) {
  const hour = parseDigits(clock, 0, getHourLength(clock));
  const dayPeriod = trailingPeriod || leadingPeriod;
  if (hour >= HOURS_PER_DAY) return null;
  if (!dayPeriod) return hour;
  const startHour = getStartHour(dayPeriod);
  if (startHour === undefined) return null;
  if (hour > HOURS_PER_PERIOD) return hour;
  const hoursSinceStart = (hour - startHour + HOURS_PER_DAY) % HOURS_PER_PERIOD;
  return (startHour + hoursSinceStart) % HOURS_PER_DAY;
}
