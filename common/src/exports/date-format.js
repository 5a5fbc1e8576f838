import { detectFieldOrder, parseHeaderDate } from './header-date.js';
import { createHeader, MAX_HEADER_LENGTH, sliceLines } from './headers.js';

const SAMPLE_COUNT = 50;
const HEBREW_LETTER = /[א-ת]/;

/**
 * Decides how the file's header dates are read. `parseDate` returns null for a date that no real header can have.
 * Without other evidence, the reading that ends closer to `nearbySentAt` wins.
 *
 * @returns {Promise<{ dateOrder: 'dayFirst' | 'monthFirst', parseDate: (dateText: string) => string | null }>}
 */
export async function detectDateFormat(text, { format, latestSentAt, nearbySentAt = latestSentAt, scheduler }) {
  const headers = await sampleHeaders(text, format, scheduler);
  const dateTexts = headers.map((header) => header.dateText);
  const suggestsDayFirst = headers.some(
    (header) => header.dateText.includes('.') || HEBREW_LETTER.test(header.trailingPeriod),
  );
  const fieldOrder = detectFieldOrder([...new Set(dateTexts)], { latestSentAt, nearbySentAt, suggestsDayFirst });

  // A future date before the end of the file was typed by a member. At the end, a clock may be wrong instead.
  const endsInPast = parseHeaderDate(dateTexts[dateTexts.length - 1], fieldOrder) <= latestSentAt;
  function parseDate(dateText) {
    const date = parseHeaderDate(dateText, fieldOrder);
    return endsInPast && date > latestSentAt ? null : date;
  }
  return { dateOrder: fieldOrder === 'dayFirst' ? 'dayFirst' : 'monthFirst', parseDate };
}

/** Returns a header for each day found at evenly spaced offsets, and for every day of the last interval. */
async function sampleHeaders(text, format, scheduler) {
  const intervalLength = Math.floor(text.length / SAMPLE_COUNT);
  const lastIntervalOffset = text.length - intervalLength;
  const headers = [];
  await scheduler.runSteps(text.length, (offset) => {
    // Successive slices overlap, so a header that crosses the end of one is whole in the next.
    const match = format.pattern.exec(sliceLines(text, offset, offset + 2 * MAX_HEADER_LENGTH, format));
    if (!match) return offset + MAX_HEADER_LENGTH;
    const header = createHeader(match, 1, format);
    if (header.dateText !== headers[headers.length - 1]?.dateText) headers.push(header);
    const headerOffset = offset + match.index;
    return Math.max(headerOffset + header.text.length, Math.min(headerOffset + intervalLength, lastIntervalOffset));
  });
  return headers;
}
