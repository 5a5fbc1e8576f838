import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProperties } from '../support/assertions.js';
import { assertError } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';

describeEachBackend('HTTP', (fixture) => {
  test('reports health without a session', async () => {
    assertProperties(await fixture.anonymousClient.get('/health'), { status: 200, body: { status: 'ok' } });
  });

  test('sends HSTS and forbids caching', async () => {
    const { headers } = await fixture.client.get('/me');

    assert.equal(headers.get('strict-transport-security'), 'max-age=31536000; includeSubDomains');
    assert.equal(headers.get('cache-control'), 'no-store');
  });

  test('responds to an unknown route with not_found', async () => {
    assertError(await fixture.client.get('/unknown'), 404, 'not_found');
  });

  for (const path of ['/chats/not-a-uuid', '/chats/%00', '/chats/%E0%A4%A']) {
    test(`rejects the malformed id in ${path}`, async () => {
      assertError(await fixture.client.get(path), 400, 'invalid_request');
    });
  }

  test('rejects malformed JSON', async () => {
    const response = await fixture.client.send('PATCH', '/me', '{', { 'content-type': 'application/json' });

    assertError(response, 400, 'invalid_request');
  });

  for (const contentType of ['application/x-www-form-urlencoded', 'application/json']) {
    test(`accepts an empty body sent as ${contentType}`, async () => {
      const response = await fixture.client.send('POST', '/auth/sign-out', '', { 'content-type': contentType });

      assert.equal(response.status, 204);
    });
  }
});
