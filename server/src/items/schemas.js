import { MAX_ITEM_TITLE_LENGTH, MAX_PLACE_LENGTH, MAX_SENDER_LENGTH } from '@tachles/common';
import { z } from 'zod';
import { buildRequiredTextSchema, buildTextSchema, idParamsSchema, wallClockSchema } from '../lib/schemas.js';

export const ITEM_TYPES = ['event', 'todo', 'decision', 'question', 'topic'];

const excerptSchema = z
  .object({
    index: z.int(),
    sender: z.string(),
    sentAt: wallClockSchema,
    text: z.string(),
    highlights: z.array(z.object({ startOffset: z.int(), endOffset: z.int() })).describe('UTF-16 offsets into text'),
  })
  .meta({ id: 'Excerpt' });

const sourceMessageSchema = z.object({ ...excerptSchema.shape, isCited: z.boolean() }).meta({ id: 'SourceMessage' });

const sourceSchema = z
  .object({ isTranscriptAvailable: z.boolean(), messages: z.array(sourceMessageSchema) })
  .meta({ id: 'Source' });

const itemSchema = z
  .object({
    id: z.string(),
    lineageId: z.string().describe('Shared by the versions of one item across re-imports'),
    chatId: z.string(),
    spaceId: z.string(),
    type: z.enum(ITEM_TYPES),
    title: z.string(),
    detail: z.string(),
    sourceRefs: z.array(z.int()),
    excerpts: z.array(excerptSchema),
    sentAt: wallClockSchema,
    pinned: z.boolean(),
    dismissed: z.boolean(),
    change: z.enum(['new', 'changed']).nullable().describe('Relative to the previous import; null on a first import'),
    expiresAt: z.date(),
    startAt: wallClockSchema.nullable(),
    endAt: wallClockSchema.nullable(),
    allDay: z.boolean().nullable(),
    place: z.string().nullable(),
    cancelled: z.boolean().nullable(),
    assignee: z.string().nullable(),
    assignedToAll: z.boolean().nullable(),
    dueAt: wallClockSchema.nullable(),
    done: z.boolean().nullable(),
    askedBy: z.string().nullable(),
    askedAt: wallClockSchema.nullable(),
    poll: z.object({ voteCount: z.int(), totalVoteCount: z.int() }).nullable(),
  })
  .meta({ id: 'Item' });

export const itemListSchema = z.object({ items: z.array(itemSchema) });

function buildClearableTextSchema(maxLength) {
  return buildTextSchema(maxLength)
    .nullable()
    .overwrite((text) => text || null);
}

const itemChangesSchema = z
  .object({
    pinned: z.boolean(),
    done: z.boolean(),
    dismissed: z.boolean(),
    title: buildRequiredTextSchema(MAX_ITEM_TITLE_LENGTH),
    assignee: buildClearableTextSchema(MAX_SENDER_LENGTH),
    assignedToAll: z.boolean(),
    dueAt: wallClockSchema.nullable(),
    startAt: wallClockSchema.nullable(),
    endAt: wallClockSchema.nullable(),
    allDay: z.boolean(),
    place: buildClearableTextSchema(MAX_PLACE_LENGTH),
  })
  .partial()
  .meta({ id: 'ItemChanges' });

export const listChatItemsSchema = {
  operationId: 'listChatItems',
  summary: "List all of a Chat's items",
  params: idParamsSchema,
  response: { 200: itemListSchema },
};

export const listSpaceItemsSchema = {
  operationId: 'listSpaceItems',
  summary: "List the current version of each of a Space's items, including dismissed ones",
  params: idParamsSchema,
  response: { 200: itemListSchema },
};

export const updateItemSchema = {
  operationId: 'updateItem',
  summary: 'Pin, complete, dismiss or correct every version of an item',
  params: idParamsSchema,
  body: itemChangesSchema,
  response: { 200: itemSchema },
};

export const getItemSourceSchema = {
  operationId: 'getItemSource',
  summary: "Read an item's cited messages and their neighbours, while the transcript is kept",
  params: idParamsSchema,
  response: { 200: sourceSchema },
};
