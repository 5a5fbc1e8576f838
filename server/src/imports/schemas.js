import { MAX_CHAT_TITLE_LENGTH } from '@tachles/common';
import { z } from 'zod';
import { buildRequiredTextSchema } from '../lib/schemas.js';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const importChatSchema = {
  operationId: 'importChat',
  summary: 'Upload parsed messages and queue their digest',
  consumes: ['multipart/form-data'],
  headers: z.looseObject({
    'idempotency-key': buildRequiredTextSchema(MAX_IDEMPOTENCY_KEY_LENGTH).describe('The same on every retry'),
  }),
  body: z.object({
    messages: z.instanceof(Buffer).meta({
      type: 'string',
      format: 'binary',
      description: 'A file part with a JSON array of { index, sender, sentAt, text }',
    }),
    spaceId: z.uuid().toLowerCase(),
    title: buildRequiredTextSchema(MAX_CHAT_TITLE_LENGTH),
    langHint: z.enum(['auto', 'he', 'en']),
    dateOrder: z.enum(['dayFirst', 'monthFirst']),
    timeZone: z.string().refine(isTimeZone, 'must be an IANA time zone'),
    isTruncated: z.enum(['true', 'false']).transform((value) => value === 'true'),
  }),
  response: { 202: z.object({ chatId: z.string() }) },
};
