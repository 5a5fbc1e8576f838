// The in-memory API in a process of its own, since Jest's React Native environment cannot load the server's modules.
// test-server.js calls `commands` over the IPC channel.
import { createMemoryMailer, startMemoryServer, summarizeFake } from '../../server/dev/harness.js';

let summarize = summarizeFake;
let summarizerPause = Promise.resolve();
let resumeSummarizer = () => {};

const mailer = createMemoryMailer();
const server = await startMemoryServer({
  mailer,
  summarize: (...summarizeArguments) => summarizerPause.then(() => summarize(...summarizeArguments)),
});

const commands = {
  waitForCode: (email) => mailer.waitForCode(email),
  advanceClock: (durationMs) => server.clock.advance(durationMs),
  setSummaryItems(items) {
    summarize = items ? () => items : summarizeFake;
  },
  failSummarizer() {
    summarize = () => Promise.reject(new Error('The test made summarize fail'));
  },
  pauseSummarizer() {
    summarizerPause = new Promise((resolve) => {
      resumeSummarizer = resolve;
    });
  },
  resumeSummarizer: () => resumeSummarizer(),
  reset() {
    server.clock.reset();
    summarize = summarizeFake;
    resumeSummarizer();
  },
};

process.on('message', async ({ command, argument }) => process.send({ result: await commands[command](argument) }));
process.on('disconnect', () => process.exit());
process.send({ result: server.url });
