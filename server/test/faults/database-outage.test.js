import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { waitUntil } from '../../dev/wait-until.js';
import { createSpace, importChat, listChatItems, listChats, uploadChat, waitForChat } from '../support/actions.js';
import { assertError, getBody } from '../support/client.js';
import { dropConnections, lockTable, runDuringOutage } from '../support/database.js';
import { useServer } from '../support/fixture.js';
import { createLogRecorder } from '../support/log-recorder.js';

describe('dropped PostgreSQL connections', () => {
  const fixture = useServer('PostgreSQL');

  async function dropConnectionsAndReconnect() {
    await dropConnections(fixture.databaseUrl);
    await waitUntil('the API is healthy', async () => (await fixture.client.get('/health')).status === 200);
  }

  test('do not affect the next import when they were idle', async () => {
    await dropConnectionsAndReconnect();

    assert.equal((await importChat(fixture.client)).status, 'done');
  });

  test('fail an upload with service_unavailable, and its retry creates one Chat', async () => {
    const upload = { spaceId: (await createSpace(fixture.client)).id, idempotencyKey: 'key' };
    const lock = await lockTable(fixture.databaseUrl, 'transcripts');
    const pendingResponse = uploadChat(fixture.client, upload);
    await lock.waitForInsert();

    await dropConnectionsAndReconnect();
    await lock.release();

    assertError(await pendingResponse, 503, 'service_unavailable');
    assert.equal((await importChat(fixture.client, upload)).status, 'done');
    assert.equal((await listChats(fixture.client)).length, 1);
  });

  test('interrupt a job, whose retry stores its items once', async () => {
    const lock = await lockTable(fixture.databaseUrl, 'items');
    const { chatId } = getBody(await uploadChat(fixture.client));
    await lock.waitForInsert();

    await dropConnectionsAndReconnect();
    await lock.release();

    assert.equal((await waitForChat(fixture.client, chatId)).status, 'done');
    assert.equal((await listChatItems(fixture.client, chatId)).length, 6);
  });
});

describe('a database that refuses connections', () => {
  const log = createLogRecorder();
  const fixture = useServer('PostgreSQL', { logger: log.logger });

  for (const path of ['/health', '/chats']) {
    test(`fails GET ${path} with service_unavailable`, async () => {
      const response = await runDuringOutage(fixture.databaseUrl, () => fixture.client.get(path));

      assertError(response, 503, 'service_unavailable');
    });
  }

  test('does not stop the workers from finishing an import after it recovers', async () => {
    await runDuringOutage(fixture.databaseUrl, () => {
      log.entries.length = 0;
      return log.waitForEntry({ msg: 'job queue error' });
    });

    assert.equal((await importChat(fixture.client)).status, 'done');
  });
});

describe('blocked transactions', () => {
  const fixture = useServer('PostgreSQL');

  test('do not delay a status poll', async () => {
    const { id: chatId, spaceId } = await importChat(fixture.client);
    const lock = await lockTable(fixture.databaseUrl, 'transcripts');
    const uploads = Array.from({ length: 20 }, () => uploadChat(fixture.client, { spaceId }));
    await lock.waitForInsert();

    const response = await fixture.client.get(`/chats/${chatId}`);
    await lock.release();
    await Promise.all(uploads);

    assert.equal(response.status, 200);
  });
});
