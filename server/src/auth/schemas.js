import { isValidEmail, MAX_EMAIL_LENGTH } from '@tachles/common';
import { z } from 'zod';
import { noContentSchema } from '../lib/schemas.js';
import { userSchema } from '../users/schemas.js';

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).refine(isValidEmail, 'must be one address');

const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() }).meta({ id: 'Tokens' });
const sessionSchema = z.object({ ...tokensSchema.shape, user: userSchema }).meta({ id: 'Session' });

export const requestCodeSchema = {
  operationId: 'requestCode',
  summary: 'Email a one-time sign-in code',
  security: [],
  body: z.object({ email: emailSchema, locale: z.enum(['he', 'en']) }),
  response: { 204: noContentSchema },
};

export const verifyCodeSchema = {
  operationId: 'verifyCode',
  summary: 'Exchange a sign-in code for a session, creating the account on first use',
  security: [],
  body: z.object({ email: emailSchema, code: z.string().trim() }),
  response: { 200: sessionSchema },
};

export const refreshSessionSchema = {
  operationId: 'refreshSession',
  summary: 'Exchange a refresh token for new tokens',
  security: [],
  body: z.object({ refreshToken: z.string() }),
  response: { 200: tokensSchema },
};

export const signOutSchema = {
  operationId: 'signOut',
  summary: 'Revoke the current session',
  response: { 204: noContentSchema },
};
