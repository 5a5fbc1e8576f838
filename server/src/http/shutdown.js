import { SECOND_MS } from '../lib/time.js';

const DRAIN_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * `app.close()` ends only idle connections. It would wait for the keep-alive timeout of one that was in use, and
 * without limit for a stalled upload, because Node stops enforcing `requestTimeout` on a closing server.
 */
export function closeConnectionsOnShutdown(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  });
  app.addHook('onSend', async (request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
