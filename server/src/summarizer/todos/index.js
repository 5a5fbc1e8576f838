import { analyzeTurn } from '../acts/index.js';
import { buildItem } from '../text/build-item.js';
import { scoreAct } from './act-score.js';
import { findImpliedAddressee } from './context.js';
import { buildDetail } from './detail.js';
import { resolveDueDate } from './due-date.js';
import { getAudienceFeatures, getTodoFeatures } from './features/todo-features.js';
import { linkAct } from './link-acts.js';
import { linkCancellation } from './link-cancellation.js';
import { linkListEntries } from './link-lists.js';
import { linkProgress } from './link-progress.js';
import { linkReplies } from './link-replies.js';
import { createModel } from '../text/model.js';
import { indexOccasions } from './occasions.js';
import { buildTitle } from './title.js';
import { TodoStore } from './todo-store.js';
import { WEIGHTS } from './weights.js';

/** An act below these log-odds is not linked. Replies can lift one that is above them into the digest. */
const MIN_ACT_SCORE = -3;
/** A missed task costs more than a surplus one, so slightly less than even odds are enough. */
const MIN_TODO_SCORE = -0.3;

function linkTurn(context, turn) {
  if (turn.utterances.length === 0) return;
  linkCancellation(context, turn);
  if (turn.listEntries.length === 0) linkProgress(context, turn);
  for (const act of turn.acts) {
    act.addressee ??= findImpliedAddressee(context, act);
    scoreAct(context, act);
    if (act.score >= MIN_ACT_SCORE) linkAct(context, act);
  }
  if (turn.listEntries.length > 0) linkListEntries(context, turn);
  else linkReplies(context, turn);
}

function isRealTask(context, todo) {
  if (todo.status === 'cancelled') return false;
  const features = getTodoFeatures(context, todo, resolveDueDate(context, todo));
  const score = context.model.score('todo', todo, features);
  // Clear wording in a message about an earlier to-do may only elaborate on that one.
  return score >= MIN_TODO_SCORE || (features.isClear && !features.isInFollowUp);
}

function buildTodoItem(context, todo) {
  const dueDate = resolveDueDate(context, todo);
  const { title, source } = buildTitle(context, todo);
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
