import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase, startMailServer } from '../../dev/harness.js';
import { waitUntil } from '../../dev/wait-until.js';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);
export const LISTENING_URL = /listening at (http:\/\/[\d.]+:\d+)/;
const UNREACHABLE_RATE_LIMIT = '1000000000';

/** Runs a script of the server with only the variables in `environment`. */
export function spawnScript(scriptPath, environment) {
  const child = spawn(process.execPath, [scriptPath], { cwd: SERVER_DIRECTORY, env: environment });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', (text) => (output += text));

  function matchOutput(pattern) {
    if (child.exitCode !== null && !pattern.test(output)) throw new Error(`${scriptPath} exited: ${output}`);
    return output.match(pattern);
  }

  const waitForExit = async () => ({ exitCode: (await closed)[0], output });
  return {
    waitForOutput: (pattern) => waitUntil(`${scriptPath} prints ${pattern}`, () => matchOutput(pattern)),
    waitForExit,
    stop(signal) {
      child.kill(signal);
      return waitForExit();
    },
  };
}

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
    REQUESTS_PER_IP_PER_MINUTE: UNREACHABLE_RATE_LIMIT,
    CODES_PER_IP_PER_HOUR: UNREACHABLE_RATE_LIMIT,
  };
  const children = [];

  async function startProcess(scriptPath, readyPattern, settings) {
    const child = spawnScript(scriptPath, { ...environment, ...settings });
    children.push(child);
    const [, url] = await child.waitForOutput(readyPattern);
    return { ...child, url, mailer: mailServer };
  }

  return {
    databaseUrl: database.url,
    dropDatabase: database.drop,
    startProcess,
    startApi: (settings) => startProcess('src/index.js', LISTENING_URL, settings),
    startWorker: (settings) => startProcess('src/worker.js', /worker started/, settings),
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
