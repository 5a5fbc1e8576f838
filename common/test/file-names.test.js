import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectChatEntryName } from '../src/index.js';
import { parseLines } from './helpers.js';

const TITLE_BY_FILE_NAME = {
  'WhatsApp Chat - Class 3B.zip': 'Class 3B',
  'WhatsApp Chat with Trip (2026) (1).txt': 'Trip (2026)',
  'WhatsApp-Chat mit Familie.txt': 'Familie',
  'Discussion WhatsApp avec Voisins.txt': 'Voisins',
  '\ufffdצ׳אט WhatsApp עם גן רימון.txt': 'גן רימון',
  "צ'אט ב-WhatsApp עם גן רימון.txt": 'גן רימון',
  '_chat 2.txt': null,
};

for (const [fileName, expectedTitle] of Object.entries(TITLE_BY_FILE_NAME)) {
  test(`derives the title from "${fileName}"`, async () => {
    const { title } = await parseLines(['23.11.2026, 9:00 - Dana: Hello'], fileName);

    assert.equal(title, expectedTitle);
  });
}

test('selects the only text entry whatever its name', () => {
  assert.equal(selectChatEntryName(['export/', 'export/School.TXT', 'export/a.vcf']), 'export/School.TXT');
});

test('selects the chat among attached text documents', () => {
  assert.equal(selectChatEntryName(['00000004-notes.txt', '_chat.txt']), '_chat.txt');
});

test('selects no entry when two are exports', () => {
  assert.equal(selectChatEntryName(['WhatsApp Chat with A.txt', 'WhatsApp Chat with B.txt']), null);
});

test('selects no entry when only macOS metadata ends in .txt', () => {
  assert.equal(selectChatEntryName(['__MACOSX/.__chat.txt', 'photo.jpg']), null);
});
