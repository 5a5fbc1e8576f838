import * as enCues from '../languages/en/event-cues.js';
import * as en from '../languages/en/event-names.js';
import * as heCues from '../languages/he/event-cues.js';
import * as he from '../languages/he/event-names.js';
import { opensWithInversion } from '../questions/inversion.js';
import { compileBilingualPhrases, findPhrase, hasPhrase, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { getTokenAt, getWordAt, hasTerm } from '../text/tokens.js';
import { findCues, findLeadingCues, hasChangeCue, isConclusion, isNegation, isPlanQuestioned } from './cues.js';
import { hasTime } from './days.js';
import { opensReason } from './keywords.js';
import { asksToMoveEvent, hedgesMoveRequest, retractsMoveRequest } from './move-requests.js';
import { findReplyCues } from './replies.js';
import { findObject } from './verb-objects.js';

const WITHDRAWAL_VERBS = compileBilingualPhrases(enCues.WITHDRAWAL_VERBS, heCues.WITHDRAWAL_VERBS);
const WITHDRAWAL_ADVERBIALS = compileBilingualPhrases(enCues.WITHDRAWAL_ADVERBIALS, heCues.WITHDRAWAL_ADVERBIALS);
const ACCESSORY_MARKERS = compileBilingualPhrases(en.ACCESSORY_MARKERS, he.ACCESSORY_MARKERS);
const EVENT_ASPECTS = compileBilingualPhrases(en.EVENT_ASPECTS, he.EVENT_ASPECTS, { allowPrefixes: true });

/** Tells whether the date at `tokens[index]` is given as a new one: "now Friday", "6.30 now", "to 7.15", "ל18:00". */
function isMarkedAsNew({ date, kind }, index, tokens) {
  if (!date) return false;
  const previous = getTokenAt(tokens, index - 1);
  const next = getWordAt(tokens, index + 1);
  if (previous?.normalized === 'now' || next === 'now' || next === 'actually') return true;
  const isLoneTime = kind === 'number' && hasTime(date) && !date.endValue && date.kind !== 'calendar';
  return isLoneTime && (previous?.normalized === 'ל' || (previous?.normalized === 'to' && !previous.date));
}

/** Matches "the quiz slides to Wednesday", whatever the verb is. */
function isMovedToDate({ clause: { tokens }, end }) {
  return (
    end + 2 < tokens.length &&
    tokens[end + 2].date !== null &&
    tokens[end].term !== null &&
    tokens[end + 1].normalized === 'to'
  );
}

const isRejected = (date) => date.isRejected;
const impliesChange = (keyword) => keyword.isObstacle || isMovedToDate(keyword);
/** Matches the second clause of "7 was full, so we're on at 8". */
const concludesWithTime = (clause) => isConclusion(clause) && clause.dates.some(({ kind }) => kind === 'time');

function isAlteredBesideAnchor({ anchor, keywords }) {
  return keywords.some(({ clause }) => clause.sentence !== anchor && hasChangeCue(clause.tokens));
}

function isChange(passage) {
  const { anchor, dates, keywords, day, bareHour, cues, passageCues } = passage;
  if (passageCues.rescheduling || dates.some(isRejected) || keywords.some(impliesChange)) return true;
  if (cues.obstacle && anchor.dates.length > 1 && anchor.clauses.some(concludesWithTime)) return true;
  if (passageCues.alteration && isAlteredBesideAnchor(passage)) return true;
  if (asksToMoveEvent(passage)) return true;
  return (
    !cues.task &&
    (cues.alteration || (bareHour !== null && !day) || (anchor.dates.length > 0 && anchor.tokens.some(isMarkedAsNew)))
  );
}

/** Matches the second clause of "never mind, Saturday is fine". */
const approvesDate = ({ dates, tokens }) =>
  dates.length > 0 && findReplyCues(tokens).agreement && !tokens.some(isNegation);

/** Matches "let's skip the barbecue", "מוותרים על הפיקניק" and "forget it", but not "let's skip the cake". */
function isWithdrawal({ anchor, keywords }) {
  if (!hasPhrase(anchor.tokens, WITHDRAWAL_VERBS)) return false;
  return anchor.clauses.some((clause) => {
    const verb = findPhrase(clause.tokens, WITHDRAWAL_VERBS);
    if (!verb || isNegation(getTokenAt(clause.tokens, verb.start - 1))) return false;
    const hasObject = clause.tokens.slice(verb.end).some(hasTerm);
    return hasObject ? findObject(clause, verb, keywords) !== undefined : !anchor.clauses.some(approvesDate);
  });
}

/** Matches "we're not having the picnic at the school" and "לא נוסעים לטיול באוטובוס", which reject only a detail. */
function rejectsOnlyDetail({ anchor, keywords }) {
  return anchor.clauses.some((clause) => {
    const { tokens } = clause;
    const verb = findPhrase(tokens, WITHDRAWAL_VERBS);
    const object = verb && tokens.slice(verb.start, verb.end).some(isNegation) && findObject(clause, verb, keywords);
    const next = object && getTokenAt(tokens, object.end);
    if (!next || next.date || getTokenAt(tokens, object.end + 1)?.date) return false;
    if (opensReason(tokens, object.end) || matchPhraseAt(tokens, object.end, WITHDRAWAL_ADVERBIALS)) return false;
    return enCues.DETAIL_MARKERS.includes(next.normalized) || next.normalized.startsWith(heCues.DETAIL_PREFIX);
  });
}

function isCancellation({ anchor, keywords, cues }) {
  return cues.cancellation || keywords.some(({ isNegated, clause }) => isNegated && clause.sentence === anchor);
}

/** Matches "if it rains we'll cancel", but not "moved to Friday, shout if you can't come". */
function isConditional({ clauses }) {
  return findCues(clauses[0].tokens).hypothetical;
}

const indicatesAside = (cues) => cues.task || cues.personal;
const isAside = (anchor, cues) => indicatesAside(cues) && indicatesAside(findLeadingCues(anchor, cues));

/** Matches "the payment for the trip" and "העוגה למסיבה", where what moves or is cancelled is not the event. */
function isAboutAccessory({ clause: { tokens }, start, prefix }) {
  const markerStart = prefix === 'ל' ? start : matchPhraseBefore(tokens, start, ACCESSORY_MARKERS)?.start;
  const noun = tokens[markerStart - 1];
  return Boolean(noun?.term) && !hasPhrase([noun], EVENT_ASPECTS);
}

function isEventUnaffected({ anchor, keywords, cues }) {
  const isOnlyAccessory = keywords.length > 0 && keywords.every(isAboutAccessory);
  // The comma of "לא, נדחתה" ends the negation.
  const isDenied = cues.denial && anchor.clauses.some(({ tokens }) => findCues(tokens).denial);
  return isOnlyAccessory || isDenied || isConditional(anchor);
}

const isVoidMoveRequest = (anchor, chat) => hedgesMoveRequest(anchor) || retractsMoveRequest(anchor, chat);

export const isCalledOff = (act) => act === 'cancellation' || act === 'withdrawal';

/** Tells whether a Mention may change the day, time or place of a known event, or call it off. */
export function isUpdate({ act, passageCues, day, time, responders }) {
  if (act === 'proposal') return !day && time !== null && responders.accepting.length > 0;
  if (act === 'statement' && time && passageCues.start) return !day || day.kind === 'relative';
  if (act === 'statement') return passageCues.obstacle || passageCues.relocation;
  return act === 'change' || isCalledOff(act);
}

/**
 * Tells what `passage` does. An aside is about a task, the writer's own plans or what might happen.
 * A withdrawal cancels an event only if it comes from its organizer.
 * @returns {'proposal' | 'cancellation' | 'withdrawal' | 'change' | 'aside' | 'statement'}
 */
export function classifyAct(passage, chat) {
  const { anchor, cues } = passage;
  const isConfirmed = cues.confirmation;
  const isTentative = !isConfirmed && (cues.proposal || isPlanQuestioned(anchor) || opensWithInversion(anchor.tokens));
  if (anchor.message.kind === 'poll' || isTentative) return 'proposal';
  if (isCancellation(passage)) return isEventUnaffected(passage) ? 'aside' : 'cancellation';
  if (isWithdrawal(passage)) return isConditional(anchor) || rejectsOnlyDetail(passage) ? 'aside' : 'withdrawal';
  if (isChange(passage)) return isEventUnaffected(passage) || isVoidMoveRequest(anchor, chat) ? 'aside' : 'change';
  return !isConfirmed && isAside(anchor, cues) ? 'aside' : 'statement';
}
