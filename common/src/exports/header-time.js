import { parseDigits } from './digits.js';
import { memoizeLast } from './memoize.js';

const HOURS_PER_DAY = 24;
const HOURS_PER_PERIOD = 12;
const HOUR_FIELDS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => `T${String(hour).padStart(2, '0')}`);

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

/**
 * Converts the time of a header to `THH:mm:ss`. Returns null for an impossible hour or an unknown day period.
 *
 * @param {import('./headers.js').Header} header
 */
export function parseHeaderTime({ hourText, minuteAndSecond, dayPeriod }) {
  const hour = resolveHour(parseDigits(hourText), dayPeriod);
  if (hour === null) return null;
  const time = HOUR_FIELDS[hour] + minuteAndSecond;
  return minuteAndSecond.length === ':mm'.length ? `${time}:00` : time;
}

function resolveHour(hour, dayPeriod) {
  if (hour >= HOURS_PER_DAY) return null;
  if (!dayPeriod) return hour;
  const startHour = getStartHour(dayPeriod);
  if (startHour === undefined) return null;
  if (hour > HOURS_PER_PERIOD) return hour;
  const hoursSinceStart = (hour - startHour + HOURS_PER_DAY) % HOURS_PER_PERIOD;
  return (startHour + hoursSinceStart) % HOURS_PER_DAY;
}
