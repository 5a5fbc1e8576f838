import { findEarlierImports, selectSpaceId } from './default-space';

const SPACES = ['first', 'requested', 'earlier', 'last'].map((id) => ({ id }));
const CANDIDATES = { requestedSpaceId: 'requested', earlierImports: [{ spaceId: 'earlier' }], lastSpaceId: 'last' };

test.each([
  ['requested', {}],
  ['earlier', { requestedSpaceId: undefined }],
  ['last', { requestedSpaceId: 'deleted', earlierImports: [] }],
  ['first', { requestedSpaceId: undefined, earlierImports: [], lastSpaceId: 'deleted' }],
  [null, { spaces: [] }],
])('selects the Space %s given %j', (expectedId, overrides) => {
  expect(selectSpaceId({ spaces: SPACES, ...CANDIDATES, ...overrides })).toBe(expectedId);
});

test('finds finished Chats whose title differs only in case and spacing', () => {
  const chats = [
    { id: 'failed', title: 'Class 3B', status: 'failed' },
    { id: 'done', title: 'Class 3B', status: 'done' },
    { id: 'other', title: 'Class 4A', status: 'done' },
  ];

  expect(findEarlierImports(chats, ' class  3b')).toMatchObject([{ id: 'done' }]);
});
