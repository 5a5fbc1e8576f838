import { LogController } from 'fastify';

/** Logs one line per request, with its route and status, instead of Fastify's two. */
export class SingleLineLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const fields = { req: request, statusCode: reply.statusCode, durationMs: Math.round(reply.elapsedTime) };
    if (error) reply.log.error({ ...fields, err: error }, 'response failed');
    else reply.log.info(fields, 'request completed');
  }
}
