import { buildChat } from '../../../test/build-chat';
import { findImportsByTitle, findNewerImport } from './chat-imports';

const CHAT = buildChat({ createdAt: '2027-01-10T12:00:00.000Z' });
const NEWER_CHAT = buildChat({ id: 'newer', createdAt: '2027-01-12T12:00:00.000Z' });

test('matches a title that differs only in case and spacing', () => {
  expect(findImportsByTitle([CHAT, buildChat({ title: 'Class 4A' })], ' class  3b')).toEqual([CHAT]);
});

test('a later import of the same title supersedes a Chat', () => {
  expect(findNewerImport([NEWER_CHAT, CHAT], CHAT)).toBe(NEWER_CHAT);
});

test.each([
  { status: 'failed' },
  { spaceId: 'space-2' },
  { title: 'Class 4A' },
  { createdAt: '2027-01-09T12:00:00.000Z' },
])('an import with %j does not supersede a Chat', (fields) => {
  expect(findNewerImport([{ ...NEWER_CHAT, ...fields }, CHAT], CHAT)).toBeUndefined();
});
