// Acts that state whose turn or job an action or a thing is.
import { findPhrase, matchPhraseAt } from '../text/phrases.js';
import { getTokenAt } from '../text/tokens.js';
import { createAct } from './act.js';
import { readAction } from './action.js';
import { DUTY_CONNECTORS, DUTY_CUES, DUTY_OPENINGS, FILLERS, SUBJECTS } from './cues.js';
import { HANDLE } from './implied-verbs.js';
import { findPossessor, matchPersonAt } from './people.js';
import { BROUGHT_NOUN_KINDS, getTaskNounKind, isEmptyObjectAt, isUnprefixedTaskNoun } from './task-nouns.js';
import { findActEnd, readVerbAction } from './verb-object.js';

/**
 * Whose duty an action is.
 * @typedef {object} Owner
 * @property {string} subject A label of SUBJECTS, or 'member'.
 * @property {string | null} addressee
 * @property {number} end The token index after the cue and the name.
 */

/** Returns the first token index from `start` that is no date, filler or one of DUTY_OPENINGS, and at most `end`. */
function skipOpening(tokens, start, end) {
  let index = start;
  while (index < end) {
    const phrase = matchPhraseAt(tokens, index, DUTY_OPENINGS) ?? matchPhraseAt(tokens, index, FILLERS);
    if (!phrase && !tokens[index].date) return index;
    index = phrase?.end ?? index + 1;
  }
  return end;
}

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
  if (label !== 'beforeName') return { subject: label, addressee, end };
  const name = end < tokens.length ? matchPersonAt(clause, end, members) : null;
  return name && { subject: 'member', addressee: name.sender, end: name.end };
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

/** "לכיבוד". Before another kind of noun, תור is an appointment: "התור של תומר לרופא". */
const isPrefixedThing = (token) =>
  token.normalized[0] === 'ל' && BROUGHT_NOUN_KINDS.includes(getTaskNounKind(token)) && !isUnprefixedTaskNoun(token);

/** In "the cake sale", the task noun is only a modifier. */
const isHeadTaskNoun = (token, index, tokens) =>
  getTaskNounKind(token) !== null && (token.language === 'he' || !getTokenAt(tokens, index + 1)?.term);

/** Returns the Action of "for snacks", "על הכיבוד" or "לכיבוד" after `owner`, or null. */
function readDutyThing(clause, { subject, end }) {
  const { tokens } = clause;
  const connector = matchPhraseAt(tokens, end, DUTY_CONNECTORS);
  if (connector?.label !== 'thing' && !isPrefixedThing(tokens[end])) return null;
  const action = readAction(clause, HANDLE, connector?.end ?? end);
  // "My turn for the flu" is a figure of speech, but "your turn" asks for something whatever its object.
  const isTask = subject === 'listener' || action.tokens.some(isHeadTaskNoun);
  return isTask && !action.isAnaphoric ? action : null;
}

/** "It's Tom's turn to bring snacks", "Whose turn for the bins?", "השבוע תורי להביא חלה", "אתה אחראי להזמין" */
export function detectDuty(clause, { members }) {
  const cue = findPhrase(clause.tokens, DUTY_CUES);
  const owner = cue && findOwner(clause, cue, members);
  if (!owner || owner.end === clause.tokens.length || (clause.isQuestion && owner.subject !== 'someone')) return null;
  const { subject, addressee } = owner;
  // "אחראי על" and its thing is one of OWNERSHIP_PREFIXES.
  const takesThing = cue.label !== 'afterSubject';
  const action = readDutyVerb(clause, owner.end, members) ?? (takesThing ? readDutyThing(clause, owner) : null);
  if (!action) return null;
  if (subject === 'someone') return createAct('volunteerCall', 'call', action, { subject });
  if (subject.startsWith('speaker'))
    return createAct('commitment', action.lemma ? 'promise' : 'claim', action, { subject });
  const form = action.lemma || subject === 'member' ? 'assignment' : 'responsibility';
  return createAct('request', form, action, { subject, addressee });
}
