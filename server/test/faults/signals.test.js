import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getTitles, importChat, listChatItems, uploadChat, waitForChat } from '../support/actions.js';
import { getBody, signIn } from '../support/client.js';
import { lockTable } from '../support/database.js';
import { useDeployment } from '../support/deployment.js';
import { startPartialUpload } from '../support/partial-upload.js';

/** Starts an API and a worker, and blocks the worker's job after it inserts the items and before it commits. */
async function startBlockedJob(deployment) {
  const [api, worker] = await Promise.all([deployment.startApi({ WORKER_CONCURRENCY: '0' }), deployment.startWorker()]);
  const client = await signIn(api);
  const lock = await lockTable(deployment.databaseUrl, 'obsolete_items');
  const { chatId } = getBody(await uploadChat(client));
  await lock.waitForInsert();
  return { client, worker, lock, chatId };
}

describe('signals', { concurrency: true }, () => {
  test('another worker finishes a Chat once after SIGKILL in mid-job', async (context) => {
    const deployment = await useDeployment(context);
    const { client, worker, lock, chatId } = await startBlockedJob(deployment);

    await worker.stop('SIGKILL');
    await lock.release();
    await deployment.startWorker();

    assert.equal((await waitForChat(client, chatId, { intervalMs: 250 })).status, 'done');
    const expectedTitles = getTitles((await importChat(client)).items);
    assert.notDeepEqual(expectedTitles, []);
    assert.deepEqual(getTitles(await listChatItems(client, chatId)), expectedTitles);
  });

  test('a worker finishes its running job after SIGTERM', async (context) => {
    const { client, worker, lock, chatId } = await startBlockedJob(await useDeployment(context));

    const exit = worker.stop('SIGTERM');
    await worker.waitForOutput(/draining/);
    await lock.release();

    assert.equal((await exit).exitCode, 0);
    assert.equal(getBody(await client.get(`/chats/${chatId}`)).status, 'done');
  });

  test('an API process completes an upload in flight after SIGTERM, and closes its keep-alive connection', async (context) => {
    const api = await (await useDeployment(context)).startApi();
    const upload = await startPartialUpload(api, await signIn(api));

    const exit = api.stop('SIGTERM');
    await api.waitForOutput(/draining/);

    const { status, headers } = await upload.finish();
    assert.deepEqual([status, headers.connection], [202, 'close']);
    assert.equal((await exit).exitCode, 0);
  });
});
