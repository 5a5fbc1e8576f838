// What the test suites of the server, the app and e2e/ need to run the API.
export { createAdjustableClock } from './adjustable-clock.js';
export { createTemporaryDatabase } from './databases.js';
export { summarizeFake } from './fake-summarizer.js';
export { startMailServer } from './mail-server.js';
export { createMemoryMailer } from './mailers.js';
export { startDatabaseServer, startMemoryServer } from './servers.js';
