import { buildApp } from './app.js';
import { ConfigError } from './config.js';
import { startTranscriptExecutor } from './imports/executor.js';
import { createServices } from './services.js';

/**
 * Serves the API. `dependencies` are those of `createServices` and `buildApp`.
 * @returns `{ url, services, close }`; `close` waits for the requests in flight.
 */
export async function startApiServer({ host, port, ...dependencies }) {
  const executor = await startTranscriptExecutor();
  const services = createServices({ ...dependencies, parseTranscript: executor.parseTranscript });
  const app = await buildApp({ ...dependencies, services });

  async function close() {
    await app.close();
    await executor.close();
  }

  await app.ready();
  try {
    return { url: await app.listen({ host, port }), services, close };
  } catch (error) {
    await close();
    throw new ConfigError(`Cannot listen on HOST ${host} and PORT ${port}: ${error.code}`, { cause: error });
  }
}
