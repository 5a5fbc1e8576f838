import { stemEnglishWord } from '../languages/en/morphology.js';
import * as en from '../languages/en/task-nouns.js';
import * as he from '../languages/he/task-nouns.js';

const listEntries = (nounsByKind, getKey) =>
  Object.entries(nounsByKind).flatMap(([kind, nouns]) => nouns.map((noun) => [getKey(noun), kind]));

const KINDS = new Map([...listEntries(en.TASK_NOUNS, stemEnglishWord), ...listEntries(he.TASK_NOUNS, (noun) => noun)]);

/** Returns the kind ('document', 'food'…) of the first task noun in `tokens`, or null. */
export function findTaskNounKind(tokens) {
  for (const { term, language, forms } of tokens) {
    const key = language === 'he' && term ? forms.find((form) => KINDS.has(form)) : term;
    if (KINDS.has(key)) return KINDS.get(key);
  }
  return null;
}
