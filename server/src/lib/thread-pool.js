import { Piscina } from 'piscina';

const MAX_THREAD_HEAP_MB = 1024;
/** Keeps a process that summarizes 4,000 messages under 200 MB. Node 24's default is far larger, and barely faster. */
const MAX_YOUNG_GENERATION_MB = 24;

/**
 * Starts threads that run the `runTask` export of `moduleUrl` off the event loop. A task that exceeds `timeoutMs` or
 * the heap limit is rejected, and its thread is replaced.
 */
export async function startThreadPool({ moduleUrl, threadCount, timeoutMs, warmUpTask }) {
  const pool = new Piscina({
    filename: moduleUrl.href,
    name: 'runTask',
    minThreads: threadCount,
    maxThreads: threadCount,
    resourceLimits: { maxOldGenerationSizeMb: MAX_THREAD_HEAP_MB, maxYoungGenerationSizeMb: MAX_YOUNG_GENERATION_MB },
  });
  // Besides speeding up the first task, this makes `close` safe: Node 20 aborts if a thread ends while loading modules.
  await Promise.all(Array.from({ length: threadCount }, () => pool.run(warmUpTask)));
  return {
    runTask: (task) => pool.run(task, { signal: AbortSignal.timeout(timeoutMs) }),
    close: () => pool.destroy(),
  };
}
