import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { MAX_EXPORT_BYTES, MAX_SENDER_LENGTH, parseExport, sanitizeText } from '../src/index.js';
import { LRM, NOW, PROPERTY_OPTIONS, RLM } from './helpers.js';

const HEADER = '23.11.2026, 9:00 - ';
const HEADER_FORMATTERS = [
  ([year, month, day, hour, minute]) => `${Number(day)}.${Number(month)}.${year}, ${Number(hour)}:${minute} - `,
  ([year, month, day, hour, minute]) => `[${day}/${month}/${year}, ${hour}:${minute}:00] `,
  ([year, month, day, hour, minute]) => `${year}-${month}-${day} ${hour}.${minute} - `,
  ([year, month, day, hour, minute]) =>
    `${month}/${day}/${year.slice(2)}, ${hour % 12 || 12}:${minute}\u202f${hour < 12 ? 'AM' : 'PM'} - `,
];

const messageArbitrary = fc.record({
  sender: fc.constantFrom('Dana Levi', 'מיכל אמא של נועם', '+972 50-000-0141', "Jo - Leo's mum"),
  sentAt: fc
    .integer({ min: Date.UTC(2026, 9, 14), max: Date.UTC(2027, 0, 8) })
    .map((timeMs) => `${new Date(timeMs).toISOString().slice(0, 16)}:00`),
  text: fc
    .array(fc.constantFrom('cups', 'כוסות', ' ', '\n', ' - ', '17:30', '3.11', '🙂', '(', '<', '"'))
    .map((parts) => `a${parts.join('')}z`),
});
const fragmentArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(`\n${HEADER}`, '\n31.2.2026, 9:00 - ', '\n[1/2/26, 9:00] ', 'Dana: ', ': ', '<Media omitted>'),
  fc.constantFrom('\0', '\ud83d', '\r', '\n', '~', LRM, RLM),
);

test('parsing inverts formatting for any dialect', async () => {
  const property = fc.asyncProperty(
    fc.array(messageArbitrary),
    fc.constantFrom(...HEADER_FORMATTERS),
    fc.constantFrom('\n', '\r\n'),
    async (laterMessages, formatHeader, lineEnd) => {
      const expected = [{ sender: 'Tom', sentAt: '2026-10-13T08:00:00', text: 'Hello' }, ...laterMessages]
        .sort((first, second) => first.sentAt.localeCompare(second.sentAt))
        .map((message, index) => ({ index, ...message }));
      const lines = expected.map(({ sender, sentAt, text }) => `${formatHeader(sentAt.split(/\D/))}${sender}: ${text}`);

      const { messages } = await parseExport(lines.join(lineEnd), { now: NOW });

      assert.deepEqual(messages, expected);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('any text after a first message gives storable messages', async () => {
  const property = fc.asyncProperty(fc.array(fragmentArbitrary, { size: 'medium' }), async (fragments) => {
    const { messages } = await parseExport(`${HEADER}Tom: Hello\n${fragments.join('')}`, { now: NOW });

    for (const { sender, sentAt, text } of messages) {
      assert.ok(text.length > 0 && sender.length > 0 && sender.length <= MAX_SENDER_LENGTH);
      assert.equal(sanitizeText(`${sender} ${text}`), `${sender} ${text}`);
      assert.equal(new Date(`${sentAt}Z`).toISOString().slice(0, 19), sentAt);
    }
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('keeps one 5 MB message whole', async () => {
  const { messages } = await parseExport(`${HEADER}Dana: ${'('.repeat(MAX_EXPORT_BYTES)}`, { now: NOW });

  assert.equal(messages[0].text.length, MAX_EXPORT_BYTES);
});

test('keeps 100,000 pasted older entries in one message', async () => {
  const pastedText = '\n22.11.2026, 9:00 - Tom: Hi'.repeat(100_000);

  const { messages } = await parseExport(`${HEADER}Dana: Look${pastedText}\r\n`, { now: NOW });

  assert.equal(messages.length, 1);
});

for (const character of ['1', ' ', '\0', '\n']) {
  test(`rejects 5 MB of ${JSON.stringify(character)}`, async () => {
    await assert.rejects(parseExport(character.repeat(MAX_EXPORT_BYTES), { now: NOW }), { code: 'not_chat_export' });
  });
}

test('lets a timer run while it parses a large export', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);

  await parseExport(`${HEADER}Dana: Hello\n`.repeat(150_000), { now: NOW });

  assert.equal(hasTimerRun, true);
});
