import { after, before, beforeEach, describe } from 'node:test';
import { citeMessages } from '../../dev/fake-summarizer.js';
import { createTemporaryDatabase, startDatabaseServer, startMemoryServer, summarizeFake } from '../../dev/harness.js';
import { importChat } from './actions.js';
import { createClient, signIn } from './client.js';

/**
 * Runs a server on `backend` ('memory' or 'PostgreSQL') for the enclosing suite. Before each test it resets the clock
 * and `fixture.summarize`, and signs `fixture.client` in as a new user.
 */
export function useServer(backend, serverOptions = {}) {
  let database;
  const fixture = {
    /** Also refreshes the client's access token, which would otherwise expire. */
    async advanceClock(durationMs) {
      fixture.server.clock.advance(durationMs);
      await fixture.client.refreshSession();
    },

    /** Imports a Chat whose digest is `items`. An item is a to-do that cites all of message 0 unless it says otherwise. */
    importItems(items, upload) {
      fixture.summarize = (messages) =>
        items.map(({ sourceRefs = [0], ...item }) => ({
          type: 'todo',
          ...citeMessages(...sourceRefs.map((index) => messages[index])),
          ...item,
        }));
      return importChat(fixture.client, upload);
    },
  };

  before(async () => {
    const options = { summarize: (...parameters) => fixture.summarize(...parameters), ...serverOptions };
    if (backend === 'memory') {
      fixture.server = await startMemoryServer(options);
    } else {
      database = await createTemporaryDatabase();
      fixture.databaseUrl = database.url;
      fixture.server = await startDatabaseServer({ ...options, databaseUrl: database.url });
    }
    fixture.anonymousClient = createClient(fixture.server.url);
  });

  beforeEach(async () => {
    fixture.server.clock.reset();
    fixture.summarize = summarizeFake;
    fixture.client = await signIn(fixture.server);
  });

  after(async () => {
    await fixture.server?.close();
    await database?.drop();
  });

  return fixture;
}

/** Defines a suite once per backend, and passes it the fixture of `useServer`. */
export function describeEachBackend(suiteName, defineTests, serverOptions) {
  for (const backend of ['memory', 'PostgreSQL']) {
    describe(`${suiteName} (${backend})`, () => defineTests(useServer(backend, serverOptions)));
  }
}

/** Blocks the fixture's summarizer. `started` resolves when a job reaches it, and `release()` lets the job finish. */
export function blockSummarizer(fixture) {
  const barrier = {};
  const released = new Promise((resolve) => (barrier.release = resolve));
  barrier.started = new Promise((resolve) => {
    fixture.summarize = async (messages) => {
      resolve();
      await released;
      return summarizeFake(messages);
    };
  });
  return barrier;
}
