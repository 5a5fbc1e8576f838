// Separates what was decided from the words that announce it.
import { getLast } from '../text/collections.js';
import { findPhrase, hasPhrase, matchPhraseAt, skipPhrases } from '../text/phrases.js';
import { getWordAt, hasTerm } from '../text/tokens.js';
import { createWordIdSet } from '../text/word-ids.js';
import { findLexiconForm, isGeneralWord } from '../threads/lexicon.js';
import { skipPreamble } from '../threads/wording.js';
import {
  ASIDES,
  COMPLEMENTIZER_EXCEPTIONS,
  CONCLUSION_ENDINGS,
  CONCLUSION_OPENINGS,
  CONNECTORS,
  CONSEQUENCE_OPENINGS,
  CUE_TAILS,
  DIGRESSIONS,
  LEAD_INS,
  MAIN_CLAUSE_OPENINGS,
  NEGATIONS,
  PROPOSED_ACTIONS,
} from './cues.js';
import { skipTally } from './tally.js';

const MAX_OPTION_TOKEN_COUNT = 7;
const MAX_TITLE_LENGTH = 78;
const MIN_CUT_TOKEN_COUNT = 4;
/** A shorter text before a colon or dash names the subject: "Roof: we chose Hadar". */
const MIN_LEAD_IN_TOKEN_COUNT = 3;
const MAX_COMPLEMENT_DISTANCE = 3;
const LEADING_CUES = ['verdict', 'tally', 'news', 'choice', 'reversal', 'proposal'];
/** These stay in the title. */
const INLINE_CUES = ['ruling', 'onset', 'rule', 'resolution'];
/** The whole clause of one of these is left out of the title. */
const BACKGROUND_CUES = ['consultation', 'minutes'];
const LEAD_IN_END = /:|\s[-–]\s/;
const COMPLEMENTIZER = /^(?:that$|ש..)/;
const PRO_FORM = /^ones?$/;
const KISS_WORDS = createWordIdSet(['x', 'xx']);
const DIGIT = /\d/;

const isOwnFuture = ({ subject, tense }) => subject === 'speaker' && tense === 'future';
const isDecoration = ({ kind, wordId }) => kind === 'emoji' || KISS_WORDS[wordId] === 1;
const isContentToken = (token) => Boolean(token.term || token.date) || token.kind === 'number';
const hasContent = (tokens) => tokens.some(isContentToken);
const removeDecorations = (tokens) =>
  tokens.some(isDecoration) ? tokens.filter((token) => !isDecoration(token)) : tokens;

/** Matches a content word that is not as general as "thing" or "good". */
export const isSpecific = (token) => token.term !== null && !isGeneralWord(token);

/** Matches "that", and a Hebrew word with the prefix ש. */
export function isComplementizer(token) {
  return (
    COMPLEMENTIZER.test(token.normalized) &&
    findLexiconForm(token) !== token.normalized &&
    !matchPhraseAt([token], 0, COMPLEMENTIZER_EXCEPTIONS)
  );
}

/** Matches "£5 per family", which has no keyword. */
export function statesAmount(tokens) {
  return tokens.length > 1 && tokens.some(({ text, date }) => !date && DIGIT.test(text));
}

/** Matches "I'll do the cups" and "thanks Avi", which decide nothing for the group. */
export const isAside = (tokens) => matchPhraseAt(tokens, 0, ASIDES) !== null;

export function endsWithConclusion(tokens) {
  let lastIndex = tokens.length - 1;
  while (lastIndex > 0 && tokens[lastIndex].kind === 'emoji') lastIndex--;
  const match = lastIndex > 0 ? matchPhraseAt(tokens, lastIndex, CONCLUSION_ENDINGS) : null;
  return match !== null && (match.label === 'particle' || tokens[lastIndex - 1].separator !== ' ');
}

function skipOpenings(tokens, start) {
  const end = skipPhrases(tokens, skipPreamble(tokens, skipPhrases(tokens, start, LEAD_INS)), CONCLUSION_OPENINGS);
  return end > start ? skipOpenings(tokens, end) : end;
}

function trimConclusionWords(allTokens) {
  const tokens = removeDecorations(allTokens);
  // "No, entry stays free" answers a suggestion.
  const isReply = matchPhraseAt(tokens, 0, NEGATIONS) !== null && tokens[0].separator.startsWith(',');
  const start = skipOpenings(tokens, isReply ? 1 : 0);
  const rest = start === 0 ? tokens : tokens.slice(start);
  return endsWithConclusion(rest) ? rest.slice(0, -1) : rest;
}

/** Returns the token indexes of the clause that holds the token at `index`. `end` is exclusive. */
function findClauseRange({ clauses }, index) {
  let start = 0;
  let clauseIndex = 0;
  while (start + clauses[clauseIndex].tokens.length <= index) start += clauses[clauseIndex++].tokens.length;
  return { start, end: start + clauses[clauseIndex].tokens.length };
}

export function opensClause(sentence, match) {
  return skipOpenings(sentence.tokens, findClauseRange(sentence, match.start).start) >= match.start;
}

export function endsClause(sentence, match) {
  const rest = removeDecorations(sentence.tokens.slice(match.end, findClauseRange(sentence, match.start).end));
  return rest.length === 0 || matchPhraseAt(rest, 0, CUE_TAILS) !== null;
}

/** Returns the tokens of the option that `match` follows ("Ok, framed map it is"), or none if it follows no option. */
export function findOption(sentence, match) {
  if (!endsClause(sentence, match)) return [];
  const option = trimConclusionWords(sentence.tokens.slice(findClauseRange(sentence, match.start).start, match.start));
  const head = option.findLast((token) => !PRO_FORM.test(token.normalized));
  return head && isContentToken(head) && option.length <= MAX_OPTION_TOKEN_COUNT ? option : [];
}

/** Returns the index at which the text announced by `match` starts. */
function findContentStart(tokens, { start, end, label }) {
  const tallyEnd = label === 'verdict' || label === 'tally' ? skipTally(tokens, end) : end;
  if (tallyEnd > end) return skipPhrases(tokens, tallyEnd, CONNECTORS);
  // An optional word after punctuation belongs to the content, as in "מה דעתכם, על האש?".
  if (end - start > 1 && tokens[end - 2].separator !== ' ') return end - 1;
  if (label === 'proposal' && matchPhraseAt(tokens, end - 1, PROPOSED_ACTIONS)) return end - 1;
  if (tokens[end - 1].separator !== ' ') return end;
  const connector = matchPhraseAt(tokens, end, CONNECTORS);
  if (connector) return connector.end;
  if (label !== 'verdict' || tokens[end - 1].isStopWord) return end;
  const limit = Math.min(end + MAX_COMPLEMENT_DISTANCE, tokens.length);
  for (let index = end; index < limit && tokens[index - 1].separator === ' '; index++) {
    if (isComplementizer(tokens[index])) return index;
  }
  return end;
}

/** Returns the index after "The leaders had a chat and" or "Minutes of the meeting:". */
function findBackgroundEnd(sentence, match) {
  const { end } = findClauseRange(sentence, match.start);
  return Math.min(findPhrase(sentence.tokens, MAIN_CLAUSE_OPENINGS, match.end)?.start ?? end, end);
}

function removeAnnouncement(sentence, matches) {
  const { tokens } = sentence;
  const victory = matches.find((match) => match.label === 'victory');
  if (victory) return findOption(sentence, victory);

  const hasLeadingCue = matches.some((match) => LEADING_CUES.includes(match.label));
  const pieces = [];
  let start = 0;
  for (const match of matches) {
    if (BACKGROUND_CUES.includes(match.label) && !hasLeadingCue) {
      start = findBackgroundEnd(sentence, match);
    } else if (match.label === 'closure' || LEADING_CUES.includes(match.label)) {
      pieces.push(trimConclusionWords(tokens.slice(start, match.start)));
      start = Math.max(start, findContentStart(tokens, match));
    }
  }
  // In "I have decided and I won't argue", the decision is in another sentence.
  const isDigression =
    getWordAt(tokens, start) === 'and' &&
    (matches.at(0)?.label === 'closure' || matchPhraseAt(tokens, start, DIGRESSIONS));
  const lastPiece = isDigression ? [] : trimConclusionWords(tokens.slice(start));
  if ((pieces.length === 0 || getLast(matches).label === 'proposal') && hasContent(lastPiece)) return lastPiece;
  // The text before the first cue is the last resort.
  pieces.push(lastPiece);
  pieces.push(pieces.shift());
  return pieces.find((piece) => piece.some(hasTerm)) ?? pieces.find(hasContent) ?? [];
}

const endsLeadIn = ({ separator }) => separator !== ' ' && LEAD_IN_END.test(separator);

function removeLeadIn(tokens) {
  const start = tokens.findIndex(endsLeadIn) + 1;
  if (start === 0 || tokens.length - start < MIN_CUT_TOKEN_COUNT - 1) return tokens;
  const namesSubject =
    start < MIN_LEAD_IN_TOKEN_COUNT && tokens.slice(0, start).some((token) => token.term && token.verbs.length === 0);
  return namesSubject ? tokens : tokens.slice(start);
}

/** Drops the reason from "A child is allergic, so from Monday no eggs". */
function removeReason(sentence, matches, tokens) {
  const match = matches.find(({ label }) => INLINE_CUES.includes(label));
  if (!match) return tokens;
  const index = tokens.indexOf(sentence.tokens[findClauseRange(sentence, match.start).start]);
  const opening = index > 0 ? matchPhraseAt(tokens, index, CONSEQUENCE_OPENINGS) : null;
  return opening ? tokens.slice(opening.end) : tokens;
}

/** Matches the last clause of "most said pizza, so pizza". */
function isRepetition({ tokens, terms }, precedingTokens) {
  const isRepeated = ({ term, isStopWord }) =>
    isStopWord || (term && precedingTokens.some((token) => token.term === term));
  return terms.length > 0 && tokens.every(isRepeated) && !hasPhrase(tokens, NEGATIONS);
}

/** Drops the clauses from the first that gives a reason, turns to a task, only repeats or makes the title too long. */
function removeDigression({ clauses }, tokens) {
  if (clauses.length === 1) return tokens;
  const contentIndex = tokens.findIndex(isContentToken);
  for (const clause of clauses) {
    const index = tokens.indexOf(clause.tokens[0]);
    if (contentIndex === -1 || index <= contentIndex) continue;
    const isDigression =
      (clause.endOffset - tokens[0].startOffset > MAX_TITLE_LENGTH && index >= MIN_CUT_TOKEN_COUNT) ||
      matchPhraseAt(clause.tokens, 0, DIGRESSIONS) !== null ||
      clause.tokens[0].verbs.some(isOwnFuture) ||
      isRepetition(clause, tokens.slice(0, index));
    if (isDigression) return trimConclusionWords(tokens.slice(0, index));
  }
  return tokens;
}

/** Returns the tokens of `sentence` that say what was decided, given its `matches` of ALL_CUES. */
export function findContent(sentence, matches) {
  return removeDigression(
    sentence,
    removeReason(sentence, matches, removeLeadIn(removeAnnouncement(sentence, matches))),
  );
}
