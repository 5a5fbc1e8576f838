import { getTime } from '../dates/wall-clock.js';
import * as enCues from '../languages/en/event-cues.js';
import * as en from '../languages/en/event-names.js';
import * as heCues from '../languages/he/event-cues.js';
import * as he from '../languages/he/event-names.js';
import { opensWithInversion } from '../questions/inversion.js';
import { compileBilingualPhrases, findPhrase, hasPhrase, matchPhraseBefore } from '../text/phrases.js';
import { findCues, findLeadingCues, hasChangeCue, isConclusion, isPlanQuestioned } from './cues.js';
import { isNameWord, MAX_MODIFIER_COUNT } from './names/name-words.js';
import { extendRight } from './words.js';

const WITHDRAWAL_VERBS = compileBilingualPhrases(enCues.WITHDRAWAL_VERBS, heCues.WITHDRAWAL_VERBS);
const NEGATIONS = new Set([...enCues.VERB_NEGATIONS, ...heCues.VERB_NEGATIONS]);
const ACCESSORY_MARKERS = compileBilingualPhrases(en.ACCESSORY_MARKERS, he.ACCESSORY_MARKERS);
const EVENT_ASPECTS = compileBilingualPhrases(en.EVENT_ASPECTS, he.EVENT_ASPECTS, { allowPrefixes: true });

/** Tells whether the date at `tokens[index]` is given as a new one: "now Friday", "6.30 now", "to 7.15", "ל18:00". */
function isMarkedAsNew(token, index, tokens) {
  if (!token.date) return false;
  const [previous, next] = [tokens[index - 1]?.normalized, tokens[index + 1]?.normalized];
  if (previous === 'now' || next === 'now' || next === 'actually') return true;
  const isLoneTime = getTime(token.date.value) !== null && !token.date.endValue && token.date.kind !== 'calendar';
  return isLoneTime && token.kind === 'number' && (previous === 'ל' || (previous === 'to' && !tokens[index - 1].date));
}

/** Matches "the quiz slides to Wednesday", whatever the verb is. */
function isMovedToDate({ clause: { tokens }, end }) {
  const [verb, preposition, object] = tokens.slice(end);
  return Boolean(verb?.term && preposition?.normalized === 'to' && object?.date);
}

function isChange({ anchor, sentences, keywords, day, bareHour, cues, passageCues }) {
  if (passageCues.has('rescheduling')) return true;
  if (sentences.some(({ dates }) => dates.some((date) => date.isRejected))) return true;
  if (keywords.some((keyword) => keyword.isObstacle || isMovedToDate(keyword))) return true;
  // "7 was full, so we're on at 8".
  const hasNewTime = (clause) => isConclusion(clause) && clause.dates.some(({ kind }) => kind === 'time');
  if (cues.has('obstacle') && anchor.dates.length > 1 && anchor.clauses.some(hasNewTime)) return true;
  const isAlteredBesideAnchor = ({ clause }) => clause.sentence !== anchor && hasChangeCue(clause.tokens);
  if (passageCues.has('alteration') && keywords.some(isAlteredBesideAnchor)) return true;
  return (
    !cues.has('task') &&
    (cues.has('alteration') ||
      (bareHour !== null && !day) ||
      (anchor.dates.length > 0 && anchor.tokens.some(isMarkedAsNew)))
  );
}

/** Matches "let's skip the barbecue", "מוותרים על הפיקניק" and "forget it", but not "let's skip the cake". */
function isWithdrawal({ anchor, keywords }) {
  return anchor.clauses.some((clause) => {
    const verb = findPhrase(clause.tokens, WITHDRAWAL_VERBS);
    if (!verb || NEGATIONS.has(clause.tokens[verb.start - 1]?.normalized)) return false;
    const objectIndex = clause.tokens.findIndex((token, index) => index >= verb.end && token.term !== null);
    if (objectIndex === -1) return true;
    const objectEnd =
      clause.language === 'he'
        ? objectIndex + 1
        : extendRight(clause.tokens, objectIndex + 1, MAX_MODIFIER_COUNT, isNameWord);
    return keywords.some(
      (keyword) => keyword.clause === clause && keyword.start < objectEnd && keyword.end >= objectEnd,
    );
  });
}

function isCancellation({ anchor, keywords, cues }) {
  return cues.has('cancellation') || keywords.some(({ isNegated, clause }) => isNegated && clause.sentence === anchor);
}

/** Matches "if it rains we'll cancel", but not "moved to Friday, shout if you can't come". */
function isConditional({ clauses }) {
  return findCues(clauses[0].tokens).has('hypothetical');
}

function isAside(anchor, cues) {
  const leadingCues = findLeadingCues(anchor, cues);
  return leadingCues.has('task') || leadingCues.has('personal');
}

/** Matches "the payment for the trip" and "העוגה למסיבה", where what moves or is cancelled is not the event. */
function isAboutAccessory({ clause: { tokens }, start, prefix }) {
  const markerStart = prefix === 'ל' ? start : matchPhraseBefore(tokens, start, ACCESSORY_MARKERS)?.start;
  const noun = tokens[markerStart - 1];
  return Boolean(noun?.term) && !hasPhrase([noun], EVENT_ASPECTS);
}

function isEventUnaffected({ anchor, keywords, cues }) {
  const isOnlyAccessory = keywords.length > 0 && keywords.every(isAboutAccessory);
  // The comma of "לא, נדחתה" ends the negation.
  const isDenied = cues.has('denial') && anchor.clauses.some(({ tokens }) => findCues(tokens).has('denial'));
  return isOnlyAccessory || isDenied || isConditional(anchor);
}

export const isCalledOff = (act) => act === 'cancellation' || act === 'withdrawal';

/**
 * Tells what `passage` does. An aside is about a task, the writer's own plans or what might happen.
 * A withdrawal cancels an event only if it comes from its organizer.
 * @returns {'proposal' | 'cancellation' | 'withdrawal' | 'change' | 'aside' | 'statement'}
 */
export function classifyAct(passage) {
  const { anchor, cues } = passage;
  const isConfirmed = cues.has('confirmation');
  const isTentative = isPlanQuestioned(anchor) || opensWithInversion(anchor.tokens) || cues.has('proposal');
  if (anchor.message.kind === 'poll' || (isTentative && !isConfirmed)) return 'proposal';
  if (isCancellation(passage)) return isEventUnaffected(passage) ? 'aside' : 'cancellation';
  if (isWithdrawal(passage)) return isConditional(anchor) ? 'aside' : 'withdrawal';
  if (isChange(passage)) return isEventUnaffected(passage) ? 'aside' : 'change';
  return isAside(anchor, cues) && !isConfirmed ? 'aside' : 'statement';
}
