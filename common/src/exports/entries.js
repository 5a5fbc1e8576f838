import { parseHeaderTime } from './header-time.js';
import { matchHeader } from './headers.js';

/** Calls `visitEntry(sentAt, content)` for each message or notice. `content` is the raw text after its header. */
export async function forEachEntry(text, { format, parseDate, scheduler }, visitEntry) {
  const usesCrlf = text.includes('\r\n');
  let entrySentAt = '';
  let contentOffset = 0;

  await scheduler.forEachLine(text, (offset) => {
    const header = matchHeader(text, offset, format);
    const date = header && parseDate(header.dateText);
    const time = date && parseHeaderTime(header);
    if (!time) return offset;
    const sentAt = date + time;
    // iOS ends a message with CRLF and breaks lines inside it with LF, so an older header after LF was pasted.
    if (usesCrlf && text[offset - 2] !== '\r' && sentAt < entrySentAt) return offset;

    if (entrySentAt) visitEntry(entrySentAt, text.slice(contentOffset, offset));
    entrySentAt = sentAt;
    contentOffset = offset + header.text.length;
    return contentOffset;
  });
  if (entrySentAt) visitEntry(entrySentAt, text.slice(contentOffset));
}
