/** Returns a complete API Item, by default an open to-do, whose id is its title. */
export function buildItem({ type = 'todo', title = 'Bring cups', ...fields } = {}) {
  return {
    id: title,
    lineageId: title,
    chatId: 'chat-1',
    spaceId: 'space-1',
    type,
    title,
    detail: '',
    sourceRefs: [0],
    excerpts: [],
    sentAt: '2027-01-12T08:00:00',
    pinned: false,
    dismissed: false,
    change: null,
    expiresAt: '2027-02-12T12:00:00.000Z',
    startAt: null,
    endAt: null,
    allDay: type === 'event' ? false : null,
    place: null,
    cancelled: type === 'event' ? false : null,
    assignee: null,
    assignedToAll: type === 'todo' ? false : null,
    dueAt: null,
    done: type === 'todo' ? false : null,
    askedBy: null,
    askedAt: null,
    poll: null,
    ...fields,
  };
}

export function getTitles(items) {
  return items.map((item) => item.title);
}
