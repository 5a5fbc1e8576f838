import { DIGIT, parseDigits } from './digits.js';

const HOURS_PER_DAY = 24;
const HOURS_PER_PERIOD = 12;
const TWO_DIGIT_STRINGS = Array.from({ length: 60 }, (_, value) => String(value).padStart(2, '0'));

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
const TIME_FIELDS = new RegExp(`^(.*?)(${DIGIT}+)[:.](${DIGIT}+)(?:[:.](${DIGIT}+))?(.*)$`);

/** Converts the time of a header to `HH:mm:ss`. Returns null for an impossible time or an unknown day period. */
export function parseHeaderTime(timeText) {
  const [, leadingMarker, hourText, minuteText, secondText = '0', trailingMarker] = TIME_FIELDS.exec(timeText);
  const hour = resolveHour(parseDigits(hourText), leadingMarker + trailingMarker);
  const minute = TWO_DIGIT_STRINGS[parseDigits(minuteText)];
  const second = TWO_DIGIT_STRINGS[parseDigits(secondText)];
  return hour !== null && minute && second ? `${TWO_DIGIT_STRINGS[hour]}:${minute}:${second}` : null;
}

function resolveHour(hour, marker) {
  if (hour >= HOURS_PER_DAY) return null;
  if (!marker) return hour;
  const startHour = START_HOUR_BY_MARKER.get(marker.replace(MARKER_PUNCTUATION, '').toLowerCase());
  if (startHour === undefined) return null;
  if (hour > HOURS_PER_PERIOD) return hour;
  const hoursSinceStart = (hour - startHour + HOURS_PER_DAY) % HOURS_PER_PERIOD;
  return (startHour + hoursSinceStart) % HOURS_PER_DAY;
}
