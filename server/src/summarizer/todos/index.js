import { analyzeTurn } from '../acts/index.js';
import { buildItem } from '../text/build-item.js';
import { buildDetail } from './detail.js';
import { resolveDueDate } from './due-date.js';
import { getAudienceFeatures, getTodoFeatures } from './features/todo-features.js';
import { createModel } from '../text/model.js';
import { linkTurn } from './link-turn.js';
import { indexOccasions } from './occasions.js';
import { buildTitle } from './title.js';
import { TodoStore } from './todo-store.js';
import { WEIGHTS } from './weights.js';

/** A missed task costs more than a surplus one, so slightly less than even odds are enough. */
const MIN_TODO_SCORE = -0.3;
/** A clearly worded task is dropped only on strong signs that it repeats another. */
const MIN_CLEAR_TODO_SCORE = -1.2;

function isRealTask(context, todo) {
  if (todo.status === 'cancelled') return false;
  const features = getTodoFeatures(context, todo, resolveDueDate(context, todo));
  return context.model.score('todo', todo, features) >= (features.isClear ? MIN_CLEAR_TODO_SCORE : MIN_TODO_SCORE);
}

function buildTodoItem(context, todo) {
  const dueDate = resolveDueDate(context, todo);
  const { title, source } = buildTitle(context, todo, dueDate);
  return buildItem({
    type: 'todo',
    title,
    detail: buildDetail(context, todo),
    sources: [...todo.sources, source, dueDate?.source].filter(Boolean),
    assignee: todo.assignee,
    assignedToAll:
      !todo.assignee && context.model.score('audience', todo, getAudienceFeatures(context, todo, dueDate)) > 0,
    dueAt: dueDate?.value ?? null,
    done: todo.status === 'done',
  });
}

/**
 * Returns the to-do items of `chat`. It reads the messages once, in order, and keeps the state of every task.
 * A task for one of the digest's `events` is due on that event's day.
 */
export function extractTodos(chat, events, model = createModel(WEIGHTS)) {
  const occasions = indexOccasions(chat, events);
  const context = {
    chat,
    model,
    turns: chat.messages.map((message) => analyzeTurn(message, chat.members)),
    occasions,
    store: new TodoStore(chat, occasions),
    listLinesByKey: new Map(),
    dueDateCache: new Map(),
  };
  for (const turn of context.turns) linkTurn(context, turn);
  return context.store.todos.filter((todo) => isRealTask(context, todo)).map((todo) => buildTodoItem(context, todo));
}
