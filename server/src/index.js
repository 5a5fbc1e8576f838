// Production entry point of an API process.
import { startApiServer } from './api-server.js';
import { startBackend } from './backend.js';
import { apiSettingsSchema, readSettings } from './config.js';
import { createLogger } from './lib/logger.js';
import { runMain, waitForShutdownSignal } from './lib/process.js';
import { systemClock as clock } from './lib/time.js';
import { createSmtpMailer } from './mail/smtp-mailer.js';
import { DEFAULT_RATE_LIMITS } from './rate-limits/service.js';

await runMain(async () => {
  const settings = readSettings(apiSettingsSchema, process.env);
  const { DATABASE_URL: databaseUrl, WORKER_CONCURRENCY: workerConcurrency } = settings;
  const logger = createLogger(settings.LOG_LEVEL);
  const mailer = createSmtpMailer({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    auth: settings.SMTP_USER && { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
    from: settings.MAIL_FROM,
  });
  const rateLimits = {
    ...DEFAULT_RATE_LIMITS,
    requestsPerIpPerMinute: settings.REQUESTS_PER_IP_PER_MINUTE,
    codesPerIpPerHour: settings.CODES_PER_IP_PER_HOUR,
  };

  const backend = await startBackend({ databaseUrl, workerConcurrency, clock, logger });
  const shutdownSignal = waitForShutdownSignal();
  const apiServer = await startApiServer({
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
    tokenSecret: settings.TOKEN_SECRET,
    repositories: backend.repositories,
    rateLimits,
    mailer,
    clock,
    logger,
  });

  logger.info({ signal: await shutdownSignal }, 'draining requests and jobs');
  await apiServer.close();
  await backend.close();
});
