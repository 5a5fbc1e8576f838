import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { isEqualInConstantTime } from '../lib/keyed-hash.js';
import { addMilliseconds, MINUTE_MS } from '../lib/time.js';

const ACCESS_TOKEN_TTL_MS = 15 * MINUTE_MS;
const JWT_ALGORITHM = 'HS256';

/** Given anything but a CryptoKey, jose imports the key again for every token. */
function importSigningKey(encodedKey) {
  const keyBytes = Buffer.from(encodedKey, 'base64url');
  return subtle.importKey('raw', keyBytes, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);
}

export function createTokenCodec({ computeHash, clock }) {
  const signingKey = importSigningKey(computeHash('signingKey', JWT_ALGORITHM));

  async function encodeAccessToken(session) {
    return new SignJWT({ sid: session.id })
      .setProtectedHeader({ alg: JWT_ALGORITHM })
      .setExpirationTime(addMilliseconds(clock.now(), ACCESS_TOKEN_TTL_MS))
      .sign(await signingKey);
  }

  /** Returns the session id, or null if `token` is invalid or expired. */
  async function decodeAccessToken(token) {
    try {
      const options = { algorithms: [JWT_ALGORITHM], currentDate: clock.now() };
      const { payload } = await jwtVerify(token, await signingKey, options);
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
