import { MAX_SEARCH_QUERY_LENGTH, MAX_SEARCH_RESULT_COUNT, MIN_SEARCH_QUERY_LENGTH } from '@tachles/common';
import { z } from 'zod';
import { itemListSchema } from '../items/schemas.js';

export const searchItemsSchema = {
  operationId: 'searchItems',
  summary: `Find the newest ${MAX_SEARCH_RESULT_COUNT} current, undismissed items that contain every word of q`,
  querystring: z.object({ q: z.string().min(MIN_SEARCH_QUERY_LENGTH).max(MAX_SEARCH_QUERY_LENGTH) }),
  response: { 200: itemListSchema },
};
