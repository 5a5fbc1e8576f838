import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeFake } from '../../dev/harness.js';
import { DAY_MS, MINUTE_MS } from '../../src/lib/time.js';
import { importChat, listChatItems, listSpaceItems, uploadChat, waitForChat } from '../support/actions.js';
import { assertProperties } from '../support/assertions.js';
import { assertError, getBody } from '../support/client.js';
import { blockSummarizer, describeEachBackend } from '../support/fixture.js';

function throwError() {
  throw new Error('summarizer failure');
}

describeEachBackend('processing', (fixture) => {
  /** Returns the id of a Chat that the sweep failed while its job was blocked. */
  async function createStalledChat() {
    const summarizer = blockSummarizer(fixture);
    const { chatId } = getBody(await uploadChat(fixture.client));
    await summarizer.started;
    await fixture.advanceClock(16 * MINUTE_MS);
    await fixture.server.sweepExpired();
    summarizer.release();
    return chatId;
  }

  test('reports summarizing while the job runs', async () => {
    const summarizer = blockSummarizer(fixture);
    const { chatId } = getBody(await uploadChat(fixture.client));
    await summarizer.started;

    const chat = getBody(await fixture.client.get(`/chats/${chatId}`));
    summarizer.release();

    assert.equal(chat.status, 'summarizing');
  });

  test('finishes when the summarizer succeeds on its second retry', async (context) => {
    fixture.summarize = context.mock.fn(summarizeFake, throwError, { times: 2 });

    const chat = await importChat(fixture.client);

    assert.equal(chat.status, 'done');
    assert.equal(chat.items.length, 6);
  });

  test('fails after three attempts, and finishes when the user retries', async (context) => {
    fixture.summarize = context.mock.fn(summarizeFake, throwError, { times: 3 });
    const chat = await importChat(fixture.client);
    assertProperties(chat, { status: 'failed', failureReason: 'summarize_failed', items: [] });

    const response = await fixture.client.post(`/chats/${chat.id}/retry`);

    assert.equal(response.status, 202);
    assertProperties(response.body, { status: 'reading', failureReason: null });
    assert.equal((await waitForChat(fixture.client, chat.id)).status, 'done');
  });

  test('fails a Chat that is still in progress after 15 minutes', async () => {
    const chatId = await createStalledChat();

    assert.equal(getBody(await fixture.client.get(`/chats/${chatId}`)).status, 'failed');
  });

  test('stores one set of items after concurrent retries', async () => {
    const chatId = await createStalledChat();

    await Promise.all(Array.from({ length: 5 }, () => fixture.client.post(`/chats/${chatId}/retry`).then(getBody)));

    await waitForChat(fixture.client, chatId);
    assert.equal((await listChatItems(fixture.client, chatId)).length, 6);
  });

  test('refuses a retry after the transcript has expired', async () => {
    const chatId = await createStalledChat();
    await fixture.advanceClock(DAY_MS);

    assertError(await fixture.client.post(`/chats/${chatId}/retry`), 410, 'transcript_expired');
  });

  test('leaves a finished Chat unchanged on retry', async () => {
    const chat = await importChat(fixture.client);

    assert.equal(getBody(await fixture.client.post(`/chats/${chat.id}/retry`)).status, 'done');
  });

  test('deletes a Chat with its items', async () => {
    const chat = await importChat(fixture.client);

    assert.equal((await fixture.client.delete(`/chats/${chat.id}`)).status, 204);

    assertError(await fixture.client.get(`/chats/${chat.id}`), 404, 'not_found');
    assert.deepEqual(await listSpaceItems(fixture.client, chat.spaceId), []);
  });
});
