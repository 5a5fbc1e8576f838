import { matchPhraseAs, matchPhraseAt } from '../text/phrases.js';
import { getWordAt, getTokenAt } from '../text/tokens.js';
import { NO_READINGS } from '../text/verbs.js';
import { createAct } from './act.js';
import { AUXILIARIES, IDIOM_EXCEPTIONS, IDIOMS, MARKERS } from './cues.js';
import { findDeadline } from './dates.js';
import { findSentenceForm } from './sentence-forms.js';
import { getTaskNounKind, hasNounClass, isEmptyObjectAt } from './task-nouns.js';
import { createVerbContext, isUnknownWordAt, readCues, resolveSubject, skipUnknownWord } from './verb-context.js';
import { excludeVocative, findActEnd, readRequirement, readVerbAction } from './verb-object.js';
import { listVerbReadings } from './verb-readings.js';

const HEBREW_OWN_OBJECT = /^(?:לי|לנו|אותי)$/;
const OBJECT_TAKING_MODAL = /^(?:need|remember|forget)$/;
const EXASPERATED_ENDING = /\?[?!]+$/;
const SUBJECTS_OF_SUBORDINATE_VERBS = ['someone', 'everyone'];
const MAX_SUBJECT_LENGTH = 3;

/** Tells whether a word that could be a verb is a noun here: "Practice is at 7", "anyone with a drill". */
function isNounAt(context, { tokens, isQuestion }, index, verb) {
  // In "העוגה אצלם", the word is a preposition.
  if (context.subject === 'other' && tokens[index].normalized === 'אצלם') return true;
  if (context.gapLength > 0)
    return (
      context.modalEnd !== index &&
      !(verb.tense === 'future' && (verb.isSubordinate || verb.subject || context.subject !== 'someone')) &&
      verb.subject !== 'listeners'
    );
  // "We need paint brushes", "remember water bottles"
  if (getTaskNounKind(tokens[index]) && OBJECT_TAKING_MODAL.test(getWordAt(tokens, index - 1))) return true;
  if (context.subject !== null || verb.subject !== null || context.modals.length > 0) return false;
  // "Dress or trousers?"
  const isAlternative = isQuestion && tokens[index + 1]?.normalized === 'or' && tokens[index + 2]?.verbs.length === 0;
  if (isAlternative || matchPhraseAt(tokens, index + 1, AUXILIARIES)) return true;
  const nextStopWord = tokens.slice(index + 1, index + 1 + MAX_SUBJECT_LENGTH).find((token) => !token.term);
  return nextStopWord !== undefined && matchPhraseAt([nextStopWord], 0, AUXILIARIES) !== null;
}

/** Tells whether a Hebrew form is rather the past that is spelled like it: "קבעו לי תור", "הילדים הכינו", "נסגר". */
function isPastAt(context, { tokens }, index, verb) {
  if (context.modals.length > 0) return false;
  if (context.subject !== null)
    return context.subject === 'group' && verb.subject === 'listeners' && verb.tense === 'base';
  if (verb.subject === 'speakers')
    return tokens[index].verbs.some(({ tense }) => tense === 'past') && tokens[index + 1]?.normalized !== 'את';
  return (
    verb.subject === 'listeners' &&
    verb.tense === 'base' &&
    verb.category !== 'send' &&
    verb.category !== 'pay' &&
    HEBREW_OWN_OBJECT.test(tokens[index + 1]?.normalized)
  );
}

/** Tells whether `verb` begins an expression such as "let me know", which is a task only with a deadline. */
function isIdiomAt(clause, index, verb) {
  // "Count me in", "תרשמי אותי"
  if (
    verb.subject !== 'speaker' &&
    verb.tense !== 'present' &&
    matchPhraseAt(clause.tokens, index, MARKERS)?.label === 'acceptance'
  )
    return true;
  if (isEmptyObjectAt(clause.tokens, index + 1)) return true;
  const idiom = matchPhraseAs(verb.lemma, clause.tokens, index, IDIOMS);
  // "Bring it on Friday"
  if (!idiom || (clause.tokens[idiom.end - 1].normalized === 'on' && clause.tokens[idiom.end]?.date)) return false;
  return !(['contact', 'send'].includes(verb.category) && findDeadline(clause));
}

/** Tells whether a Hebrew plural after a date says what everyone does: "מחר מביאים פרי", "מחר באים בתחפושת". */
function isImpersonalAt({ subject }, { tokens }, index, verb) {
  const isPlural = verb.tense === 'present' && verb.subject === 'speakers';
  if (!isPlural || subject !== null || !getTokenAt(tokens, index - 1)?.date) return false;
  return verb.category === 'bring' || (index + 1 < tokens.length && hasNounClass(tokens[index + 1], 'clothing'));
}

/** "Who's drilling at midnight?!" asks who is doing something, and not who will. */
function isComplaint({ tokens, text }, verbIndex) {
  return EXASPERATED_ENDING.test(text) && tokens.slice(verbIndex + 1).every((token) => !token.term);
}

/** Tells whether a verb with the prefix ש is asked for: "מישהו שיביא", "חשוב שתביאו". */
const isRequested = (subject, modals, { isQuestion }) =>
  SUBJECTS_OF_SUBORDINATE_VERBS.includes(subject) ||
  (subject === 'member' && modals.includes('advice') && isQuestion) ||
  ((modals.includes('polite') || modals.includes('obligation')) && subject !== 'speaker');

/** Returns `{ verb, subject, form }` if one of the `readings` of `clause.tokens[index]` is the verb of a task, or null. */
function matchVerb(context, clause, index, readings) {
  const { modals } = context;
  if (modals.includes('negation')) return null;
  const isInverted = context.subject === 'listener' && context.modalEnd <= context.subjectEnd;
  for (const verb of readings) {
    const subject = isImpersonalAt(context, clause, index, verb) ? 'everyone' : resolveSubject(context, verb);
    if (verb.isSubordinate && !isRequested(subject, modals, clause)) continue;
    // "מי שלא שולח…" is a warning.
    if (verb.tense === 'present' && (context.isHypothetical || getWordAt(clause.tokens, index - 1) === 'שלא')) continue;
    const form = findSentenceForm({ subject, tense: verb.tense, modals, isQuestion: clause.isQuestion || isInverted });
    if (!form || isNounAt(context, clause, index, verb) || isPastAt(context, clause, index, verb)) continue;
    if (form.name === 'bareCall' && isComplaint(clause, index)) continue;
    const category = matchPhraseAs(verb.lemma, clause.tokens, index, IDIOM_EXCEPTIONS)?.label;
    if (category) return { verb: { ...verb, category }, subject, form };
    return isIdiomAt(clause, index, verb) ? null : { verb, subject, form };
  }
  return null;
}

/** Returns the acts of `clause` that have a verb: "can someone bring cups", "אני אזמין את האולם". */
export function detectVerbActs(clause, members) {
  const { tokens } = clause;
  const acts = [];
  let context = createVerbContext();
  for (let index = 0; index < tokens.length; index++) {
    const isUnknown = isUnknownWordAt(context, tokens, index);
    if (!isUnknown && readCues(context, clause, index, members)) continue;
    const readings = isUnknown ? NO_READINGS : listVerbReadings(context, clause, index);
    const match = readings.length > 0 && matchVerb(context, clause, index, readings);
    if (!match) {
      skipUnknownWord(context, tokens[index]);
      continue;
    }
    const { verb, subject, form } = match;
    const { member: addressee, modals, isHypothetical } = context;
    const end = findActEnd(clause, index + 1, verb, members);
    const readFormAction = form.name === 'requirement' ? readRequirement : readVerbAction;
    const action = readFormAction(clause, verb, index + 1, excludeVocative(tokens, index + 1, end, members));
    acts.push(createAct(form.type, form.name, action, { subject, addressee, modals, isHypothetical }));
    index = end - 1;
    // "I'll call today and send the list tomorrow"
    const sharesSubject = tokens[end]?.normalized === 'and' && tokens[end + 1]?.verbs.length > 0;
    if (!sharesSubject) context = createVerbContext();
  }
  return acts;
}
