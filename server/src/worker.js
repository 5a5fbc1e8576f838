// Production entry point of a process that only runs jobs.
import { startBackend } from './backend.js';
import { readSettings, workerSettingsSchema } from './config.js';
import { createLogger } from './lib/logger.js';
import { runMain, waitForShutdownSignal } from './lib/process.js';
import { systemClock as clock } from './lib/time.js';

await runMain(async () => {
  const settings = readSettings(workerSettingsSchema, process.env);
  const { DATABASE_URL: databaseUrl, WORKER_CONCURRENCY: workerConcurrency } = settings;
  const logger = createLogger(settings.LOG_LEVEL);

  const backend = await startBackend({ databaseUrl, workerConcurrency, clock, logger });
  const shutdownSignal = waitForShutdownSignal();
  logger.info({ workerConcurrency }, 'worker started');

  logger.info({ signal: await shutdownSignal }, 'draining jobs');
  await backend.close();
});
