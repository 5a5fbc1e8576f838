import { MAX_SPACE_NAME_LENGTH } from '@tachles/common';
import { z } from 'zod';
import { buildRequiredTextSchema, idParamsSchema, noContentSchema } from '../lib/schemas.js';

/** In UTF-16 code units; a joined emoji sequence has up to 15. */
const MAX_EMOJI_LENGTH = 32;

const spaceSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    emoji: z.string(),
    chatCount: z.int(),
    createdAt: z.date(),
    updatedAt: z.date().describe('The time of the last edit or import'),
  })
  .meta({ id: 'Space' });

const spaceFieldsSchema = z.object({
  name: buildRequiredTextSchema(MAX_SPACE_NAME_LENGTH),
  emoji: buildRequiredTextSchema(MAX_EMOJI_LENGTH),
});

export const listSpacesSchema = {
  operationId: 'listSpaces',
  summary: 'List the Spaces, most recently updated first',
  response: { 200: z.object({ spaces: z.array(spaceSchema) }) },
};

export const createSpaceSchema = {
  operationId: 'createSpace',
  summary: 'Create a Space',
  body: spaceFieldsSchema,
  response: { 201: spaceSchema },
};

export const updateSpaceSchema = {
  operationId: 'updateSpace',
  summary: "Change a Space's name or emoji",
  params: idParamsSchema,
  body: spaceFieldsSchema.partial(),
  response: { 200: spaceSchema },
};

export const deleteSpaceSchema = {
  operationId: 'deleteSpace',
  summary: 'Delete a Space with its Chats and items',
  params: idParamsSchema,
  response: { 204: noContentSchema },
};
