import { QUESTION_TYPES } from '../questions/cues.js';
import { findPhrases, hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { hasConjunction, isInNounPosition } from '../threads/words.js';
import {
  endsClause,
  endsWithConclusion,
  findContent,
  findOption,
  isComplementizer,
  isSpecific,
  opensClause,
} from './content.js';
import { ALL_CUES, CONCLUSION_OPENINGS, DIGRESSIONS, NEGATIONS, NO_CUES, PROVISIONS } from './cues.js';
import { skipTally } from './tally.js';

/** The most explicit first. */
const ANNOUNCING_CUES = [
  'verdict',
  'victory',
  'choice',
  'closure',
  'consultation',
  'reversal',
  'ruling',
  'resolution',
  'rule',
  'rejection',
  'outcome',
  'news',
];
/** Cues that can fill a sentence of their own, and the direction in which the decision then lies. */
const FORWARD_CUES = ['verdict', 'consultation', 'reversal'];
const BACKWARD_CUES = ['verdict', 'closure', 'proposal'];
const TRANSFERABLE_CUES = [...new Set([...FORWARD_CUES, ...BACKWARD_CUES])];
const MIN_RULING_TOKEN_COUNT = 3;
const MAX_CLOSURE_DISTANCE = 2;
const MAX_MESSAGE_TOKEN_COUNT = 2000;
const MAX_SENTENCE_COUNT = 100;
const MAX_SENTENCE_TOKEN_COUNT = 80;

/**
 * A sentence that may announce or propose a decision.
 * @typedef {object} Statement
 * @property {object} sentence
 * @property {Record<string, boolean>} cues The labels of ALL_CUES, including those of a neighbour such as "That's final."
 * @property {import('../text/phrases.js').PhraseMatch[]} matches Its own cues.
 * @property {object[] | null} content The tokens that say what is decided. Empty for a bare "Agreed, that's settled".
 *   It is null until `getContent` needs it, and set in every result of `listStatements`.
 * @property {string | null} conclusion How it sums up: a label of CONCLUSION_OPENINGS, 'ending' or 'unmarked'.
 */

function hasAnyCue({ cues }, labels) {
  for (let index = 0; index < labels.length; index++) if (cues[labels[index]]) return true;
  return false;
}

const isAnnouncement = (statement) => !statement.sentence.hasQuestionMark && hasAnyCue(statement, ANNOUNCING_CUES);

export function listAnnouncingCues({ sentence, cues }) {
  return sentence.hasQuestionMark ? [] : ANNOUNCING_CUES.filter((label) => cues[label]);
}

/** Matches the last word of "the gate stays locked" and "הגן סגור", but not of "van agreed". */
function isPredicate(tokens, { start, end }) {
  return end - start === 1 && (start > 1 || isInNounPosition(tokens, 0));
}

function isCueInPosition(sentence, match) {
  const { tokens, hasQuestionMark } = sentence;
  const { label, start, end } = match;
  const isNegated = start > 0 && tokens[start - 1].separator === ' ' && matchPhraseAt(tokens, start - 1, NEGATIONS);
  const followsQuestionWord = start > 0 && matchPhraseAt(tokens, 0, QUESTION_TYPES) !== null && sentence.isQuestion;
  const isSplit = end - start > 1 && tokens[start].separator.includes(',');
  switch (label) {
    case 'verdict':
    case 'choice':
      return !isNegated && !(followsQuestionWord && !opensClause(sentence, match));
    case 'tally':
      return skipTally(tokens, end) > end;
    case 'victory':
      return findOption(sentence, match).length > 0;
    case 'closure':
      return (
        !isNegated && (opensClause(sentence, match) || (endsClause(sentence, match) && !isPredicate(tokens, match)))
      );
    case 'reversal':
      // "עזבו" reverses only on its own; in a clause it means "they left".
      return !isNegated && (end - start > 1 || endsClause(sentence, match));
    case 'minutes':
      return opensClause(sentence, match);
    case 'onset':
      return opensClause(sentence, match) || hasConjunction(tokens[start]) || tokens[start - 1].normalized === 'and';
    case 'outcome':
      // "We're not going" decides, unlike "we're not in a film".
      return !matchPhraseAt(tokens, end - 1, NEGATIONS) || tokens[end]?.verbs.length > 0;
    case 'ruling':
      return start === 0 || tokens.length - (end - start) >= MIN_RULING_TOKEN_COUNT;
    case 'proposal':
      // "What should we buy?" asks for a proposal. At the end of a sentence, "מקובל?" proposes while "מקובל" agrees.
      return !followsQuestionWord && !isSplit && (end < tokens.length || hasQuestionMark);
    default:
      return true;
  }
}

export function findConclusion({ tokens, clauses }) {
  if (endsWithConclusion(tokens) || (clauses.length > 1 && endsWithConclusion(clauses[0].tokens))) return 'ending';
  return matchPhraseAt(tokens, 0, CONCLUSION_OPENINGS)?.label ?? null;
}

const getContent = (statement) => (statement.content ??= findContent(statement.sentence, statement.matches));

/** Gives the cue 'outcome' to a plan that sums up, replaces another or follows a consultation. */
function markSettledPlan(statement) {
  const { cues, conclusion } = statement;
  if (cues.proposal) return;
  const isSettled = cues.consultation
    ? cues.plan || hasPhrase(getContent(statement), PROVISIONS)
    : cues.plan && (conclusion !== null || cues.replacement || cues.rejection);
  if (isSettled) cues.outcome = true;
}

function analyzeSentence(sentence, isRejection) {
  const cues = { ...NO_CUES };
  const matches = [];
  for (const match of findPhrases(sentence.tokens, ALL_CUES)) {
    if (!isCueInPosition(sentence, match)) continue;
    matches.push(match);
    cues[match.label === 'tally' ? 'verdict' : match.label] = true;
  }
  // "From Monday no scooters" restricts, unlike "From Monday the lift is being serviced".
  if (cues.onset) cues[cues.contrast ? 'ruling' : 'rule'] = true;
  if (isRejection) cues.rejection = true;
  const opensWithPlan = cues.plan && matches[0].label === 'plan' && matches[0].start === 0;
  // "Agreed?" and "שנזמין פיצה" ask for agreement.
  const isAsking = sentence.hasQuestionMark || (opensWithPlan && isComplementizer(sentence.tokens[0]));
  if (isAsking && (opensWithPlan || cues.closure)) {
    cues.proposal = true;
    if (!opensWithPlan) cues.closure = false;
  }
  const statement = { sentence, matches, cues, conclusion: findConclusion(sentence), content: null };
  markSettledPlan(statement);
  return statement;
}

const isCandidate = (statement) =>
  statement.conclusion !== null || statement.cues.proposal || isAnnouncement(statement);

/** Matches "Scrap that, the minibus is too expensive", which leaves the new choice to the next sentence. */
const isReasonForReversal = (statement) =>
  statement.cues.reversal && statement.cues.obstacle && listAnnouncingCues(statement).length === 1;

/** "The board voted last night" has a date, but no content. */
const hasOwnContent = (statement) =>
  getContent(statement).some(({ date }) => !date || date.value > statement.sentence.message.sentAt);

const canBeAnnounced = (statement) =>
  statement &&
  getContent(statement).some((token) => token.term || token.date) &&
  !matchPhraseAt(statement.sentence.tokens, 0, DIGRESSIONS);

/** Returns the neighbour that a sentence without content announces, as in "Dad and I talked. No fryer." */
function findAnnouncedNeighbour(statements, index) {
  const statement = statements[index];
  const next = statements[index + 1];
  const pointsForward = hasAnyCue(statement, FORWARD_CUES) || (index === 0 && statement.conclusion !== null);
  if (pointsForward && canBeAnnounced(next)) return next;
  if (!hasAnyCue(statement, BACKWARD_CUES)) return null;
  const preceding = statements.slice(Math.max(index - MAX_CLOSURE_DISTANCE, 0), index).filter(hasOwnContent);
  return preceding.findLast(isAnnouncement) ?? preceding.at(-1) ?? null;
}

/** Moves the cues of a sentence that only announces its neighbour to that neighbour. Returns whether it did. */
function transferCues(statements, index) {
  const statement = statements[index];
  const { cues } = statement;
  if (statement.conclusion === null && !hasAnyCue(statement, TRANSFERABLE_CUES)) return false;
  if (isReasonForReversal(statement) && canBeAnnounced(statements[index + 1])) {
    statements[index + 1].cues.reversal = true;
    return true;
  }
  const isVagueLeadIn =
    cues.verdict &&
    index < statements.length - 1 &&
    !getContent(statement).some((token) => isSpecific(token) || token.kind === 'number' || token.date);
  if (hasOwnContent(statement) && !isVagueLeadIn) return false;
  statement.content = [];
  const neighbour = findAnnouncedNeighbour(statements, index);
  if (!neighbour) return false;
  for (const label in cues) neighbour.cues[label] ||= cues[label];
  neighbour.conclusion ??= statement.conclusion;
  markSettledPlan(neighbour);
  return true;
}

/** Gives the cue 'verdict' to each line after the heading of a meeting's minutes that is neither a task nor a report. */
function markMinutes(statements, members) {
  const headingIndex = statements.findIndex(({ cues }) => cues.minutes);
  if (headingIndex === -1) return;
  for (const statement of statements.slice(headingIndex)) {
    const { cues } = statement;
    const content = getContent(statement);
    if (content.length === 0 || members.matchNameAt(content, 0)) continue;
    const hasTally = content.some((_, index) => skipTally(content, index) === content.length);
    if (isAnnouncement(statement) || hasTally || hasPhrase(content, PROVISIONS) || matchPhraseAt(content, 0, NEGATIONS))
      Object.assign(cues, { verdict: true, minutes: true });
  }
}

/** A longer message is a pasted document, and comparing each sentence with its discussion would be slow. */
export function isReadable({ kind, sentences, tokens }) {
  return kind === 'text' && sentences.length <= MAX_SENTENCE_COUNT && tokens.length <= MAX_MESSAGE_TOKEN_COUNT;
}

/** Tells whether `statement` may decide something, or else closes a discussion without content. */
function decidesOrCloses(statement) {
  const closesDiscussion = statement.cues.verdict || statement.cues.closure;
  if (isCandidate(statement)) return hasOwnContent(statement) || closesDiscussion;
  return closesDiscussion && getContent(statement).length === 0;
}

/**
 * @param {boolean} isAskerReturn Whether the sender of `message` asked for a choice, and others have replied.
 *   Then its first sentence can sum up without any cue.
 * @param {object} [rejection] The sentence that turns down an earlier offer.
 * @returns {Statement[]}
 */
export function listStatements(message, members, isAskerReturn, rejection) {
  const statements = [];
  for (const sentence of message.sentences) {
    if (sentence.tokens.length <= MAX_SENTENCE_TOKEN_COUNT)
      statements.push(analyzeSentence(sentence, sentence === rejection));
  }
  if (isAskerReturn && statements.length > 0) statements[0].conclusion ??= 'unmarked';
  markMinutes(statements, members);
  return statements.filter((_, index) => !transferCues(statements, index)).filter(decidesOrCloses);
}
