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
  const { actions } = todo;
  if (verb.lemma && actions.some((action) => action.lemma === verb.lemma)) return 1;
  if (verb.category === 'other') return 0;
  if (actions.some((action) => action.category === verb.category)) return 0.7;
  const isRelated = ({ category }) =>
    GENERIC_CATEGORIES.includes(category) ||
    GENERIC_CATEGORIES.includes(verb.category) ||
    RELATED_CATEGORIES.some((group) => group.includes(category) && group.includes(verb.category));
  return actions.some(isRelated) ? 0.4 : 0;
}

/** Returns the sum of `weights` over the features that apply. A boolean feature counts as 0 or 1. */
export function sumWeights(weights, features) {
  let sum = 0;
  for (const name in features) sum += (weights[name] ?? 0) * features[name];
  return sum;
}
