import { getTime } from '../dates/wall-clock.js';
import * as en from '../languages/en/event-names.js';
import * as he from '../languages/he/event-names.js';
import { opensWithInversion } from '../questions/inversion.js';
import { compileBilingualPhrases, hasPhrase, matchPhraseBefore } from '../text/phrases.js';
import { findCues } from './cues.js';

const ACCESSORY_MARKERS = compileBilingualPhrases(en.ACCESSORY_MARKERS, he.ACCESSORY_MARKERS);
const EVENT_ASPECTS = compileBilingualPhrases(en.EVENT_ASPECTS, he.EVENT_ASPECTS, { allowPrefixes: true });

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
  if (keywords.some(isMovedToDate)) return true;
  return (
    !cues.has('task') && (cues.has('alteration') || (anchor.dates.length > 0 && anchor.tokens.some(isMarkedAsNew)))
  );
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

/** Matches "the payment for the trip" and "העוגה למסיבה", where what moves or is cancelled is not the event. */
function isAboutAccessory({ clause: { tokens }, start, prefix }) {
  const markerStart = prefix === 'ל' ? start : matchPhraseBefore(tokens, start, ACCESSORY_MARKERS)?.start;
  const noun = tokens[markerStart - 1];
  return Boolean(noun?.term) && !hasPhrase([noun], EVENT_ASPECTS);
}

function isEventUnaffected({ anchor, keywords, cues }) {
  const isOnlyAccessory = keywords.length > 0 && keywords.every(isAboutAccessory);
  return isOnlyAccessory || cues.has('denial') || isConditional(anchor);
}

/**
 * Tells what `passage` does. An aside is about a task, the writer's own plans or what might happen.
 * @returns {'proposal' | 'cancellation' | 'change' | 'aside' | 'statement'}
 */
export function classifyAct(passage) {
  const { anchor, cues } = passage;
  const isConfirmed = cues.has('confirmation');
  const isTentative = anchor.isQuestion || opensWithInversion(anchor.tokens) || cues.has('proposal');
  if (anchor.message.kind === 'poll' || (isTentative && !isConfirmed)) return 'proposal';
  if (isCancellation(passage)) return isEventUnaffected(passage) ? 'aside' : 'cancellation';
  if (isChange(passage)) return isEventUnaffected(passage) ? 'aside' : 'change';
  return isAside(anchor, cues) && !isConfirmed ? 'aside' : 'statement';
}
