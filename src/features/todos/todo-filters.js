import { getAssigneeKind } from '../items/assignees';
import { isDone } from '../items/item-order';

export const TODO_FILTERS = ['mine', 'unassigned', 'all', 'done'];

const ASSIGNEE_KINDS_BY_FILTER = {
  mine: ['self', 'everyone'],
  unassigned: ['nobody'],
  all: ['self', 'everyone', 'nobody', 'other'],
};

/** Returns the undismissed to-dos among `items` that `filter` lists. Every filter except "done" lists open ones. */
export function filterTodos(items, filter, chatsById, isListedAsDone = isDone) {
  const todos = items.filter((item) => item.type === 'todo' && !item.dismissed);
  if (filter === 'done') return todos.filter(isListedAsDone);
  return todos.filter((todo) => {
    const assigneeKind = getAssigneeKind(todo, chatsById.get(todo.chatId)?.selfSender);
    return !isListedAsDone(todo) && ASSIGNEE_KINDS_BY_FILTER[filter].includes(assigneeKind);
  });
}

/** Returns a Chat that may hide to-dos from "mine": one is assigned to a sender, and the user has not identified. */
export function findChatNeedingSelfSender(items, chatsById) {
  const assignedTodo = filterTodos(items, 'all', chatsById).find((todo) => {
    const chat = chatsById.get(todo.chatId);
    return chat && !chat.isSelfSenderAnswered && chat.senders.includes(todo.assignee);
  });
  return assignedTodo ? chatsById.get(assignedTodo.chatId) : null;
}
