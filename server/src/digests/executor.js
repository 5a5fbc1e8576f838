import { startThreadPool } from '../lib/thread-pool.js';
import { SECOND_MS } from '../lib/time.js';

const DIGEST_TIMEOUT_MS = 30 * SECOND_MS;
const THREAD_MODULE_URL = new URL('./thread.js', import.meta.url);

const WARM_UP_TEXTS = [
  'Who can bring cups to the party on Friday at 5?',
  'אני אביא. נא לשלם עד מחר, המסיבה בחנוכה בגן',
];
const WARM_UP_TASK = {
  messagesJson: JSON.stringify(
    WARM_UP_TEXTS.map((text, index) => ({ index, sender: 'Dana', sentAt: '2026-11-03T08:00:00', text })),
  ),
  langHint: 'auto',
  dateOrder: 'dayFirst',
  timeZone: 'UTC',
};

/** Runs the summarizer on worker threads. Resolves to `{ buildDigest, close }` once each thread has run it. */
export async function startDigestExecutor(threadCount) {
  const pool = await startThreadPool({
    moduleUrl: THREAD_MODULE_URL,
    threadCount,
    timeoutMs: DIGEST_TIMEOUT_MS,
    warmUpTask: WARM_UP_TASK,
  });
  return { buildDigest: pool.runTask, close: pool.close };
}
