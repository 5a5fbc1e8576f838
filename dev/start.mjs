// `npm run dev`: starts the API, then the browser preview and the bundler for phones.
// With --memory the API is the in-memory stand-in.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

const API_PORT = process.env.PORT ?? '3000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const API_READY_PREFIX = 'API listening';

const rootDirectory = join(import.meta.dirname, '..');
const serverDirectory = join(rootDirectory, 'server');
const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const childProcesses = [];

function stopProcesses() {
  childProcesses.forEach((childProcess) => childProcess.kill());
}

/** Starts a Node process. When any of them exits, the others are stopped. */
function startProcess(nodeArguments, { cwd, env, stdio }) {
  const childProcess = spawn(process.execPath, nodeArguments, { cwd, env: { ...process.env, ...env }, stdio });
  childProcess.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopProcesses();
  });
  childProcesses.push(childProcess);
  return childProcess;
}

/** Resolves once the API accepts requests. */
function startApi(entryPath) {
  const spawnOptions = { cwd: serverDirectory, env: { PORT: API_PORT }, stdio: ['ignore', 'pipe', 'inherit'] };
  const { stdout } = startProcess([entryPath], spawnOptions);
  return new Promise((resolve) => {
    createInterface({ input: stdout }).on('line', (line) => {
      console.log(line);
      if (line.startsWith(API_READY_PREFIX)) resolve();
    });
  });
}

function startPreview() {
  startProcess([expoCliPath, 'start', '--port', PREVIEW_PORT], {
    cwd: join(rootDirectory, 'dev/preview'),
    env: { EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function startPhoneBundler(apiUrl) {
  startProcess([expoCliPath, 'start'], { cwd: rootDirectory, env: { EXPO_PUBLIC_API_URL: apiUrl }, stdio: 'inherit' });
}

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

function startApp() {
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${API_PORT}`;
  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT} (the first load builds the bundle)
  Phone            Scan the QR code with a development build (docs/phone.md). It uses the API at ${phoneApiUrl}
  Demo login       demo@example.com. Its sign-in code, like all mail, is printed here.
`);
  startPreview();
  startPhoneBundler(phoneApiUrl);
}

if (!existsSync(join(serverDirectory, 'node_modules'))) {
  console.error("The server's packages are not installed. Run: npm ci --prefix server");
  process.exit(1);
}
process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);

const { values: options } = parseArgs({ options: { memory: { type: 'boolean' } } });
startApi(options.memory ? 'dev/memory.js' : 'dev/index.js').then(startApp);
