import { createAction } from '../acts/action.js';
import { splitEnumeration } from '../acts/enumeration.js';

/** When a member takes only some of "cups, plates and a cake", leaves the other items open as a to-do of their own. */
function splitOffUnclaimedItems(store, todo, { terms }) {
  const [act] = todo.acts;
  if (act.type !== 'need' || act.action.lemma || todo.assignee) return;
  const items = splitEnumeration(act.action.tokens);
  const claimedItems = items.filter((item) => item.some((token) => terms.includes(token.term)));
  if (claimedItems.length === 0 || claimedItems.length === items.length) return;
  const narrowAct = (keptItems) => ({ ...act, action: createAction(act.action.clause, act.action, keptItems.flat()) });
  const remainder = store.add(narrowAct(items.filter((item) => !claimedItems.includes(item))));
  remainder.history.add('called');
  remainder.terms.forEach((term) => todo.terms.delete(term));
  todo.acts[0] = narrowAct(claimedItems);
}

/** Gives `todo` to the sender of `sentence`. */
export function acceptTodo(store, todo, sentence) {
  const { sender } = sentence.message;
  splitOffUnclaimedItems(store, todo, sentence.message);
  if (todo.message.sender !== sender) todo.history.add(todo.assignee === sender ? 'agreed' : 'volunteered');
  store.assign(todo, sender, 'accepted');
  store.cite(todo, sentence);
}

/** Takes `todo` from an assignee who refuses it or asks for a replacement. */
export function releaseTodo(store, todo) {
  store.assign(todo, null, 'open');
  todo.history.add('called').add('refused');
}
