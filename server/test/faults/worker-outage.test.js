import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { startDatabaseServer, summarizeFake } from '../../dev/harness.js';
import { MINUTE_MS } from '../../src/lib/time.js';
import { uploadChat, waitForChat } from '../support/actions.js';
import { getBody } from '../support/client.js';
import { useServer } from '../support/fixture.js';

describe('a Chat that is uploaded while no worker runs', () => {
  const fixture = useServer('PostgreSQL', { workerConcurrency: 0 });

  for (const [minuteCount, expectedStatus] of [
    [10, 'reading'],
    [16, 'failed'],
  ]) {
    test(`has status ${expectedStatus} after ${minuteCount} minutes`, async () => {
      const { chatId } = getBody(await uploadChat(fixture.client));

      await fixture.advanceClock(minuteCount * MINUTE_MS);
      await fixture.server.sweepExpired();

      assert.equal(getBody(await fixture.client.get(`/chats/${chatId}`)).status, expectedStatus);
    });
  }

  test('finishes when a worker starts', async (context) => {
    const { chatId } = getBody(await uploadChat(fixture.client));

    const server = await startDatabaseServer({ databaseUrl: fixture.databaseUrl, summarize: summarizeFake });
    context.after(server.close);

    assert.equal((await waitForChat(fixture.client, chatId)).status, 'done');
  });
});
