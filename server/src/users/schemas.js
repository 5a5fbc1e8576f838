import { MAX_DISPLAY_NAME_LENGTH } from '@tachles/common';
import { z } from 'zod';
import { buildTextSchema, noContentSchema } from '../lib/schemas.js';

const localeSchema = z.enum(['system', 'he', 'en']);
const themeSchema = z.enum(['system', 'light', 'dark']);

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string().describe('Empty when unset'),
    locale: localeSchema,
    theme: themeSchema,
    createdAt: z.date(),
    deletionRequestedAt: z.date().nullable(),
  })
  .meta({ id: 'User' });

export const getUserSchema = {
  operationId: 'getUser',
  summary: 'Read the signed-in user',
  response: { 200: userSchema },
};

export const updateUserSchema = {
  operationId: 'updateUser',
  summary: 'Change the display name, language or theme',
  body: z
    .object({ displayName: buildTextSchema(MAX_DISPLAY_NAME_LENGTH), locale: localeSchema, theme: themeSchema })
    .partial(),
  response: { 200: userSchema },
};

export const deleteUserDataSchema = {
  operationId: 'deleteUserData',
  summary: 'Delete all content and settings and revoke every session, keeping the account',
  response: { 204: noContentSchema },
};

export const requestAccountDeletionSchema = {
  operationId: 'requestAccountDeletion',
  summary: 'Delete all content now, and the account at the next retention sweep',
  response: { 204: noContentSchema },
};
