import { findDeadline } from '../acts/dates.js';
import { getListMarker } from '../acts/enumeration.js';
import { isSameLine } from '../text/spans.js';
import { isLikely, isPlausible } from './todo.js';

const areDifferent = (left, right) => Boolean(left && right) && left !== right;
const getDeadline = ({ action }) => findDeadline(action.clause)?.value;
const getOwnDay = ({ action }) => action.tokens.find((token) => token.date?.hasDay)?.date.value;
const getSentenceDay = ({ utterance }) => utterance.sentence.dates.find((date) => date.hasDay)?.value;
const shareLine = (first, second) => isSameLine(first.action.clause, second.action.clause);

/** Tells whether `act` names its own object, and so can be understood without another act. */
export const isSelfContained = (act) =>
  !act.action.isAnaphoric && act.action.category !== 'statement' && isPlausible(act);

/** Returns who is to act, or null where the wording leaves it open. */
function getActor({ type, addressee, turn, isForEveryone }) {
  if (type === 'commitment') return turn.message.sender;
  if (type === 'volunteerCall') return 'a volunteer';
  return addressee ?? (isForEveryone ? 'everyone' : null);
}

const haveOtherActors = (first, second) => areDifferent(getActor(first), getActor(second));

/** Tells whether two acts differ in who or when, which separates them even if one has only a pronoun. */
function areInConflict(first, second) {
  const isExplicitContrast = isLikely(first) && (first.type === 'commitment' || second.subject === 'everyone');
  return (
    areDifferent(first.addressee, second.addressee) ||
    areDifferent(getDeadline(first), getDeadline(second)) ||
    (isExplicitContrast && haveOtherActors(first, second))
  );
}

/** Tells whether `second` changes the subject: a call in a line of its own, or anything after a mere "come at 5". */
function changesSubject(first, second) {
  const isOwnParagraph = !shareLine(first, second) && second.utterance.terms.length > 1;
  const isNotice = first.type === 'request' && first.action.category === 'other' && !first.addressee;
  return (
    (second.form === 'call' && isOwnParagraph && first.action.lemma !== null) ||
    (isNotice && first.utterance !== second.utterance)
  );
}

/** Tells whether two acts of one message are clearly two tasks, rather than a task and its elaboration. */
export function areSeparateTasks(first, second) {
  if (second.isClear && getListMarker(second.action.clause) !== null) return true;
  if (areInConflict(first, second) || changesSubject(first, second)) return true;
  if (!isSelfContained(second) || !(first.addressee || isSelfContained(first))) return false;
  if (haveOtherActors(first, second) || (first.type === 'volunteerCall' && second.type === 'volunteerCall'))
    return true;
  if (first.action.clause === second.action.clause && areDifferent(getOwnDay(first), getOwnDay(second))) return true;
  if (second.action.lemma && second.action.nounKind && areDifferent(getSentenceDay(first), getSentenceDay(second)))
    return true;
  // How to pay often takes a line of its own.
  if (first.action.category === 'pay') return false;
  return !shareLine(first, second) || (second.utterance !== first.utterance && second.utterance.markers.addition);
}
