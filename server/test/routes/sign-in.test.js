import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../src/lib/time.js';
import { assertProperties, countStatuses } from '../support/assertions.js';
import { assertError, generateEmail, requestCode, signIn } from '../support/client.js';
import { describeEachBackend } from '../support/fixture.js';

const WRONG_CODE = '00000000';
const SERVER_OPTIONS = { rateLimits: { codesPerEmailPerHour: 3 } };

describeEachBackend('sign-in', defineTests, SERVER_OPTIONS);

function defineTests(fixture) {
  const postEmail = (email) => fixture.anonymousClient.post('/auth/code', { email, locale: 'en' });
  const verifyCode = (email, code) => fixture.anonymousClient.post('/auth/verify', { email, code });

  async function startSignIn() {
    const email = generateEmail();
    return { email, code: await requestCode(fixture.server, email) };
  }

  test('creates an account with default settings on first use', async () => {
    const { email, code } = await startSignIn();

    const { body } = await verifyCode(email, code);

    assertProperties(body.user, {
      email,
      displayName: '',
      locale: 'system',
      theme: 'system',
      deletionRequestedAt: null,
    });
  });

  test('finds the same account regardless of letter case', async () => {
    const { user } = fixture.client.session;

    const { session } = await signIn(fixture.server, user.email.toUpperCase());

    assert.equal(session.user.id, user.id);
  });

  test('gives known and unknown addresses the same empty response', async () => {
    assertProperties(await postEmail(fixture.client.session.user.email), { status: 204, body: null });
    assertProperties(await postEmail(generateEmail()), { status: 204, body: null });
  });

  for (const email of [
    'dana',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a\0@example.com',
  ]) {
    test(`rejects the address ${JSON.stringify(email)}`, async () => {
      assertError(await postEmail(email), 400, 'invalid_request');
    });
  }

  test('rejects a wrong code and still accepts the right one', async () => {
    const { email, code } = await startSignIn();

    assertError(await verifyCode(email, WRONG_CODE), 400, 'invalid_code');
    assert.equal((await verifyCode(email, code)).status, 200);
  });

  test("rejects another address's code", async () => {
    const { email } = await startSignIn();
    const { code: otherCode } = await startSignIn();

    assertError(await verifyCode(email, otherCode), 400, 'invalid_code');
  });

  test('rejects a code after 10 minutes', async () => {
    const { email, code } = await startSignIn();

    await fixture.advanceClock(10 * MINUTE_MS);

    assertError(await verifyCode(email, code), 400, 'invalid_code');
  });

  test('rejects a code that a newer one replaced', async () => {
    const { email, code } = await startSignIn();

    await requestCode(fixture.server, email);

    assertError(await verifyCode(email, code), 400, 'invalid_code');
  });

  test('accepts a code once, even from concurrent requests', async () => {
    const { email, code } = await startSignIn();

    const responses = await Promise.all(Array.from({ length: 4 }, () => verifyCode(email, code)));

    assert.deepEqual(countStatuses(responses), { 200: 1, 400: 3 });
  });

  test('allows five of many concurrent attempts, and then refuses the right code', async () => {
    const { email, code } = await startSignIn();

    const responses = await Promise.all(Array.from({ length: 30 }, () => verifyCode(email, WRONG_CODE)));

    assert.deepEqual(countStatuses(responses), { 400: 5, 429: 25 });
    assertError(await verifyCode(email, code), 429, 'too_many_attempts');
  });

  test('limits the codes per address for one hour', async () => {
    const email = generateEmail();
    await Promise.all([postEmail(email), postEmail(email), postEmail(email)]);

    assertError(await postEmail(email), 429, 'too_many_codes');
    await fixture.advanceClock(HOUR_MS);
    assert.equal((await postEmail(email)).status, 204);
  });

  test('keeps the previous code and the quota when delivery fails', async (context) => {
    const { email, code } = await startSignIn();
    context.mock.method(fixture.server.mailer, 'sendMail', () => Promise.reject(new Error('refused')), { times: 3 });

    for (let attempt = 0; attempt < 3; attempt += 1) assertError(await postEmail(email), 503, 'mail_unavailable');

    assert.equal((await verifyCode(email, code)).status, 200);
    assert.equal((await postEmail(email)).status, 204);
  });
}
