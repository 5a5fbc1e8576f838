import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { waitUntil } from '../../dev/wait-until.js';
import { startDatabaseServer } from '../../dev/harness.js';
import { DAY_MS } from '../../src/lib/time.js';
import { importChat, updateItem } from '../support/actions.js';
import { generateEmail, requestCode } from '../support/client.js';
import { findTablesContaining, queryRows } from '../support/database.js';
import { useServer } from '../support/fixture.js';
import { buildMessages } from '../support/messages.js';

describe('retention', () => {
  const fixture = useServer('PostgreSQL');
  const findTables = (...texts) => findTablesContaining(fixture.databaseUrl, ...texts);

  async function sweepAfter(durationMs) {
    await fixture.advanceClock(durationMs);
    await fixture.server.sweepExpired();
  }

  test('deletes every uncited message after 24 hours', async () => {
    await fixture.importItems([{ title: 'Bring cups' }], { messages: buildMessages(['Bring cups', 'uncitedmarker']) });
    assert.deepEqual(await findTables('uncitedmarker'), ['transcripts']);

    await sweepAfter(DAY_MS);

    assert.deepEqual(await findTables('uncitedmarker'), []);
  });

  test('deletes the Chat, its pinned items and its job after 30 days', async () => {
    const chat = await importChat(fixture.client);
    await updateItem(fixture.client, chat.items[0], { pinned: true });
    assert.deepEqual(await findTables(chat.id), ['chats', 'items', 'pgboss.job', 'transcripts']);

    await sweepAfter(30 * DAY_MS);

    assert.deepEqual(await findTables(chat.id), []);
    assert.deepEqual(await findTables(chat.spaceId), ['spaces']);
  });

  test('keeps nothing of an older Chat in its re-import', async () => {
    const olderChat = await fixture.importItems([{ title: 'oldmarker' }, { type: 'question', title: 'oldmarker?' }]);
    await updateItem(fixture.client, olderChat.items[0], { pinned: true });
    await fixture.advanceClock(20 * DAY_MS);
    await fixture.importItems([{ title: 'newmarker' }], { spaceId: olderChat.spaceId });

    await sweepAfter(10 * DAY_MS);

    assert.deepEqual(await findTables('oldmarker', olderChat.id, ...olderChat.items.map(({ id }) => id)), []);
    assert.deepEqual(await findTables('newmarker'), ['items', 'search_entries']);
  });

  test('stores neither the address nor the code of a pending sign-in', async () => {
    const email = generateEmail();

    const code = await requestCode(fixture.server, email);

    assert.deepEqual(await findTables(email, code), []);
  });

  test('deletes expired sessions, sign-in codes and rate-limit counters', async () => {
    await requestCode(fixture.server, generateEmail());
    fixture.server.clock.advance(200 * DAY_MS);

    await fixture.server.sweepExpired();

    for (const tableName of ['sessions', 'sign_in_codes', 'rate_limit_counters']) {
      assert.deepEqual(await queryRows(fixture.databaseUrl, `select * from ${tableName}`), []);
    }
  });

  test('schedules the sweep every minute', async () => {
    const schedules = await queryRows(fixture.databaseUrl, 'select name, cron from pgboss.schedule');

    assert.deepEqual(schedules, [{ name: 'sweep', cron: '* * * * *' }]);
  });

  test('sweeps when a process starts', async (context) => {
    const chat = await importChat(fixture.client);
    await fixture.advanceClock(30 * DAY_MS);

    const options = { databaseUrl: fixture.databaseUrl, clock: fixture.server.clock, workerConcurrency: 0 };
    context.after((await startDatabaseServer(options)).close);

    await assert.doesNotReject(waitUntil('the Chat is deleted', async () => (await findTables(chat.id)).length === 0));
  });
});
