import { ApiError } from '../lib/api-error.js';

const PAYLOAD_TOO_LARGE_STATUS_CODE = 413;
const MIN_SERVER_ERROR_STATUS_CODE = 500;

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.statusCode === PAYLOAD_TOO_LARGE_STATUS_CODE) return new ApiError('file_too_large', error.message);
  if (error.statusCode < MIN_SERVER_ERROR_STATUS_CODE) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'the request failed with an unexpected error');
}

export function handleError(error, request, reply) {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= MIN_SERVER_ERROR_STATUS_CODE) request.log.error({ err: error }, 'request failed');
  reply.code(statusCode).send({ code, message });
}

/** Replaces Fastify's default handler, which logs the URL. */
export function handleUnknownRoute(request) {
  throw new ApiError('not_found', `no ${request.method} route matches the URL`);
}
