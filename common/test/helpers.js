import { parseExport } from '../src/index.js';

export const NOW = '2027-01-08T12:00:00';
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 300 };

export const LRM = '\u200e';
export const RLM = '\u200f';
export const RLE = '\u202b';
export const PDF = '\u202c';

export function parseLines(lines, fileName) {
  return parseExport(lines.join('\n'), { fileName, now: NOW });
}

/** Returns the given field of each message parsed from `lines`. */
export async function parseField(fieldName, lines) {
  const { messages } = await parseLines(lines);
  return messages.map((message) => message[fieldName]);
}

/** Parses entries given as the text after their headers. */
export async function parseEntries(...contents) {
  const { messages } = await parseLines([...contents, 'Tom: End'].map((content) => `23.11.2026, 9:00 - ${content}`));
  return messages.slice(0, -1).map(({ sender, text }) => ({ sender, text }));
}
