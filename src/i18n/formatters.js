import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { hasTime } from '../lib/wall-clock';
import { isolateText } from './bidi';
import { getLanguageDirection } from './languages';

const DAYS_PER_WEEK = 7;
/** Beyond this distance from today, a day and month alone are ambiguous. */
export const MAX_YEARLESS_DAY_OFFSET = 270;
const ADJACENT_DAY_NAMES = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** parseISO reads a string without an offset as local time, which is what a wall-clock string needs. */
const toDate = (value) => (typeof value === 'string' ? parseISO(value) : value);

/**
 * Returns the timestamp whose UTC fields equal the local fields of `date`. After the phone changes time zone, Hermes's
 * Date keeps the previous zone while Intl uses the new one, so formatting in the local zone would shift the time.
 */
const getLocalTimeAsUtc = (date) => date.getTime() - date.getTimezoneOffset() * millisecondsInMinute;

/**
 * Returns the date and time formatters. Each date argument is a Date, a wall-clock string or an ISO instant.
 * @param {{ i18n: import('i18next').i18n, localeTag: string, uses24HourClock: boolean, today: Date }} options
 */
export function createFormatters({ i18n, localeTag, uses24HourClock, today }) {
  const getDayOffset = (value) => differenceInCalendarDays(toDate(value), today);
  const absoluteFormatters = createAbsoluteFormatters({ localeTag, uses24HourClock, getDayOffset });
  return {
    ...absoluteFormatters,
    ...createRelativeFormatters({ ...absoluteFormatters, t: i18n.t, getDayOffset }),
    ...createRangeFormatters({ ...absoluteFormatters, direction: getLanguageDirection(i18n.language) }),
  };
}

function createAbsoluteFormatters({ localeTag, uses24HourClock, getDayOffset }) {
  function createFormatter(options) {
    const dateTimeFormat = new Intl.DateTimeFormat(localeTag, { calendar: 'gregory', timeZone: 'UTC', ...options });
    return (value) => dateTimeFormat.format(getLocalTimeAsUtc(toDate(value)));
  }

  function createDateFormatter(options) {
    const formatWithoutYear = createFormatter(options);
    const formatWithYear = createFormatter({ ...options, year: 'numeric' });
    return (value) =>
      Math.abs(getDayOffset(value)) > MAX_YEARLESS_DAY_OFFSET ? formatWithYear(value) : formatWithoutYear(value);
  }

  const hourOptions = uses24HourClock ? { hour: '2-digit', hourCycle: 'h23' } : { hour: 'numeric', hourCycle: 'h12' };
  return {
    formatTime: createFormatter({ ...hourOptions, minute: '2-digit' }),
    formatDate: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatDay: createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatLongDay: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatWeekday: createFormatter({ weekday: 'short' }),
    formatLongWeekday: createFormatter({ weekday: 'long' }),
    formatDayOfMonth: createFormatter({ day: 'numeric' }),
    formatMonth: createFormatter({ month: 'short' }),
  };
}

function createRelativeFormatters({ t, getDayOffset, formatDate, formatDay, formatLongWeekday, formatTime }) {
  function formatRelativeDay(value, { isMidSentence = false } = {}) {
    const dayOffset = getDayOffset(value);
    const dayName = ADJACENT_DAY_NAMES[dayOffset];
    if (dayName) return isMidSentence ? t(`common:daysMidSentence.${dayName}`) : t(`common:days.${dayName}`);
    return dayOffset > 0 && dayOffset < DAYS_PER_WEEK ? formatLongWeekday(value) : formatDay(value);
  }

  function formatRelativeDayTime(value, options) {
    const day = formatRelativeDay(value, options);
    const isDateOnly = typeof value === 'string' && !hasTime(value);
    return isDateOnly ? day : t('common:dayAndTime', { day, time: formatTime(value) });
  }

  function formatDaysAgo(value, { isMidSentence = false } = {}) {
    // A server clock that is slightly ahead must not produce "tomorrow".
    const dayCount = Math.max(-getDayOffset(value), 0);
    if (dayCount === 0) return t('common:daysMidSentence.today');
    if (dayCount < DAYS_PER_WEEK) return t('common:daysAgo', { count: dayCount });
    return isMidSentence ? t('common:dateMidSentence', { date: formatDate(value) }) : formatDate(value);
  }

  function formatExpiry(value) {
    const dayCount = getDayOffset(value);
    return dayCount > 0 ? t('common:expiresInDays', { count: dayCount }) : t('common:expiresToday');
  }

  return { formatRelativeDay, formatRelativeDayTime, formatDaysAgo, formatExpiry };
}

function createRangeFormatters({ direction, formatDate, formatTime }) {
  return {
    /** `end` is null or a wall-clock string, and is omitted unless it has a time. */
    formatTimeRange(start, end) {
      return end && hasTime(end)
        ? isolateText(`${formatTime(start)}–${formatTime(end)}`, direction)
        : formatTime(start);
    },
    formatPeriod(start, end) {
      const isSingleDay = differenceInCalendarDays(toDate(start), toDate(end)) === 0;
      return isSingleDay ? formatDate(start) : `${formatDate(start)} – ${formatDate(end)}`;
    },
  };
}
