import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { isEqualInConstantTime } from '../lib/keyed-hash.js';
import { SECOND_MS } from '../lib/time.js';

const ACCESS_TOKEN_TTL_SECONDS = 15 * 60;
const JWT_ALGORITHM = 'HS256';

export function createTokenCodec({ computeHash, clock }) {
  const key = computeHash('signingKey', JWT_ALGORITHM);
  const signJwt = createSigner({ key, algorithm: JWT_ALGORITHM, noTimestamp: true });
  // The verifier would compare `exp` with the system time, so decodeAccessToken compares it with `clock`.
  const verifyJwt = createVerifier({ key, algorithms: [JWT_ALGORITHM], ignoreExpiration: true });
  const getEpochSeconds = () => Math.floor(clock.now().getTime() / SECOND_MS);

  function encodeAccessToken(session) {
    return signJwt({ sid: session.id, exp: getEpochSeconds() + ACCESS_TOKEN_TTL_SECONDS });
  }

  /** Returns the session id, or null if `token` is invalid or expired. */
  function decodeAccessToken(token) {
    try {
      const { sid, exp } = verifyJwt(token);
      return exp > getEpochSeconds() ? sid : null;
    } catch (error) {
      if (error instanceof TokenError) return null;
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
