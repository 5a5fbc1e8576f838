/** The API serves only JSON, so the policy allows no resources or framing. */
const SECURITY_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export async function setSecurityHeaders(request, reply) {
  reply.headers(SECURITY_HEADERS);
}

/** axios sets a Content-Type on a POST without data, and Fastify would reject the request as unparsable. */
export async function ignoreEmptyBody({ headers }) {
  const hasBody = headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
}

/** A string would be scanned once for Content-Length and again by the socket, a tenth of the cost of a digest read. */
export async function encodePayload(request, reply, payload) {
  return typeof payload === 'string' ? Buffer.from(payload) : payload;
}
