import { addDays } from './calendar.js';
import { detectFieldOrder, parseHeaderDate } from './header-date.js';
import { findHeaders } from './headers.js';
import { memoize } from './memoize.js';

/** The exporting phone can be in a time zone ahead of the importing one. */
const MAX_CLOCK_SKEW_DAYS = 1;
const HEBREW_LETTER = /[א-ת]/;

/**
 * Splits an export into entries, each a message or a notice. `content` is the raw text after the entry's header.
 *
 * @returns {Promise<{ dateOrder: 'dayFirst' | 'monthFirst', entries: { sentAt: string, content: string }[] }>}
 */
export async function splitEntries(text, now, scheduler) {
  const headers = await findHeaders(text, scheduler);
  if (headers.length === 0) return { dateOrder: 'dayFirst', entries: [] };

  const dateTexts = new Set();
  await scheduler.forEach(headers, (header) => dateTexts.add(header.dateText));
  const latestSentAt = addDays(now, MAX_CLOCK_SKEW_DAYS);
  const suggestsDayFirst = hasDayFirstConvention(headers[0], text);
  const fieldOrder = detectFieldOrder([...dateTexts], { latestSentAt, suggestsDayFirst });

  const entries = await buildEntries(text, headers, { fieldOrder, latestSentAt, scheduler });
  return { dateOrder: fieldOrder === 'dayFirst' ? 'dayFirst' : 'monthFirst', entries };
}

function hasDayFirstConvention(header, text) {
  return header.dateText.includes('.') || HEBREW_LETTER.test(text.slice(header.startOffset, header.endOffset));
}

async function buildEntries(text, headers, { fieldOrder, latestSentAt, scheduler }) {
  const parseDate = memoize((dateText) => parseHeaderDate(dateText, fieldOrder));
  const endsInPast = parseDate(headers[headers.length - 1].dateText) <= latestSentAt;
  const usesCrlf = text.includes('\r\n');
  const entries = [];
  let entry = null;
  let contentOffset = 0;

  await scheduler.forEach(headers, (header) => {
    const date = parseDate(header.dateText);
    // A line with an impossible date, or with a future date before the end of the file, was typed by a member.
    if (!date || (endsInPast && date > latestSentAt)) return;
    const sentAt = `${date}T${header.time}`;
    // iOS ends a message with CRLF and breaks lines inside it with LF, so an older header after LF was pasted.
    if (entry && usesCrlf && text[header.startOffset - 2] !== '\r' && sentAt < entry.sentAt) return;

    if (entry) entry.content = text.slice(contentOffset, header.startOffset);
    entry = { sentAt, content: '' };
    entries.push(entry);
    contentOffset = header.endOffset;
  });
  if (entry) entry.content = text.slice(contentOffset);
  return entries;
}
