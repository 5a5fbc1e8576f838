import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getTitles, importChat, listChatItems, uploadChat, waitForChat } from '../support/actions.js';
import { getBody, signIn } from '../support/client.js';
import { lockTable } from '../support/database.js';
import { useDeployment } from '../support/deployment.js';
import { startPartialUpload } from '../support/partial-upload.js';

/** Uploads a Chat, locks `tableName`, and starts the worker that takes the job. */
async function startJobWithLockedTable(deployment, tableName) {
  const client = await signIn(await deployment.startApi({ WORKER_CONCURRENCY: '0' }));
  const { chatId } = getBody(await uploadChat(client));
  const lock = await lockTable(deployment.databaseUrl, tableName);
  return { client, worker: await deployment.startWorker(), lock, chatId };
}

describe('signals', { concurrency: true }, () => {
  test('another worker finishes a Chat once after SIGKILL in mid-job', async (context) => {
    const deployment = await useDeployment(context);
    const { client, worker, lock, chatId } = await startJobWithLockedTable(deployment, 'obsolete_items');
    // The job has inserted its items and not committed them.
    await lock.waitForInsert();

    await worker.stop('SIGKILL');
    await lock.release();
    await deployment.startWorker();

    assert.equal((await waitForChat(client, chatId, { intervalMs: 250 })).status, 'done');
    const expectedTitles = getTitles((await importChat(client)).items);
    assert.notDeepEqual(expectedTitles, []);
    assert.deepEqual(getTitles(await listChatItems(client, chatId)), expectedTitles);
  });

  test('a worker finishes its running job after SIGTERM', async (context) => {
    const { client, worker, lock, chatId } = await startJobWithLockedTable(await useDeployment(context), 'chats');
    // The job's first statement, so it still needs the summarizer's threads and new connections.
    await lock.waitForStatement('update chats set status = $4,');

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
