/** Returns the fields of a finished API Chat that the caches read. Its ids and expiry match those of `buildItem`. */
export function buildChat(fields) {
  return {
    id: 'chat-1',
    spaceId: 'space-1',
    title: 'Class 3B',
    status: 'done',
    createdAt: '2027-01-13T12:00:00.000Z',
    summaryExpiresAt: '2027-02-12T12:00:00.000Z',
    itemCounts: { todo: 1 },
    selfSender: null,
    isSelfSenderAnswered: false,
    ...fields,
  };
}
