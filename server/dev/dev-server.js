import { DEFAULT_PORT } from '../src/config.js';
import { createLogger } from '../src/lib/logger.js';
import { runMain, waitForShutdownSignal } from '../src/lib/process.js';
import { DEFAULT_RATE_LIMITS } from '../src/rate-limits/service.js';
import { DEMO_EMAIL, seedDemoAccount } from './demo-account.js';
import { terminalMailer } from './mailers.js';

/** Every interface, so that a phone on the same network can connect. */
const DEFAULT_HOST = '0.0.0.0';

/** Runs the server that `startServer(options)` returns, with the demo account, until a shutdown signal. */
export function runDevServer(startServer) {
  return runMain(async () => {
    const server = await startServer({
      host: process.env.HOST || DEFAULT_HOST,
      port: Number(process.env.PORT || DEFAULT_PORT),
      mailer: terminalMailer,
      logger: createLogger(process.env.LOG_LEVEL || 'warn'),
      rateLimits: DEFAULT_RATE_LIMITS,
    });
    await seedDemoAccount(server);
    const shutdownSignal = waitForShutdownSignal();
    console.log(`API listening at ${server.url}. Sign in as ${DEMO_EMAIL}; the code is printed here.`);

    await shutdownSignal;
    await server.close();
  });
}
