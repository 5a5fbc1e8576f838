import { addDaysToDateTime } from '../dates.js';
import { MAX_CHAT_TITLE_LENGTH } from '../limits.js';
import { truncateText } from '../text.js';
import { ExportError } from './export-error.js';
import { getTitleFromFileName } from './file-names.js';
import { detectHeaderFormat } from './header-format.js';
import { readJoinedExports } from './joined-exports.js';
import { createScheduler } from './scheduler.js';

/** @typedef {import('./messages.js').Message} Message */

/** The exporting phone can be in a time zone ahead of the importing one. */
const MAX_CLOCK_SKEW_DAYS = 1;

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

  const options = { format, latestSentAt: addDaysToDateTime(now, MAX_CLOCK_SKEW_DAYS), scheduler: createScheduler() };
  const { dateOrder, messages, isChat, chatName } = await readJoinedExports(text, options);
  if (!isChat) throw new ExportError('not_chat_export', `text of length ${text.length} has no header with a sender`);

  const title = getTitleFromFileName(fileName ?? '') ?? chatName;
  return { title: title && truncateText(title, MAX_CHAT_TITLE_LENGTH), dateOrder, messages };
}
