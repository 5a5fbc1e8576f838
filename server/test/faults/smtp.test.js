import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailServer, startMemoryServer } from '../../dev/harness.js';
import { createSmtpMailer } from '../../src/mail/smtp-mailer.js';
import { assertError, createClient } from '../support/client.js';

async function useMailServer(context, serverOptions) {
  const mailServer = await startMailServer(serverOptions);
  context.after(mailServer.close);
  return mailServer;
}

async function requestCodeThrough(mailer, locale = 'en') {
  const server = await startMemoryServer({ mailer });
  return createClient(server.url).post('/auth/code', { email: 'dana@example.com', locale }).finally(server.close);
}

for (const [locale, direction, expectedSubject] of [
  ['en', 'ltr', 'Your Tachles sign-in code'],
  ['he', 'rtl', 'קוד הכניסה שלך לתכל׳ס'],
]) {
  test(`delivers the code in ${locale} with ${direction} HTML`, async (context) => {
    const mailServer = await useMailServer(context);

    await requestCodeThrough(mailServer.mailer, locale);

    const code = await mailServer.waitForCode('dana@example.com');
    const [{ subject, html }] = mailServer.messages;
    assert.equal(subject, expectedSubject);
    assert.match(html, new RegExp(`<html lang="${locale}" dir="${direction}">.*>${code}<`, 's'));
  });
}

test('reports mail_unavailable when the SMTP server is down', async () => {
  const mailServer = await startMailServer();
  await mailServer.close();

  assertError(await requestCodeThrough(mailServer.mailer), 503, 'mail_unavailable');
});

test('sends nothing to a server without TLS', async (context) => {
  const mailServer = await useMailServer(context, { disabledCommands: ['STARTTLS'] });

  assertError(await requestCodeThrough(mailServer.mailer), 503, 'mail_unavailable');
  assert.deepEqual(mailServer.messages, []);
});

test('sends nothing to a server with an untrusted certificate', async (context) => {
  const { host, port, messages } = await useMailServer(context);
  const mailer = createSmtpMailer({ host, port, from: 'no-reply@example.com' });

  assertError(await requestCodeThrough(mailer), 503, 'mail_unavailable');
  assert.deepEqual(messages, []);
});
