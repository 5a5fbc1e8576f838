import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { listChats, listSpaceItems } from '../support/actions.js';
import { assertError, createClient, generateEmail, getBody, signIn } from '../support/client.js';
import { LISTENING_URL, useDeployment } from '../support/deployment.js';
import { spawnScript } from '../support/processes.js';

async function startDevScript(deployment, scriptPath) {
  const child = await deployment.startProcess(scriptPath, LISTENING_URL, { HOST: '127.0.0.1', TOKEN_SECRET: '' });
  const waitForCode = async (email) => (await child.waitForOutput(new RegExp(`code for ${email}: (\\d+)`)))[1];
  return { ...child, mailer: { waitForCode } };
}

/** Returns the port of a TCP server that closes every connection. */
async function startClosingServer(context) {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close());
  return server.address().port;
}

test('the API refuses to start and names every missing setting', async () => {
  const result = await spawnScript('src/index.js', { TOKEN_SECRET: 'short', SMTP_HOST: '' }).waitForExit();

  assert.deepEqual(result, {
    exitCode: 1,
    output:
      'Invalid settings: DATABASE_URL is not set; TOKEN_SECRET must have 32 characters or more; ' +
      'SMTP_HOST is not set; MAIL_FROM is not set\n',
  });
});

for (const scriptPath of ['src/worker.js', 'src/migrate.js', 'dev/index.js']) {
  test(`${scriptPath} reports an unreachable database in one line, without the password`, async (context) => {
    const DATABASE_URL = `postgres://tachles:password123@127.0.0.1:${await startClosingServer(context)}/tachles`;

    const { exitCode, output } = await spawnScript(scriptPath, { DATABASE_URL }).waitForExit();

    assert.equal(exitCode, 1);
    assert.match(output, /^Cannot connect to PostgreSQL at DATABASE_URL: .+\n$/);
    assert.doesNotMatch(output, /password123/);
  });
}

test('a port in use is reported in one line', async (context) => {
  const environment = { HOST: '127.0.0.1', PORT: await startClosingServer(context) };

  const { exitCode, output } = await spawnScript('dev/memory.js', environment).waitForExit();

  assert.equal(exitCode, 1);
  assert.match(output, /^Cannot listen on HOST 127\.0\.0\.1 and PORT \d+: EADDRINUSE\n$/);
});

test('the API limits each client behind a loopback proxy separately', async (context) => {
  const api = await (await useDeployment(context)).startApi({ CODES_PER_IP_PER_HOUR: '1', WORKER_CONCURRENCY: '0' });
  const requestCodeFrom = (ipAddress) =>
    createClient(api.url).send(
      'POST',
      '/auth/code',
      { email: generateEmail(), locale: 'en' },
      { 'x-forwarded-for': ipAddress },
    );
  await requestCodeFrom('192.0.2.1');

  assertError(await requestCodeFrom('192.0.2.1'), 429, 'too_many_codes');
  assert.equal((await requestCodeFrom('192.0.2.2')).status, 204);
});

test('dev/index.js creates the database, seeds the demo account and keeps sessions across a restart', async (context) => {
  const deployment = await useDeployment(context);
  await deployment.dropDatabase();
  const firstServer = await startDevScript(deployment, 'dev/index.js');
  const { session } = await signIn(firstServer, 'demo@example.com');
  await firstServer.stop('SIGTERM');

  const secondServer = await startDevScript(deployment, 'dev/index.js');

  const client = createClient(secondServer.url, session);
  const chats = await listChats(client);
  assert.equal(getBody(await client.get('/me')).displayName, 'Maya');
  assert.equal(new Set(chats.map(({ title }) => title)).size, chats.length);
  assert.ok(chats.every(({ status, selfSender }) => status === 'done' && selfSender !== null));
  assert.ok((await listSpaceItems(client, chats[0].spaceId)).some(({ pinned }) => pinned));
});

test('dev/memory.js expires the demo Chats when its clock is advanced', async (context) => {
  const server = await startDevScript(await useDeployment(context), 'dev/memory.js');
  const client = await signIn(server, 'demo@example.com');
  assert.notDeepEqual(await listChats(client), []);

  getBody(await client.post('/dev/clock?hours=720'));

  await client.refreshSession();
  assert.deepEqual(await listChats(client), []);
});
