import { summarize } from '../../src/summarizer/index.js';
import { buildMessages } from './messages.js';

const FIRST_DAY = { year: 2026, monthIndex: 10, day: 2, hour: 9 };

/** Summarizes a chat and returns its items of `type`. Each of `days` is a list of `[sender, text]` a minute apart. */
export function extractItems(type, ...days) {
  const { year, monthIndex, day, hour } = FIRST_DAY;
  const messages = days
    .flatMap((lines, dayIndex) => buildMessages(lines, new Date(Date.UTC(year, monthIndex, day + dayIndex, hour))))
    .map((message, index) => ({ ...message, index }));
  return summarize(messages, 'auto').filter((item) => item.type === type);
}

export function extractTitles(type, ...days) {
  return extractItems(type, ...days).map((item) => item.title);
}
