// Separates what was decided from the words that announce it.
import { matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { findLexiconForm } from '../threads/lexicon.js';
import { formatTokens, removePreamble } from '../threads/wording.js';
import { CONCLUSION_ENDINGS, CONCLUSION_OPENINGS, DIGRESSIONS, VICTORY_TAILS } from './cues.js';

const MAX_OPTION_TOKEN_COUNT = 7;
const MAX_TITLE_LENGTH = 78;
const MIN_CUT_TOKEN_COUNT = 4;
/** A shorter text before a colon or dash names the subject: "Roof: we chose Hadar". */
const MIN_LEAD_IN_TOKEN_COUNT = 3;
const MAX_COMPLEMENT_DISTANCE = 3;
const LEADING_CUES = ['verdict', 'choice', 'reversal', 'proposal'];
const LEAD_IN_END = /:|\s[-–]\s/;
const COMPLEMENTIZER = /^(?:that$|ש(?!ל[יוהךנכ]|ל$)..)/;
const DIGIT = /\d/;
const HEBREW_CONJUNCTION = /^ו(?!ו|עד)/;

const isContentToken = (token) => Boolean(token.term || token.date) || token.kind === 'number';
const hasContent = (tokens) => tokens.some(isContentToken);
const removeEmoji = (tokens) => tokens.filter((token) => token.kind !== 'emoji');

/** Matches "£5 per family", which has no keyword. */
export function statesAmount(tokens) {
  return tokens.some((token) => token.term) && tokens.some(({ text, date }) => !date && DIGIT.test(text));
}

export function endsWithConclusion(tokens) {
  const lastIndex = tokens.findLastIndex((token) => token.kind !== 'emoji');
  return lastIndex > 0 && matchPhraseAt(tokens, lastIndex, CONCLUSION_ENDINGS) !== null;
}

function trimConclusionWords(allTokens) {
  const tokens = removePreamble({ tokens: removeEmoji(allTokens) });
  const rest = tokens.slice(skipPhrases(tokens, 0, CONCLUSION_OPENINGS));
  return endsWithConclusion(rest) ? rest.slice(0, -1) : rest;
}

/** Returns the token indexes of the clause that holds the token at `index`. `end` is exclusive. */
function findClauseRange({ clauses, tokens }, index) {
  const clause = clauses.find((candidate) => candidate.tokens.includes(tokens[index]));
  const start = tokens.indexOf(clause.tokens[0]);
  return { start, end: start + clause.tokens.length };
}

/** Returns the tokens of the option that `match` follows ("Ok, framed map it is"), or none if it follows no option. */
export function findOption(sentence, match) {
  const { start, end } = findClauseRange(sentence, match.start);
  const option = trimConclusionWords(sentence.tokens.slice(start, match.start));
  const rest = removeEmoji(sentence.tokens.slice(match.end, end));
  const endsClause = rest.length === 0 || matchPhraseAt(rest, 0, VICTORY_TAILS) !== null;
  const isOption = option.length > 0 && option.length <= MAX_OPTION_TOKEN_COUNT && isContentToken(option.at(-1));
  return endsClause && isOption ? option : [];
}

/** Returns the index at which the text announced by `match` starts. */
function findContentStart(tokens, { start, end, label }) {
  // An optional word after punctuation belongs to the content, as in "הוחלט, על האש".
  if (end - start > 1 && tokens[end - 2].separator !== ' ') return end - 1;
  if (label !== 'verdict' || tokens[end - 1].isStopWord) return end;
  const following = tokens.slice(end, end + MAX_COMPLEMENT_DISTANCE);
  const distance = following.findIndex((token) => COMPLEMENTIZER.test(token.normalized));
  return tokens[end - 1].separator === ' ' && distance > 0 ? end + distance : end;
}

function removeAnnouncement(sentence, matches) {
  const { tokens } = sentence;
  const victory = matches.find((match) => match.label === 'victory');
  if (victory) return findOption(sentence, victory);

  const hasLeadingCue = matches.some((match) => LEADING_CUES.includes(match.label));
  const pieces = [];
  let start = 0;
  for (const match of matches) {
    if (match.label === 'consultation' && !hasLeadingCue) {
      start = findClauseRange(sentence, match.start).end;
    } else if (match.label === 'closure' || LEADING_CUES.includes(match.label)) {
      pieces.push(tokens.slice(start, match.start));
      start = Math.max(start, findContentStart(tokens, match));
    }
  }
  const [before, ...after] = [...pieces, tokens.slice(start)].map(trimConclusionWords);
  return (
    [...after, before].find((piece) => piece.some((token) => token.term)) ?? [...after, before].find(hasContent) ?? []
  );
}

function removeLeadIn(tokens) {
  const start = tokens.findIndex((token) => LEAD_IN_END.test(token.separator)) + 1;
  const namesSubject =
    start < MIN_LEAD_IN_TOKEN_COUNT && tokens.slice(0, start).some((token) => token.term && token.verbs.length === 0);
  return namesSubject || tokens.length - start < MIN_CUT_TOKEN_COUNT - 1 ? tokens : tokens.slice(start);
}

/** Drops the clauses from the first that gives a reason, turns to a task or makes the title too long. */
function removeDigression(sentence, tokens) {
  const digression = sentence.clauses.find((clause) => {
    const index = tokens.indexOf(clause.tokens[0]);
    if (index <= 0 || !hasContent(tokens.slice(0, index))) return false;
    const isTooLong = clause.endOffset - tokens[0].startOffset > MAX_TITLE_LENGTH && index >= MIN_CUT_TOKEN_COUNT;
    return isTooLong || matchPhraseAt(clause.tokens, 0, DIGRESSIONS) !== null;
  });
  return digression ? tokens.slice(0, tokens.indexOf(digression.tokens[0])) : tokens;
}

/** Returns the tokens of `sentence` that say what was decided, given its `matches` of DECISION_CUES. */
export function findContent(sentence, matches) {
  return removeDigression(sentence, removeLeadIn(removeAnnouncement(sentence, matches)));
}

/** Writes a statement's content without the Hebrew "that" or "and" that joined it to the announcement. */
export function formatContent({ sentence, content, cues }) {
  const [first] = content;
  const previous = sentence.tokens[sentence.tokens.indexOf(first) - 1];
  const followsCue =
    (cues.has('verdict') || cues.has('proposal')) && previous?.separator === ' ' && !previous.isStopWord;
  const hasParticle =
    HEBREW_CONJUNCTION.test(first.normalized) || (followsCue && COMPLEMENTIZER.test(first.normalized));
  const text = formatTokens(content);
  return hasParticle && findLexiconForm(first) !== first.normalized ? text.replace(/^(?:that |.)/, '') : text;
}
