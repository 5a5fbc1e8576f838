import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { importChat, searchTitles, uploadChat } from '../support/actions.js';
import { assertError, signIn } from '../support/client.js';
import { queryRows, runDuringOutage } from '../support/database.js';
import { useServer } from '../support/fixture.js';
import { createLogRecorder } from '../support/log-recorder.js';
import { buildMessages } from '../support/messages.js';

const MARKER = 'privatemarker';
const MARKED_EMAIL = `${MARKER}@example.com`;
const MARKED_UPLOAD = { title: MARKER, messages: buildMessages([[MARKER, MARKER]]) };

function assertNoMarker(value) {
  assert.doesNotMatch(JSON.stringify(value), new RegExp(MARKER));
}

describe('private text', () => {
  const log = createLogRecorder();
  const fixture = useServer('PostgreSQL', { logger: log.logger });

  test('is not logged by sign-in, import or search', async () => {
    const client = await signIn(fixture.server, MARKED_EMAIL);
    await importChat(client, MARKED_UPLOAD);
    await searchTitles(client, MARKER);

    assert.ok(log.entries.some((entry) => entry.req?.route === '/search'));
    assertNoMarker(log.entries);
  });

  test('is not logged from invalid requests', async () => {
    await fixture.client.get(`/${MARKER}?q=${MARKER}`);
    await fixture.client.get(`/chats/${MARKER}%E0%A4%A`);
    await fixture.client.send('PATCH', '/me', `{${MARKER}`, { 'content-type': 'application/json' });
    await uploadChat(fixture.client, { file: MARKER });

    assertNoMarker(log.entries);
  });

  test('is not logged from an SMTP error that quotes the address', async (context) => {
    const error = Object.assign(new Error(`550 ${MARKED_EMAIL}`), { code: 'EENVELOPE', rejected: [MARKED_EMAIL] });
    context.mock.method(fixture.server.mailer, 'sendMail', () => Promise.reject(error));

    await fixture.anonymousClient.post('/auth/code', { email: MARKED_EMAIL, locale: 'en' });

    assert.ok(log.entries.some((entry) => entry.err?.cause?.code === 'EENVELOPE'));
    assertNoMarker(log.entries);
  });

  test('is neither logged nor returned from a database error that quotes the row', async (context) => {
    await queryRows(fixture.databaseUrl, 'alter table chats add constraint rejects_all check (false) not valid');
    context.after(() => queryRows(fixture.databaseUrl, 'alter table chats drop constraint rejects_all'));

    const response = await uploadChat(fixture.client, MARKED_UPLOAD);

    assertError(response, 500, 'internal_error');
    assert.ok(log.entries.some((entry) => entry.err?.code === '23514'));
    assertNoMarker([log.entries, response.body]);
  });

  test('is not logged from a search that fails', async () => {
    const response = await runDuringOutage(fixture.databaseUrl, () => fixture.client.get(`/search?q=${MARKER}`));

    assertError(response, 503, 'service_unavailable');
    assertNoMarker(log.entries);
  });

  test('reaches no log and no job row from a summarizer error that quotes the chat', async () => {
    fixture.summarize = ([{ text }]) => {
      throw new Error(`cannot parse ${text}\n    at ${text}`, { cause: text });
    };

    const chat = await importChat(fixture.client, MARKED_UPLOAD);

    assert.equal(chat.status, 'failed');
    assertNoMarker([log.entries, await queryRows(fixture.databaseUrl, 'select * from pgboss.job')]);
  });
});
