import {
  getTitleFromFileName,
  MAX_EXPORT_BYTES,
  MAX_MESSAGE_LENGTH,
  parseExport,
  selectChatEntryName,
  selectRecentMessages,
} from '@tachles/common';

import { ImportError } from './import-error';
import { extractChatEntry, isZipArchive } from './zip-archive';

/** The most that is read into memory. An archive may exceed MAX_EXPORT_BYTES, since only its chat is inflated. */
export const MAX_ARCHIVE_BYTES = 25 * 1024 * 1024;

/**
 * @typedef {{ title: string | null, dateOrder: string, messages: object[], isTruncated: boolean }} ChatExport
 */

/**
 * Reads the chat among picked or shared files and keeps its recent messages. `now` is a wall-clock string.
 * @param {import('../../device/input-file').InputFile[]} files
 * @returns {Promise<ChatExport>}
 */
export async function readExport(files, now) {
  const { fileName, bytes } = await readChatBytes(selectChatFile(files));
  const { title, dateOrder, messages } = await parseExport(new TextDecoder().decode(bytes), { fileName, now });
  const selection = selectRecentMessages(messages, now);
  assertMessageLengths(selection.messages);
  return { title, dateOrder, ...selection };
}

/** WhatsApp on Android can share the chat together with its contact cards and media. */
function selectChatFile(files) {
  if (files.length === 0) throw new ImportError('no_file', 'files is empty');
  if (files.length === 1) return files[0];
  const chatName = selectChatEntryName(files.map((file) => file.name));
  if (chatName === null) throw new ImportError('multiple_files', `no single chat among ${files.length} files`);
  return files.find((file) => file.name === chatName);
}

async function readChatBytes(file) {
  assertSize(file.size, MAX_ARCHIVE_BYTES);
  const bytes = await file.readBytes();
  if (!isZipArchive(bytes)) {
    assertSize(bytes.length, MAX_EXPORT_BYTES);
    return { fileName: file.name, bytes };
  }
  const entry = await extractChatEntry(bytes);
  // On iOS only the archive's name has the title; a renamed Android archive still has it in the entry's name.
  return { fileName: getTitleFromFileName(file.name) ? file.name : entry.name, bytes: entry.bytes };
}

function assertSize(byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw new ImportError('file_too_large', `byteCount ${byteCount} exceeds maxByteCount ${maxByteCount}`);
  }
}

function assertMessageLengths(messages) {
  const message = messages.find(({ text }) => text.length > MAX_MESSAGE_LENGTH);
  if (!message) return;
  throw new ImportError(
    'message_too_long',
    `message ${message.index} exceeds MAX_MESSAGE_LENGTH ${MAX_MESSAGE_LENGTH}`,
  );
}
