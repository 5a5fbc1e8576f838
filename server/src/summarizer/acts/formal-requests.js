// Requests with a deadline in the style of a notice, whose verb is a passive or a noun.
import { findPhrase, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { findVerbReadings } from '../text/verbs.js';
import { createAct } from './act.js';
import { createAction } from './action.js';
import { MODALS, PASSIVE_AUXILIARIES, SUBJECTS, VERBAL_NOUNS } from './cues.js';
import { findDeadline } from './dates.js';
import { isConjunctionAt } from './enumeration.js';
import { findObjectEnd } from './object-end.js';

const MAX_SUBJECT_LENGTH = 5;

/** Returns `{ verb, object }` for "forms to be returned to the office", or null. */
function readPassive(tokens) {
  const auxiliary = findPhrase(tokens, PASSIVE_AUXILIARIES);
  const verb =
    auxiliary && tokens[auxiliary.end]?.verbs.find(({ tense, category }) => tense === 'past' && category !== 'other');
  if (!verb) return null;
  const [subject, rest] = [tokens.slice(0, auxiliary.start), tokens.slice(auxiliary.end + 1)];
  const isThing =
    subject.length <= MAX_SUBJECT_LENGTH &&
    Boolean(subject.at(-1)?.term) &&
    !hasPhrase(subject.slice(subject[0].normalized === 'all' ? 1 : 0), SUBJECTS);
  // "Signed and back" has no active form.
  const isCoordinated = rest.length > 0 && isConjunctionAt(rest, 0);
  return isThing && !isCoordinated ? { verb, object: [...subject, ...rest] } : null;
}

/** Returns `{ verb, object }` for "מילוי הטופס", or null. */
function readVerbalNoun(tokens) {
  const noun = matchPhraseAt(tokens, 0, VERBAL_NOUNS);
  const hasObject = noun && tokens[noun.end]?.term && !tokens[noun.end].date;
  return hasObject ? { verb: findVerbReadings(noun.label)[0], object: tokens.slice(noun.end) } : null;
}

/** "Please can all books be returned by Monday", "אודה למילוי הטופס עד מחר" */
export function detectFormalRequest(clause, { markers }) {
  if (!findDeadline(clause)) return null;
  const tokens = clause.tokens.slice(skipPhrases(clause.tokens, 0, MODALS));
  const reading = readVerbalNoun(tokens) ?? readPassive(tokens);
  if (!reading) return null;
  const { verb, object } = reading;
  const action = createAction(clause, verb, object.slice(0, findObjectEnd(object, 0, verb)));
  return markers.polite ? createAct('request', 'polite', action) : createAct('need', 'requirement', action);
}
