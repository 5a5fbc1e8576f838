// Builds messages in WhatsApp's markup. Dates are absolute and people are named, because others read them later.
import { joinDetails } from '../../i18n/bidi';
import { hasTime, removeTime } from '../../lib/wall-clock';
import { buildDigestSections } from '../digest/digest-sections';
import { formatPollResult } from '../items/item-labels';
import { splitQuotes } from '../items/quotes';
import { applyDirection, isolateOpposingText } from './message-direction';

const SECTION_EMOJI = { event: '📅', todo: '📝', decision: '🤝', question: '❓', topic: '💬' };
const INDENT = '    ';

/** @typedef {{ t: Function, formatters: object, direction: 'ltr' | 'rtl' }} ShareContext */

/**
 * Returns the items that the Digest screen shows unfolded, by section.
 * @param {ShareContext} context
 */
export function buildDigestText({ chat, items, now }, context) {
  const { t, formatters, direction } = context;
  const period = formatters.formatPeriod(chat.periodStart, chat.periodEnd);
  const header = [formatHeading(chat.title, direction), applyDirection(t('share:period', { period }), direction)];
  const sections = buildDigestSections(items, now)
    .filter((section) => section.items.length > 0)
    .map((section) => buildSectionLines(section, chat, context));
  const body = sections.length > 0 ? sections : [[t('share:empty')]];
  return [header, ...body].map((lines) => lines.join('\n')).join('\n\n');
}

/** @param {ShareContext} context */
export function buildItemText({ item, chat }, context) {
  const { t, direction } = context;
  const origin = t('share:origin', { title: isolateOpposingText(chat.title, direction) });
  const facts = joinDetails([item.done && t('share:done'), describeItem(item, context)]);
  const bodyLines = [facts, ...buildDetailLines(item, chat, direction)].filter(Boolean);
  const directedLines = bodyLines.map((line) => applyDirection(line, direction));
  return [formatHeading(item.title, direction), ...directedLines, '', origin].join('\n');
}

function buildSectionLines({ key, items }, chat, context) {
  const heading = `${SECTION_EMOJI[key]} *${context.t(`common:itemTypes.${key}`)}*`;
  return [heading, ...items.flatMap((item) => buildEntryLines(item, chat, context))];
}

function buildEntryLines(item, chat, context) {
  const { direction } = context;
  const titleLine = `${getBullet(item)} ${isolateOpposingText(item.title, direction)}`;
  const bodyLines = item.type === 'topic' ? buildDetailLines(item, chat, direction) : [describeItem(item, context)];
  const lines = [titleLine, ...bodyLines.filter(Boolean).map((line) => INDENT + line)];
  return lines.map((line) => applyDirection(line, direction));
}

function formatHeading(text, direction) {
  // The direction mark goes inside the asterisks, since WhatsApp opens bold text only at a word boundary.
  const line = applyDirection(isolateOpposingText(text, direction), direction);
  return text.includes('*') ? line : `*${line}*`;
}

function getBullet(item) {
  if (item.type === 'todo') return item.done ? '✅' : '⬜';
  return item.cancelled ? '❌' : '•';
}

function buildDetailLines(item, { senders }, direction) {
  if (item.detail === item.title) return [];
  const isolate = (text) => isolateOpposingText(text, direction);
  return splitQuotes(item, senders).map(({ speaker, text }) =>
    speaker === null ? isolate(text) : `${isolate(speaker)}: ${isolate(text)}`,
  );
}

function describeItem(item, context) {
  const { t, formatters, direction } = context;
  const isolate = (text) => text && isolateOpposingText(text, direction);
  switch (item.type) {
    case 'event':
      return joinDetails([item.cancelled && t('items:cancelled'), formatEventTime(item, context), isolate(item.place)]);
    case 'todo':
      return joinDetails([isolate(getAssigneeName(item, t)), item.dueAt && formatDayTime(item.dueAt, context)]);
    case 'decision':
      return item.poll && formatPollResult(item.poll, t);
    case 'question':
      return joinDetails([isolate(item.askedBy), item.askedAt && formatters.formatDate(item.askedAt)]);
    default:
      return null;
  }
}

function getAssigneeName({ assignee, assignedToAll, done }, t) {
  if (assignedToAll) return t('items:assignees.everyone');
  return assignee ?? (done ? null : t('items:assignees.nobody'));
}

function formatEventTime({ startAt, endAt }, context) {
  const { t, formatters } = context;
  if (!startAt) return t('items:dateUnclear');
  if (endAt && removeTime(endAt) !== removeTime(startAt)) {
    return `${formatDayTime(startAt, context)} – ${formatDayTime(endAt, context)}`;
  }
  if (!endAt || !hasTime(startAt) || !hasTime(endAt)) return formatDayTime(startAt, context);
  const times = { start: formatDayTime(startAt, context), end: formatters.formatTime(endAt) };
  return t('share:timeRange', times);
}

function formatDayTime(wallClock, { t, formatters }) {
  const day = formatters.formatDay(wallClock);
  return hasTime(wallClock) ? t('share:dayAndTime', { day, time: formatters.formatTime(wallClock) }) : day;
}
