import nodemailer from 'nodemailer';
import { SECOND_MS } from '../lib/time.js';

const IMPLICIT_TLS_PORT = 465;
/** Per connection phase. Short enough for the app to receive mail_unavailable before its own 20 s timeout. */
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

/** Returns `{ sendMail(message) }`. Delivery fails unless the connection is upgraded to TLS or starts with it. */
export function createSmtpMailer({ from, ...connectionOptions }) {
  return nodemailer.createTransport(
    {
      ...connectionOptions,
      secure: connectionOptions.port === IMPLICIT_TLS_PORT,
      requireTLS: true,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
}
