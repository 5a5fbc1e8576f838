import { COMPOUNDS, DANGLING_WORDS, DATE_PREPOSITIONS, DETERMINERS, TITLE_NOISE } from '../acts/cues.js';
import { isConjunctionAt } from '../acts/enumeration.js';
import { getTaskNounKind } from '../acts/task-nouns.js';
import { findPhrase, matchPhraseAt, matchPhraseBefore } from '../text/phrases.js';
import { isPrepositionAt } from './antecedent-gap.js';
import { ADVERBIALS, PARTICLES, REMARK_OPENINGS } from './title-cues.js';

const LINE_BREAK_AND_BULLET = /\s*\n[\s\S]*/;
const FORMATTING_MARKS = /[*_~?!]/g;
const PARENTHESIS = /[()]/;
const UNCLOSED_PARENTHESIS = /\([^)]*$/;
const UNOPENED_PARENTHESIS = /^([^(]*)\)/;
const HEBREW_PRESENT_PLURAL = /^מ(?:ת|שת|סת)...+(?:ים|ות)$/;
const PAUSE = /[,.]/;

/** Matches a word of TITLE_NOISE, but not in "the day before the fair", "85 people" or "פרשת השבוע". */
function matchNoiseAt(tokens, index) {
  const match = matchPhraseAt(tokens, index, ADVERBIALS) ?? matchPhraseAt(tokens, index, TITLE_NOISE);
  if (!match || matchPhraseBefore(tokens, match.end, COMPOUNDS)) return null;
  const isPreposition = tokens[match.end - 1].normalized === 'before' && matchPhraseAt(tokens, match.end, DETERMINERS);
  const isCounted = tokens[index].normalized === 'people' && tokens[index - 1]?.kind === 'number';
  return isPreposition || isCounted ? null : match;
}

/** Tells whether `tokens[index]` is the preposition of a date. In "hand it in by Friday", the date has its own. */
function introducesDate(tokens, index) {
  const preposition = matchPhraseAt(tokens, index, DATE_PREPOSITIONS);
  if (!preposition || !tokens[preposition.end]?.date) return false;
  return !(matchPhraseAt(tokens, index, PARTICLES) && isPrepositionAt(tokens, index + 1));
}

/** Tells whether a new remark starts at `tokens[index]`, after a date: "by Friday, photos are fine". */
function resumesAfterDate(tokens, index) {
  const previous = tokens[index - 1];
  const token = tokens[index];
  if (!previous?.date || isPrepositionAt(tokens, index) || isConjunctionAt(tokens, index)) return false;
  const isPresentVerb = HEBREW_PRESENT_PLURAL.test(token.normalized) && !getTaskNounKind(token);
  return isPresentVerb || PAUSE.test(previous.separator);
}

/** Returns `tokens` without what the fields of the to-do already say, or what only a conversation needs. */
export function removeNoise(tokens) {
  const end = findPhrase(tokens, REMARK_OPENINGS)?.start ?? tokens.length;
  const kept = [];
  for (let index = 0; index < end; index++) {
    const token = tokens[index];
    const noise = matchNoiseAt(tokens, index);
    if (noise) index = noise.end - 1;
    // A link takes in the full stop that ends its sentence.
    if (token.kind === 'url' && token.text.endsWith('.') && index < end - 1) kept.length = 0;
    if (noise || token.date || token.kind === 'emoji' || token.kind === 'url' || introducesDate(tokens, index))
      continue;
    if (resumesAfterDate(tokens, index) && kept.some(({ term }) => term)) break;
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

function getSeparator(token, next, isNextLast) {
  if (!next) return '';
  // A list writes "posters, up by Friday" for "posters up".
  const precedesResult = isNextLast && next.language === 'en' && (next.isStopWord || next.verbs[0]?.tense === 'past');
  if (token.separator === ' ' || (precedesResult && token.separator === ', ')) return ' ';
  const isAdjacent = next.startOffset === token.endOffset + token.separator.length;
  return isAdjacent ? token.separator.replace(LINE_BREAK_AND_BULLET, ', ').replace(FORMATTING_MARKS, '') : ' ';
}

/** Joins `tokens` with their original punctuation. `getText` may rewrite each one. */
export function joinTokens(tokens, getText = (token) => token.text) {
  let text = '';
  for (let index = 0; index < tokens.length; index++)
    text += getText(tokens[index], index) + getSeparator(tokens[index], tokens[index + 1], index === tokens.length - 2);
  return (
    PARENTHESIS.test(text) ? text.replace(UNOPENED_PARENTHESIS, '$1').replace(UNCLOSED_PARENTHESIS, '$&)') : text
  ).trim();
}
