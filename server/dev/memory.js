// Development entry point without a database: in-memory repositories, the fake summarizer and an adjustable clock.
import { createAdjustableClock } from './adjustable-clock.js';
import { registerClockRoute } from './clock-route.js';
import { runDevServer } from './dev-server.js';
import { startMemoryServer } from './servers.js';

await runDevServer(async (options) => {
  const clock = createAdjustableClock();
  const server = await startMemoryServer({ ...options, clock, plugins: [[registerClockRoute, { clock }]] });
  console.log(`Advance the server's clock with: curl -X POST '${server.url}/dev/clock?hours=25'`);
  return server;
});
