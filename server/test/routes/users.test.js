import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importChat, listChats, listSpaces, searchTitles } from '../support/actions.js';
import { assertProperties } from '../support/assertions.js';
import { assertError, getBody, signIn } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';

describeEachBackend('users', (fixture) => {
  const signInAgain = () => signIn(fixture.server, fixture.client.session.user.email);

  test('changes only the given settings', async () => {
    await fixture.client.patch('/me', { displayName: ' מאיה ', theme: 'dark' });
    await fixture.client.patch('/me', { locale: 'he' });

    const user = getBody(await fixture.client.get('/me'));

    assert.deepEqual(user, { ...fixture.client.session.user, displayName: 'מאיה', theme: 'dark', locale: 'he' });
  });

  test('ignores fields that are not settings', async () => {
    const response = await fixture.client.patch('/me', { email: 'a@example.com', deletionRequestedAt: new Date() });

    assert.deepEqual(getBody(response), fixture.client.session.user);
  });

  test('rejects an unknown theme', async () => {
    assertError(await fixture.client.patch('/me', { theme: 'blue' }), 400, 'invalid_request');
  });

  test('keeps an empty account after deleting all data', async () => {
    await fixture.client.patch('/me', { displayName: 'Maya' });
    await importChat(fixture.client);

    await fixture.client.delete('/me/data');

    const client = await signInAgain();
    assertProperties(client.session.user, { id: fixture.client.session.user.id, displayName: '' });
    assert.deepEqual(await listSpaces(client), []);
    assert.deepEqual(await listChats(client), []);
    assert.deepEqual(await searchTitles(client, 'cups'), []);
  });

  test('revokes the sessions of other devices when deleting all data', async () => {
    const otherDevice = await signInAgain();

    await fixture.client.delete('/me/data');

    assertError(await otherDevice.get('/me'), 401, 'unauthorized');
  });

  test('creates a new account, which the sweep keeps, on sign-in after a deletion request', async () => {
    await fixture.client.post('/me/deletion-request');

    const client = await signInAgain();
    await fixture.server.sweepExpired();

    assert.notEqual(getBody(await client.get('/me')).id, fixture.client.session.user.id);
  });
});
