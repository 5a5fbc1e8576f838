import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseExport } from '../src/index.js';
import { LRM, NOW, parseField, parseLines, RLM } from './helpers.js';

const SENT_AT_BY_HEADER = {
  '23.11.2026, 8:12 - ': '2026-11-23T08:12:00',
  '23/11/2026, 08:12 - ': '2026-11-23T08:12:00',
  '11/23/26, 20:12 - ': '2026-11-23T20:12:00',
  '11/23/26, 8:12\u00a0PM - ': '2026-11-23T20:12:00',
  '23/11/26, 8:12\u202fpm - ': '2026-11-23T20:12:00',
  '23/11/26, 8:12 p.\u202fm. - ': '2026-11-23T20:12:00',
  '2026-11-03, 8:12 p.m. - ': '2026-11-03T20:12:00',
  '2026/11/03, 8:12 am - ': '2026-11-03T08:12:00',
  '23/11/26 08.12 - ': '2026-11-23T08:12:00',
  '23/11/2026, 08:12:05: ': '2026-11-23T08:12:05',
  '11/23/26, 8:12:05 PM: ': '2026-11-23T20:12:05',
  '[23/11/26, 8:12] ': '2026-11-23T08:12:00',
  '[23-11-2026 08.12.05] ': '2026-11-23T08:12:05',
  [`${LRM}[23.11.2026, 8:12:05] `]: '2026-11-23T08:12:05',
  '23.11.2026, 3:40 אחה"צ - ': '2026-11-23T15:40:00',
  '23.11.2026, 8:12 בבוקר - ': '2026-11-23T08:12:00',
  '23.11.2026, 1:12 בצהריים - ': '2026-11-23T13:12:00',
  '23.11.2026, 8:12 בערב - ': '2026-11-23T20:12:00',
  '23.11.2026, 11:12 בלילה - ': '2026-11-23T23:12:00',
  '23.11.2026, 12:12 בלילה - ': '2026-11-23T00:12:00',
  '3. 11. 2026., 08:12 - ': '2026-11-03T08:12:00',
  '3.11.2026 klo 8.12 - ': '2026-11-03T08:12:00',
  '[08:12, 23/11/2026] ': '2026-11-23T08:12:00',
  '8:12 PM, 11/23/26 - ': '2026-11-23T20:12:00',
  '26/11/03, 08:12 - ': '2026-11-03T08:12:00',
  '03.11.26, 8:12 abends - ': '2026-11-03T20:12:00',
  '2026/11/3 下午3:12 - ': '2026-11-03T15:12:00',
  '2026. 11. 3. 오후 8:12 - ': '2026-11-03T20:12:00',
  [`٢٣${RLM}/١١${RLM}/٢٠٢٦، ٨:١٢ م - `]: '2026-11-23T20:12:00',
  '[23/11/2569 08:12:05] ': '2026-11-23T08:12:05',
  '23/11/69 08:12 - ': '2026-11-23T08:12:00',
  '[۱۴۰۵/۸/۱۲، ۸:۱۲:۰۵] ': '2026-11-03T08:12:05',
  '23/11/2026,\u00a008:12\u00a0-\u00a0': '2026-11-23T08:12:00',
};

for (const [header, sentAt] of Object.entries(SENT_AT_BY_HEADER)) {
  test(`reads the header "${header}"`, async () => {
    const { messages } = await parseLines([`${header}Dana: Pickup: 16:30 - gate`]);

    assert.deepEqual(messages, [{ index: 0, sender: 'Dana', sentAt, text: 'Pickup: 16:30 - gate' }]);
  });
}

async function parseDates(dateTexts) {
  const { messages } = await parseLines(dateTexts.map((dateText) => `${dateText}, 10:00 - Dana: Hello`));
  return messages.map((message) => message.sentAt.slice(0, 10));
}

test('reports month-first order', async () => {
  const { dateOrder } = await parseLines(['11/23/26, 10:00 - Dana: Hello']);

  assert.equal(dateOrder, 'monthFirst');
});

test('prefers consecutive days to the same day of consecutive months', async () => {
  assert.deepEqual(await parseDates(['3/10/26', '3/11/26', '3/12/26']), ['2026-03-10', '2026-03-11', '2026-03-12']);
});

test('prefers the more recent reading of a single ambiguous date', async () => {
  assert.deepEqual(await parseDates(['12/3/26']), ['2026-12-03']);
});

test('reads a constant first field as a two-digit year', async () => {
  assert.deepEqual(await parseDates(['26/11/13', '26/11/14']), ['2026-11-13', '2026-11-14']);
});

test('lets the last header of a long file decide the date order', async () => {
  const dates = await parseDates([...Array(3000).fill('10/11/26'), '10/13/26']);

  assert.equal(dates[0], '2026-10-11');
});

for (const line of ['31/02/2026, 10:00 - Tom: Hi', '99/99/2026, 10:00 - Tom: Hi', '23/11/2026, 25:61 - Tom: Hi']) {
  test(`keeps the impossible header "${line}" as text`, async () => {
    assert.deepEqual(await parseField('text', ['23/11/2026, 09:00 - Dana: Look', line]), [`Look\n${line}`]);
  });
}

test('keeps a typed schedule line with a future date in its message', async () => {
  const lines = ['23/11/2026, 09:00 - Dana: Plan', '20/03/2027, 18:00 - Party', '23/11/2026, 09:05 - Tom: Great'];

  assert.deepEqual(await parseField('text', lines), ['Plan\n20/03/2027, 18:00 - Party', 'Great']);
});

test('keeps a typed schedule line with other punctuation in its message', async () => {
  const lines = ['23/11/2026, 09:00 - Dana: Plan', '25.11.26 18:00 - Party: at ours'];

  assert.deepEqual(await parseField('text', lines), ['Plan\n25.11.26 18:00 - Party: at ours']);
});

test('keeps a line with a day period in its message if the file has a 24-hour clock', async () => {
  const lines = ['23/11/2026, 09:00 - Dana: Plan', '25/11/2026, 6:00 pm - Party: at ours'];

  assert.deepEqual(await parseField('text', lines), ['Plan\n25/11/2026, 6:00 pm - Party: at ours']);
});

test('keeps a message of many thousand lines whole', async () => {
  const text = Array(5000).fill('cups').join('\n');

  const texts = await parseField('text', [`23/11/2026, 09:00 - Dana: ${text}`, '23/11/2026, 09:05 - Tom: OK']);

  assert.deepEqual(texts, [text, 'OK']);
});

test('tells apart senders whose names differ in one letter', async () => {
  const senders = ['Dana', 'Dina', 'Dana', 'Dani'];

  assert.deepEqual(
    await parseField(
      'sender',
      senders.map((sender) => `23/11/2026, 09:00 - ${sender}: Hi`),
    ),
    senders,
  );
});

test('keeps future messages at the end of the file', async () => {
  assert.deepEqual(await parseDates(['23/12/2026', '23/01/2027']), ['2026-12-23', '2027-01-23']);
});

test('skips text above the first header', async () => {
  assert.deepEqual(await parseField('text', ['Our chat', '', '23/11/2026, 09:00 - Dana: Hello']), ['Hello']);
});

for (const [name, lineEnds] of Object.entries({ CR: ['\r', '\r'], mixed: ['\r\n', '\n'] })) {
  test(`reads ${name} line ends`, async () => {
    const text = `[23/11/26, 9:00] A: one${lineEnds[0]}[23/11/26, 9:01] B: two${lineEnds[1]}[23/11/26, 9:02] C: three`;

    const { messages } = await parseExport(text, { now: NOW });

    assert.deepEqual(
      messages.map((message) => message.text),
      ['one', 'two', 'three'],
    );
  });
}

test('rejects a log whose lines have no sender', async () => {
  await assert.rejects(parseLines(['2026-11-03 08:12 - Server started']), { code: 'not_chat_export' });
});

for (const text of ['3/11.26, 08:12 - Dana: Hi', 'Title\r3/11/26, 08:12 - Dana: Hi\n']) {
  test(`rejects ${JSON.stringify(text)}, which only resembles a header`, async () => {
    await assert.rejects(parseLines([text]), { code: 'not_chat_export' });
  });
}

test('rejects an empty file', async () => {
  await assert.rejects(parseLines([]), { code: 'not_chat_export' });
});
