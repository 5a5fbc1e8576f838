import { getTime } from '../dates/wall-clock.js';
import { findCues } from './cues.js';

/** Tells whether the date at `tokens[index]` is given as a new one: "now Friday", "6.30 now", "to 7.15", "ל18:00". */
function isMarkedAsNew(token, index, tokens) {
  if (!token.date) return false;
  const [previous, next] = [tokens[index - 1]?.normalized, tokens[index + 1]?.normalized];
  if (previous === 'now' || next === 'now') return true;
  const isLoneTime = getTime(token.date.value) !== null && !token.date.endValue && token.date.kind !== 'calendar';
  return isLoneTime && token.kind === 'number' && (previous === 'ל' || (previous === 'to' && !tokens[index - 1].date));
}

/** Matches "the quiz slides to Wednesday", whatever the verb is. */
function isMovedToDate({ clause: { tokens }, end }) {
  const [verb, preposition, object] = tokens.slice(end);
  return Boolean(verb?.term && preposition?.normalized === 'to' && object?.date);
}

function isChange({ anchor, sentences, keywords, cues, passageCues }) {
  if (passageCues.has('rescheduling')) return true;
  if (sentences.some(({ dates }) => dates.some((date) => date.isRejected))) return true;
  if (anchor.tokens.some(isMarkedAsNew) || keywords.some(isMovedToDate)) return true;
  return cues.has('alteration') && !cues.has('task');
}

function isCancellation({ anchor, keywords, cues }) {
  return cues.has('cancellation') || keywords.some(({ isNegated, clause }) => isNegated && clause.sentence === anchor);
}

/** Matches "if it rains we'll cancel", but not "moved to Friday, shout if you can't come". */
function isConditional({ clauses }) {
  return findCues(clauses[0].tokens).has('hypothetical');
}

/** An excuse after the date does not count: "rehearsal at 8:45, I have bedtime first". */
function isAside({ clauses, dates }, cues) {
  const hasAsideCue = (labels) => labels.has('task') || labels.has('personal');
  if (!hasAsideCue(cues) || dates.length === 0) return hasAsideCue(cues);
  const dateClauseIndex = clauses.findLastIndex((clause) => clause.dates.length > 0);
  return clauses.slice(0, dateClauseIndex + 1).some(({ tokens }) => hasAsideCue(findCues(tokens)));
}

/**
 * Tells what `passage` does. An aside is about a task or about the writer's own plans.
 * @returns {'proposal' | 'cancellation' | 'change' | 'aside' | 'statement'}
 */
export function classifyAct(passage) {
  const { anchor, cues } = passage;
  const isConfirmed = cues.has('confirmation');
  if (anchor.message.kind === 'poll' || ((anchor.isQuestion || cues.has('proposal')) && !isConfirmed))
    return 'proposal';
  const update = (isCancellation(passage) && 'cancellation') || (isChange(passage) && 'change');
  if (update) return isConditional(anchor) || cues.has('denial') ? 'aside' : update;
  return isAside(anchor, cues) && !isConfirmed ? 'aside' : 'statement';
}
