import { MAX_MESSAGE_AGE_DAYS, MAX_MESSAGE_COUNT } from '../limits.js';
import { ExportError } from './export-error.js';

const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

/**
 * Keeps the last MAX_MESSAGE_COUNT messages of the last MAX_MESSAGE_AGE_DAYS days, in file order and indexed from 0.
 * `now` is a wall-clock string. `isTruncated` is true only when the count limit removed messages.
 */
export function selectRecentMessages(messages, now) {
  const cutoff = subtractDays(now, MAX_MESSAGE_AGE_DAYS);
  const recentMessages = messages.filter((message) => message.sentAt >= cutoff);
  if (recentMessages.length === 0) {
    throw new ExportError('no_recent_messages', `none of ${messages.length} messages has sentAt >= ${cutoff}`);
  }
  return {
    messages: recentMessages.slice(-MAX_MESSAGE_COUNT).map((message, index) => ({ ...message, index })),
    isTruncated: recentMessages.length > MAX_MESSAGE_COUNT,
  };
}

function subtractDays(wallClock, dayCount) {
  const date = new Date(`${wallClock.slice(0, ISO_DATE_LENGTH)}T00:00:00Z`);
  date.setUTCDate(date.getUTCDate() - dayCount);
  return date.toISOString().slice(0, ISO_DATE_LENGTH) + wallClock.slice(ISO_DATE_LENGTH);
}
