import { z } from 'zod';
import { ITEM_TYPES } from '../items/schemas.js';
import { idParamsSchema, noContentSchema, wallClockSchema } from '../lib/schemas.js';

export const IN_PROGRESS_STATUSES = ['reading', 'summarizing'];

const chatSchema = z
  .object({
    id: z.string(),
    spaceId: z.string(),
    title: z.string(),
    periodStart: wallClockSchema,
    periodEnd: wallClockSchema,
    messageCount: z.int(),
    isTruncated: z.boolean(),
    status: z.enum([...IN_PROGRESS_STATUSES, 'done', 'failed']),
    failureReason: z.enum(['summarize_failed']).nullable(),
    timeZone: z.string(),
    senders: z.array(z.string()).describe('Most active first'),
    selfSender: z.string().nullable().describe("The user's own name among the senders"),
    isSelfSenderAnswered: z.boolean(),
    isReimport: z.boolean(),
    itemCounts: z
      .object(Object.fromEntries(ITEM_TYPES.map((type) => [type, z.int()])))
      .describe('Undismissed items by type'),
    transcriptExpiresAt: z.date(),
    summaryExpiresAt: z.date(),
    createdAt: z.date(),
  })
  .meta({ id: 'Chat' });

export const listChatsSchema = {
  operationId: 'listChats',
  summary: 'List the Chats of every Space, newest first',
  response: { 200: z.object({ chats: z.array(chatSchema) }) },
};

export const getChatSchema = {
  operationId: 'getChat',
  summary: 'Read a Chat and its processing status',
  params: idParamsSchema,
  response: { 200: chatSchema },
};

export const setSelfSenderSchema = {
  operationId: 'setSelfSender',
  summary: 'Record which sender is the user; null skips the question',
  params: idParamsSchema,
  body: z.object({ selfSender: z.string().nullable() }),
  response: { 200: chatSchema },
};

export const retryChatSchema = {
  operationId: 'retryChat',
  summary: 'Queue a failed Chat again; a Chat in any other status is returned unchanged',
  params: idParamsSchema,
  response: { 202: chatSchema },
};

export const deleteChatSchema = {
  operationId: 'deleteChat',
  summary: 'Delete a Chat with its transcript and items',
  params: idParamsSchema,
  response: { 204: noContentSchema },
};
