import { QUESTION_TYPES } from '../questions/cues.js';
import { mapArray } from '../text/collections.js';
import { findPhrases, matchPhraseAt } from '../text/phrases.js';
import { endsWithConclusion, findContent, findOption } from './content.js';
import { CONCLUSION_OPENINGS, DECISION_CUES, DIGRESSIONS } from './cues.js';

/** The most explicit first. */
const ANNOUNCING_CUES = [
  'verdict',
  'victory',
  'choice',
  'closure',
  'consultation',
  'reversal',
  'ruling',
  'rule',
  'outcome',
];
/** Cues that can fill a sentence of their own, and the direction in which the decision then lies. */
const FORWARD_CUES = ['verdict', 'consultation', 'reversal'];
const BACKWARD_CUES = ['verdict', 'closure', 'proposal'];
const MIN_RULING_TOKEN_COUNT = 3;
const MAX_CLOSURE_DISTANCE = 2;
const MAX_SENTENCE_COUNT = 100;
const MAX_SENTENCE_TOKEN_COUNT = 80;

/**
 * A sentence that may announce or propose a decision.
 * @typedef {object} Statement
 * @property {object} sentence
 * @property {Set<string>} cues Labels of DECISION_CUES, including those of a neighbour such as "That's final."
 * @property {object[]} content The tokens that say what is decided. Empty for a bare "Agreed, that's settled".
 * @property {boolean} isConclusion Opens or ends like a summing-up.
 */

const hasAnyCue = ({ cues }, labels) => labels.some((label) => cues.has(label));
const isAnnouncement = (statement) => listAnnouncingCues(statement).length > 0;

export function listAnnouncingCues({ sentence, cues }) {
  return sentence.hasQuestionMark || cues.size === 0 ? [] : ANNOUNCING_CUES.filter((label) => cues.has(label));
}

/** Returns the statement's most explicit announcing cue, or else 'proposal' or 'conclusion'. */
export function getForm(statement) {
  return listAnnouncingCues(statement)[0] ?? (statement.cues.has('proposal') ? 'proposal' : 'conclusion');
}

function isCueInPosition(sentence, match) {
  if (match.label === 'victory') return findOption(sentence, match).length > 0;
  if (match.label === 'ruling')
    return match.start === 0 || sentence.tokens.length - (match.end - match.start) >= MIN_RULING_TOKEN_COUNT;
  // "What should we buy?" asks for a proposal.
  if (match.label === 'proposal' && match.start > 0 && matchPhraseAt(sentence.tokens, 0, QUESTION_TYPES)) return false;
  // At the end of a sentence, "מקובל?" proposes while "מקובל" agrees.
  return match.label !== 'proposal' || match.end < sentence.tokens.length || sentence.hasQuestionMark;
}

function isConclusion({ tokens, clauses }) {
  if (matchPhraseAt(tokens, 0, CONCLUSION_OPENINGS) || endsWithConclusion(tokens)) return true;
  return clauses.length > 1 && endsWithConclusion(clauses[0].tokens);
}

/** Tells cheaply whether `sentence` can be a statement, which most cannot. */
function mayBeStatement(sentence) {
  const isStatementCue = ({ label }) => label === 'proposal' || label === 'plan' || ANNOUNCING_CUES.includes(label);
  return isConclusion(sentence) || findPhrases(sentence.tokens, DECISION_CUES).some(isStatementCue);
}

function analyzeSentence(sentence) {
  const matches = findPhrases(sentence.tokens, DECISION_CUES).filter((match) => isCueInPosition(sentence, match));
  const cues = new Set(mapArray(matches, (match) => match.label));
  if (sentence.hasQuestionMark && matches[0]?.label === 'plan' && matches[0].start === 0) cues.add('proposal');
  if (cues.has('plan') && cues.has('replacement') && !cues.has('proposal')) cues.add('outcome');
  return { sentence, matches, cues, isConclusion: isConclusion(sentence), content: findContent(sentence, matches) };
}

const isCandidate = (statement) =>
  statement.isConclusion || statement.cues.has('proposal') || isAnnouncement(statement);

/** Matches "Scrap that, the minibus is too expensive", which leaves the new choice to the next sentence. */
const isReasonForReversal = (statement) =>
  statement.cues.has('reversal') && statement.cues.has('obstacle') && listAnnouncingCues(statement).length === 1;

/** Returns the neighbour that a sentence without content announces, as in "Dad and I talked. No fryer." */
function findAnnouncedNeighbour(statements, index) {
  const statement = statements[index];
  const next = statements[index + 1];
  if (
    hasAnyCue(statement, FORWARD_CUES) &&
    next?.content.length > 0 &&
    !matchPhraseAt(next.sentence.tokens, 0, DIGRESSIONS)
  )
    return next;
  if (!hasAnyCue(statement, BACKWARD_CUES)) return null;
  const preceding = statements
    .slice(Math.max(index - MAX_CLOSURE_DISTANCE, 0), index)
    .filter(({ content }) => content.length > 0);
  return preceding.findLast(isAnnouncement) ?? preceding.at(-1) ?? null;
}

/** A message of more sentences is a pasted document, and comparing each with its discussion would be slow. */
export function isReadable({ kind, sentences }) {
  return kind === 'text' && sentences.length <= MAX_SENTENCE_COUNT;
}

/** @returns {Statement[]} */
export function listStatements(message) {
  if (!isReadable(message) || !message.sentences.some(mayBeStatement)) return [];
  const sentences = message.sentences.filter(({ tokens }) => tokens.length <= MAX_SENTENCE_TOKEN_COUNT);
  const statements = mapArray(sentences, analyzeSentence);

  const kept = statements.filter((statement, index) => {
    const next = statements[index + 1];
    if (next && isReasonForReversal(statement) && findAnnouncedNeighbour(statements, index) === next) {
      next.cues.add('reversal');
      return false;
    }
    // "The board voted last night" has a date, but no content.
    if (statement.content.some((token) => !token.date || token.date.value > message.sentAt)) return true;
    const neighbour = findAnnouncedNeighbour(statements, index);
    for (const label of neighbour ? statement.cues : []) neighbour.cues.add(label);
    return !neighbour && hasAnyCue(statement, ['verdict', 'closure']);
  });
  return kept.filter(isCandidate);
}
