import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMemoryServer } from '../../dev/harness.js';
import { assertError, createClient, generateEmail } from '../support/client.js';

async function createLimitedClient(context, rateLimits) {
  const server = await startMemoryServer({ rateLimits });
  context.after(server.close);
  return createClient(server.url);
}

test('limits requests per IP address, counting those without a valid token', async (context) => {
  const client = await createLimitedClient(context, { requestsPerIpPerMinute: 2 });
  await client.get('/me');
  await client.get('/me');

  const response = await client.get('/me');

  assertError(response, 429, 'too_many_requests');
  assert.ok(Number(response.headers.get('retry-after')) > 0);
});

test('limits sign-in codes per IP address, ignoring X-Forwarded-For from an untrusted peer', async (context) => {
  const client = await createLimitedClient(context, { codesPerIpPerHour: 1 });
  const postEmail = (headers) => client.send('POST', '/auth/code', { email: generateEmail(), locale: 'en' }, headers);
  await postEmail();

  assertError(await postEmail({ 'x-forwarded-for': '192.0.2.1' }), 429, 'too_many_codes');
});
