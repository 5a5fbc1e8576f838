import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase, startMailServer } from '../../dev/harness.js';
import { spawnCommand, spawnScript } from './processes.js';

export const LISTENING_URL = /listening at (http:\/\/[\d.]+:\d+)/;
export const WORKER_STARTED = /worker started/;
const UNLIMITED_RATE = '1000000000';

/** Provides a temporary database and SMTP server, on which `startApi` and `startWorker` run the production entry points. */
export async function createDeployment() {
  const database = await createTemporaryDatabase();
  const mailServer = await startMailServer();
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'tachles-'));
  const certificatePath = join(temporaryDirectory, 'smtp.pem');
  await writeFile(certificatePath, mailServer.certificate);
  const environment = {
    DATABASE_URL: database.url,
    TOKEN_SECRET: randomUUID(),
    SMTP_HOST: mailServer.host,
    SMTP_PORT: mailServer.port,
    MAIL_FROM: 'no-reply@example.com',
    NODE_EXTRA_CA_CERTS: certificatePath,
    PORT: '0',
    REQUESTS_PER_IP_PER_MINUTE: UNLIMITED_RATE,
    CODES_PER_IP_PER_HOUR: UNLIMITED_RATE,
  };
  const children = [];

  async function registerChild(child, readyPattern) {
    children.push(child);
    const [, url] = await child.waitForOutput(readyPattern);
    return { ...child, url, mailer: mailServer };
  }

  function startProcess(scriptPath, readyPattern, settings) {
    return registerChild(spawnScript(scriptPath, { ...environment, ...settings }), readyPattern);
  }

  function startCommand(command, directory, readyPattern, settings) {
    return registerChild(spawnCommand(command, directory, { ...environment, ...settings }), readyPattern);
  }

  return {
    databaseUrl: database.url,
    dropDatabase: database.drop,
    startProcess,
    startCommand,
    startApi: (settings) => startProcess('src/index.js', LISTENING_URL, settings),
    startWorker: (settings) => startProcess('src/worker.js', WORKER_STARTED, settings),
    async close() {
      // A running process would reconnect and prevent the drop.
      await Promise.all(children.map((child) => child.stop('SIGKILL')));
      await Promise.all([mailServer.close(), database.drop(), rm(temporaryDirectory, { recursive: true })]);
    },
  };
}

/** Returns a deployment that is closed when the test of `testContext` ends. */
export async function useDeployment(testContext) {
  const deployment = await createDeployment();
  testContext.after(deployment.close);
  return deployment;
}
