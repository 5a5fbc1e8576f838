import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { waitUntil } from '../../dev/wait-until.js';
import { createSpace, importChat, uploadChat } from '../support/actions.js';
import { countStatuses } from '../support/assertions.js';
import { createClient, generateEmail, getBody, requestCode, signIn } from '../support/client.js';
import { queryRows } from '../support/database.js';
import { createDeployment } from '../support/deployment.js';

describe('two API processes and two workers', () => {
  let deployment;
  let apis;
  let workers;

  before(async () => {
    deployment = await createDeployment();
    const startApi = () => deployment.startApi({ WORKER_CONCURRENCY: '0' });
    // Starting together also makes them race to migrate the empty database.
    const processes = await Promise.all([startApi(), startApi(), deployment.startWorker(), deployment.startWorker()]);
    apis = processes.slice(0, 2);
    workers = processes.slice(2);
  });

  after(() => deployment.close());

  /** Sends `requestCount` concurrent requests, alternating between the API processes. */
  function sendToBothApis(requestCount, session, send) {
    return Promise.all(
      Array.from({ length: requestCount }, (_, index) => send(createClient(apis[index % 2].url, session))),
    );
  }

  test('finish 200 concurrent imports with none lost or doubled', async () => {
    const clients = await Promise.all(Array.from({ length: 10 }, () => signIn(apis[0])));
    const expectedItemCount = (await importChat(clients[0])).items.length;

    const responses = await Promise.all(clients.map(({ session }) => sendToBothApis(20, session, uploadChat)));

    const chatIds = responses.flat().map((response) => getBody(response).chatId);
    const listInProgress = () =>
      queryRows(deployment.databaseUrl, "select from chats where status not in ('done', 'failed')");
    await waitUntil('no Chat is in progress', async () => (await listInProgress()).length === 0, { intervalMs: 250 });
    const outcomes = await queryRows(
      deployment.databaseUrl,
      `select status, item_count, count(*)::integer as chat_count
       from chats, lateral (select count(*)::integer as item_count from items where chat_id = chats.id) as counts
       where id = any($1) group by status, item_count`,
      [chatIds],
    );
    assert.ok(expectedItemCount > 0);
    assert.deepEqual(outcomes, [{ status: 'done', item_count: expectedItemCount, chat_count: 200 }]);
    await Promise.all(workers.map((worker) => worker.waitForOutput(/chat summarized/)));
  });

  test('create one Chat from retries of one upload', async () => {
    const client = await signIn(apis[0]);
    const upload = { spaceId: (await createSpace(client)).id, idempotencyKey: 'key' };

    const responses = await sendToBothApis(10, client.session, (apiClient) => uploadChat(apiClient, upload));

    assert.equal(new Set(responses.map((response) => getBody(response).chatId)).size, 1);
  });

  test('share the limit on codes per address', async () => {
    const body = { email: generateEmail(), locale: 'en' };

    const responses = await sendToBothApis(16, {}, (client) => client.post('/auth/code', body));

    assert.deepEqual(countStatuses(responses), { 204: 10, 429: 6 });
  });

  test('share the limit on attempts per code', async () => {
    const email = generateEmail();
    await requestCode(apis[0], email);

    const responses = await sendToBothApis(16, {}, (client) =>
      client.post('/auth/verify', { email, code: '00000000' }),
    );

    assert.deepEqual(countStatuses(responses), { 400: 5, 429: 11 });
  });
});
