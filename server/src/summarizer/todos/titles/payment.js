import { findAmountIndex, isAmountAt } from '../../acts/amounts.js';
import { CURRENCIES, MARKERS } from '../../acts/cues.js';
import { getTaskNounKind, hasNounClass } from '../../acts/task-nouns.js';
import { flatMapArray } from '../../text/collections.js';
import { hasPhrase, matchPhraseAt, matchPhraseBefore } from '../../text/phrases.js';
import { isSameLine } from '../../text/spans.js';
import { getWordAt } from '../../text/tokens.js';
import { findSubjectPhrase } from '../antecedents/index.js';
import { listNounPhrases } from '../antecedents/noun-phrases.js';
import { PURPOSE_PREPOSITIONS } from '../title-cues.js';
import { joinTokens } from './join-tokens.js';
import { findAnnouncedOccasion, findNamedOccasion } from './occasion.js';
import { findHeadingPhrase, isInOtherTask } from './subject.js';

const MIN_PURPOSE_SCORE = -0.5;
const COPULAS = ['is', 'are'];

/** Returns the amount that the message of a payment gives before the end of its clause, unless `action` has it. */
export function formatMissingAmount({ tokens, clause }) {
  if (findAmountIndex(tokens) !== -1) return '';
  const earlier = clause.message.tokens.filter((token) => token.endOffset <= clause.endOffset);
  const start = earlier.findLastIndex((_, index) => isAmountAt(earlier, index));
  if (start === -1 || tokens.includes(earlier[start])) return '';
  const end = matchPhraseAt(earlier, start + 1, CURRENCIES)?.end ?? start + 1;
  const share = matchPhraseAt(earlier, end, MARKERS);
  return joinTokens(earlier, start, share?.label === 'perPerson' ? share.end : end);
}

/** Tells whether `phrase` can be what a payment is for, unlike "my card", "the total" or a member. */
function mayBePurpose(phrase) {
  const { tokens, previousWord, head, referent, kind } = phrase;
  if (referent === 'name' || phrase.isPlace || previousWord === 'my') return false;
  const isPaymentApp = kind === null && matchPhraseAt(tokens, 0, MARKERS)?.label === 'payment';
  return tokens.length > 1 || !(isPaymentApp || hasNounClass(head, 'paymentDetail'));
}

function isEnglishSubject({ sentence, start, tokens, followsPreposition, referent }) {
  return (
    referent === 'thing' && !followsPreposition && COPULAS.includes(getWordAt(sentence.tokens, start + tokens.length))
  );
}

/** Returns the phrase before the amount that names it: "dues" in "dues are £20". */
function findAmountName(context, { clause, tokens }) {
  const phrases = listNounPhrases(context, clause.sentence).filter(
    (phrase) => phrase.head.endOffset <= tokens[0].startOffset && mayBePurpose(phrase),
  );
  const isListed = ({ kind, referent }) => (kind ? kind !== 'document' : referent === 'organization');
  const isHebrewSubject = (phrase) =>
    phrase.head.language === 'he' && phrase.tokens.length > 1 && !phrase.followsPreposition;
  const isSubject = (phrase) =>
    phrase.head.startOffset >= clause.startOffset && (isEnglishSubject(phrase) || isHebrewSubject(phrase));
  return phrases.findLast(isListed) ?? phrases.find(isSubject);
}

/** Returns the subject of the sentence before a payment in its line: "The frame is ordered. £5 each please". */
function findOpeningSubject(context, { utterance: { sentence } }) {
  const previous = sentence.index > 0 && sentence.message.sentences[sentence.index - 1];
  if (!previous || !isSameLine(previous, sentence)) return undefined;
  return listNounPhrases(context, previous).find((phrase) => isEnglishSubject(phrase) && mayBePurpose(phrase));
}

/** Returns the phrase after "for the" or "על" in the sources of `todo`: "still to pay for the coach". */
function findStatedPurpose(context, todo) {
  const isStated = (phrase) =>
    matchPhraseBefore(phrase.sentence.tokens, phrase.start, PURPOSE_PREPOSITIONS) &&
    phrase.hasDeterminer &&
    mayBePurpose(phrase);
  const sources = todo.sources.filter(({ tokens }) => hasPhrase(tokens, PURPOSE_PREPOSITIONS));
  return flatMapArray(sources, (source) => listNounPhrases(context, source)).find(isStated);
}

/** Returns the NounPhrase or the occasion that a payment is for, unless its `tokens` say so, or null. */
export function findPaymentSubject(context, todo, { act, tokens, filler }) {
  const namesPurpose = (phrase) => phrase.kind !== null && tokens.includes(phrase.head) && mayBePurpose(phrase);
  const isComplete =
    filler ||
    hasPhrase(tokens, PURPOSE_PREPOSITIONS) ||
    (tokens.some(getTaskNounKind) && listNounPhrases(context, act.utterance.sentence).some(namesPurpose));
  if (isComplete) return null;
  const heading = findHeadingPhrase(context, act);
  const isAllowed = (phrase) =>
    phrase.kind !== null && phrase.kind !== 'document' && mayBePurpose(phrase) && !isInOtherTask(context, todo, phrase);
  return (
    (act.form === 'payment' ? findAmountName(context, act.action) : null) ??
    findStatedPurpose(context, todo) ??
    (heading && mayBePurpose(heading) ? heading : null) ??
    findNamedOccasion(context, act) ??
    findOpeningSubject(context, act) ??
    (act.type === 'commitment' ? null : findAnnouncedOccasion(context, act)) ??
    findSubjectPhrase(context, { todo, act }, isAllowed, MIN_PURPOSE_SCORE)
  );
}
