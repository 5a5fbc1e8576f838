import { summarize } from '../../src/summarizer/index.js';
import { buildMessages } from './messages.js';

/** A Tuesday. */
const FIRST_SENT_AT = new Date('2026-11-03T10:00:00Z');

/** Returns the to-dos of a chat. A line is `[sender, text]`, or `[sender, text, sentAt]` for one on a later day. */
export function extractTodosFrom(lines) {
  const messages = buildMessages(lines, FIRST_SENT_AT).map((message) => ({
    ...message,
    sentAt: lines[message.index][2] ?? message.sentAt,
  }));
  return summarize(messages, 'auto').filter((item) => item.type === 'todo');
}

export const listAssignments = (todos) => todos.map(({ title, assignee }) => [title, assignee]);
