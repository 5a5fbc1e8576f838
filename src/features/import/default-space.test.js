import { selectSpaceId } from './default-space';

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
