import { COMPOUNDS } from '../../acts/cues.js';
import { isConjunctionAt } from '../../acts/enumeration.js';
import { hasNounClass, isConstructNoun } from '../../acts/task-nouns.js';
import { matchPhraseAt, matchPhraseBefore } from '../../text/phrases.js';
import { COMPLEMENT_PREPOSITIONS, HONORIFICS } from '../title-cues.js';
import { listNounPhrases } from './noun-phrases.js';

const MAX_CONJUNCTION_DISTANCE = 3;

const getEnd = ({ start, tokens }) => start + tokens.length;

/** Tells whether `next` says what `phrase` is of or for: "consent for the trip", "כרטיסים להצגה". */
function isComplement(phrase, next) {
  const { sentence, kind, head, tokens } = phrase;
  if (!next || next.tokens.at(-1).separator === '-' || tokens.at(-1).separator !== ' ') return false;
  if (kind !== 'document' && kind !== 'service' && !hasNounClass(head, 'relational')) return false;
  if (next.start === getEnd(phrase)) return next.head.normalized.startsWith('ל') && next.kind !== null;
  return matchPhraseAt(sentence.tokens, getEnd(phrase), COMPLEMENT_PREPOSITIONS)?.end === next.start;
}

function areCoordinated(first, second) {
  if (!first?.kind || !second?.kind || second.start - getEnd(first) > MAX_CONJUNCTION_DISTANCE) return false;
  const link = first.sentence.tokens.slice(getEnd(first) - 1, second.start + 1);
  const isUnbroken = link
    .slice(0, -1)
    .every(({ separator }, index) => separator === ' ' && (index === 0 || link[index].verbs.length === 0));
  return isUnbroken && link.some((_, index) => index > 0 && isConjunctionAt(link, index));
}

/**
 * Returns the tokens of `phrase` with the words that complete it: "Mr Lee", "consent for the trip". With
 * `isPlural`, they include a coordinated phrase: "a hat and a scarf".
 */
export function expandNounPhrase(context, phrase, isPlural = false) {
  const { tokens } = phrase.sentence;
  const phrases = listNounPhrases(context, phrase.sentence);
  let first = phrases.indexOf(phrase);
  let last = first;
  if (isComplement(phrase, phrases[last + 1])) last++;
  if (isPlural && areCoordinated(phrases[last], phrases[last + 1])) last++;
  else if (isPlural && areCoordinated(phrases[first - 1], phrase)) first--;
  const { start } = matchPhraseBefore(tokens, phrases[first].start, HONORIFICS) ?? phrases[first];
  const end = getEnd(phrases[last]);
  if (isConstructNoun(tokens[end - 1]) && tokens[end - 1].separator === ' ') return tokens.slice(start, end + 1);
  return tokens.slice(start, matchPhraseAt(tokens, end - 1, COMPOUNDS)?.end ?? end);
}
