import { MAX_CHAT_TITLE_LENGTH } from '../limits.js';
import { truncateText } from '../text.js';
import { isEncryptionNotice, parseMessageBody, parseNoticeBody } from './bodies.js';
import { splitEntries } from './entries.js';
import { ExportError } from './export-error.js';
import { getTitleFromFileName } from './file-names.js';
import { createScheduler } from './scheduler.js';
import { splitSenders } from './senders.js';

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
  const scheduler = createScheduler();
  const { dateOrder, entries: rawEntries } = await splitEntries(text, now, scheduler);
  const entries = await splitSenders(rawEntries, scheduler);

  const encryptionNotice = entries.slice(0, OPENING_ENTRY_COUNT).find((entry) => isEncryptionNotice(entry.body));
  if (!encryptionNotice && !entries.some((entry) => entry.sender)) {
    throw new ExportError('not_chat_export', `text of length ${text.length} has no header followed by a sender`);
  }

  const messages = [];
  await scheduler.forEach(entries, ({ sender, sentAt, body }) => {
    const messageText = sender ? parseMessageBody(body) : parseNoticeBody(body);
    if (!messageText) return;
    messages.push({ index: messages.length, sender: sender ?? SYSTEM_SENDER, sentAt, text: messageText });
  });

  const title = getTitleFromFileName(fileName ?? '') ?? encryptionNotice?.sender;
  return { title: title ? truncateText(title, MAX_CHAT_TITLE_LENGTH) : null, dateOrder, messages };
}
