import { buildItem, getTitles } from '../../../test/build-item';
import { filterTodos, findChatNeedingSelfSender } from './todo-filters';

const ITEMS = [
  buildItem({ title: 'own', assignee: 'Maya' }),
  buildItem({ title: 'shared', assignedToAll: true }),
  buildItem({ title: 'unassigned' }),
  buildItem({ title: 'other', assignee: 'Tom' }),
  buildItem({ title: 'done', assignee: 'Maya', done: true }),
  buildItem({ title: 'dismissed', assignee: 'Maya', dismissed: true }),
  buildItem({ title: 'event', type: 'event' }),
];

function buildChatsById(fields) {
  return new Map([['chat-1', { id: 'chat-1', senders: ['Maya', 'Tom'], selfSender: null, ...fields }]]);
}

test.each([
  ['mine', ['own', 'shared']],
  ['unassigned', ['unassigned']],
  ['all', ['own', 'shared', 'unassigned', 'other']],
  ['done', ['done']],
])('filter %s lists %j', (filter, expected) => {
  expect(getTitles(filterTodos(ITEMS, filter, buildChatsById({ selfSender: 'Maya' })))).toEqual(expected);
});

test('without a selfSender, filter mine lists only to-dos for everyone', () => {
  expect(getTitles(filterTodos(ITEMS, 'mine', buildChatsById()))).toEqual(['shared']);
});

describe('findChatNeedingSelfSender', () => {
  test('returns an unanswered Chat with a to-do assigned to a sender', () => {
    expect(findChatNeedingSelfSender(ITEMS, buildChatsById({ isSelfSenderAnswered: false })).id).toBe('chat-1');
  });

  test('ignores a Chat whose question was skipped', () => {
    expect(findChatNeedingSelfSender(ITEMS, buildChatsById({ isSelfSenderAnswered: true }))).toBeNull();
  });

  test('ignores a Chat in which no sender has a to-do', () => {
    const items = [buildItem({ assignedToAll: true })];

    expect(findChatNeedingSelfSender(items, buildChatsById({ isSelfSenderAnswered: false }))).toBeNull();
  });
});
