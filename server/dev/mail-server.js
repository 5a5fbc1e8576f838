import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import selfsigned from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../src/mail/smtp-mailer.js';
import { createMemoryMailer } from './mailers.js';

const HOST = '127.0.0.1';
const IP_ADDRESS_ALT_NAME_TYPE = 7;

function generateCertificate() {
  return selfsigned.generate([{ name: 'commonName', value: HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_ALT_NAME_TYPE, ip: HOST }] }],
  });
}

/**
 * Starts an SMTP server with STARTTLS on loopback. `mailer` is the production mailer, connected to it and trusting
 * its `certificate`. `serverOptions` are those of the smtp-server package.
 * @returns `{ mailer, host, port, certificate, messages, waitForCode(email), close() }`
 */
export async function startMailServer(serverOptions = {}) {
  const { private: key, cert: certificate } = await generateCertificate();
  const inbox = createMemoryMailer();
  const smtpServer = new SMTPServer({
    key,
    cert: certificate,
    authOptional: true,
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream)
        .then(({ subject, text, html }) => inbox.sendMail({ to: envelope.rcptTo[0].address, subject, text, html }))
        .then(() => callback(), callback);
    },
    ...serverOptions,
  });
  // A client that rejects the certificate or disconnects reports that itself.
  smtpServer.on('error', () => {});
  const socketServer = smtpServer.listen(0, HOST);
  await once(socketServer, 'listening');
  const { port } = socketServer.address();
  return {
    mailer: createSmtpMailer({ host: HOST, port, from: 'Tachles <no-reply@example.com>', tls: { ca: certificate } }),
    host: HOST,
    port,
    certificate,
    messages: inbox.messages,
    waitForCode: inbox.waitForCode,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
