import { COMPOUNDS, DANGLING_WORDS, DATE_PREPOSITIONS, DETERMINERS, TITLE_NOISE } from '../../acts/cues.js';
import { isConjunctionAt } from '../../acts/enumeration.js';
import { getTaskNounKind } from '../../acts/task-nouns.js';
import { findPhrase, matchPhraseAt, matchPhraseBefore } from '../../text/phrases.js';
import { isPrepositionAt } from '../antecedents/verb-phrases.js';
import { ADVERBIALS, PARTICLES, REMARK_OPENINGS } from '../title-cues.js';

const HEBREW_PRESENT_PLURAL = /^מ(?:ת|שת|סת)...+(?:ים|ות)$/;
const EVERYONE = /^(?:everyone|כולם)$/;
const GOVERNING_WORD = /^(?:for|to|with|of|את|של|עם|בשם|בין)$/;
const DAY_ADVERB = /^(?:today|tonight|tomorrow|tmrw|tomoz)$/;
const PAUSE = /[,.]/;

/** Matches a word of TITLE_NOISE, but not in "the day before the fair", "85 people", "את כולם" or "פרשת השבוע". */
function matchNoiseAt(tokens, index) {
  const match = matchPhraseAt(tokens, index, ADVERBIALS) ?? matchPhraseAt(tokens, index, TITLE_NOISE);
  if (!match || matchPhraseBefore(tokens, match.end, COMPOUNDS)) return null;
  const isPreposition = tokens[match.end - 1].normalized === 'before' && matchPhraseAt(tokens, match.end, DETERMINERS);
  const isCounted = tokens[index].normalized === 'people' && tokens[index - 1]?.kind === 'number';
  const isObject = EVERYONE.test(tokens[index].normalized) && GOVERNING_WORD.test(tokens[index - 1]?.normalized);
  const joinsNouns = index > 0 && tokens[index].normalized === 'וגם' && tokens[match.end]?.verbs.length === 0;
  return isPreposition || isCounted || isObject || joinsNouns ? null : match;
}

/** Tells whether `tokens[index]`, before a date, belongs to the verb `lemma`: "hand it in Friday", "put it on Friday". */
function isParticleAt(tokens, index, lemma) {
  const { normalized, language } = tokens[index];
  const date = tokens[index + 1]?.date;
  if (!date || language !== 'en' || tokens[index - 1]?.date || !matchPhraseAt(tokens, index, PARTICLES)) return false;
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
  const [previous, day, noun] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (day?.date?.kind !== 'weekday' || day.separator !== ' ' || !noun || noun.date) return false;
  return ['for', 'the'].includes(previous?.normalized) && getTaskNounKind(noun) !== null;
}

/** Tells whether `tokens[index]` is part of a date or is its preposition. */
function isDateWordAt(tokens, index, lemma) {
  const preposition = matchPhraseAt(tokens, index, DATE_PREPOSITIONS);
  const isInDate = tokens[index].date || (preposition && tokens[preposition.end]?.date);
  if (!isInDate || isParticleAt(tokens, index, lemma) || matchPhraseAt(tokens, index, COMPOUNDS)) return false;
  return ![index, index + 1, index + 2].some((dayIndex) => isModifyingDayAt(tokens, dayIndex));
}

/** Tells whether a remark starts at `tokens[index]`, after a date: "by Friday, photos are fine", "by 5 or no lunch". */
function resumesAfterDate(tokens, index) {
  const previous = tokens[index - 1];
  const token = tokens[index];
  if (!previous?.date || isPrepositionAt(tokens, index) || isConjunctionAt(tokens, index)) return false;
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
    const noise = matchNoiseAt(tokens, index);
    if (noise) index = noise.end - 1;
    // A link takes in the full stop that ends its sentence.
    if (token.kind === 'url' && token.text.endsWith('.') && index < end - 1) kept.length = 0;
    if (noise || token.kind === 'emoji' || token.kind === 'url' || isDateWordAt(tokens, index, lemma)) continue;
    if (resumesAfterDate(tokens, index) && (token.language === 'en' ? kept.length > 0 : kept.some(({ term }) => term)))
      break;
    kept.push(token);
  }
  return kept;
}

const startsItem = (tokens, index) => isConjunctionAt(tokens, index) || tokens[index - 1].separator.includes(',');

/** Returns the first of `tokens` that fit in `maxLength` characters and end on a meaningful word. */
export function shortenTokens(tokens, maxLength) {
  let length = 0;
  const kept = tokens.filter(
    ({ text, separator }) => (length += text.length + Math.min(separator.length, 2)) <= maxLength,
  );
  // Half an item ("a hat and food for") reads worse than none.
  const findLastBoundary = (isBoundary) =>
    tokens.findLastIndex((_, index) => index > kept.length / 2 && index <= kept.length && isBoundary(tokens, index));
  if (kept.length < tokens.length)
    kept.length = [startsItem, isPrepositionAt].map(findLastBoundary).find((index) => index !== -1) ?? kept.length;
  while (kept.length > 0 && !kept.at(-1).term && matchPhraseAt(kept, kept.length - 1, DANGLING_WORDS)) kept.pop();
  return kept;
}
