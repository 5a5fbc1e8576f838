import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseExport, selectChatEntryName } from '../src/index.js';
import { NOW } from './helpers.js';

const cases = JSON.parse(readFileSync(new URL('./cases.json', import.meta.url), 'utf8'));

function readChatText({ content, zipEntries }) {
  if (!zipEntries) return content;
  const entryName = selectChatEntryName(zipEntries.map((entry) => entry.name));
  return zipEntries.find((entry) => entry.name === entryName).content;
}

for (const exportCase of cases.filter(({ expected }) => !expected.error)) {
  test(`parses ${exportCase.name}`, async () => {
    const { fileName, expected } = exportCase;

    const { title, messages } = await parseExport(readChatText(exportCase), { fileName, now: NOW });

    assert.equal(title, expected.title ?? null);
    assert.deepEqual(
      messages,
      expected.messages.map((message, index) => ({ index, ...message })),
    );
  });
}

for (const { name, content, fileName, expected } of cases.filter((entry) => entry.expected.error)) {
  test(`rejects ${name}`, async () => {
    await assert.rejects(parseExport(content, { fileName, now: NOW }), { code: expected.error });
  });
}
