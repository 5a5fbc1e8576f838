// Acts that ask for things by only naming them.
import { findPhrases, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { createAct } from './act.js';
import { createAction } from './action.js';
import { AUXILIARIES, LEAD_INS, MODALS, REQUEST_SUFFIXES, SUBJECTS } from './cues.js';
import { listDueDates } from './dates.js';
import { BRING } from './implied-verbs.js';
import { BROUGHT_NOUN_KINDS, getTaskNounKind, hasNounClass } from './task-nouns.js';

const MAX_THING_LIST_LENGTH = 12;

function isThingList(tokens) {
  return (
    tokens.length <= MAX_THING_LIST_LENGTH &&
    tokens.some((token) => BROUGHT_NOUN_KINDS.includes(getTaskNounKind(token))) &&
    !tokens.some((token) => token.language === 'he' && token.verbs.length > 0 && !getTaskNounKind(token)) &&
    !hasPhrase(tokens, SUBJECTS) &&
    findPhrases(tokens, MODALS).every(({ label }) => label === 'filler')
  );
}

const createGroupNeed = (clause, things) =>
  createAct('need', 'neededThing', createAction(clause, BRING, things), { subject: 'everyone' });

/** "Shin guards and water please", or "a salad" in answer to "what can I bring?" */
export function detectRequestedThing(clause, { offerer }) {
  const { tokens, clauses, terms } = clause.sentence;
  if (clause.index < clauses.length - 1) return null;
  const hasSuffix = matchPhraseAt(tokens, tokens.length - 1, REQUEST_SUFFIXES) !== null;
  if (!offerer && !(hasSuffix && terms.length > 1)) return null;
  const things = hasSuffix ? tokens.slice(0, -1) : tokens;
  if (!isThingList(things) || things.at(-1).normalized === 'yes') return null;
  if (!offerer) return createGroupNeed(clause, things);
  const action = createAction(clause, BRING, things);
  return createAct('request', 'responsibility', action, { subject: 'listener', addressee: offerer });
}

/** "Reminder: swimming kit tomorrow", "מחר חולצה לבנה" */
export function detectDatedThing(clause) {
  const { tokens, message } = clause;
  const isReminder = matchPhraseAt(message.tokens, 0, MODALS)?.label === 'reminder';
  const firstWord = tokens[0].date && tokens.find((token) => !token.date);
  if (!isReminder && !(firstWord && hasNounClass(firstWord, 'clothing'))) return null;
  const things = tokens.slice(skipPhrases(tokens, 0, LEAD_INS));
  // "Reminder: cake sale tomorrow" names an event.
  const head = things.filter(({ term, date }) => term && !date).at(clause.language === 'he' ? 0 : -1);
  if (!head || !isThingList([head]) || hasPhrase(things, AUXILIARIES)) return null;
  return listDueDates(clause).length > 0 && isThingList(things) ? createGroupNeed(clause, things) : null;
}
