import { findHeaderLines, isSameFormat } from './header-format.js';
import { isEncryptionNotice } from './notices.js';

/**
 * The end of an entry's body, from a header whose format is not the file's. It is another export, or message text.
 *
 * @typedef {object} EmbeddedRun
 * @property {string} text Starts with a line break.
 * @property {import('./header-format.js').HeaderFormat} format
 * @property {boolean} startsFile It starts as an export's file does: with a byte order mark or the encryption notice.
 * @property {boolean} continuesPaste The body itself starts with a header of this format, on its sender's line.
 * @property {boolean} endsIosFile It ends the file with CRLF, as an iOS export does and the entries before it do not.
 * @property {string} previousSentAt Of the entry that contains the run.
 * @property {string | null} nextSentAt Of the following entry; null at the end of the file.
 */

const BYTE_ORDER_MARK = '\ufeff';

/** Returns the run that starts a file, or else the first run of `body`, or null. */
function findRun(body, fileFormat) {
  let firstRun = null;
  let pasteFormat = null;
  for (const { offset, format, content } of findHeaderLines(body)) {
    if (offset === 0) pasteFormat = format;
    if (offset === 0 || isSameFormat(format, fileFormat)) continue;
    const startsFile = body[offset] === BYTE_ORDER_MARK || isEncryptionNotice(content);
    const continuesPaste = pasteFormat !== null && isSameFormat(format, pasteFormat);
    const run = { text: body.slice(offset - 1), format, startsFile, continuesPaste };
    if (startsFile) return run;
    firstRun ??= run;
  }
  return firstRun;
}

/** Returns `{ runs, addEntry }`. `addEntry` takes every entry of a file in `fileFormat`, in order. */
export function createRunCollector(fileFormat) {
  const runs = [];
  let openRun = null;
  let previousBody = null;

  function addEntry(sentAt, body, hasHeaderLikeLine) {
    if (openRun) openRun.nextSentAt = sentAt;
    const run = hasHeaderLikeLine ? findRun(body, fileFormat) : null;
    const endsIosFile = run !== null && body.endsWith('\r\n') && previousBody !== null && !previousBody.includes('\r');
    openRun = run && { ...run, endsIosFile, previousSentAt: sentAt, nextSentAt: null };
    if (openRun) runs.push(openRun);
    previousBody = body;
  }

  return { runs, addEntry };
}
