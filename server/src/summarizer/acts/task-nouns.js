import { stemEnglishWord } from '../languages/en/morphology.js';
import * as en from '../languages/en/task-nouns.js';
import * as he from '../languages/he/task-nouns.js';

const listEntries = (nounsByKind, getKey) =>
  Object.entries(nounsByKind).flatMap(([kind, nouns]) => nouns.map((noun) => [getKey(noun), kind]));

const KINDS = new Map([...listEntries(en.TASK_NOUNS, stemEnglishWord), ...listEntries(he.TASK_NOUNS, (noun) => noun)]);

/** Returns the kind ('document', 'food'…) of a token that is a task noun, or null. */
export function getTaskNounKind({ term, language, forms }) {
  if (!term) return null;
  return KINDS.get(language === 'he' ? forms.find((form) => KINDS.has(form)) : term) ?? null;
}
