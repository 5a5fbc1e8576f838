import { createDatabase } from './database/database.js';
import { migrateDatabase } from './database/migrations.js';
import { createRepositories } from './database/repositories.js';
import { startDigestExecutor } from './digests/executor.js';
import { startJobQueue } from './jobs/queue.js';
import { startMaintenanceWorkers, startSummarizeWorkers } from './jobs/workers.js';
import { createJobHandlers } from './services.js';

/**
 * Starts what API and worker processes share: the migrated database, the job queue and its workers. With a
 * `workerConcurrency` of 0 the process summarizes nothing but still sweeps, so retention continues without workers.
 * @returns `{ repositories, sweepExpired, close }`; `close` waits for the running jobs.
 */
export async function startBackend({
  databaseUrl,
  workerConcurrency,
  clock,
  logger,
  startExecutor = startDigestExecutor,
}) {
  await migrateDatabase(databaseUrl, logger);
  const executor = workerConcurrency > 0 ? await startExecutor(workerConcurrency) : null;
  const database = createDatabase(databaseUrl, logger);
  const boss = await startJobQueue(databaseUrl, logger);
  const repositories = createRepositories(database, boss);
  const handlers = createJobHandlers({ repositories, clock, logger, buildDigest: executor?.buildDigest });

  await startMaintenanceWorkers({ boss, logger, ...handlers });
  if (executor) await startSummarizeWorkers({ boss, logger, concurrency: workerConcurrency, ...handlers });

  async function close() {
    await boss.stop({ graceful: true });
    await executor?.close();
    await database.close();
  }

  return { repositories, sweepExpired: handlers.sweepExpired, close };
}
