import { isolateText, joinDetails } from '../../i18n/bidi';
import { hasTime, parseWallClock } from '../../lib/wall-clock';
import { getDayOffset } from './item-dates';

export function formatSpaceLabel(space) {
  return `${space.emoji} ${isolateText(space.name)}`;
}

/** Returns the line under an item's title, or '' when its type has none. */
export function formatItemCaption(item, { t, formatters, now }) {
  if (item.type === 'event') {
    const schedule = item.startAt ? formatSchedule(item, formatters, now) : t('items:dateUnclear');
    return joinDetails([schedule, item.place && isolateText(item.place)]);
  }
  if (item.type === 'question') {
    const askedAt = formatters.formatDaysAgo(item.askedAt ?? item.sentAt);
    return joinDetails([item.askedBy && isolateText(item.askedBy), askedAt]);
  }
  if (item.type === 'todo') return '';

  const { poll, sentAt, sourceRefs } = item;
  return joinDetails([
    poll && t('items:poll', { voteCount: poll.voteCount, count: poll.totalVoteCount }),
    item.type === 'topic' && t('common:messageCount', { count: sourceRefs.length }),
    formatters.formatRelativeDay(sentAt),
  ]);
}

/** The row's date tile shows the day of the month, so a single-day event needs only its weekday and time. */
function formatSchedule({ startAt, endAt }, formatters, now) {
  const isMultiDay = endAt !== null && getDayOffset(endAt, parseWallClock(startAt)) > 0;
  if (isMultiDay) {
    return joinDetails([formatters.formatPeriod(startAt, endAt), hasTime(startAt) && formatters.formatTime(startAt)]);
  }
  const isWithinOneDay = Math.abs(getDayOffset(startAt, now)) <= 1;
  const day = isWithinOneDay ? formatters.formatRelativeDay(startAt) : formatters.formatWeekday(startAt);
  return hasTime(startAt) ? `${day} ${formatters.formatTimeRange(startAt, endAt)}` : day;
}
