import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { waitUntil } from '../../dev/wait-until.js';
import { createSpace, importChat, uploadChat } from '../support/actions.js';
import { assertError, getBody, signIn } from '../support/client.js';
import { findTablesContaining } from '../support/database.js';
import { blockSummarizer, useServer } from '../support/fixture.js';
import { createLogRecorder } from '../support/log-recorder.js';
import { buildMessages } from '../support/messages.js';
import { startPartialUpload } from '../support/partial-upload.js';

const MARKER = 'deletionmarker';
const MARKED_UPLOAD = { title: MARKER, messages: buildMessages([[MARKER, MARKER]]) };

const CHAT_TABLES = ['chats', 'items', 'pgboss.job', 'search_entries', 'transcripts'];

const DELETE_BY_SCOPE = {
  'the Chat': (client, chat) => client.delete(`/chats/${chat.id}`),
  'its Space': (client, chat) => client.delete(`/spaces/${chat.spaceId}`),
  'all data': (client) => client.delete('/me/data'),
  'the account': (client) => client.post('/me/deletion-request'),
};

describe('deletion', () => {
  const log = createLogRecorder();
  const fixture = useServer('PostgreSQL', { logger: log.logger });
  const findTables = (...texts) => findTablesContaining(fixture.databaseUrl, ...texts);

  for (const [scope, sendDeletion] of Object.entries(DELETE_BY_SCOPE)) {
    test(`leaves no row of a Chat after deleting ${scope}`, async () => {
      const chat = await importChat(fixture.client, MARKED_UPLOAD);
      assert.deepEqual(await findTables(chat.id, MARKER), CHAT_TABLES);

      getBody(await sendDeletion(fixture.client, chat));

      assert.deepEqual(await findTables(chat.id, MARKER), []);
    });

    test(`leaves no row of a Chat after deleting ${scope} while its job runs`, async () => {
      const summarizer = blockSummarizer(fixture);
      const { id: spaceId } = await createSpace(fixture.client);
      const { chatId } = getBody(await uploadChat(fixture.client, { ...MARKED_UPLOAD, spaceId }));
      await summarizer.started;

      getBody(await sendDeletion(fixture.client, { id: chatId, spaceId }));
      summarizer.release();
      await log.waitForEntry({ msg: 'chat summarized', chatId });

      assert.deepEqual(await findTables(chatId, MARKER), []);
    });
  }

  test('leaves no dead letter of a deleted Chat that had failed', async () => {
    fixture.summarize = () => Promise.reject(new Error('summarizer failure'));
    const chat = await importChat(fixture.client);
    assert.equal(chat.status, 'failed');

    await fixture.client.delete(`/chats/${chat.id}`);

    await waitUntil('no row contains the chat id', async () => (await findTables(chat.id)).length === 0);
  });

  test('leaves only a blank account after deleting all data', async () => {
    const chat = await importChat(fixture.client, MARKED_UPLOAD);
    getBody(await fixture.client.patch(`/chats/${chat.id}`, { selfSender: MARKER }));
    getBody(await fixture.client.patch('/me', { displayName: MARKER }));

    await fixture.client.delete('/me/data');

    assert.deepEqual(await findTables(MARKER), []);
    assert.deepEqual(await findTables(fixture.client.session.user.id), ['users']);
  });

  test('deletes the account and its address at the sweep after a deletion request', async () => {
    const { id, email } = fixture.client.session.user;
    await importChat(fixture.client);

    await fixture.client.post('/me/deletion-request');
    await fixture.server.sweepExpired();

    assert.deepEqual(await findTables(id, email), []);
  });

  test('refuses an upload that was in flight when all data was deleted', async () => {
    const upload = await startPartialUpload(fixture.server, fixture.client);

    await fixture.client.delete('/me/data');

    assertError(await upload.finish(), 401, 'unauthorized');
    assert.deepEqual(await findTables(fixture.client.session.user.id), ['users']);
  });

  test('neither deadlocks nor leaves a row when deletion races with uploads and jobs', async () => {
    async function raceDeletion() {
      const client = await signIn(fixture.server);
      const upload = { ...MARKED_UPLOAD, spaceId: (await createSpace(client)).id };
      await uploadChat(client, upload);
      return Promise.all([uploadChat(client, upload), client.delete('/me/data'), uploadChat(client, upload)]);
    }

    const responses = (await Promise.all(Array.from({ length: 20 }, raceDeletion))).flat();

    assert.deepEqual(
      responses.filter(({ status }) => ![202, 204, 401].includes(status)),
      [],
    );
    assert.deepEqual(await findTables(MARKER), []);
  });
});
