import { AxiosError, HttpStatusCode } from 'axios';

const TIMEOUT_ERROR_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

// A reverse proxy answers with these statuses by itself, without one of the API's codes.
const CODE_BY_PROXY_STATUS = {
  [HttpStatusCode.PayloadTooLarge]: 'file_too_large',
  [HttpStatusCode.TooManyRequests]: 'too_many_requests',
  [HttpStatusCode.BadGateway]: 'offline',
  [HttpStatusCode.ServiceUnavailable]: 'offline',
  [HttpStatusCode.GatewayTimeout]: 'timeout',
};

/** A failed API call. `code` is one of the API's error codes, or 'offline', 'timeout' or 'unknown'. */
export class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Converts an axios error to an ApiError. */
export function toApiError(error) {
  if (!error.response) return new ApiError(isTimeout(error) ? 'timeout' : 'offline', error.message);
  const { data, status } = error.response;
  return new ApiError(data?.code ?? CODE_BY_PROXY_STATUS[status] ?? 'unknown', data?.message ?? error.message);
}

function isTimeout({ code, config }) {
  // React Native on Android reports a timeout as a network error, so only the elapsed time identifies it.
  return TIMEOUT_ERROR_CODES.includes(code) || Date.now() >= config?.deadlineMs;
}

/** A rejection handler that resolves a 'not_found' error to undefined and rethrows any other. */
export function ignoreNotFound(error) {
  if (error.code !== 'not_found') throw error;
}
