import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectRecentMessages } from '../src/index.js';
import { NOW } from './helpers.js';

function buildMessages(sentAtValues) {
  return sentAtValues.map((sentAt, index) => ({ index, sender: 'Dana', sentAt, text: `Message ${index}` }));
}

test('keeps the last 90 days and indexes them from 0', () => {
  const messages = buildMessages(['2026-10-10T11:59:00', '2026-10-10T12:00:00']);

  assert.deepEqual(selectRecentMessages(messages, NOW), {
    messages: [{ index: 0, sender: 'Dana', sentAt: '2026-10-10T12:00:00', text: 'Message 1' }],
    isTruncated: false,
  });
});

test('does not truncate exactly 4,000 messages', () => {
  assert.equal(selectRecentMessages(buildMessages(Array(4000).fill(NOW)), NOW).isTruncated, false);
});

test('truncates to the newest 4,000 messages', () => {
  const { messages, isTruncated } = selectRecentMessages(buildMessages(Array(4001).fill(NOW)), NOW);

  assert.deepEqual([messages.length, messages[0].text, isTruncated], [4000, 'Message 1', true]);
});

test('throws when every message is older than 90 days', () => {
  const messages = buildMessages(['2025-01-01T10:00:00']);

  assert.throws(() => selectRecentMessages(messages, NOW), { code: 'no_recent_messages' });
});
