import { Piscina } from 'piscina';

const MAX_THREAD_HEAP_MB = 1024;

/**
 * Starts threads that run the `runTask` export of `moduleUrl` off the event loop. A task that exceeds `timeoutMs` or
 * the heap limit is rejected, and its thread is replaced.
 */
export function startThreadPool({ moduleUrl, threadCount, timeoutMs }) {
  const pool = new Piscina({
    filename: moduleUrl.href,
    name: 'runTask',
    minThreads: threadCount,
    maxThreads: threadCount,
    resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB },
  });
  return {
    runTask: (task) => pool.run(task, { signal: AbortSignal.timeout(timeoutMs) }),
    close: () => pool.destroy(),
  };
}
