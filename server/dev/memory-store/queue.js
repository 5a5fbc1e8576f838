import { SUMMARIZE_RETRY_LIMIT } from '../../src/jobs/queue.js';
import { MINUTE_MS } from '../../src/lib/time.js';

const FIRST_RETRY_DELAY_MS = 50;

/** A timer-based substitute for pg-boss. `jobs` is its repository; `start` takes the result of `createJobHandlers`. */
export function createMemoryQueue(logger) {
  const timerByChatId = new Map();
  let handlers;
  let sweepTimer;

  function scheduleAttempt(job, retryCount, delayMs) {
    timerByChatId.set(job.chatId, setTimeout(runAttempt, delayMs, job, retryCount));
  }

  async function runAttempt(job, retryCount) {
    timerByChatId.delete(job.chatId);
    try {
      await handlers.summarizeChat(job);
    } catch (error) {
      logger.error({ err: error, jobId: job.chatId, retryCount }, 'job failed');
      if (retryCount === SUMMARIZE_RETRY_LIMIT) await handlers.failChat(job);
      else scheduleAttempt(job, retryCount + 1, FIRST_RETRY_DELAY_MS * 2 ** retryCount);
    }
  }

  function cancelJobs(chatIds) {
    for (const chatId of chatIds) {
      clearTimeout(timerByChatId.get(chatId));
      timerByChatId.delete(chatId);
    }
  }

  return {
    jobs: { enqueue: async (job) => scheduleAttempt(job, 0, 0), deleteByChats: async (chatIds) => cancelJobs(chatIds) },
    start(jobHandlers) {
      handlers = jobHandlers;
      sweepTimer = setInterval(handlers.sweepExpired, MINUTE_MS);
    },
    stop() {
      clearInterval(sweepTimer);
      cancelJobs([...timerByChatId.keys()]);
    },
  };
}
