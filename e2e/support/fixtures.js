import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './app-driver';

const LOCALE_BY_LANGUAGE = { en: 'en-GB', he: 'he-IL' };

export { expect };

export const test = baseTest.extend({
  /** The phone's language. */
  language: ['en', { option: true }],

  locale: ({ language }, provide) => provide(LOCALE_BY_LANGUAGE[language]),

  databaseUrl: [process.env.DATABASE_URL, { option: true }],

  /** The real API and summarizer, on a temporary PostgreSQL database and a local SMTP server. */
  async server({ databaseUrl }, provide) {
    const { createTemporaryDatabase, startDatabaseServer, startMailServer } =
      await import('../../server/dev/harness.js');
    const [database, mailServer] = await Promise.all([createTemporaryDatabase(databaseUrl), startMailServer()]);
    const server = await startDatabaseServer({ databaseUrl: database.url, mailer: mailServer.mailer });
    await provide({ ...server, database, mailServer });
    await server.close();
    await Promise.all([database.drop(), mailServer.close()]);
  },

  /** Drives the app. A test fails if the app throws, or contacts any host but its API. */
  async app({ server, page, language, baseURL }, provide) {
    const problems = [];
    const allowedOrigins = [new URL(baseURL).origin, server.url];
    page.on('pageerror', (error) => problems.push(error.stack));
    page.on('request', (request) => {
      if (!allowedOrigins.includes(new URL(request.url()).origin)) problems.push(`Request to ${request.url()}`);
    });
    // A development server would reload the page whenever a source file changes.
    await page.routeWebSocket(/./, () => {});
    await page.addInitScript((apiUrl) => Object.assign(window, { tachlesApiUrl: apiUrl }), server.url);

    await provide(createAppDriver({ page, server, language }));

    expect(problems).toEqual([]);
  },

  baseURL: process.env.PREVIEW_URL,
});
