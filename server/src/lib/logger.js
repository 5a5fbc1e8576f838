import pino from 'pino';

const STACK_FRAME = /^ {4}at .+$/gm;

/** Error messages and properties can quote a database row, chat text or an address, so they are omitted. */
function serializeError(error) {
  if (!(error instanceof Error)) return { type: typeof error, code: error?.code };
  const frames = error.stack?.replace(error.message, '').match(STACK_FRAME) ?? [];
  return {
    type: error.name,
    code: error.code,
    frames: frames.map((frame) => frame.trim()),
    cause: error.cause && serializeError(error.cause),
  };
}

/** The URL can contain a search query, so only the route pattern is logged. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions.url };
}

/** Returns a JSON logger that writes to `destination` (default: stdout). Pass errors under the key `err`. */
export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
