import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { registerSignInRoutes, registerSignOutRoute, requireSession } from './auth/routes.js';
import { registerChatRoutes } from './chats/routes.js';
import { registerHealthRoute } from './health/routes.js';
import { handleError, handleUnknownRoute } from './http/error-handler.js';
import { encodePayload, ignoreEmptyBody, setSecurityHeaders } from './http/hooks.js';
import { SingleLineLogController } from './http/log-controller.js';
import { swaggerOptions } from './http/openapi.js';
import { compileSerializer } from './http/serializer.js';
import { closeConnectionsOnShutdown } from './http/shutdown.js';
import { registerImportRoute } from './imports/routes.js';
import { registerItemRoutes } from './items/routes.js';
import { ApiError } from './lib/api-error.js';
import { MINUTE_MS } from './lib/time.js';
import { registerSearchRoute } from './search/routes.js';
import { registerSpaceRoutes } from './spaces/routes.js';
import { registerUserRoutes } from './users/routes.js';

const REQUEST_TIMEOUT_MS = MINUTE_MS;
const MAX_JSON_BODY_BYTES = 16 * 1024;

const PUBLIC_ROUTE_PLUGINS = [registerHealthRoute, registerSignInRoutes];
const AUTHENTICATED_ROUTE_PLUGINS = [
  registerSignOutRoute,
  registerUserRoutes,
  registerSpaceRoutes,
  registerImportRoute,
  registerChatRoutes,
  registerItemRoutes,
  registerSearchRoute,
];

/** Builds the HTTP API on the result of `createServices`. `plugins` are `[plugin, options]` pairs that load first. */
export async function buildApp({ services, logger, rateLimits, trustProxy = false, plugins = [] }) {
  const app = Fastify({
    loggerInstance: logger,
    logController: new SingleLineLogController(),
    trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: handleError,
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  closeConnectionsOnShutdown(app);

  for (const [plugin, options] of plugins) await app.register(plugin, options);
  await app.register(swagger, swaggerOptions);
  await app.register(rateLimit, {
    global: false,
    max: rateLimits.requestsPerIpPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (request, { max }) => new ApiError('too_many_requests', `more than ${max} requests a minute`),
  });
  app.addHook('onRequest', setSecurityHeaders);
  app.addHook('onRequest', ignoreEmptyBody);
  // The plugin's global mode adds route-level hooks, which would run after authentication and miss rejected tokens.
  app.addHook('onRequest', app.rateLimit());
  app.addHook('onSend', encodePayload);

  for (const plugin of PUBLIC_ROUTE_PLUGINS) app.register(plugin, { services });
  app.register(async (scope) => {
    requireSession(scope, services);
    for (const plugin of AUTHENTICATED_ROUTE_PLUGINS) scope.register(plugin, { services });
  });
  return app;
}
