import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_IMPORTS_PER_HOUR } from '@tachles/common';
import { MAX_UPLOAD_BYTES } from '../../src/imports/routes.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import { createSpace, importChat, listChats, uploadChat, waitForChat } from '../support/actions.js';
import { assertProperties } from '../support/assertions.js';
import { assertError, getBody } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';
import { buildMessages, SAMPLE_MESSAGES } from '../support/messages.js';

const OLD_MESSAGES = buildMessages(['Hello'], addMilliseconds(new Date(), -92 * DAY_MS));

const INVALID_UPLOADS = [
  ['a file that is not JSON', { file: 'Shopping list' }, 422, 'not_chat_export'],
  ['JSON that is not an array', { file: 'null' }, 422, 'not_chat_export'],
  ['an empty array', { messages: [] }, 422, 'not_chat_export'],
  [
    'an impossible date',
    { messages: [{ ...SAMPLE_MESSAGES[0], sentAt: '2099-02-31T08:00:00' }] },
    422,
    'not_chat_export',
  ],
  ['only messages older than 90 days', { messages: OLD_MESSAGES }, 422, 'no_recent_messages'],
  ['one 5 MB line', { messages: buildMessages(['x'.repeat(5_000_000)]) }, 422, 'message_too_long'],
  ['4,001 messages', { messages: buildMessages(Array(4001).fill('Hi')) }, 413, 'file_too_large'],
  ['6 MB of text', { messages: buildMessages(Array(100).fill('x'.repeat(60_000))) }, 413, 'file_too_large'],
  ['a file one byte over the limit', { file: '[]'.padEnd(MAX_UPLOAD_BYTES + 1) }, 413, 'file_too_large'],
  ['a blank title', { title: ' ' }, 400, 'invalid_request'],
  ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 400, 'invalid_request'],
];

describeEachBackend('imports', (fixture) => {
  test('describes the imported Chat', async () => {
    const chat = await importChat(fixture.client, { title: 'הורי ג׳2', isTruncated: 'true' });

    assertProperties(chat, {
      title: 'הורי ג׳2',
      status: 'done',
      failureReason: null,
      periodStart: SAMPLE_MESSAGES[0].sentAt,
      periodEnd: SAMPLE_MESSAGES[5].sentAt,
      messageCount: 6,
      isTruncated: true,
      isReimport: false,
      timeZone: 'Asia/Jerusalem',
      senders: ['Tom', 'Dana', 'Noa'],
      itemCounts: { event: 2, todo: 1, decision: 1, question: 1, topic: 1 },
    });
  });

  test('passes the messages and options to the summarizer', async (context) => {
    fixture.summarize = context.mock.fn(() => []);

    await importChat(fixture.client, { langHint: 'he', dateOrder: 'monthFirst', timeZone: 'UTC' });

    const expectedArguments = [
      SAMPLE_MESSAGES,
      'he',
      { dateOrder: 'monthFirst', timeZone: 'UTC', includeCancelledTodos: true },
    ];
    assert.deepEqual(fixture.summarize.mock.calls[0].arguments, expectedArguments);
  });

  test('finishes a Chat that has no items', async () => {
    assertProperties(await fixture.importItems([]), { status: 'done', items: [] });
  });

  test('discards messages older than 90 days', async () => {
    const chat = await importChat(fixture.client, { messages: [...OLD_MESSAGES, ...SAMPLE_MESSAGES] });

    assertProperties(chat, { messageCount: 6, periodStart: SAMPLE_MESSAGES[0].sentAt });
  });

  test('sanitizes NUL and half an emoji in messages', async () => {
    const { items } = await importChat(fixture.client, {
      messages: buildMessages([['Da\0na\ud83c', 'cu\0ps \ud83c']]),
    });

    assertProperties(items[0].excerpts[0], { sender: 'Dana\ufffd', text: 'cups \ufffd' });
  });

  test('accepts a 5 MB export in which JSON escapes every character', async () => {
    const messages = buildMessages(Array(4000).fill('\u0001'.repeat(1290)));

    assertProperties(await importChat(fixture.client, { messages }), { status: 'done', messageCount: 4000 });
  });

  for (const [description, upload, expectedStatus, expectedCode] of INVALID_UPLOADS) {
    test(`refuses ${description} and creates no Chat`, async () => {
      assertError(await uploadChat(fixture.client, upload), expectedStatus, expectedCode);
      assert.deepEqual(await listChats(fixture.client), []);
    });
  }

  for (const contentType of ['application/json', 'multipart/form-data', 'multipart/form-data; boundary=missing']) {
    test(`refuses a body that is not valid multipart, sent as ${contentType}`, async () => {
      const headers = { 'content-type': contentType, 'idempotency-key': 'key' };

      assertError(await fixture.client.send('POST', '/chats', '{}', headers), 400, 'invalid_request');
    });
  }

  test('creates one Chat from concurrent retries of an upload', async () => {
    const upload = { spaceId: (await createSpace(fixture.client)).id, idempotencyKey: 'key' };

    const responses = await Promise.all(Array.from({ length: 10 }, () => uploadChat(fixture.client, upload)));

    const chatIds = (await listChats(fixture.client)).map(({ id }) => id);
    assert.equal(chatIds.length, 1);
    assert.deepEqual([...new Set(responses.map((response) => getBody(response).chatId))], chatIds);
  });

  test('refuses an Idempotency-Key that was used for other content', async () => {
    const { spaceId } = await importChat(fixture.client, { idempotencyKey: 'key' });

    const response = await uploadChat(fixture.client, {
      spaceId,
      idempotencyKey: 'key',
      messages: buildMessages(['Hi']),
    });

    assertError(response, 409, 'idempotency_conflict');
  });

  test('limits imports for one hour, counting deleted Chats', async () => {
    const { id: spaceId } = await createSpace(fixture.client);
    for (let index = 0; index < MAX_IMPORTS_PER_HOUR; index += 1)
      getBody(await uploadChat(fixture.client, { spaceId }));
    await fixture.client.delete(`/spaces/${spaceId}`);

    assertError(await uploadChat(fixture.client), 429, 'too_many_imports');
    await fixture.advanceClock(HOUR_MS);
    const { chatId } = getBody(await uploadChat(fixture.client));
    assert.equal((await waitForChat(fixture.client, chatId)).status, 'done');
  });
});
