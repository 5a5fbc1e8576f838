import { beforeEach } from 'node:test';
import { createSpace, listSpaceItems } from './actions.js';
import { buildMessages } from './messages.js';

export const LONG_EXPORT = buildMessages([
  'Who can bring cups?',
  'The party is on 3 May',
  'Is there parking?',
  'The party moved to 4 May. There is parking.',
  'Please pay 20',
]);
export const SHORT_EXPORT = LONG_EXPORT.slice(0, 3);

export const CUPS = { type: 'todo', title: 'Bring cups', sourceRefs: [0] };
export const PARTY = { type: 'event', title: 'Party', startAt: '2030-05-03', sourceRefs: [1] };
export const PARKING = { type: 'question', title: 'Is there parking?', sourceRefs: [2] };
export const MOVED_PARTY = { ...PARTY, startAt: '2030-05-04', sourceRefs: [1, 3] };
export const PAYMENT = { type: 'todo', title: 'Pay 20', sourceRefs: [4] };

/** Creates a Space before each test of the enclosing suite, and returns the actions on it. */
export function useReimportSpace(fixture) {
  let spaceId;

  beforeEach(async () => {
    spaceId = (await createSpace(fixture.client)).id;
  });

  const importExport = (messages, items, upload) => fixture.importItems(items, { spaceId, messages, ...upload });
  return {
    importExport,
    importItem: async (messages, item) => (await importExport(messages, [item])).items[0],
    listCurrentItems: () => listSpaceItems(fixture.client, spaceId),
    deleteChat: (chat) => fixture.client.delete(`/chats/${chat.id}`),
  };
}
