import { DEAD_LETTER_QUEUE, SUMMARIZE_QUEUE, SWEEP_QUEUE } from './queue.js';

const EVERY_MINUTE_CRON = '* * * * *';
/** A retry sends no notification, so workers also poll. */
const POLLING_OPTIONS = { pollingIntervalSeconds: 1, notifyPollingIntervalSeconds: 1 };

/** pg-boss stores a thrown error in the job's row, and its message can quote chat text, so it is replaced. */
function wrapJobHandler(logger, handleJob) {
  return async ([job]) => {
    try {
      await handleJob(job);
    } catch (error) {
      logger.error({ err: error, queue: job.name, jobId: job.id, retryCount: job.retryCount }, 'job failed');
      throw new Error(`job ${job.id} failed; the log has the cause`);
    }
  };
}

export async function startSummarizeWorkers({ boss, logger, concurrency, summarizeChat }) {
  const handler = wrapJobHandler(logger, (job) => summarizeChat(job.data));
  await boss.work(SUMMARIZE_QUEUE, { ...POLLING_OPTIONS, localConcurrency: concurrency }, handler);
}

/** Fails the Chats whose jobs have no retry left, and runs the retention sweep now and each minute. */
export async function startMaintenanceWorkers({ boss, logger, failChat, sweepExpired }) {
  async function handleDeadLetter(job) {
    await failChat(job.data);
    // A dead letter has an id of its own, so deleting the Chat later would not find it.
    await boss.deleteJob(DEAD_LETTER_QUEUE, job.id);
  }

  await boss.schedule(SWEEP_QUEUE, EVERY_MINUTE_CRON);
  await boss.send(SWEEP_QUEUE);
  await boss.work(SWEEP_QUEUE, wrapJobHandler(logger, sweepExpired));
  await boss.work(DEAD_LETTER_QUEUE, POLLING_OPTIONS, wrapJobHandler(logger, handleDeadLetter));
}
