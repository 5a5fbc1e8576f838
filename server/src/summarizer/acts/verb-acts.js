import { findPhrases, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { createAct } from './act.js';
import { createAction, findObjectEnd, isIdiomAt, readAction } from './action.js';
import { DEMONSTRATIVES, DETERMINERS, FILLERS, MODALS, PRONOUNS } from './cues.js';
import { findSentenceForm } from './sentence-forms.js';
import { createVerbContext, readCues, resolveSubject, skipUnknownWord } from './verb-context.js';

const UNLISTED_VERB = /^(?:[a-z]{3,}(?<!ly|s|ing|ed)|ל[א-ת]{3,}(?<!ים|ה))$/;
const SUBJECTS_OF_UNLISTED_VERBS = ['speaker', 'someone', 'listener', 'everyone'];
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

function matchVerb(context, clause, index) {
  if (context.modals.includes('negation')) return null;
  const isQuestion = clause.isQuestion || (context.subject === 'listener' && context.modalEnd <= context.subjectEnd);
  for (const verb of listVerbReadings(context, clause.tokens[index], index)) {
    const subject = resolveSubject(context, verb);
    if (verb.isSubordinate && subject !== 'someone' && !context.modals.includes('polite')) continue;
    // After a gap an English base form is more often a noun, unless a modal or "to" comes just before it.
    if (context.gapLength > 0 && context.modalEnd !== index && verb.tense !== 'future' && verb.tense !== 'imperative')
      continue;
    const form = findSentenceForm({ subject, tense: verb.tense, modals: context.modals, isQuestion });
    if (form) return { verb, subject, form };
  }
  return null;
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
  const isObjectFirst = verb.tense !== 'base' || (clause.language === 'he' && verb.category !== 'other');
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
  const context = createVerbContext();
  for (let index = 0; index < tokens.length; index++) {
    if (readCues(context, tokens, index, members)) continue;
    const match = matchVerb(context, clause, index);
    if (!match || isIdiomAt(tokens, index, match.verb)) {
      skipUnknownWord(context);
      continue;
    }
    const { verb, subject, form } = match;
    const end = findObjectEnd(tokens, index + 1, verb);
    const objectEnd = excludeVocative(tokens, index + 1, end, members);
    const action = (form.name === 'requirement' ? readRequirement : readAction)(clause, verb, index + 1, objectEnd);
    const { member: addressee, modals, isHypothetical } = context;
    acts.push(createAct(form.type, form.name, action, { subject, addressee, modals: [...modals], isHypothetical }));
    index = end - 1;
  }
  return acts;
}
