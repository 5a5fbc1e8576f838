import { extractEvents } from '../../src/summarizer/events/index.js';
import { analyzeChat } from '../../src/summarizer/text/analyze-chat.js';
import { buildMessages } from './messages.js';

/** A Tuesday. */
const FIRST_SENT_AT = new Date('2026-11-03T10:00:00Z');

/** Returns the events of a chat. A line is as for `buildMessages`, or `[sender, text, sentAt]` on a later day. */
export function extractEventsFrom(lines, options) {
  const messages = buildMessages(lines, FIRST_SENT_AT).map((message) => {
    const line = lines[message.index];
    return Array.isArray(line) && line[2] ? { ...message, sentAt: line[2] } : message;
  });
  return extractEvents(analyzeChat(messages, 'auto', options));
}

export const listStartTimes = (events) => events.map((event) => event.startAt);
