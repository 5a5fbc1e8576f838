import { normalizeIP } from '@fastify/rate-limit';
import { refreshSessionSchema, requestCodeSchema, signOutSchema, verifyCodeSchema } from './schemas.js';

const BEARER_TOKEN = /^Bearer (\S+)$/i;

/** Makes every route of `scope` require an access token, and sets `request.session` to `{ id, userId }`. */
export function requireSession(scope, services) {
  scope.decorateRequest('session', null);
  scope.addHook('onRequest', async (request) => {
    const accessToken = request.headers.authorization?.match(BEARER_TOKEN)?.[1] ?? '';
    request.session = await services.sessions.authenticateToken(accessToken);
  });
}

export async function registerSignInRoutes(app, { services }) {
  app.post('/auth/code', { schema: requestCodeSchema }, async ({ body, ip }, reply) => {
    await services.signIn.sendCode({ ...body, ipAddress: normalizeIP(ip) });
    return reply.code(204).send();
  });

  app.post('/auth/verify', { schema: verifyCodeSchema }, ({ body }) => services.signIn.verifyCode(body));

  app.post('/auth/refresh', { schema: refreshSessionSchema }, ({ body }) =>
    services.sessions.refreshSession(body.refreshToken),
  );
}

export async function registerSignOutRoute(app, { services }) {
  app.post('/auth/sign-out', { schema: signOutSchema }, async ({ session }, reply) => {
    await services.sessions.revokeSession(session.id);
    return reply.code(204).send();
  });
}
