import { isolateText, joinDetails } from '../../i18n/bidi';
import { MAX_YEARLESS_DAY_OFFSET } from '../../i18n/formatters';
import { hasTime, parseWallClock } from '../../lib/wall-clock';
import { getDayOffset } from './item-dates';

/** `sentenceDirection` is needed only when more text follows the label. */
export function formatSpaceLabel(space, sentenceDirection) {
  return `${space.emoji} ${isolateText(space.name, sentenceDirection)}`;
}

/** Returns the line under an item's title, or '' when its type has none. */
export function formatItemCaption(item, { t, formatters, now, hasDateTile }) {
  if (item.type === 'event') {
    const schedule = item.startAt ? formatSchedule(item, { formatters, now, hasDateTile }) : t('items:dateUnclear');
    return joinDetails([schedule, item.place && isolateText(item.place)]);
  }
  if (item.type === 'question') {
    const askedAt = formatters.formatDaysAgo(item.askedAt ?? item.sentAt);
    return joinDetails([item.askedBy && isolateText(item.askedBy), askedAt]);
  }
  if (item.type === 'todo') return '';

  const participation = formatParticipation(item, t);
  const day = formatters.formatRelativeDay(item.sentAt, { isMidSentence: participation !== null });
  return joinDetails([participation, day]);
}

export function formatPollResult({ voteCount, totalVoteCount }, t) {
  return t('items:poll', { voteCount, count: totalVoteCount });
}

function formatParticipation({ type, poll, sourceRefs }, t) {
  if (poll) return formatPollResult(poll, t);
  return type === 'topic' ? t('common:messageCount', { count: sourceRefs.length }) : null;
}

function formatSchedule({ startAt, endAt }, { formatters, now, hasDateTile }) {
  const isMultiDay = endAt !== null && getDayOffset(endAt, parseWallClock(startAt)) > 0;
  if (isMultiDay) {
    return joinDetails([formatters.formatPeriod(startAt, endAt), hasTime(startAt) && formatters.formatTime(startAt)]);
  }
  // Beside a date tile the weekday is enough, except for a day that has a name ("Tomorrow") or needs its year.
  const dayDistance = Math.abs(getDayOffset(startAt, now));
  const isWeekdayEnough = hasDateTile && dayDistance > 1 && dayDistance <= MAX_YEARLESS_DAY_OFFSET;
  const day = isWeekdayEnough ? formatters.formatWeekday(startAt) : formatters.formatRelativeDay(startAt);
  return hasTime(startAt) ? `${day} ${formatters.formatTimeRange(startAt, endAt)}` : day;
}
