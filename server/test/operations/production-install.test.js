import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { importChat } from '../support/actions.js';
import { signIn } from '../support/client.js';
import { createDeployment, LISTENING_URL, WORKER_STARTED } from '../support/deployment.js';
import { SERVER_DIRECTORY } from '../support/processes.js';

const PRODUCTION_PATHS = ['package.json', 'migrations', 'src'];
const TOP_LEVEL_PACKAGE_PATH = /^node_modules\/(@[^/]+\/)?[^/]+$/;

async function readServerJson(fileName) {
  return JSON.parse(await readFile(join(SERVER_DIRECTORY, fileName), 'utf8'));
}

/** Copies the production files to `directory`, and links the packages that `npm ci --omit=dev` would install. */
async function installProductionFiles(directory) {
  for (const path of PRODUCTION_PATHS) {
    await cp(join(SERVER_DIRECTORY, path), join(directory, path), { recursive: true });
  }
  const { packages } = await readServerJson('package-lock.json');
  for (const [path, { dev: isDevDependency }] of Object.entries(packages)) {
    if (isDevDependency || !TOP_LEVEL_PACKAGE_PATH.test(path)) continue;
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await symlink(join(SERVER_DIRECTORY, path), join(directory, path));
  }
}

describe('the start and worker scripts, with only production files and dependencies', () => {
  let directory;
  let deployment;
  let api;
  let worker;

  before(async () => {
    directory = await mkdtemp(join(tmpdir(), 'tachles-'));
    deployment = await createDeployment();
    await installProductionFiles(directory);
    const { scripts } = await readServerJson('package.json');
    [api, worker] = await Promise.all([
      deployment.startCommand(scripts.start, directory, LISTENING_URL, { WORKER_CONCURRENCY: '0' }),
      deployment.startCommand(scripts.worker, directory, WORKER_STARTED),
    ]);
  });

  after(async () => {
    await deployment.close();
    await rm(directory, { recursive: true });
  });

  test('summarize an uploaded chat', async () => {
    const { status, items } = await importChat(await signIn(api));

    assert.equal(status, 'done');
    assert.ok(items.some(({ type }) => type === 'event'));
  });

  test('exit with code 0 on SIGTERM, having printed only JSON lines', async () => {
    for (const child of [api, worker]) {
      const { exitCode, output } = await child.stop('SIGTERM');

      assert.equal(exitCode, 0);
      for (const line of output.trim().split('\n')) assert.equal(typeof JSON.parse(line).level, 'number');
    }
  });
});
