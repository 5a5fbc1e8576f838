import { findPhrases, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { createAct } from './act.js';
import { createAction, findObjectEnd, isIdiomAt, readAction } from './action.js';
import { AUXILIARIES, DEMONSTRATIVES, DETERMINERS, FILLERS, MODALS, PRONOUNS } from './cues.js';
import { findDeadline } from './dates.js';
import { isConjunctionAt } from './enumeration.js';
import { findSentenceForm } from './sentence-forms.js';
import { createVerbContext, readCues, resolveSubject, skipUnknownWord } from './verb-context.js';

const UNLISTED_VERB = /^(?:[a-z]{3,}(?<!ly|s|ing|ed)|ל[א-ת]{3,}(?<!ים|ה))$/;
const SUBJECTS_OF_UNLISTED_VERBS = ['speaker', 'someone', 'listener', 'everyone'];
const SUBJECTS_OF_SUBORDINATE_VERBS = ['someone', 'everyone'];
const HEBREW_FRONTED_OBJECT = /^ו?(?:את$|ה..(?<!הוא|היא))/;
const MAX_SUBJECT_LENGTH = 3;
const STATEMENT = { category: 'statement' };

/** Returns the readings of a token as a verb. A word that directly follows "I'll" or "can someone" is one in any case. */
function listVerbReadings(context, token, index) {
  if (token.verbs.length > 0 || !token.term || context.gapLength > 0) return token.verbs;
  const expectsVerb =
    SUBJECTS_OF_UNLISTED_VERBS.includes(context.subject) &&
    (context.modals.includes('future') || context.modals.includes('ability')) &&
    index === Math.max(context.subjectEnd, context.modalEnd);
  if (!expectsVerb || !UNLISTED_VERB.test(token.text)) return token.verbs;
  return [{ lemma: token.normalized, category: 'unlisted', tense: 'base', subject: null }];
}

/** Tells whether a word that opens a clause is its subject rather than a verb: "Practice is at 7". */
function isSubjectAt({ tokens }, index) {
  const next = tokens.slice(index + 1, index + MAX_SUBJECT_LENGTH + 1).find((token) => !token.term);
  return next !== undefined && matchPhraseAt([next], 0, AUXILIARIES) !== null;
}

function matchVerb(context, clause, index) {
  if (context.modals.includes('negation')) return null;
  const isQuestion = clause.isQuestion || (context.subject === 'listener' && context.modalEnd <= context.subjectEnd);
  for (const verb of listVerbReadings(context, clause.tokens[index], index)) {
    const subject = resolveSubject(context, verb);
    if (verb.isSubordinate && !SUBJECTS_OF_SUBORDINATE_VERBS.includes(subject) && !context.modals.includes('polite'))
      continue;
    // After a gap an English base form is more often a noun, unless a modal or "to" comes just before it.
    if (context.gapLength > 0 && context.modalEnd !== index && verb.tense !== 'future' && verb.tense !== 'imperative')
      continue;
    const form = findSentenceForm({ subject, tense: verb.tense, modals: context.modals, isQuestion });
    if (form && !(subject === null && context.modals.length === 0 && isSubjectAt(clause, index)))
      return { verb, subject, form };
  }
  return null;
}

/** Returns the index in [start, end) at which "and Tom will…" or "ואחזיר" starts another member's task, or `end`. */
function findNextSubject(tokens, start, end, members) {
  const isOwnFuture = (token) => token.verbs.some((verb) => verb.subject === 'speaker' && verb.tense === 'future');
  for (let index = start + 1; index < end - 1; index++) {
    if (!isConjunctionAt(tokens, index)) continue;
    if (isOwnFuture(tokens[index]) && !isOwnFuture(tokens[start - 1])) return index;
    const predicateIndex = members.matchNameAt(tokens, tokens[index].language === 'he' ? index : index + 1)?.end;
    const predicate = tokens[predicateIndex];
    if (
      predicate &&
      (predicate.verbs.length > 0 || (predicate.normalized !== 'to' && matchPhraseAt(tokens, predicateIndex, MODALS)))
    )
      return index;
  }
  return end;
}

/** Returns `end`, less one if the object ends with the name of the member who is addressed: "I'll do it Linda". */
function excludeVocative(tokens, start, end, members) {
  if (end - start < 2 || !members.matchNameAt(tokens, end - 1)) return end;
  const followsObject =
    tokens[end - 2].date || [PRONOUNS, DEMONSTRATIVES].some((table) => matchPhraseAt(tokens, end - 2, table));
  return followsObject ? end - 1 : end;
}

/** Reads "the forms must be signed" and "את הטופס צריך להחזיר" with the object first, and other requirements as they are. */
function readRequirement(clause, verb, start, end) {
  const { tokens } = clause;
  const subjectStart = skipPhrases(tokens, 0, FILLERS);
  const isObjectFirst =
    verb.tense !== 'base' || (HEBREW_FRONTED_OBJECT.test(tokens[subjectStart].normalized) && verb.category !== 'other');
  if (!isObjectFirst && clause.language === 'he' && verb.category !== 'other')
    return readAction(clause, verb, start, end);
  if (!isObjectFirst) return readAction(clause, STATEMENT, subjectStart, end);
  const modalStart = findPhrases(tokens.slice(0, start), MODALS).findLast(
    (match) => match.label === 'obligation',
  )?.start;
  const hasOwnObject = matchPhraseAt(tokens, start, DETERMINERS) !== null;
  const object = hasOwnObject ? [] : tokens.slice(subjectStart, modalStart ?? subjectStart);
  return createAction(clause, verb, [...object, ...tokens.slice(start, end)], tokens[start - 1]);
}

/** Returns the acts of `clause` that have a verb: "can someone bring cups", "אני אזמין את האולם". */
export function detectVerbActs(clause, members) {
  const { tokens } = clause;
  const acts = [];
  let context = createVerbContext();
  for (let index = 0; index < tokens.length; index++) {
    if (readCues(context, tokens, index, members)) continue;
    const match = matchVerb(context, clause, index);
    if (!match || (isIdiomAt(tokens, index, match.verb) && !(match.verb.lemma === 'let' && findDeadline(clause)))) {
      skipUnknownWord(context, tokens[index]);
      continue;
    }
    const { verb, subject, form } = match;
    const end = findNextSubject(tokens, index + 1, findObjectEnd(tokens, index + 1, verb), members);
    const objectEnd = excludeVocative(tokens, index + 1, end, members);
    const action = (form.name === 'requirement' ? readRequirement : readAction)(clause, verb, index + 1, objectEnd);
    const { member: addressee, modals, isHypothetical } = context;
    acts.push(createAct(form.type, form.name, action, { subject, addressee, modals: [...modals], isHypothetical }));
    index = end - 1;
    context = createVerbContext();
  }
  return acts;
}
