import { Piscina } from 'piscina';
import { SECOND_MS } from '../lib/time.js';

const DIGEST_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_THREAD_HEAP_MB = 1024;
const THREAD_MODULE_URL = new URL('./thread.js', import.meta.url);

const WARM_UP_TASK = {
  messagesJson: JSON.stringify([
    {
      index: 0,
      sender: 'Dana',
      sentAt: '2026-11-03T08:00:00',
      text: 'Who can bring cups to the party on Friday at 5?',
    },
    { index: 1, sender: 'נועה', sentAt: '2026-11-03T08:01:00', text: 'אני אביא. נא לשלם עד מחר, המסיבה בחנוכה בגן' },
  ]),
  langHint: 'auto',
  dateOrder: 'dayFirst',
  timeZone: 'UTC',
};

/**
 * Starts threads that run `buildDigest` off the event loop. A task that exceeds `timeoutMs` or the heap limit is
 * rejected and its thread replaced. `moduleUrl` names a module that exports `buildDigest`.
 */
export async function startThreadPool({ threadCount, moduleUrl = THREAD_MODULE_URL, timeoutMs = DIGEST_TIMEOUT_MS }) {
  const pool = new Piscina({
    filename: moduleUrl.href,
    name: 'buildDigest',
    minThreads: threadCount,
    maxThreads: threadCount,
    resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
  });
  // Loads and compiles the summarizer in each thread before the first import.
  await Promise.all(Array.from({ length: threadCount }, () => pool.run(WARM_UP_TASK)));
  return {
    buildDigest: (task) => pool.run(task, { signal: AbortSignal.timeout(timeoutMs) }),
    close: () => pool.destroy(),
  };
}
