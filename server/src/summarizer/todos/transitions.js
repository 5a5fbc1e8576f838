/** Gives `todo` to the sender of `sentence`. */
export function acceptTodo(store, todo, sentence) {
  const { sender } = sentence.message;
  if (todo.message.sender !== sender) todo.history.add(todo.assignee === sender ? 'agreed' : 'volunteered');
  store.assign(todo, sender, 'accepted');
  store.cite(todo, sentence);
}

/** Takes `todo` from an assignee who refuses it or asks for a replacement. */
export function releaseTodo(store, todo) {
  store.assign(todo, null, 'open');
  todo.history.add('called').add('refused');
}
