/** Categories whose verbs often describe one task: someone is asked to "bring" cups and says she "bought" them. */
const RELATED_CATEGORIES = [
  ['bring', 'transport', 'buy', 'prepare'],
  ['buy', 'book', 'pay'],
  ['pay', 'send'],
  ['send', 'register', 'prepare', 'bring'],
  ['contact', 'check', 'book'],
];
const GENERIC_CATEGORIES = ['handle', 'statement'];
const SAME_CATEGORY_SIMILARITY = 0.7;
const RELATED_CATEGORY_SIMILARITY = 0.4;

function areRelated(left, right) {
  if (GENERIC_CATEGORIES.includes(left) || GENERIC_CATEGORIES.includes(right)) return true;
  return RELATED_CATEGORIES.some((group) => group.includes(left) && group.includes(right));
}

/** Returns how well a verb fits the wordings of `todo`: 1 for the same verb, down to 0 for an unrelated one. */
export function measureVerbSimilarity(todo, { lemma, category }) {
  if (todo.lemmas.includes(lemma)) return 1;
  if (category === 'other') return 0;
  if (todo.acts.some(({ action }) => action.category === category)) return SAME_CATEGORY_SIMILARITY;
  return todo.acts.some(({ action }) => areRelated(action.category, category)) ? RELATED_CATEGORY_SIMILARITY : 0;
}
