import { createAction } from '../acts/action.js';
import { splitEnumeration } from '../acts/enumeration.js';
import { getTaskNounKind } from '../acts/task-nouns.js';
import { setActs } from './todo.js';

/** Returns `act` with only `items` as its object. An item may bring its own verb: "and order the cake". */
function narrowAct(act, items) {
  const { action } = act;
  const tokens = items.flat().filter((token, index) => index > 0 || token.normalized !== 'and');
  const verb = action.lemma && !getTaskNounKind(tokens[0]) && tokens[0].verbs.find(({ tense }) => tense === 'base');
  return {
    ...act,
    action: verb
      ? createAction(action.clause, verb, tokens.slice(1), action.verbToken)
      : createAction(action.clause, action, tokens, action.verbToken),
  };
}

/** When a member takes only some of "cups, plates and a cake", leaves the other items open as a to-do of their own. */
function splitOffUnclaimedItems(store, todo, { terms }) {
  const [act] = todo.acts;
  const items = splitEnumeration(act.action.tokens);
  const claimedItems = items.filter((item) => item.some((token) => terms.includes(token.term)));
  const otherItems = items.filter((item) => !claimedItems.includes(item));
  if (claimedItems.length === 0 || otherItems.length === 0) return;
  if (act.action.lemma && !otherItems.flat().some(getTaskNounKind)) return;
  const remainder = store.add(narrowAct(act, otherItems));
  remainder.isCalledFor = true;
  remainder.terms.values.forEach((term) => todo.terms.delete(term));
  setActs(todo, todo.acts.with(0, narrowAct(act, claimedItems)));
}

/** Gives `todo` to the sender of `sentence`. */
export function acceptTodo(store, todo, sentence) {
  const { sender } = sentence.message;
  if (todo.acts[0].type === 'need' && !todo.assignee) splitOffUnclaimedItems(store, todo, sentence.message);
  if (todo.message.sender !== sender && todo.assignee !== sender) todo.isVolunteeredFor = true;
  store.assign(todo, sender, 'accepted');
  store.cite(todo, sentence);
}

/** Takes `todo` from an assignee who refuses it or asks for a replacement. */
export function releaseTodo(store, todo) {
  store.assign(todo, null, 'open');
  todo.isCalledFor = true;
  todo.isRefused = true;
}
