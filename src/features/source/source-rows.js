import { isSameDay } from 'date-fns/isSameDay';

import { isExpired } from '../../lib/expiry';
import { parseWallClock } from '../../lib/wall-clock';

/**
 * Returns list rows for messages in index order: a "gap" row counts the omitted messages between two of them, and a
 * "day" row precedes the first message of each day.
 */
export function buildSourceRows(messages) {
  return messages.flatMap((message, arrayIndex) => {
    const previousMessage = messages[arrayIndex - 1];
    const omittedCount = previousMessage ? message.index - previousMessage.index - 1 : 0;
    const rows = [];
    if (omittedCount > 0) rows.push({ kind: 'gap', key: `gap:${message.index}`, count: omittedCount });
    if (!previousMessage || !isSameDay(parseWallClock(previousMessage.sentAt), parseWallClock(message.sentAt))) {
      rows.push({ kind: 'day', key: `day:${message.index}`, sentAt: message.sentAt });
    }
    return [...rows, { kind: 'message', key: `message:${message.index}`, message }];
  });
}

/**
 * Selects the transcript's messages when they are loaded and unexpired, and the item's stored excerpts when they
 * cannot be loaded. Returns null while the request is pending.
 *
 * @returns {{ messages: object[], fallbackReason: null | 'expired' | 'offline' | 'failed' } | null}
 */
export function selectSourceMessages({ item, chat, source, error, isOnline, now }) {
  const selectExcerpts = (fallbackReason) => ({
    messages: item.excerpts.map((excerpt) => ({ ...excerpt, isCited: true })),
    fallbackReason,
  });
  if (source?.isTranscriptAvailable === false || isExpired(chat.transcriptExpiresAt, now)) {
    return selectExcerpts('expired');
  }
  if (source) return { messages: source.messages, fallbackReason: null };
  if (!isOnline || error?.code === 'offline') return selectExcerpts('offline');
  return error ? selectExcerpts('failed') : null;
}
