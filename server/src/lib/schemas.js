import { normalizeName, sanitizeText } from '@tachles/common';
import { z } from 'zod';
import { ERROR_CODES } from './api-error.js';

const ENDS_WITH_LOCAL_TIME = /T\d\d:\d\d(:\d\d)?$/;

export const wallClockTimeSchema = z.iso.datetime({ local: true }).regex(ENDS_WITH_LOCAL_TIME);

export const wallClockSchema = z
  .union([z.iso.date(), wallClockTimeSchema])
  .meta({ id: 'WallClock', description: 'A date, or a date and time, without a time zone' });

export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export const noContentSchema = z.undefined().describe('No content');

export const apiErrorSchema = z.object({ code: z.enum(ERROR_CODES), message: z.string() }).meta({ id: 'ApiError' });

/** Text from a user, trimmed and without the characters that PostgreSQL rejects. */
export function buildTextSchema(maxLength) {
  return z.string().overwrite(sanitizeText).trim().max(maxLength);
}

export function buildRequiredTextSchema(maxLength) {
  return buildTextSchema(maxLength).refine((text) => normalizeName(text) !== '', 'must not be blank');
}
