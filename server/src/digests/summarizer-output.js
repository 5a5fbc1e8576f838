import {
  MAX_ITEM_DETAIL_LENGTH,
  MAX_ITEM_TITLE_LENGTH,
  MAX_PLACE_LENGTH,
  MAX_SENDER_LENGTH,
  sanitizeText,
  truncateText,
} from '@tachles/common';
import { z } from 'zod';
import { wallClockSchema } from '../lib/schemas.js';

function buildTruncatedTextSchema(maxLength) {
  return z.string().overwrite((text) => truncateText(sanitizeText(text), maxLength));
}

const naturalNumberSchema = z.int().nonnegative();
const flagSchema = z.boolean().default(false);
const nameSchema = buildTruncatedTextSchema(MAX_SENDER_LENGTH).nullable().default(null);
/** An impossible date becomes an unclear one, which the user can correct. */
const dateSchema = wallClockSchema.nullable().default(null).catch(null);

const COMMON_FIELDS = {
  title: buildTruncatedTextSchema(MAX_ITEM_TITLE_LENGTH).min(1),
  detail: buildTruncatedTextSchema(MAX_ITEM_DETAIL_LENGTH).default('').catch(''),
  sourceRefs: z
    .array(naturalNumberSchema)
    .min(1)
    .overwrite((indexes) => [...new Set(indexes)].sort((first, second) => first - second)),
  sourceRanges: z
    .array(
      z.object({ messageIndex: naturalNumberSchema, startOffset: naturalNumberSchema, endOffset: naturalNumberSchema }),
    )
    .default([]),
};

const FIELDS_BY_TYPE = {
  event: {
    startAt: dateSchema,
    endAt: dateSchema,
    allDay: flagSchema,
    place: buildTruncatedTextSchema(MAX_PLACE_LENGTH).nullable().default(null),
    cancelled: flagSchema,
  },
  todo: { assignee: nameSchema, assignedToAll: flagSchema, dueAt: dateSchema, done: flagSchema },
  decision: {
    poll: z.object({ voteCount: naturalNumberSchema, totalVoteCount: naturalNumberSchema }).nullable().default(null),
  },
  question: { askedBy: nameSchema, askedAt: dateSchema },
  topic: {},
};

const NULL_FIELDS = Object.fromEntries(
  Object.values(FIELDS_BY_TYPE).flatMap((fields) => Object.keys(fields).map((field) => [field, null])),
);

const summarizerItemSchema = z.discriminatedUnion(
  'type',
  Object.entries(FIELDS_BY_TYPE).map(([type, fields]) =>
    z.object({ type: z.literal(type), ...COMMON_FIELDS, ...fields }),
  ),
);

/**
 * Returns `candidate` with its text within the length limits and null in the fields of other types, or null if it is
 * malformed or cites a message that is not in `messages`. Ranges outside the cited text are removed.
 */
export function validateSummarizerItem(candidate, messages) {
  const { data: item } = summarizerItemSchema.safeParse(candidate);
  if (!item || item.sourceRefs.at(-1) >= messages.length) return null;
  const citedIndexes = new Set(item.sourceRefs);
  const sourceRanges = item.sourceRanges.filter(
    ({ messageIndex, startOffset, endOffset }) =>
      citedIndexes.has(messageIndex) && startOffset < endOffset && endOffset <= messages[messageIndex].text.length,
  );
  return { ...NULL_FIELDS, ...item, sourceRanges };
}
