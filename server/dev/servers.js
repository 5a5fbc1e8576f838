import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import { startApiServer } from '../src/api-server.js';
import { startBackend } from '../src/backend.js';
import { DEFAULT_WORKER_CONCURRENCY } from '../src/config.js';
import { createDigestBuilder } from '../src/digests/digest-builder.js';
import { createLogger } from '../src/lib/logger.js';
import { DEFAULT_RATE_LIMITS } from '../src/rate-limits/service.js';
import { createAdjustableClock } from './adjustable-clock.js';
import { summarizeFake } from './fake-summarizer.js';
import { createMemoryMailer } from './mailers.js';
import { startMemoryBackend } from './memory-store/backend.js';

/** The browser preview has another origin. A phone needs no CORS, so production has none. */
const CORS_OPTIONS = { origin: true, methods: ['GET', 'POST', 'PATCH', 'DELETE'] };

const UNLIMITED_RATES = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, Number.MAX_SAFE_INTEGER]),
);

function applyDefaults({
  host = '127.0.0.1',
  port = 0,
  mailer = createMemoryMailer(),
  clock = createAdjustableClock(),
  logger = createLogger('silent'),
  tokenSecret = randomUUID(),
  rateLimits = {},
  plugins = [],
}) {
  return { host, port, mailer, clock, logger, tokenSecret, plugins, rateLimits: { ...UNLIMITED_RATES, ...rateLimits } };
}

async function startOnBackend(backend, settings) {
  const { clock, mailer } = settings;
  const { repositories, sweepExpired } = backend;
  const plugins = [[cors, CORS_OPTIONS], ...settings.plugins];
  const apiServer = await startApiServer({ ...settings, repositories, plugins });

  async function close() {
    await apiServer.close();
    await backend.close();
  }

  return { url: apiServer.url, services: apiServer.services, clock, mailer, sweepExpired, close };
}

/**
 * Starts the API on in-memory repositories, by default with the fake summarizer. See `applyDefaults` for the options.
 * @returns `{ url, clock, mailer, services, sweepExpired(), close() }`
 */
export function startMemoryServer({ summarize = summarizeFake, ...options } = {}) {
  const settings = applyDefaults(options);
  return startOnBackend(startMemoryBackend({ ...settings, summarize }), settings);
}

/**
 * Like `startMemoryServer`, on PostgreSQL and pg-boss. By default the real summarizer runs on worker threads; a
 * function cannot be sent to a thread, so `summarize` runs on the event loop.
 */
export async function startDatabaseServer({
  databaseUrl,
  summarize,
  workerConcurrency = DEFAULT_WORKER_CONCURRENCY,
  ...options
}) {
  const settings = applyDefaults(options);
  const startInlineExecutor = () => ({ buildDigest: createDigestBuilder(summarize), close: () => {} });
  const backend = await startBackend({
    ...settings,
    databaseUrl,
    workerConcurrency,
    startExecutor: summarize && startInlineExecutor,
  });
  return startOnBackend(backend, settings);
}
