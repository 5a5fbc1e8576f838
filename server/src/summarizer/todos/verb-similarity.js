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
export function measureVerbSimilarity({ lemmas, acts }, { lemma, category }) {
  if (lemmas.includes(lemma)) return 1;
  if (category === 'other') return 0;
  let similarity = 0;
  for (const { action } of acts) {
    if (action.category === category) return SAME_CATEGORY_SIMILARITY;
    if (areRelated(action.category, category)) similarity = RELATED_CATEGORY_SIMILARITY;
  }
  return similarity;
}

/** Returns the highest `measureVerbSimilarity` of `verbs`, or 0 if there are none. */
export const measureMaxVerbSimilarity = (todo, verbs) =>
  verbs.reduce((max, verb) => Math.max(max, measureVerbSimilarity(todo, verb)), 0);
