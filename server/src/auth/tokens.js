import { createSecretKey } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { isEqualInConstantTime } from '../lib/keyed-hash.js';
import { addMilliseconds, MINUTE_MS } from '../lib/time.js';

export const ACCESS_TOKEN_TTL_MS = 15 * MINUTE_MS;
const JWT_ALGORITHM = 'HS256';

export function createTokenCodec({ computeHash, clock }) {
  const signingKey = createSecretKey(computeHash('signingKey', JWT_ALGORITHM), 'base64url');

  function encodeAccessToken(session) {
    return new SignJWT({ sid: session.id })
      .setProtectedHeader({ alg: JWT_ALGORITHM })
      .setExpirationTime(addMilliseconds(clock.now(), ACCESS_TOKEN_TTL_MS))
      .sign(signingKey);
  }

  /** Returns the session id, or null if `token` is invalid or expired. */
  async function decodeAccessToken(token) {
    try {
      const { payload } = await jwtVerify(token, signingKey, { algorithms: [JWT_ALGORITHM], currentDate: clock.now() });
      return payload.sid;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  /** The token is derived rather than stored, so the current one can be issued again after a lost response. */
  function encodeRefreshToken({ id, generation }) {
    const payload = `${id}.${generation}`;
    return `${payload}.${computeHash('refreshToken', payload)}`;
  }

  /** Returns the session's `{ id, generation }`, or null if `token` is invalid. */
  function decodeRefreshToken(token) {
    const [id, generation] = token.split('.');
    const claims = { id, generation: Number(generation) };
    return isEqualInConstantTime(token, encodeRefreshToken(claims)) ? claims : null;
  }

  return { encodeAccessToken, decodeAccessToken, encodeRefreshToken, decodeRefreshToken };
}
