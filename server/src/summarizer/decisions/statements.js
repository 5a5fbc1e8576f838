import { findPhrases, matchPhraseAt } from '../text/phrases.js';
import { endsWithConclusion, findContent, findOption } from './content.js';
import { CONCLUSION_OPENINGS, DECISION_CUES } from './cues.js';

const ANNOUNCING_CUES = ['verdict', 'choice', 'victory', 'outcome', 'rule', 'consultation', 'closure', 'reversal'];
/** Cues that can fill a sentence of their own, and the direction in which the decision then lies. */
const FORWARD_CUES = ['verdict', 'consultation', 'reversal'];
const BACKWARD_CUES = ['verdict', 'closure', 'proposal'];
const MAX_SENTENCE_TOKEN_COUNT = 80;

/**
 * A sentence that may announce or propose a decision.
 * @typedef {object} Statement
 * @property {object} sentence
 * @property {Set<string>} cues Labels of DECISION_CUES, including those of a neighbour such as "That's final."
 * @property {object[]} content The tokens that say what is decided. Empty for a bare "Agreed, that's settled".
 * @property {boolean} isConclusion Opens or ends like a summing-up.
 */

export const hasAnyCue = ({ cues }, labels) => labels.some((label) => cues.has(label));
export const isAnnouncement = (statement) =>
  hasAnyCue(statement, ANNOUNCING_CUES) && !statement.sentence.hasQuestionMark;

function analyzeSentence(sentence) {
  const { tokens } = sentence;
  const matches = findPhrases(tokens, DECISION_CUES).filter(
    (match) => match.label !== 'victory' || findOption(sentence, match).length > 0,
  );
  const isConclusion = matchPhraseAt(tokens, 0, CONCLUSION_OPENINGS) !== null || endsWithConclusion(tokens);
  return { sentence, matches, cues: new Set(matches.map((match) => match.label)), isConclusion, content: [] };
}

const isCandidate = (statement) =>
  statement.isConclusion || statement.cues.has('proposal') || isAnnouncement(statement);

/** Returns the neighbour that a sentence without content announces, as in "Dad and I talked. No fryer." */
function findAnnouncedNeighbour(statements, index) {
  const statement = statements[index];
  const [previous, next] = [statements[index - 1], statements[index + 1]];
  if (hasAnyCue(statement, FORWARD_CUES) && next?.content.length > 0 && !next.cues.has('personal')) return next;
  return hasAnyCue(statement, BACKWARD_CUES) && previous?.content.length > 0 ? previous : null;
}

/** @returns {Statement[]} */
export function listStatements(message) {
  if (message.kind !== 'text') return [];
  const statements = message.sentences
    .filter(({ tokens }) => tokens.length <= MAX_SENTENCE_TOKEN_COUNT)
    .map(analyzeSentence);
  if (!statements.some(isCandidate)) return [];
  for (const statement of statements) statement.content = findContent(statement.sentence, statement.matches);

  const kept = statements.filter((statement, index) => {
    if (statement.content.length > 0) return true;
    const neighbour = findAnnouncedNeighbour(statements, index);
    for (const label of neighbour ? statement.cues : []) neighbour.cues.add(label);
    return !neighbour && hasAnyCue(statement, ['verdict', 'closure']);
  });
  return kept.filter(isCandidate);
}
