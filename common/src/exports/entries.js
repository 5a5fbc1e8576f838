import { createSentAtParser } from './header-time.js';
import { createHeader, sliceLines } from './headers.js';

/** One `split` is faster than a match for each line, but cannot yield, so it gets one chunk at a time. */
const MIN_CHUNK_LENGTH = 16 * 1024;

/** Calls `visitEntry(sentAt, senderLabel, rawBody, hasHeaderLikeLine)` for each message or notice. */
export async function forEachEntry(text, { format, parseDate, scheduler }, visitEntry) {
  const { splitPattern, groupCount, lineBreak } = format;
  const usesCrlf = text.includes('\r\n');
  const parseSentAt = createSentAtParser(format, parseDate);
  let entrySentAt = '';
  let senderLabel = '';
  let body = '';
  let endsWithCr = false;
  let hasHeaderLikeLine = false;

  function appendToBody(fragment) {
    body += fragment;
    // Reading `body` itself would copy it after each append.
    if (usesCrlf && fragment) endsWithCr = fragment[fragment.length - 1] === '\r';
  }

  function readHeader(header) {
    const sentAt = parseSentAt(header);
    // iOS ends a message with CRLF and breaks lines inside it with LF, so an older header after LF was pasted.
    if (!sentAt || (usesCrlf && !endsWithCr && sentAt < entrySentAt)) {
      appendToBody(lineBreak + header.text);
      return;
    }
    if (entrySentAt) visitEntry(entrySentAt, senderLabel, body, hasHeaderLikeLine);
    entrySentAt = sentAt;
    senderLabel = header.senderLabel;
    body = '';
    endsWithCr = false;
    hasHeaderLikeLine = false;
  }

  function readChunk(chunk) {
    const parts = chunk.split(splitPattern);
    appendToBody(parts[0]);
    for (let index = 1; index < parts.length; index += groupCount + 1) {
      if (parts[index] === undefined) {
        hasHeaderLikeLine = true;
        appendToBody(lineBreak);
      } else {
        readHeader(createHeader(parts, index, format));
      }
      appendToBody(parts[index + groupCount]);
    }
  }

  await scheduler.runSteps(text.length, (offset) => {
    const breakOffset = text.indexOf(lineBreak, offset + MIN_CHUNK_LENGTH);
    const endOffset = breakOffset === -1 ? text.length : breakOffset;
    readChunk(sliceLines(text, offset, endOffset, format));
    return endOffset;
  });
  if (entrySentAt) visitEntry(entrySentAt, senderLabel, body, hasHeaderLikeLine);
}
