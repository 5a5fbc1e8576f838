import multipart from '@fastify/multipart';
import { MAX_EXPORT_BYTES, MAX_MESSAGE_COUNT } from '@tachles/common';
import { ApiError } from '../lib/api-error.js';
import { importChatSchema } from './schemas.js';

/** JSON escapes a one-byte control character as six bytes. */
const MAX_JSON_EXPANSION_FACTOR = 6;
const MAX_MESSAGE_OVERHEAD_BYTES = 100;
export const MAX_UPLOAD_BYTES =
  MAX_EXPORT_BYTES * MAX_JSON_EXPANSION_FACTOR + MAX_MESSAGE_COUNT * MAX_MESSAGE_OVERHEAD_BYTES;

const MULTIPART_LIMITS = { files: 1, fileSize: MAX_UPLOAD_BYTES, fields: 20, fieldSize: 4096 };

/** Iterates to the end, because fields can follow the file and a size error can surface only after the last part. */
async function readMultipartBody(request) {
  const entries = [];
  try {
    for await (const part of request.parts()) {
      entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
    }
  } catch (error) {
    // The parser's syntax errors have no status code, and would be reported as internal errors.
    throw error.statusCode ? error : new ApiError('invalid_request', 'the multipart body is malformed');
  }
  request.body = Object.fromEntries(entries);
}

export async function registerImportRoute(app, { services: { imports } }) {
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  app.post('/chats', { schema: importChatSchema, preValidation: readMultipartBody }, async (request, reply) => {
    const { messages: file, ...fields } = request.body;
    const idempotencyKey = request.headers['idempotency-key'];
    const chatId = await imports.importChat(request.session, { file, fields, idempotencyKey });
    return reply.code(202).send({ chatId });
  });
}
