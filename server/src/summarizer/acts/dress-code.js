import { matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { createAct } from './act.js';
import { createAction } from './action.js';
import { FILLERS, SUBJECTS } from './cues.js';
import { findObjectEnd } from './object-end.js';
import { hasNounClass, isUnprefixedTaskNoun } from './task-nouns.js';

const GROUP_SUBJECTS = ['everyone', 'group'];
const MAX_CLOTHING_DISTANCE = 4;
const VERBS = { en: { lemma: 'come', category: 'bring' }, he: { lemma: 'להגיע', category: 'bring' } };

const isClothing = (token) => hasNounClass(token, 'clothing');

function startsOutfit(tokens, index) {
  const token = tokens[index];
  if (token.normalized === 'in' || token.normalized === 'עם')
    return tokens.slice(index + 1, index + 1 + MAX_CLOTHING_DISTANCE).some(isClothing);
  return token.normalized.startsWith('ב') && isClothing(token) && !isUnprefixedTaskNoun(token);
}

/** "Kids in PE kit tomorrow", "מחר כולם בחולצה לבנה" */
export function detectDressCode(clause) {
  const { tokens, language } = clause;
  let start = skipPhrases(tokens, 0, FILLERS);
  while (start < tokens.length && tokens[start].date) start++;
  const subject = matchPhraseAt(tokens, start, SUBJECTS);
  if (
    !subject ||
    !GROUP_SUBJECTS.includes(subject.label) ||
    subject.end === tokens.length ||
    !startsOutfit(tokens, subject.end)
  )
    return null;
  const outfit = tokens.slice(subject.end, findObjectEnd(tokens, subject.end, VERBS[language]));
  // The subject stands where the verb would, so a title keeps the preposition that follows it.
  const action = createAction(clause, VERBS[language], outfit, tokens[subject.end - 1]);
  return createAct('request', 'everyone', action, { subject: 'everyone' });
}
