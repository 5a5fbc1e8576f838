import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startThreadPool } from '../../src/lib/thread-pool.js';

const POOL_OPTIONS = {
  threadCount: 1,
  moduleUrl: new URL('../support/faulty-thread.js', import.meta.url),
  // Also bounds the task after the failure, which waits for a new thread to start.
  timeoutMs: 8000,
  warmUpTask: {},
};

for (const [failureMode, expectedError] of [
  ['infiniteLoop', { name: 'AbortError' }],
  ['exit', /exited with code: 1/],
]) {
  test(`rejects a task that fails by ${failureMode}, and runs the next one`, async (context) => {
    const pool = await startThreadPool(POOL_OPTIONS);
    context.after(pool.close);

    await assert.rejects(pool.runTask({ failureMode }), expectedError);

    assert.deepEqual(await pool.runTask({}), { items: [] });
  });
}
