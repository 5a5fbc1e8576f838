import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

/** Resolves to `{ status, headers, body }`. An object `body` is sent as JSON, and a string or FormData as it is. */
async function sendRequest(baseUrl, method, path, { body, accessToken, headers } = {}) {
  const isJson = body?.constructor === Object;
  const response = await fetch(baseUrl + path, {
    method,
    headers: {
      ...(isJson && { 'content-type': 'application/json' }),
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : null };
}

/** Returns an API client. `session` is the response of POST /auth/verify; without it the client is anonymous. */
export function createClient(baseUrl, session = {}) {
  const send = (method, path, body, headers) =>
    sendRequest(baseUrl, method, path, { body, headers, accessToken: session.accessToken });
  return {
    session,
    send,
    get: (path) => send('GET', path),
    post: (path, body) => send('POST', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
    async refreshSession() {
      const response = await send('POST', '/auth/refresh', { refreshToken: session.refreshToken });
      Object.assign(session, getBody(response));
    },
  };
}

/** Returns the body of a response that must have succeeded. */
export function getBody({ status, body }) {
  assert.ok(status < 300, `expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

export function assertError({ status, body }, expectedStatus, expectedCode) {
  assert.deepEqual({ status, code: body?.code }, { status: expectedStatus, code: expectedCode });
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** `server` is `{ url, mailer }`, and its mailer has `waitForCode`. */
export async function requestCode(server, email) {
  getBody(await createClient(server.url).post('/auth/code', { email, locale: 'en' }));
  return server.mailer.waitForCode(email);
}

/** Returns a client with a new session, by default for a new user. */
export async function signIn(server, email = generateEmail()) {
  const code = await requestCode(server, email);
  const session = getBody(await createClient(server.url).post('/auth/verify', { email, code }));
  return createClient(server.url, session);
}
