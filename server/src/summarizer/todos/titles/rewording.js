// Readings of an act that make a better title than the one by which it was detected.
import { createAction } from '../../acts/action.js';
import { findAmountIndex } from '../../acts/amounts.js';
import { COMPLEMENTIZERS, DETERMINERS, FILLERS } from '../../acts/cues.js';
import { PAY, SEND, STATEMENT } from '../../acts/implied-verbs.js';
import { getTaskNounKind } from '../../acts/task-nouns.js';
import { guessHebrewVerb } from '../../languages/he/conjugation.js';
import { hasPhrase, matchPhraseAt, skipPhrases } from '../../text/phrases.js';
import { isPrepositionAt } from '../antecedents/verb-phrases.js';
import { CLAUSE_SIGNS, PREDICATES } from '../title-cues.js';
import { removeNoise } from './words.js';

const CONTRACTED_COPULA = /['’]s$/;
const RELATIVE_PRONOUN = /^(?:that|who|what|which|whatever|anything|everything)$/;
const MAX_FRONTED_OBJECT_LENGTH = 3;
const MIN_SUBJECT_TERM_COUNT = 2;

const findInfinitive = ({ language, normalized, verbs }) =>
  language === 'he' ? verbs.find(({ lemma }) => lemma === normalized) : undefined;

/** Returns the verb that opens the thing of a verbless `action`: "in charge of getting the key", "הורה שיסתובב". */
function findOpeningVerb({ form, action: { tokens, category, clause } }) {
  const [first] = tokens;
  // "It'll be fixed by Friday"
  if (form === 'delivery') return first?.verbs.find(({ tense }) => tense === 'past');
  if (tokens.length < 2 || category === 'statement' || category === 'contact') return undefined;
  if (first.language === 'en') {
    const takesObject =
      matchPhraseAt(tokens, 1, DETERMINERS) || (first.verbs[0]?.category === 'register' && isPrepositionAt(tokens, 1));
    return takesObject && first.separator === ' ' ? first.verbs.find(({ tense }) => tense !== 'past') : undefined;
  }
  const infinitive = findInfinitive(first);
  // "אשמח לקבל" asks the reader to pay or to send.
  if (infinitive?.lemma === 'לקבל') return findAmountIndex(clause.message.tokens) === -1 ? SEND : PAY;
  if (infinitive && !getTaskNounKind(first)) return infinitive;
  if (form !== 'neededHelper' || !first.normalized.startsWith('שי') || getTaskNounKind(first)) return undefined;
  const guess = first.verbs[0] ?? guessHebrewVerb(first.normalized);
  return guess && { category: 'unlisted', ...guess };
}

/** Returns the Action of a verbless Hebrew `act` whose verb follows its object ("יומן קריאה להגיש"), or null. */
function readFrontedObject({ form, action: { tokens, category, clause } }) {
  const index = tokens.findIndex(findInfinitive);
  if (index < 1 || index > MAX_FRONTED_OBJECT_LENGTH) return null;
  const verb = findInfinitive(tokens[index]);
  // In "לא לשכוח מים לשתות", the infinitive only says what the thing is for.
  const isTask = form === 'deadline' ? verb.category !== 'other' : verb.category === category;
  const object = tokens.slice(0, index);
  const isBareNoun = object.every((token) => token.term && (token.verbs.length === 0 || getTaskNounKind(token)));
  if (!isTask || !isBareNoun || removeNoise(tokens.slice(index + 1)).length > 0) return null;
  return createAction(clause, verb, object, tokens[index]);
}

/** Tells whether the word that `action` takes for its verb is part of a subject: "anyone going away must…". */
function isMisread({ tokens, verbToken, clause, category, terms }) {
  if (category === 'other' && terms.length === 0) {
    const subjectTerms = clause.tokens.filter(({ term, startOffset }) => term && startOffset < verbToken?.startOffset);
    return !clause.isQuestion && subjectTerms.some(getTaskNounKind) && subjectTerms.length >= MIN_SUBJECT_TERM_COUNT;
  }
  if (matchPhraseAt(tokens, 0, CLAUSE_SIGNS) || matchPhraseAt(tokens, 1, CLAUSE_SIGNS))
    return (
      category !== 'contact' && !RELATIVE_PRONOUN.test(tokens[0].normalized) && !hasPhrase(tokens, COMPLEMENTIZERS)
    );
  // "Paint tin's empty"
  if (tokens.length < 2 || !matchPhraseAt(tokens, tokens.length - 1, PREDICATES)) return false;
  const subject = tokens.at(-2);
  return subject.term !== null && CONTRACTED_COPULA.test(subject.text);
}

/** Tells whether `act` says what an unlisted subject needs, which is lost without it: "the hamster needs a home". */
function isNeedOfThirdParty({ form, subject, addressee, action: { clause, tokens, nounKind } }) {
  if (form !== 'neededThing' || subject || addressee || nounKind === 'document') return false;
  const cueIndex = clause.tokens.indexOf(tokens[0]) - 1;
  return cueIndex > 0 && clause.tokens[cueIndex].normalized === 'needs' && clause.tokens[cueIndex - 1].term !== null;
}

/** Returns `act` as a statement of its whole clause, in the writer's own words. */
export function quoteClause(act) {
  const { clause } = act.action;
  const tokens = clause.tokens.slice(skipPhrases(clause.tokens, 0, FILLERS));
  return { ...act, action: createAction(clause, STATEMENT, tokens) };
}

/** Returns `act`, or a copy whose action reads better as a title. */
export function rewordAct(act) {
  const { lemma, clause, tokens } = act.action;
  if (lemma) return isMisread(act.action) ? quoteClause(act) : act;
  if (isNeedOfThirdParty(act)) return quoteClause(act);
  const verb = findOpeningVerb(act);
  const action = verb
    ? createAction(clause, verb, tokens.slice(1), verb.lemma ? tokens[0] : null)
    : readFrontedObject(act);
  return action ? { ...act, action } : act;
}
