import { MAX_CHAT_TITLE_LENGTH } from '../limits.js';
import { truncateText } from '../text.js';
import { createBodyParser, isEncryptionNotice, parseNoticeBody } from './bodies.js';
import { restoreColonNames } from './colon-names.js';
import { detectDateFormat } from './date-format.js';
import { forEachEntry } from './entries.js';
import { ExportError } from './export-error.js';
import { getTitleFromFileName } from './file-names.js';
import { detectHeaderFormat } from './headers.js';
import { memoize } from './memoize.js';
import { createScheduler } from './scheduler.js';
import { findRawSender, parseSender } from './senders.js';

/** The sender of a kept notice that names none. */
const SYSTEM_SENDER = 'WhatsApp';
/** The encryption notice is among the first entries of an export. */
const OPENING_ENTRY_COUNT = 5;

/**
 * @typedef {{ index: number, sender: string, sentAt: string, text: string }} Message `sentAt` is a wall-clock string.
 */

/**
 * Parses a WhatsApp text export, yielding to the event loop as it goes. Rejects with the code 'not_chat_export'.
 *
 * @param {string} text
 * @param {{ fileName?: string, now: string }} options `now` is a wall-clock string.
 * @returns {Promise<{ title: string | null, dateOrder: 'dayFirst' | 'monthFirst', messages: Message[] }>}
 */
export async function parseExport(text, { fileName, now }) {
  const format = detectHeaderFormat(text);
  if (!format) throw new ExportError('not_chat_export', `text of length ${text.length} starts with no header`);

  const scheduler = createScheduler();
  const { dateOrder, parseDate } = await detectDateFormat(text, { format, now, scheduler });
  const { messages, isChat, groupName } = await readEntries(text, { format, parseDate, scheduler });
  if (!isChat) throw new ExportError('not_chat_export', `text of length ${text.length} has no header with a sender`);

  const title = getTitleFromFileName(fileName ?? '') ?? groupName;
  return {
    title: title && truncateText(title, MAX_CHAT_TITLE_LENGTH),
    dateOrder,
    messages: await restoreColonNames(messages, scheduler),
  };
}

async function readEntries(text, options) {
  const parseSenderOnce = memoize(parseSender);
  const parseBody = createBodyParser();
  const result = { messages: [], isChat: false, groupName: null };
  let entryCount = 0;

  await forEachEntry(text, options, (sentAt, content) => {
    const rawSender = findRawSender(content);
    const sender = parseSenderOnce(rawSender);
    const body = sender ? content.slice(rawSender.length + 1) : content;
    entryCount += 1;
    // iOS gives the encryption notice the group as its sender.
    const isOpeningNotice = entryCount <= OPENING_ENTRY_COUNT && isEncryptionNotice(body);
    if (isOpeningNotice) result.groupName ??= sender;
    if (isOpeningNotice || sender) result.isChat = true;

    const messageText = sender ? parseBody(body) : parseNoticeBody(body);
    if (!messageText) return;
    result.messages.push({ index: result.messages.length, sender: sender ?? SYSTEM_SENDER, sentAt, text: messageText });
  });
  return result;
}
