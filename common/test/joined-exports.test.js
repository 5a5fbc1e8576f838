import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parseExport } from '../src/index.js';
import { LRM, NOW, parseField, parseLines, PROPERTY_OPTIONS } from './helpers.js';

const ENCRYPTION_NOTICE =
  'Messages and calls are end-to-end encrypted. No one outside of this chat, not even WhatsApp, can read or listen to them.';

const formatTwelveHours = (hour, rest) => `${hour % 12 || 12}:${rest}\u202f${hour < 12 ? 'AM' : 'PM'}`;
const FORMATTERS_24_HOUR = [
  ([year, month, day, hour, minute]) => `${day}/${month}/${year}, ${hour}:${minute} - `,
  ([year, month, day, hour, minute]) => `[${day}.${month}.${year}, ${hour}:${minute}:00] `,
];
const FORMATTERS_12_HOUR = [
  ([year, month, day, hour, minute]) => `${day}/${month}/${year}, ${formatTwelveHours(hour, minute)} - `,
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

test('reads a 24-hour and a 12-hour export of any dialect, in any order and with any overlap', async () => {
  const lineEnd = fc.constantFrom('\n', '\r\n');
  const property = fc.asyncProperty(
    fc.tuple(fc.constantFrom(...FORMATTERS_24_HOUR), fc.constantFrom(...FORMATTERS_12_HOUR)),
    fc.tuple(lineEnd, lineEnd),
    fc.record({ splitIndex: fc.integer({ min: 3, max: 9 }), overlapCount: fc.nat(3) }),
    fc.record({ is12HourOlder: fc.boolean(), isNewerFirst: fc.boolean() }),
    async (formatters, lineEnds, { splitIndex, overlapCount }, { is12HourOlder, isNewerFirst }) => {
      const [formatOlder, formatNewer] = is12HourOlder ? [...formatters].reverse() : formatters;
      const older = formatExport(MESSAGES.slice(0, splitIndex), formatOlder, lineEnds[0]);
      const newer = formatExport(MESSAGES.slice(splitIndex - overlapCount), formatNewer, lineEnds[1]);

      const { messages } = await parseExport(isNewerFirst ? newer + older : older + newer, { now: NOW });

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
