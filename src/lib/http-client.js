import { create as createAxios } from 'axios';

import { toApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;

/** Returns an axios instance that resolves with the response body and rejects with an ApiError. */
export function createHttpClient({ baseUrl, adapter }) {
  const httpClient = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  httpClient.interceptors.request.use((config) => Object.assign(config, { deadlineMs: Date.now() + config.timeout }));
  httpClient.interceptors.response.use(
    (response) => response.data,
    (error) => Promise.reject(toApiError(error)),
  );
  return httpClient;
}
