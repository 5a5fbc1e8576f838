import { findPhrases, matchPhraseAt, removePhrases, skipPhrases } from '../text/phrases.js';
import { createAction, readAction } from './action.js';
import { DEMONSTRATIVES, DETERMINERS, FILLERS, LEAD_INS, MODALS, PRONOUNS, SUBJECTS } from './cues.js';
import { isConjunctionAt } from './enumeration.js';
import { STATEMENT } from './implied-verbs.js';
import { findObjectEnd } from './object-end.js';
import { matchPersonAt } from './people.js';
import { getTaskNounKind } from './task-nouns.js';

const MAX_FRONTED_OBJECT_LENGTH = 7;
const HEBREW_DEFINITE_OBJECT = /^ו?(?:את )?ה(?!וא |יא )/;

const isOwnFuture = (token) => token.verbs.some((verb) => verb.subject === 'speaker' && verb.tense === 'future');
const joinWords = (tokens) => tokens.map((token) => `${token.normalized} `).join('');

function startsPredicate(tokens, index) {
  const token = tokens[index];
  return (
    Boolean(token) &&
    (token.verbs.length > 0 || (token.normalized !== 'to' && matchPhraseAt(tokens, index, MODALS) !== null))
  );
}

/**
 * Returns the index after the object that begins at `start`. "…and Tom will" or "ואחזיר" starts another person's task.
 */
export function findActEnd(clause, start, verb, members) {
  const { tokens } = clause;
  const end = findObjectEnd(tokens, start, verb);
  for (let index = start + 1; index < end - 1; index++) {
    if (!isConjunctionAt(tokens, index)) continue;
    if (isOwnFuture(tokens[index]) && !isOwnFuture(tokens[start - 1])) return index;
    const name = matchPersonAt(clause, tokens[index].language === 'he' ? index : index + 1, members);
    if (name && startsPredicate(tokens, name.end)) return index;
  }
  return end;
}

/** Returns `end`, less one if the object ends with the name of the member who is addressed: "I'll do it Linda". */
export function excludeVocative(tokens, start, end, members) {
  if (end - start < 2) return end;
  const followsObject =
    tokens[end - 2].date ||
    matchPhraseAt(tokens, end - 2, PRONOUNS) ||
    matchPhraseAt(tokens, end - 2, DEMONSTRATIVES) ||
    getTaskNounKind(tokens[end - 2]);
  return followsObject && members.matchNameAt(tokens, end - 1) ? end - 1 : end;
}

/** Reads the object after the verb, and a Hebrew object that comes first for emphasis: "את הבשר אני מביא". */
export function readVerbAction(clause, verb, start, end) {
  const { tokens, language } = clause;
  const action = readAction(clause, verb, start, end);
  if (language !== 'he' || action.nounKind) return action;
  const frontStart = skipPhrases(tokens, 0, FILLERS);
  if (start - frontStart > MAX_FRONTED_OBJECT_LENGTH) return action;
  const front = [SUBJECTS, MODALS].reduce(removePhrases, tokens.slice(frontStart, start - 1));
  const isObject = front[0]?.isStopWord
    ? HEBREW_DEFINITE_OBJECT.test(joinWords(front))
    : front.length > 0 &&
      (getTaskNounKind(front[0]) ||
        (action.tokens.length === 0 && front.length > 1 && front.every((token) => token.term)));
  return isObject && !front.some((token) => token.verbs.length > 0 && !getTaskNounKind(token)) && verb.tense !== 'base'
    ? createAction(clause, verb, [...front, ...action.tokens], action.verbToken)
    : action;
}

/** Reads "the forms must be signed" and "את הטופס צריך להחזיר" as a verb and its object, and others as statements. */
export function readRequirement(clause, verb, start, end) {
  const { tokens, language } = clause;
  const subjectStart = skipPhrases(tokens, 0, LEAD_INS);
  const isPassive = language === 'he' ? verb.category !== 'other' : verb.tense !== 'base';
  if (!isPassive) return readAction(clause, STATEMENT, subjectStart, end);

  const modal = findPhrases(tokens.slice(0, start), MODALS).findLast((match) => match.label === 'obligation');
  const subject = tokens.slice(subjectStart, modal?.start ?? subjectStart);
  const isObjectFirst =
    !matchPhraseAt(tokens, start, DETERMINERS) &&
    subject.length < MAX_FRONTED_OBJECT_LENGTH &&
    !(modal && isConjunctionAt(tokens, modal.start)) &&
    (language === 'en' || HEBREW_DEFINITE_OBJECT.test(joinWords(subject)));
  return isObjectFirst
    ? createAction(clause, verb, [...subject, ...tokens.slice(start, end)], tokens[start - 1])
    : readAction(clause, verb, start, end);
}
