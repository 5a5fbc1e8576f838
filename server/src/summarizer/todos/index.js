import { analyzeTurn } from '../acts/index.js';
import { buildItem } from '../text/build-item.js';
import { indexEvents, resolveDueAt } from './event-date.js';
import { isRealTask, listEvidence } from './evidence.js';
import { linkTurn } from './link-turn.js';
import { buildTitle } from './title.js';
import { createTodoStore } from './todo-store.js';

/** Returns every task that `chat` may contain, in its final state, as `{ todo, dueAt, sources, evidence }`. */
export function listTodoCandidates(chat, events) {
  const turns = chat.messages.map((message) => analyzeTurn(message, chat.members));
  const store = createTodoStore(chat.termIndex);
  const context = { chat, turns, store, events: indexEvents(chat, events), todosByListKey: new Map() };
  for (const turn of turns) linkTurn(context, turn);
  return store.todos
    .filter((todo) => todo.status !== 'cancelled')
    .map((todo) => {
      const { dueAt, source } = resolveDueAt(context, todo);
      return {
        todo,
        dueAt,
        sources: source ? [...todo.sources, source] : todo.sources,
        evidence: listEvidence(context, todo, dueAt),
      };
    });
}

export function buildTodoItem(chat, { todo, dueAt, sources }) {
  return buildItem({
    type: 'todo',
    title: buildTitle(chat, todo),
    detail: '',
    sources,
    assignee: todo.assignee,
    assignedToAll: todo.isForEveryone,
    dueAt,
    done: todo.status === 'done',
  });
}

/** Returns the to-do items of `chat`. A task for one of the digest's `events` is due on that event's day. */
export function extractTodos(chat, events) {
  return listTodoCandidates(chat, events)
    .filter((candidate) => isRealTask(candidate.evidence))
    .map((candidate) => buildTodoItem(chat, candidate));
}
