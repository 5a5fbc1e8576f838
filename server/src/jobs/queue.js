import { PgBoss } from 'pg-boss';

export const SUMMARIZE_QUEUE = 'summarize';
export const DEAD_LETTER_QUEUE = 'summarize-dead-letter';
export const SWEEP_QUEUE = 'sweep';
export const SUMMARIZE_RETRY_LIMIT = 2;

const MAX_POOL_SIZE = 4;
const SUPERVISION_INTERVAL_SECONDS = 2;
const FINISHED_JOB_RETENTION_SECONDS = 3600;

const OPTIONS_BY_QUEUE = {
  [DEAD_LETTER_QUEUE]: { notify: true },
  [SUMMARIZE_QUEUE]: {
    notify: true,
    retryLimit: SUMMARIZE_RETRY_LIMIT,
    retryDelay: 1,
    retryBackoff: true,
    // A job whose worker was killed is retried once its heartbeat is this old.
    heartbeatSeconds: 10,
    expireInSeconds: 120,
    deadLetter: DEAD_LETTER_QUEUE,
  },
  [SWEEP_QUEUE]: { retryLimit: 0 },
};

/** Starts pg-boss, which creates and migrates its own schema, and creates the queues. */
export async function startJobQueue(databaseUrl, logger) {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: MAX_POOL_SIZE,
    useListenNotify: true,
    superviseIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
    monitorIntervalSeconds: SUPERVISION_INTERVAL_SECONDS,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'job queue error'));
  await boss.start();
  for (const [name, options] of Object.entries(OPTIONS_BY_QUEUE)) {
    await boss.createQueue(name, { ...options, deleteAfterSeconds: FINISHED_JOB_RETENTION_SECONDS });
  }
  return boss;
}
