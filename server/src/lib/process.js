import { ConfigError } from '../config.js';

const SHUTDOWN_SIGNALS = ['SIGTERM', 'SIGINT'];

/** Runs an entry point. A ConfigError ends the process with its one-line message instead of a stack trace. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

/** Resolves on the first signal. Later ones are ignored, because npm and a terminal can each deliver the same one. */
export function waitForShutdownSignal() {
  return new Promise((resolve) => {
    for (const signal of SHUTDOWN_SIGNALS) process.on(signal, resolve);
  });
}
