/** Categories whose verbs often describe one task: someone is asked to "bring" cups and says she "bought" them. */
const RELATED_CATEGORIES = [
  ['bring', 'transport', 'buy', 'prepare'],
  ['buy', 'book', 'pay'],
  ['pay', 'send'],
  ['send', 'register', 'prepare', 'bring'],
  ['contact', 'check', 'book'],
];
const GENERIC_CATEGORIES = ['handle', 'statement'];

/** Returns how well `verb` fits the wordings of `todo`: 1 for the same verb, down to 0 for an unrelated one. */
export function measureVerbSimilarity(todo, verb) {
  if (todo.lemmas.has(verb.lemma)) return 1;
  const actions = todo.acts.map((act) => act.action);
  if (verb.category === 'other') return 0;
  if (actions.some((action) => action.category === verb.category)) return 0.7;
  const isRelated = ({ category }) =>
    GENERIC_CATEGORIES.includes(category) ||
    GENERIC_CATEGORIES.includes(verb.category) ||
    RELATED_CATEGORIES.some((group) => group.includes(category) && group.includes(verb.category));
  return actions.some(isRelated) ? 0.4 : 0;
}
