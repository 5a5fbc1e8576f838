// Separates what was decided from the words that announce it.
import { matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { CONCLUSION_ENDINGS, CONCLUSION_OPENINGS, DIGRESSIONS, VICTORY_TAILS } from './cues.js';

const MAX_OPTION_TOKEN_COUNT = 7;
const MAX_TITLE_LENGTH = 78;
const MIN_CUT_TOKEN_COUNT = 4;
const LEADING_CUES = ['verdict', 'choice', 'reversal', 'proposal'];
const TRAILING_CUES = ['victory', 'closure'];

export const hasContent = (tokens) => tokens.some((token) => token.term || token.kind === 'number' || token.date);

export function endsWithConclusion(tokens) {
  const lastIndex = tokens.findLastIndex((token) => token.kind !== 'emoji');
  return lastIndex > 0 && matchPhraseAt(tokens, lastIndex, CONCLUSION_ENDINGS) !== null;
}

function trimConclusionWords(allTokens) {
  const tokens = allTokens.filter((token) => token.kind !== 'emoji');
  const rest = tokens.slice(skipPhrases(tokens, 0, CONCLUSION_OPENINGS));
  return endsWithConclusion(rest) ? rest.slice(0, -1) : rest;
}

function findClause(sentence, tokenIndex) {
  return sentence.clauses.find((clause) => clause.endOffset > sentence.tokens[tokenIndex].startOffset);
}

/** Returns the tokens of the option that `match` follows ("Ok, framed map it is"), or none if it follows no option. */
export function findOption(sentence, match) {
  const clause = findClause(sentence, match.start);
  const clauseStart = sentence.tokens.indexOf(clause.tokens[0]);
  const option = trimConclusionWords(sentence.tokens.slice(clauseStart, match.start));
  const rest = clause.tokens.slice(match.end - clauseStart).filter((token) => token.kind !== 'emoji');
  const endsClause = rest.length === 0 || matchPhraseAt(rest, 0, VICTORY_TAILS) !== null;
  return endsClause && option.length <= MAX_OPTION_TOKEN_COUNT && hasContent(option) ? option : [];
}

function removeAnnouncement(sentence, matches) {
  const { tokens } = sentence;
  const victory = matches.find((match) => match.label === 'victory');
  if (victory) return findOption(sentence, victory);

  const pieces = [];
  let start = 0;
  for (const match of matches) {
    if (match.label === 'consultation' && !matches.some(({ label }) => LEADING_CUES.includes(label))) {
      start = tokens.indexOf(findClause(sentence, match.start).tokens.at(-1)) + 1;
    } else if (LEADING_CUES.includes(match.label) || TRAILING_CUES.includes(match.label)) {
      pieces.push(tokens.slice(start, match.start));
      start = Math.max(start, match.end);
    }
  }
  pieces.push(tokens.slice(start));
  // What follows the first cue, or failing that, what precedes it.
  const [before, ...after] = pieces.map(trimConclusionWords);
  return [...after, before].find(hasContent) ?? [];
}

/** Drops the clauses from the first that gives a reason, turns to a task or makes the title too long. */
function removeDigression(sentence, tokens) {
  const cut = sentence.clauses.find((clause) => {
    const index = tokens.indexOf(clause.tokens[0]);
    if (index <= 0 || !hasContent(tokens.slice(0, index))) return false;
    const isTooLong = clause.endOffset - tokens[0].startOffset > MAX_TITLE_LENGTH && index >= MIN_CUT_TOKEN_COUNT;
    return isTooLong || matchPhraseAt(clause.tokens, 0, DIGRESSIONS) !== null;
  });
  return cut ? tokens.slice(0, tokens.indexOf(cut.tokens[0])) : tokens;
}

/** Returns the tokens of `sentence` that say what was decided, given its `matches` of DECISION_CUES. */
export function findContent(sentence, matches) {
  return removeDigression(sentence, removeAnnouncement(sentence, matches));
}
