import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_MESSAGE_COUNT, MAX_MESSAGE_LENGTH } from '@tachles/common';
import { importChat, listSpaceItems } from '../support/actions.js';
import { useServer } from '../support/fixture.js';
import { buildMessages } from '../support/messages.js';

const buildLines = (buildLine) => Array.from({ length: MAX_MESSAGE_COUNT }, (_, index) => buildLine(index));

const LINES_BY_DESCRIPTION = {
  '4,000 identical messages': buildLines(() => 'Who can bring cups to the party on Friday at 17:00?'),
  '4,000 senders with a task each': buildLines((index) => [`Member ${index}`, `I will bring box${index} tomorrow`]),
  'a message of the maximum length': [''.padEnd(MAX_MESSAGE_LENGTH, 'נא להביא כובע מחר ב-8:00, ')],
  'NUL, half an emoji and impossible dates': [
    'Please bring \0cups \ud83c by 31/2',
    'The party is on 30 February at 25:61',
  ],
};

describe('the real summarizer on worker threads', () => {
  const fixture = useServer('PostgreSQL', { summarize: undefined });

  for (const [description, lines] of Object.entries(LINES_BY_DESCRIPTION)) {
    test(`imports and re-imports ${description} without duplicates`, async () => {
      const messages = buildMessages(lines);
      const { spaceId, status, items } = await importChat(fixture.client, { messages });

      const secondChat = await importChat(fixture.client, { messages, spaceId });

      assert.deepEqual([status, secondChat.status], ['done', 'done']);
      assert.equal((await listSpaceItems(fixture.client, spaceId)).length, items.length);
    });
  }
});
