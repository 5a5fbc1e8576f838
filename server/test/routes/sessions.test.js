import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDecoder, createSigner } from 'fast-jwt';
import { DAY_MS, MINUTE_MS } from '../../src/lib/time.js';
import { assertError, createClient, getBody, signIn } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';

describeEachBackend('sessions', (fixture) => {
  const postRefreshToken = (refreshToken) => fixture.anonymousClient.post('/auth/refresh', { refreshToken });
  const getUser = (accessToken) => createClient(fixture.server.url, { accessToken }).get('/me');
  const getClaims = () => createDecoder()(fixture.client.session.accessToken);

  test('replaces an access token that expired after 15 minutes', async () => {
    fixture.server.clock.advance(15 * MINUTE_MS);
    assertError(await fixture.client.get('/me'), 401, 'unauthorized');

    await fixture.client.refreshSession();

    assert.equal((await fixture.client.get('/me')).status, 200);
  });

  test('rejects an unsigned access token', async () => {
    const unsignedToken = createSigner({ algorithm: 'none' })(getClaims());

    assertError(await getUser(unsignedToken), 401, 'unauthorized');
  });

  test('rejects an access token signed with another key', async () => {
    assertError(await getUser(createSigner({ key: 'other' })(getClaims())), 401, 'unauthorized');
  });

  test('rejects each kind of token in the role of the other', async () => {
    const { accessToken, refreshToken } = fixture.client.session;

    assertError(await getUser(refreshToken), 401, 'unauthorized');
    assertError(await postRefreshToken(accessToken), 401, 'unauthorized');
  });

  test('rejects an altered refresh token without revoking the session', async () => {
    const alteredToken = fixture.client.session.refreshToken.replace('.0.', '.7.');

    assertError(await postRefreshToken(alteredToken), 401, 'unauthorized');
    assert.equal((await fixture.client.get('/me')).status, 200);
  });

  test('issues the same refresh token again after a lost response', async () => {
    const { refreshToken } = fixture.client.session;
    const lostTokens = getBody(await postRefreshToken(refreshToken));
    fixture.server.clock.advance(DAY_MS);

    const tokens = getBody(await postRefreshToken(refreshToken));

    assert.equal(tokens.refreshToken, lostTokens.refreshToken);
    assert.equal((await getUser(tokens.accessToken)).status, 200);
  });

  test('gives concurrent refreshes the same refresh token', async () => {
    const { refreshToken } = fixture.client.session;

    const responses = await Promise.all(Array.from({ length: 5 }, () => postRefreshToken(refreshToken)));

    assert.equal(new Set(responses.map((response) => getBody(response).refreshToken)).size, 1);
  });

  test('revokes the session when a refresh token is used after its successor', async () => {
    const { refreshToken: firstToken } = fixture.client.session;
    await fixture.client.refreshSession();
    await fixture.client.refreshSession();

    assertError(await postRefreshToken(firstToken), 401, 'unauthorized');
    assertError(await fixture.client.get('/me'), 401, 'unauthorized');
  });

  test('expires a session 90 days after its last refresh', async () => {
    await fixture.advanceClock(89 * DAY_MS);
    await fixture.advanceClock(89 * DAY_MS);

    fixture.server.clock.advance(90 * DAY_MS);

    assertError(await postRefreshToken(fixture.client.session.refreshToken), 401, 'unauthorized');
  });

  for (const [method, path] of [
    ['POST', '/auth/sign-out'],
    ['DELETE', '/me/data'],
    ['POST', '/me/deletion-request'],
  ]) {
    test(`rejects both tokens after ${method} ${path}`, async () => {
      assert.equal((await fixture.client.send(method, path)).status, 204);

      assertError(await fixture.client.get('/me'), 401, 'unauthorized');
      assertError(await postRefreshToken(fixture.client.session.refreshToken), 401, 'unauthorized');
    });
  }

  test("keeps the user's other sessions on sign-out", async () => {
    const otherDevice = await signIn(fixture.server, fixture.client.session.user.email);

    await fixture.client.post('/auth/sign-out');

    assert.equal((await otherDevice.get('/me')).status, 200);
  });
});
