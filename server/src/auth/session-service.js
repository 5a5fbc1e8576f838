import { randomUUID } from 'node:crypto';
import { ApiError } from '../lib/api-error.js';
import { addMilliseconds, DAY_MS } from '../lib/time.js';
import { createTokenCodec } from './tokens.js';

/** Counted from the last refresh. */
const SESSION_TTL_MS = 90 * DAY_MS;

export async function getActiveSession(repositories, sessionId, now) {
  const session = await repositories.sessions.findById(sessionId, now);
  if (!session) throw new ApiError('unauthorized', `session ${sessionId} is revoked or expired`);
  return session;
}

export function createSessionService({ repositories, clock, computeHash }) {
  const tokenCodec = createTokenCodec({ computeHash, clock });
  const getNextExpiry = () => addMilliseconds(clock.now(), SESSION_TTL_MS);

  function issueTokens(session) {
    return {
      accessToken: tokenCodec.encodeAccessToken(session),
      refreshToken: tokenCodec.encodeRefreshToken(session),
    };
  }

  async function createSession(userId) {
    const session = { id: randomUUID(), userId, generation: 0, expiresAt: getNextExpiry() };
    await repositories.sessions.insert(session);
    return issueTokens(session);
  }

  /** Reads the session on every call, so that sign-out and deletion take effect before `accessToken` expires. */
  async function authenticateToken(accessToken) {
    const sessionId = tokenCodec.decodeAccessToken(accessToken);
    if (!sessionId) throw new ApiError('unauthorized', 'the access token is missing, invalid or expired');
    return getActiveSession(repositories, sessionId, clock.now());
  }

  async function refreshSession(refreshToken) {
    const claims = tokenCodec.decodeRefreshToken(refreshToken);
    if (!claims) throw new ApiError('unauthorized', 'refreshToken is invalid');
    await repositories.sessions.advanceGeneration({ ...claims, expiresAt: getNextExpiry() }, clock.now());
    const session = await getActiveSession(repositories, claims.id, clock.now());
    // Also true for a repeated request whose first response was lost.
    if (session.generation === claims.generation + 1) return issueTokens(session);
    // The successor of this token was used, so two clients hold the session.
    await revokeSession(session.id);
    throw new ApiError('unauthorized', `refreshToken generation ${claims.generation} was reused`);
  }

  async function revokeSession(sessionId) {
    await repositories.sessions.deleteById(sessionId);
  }

  return { createSession, authenticateToken, refreshSession, revokeSession };
}
