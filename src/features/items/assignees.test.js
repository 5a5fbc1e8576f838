import { filterSenders, getAssigneeKind, suggestAssignees } from './assignees';

const CHAT = { senders: ['Dana Levi', 'Maya', 'Tom', 'Ron', 'Daniel', 'Yael'], selfSender: 'Maya' };

test.each([
  [{ assignee: 'Maya', assignedToAll: false }, 'Maya', 'self'],
  [{ assignee: 'Tom', assignedToAll: false }, 'Maya', 'other'],
  [{ assignee: null, assignedToAll: true }, 'Maya', 'everyone'],
  [{ assignee: null, assignedToAll: false }, null, 'nobody'],
])('the assignee kind of %j for selfSender %s is %s', (todo, selfSender, expected) => {
  expect(getAssigneeKind(todo, selfSender)).toBe(expected);
});

test('filterSenders matches a Hebrew name typed without its final letter form', () => {
  expect(filterSenders(['רונית כהן', 'אבי'], 'כהנ')).toEqual(['רונית כהן']);
});

test('suggests the senders that complete the typed text', () => {
  expect(suggestAssignees(CHAT, 'dan')).toEqual(['Dana Levi', 'Daniel']);
});

test('suggests the most active other senders when the text is a complete name', () => {
  expect(suggestAssignees(CHAT, 'Tom')).toEqual(['Dana Levi', 'Tom', 'Ron', 'Daniel']);
});
