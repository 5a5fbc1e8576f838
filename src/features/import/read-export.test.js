import { MAX_EXPORT_BYTES, MAX_MESSAGE_LENGTH } from '@tachles/common';
import * as fc from 'fast-check';
import JSZip from 'jszip';

import { createFileSelection } from '../../../dev/device/stand-ins';
import { MAX_ARCHIVE_BYTES, readExport } from './read-export';

const NOW = '2027-01-14T12:00:00';
const CHAT_TEXT = '13/01/2027, 08:12 - דנה: מי מביא כוסות? 🥤\n';
const EXPECTED_MESSAGES = [{ index: 0, sender: 'דנה', sentAt: '2027-01-13T08:12:00', text: 'מי מביא כוסות? 🥤' }];

const readFiles = (...files) => readExport(createFileSelection(files).files, NOW);
const readFile = (name, content) => readFiles({ name, content });

function buildArchive(contentByName, compression = 'DEFLATE') {
  const archive = new JSZip();
  Object.entries(contentByName).forEach(([name, content]) => archive.file(name, content));
  return archive.generateAsync({ type: 'uint8array', compression, compressionOptions: { level: 1 } });
}

/** Returns CHAT_TEXT preceded by one old message that pads it to `byteCount`. */
function buildTextOfSize(byteCount) {
  const oldHeader = '13/01/2020, 08:12 - Dana: ';
  return `${oldHeader.padEnd(byteCount - Buffer.byteLength(CHAT_TEXT) - 1, 'x')}\n${CHAT_TEXT}`;
}

describe('a text file', () => {
  test('gives its title, date order and messages', async () => {
    expect(await readFile('WhatsApp Chat with Class 3B.txt', `\ufeff${CHAT_TEXT}`)).toEqual({
      title: 'Class 3B',
      dateOrder: 'dayFirst',
      messages: EXPECTED_MESSAGES,
      isTruncated: false,
    });
  });

  test('keeps the latest 4,000 messages', async () => {
    const { messages, isTruncated } = await readFile('chat.txt', CHAT_TEXT.repeat(4001));

    expect([messages.length, isTruncated]).toEqual([4000, true]);
  });

  test.each([
    ['not_chat_export', 'is empty', () => ''],
    ['not_chat_export', 'is other text', () => 'Milk, eggs, flour'],
    ['no_recent_messages', 'is old', () => '13/01/2026, 08:12 - Dana: Hello'],
    ['message_too_long', 'has an overlong message', () => CHAT_TEXT + 'x'.repeat(MAX_MESSAGE_LENGTH)],
    ['file_too_large', 'is one byte over the limit', () => buildTextOfSize(MAX_EXPORT_BYTES + 1)],
  ])('is refused with %s when it %s', async (code, _description, buildText) => {
    await expect(readFile('chat.txt', buildText())).rejects.toMatchObject({ code });
  });
});

describe('an archive', () => {
  test.each([
    ['WhatsApp Chat - Class 3B.zip', '_chat.txt', 'Class 3B'],
    ['renamed.zip', 'WhatsApp Chat with Class 3B.txt', 'Class 3B'],
    ['renamed.zip', "צ'אט WhatsApp עם הורי ג2.txt", 'הורי ג2'],
    ['renamed.zip', '_chat.txt', null],
  ])('named %s that holds %s has the title %s', async (archiveName, entryName, expectedTitle) => {
    const { title } = await readFile(archiveName, await buildArchive({ [entryName]: CHAT_TEXT }));

    expect(title).toBe(expectedTitle);
  });

  test('is detected by its bytes, whatever its name', async () => {
    const { messages } = await readFile('chat.txt', await buildArchive({ '_chat.txt': CHAT_TEXT }));

    expect(messages).toEqual(EXPECTED_MESSAGES);
  });

  test('may exceed the limit through its media', async () => {
    const entries = {
      '__MACOSX/.__chat.txt': 'x',
      'photo.jpg': new Uint8Array(MAX_EXPORT_BYTES),
      '_chat.txt': CHAT_TEXT,
    };

    const { messages } = await readFile('chat.zip', await buildArchive(entries, 'STORE'));

    expect(messages).toEqual(EXPECTED_MESSAGES);
  });

  test('may inflate to exactly the limit', async () => {
    const archive = await buildArchive({ '_chat.txt': buildTextOfSize(MAX_EXPORT_BYTES) });

    expect((await readFile('chat.zip', archive)).messages).toEqual(EXPECTED_MESSAGES);
  });

  test('is refused when it inflates past the limit, although its header claims less', async () => {
    const archive = Buffer.from(await buildArchive({ '_chat.txt': new Uint8Array(MAX_EXPORT_BYTES + 1) }));
    const uncompressedSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(100, uncompressedSizeOffset);

    await expect(readFile('chat.zip', archive)).rejects.toMatchObject({ code: 'file_too_large' });
  });

  test.each([
    ['no text file', { 'photo.jpg': 'x' }],
    ['two chats', { 'a.txt': CHAT_TEXT, 'b.txt': CHAT_TEXT }],
    ['an empty text file', { '_chat.txt': '' }],
  ])('with %s is not a chat export', async (_description, entries) => {
    await expect(readFile('chat.zip', await buildArchive(entries))).rejects.toMatchObject({ code: 'not_chat_export' });
  });

  test('is refused when it is truncated', async () => {
    const archive = await buildArchive({ '_chat.txt': CHAT_TEXT });

    await expect(readFile('chat.zip', archive.slice(0, 60))).rejects.toThrow('Corrupted zip');
  });

  test('settles with a chat or an Error when any one byte is damaged', async () => {
    const archive = await buildArchive({ '_chat.txt': CHAT_TEXT.repeat(3) });
    const property = fc.asyncProperty(fc.nat(archive.length - 1), fc.nat(255), async (offset, byte) => {
      const result = await readFile('chat.zip', archive.with(offset, byte)).catch((error) => error);
      expect(result instanceof Error || result.messages.length > 0).toBe(true);
    });

    await fc.assert(property, { seed: 1951, numRuns: 300, timeout: 5000 });
  });
});

describe('a selection', () => {
  test('of a chat and its attachments gives the chat', async () => {
    const { messages } = await readFiles(
      { name: 'Dana.vcf', content: 'BEGIN:VCARD' },
      { name: 'chat.txt', content: CHAT_TEXT },
    );

    expect(messages).toEqual(EXPECTED_MESSAGES);
  });

  test.each([
    ['no_file', []],
    ['multiple_files', ['a.zip', 'b.zip']],
  ])('is refused with %s when its files are %j', async (code, fileNames) => {
    await expect(readFiles(...fileNames.map((name) => ({ name, content: '' })))).rejects.toMatchObject({ code });
  });

  test('with a file above MAX_ARCHIVE_BYTES is refused without reading it', async () => {
    const file = { name: 'chat.zip', size: MAX_ARCHIVE_BYTES + 1, readBytes: jest.fn() };

    await expect(readExport([file], NOW)).rejects.toMatchObject({ code: 'file_too_large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
