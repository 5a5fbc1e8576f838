import { createDigestBuilder } from '../../src/digests/digest-builder.js';
import { createJobHandlers } from '../../src/services.js';
import {
  createRateLimitCounterRepository,
  createSessionRepository,
  createSignInCodeRepository,
  createUserRepository,
} from './accounts.js';
import { createChatRepository, createTranscriptRepository } from './chats.js';
import { createItemRepository, createSearchRepository } from './items.js';
import { createMemoryQueue } from './queue.js';
import { createRetentionRepository } from './retention.js';
import { createSpaceRepository } from './spaces.js';
import { createTables } from './tables.js';

/** Implements the interface of src/database/repositories.js. Transactions run one at a time and never roll back. */
function createMemoryRepositories(jobs) {
  const tables = createTables();
  let previousTransaction = Promise.resolve();

  function runTransaction(callback) {
    const result = previousTransaction.then(() => callback(repositories));
    previousTransaction = Promise.allSettled([result]);
    return result;
  }

  const repositories = {
    users: createUserRepository(tables),
    sessions: createSessionRepository(tables),
    signInCodes: createSignInCodeRepository(tables),
    rateLimitCounters: createRateLimitCounterRepository(tables),
    spaces: createSpaceRepository(tables),
    chats: createChatRepository(tables),
    transcripts: createTranscriptRepository(tables),
    items: createItemRepository(tables),
    search: createSearchRepository(tables),
    retention: createRetentionRepository(tables),
    jobs,
    checkConnection: async () => {},
    runTransaction,
    runUserTransaction: (userId, callback) => runTransaction(callback),
  };
  return repositories;
}

/** The in-memory counterpart of `startBackend`. */
export function startMemoryBackend({ summarize, clock, logger }) {
  const queue = createMemoryQueue(logger);
  const repositories = createMemoryRepositories(queue.jobs);
  const handlers = createJobHandlers({ repositories, clock, logger, buildDigest: createDigestBuilder(summarize) });
  queue.start(handlers);
  return { repositories, sweepExpired: handlers.sweepExpired, close: queue.stop };
}
