// Acts that state whose turn or job an action is.
import { findPhrase, matchPhraseAt } from '../text/phrases.js';
import { createAct } from './act.js';
import { DUTY_CUES, DUTY_OPENINGS, FILLERS, SUBJECTS } from './cues.js';
import { findPossessor, matchPersonAt } from './people.js';
import { isEmptyObjectAt } from './task-nouns.js';
import { findActEnd, readVerbAction } from './verb-object.js';

/**
 * Whose duty an action is.
 * @typedef {object} Owner
 * @property {string} subject A label of SUBJECTS, or 'member'.
 * @property {string | null} addressee
 * @property {number} verbIndex The token index at which the action must start.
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
    return possessor && { subject: 'member', addressee: possessor, verbIndex: end };
  }
  const person = openingEnd < start ? matchPersonAt(clause, openingEnd, members) : null;
  const index = person ? skipOpening(tokens, person.end, start) : openingEnd;
  const addressee = person?.sender ?? null;
  if (label === 'afterSubject') {
    const pronoun = index < start ? matchPhraseAt(tokens, index, SUBJECTS) : null;
    return (pronoun ?? person)?.end === start
      ? { subject: pronoun?.label ?? 'member', addressee, verbIndex: end }
      : null;
  }
  if (index < start) return null;
  if (label !== 'beforeName') return { subject: label, addressee, verbIndex: end };
  const name = end < tokens.length ? matchPersonAt(clause, end, members) : null;
  return name && { subject: 'member', addressee: name.sender, verbIndex: name.end };
}

/** A vague verb makes the phrase a figure of speech: "it's my turn to be ill". */
const isTaskInfinitive = ({ tense, category }) => tense === 'base' && category !== 'other';

/** "It's Tom's turn to bring snacks", "Whose job is it to lock up?", "השבוע תורי להביא חלה", "אתה אחראי להזמין" */
export function detectDuty(clause, { members }) {
  const { tokens, isQuestion } = clause;
  const cue = findPhrase(tokens, DUTY_CUES);
  const owner = cue && findOwner(clause, cue, members);
  if (!owner || (isQuestion && owner.subject !== 'someone')) return null;
  const { subject, addressee, verbIndex } = owner;
  const verb = tokens[verbIndex]?.verbs.find(isTaskInfinitive);
  if (!verb || isEmptyObjectAt(tokens, verbIndex + 1)) return null;
  const action = readVerbAction(clause, verb, verbIndex + 1, findActEnd(clause, verbIndex + 1, verb, members));
  if (subject === 'someone') return createAct('volunteerCall', 'call', action, { subject });
  if (subject.startsWith('speaker')) return createAct('commitment', 'promise', action, { subject });
  return createAct('request', 'assignment', action, { subject, addressee });
}
