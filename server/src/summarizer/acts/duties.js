// Acts that state whose turn or job an action or a thing is.
import { findPhrase, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { getTokenAt, getWordAt } from '../text/tokens.js';
import { createAct } from './act.js';
import { readAction } from './action.js';
import { DUTY_CONNECTORS, DUTY_CUES, DUTY_OPENINGS, DUTY_PREDICATES, FILLERS, SUBJECTS } from './cues.js';
import { HANDLE } from './implied-verbs.js';
import { findPossessor, matchPersonAt } from './people.js';
import {
  BROUGHT_NOUN_KINDS,
  getTaskNounKind,
  hasNounClass,
  isEmptyObjectAt,
  isUnprefixedTaskNoun,
} from './task-nouns.js';
import { findActEnd, readVerbAction } from './verb-object.js';

const INDEFINITE_ARTICLE = /^an?$/;

/**
 * Whose duty an action is.
 * @typedef {object} Owner
 * @property {string} subject A label of SUBJECTS, or 'member'.
 * @property {string | null} addressee
 * @property {number} end The token index after the cue and the name.
 */

/** Returns the first token index from `start` that is in no date and no phrase of `tables`, and at most `end`. */
function skipDatesAndPhrases(tokens, start, end, tables) {
  let index = start;
  while (index < end) {
    const phrase = tables.map((table) => matchPhraseAt(tokens, index, table)).find(Boolean);
    if (!phrase && !tokens[index].date) return index;
    index = phrase?.end ?? index + 1;
  }
  return end;
}

const skipOpening = (tokens, start, end) => skipDatesAndPhrases(tokens, start, end, [DUTY_OPENINGS, FILLERS]);

/** Returns the Owner that `cue` names, or null if other words precede it: "it's not my turn", "it was Tom's turn". */
function findOwner(clause, { label, start, end }, members) {
  const { tokens } = clause;
  const openingEnd = skipOpening(tokens, 0, start);
  if (label === 'afterPossessor') {
    const possessor = findPossessor(tokens.slice(openingEnd, start), members);
    return possessor && { subject: 'member', addressee: possessor, end };
  }
  const person = openingEnd < start ? matchPersonAt(clause, openingEnd, members) : null;
  const index = person ? skipOpening(tokens, person.end, start) : openingEnd;
  const addressee = person?.sender ?? null;
  if (label === 'afterSubject') {
    const pronoun = index < start ? matchPhraseAt(tokens, index, SUBJECTS) : null;
    return (pronoun ?? person)?.end === start ? { subject: pronoun?.label ?? 'member', addressee, end } : null;
  }
  if (index < start) return null;
  const takesName = label === 'beforeName' || (label === 'listener' && !person);
  const name = takesName && end < tokens.length ? matchPersonAt(clause, end, members) : null;
  if (label === 'beforeName') return name && { subject: 'member', addressee: name.sender, end: name.end };
  return { subject: label, addressee: name?.sender ?? addressee, end: name?.end ?? end };
}

/** A vague verb makes the phrase a figure of speech: "it's my turn to be ill". */
const isTaskInfinitive = ({ tense, category }) => tense === 'base' && category !== 'other';

/** Returns the Action of "to bring snacks" or "להביא חלה" at `clause.tokens[start]`, or null. */
function readDutyVerb(clause, start, members) {
  const { tokens } = clause;
  const connector = matchPhraseAt(tokens, start, DUTY_CONNECTORS);
  if (clause.language === 'en' && connector?.label !== 'verb') return null;
  const verbIndex = connector?.label === 'verb' ? connector.end : start;
  const verb = tokens[verbIndex]?.verbs.find(isTaskInfinitive);
  if (!verb || isEmptyObjectAt(tokens, verbIndex + 1)) return null;
  return readVerbAction(clause, verb, verbIndex + 1, findActEnd(clause, verbIndex + 1, verb, members));
}

const isBroughtNoun = (token) => BROUGHT_NOUN_KINDS.includes(getTaskNounKind(token));

/** "לכיבוד". Before another kind of noun, תור is an appointment: "התור של תומר לרופא". */
const isPrefixedThing = (token) => token.normalized[0] === 'ל' && isBroughtNoun(token) && !isUnprefixedTaskNoun(token);

/** In "the cake sale", the task noun is only a modifier. */
const isHeadTaskNoun = (token, index, tokens) =>
  getTaskNounKind(token) !== null && (token.language === 'he' || !getTokenAt(tokens, index + 1)?.term);

/** Matches a turn to use something or to see someone: "my turn with the car", "התור שלי עם הרופא". */
const isUsedOrVisited = (token) => getTaskNounKind(token) === 'thing' || hasNounClass(token, 'person');

/** Returns the Action of "for snacks", "על הכיבוד" or "לכיבוד" at `clause.tokens[start]`, or null. */
function readDutyThing(clause, start, subject) {
  const { tokens } = clause;
  const connector = matchPhraseAt(tokens, start, DUTY_CONNECTORS);
  if (connector?.label !== 'thing' && !isPrefixedThing(tokens[start])) return null;
  const thingStart = connector?.end ?? start;
  const action = readAction(clause, HANDLE, thingStart);
  // "My turn for a coffee" is a turn to have one.
  const isIndefinite = INDEFINITE_ARTICLE.test(getWordAt(tokens, thingStart));
  if (action.isAnaphoric || isIndefinite || hasPhrase(action.tokens, DUTY_PREDICATES)) return null;
  const noun = action.tokens.find(isHeadTaskNoun);
  // "My turn for the flu" is a figure of speech, but "your turn" asks for something whatever its object.
  return (noun ? !isUsedOrVisited(noun) : subject === 'listener') ? action : null;
}

/** "It's Tom's turn to bring snacks", "Whose turn for the bins?", "השבוע תורי להביא חלה", "אתה אחראי להזמין" */
export function detectDuty(clause, { members }) {
  const cue = findPhrase(clause.tokens, DUTY_CUES);
  const owner = cue && findOwner(clause, cue, members);
  if (!owner || (clause.isQuestion && owner.subject !== 'someone')) return null;
  // A date can precede the action: "תורך מחר להביא".
  const start = skipDatesAndPhrases(clause.tokens, owner.end, clause.tokens.length, [DUTY_OPENINGS]);
  if (start === clause.tokens.length) return null;
  const { subject, addressee } = owner;
  // "אחראי על" and its thing is one of OWNERSHIP_PREFIXES.
  const takesThing = cue.label !== 'afterSubject';
  const action = readDutyVerb(clause, start, members) ?? (takesThing ? readDutyThing(clause, start, subject) : null);
  if (!action) return null;
  if (subject === 'someone') return createAct('volunteerCall', 'call', action, { subject });
  if (subject.startsWith('speaker'))
    return createAct('commitment', action.lemma ? 'promise' : 'claim', action, { subject });
  const form = action.lemma || subject === 'member' ? 'assignment' : 'responsibility';
  return createAct('request', form, action, { subject, addressee });
}
