import { COMPOUNDS, DANGLING_WORDS, DATE_PREPOSITIONS, DETERMINERS, TITLE_NOISE } from '../../acts/cues.js';
import { isConjunctionAt } from '../../acts/enumeration.js';
import { getTaskNounKind } from '../../acts/task-nouns.js';
import { getLast } from '../../text/collections.js';
import { findPhrase, matchPhraseAt, matchPhraseBefore } from '../../text/phrases.js';
import { getTokenAt, hasTerm } from '../../text/tokens.js';
import { isPrepositionAt } from '../antecedents/verb-phrases.js';
import { ADVERBIALS, PARTICLES, REMARK_OPENINGS } from '../title-cues.js';

const HEBREW_PRESENT_PLURAL = /^מ(?:ת|שת|סת)...+(?:ים|ות)$/;
const EVERYONE = /^(?:everyone|כולם)$/;
const GOVERNING_WORD = /^(?:for|to|with|of|את|של|עם|בשם|בין)$/;
const DAY_ADVERB = /^(?:today|tonight|tomorrow|tmrw|tomoz)$/;
const PAUSE = /[,.]/;

/** Tells whether a `match` of noise has a meaning: "the day before the fair", "85 people", "את כולם", "פרשת השבוע". */
function isMeaningful(tokens, { start, end }) {
  const word = tokens[start].normalized;
  if (matchPhraseBefore(tokens, end, COMPOUNDS)) return true;
  if (tokens[end - 1].normalized === 'before' && matchPhraseAt(tokens, end, DETERMINERS)) return true;
  if (start === 0) return false;
  if (word === 'people') return tokens[start - 1].kind === 'number';
  if (word === 'וגם') return getTokenAt(tokens, end)?.verbs.length === 0;
  return EVERYONE.test(word) && GOVERNING_WORD.test(tokens[start - 1].normalized);
}

/** Tells whether `tokens[index]`, before a date, belongs to the verb `lemma`: "hand it in Friday", "put it on Friday". */
function isParticleAt(tokens, index, lemma) {
  const { normalized, language } = tokens[index];
  if (language !== 'en' || !matchPhraseAt(tokens, index, PARTICLES)) return false;
  const date = getTokenAt(tokens, index + 1)?.date;
  if (!date || getTokenAt(tokens, index - 1)?.date) return false;
  if (isPrepositionAt(tokens, index + 1)) return true;
  if (normalized === 'in')
    return (
      date.kind === 'weekday' || DAY_ADVERB.test(tokens[index + 1].normalized) || (date.hasDay && !tokens[index].date)
    );
  const namesPosition = (_, other) =>
    other !== index && (isPrepositionAt(tokens, other) || matchPhraseAt(tokens, other, PARTICLES));
  return normalized === 'on' && ['put', 'pass', 'try'].includes(lemma) && !tokens.some(namesPosition);
}

/** Tells whether `tokens[index]` is a weekday that names the noun after it: "for Sunday lunch". */
function isModifyingDayAt(tokens, index) {
  if (index === 0 || index + 1 >= tokens.length || tokens[index].date?.kind !== 'weekday') return false;
  const previousWord = tokens[index - 1].normalized;
  if (tokens[index].separator !== ' ' || (previousWord !== 'for' && previousWord !== 'the')) return false;
  return getTaskNounKind(tokens[index + 1]) !== null;
}

function isDatePrepositionAt(tokens, index) {
  const preposition = matchPhraseAt(tokens, index, DATE_PREPOSITIONS);
  return preposition !== null && preposition.end < tokens.length && tokens[preposition.end].date !== null;
}

/** Tells whether `tokens[index]`, a word of a date or its preposition, also belongs to the verb `lemma` or its object. */
function isPartOfTaskAt(tokens, index, lemma) {
  if (isParticleAt(tokens, index, lemma) || matchPhraseAt(tokens, index, COMPOUNDS)) return true;
  return isModifyingDayAt(tokens, index) || isModifyingDayAt(tokens, index + 1) || isModifyingDayAt(tokens, index + 2);
}

/** Tells whether a remark starts at `tokens[index]`, after a date: "by Friday, photos are fine", "by 5 or no lunch". */
function startsRemarkAt(tokens, index) {
  const previous = tokens[index - 1];
  const token = tokens[index];
  if (isPrepositionAt(tokens, index) || isConjunctionAt(tokens, index)) return false;
  if (PAUSE.test(previous.separator) || token.normalized === 'or') return true;
  // An English object never follows the date, but a Hebrew one often does.
  const isRemark = token.language === 'en' ? token.term !== null : HEBREW_PRESENT_PLURAL.test(token.normalized);
  return isRemark && !getTaskNounKind(token);
}

function findRemarkStart(tokens) {
  const remark = findPhrase(tokens, REMARK_OPENINGS);
  return remark && !matchPhraseBefore(tokens, remark.end, COMPOUNDS) ? remark.start : tokens.length;
}

/** Returns `tokens`, the words after the verb `lemma`, without dates and what only a conversation needs. */
export function removeNoise(tokens, lemma = null) {
  const end = findRemarkStart(tokens);
  const kept = [];
  for (let index = 0; index < end; index++) {
    const token = tokens[index];
    const noise = matchPhraseAt(tokens, index, ADVERBIALS) ?? matchPhraseAt(tokens, index, TITLE_NOISE);
    if (noise && !isMeaningful(tokens, noise)) {
      index = noise.end - 1;
    } else if (token.kind === 'url') {
      // A link takes in the full stop that ends its sentence.
      if (token.text.endsWith('.') && index < end - 1) kept.length = 0;
    } else if (token.kind !== 'emoji') {
      if ((token.date || isDatePrepositionAt(tokens, index)) && !isPartOfTaskAt(tokens, index, lemma)) continue;
      const isRemark = index > 0 && tokens[index - 1].date !== null && startsRemarkAt(tokens, index);
      if (isRemark && (token.language === 'en' ? kept.length > 0 : kept.some(hasTerm))) break;
      kept.push(token);
    }
  }
  return kept;
}

const startsItem = (tokens, index) => isConjunctionAt(tokens, index) || tokens[index - 1].separator.includes(',');

/** Returns where to cut `tokens` if only `count` of them fit. Half an item ("a hat and food for") reads worse than none. */
function findCutIndex(tokens, count) {
  const findLastBoundary = (isBoundary) =>
    tokens.findLastIndex((_, index) => 2 * index > count && index <= count && isBoundary(tokens, index));
  return [startsItem, isPrepositionAt].map(findLastBoundary).find((index) => index !== -1) ?? count;
}

const endsWithDanglingWord = (tokens) =>
  getLast(tokens)?.term === null && matchPhraseAt(tokens, tokens.length - 1, DANGLING_WORDS) !== null;

/** Returns the first of `tokens` that fit in `maxLength` characters and end on a meaningful word. */
export function shortenTokens(tokens, maxLength) {
  let count = 0;
  for (let length = 0; count < tokens.length; count++) {
    length += tokens[count].text.length + Math.min(tokens[count].separator.length, 2);
    if (length > maxLength) break;
  }
  let kept = count < tokens.length ? tokens.slice(0, findCutIndex(tokens, count)) : tokens;
  while (endsWithDanglingWord(kept)) kept = kept.slice(0, -1);
  return kept;
}
