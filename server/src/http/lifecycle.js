import { ConfigError } from '../config.js';

/** Resolves to the server's URL. */
export async function startListening(app, { host, port }) {
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch (error) {
    throw new ConfigError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.code}`, { cause: error });
  }
}

/** `app.close()` ends only idle connections, and would wait for the keep-alive timeout of one that was in use. */
export function closeConnectionsOnShutdown(app) {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}
