import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parseExport } from '../src/index.js';
import { LRM, NOW, parseField, parseLines, PROPERTY_OPTIONS } from './helpers.js';

const ENCRYPTION_NOTICE =
  'Messages and calls are end-to-end encrypted. No one outside of this chat, not even WhatsApp, can read or listen to them.';

const formatTwelveHours = (hour, rest) => `${hour % 12 || 12}:${rest}\u202f${hour < 12 ? 'AM' : 'PM'}`;
const HEADER_FORMATTERS = [
  ([year, month, day, hour, minute]) => `${day}/${month}/${year}, ${hour}:${minute} - `,
  ([year, month, day, hour, minute]) => `[${day}.${month}.${year}, ${hour}:${minute}:00] `,
  ([year, month, day, hour, minute]) => `[${month}/${day}/${year.slice(2)}, ${hour}:${minute}:00] `,
  ([year, month, day, hour, minute]) => `${day}.${month}.${year}, ${formatTwelveHours(hour, minute)} - `,
  ([year, month, day, hour, minute]) => `${month}/${day}/${year.slice(2)}, ${formatTwelveHours(hour, minute)} - `,
  ([year, month, day, hour, minute]) => `[${month}/${day}/${year}, ${formatTwelveHours(hour, `${minute}:00`)}] `,
];

/** Five hours apart, so that ten messages span several days and both day periods. */
const MESSAGES = Array.from({ length: 12 }, (_, index) => ({
  index,
  sender: index % 2 === 0 ? 'Dana' : 'Tom',
  sentAt: new Date(Date.UTC(2026, 10, 11, index * 5, 30)).toISOString().slice(0, 19),
  text: `Message ${index}\nSecond line`,
}));

function formatExport(messages, formatHeader, lineEnd) {
  const lines = messages.map(({ sender, sentAt, text }) => `${formatHeader(sentAt.split(/\D/))}${sender}: ${text}`);
  return `\ufeff${lines.join(lineEnd)}${lineEnd}`;
}

test('reads two exports of different formats, in any order and with any overlap', async () => {
  const lineEnd = fc.constantFrom('\n', '\r\n');
  const property = fc.asyncProperty(
    fc.shuffledSubarray(HEADER_FORMATTERS, { minLength: 2, maxLength: 2 }),
    fc.tuple(lineEnd, lineEnd),
    fc.record({ splitIndex: fc.integer({ min: 3, max: 9 }), overlapCount: fc.nat(3) }),
    fc.boolean(),
    async ([formatOlder, formatNewer], lineEnds, { splitIndex, overlapCount }, isNewerFirst) => {
      const older = formatExport(MESSAGES.slice(0, splitIndex), formatOlder, lineEnds[0]);
      const newer = formatExport(MESSAGES.slice(splitIndex - overlapCount), formatNewer, lineEnds[1]);

      const { messages } = await parseExport(isNewerFirst ? newer + older : older + newer, { now: NOW });

      assert.deepEqual(messages, MESSAGES);
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('keeps once the messages that two whole exports of one format share', async () => {
  const formatWholeExport = (messages, formatHeader, lineEnd) => {
    const header = formatHeader(messages[0].sentAt.split(/\D/));
    const notice = header.startsWith('[') ? `Class 3: ${LRM}${ENCRYPTION_NOTICE}` : ENCRYPTION_NOTICE;
    return header + notice + lineEnd + formatExport(messages, formatHeader, lineEnd).slice(1);
  };
  const property = fc.asyncProperty(
    fc.constantFrom(...HEADER_FORMATTERS),
    fc.constantFrom('\n', '\r\n'),
    fc.record({ splitIndex: fc.integer({ min: 3, max: 9 }), overlapCount: fc.integer({ min: 2, max: 3 }) }),
    fc.boolean(),
    async (formatHeader, lineEnd, { splitIndex, overlapCount }, isNewerFirst) => {
      const parts = [MESSAGES.slice(0, splitIndex + overlapCount), MESSAGES.slice(splitIndex)];
      const texts = parts.map((messages) => formatWholeExport(messages, formatHeader, lineEnd));

      const { messages } = await parseExport((isNewerFirst ? texts.reverse() : texts).join(''), { now: NOW });

      assert.deepEqual(messages, MESSAGES);
    },
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('reads a single later message of a member', async () => {
  const lines = ['23/11/2026, 09:00 - Dana: Hi', '23/11/2026, 6:00 pm - Dana: Bye'];

  assert.deepEqual(await parseField('sentAt', lines), ['2026-11-23T09:00:00', '2026-11-23T18:00:00']);
});

test('reads an export that follows a dropped notice', async () => {
  const lines = [
    '23/11/2026, 09:00 - Noa left',
    '23/11/2026, 6:00 pm - Dana: One',
    '23/11/2026, 6:01 pm - Tom: <Media omitted>',
    '23/11/2026, 6:02 pm - Tom: Two',
  ];

  assert.deepEqual(await parseField('text', lines), ['One', 'Two']);
});

test('reads an export between two with the other clock', async () => {
  const lines = [
    '23/11/2026, 09:00 - Dana: One',
    '23/11/2026, 6:00 pm - Tom: Two',
    '23/11/2026, 6:01 pm - Noa: Three',
    '23/11/2026, 19:00 - Dana: Four',
  ];

  assert.deepEqual(await parseField('text', lines), ['One', 'Two', 'Three', 'Four']);
});

test('reads a short older export that starts with the encryption notice, and takes its title', async () => {
  const { title, messages } = await parseLines([
    '23/11/2026, 09:00 - Dana: Newer',
    `[11/20/26, 6:00:00 PM] Class 3B: ${LRM}${ENCRYPTION_NOTICE}`,
    '[11/20/26, 6:01:00 PM] Tom: Older',
  ]);

  assert.deepEqual([title, ...messages.map((message) => message.text)], ['Class 3B', 'Older', 'Newer']);
});

test('reads an ambiguous date in the order that is closer to the other export', async () => {
  const lines = ['10/31/26, 9:00 AM - Dana: Hi', '11/1/26, 9:00 AM - Dana: Hi', '02/11/2026, 18:00 - Dana: Bye'];
  const dayFirstLines = ['31/10/2026, 09:00 - Dana: Hi', '12/11/2026, 6:00 pm - Dana: Bye'];

  assert.equal((await parseField('sentAt', lines))[2], '2026-11-02T18:00:00');
  assert.equal((await parseField('sentAt', dayFirstLines))[1], '2026-11-12T18:00:00');
});

test('reads three exports of different formats', async () => {
  const exports = [MESSAGES.slice(8), MESSAGES.slice(0, 5), MESSAGES.slice(4, 8)];
  const texts = exports.map((messages, index) => formatExport(messages, HEADER_FORMATTERS[index], '\n'));

  const { messages } = await parseExport(texts.join(''), { now: NOW });

  assert.deepEqual(messages, MESSAGES);
});

test('reads a later iOS export that was cut by hand after an Android export', async () => {
  const lines = [
    '23.11.2026, 9:00 - דנה: אחת',
    '[23.11.2026, 18:02:11] תום: שתיים',
    '[23.11.2026, 18:03:40] נועה: שלוש',
  ];

  assert.deepEqual(await parseField('text', lines), ['אחת', 'שתיים', 'שלוש']);
});

test('reads 20 older iOS messages at the end of an Android export as an export', async () => {
  const olderLines = Array.from({ length: 20 }, (_, index) => `[22/11/2026, 18:02:${10 + index}] Tom: Older ${index}`);

  const texts = await parseField('text', ['23/11/2026, 09:00 - Dana: Newer', ...olderLines]);

  assert.deepEqual([texts.length, texts[20]], [21, 'Newer']);
});

test('reads a short older iOS export, which has CRLF, after an Android export', async () => {
  const lines = [
    '23/11/2026, 09:00 - Dana: Two',
    '23/11/2026, 09:01 - Tom: Three',
    '[22/11/2026, 18:02:11] Noa: One\r\n',
  ];

  assert.deepEqual(await parseField('text', lines), ['One', 'Two', 'Three']);
});

test('keeps a pasted message in the last message of a file with CRLF', async () => {
  const pastedLine = '[22/11/2026, 18:02:11] Noa: Pasted';
  const lines = ['23/11/2026, 09:00 - Dana: Hi\r', '23/11/2026, 09:01 - Tom: Look\r', `${pastedLine}\r\n`];

  assert.deepEqual(await parseField('text', lines), ['Hi', `Look\n${pastedLine}`]);
});

test('reads an export that follows a pasted message', async () => {
  const text = 'Look\n[18:00, 22/11/2026] Tom: Pasted';
  const lines = [
    `23/11/2026, 09:00 - Dana: ${text}`,
    `[20/11/2026, 18:00:00] Class 3B: ${LRM}${ENCRYPTION_NOTICE}`,
    '[20/11/2026, 18:01:00] Tom: Older',
  ];

  assert.deepEqual(await parseField('text', lines), ['Older', text]);
});

test("keeps a message that is pasted in the second export with the first export's format", async () => {
  const text = 'Look\n[22/11/2026, 18:00:05] Agent: Pasted';
  const lines = [
    '[20/11/2026, 18:01:00] Tom: Older',
    `21/11/2026, 09:00 - ${ENCRYPTION_NOTICE}`,
    `23/11/2026, 09:00 - Dana: ${text}`,
    '23/11/2026, 09:01 - Tom: OK',
  ];

  assert.deepEqual(await parseField('text', lines), ['Older', text, 'OK']);
});

const formatPaste = (time, length) =>
  Array.from({ length }, (_, index) => `[${time}:${10 + index}] Tom: Pasted ${index}`).join('\n');

/** Each is the text of a message of 23/11/2026, 09:00. */
const MESSAGE_TEXTS = {
  'messages pasted after an introduction': `Look\n${formatPaste('22/11/2026, 18:00', 5)}`,
  'a long paste': formatPaste('22/11/2026, 18:00', 30),
  'messages pasted in the minute that they were sent': `Look\n${formatPaste('23/11/2026, 09:00', 2)}`,
  'messages pasted in a later time zone': formatPaste('23/11/2026, 10:58', 3),
  'a typed schedule': 'Trip\n24/11/2026, 8:00 am - Breakfast: eggs\n24/11/2026, 1:30 pm - Lunch: pasta',
  'a typed rota of members': 'Rota\n24.11.26 18:00 - Dana: Pickup\n25.11.26 18:15 - Tom: Pickup',
};

for (const [description, text] of Object.entries(MESSAGE_TEXTS)) {
  const line = `23/11/2026, 09:00 - Dana: ${text}`;

  test(`keeps ${description} in the last message`, async () => {
    assert.deepEqual(await parseField('text', ['23/11/2026, 08:00 - Tom: Hi', line]), ['Hi', text]);
  });

  test(`keeps ${description} in a message that a quiet week follows`, async () => {
    assert.deepEqual(await parseField('text', [line, '30/11/2026, 08:00 - Tom: Hi']), [text, 'Hi']);
  });
}

const EMBEDDED_LINES = {
  'pasted messages': ['[22/11/2026, 6:00:00 PM] Tom: One', '[22/11/2026, 6:01:00 PM] Dana: Two'],
  'a typed rota': ['25/11/2026, 6:00 pm - Tom: Pickup', '26/11/2026, 6:00 pm - Dana: Pickup'],
};

for (const [description, embeddedLines] of Object.entries(EMBEDDED_LINES)) {
  test(`keeps ${description} with the other clock in a message`, async () => {
    const text = ['Look', ...embeddedLines, ...embeddedLines].join('\n');

    const texts = await parseField('text', [`23/11/2026, 09:00 - Dana: ${text}`, '23/11/2026, 09:05 - Tom: OK']);

    assert.deepEqual(texts, [text, 'OK']);
  });
}

test('keeps two pasted messages in the last message', async () => {
  const text = ['Look', ...EMBEDDED_LINES['pasted messages']].join('\n');

  assert.deepEqual(await parseField('text', [`23/11/2026, 09:00 - Dana: ${text}`]), [text]);
});

test('keeps a rota with future dates in the last message', async () => {
  const text = 'Rota\n25/01/2027, 6:00 pm - Tom: Pickup\n26/01/2027, 6:00 pm - Dana: Pickup';

  assert.deepEqual(await parseField('text', [`23/11/2026, 09:00 - Dana: ${text}`]), [text]);
});

test('keeps a pasted 24-hour message in its message in a 12-hour export', async () => {
  const text = 'Look\n[22/11/2026, 18:00:00] Tom: One';
  const lines = [`[23/11/2026, 9:00:00 AM] Dana: ${text}`, '[23/11/2026, 9:05:00 AM] Tom: OK'];

  assert.deepEqual(await parseField('text', lines), [text, 'OK']);
});
