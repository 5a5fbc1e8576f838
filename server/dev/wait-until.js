import { setTimeout as sleep } from 'node:timers/promises';

/** Only a failing test waits this long, so it allows for a heavily loaded machine. */
const DEFAULT_TIMEOUT_MS = 180_000;
const DEFAULT_INTERVAL_MS = 20;

/** Polls `getValue` and resolves to its first truthy result. `description` names the condition in a timeout error. */
export async function waitUntil(description, getValue, options = {}) {
  const { timeoutMs = DEFAULT_TIMEOUT_MS, intervalMs = DEFAULT_INTERVAL_MS } = options;
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(intervalMs);
  }
  throw new Error(`timed out after ${timeoutMs} ms waiting until ${description}`);
}
