import { createSessionService } from './auth/session-service.js';
import { createSignInService } from './auth/sign-in-service.js';
import { createChatService } from './chats/service.js';
import { createDigestService } from './digests/service.js';
import { createImportService } from './imports/service.js';
import { createItemService } from './items/service.js';
import { createKeyedHasher } from './lib/keyed-hash.js';
import { createRateLimiter } from './rate-limits/service.js';
import { createRetentionService } from './retention/service.js';
import { createSearchService } from './search/service.js';
import { createSpaceService } from './spaces/service.js';
import { createUserService } from './users/service.js';

/** Creates the services that the routes call. */
export function createServices({ repositories, mailer, clock, tokenSecret, rateLimits, parseTranscript }) {
  const computeHash = createKeyedHasher(tokenSecret);
  const rateLimiter = createRateLimiter({ repositories, clock, computeHash });
  const users = createUserService({ repositories, clock });
  const sessions = createSessionService({ repositories, clock, computeHash });
  return {
    users,
    sessions,
    signIn: createSignInService({ repositories, clock, computeHash, mailer, rateLimiter, rateLimits, users, sessions }),
    spaces: createSpaceService({ repositories, clock }),
    imports: createImportService({ repositories, clock, rateLimiter, parseTranscript }),
    chats: createChatService({ repositories, clock }),
    items: createItemService({ repositories, clock }),
    search: createSearchService({ repositories, clock }),
    health: { checkConnection: repositories.checkConnection },
  };
}

/** Creates the functions that the job queue calls: `{ summarizeChat, failChat, sweepExpired }`. */
export function createJobHandlers({ repositories, clock, logger, buildDigest }) {
  return {
    ...createDigestService({ repositories, clock, logger, buildDigest }),
    ...createRetentionService({ repositories, clock }),
  };
}
