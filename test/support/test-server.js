import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

let serverProcess;

async function readResult() {
  const [{ result }] = await once(serverProcess, 'message');
  return result;
}

function sendCommand(command, argument) {
  serverProcess.send({ command, argument });
  return readResult();
}

/** The in-memory API of the current test file. Await each command before sending the next. */
export const testServer = {
  url: null,
  waitForCode: (email) => sendCommand('waitForCode', email),
  advanceClock: (durationMs) => sendCommand('advanceClock', durationMs),
  /** Makes the summarizer return `items`; null restores the fake summarizer. */
  setSummaryItems: (items) => sendCommand('setSummaryItems', items),
  failSummarizer: () => sendCommand('failSummarizer'),
  pauseSummarizer: () => sendCommand('pauseSummarizer'),
  resumeSummarizer: () => sendCommand('resumeSummarizer'),
};

beforeAll(async () => {
  serverProcess = fork(join(__dirname, 'server-process.mjs'));
  const earlyExit = once(serverProcess, 'exit').then(([exitCode]) => {
    throw new Error(`server-process.mjs ended with exitCode ${exitCode} before it was listening`);
  });
  testServer.url = await Promise.race([readResult(), earlyExit]);
});
afterEach(() => sendCommand('reset'));
afterAll(() => serverProcess.disconnect());
