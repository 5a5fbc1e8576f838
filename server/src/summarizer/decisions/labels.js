// Reads the noun phrase with which a sentence names what is being chosen.
import { getLast } from '../text/collections.js';
import { findPhrase, getMatchedPrefix, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { findNounPhrase, formatPhrase } from '../threads/noun-phrases.js';
import { formatTokens, removePreamble } from '../threads/wording.js';
import { isSpecific } from './content.js';
import {
  ALTERNATIVE_WORDS,
  CHOICE_SUBJECTS,
  DECISION_CUES,
  HEADING_FILLERS,
  NEGATIONS,
  STANCES,
  SUBJECT_INTRODUCERS,
} from './cues.js';
import { asksForOption } from './discussion.js';
import { hasPredicate } from './vagueness.js';

const MAX_LABEL_TOKEN_COUNT = 7;
const MAX_PLAIN_HEADING_TERM_COUNT = 2;
const MAX_PURPOSE_DISTANCE = 3;
const NON_LABEL_TABLES = [ALTERNATIVE_WORDS, NEGATIONS, DECISION_CUES];
const HEADING_END = /:|\s[-–]/;

/** Returns the text of `tokens` if they are a short noun phrase, or else null. */
export function formatLabel(tokens) {
  if (hasPredicate(tokens) || NON_LABEL_TABLES.some((table) => hasPhrase(tokens, table))) return null;
  const start = tokens.findIndex((token) => token.term || token.date);
  const end = tokens.findLastIndex(
    (token, index) => (!token.isStopWord || token.verbs.length > 0) && !matchPhraseAt(tokens, index, HEADING_FILLERS),
  );
  const phrase = tokens.slice(start, end + 1);
  if (phrase.length > MAX_LABEL_TOKEN_COUNT || !phrase.some(isSpecific)) return null;
  const [first] = phrase;
  const text = formatTokens(phrase);
  return first.term ? formatPhrase([first]) + text.slice(first.text.length) : text;
}

/** Returns the words after "Regarding" or "Any ideas for". */
export function findIntroducedLabel({ clauses }) {
  for (const clause of clauses) {
    const tokens = removePreamble(clause);
    const match = matchPhraseAt(tokens, 0, SUBJECT_INTRODUCERS);
    if (match) return formatLabel(tokens.slice(match.end));
  }
  return null;
}

/** Returns the noun phrase that heads a message, as in "Class assembly. Vikings or Romans?" and "Gift ideas?". */
export function findHeading(sentence, { chat: { members }, posts }) {
  const { message } = sentence;
  const clause = message.clauses.find((candidate) => candidate.terms.length > 0);
  if (clause?.sentence !== sentence) return null;
  const tokens = removePreamble(clause);
  if (tokens.length === 0 || tokens[0].kind === 'number') return null;
  const headsQuestion = () =>
    !clause.hasQuestionMark && getLast(sentence.clauses) === clause && message.sentences.some(asksForOption);
  const isPlainHeading =
    clause.terms.length <= MAX_PLAIN_HEADING_TERM_COUNT &&
    (HEADING_END.test(getLast(tokens).separator) || headsQuestion());
  // A lone "chocolate cake" in the middle of a discussion is a vote.
  const mayBeVote =
    message.clauses.length === 1 && !sentence.isQuestion && posts[message.index].passage[0].message !== message;
  if (!isPlainHeading && (mayBeVote || !hasPhrase(tokens, CHOICE_SUBJECTS))) return null;
  const isRemark =
    tokens[0].verbs.some(({ tense }) => tense === 'past') ||
    matchPhraseAt(tokens, 0, STANCES) ||
    members.matchNameAt(tokens, 0);
  return isRemark ? null : formatLabel(tokens);
}

/** Matches "for the party" and "למסיבה" at the noun `tokens[index]`. */
function statesPurpose(tokens, index) {
  if (tokens[index].language === 'he') return getMatchedPrefix(tokens[index], CHOICE_SUBJECTS) === 'ל';
  return tokens.slice(Math.max(index - MAX_PURPOSE_DISTANCE, 0), index).some(({ normalized }) => normalized === 'for');
}

/** Returns the phrase around a noun such as "gift" or "menu" in a question, a list of options or a purpose. */
export function findChoiceNoun({ tokens, isQuestion }) {
  const match = findPhrase(tokens, CHOICE_SUBJECTS);
  if (!match) return null;
  const index = match.start;
  if (!tokens[index].term || !(isQuestion || statesPurpose(tokens, index) || hasPhrase(tokens, ALTERNATIVE_WORDS)))
    return null;
  return formatPhrase(findNounPhrase(tokens, index)?.tokens ?? [tokens[index]]);
}
