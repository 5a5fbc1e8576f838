import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@tachles/common';
import { ApiError } from '../lib/api-error.js';
import { addMilliseconds, MINUTE_MS } from '../lib/time.js';
import { buildSignInMail } from '../mail/sign-in-mail.js';

const MAX_ATTEMPTS_PER_CODE = 5;

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function createSignInService(dependencies) {
  const { repositories, clock, computeHash, mailer, rateLimiter, rateLimits, users, sessions } = dependencies;

  function hashCredentials(email, code) {
    return { emailHash: computeHash('email', email), codeHash: computeHash('signInCode', `${email}:${code}`) };
  }

  function buildLimit(name, subject) {
    return { name, subject, maxCount: rateLimits[name], errorCode: 'too_many_codes' };
  }

  /** Never reads the users table, so the response cannot reveal whether `email` has an account. */
  async function sendCode({ email, locale, ipAddress }) {
    const emailLimit = buildLimit('codesPerEmailPerHour', email);
    await rateLimiter.consumeQuota(buildLimit('codesPerIpPerHour', ipAddress));
    await rateLimiter.consumeQuota(emailLimit);
    const code = generateCode();
    try {
      await mailer.sendMail({ to: email, ...buildSignInMail(code, locale) });
    } catch (error) {
      // Retries during an SMTP outage must not lock the address out after it.
      await rateLimiter.refundQuota(emailLimit);
      throw new ApiError('mail_unavailable', 'the SMTP server did not accept the sign-in mail', { cause: error });
    }
    // Stored after delivery, so a failed request neither replaces the previous code nor grants new attempts.
    const expiresAt = addMilliseconds(clock.now(), SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS);
    await repositories.signInCodes.upsert({ ...hashCredentials(email, code), expiresAt });
  }

  async function verifyCode({ email, code }) {
    const hashes = hashCredentials(email, code);
    // The attempt is committed before the comparison, so concurrent attempts cannot exceed the limit.
    const attemptCount = await repositories.signInCodes.recordAttempt(hashes.emailHash, clock.now());
    if (attemptCount > MAX_ATTEMPTS_PER_CODE) {
      throw new ApiError('too_many_attempts', `attemptCount ${attemptCount} exceeds ${MAX_ATTEMPTS_PER_CODE}`);
    }
    const isValid = attemptCount !== null && (await repositories.signInCodes.deleteMatching(hashes));
    if (!isValid) throw new ApiError('invalid_code', 'code is wrong, expired or already used');
    const user = await users.findOrCreateUser(email);
    return { ...(await sessions.createSession(user.id)), user };
  }

  return { sendCode, verifyCode };
}
