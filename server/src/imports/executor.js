import { ApiError } from '../lib/api-error.js';
import { startThreadPool } from '../lib/thread-pool.js';
import { SECOND_MS } from '../lib/time.js';

const PARSE_TIMEOUT_MS = 20 * SECOND_MS;
const THREAD_MODULE_URL = new URL('./thread.js', import.meta.url);

/**
 * Runs `parseTranscript` on a thread of its own, so that a large upload neither delays other requests nor waits for
 * the summarizer. Resolves to `{ parseTranscript, close }`.
 */
export async function startTranscriptExecutor() {
  const pool = await startThreadPool({
    moduleUrl: THREAD_MODULE_URL,
    threadCount: 1,
    timeoutMs: PARSE_TIMEOUT_MS,
    warmUpTask: { file: Buffer.from('[]') },
  });

  async function parseTranscript(file, now) {
    const { transcript, error } = await pool.runTask({ file, now });
    if (error) throw new ApiError(error.code, error.message);
    return transcript;
  }

  return { parseTranscript, close: pool.close };
}
