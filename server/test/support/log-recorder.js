import { waitUntil } from '../../dev/wait-until.js';
import { createLogger } from '../../src/lib/logger.js';

/** Returns the production logger at its most verbose configurable level, writing to `entries`. */
export function createLogRecorder() {
  const entries = [];
  const findEntry = (fields) =>
    entries.find((entry) => Object.entries(fields).every(([name, value]) => entry[name] === value));
  return {
    entries,
    logger: createLogger('info', { write: (line) => entries.push(JSON.parse(line)) }),
    waitForEntry: (fields) => waitUntil(`${JSON.stringify(fields)} is logged`, () => findEntry(fields)),
  };
}
