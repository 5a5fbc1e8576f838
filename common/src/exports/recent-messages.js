import { addDaysToDateTime } from '../dates.js';
import { MAX_MESSAGE_AGE_DAYS, MAX_MESSAGE_COUNT } from '../limits.js';
import { ExportError } from './export-error.js';

/**
 * Keeps the last MAX_MESSAGE_COUNT messages of the last MAX_MESSAGE_AGE_DAYS days, in file order and indexed from 0.
 * `now` is a wall-clock string. `isTruncated` is true only when the count limit removed messages.
 */
export function selectRecentMessages(messages, now) {
  const cutoff = addDaysToDateTime(now, -MAX_MESSAGE_AGE_DAYS);
  const recentMessages = messages.filter((message) => message.sentAt >= cutoff);
  if (recentMessages.length === 0) {
    throw new ExportError('no_recent_messages', `none of ${messages.length} messages has sentAt >= ${cutoff}`);
  }
  return {
    messages: recentMessages.slice(-MAX_MESSAGE_COUNT).map((message, index) => ({ ...message, index })),
    isTruncated: recentMessages.length > MAX_MESSAGE_COUNT,
  };
}
