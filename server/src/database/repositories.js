import { createSessionRepository } from '../auth/session-repository.js';
import { createSignInCodeRepository } from '../auth/sign-in-code-repository.js';
import { createChatRepository } from '../chats/repository.js';
import { createTranscriptRepository } from '../chats/transcript-repository.js';
import { createItemRepository } from '../items/repository.js';
import { createJobRepository } from '../jobs/repository.js';
import { createRateLimitCounterRepository } from '../rate-limits/repository.js';
import { createRetentionRepository } from '../retention/repository.js';
import { createSearchRepository } from '../search/repository.js';
import { createSpaceRepository } from '../spaces/repository.js';
import { createUserRepository } from '../users/repository.js';

function bindRepositories(database, boss) {
  return {
    users: createUserRepository(database),
    sessions: createSessionRepository(database),
    signInCodes: createSignInCodeRepository(database),
    rateLimitCounters: createRateLimitCounterRepository(database),
    spaces: createSpaceRepository(database),
    chats: createChatRepository(database),
    transcripts: createTranscriptRepository(database),
    items: createItemRepository(database),
    search: createSearchRepository(database),
    retention: createRetentionRepository(database),
    jobs: createJobRepository(database, boss),
  };
}

/** A transaction's callback receives the same repositories, bound to that transaction. */
export function createRepositories(database, boss) {
  return {
    ...bindRepositories(database, boss),

    checkConnection: () => database.execute('select 1'),

    runTransaction: (callback) =>
      database.runTransaction((transaction) => callback(bindRepositories(transaction, boss))),

    /** Locks the user's row first, which serializes that user's imports, edits and deletions across processes. */
    runUserTransaction: (userId, callback) =>
      database.runTransaction(async (transaction) => {
        await transaction.execute('select from users where id = $1 for no key update', [userId]);
        return callback(bindRepositories(transaction, boss));
      }),
  };
}
