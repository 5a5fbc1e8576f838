import { capitalize } from '../text/capitalize.js';
import { balancePairedMarks } from '../threads/paired-marks.js';
import { formatSentence, formatTokens, quoteSentences } from '../threads/wording.js';
import { hasConjunction } from '../threads/words.js';
import { resolvePersonalPronoun } from './persons.js';
import { findBackground, findReferent } from './referents.js';

const MAX_TITLE_LENGTH = 110;

/** Returns the question's tokens. A long one starts at its interrogative clause. */
function selectTitleTokens({ sentence, tokens }) {
  if (sentence.text.length <= MAX_TITLE_LENGTH) return tokens;
  const clause = sentence.clauses.find(({ isQuestion, terms }) => isQuestion && terms.length > 1);
  return tokens.slice(Math.max(tokens.indexOf(clause?.tokens[0]), 0));
}

/** Writes `tokens` without the Hebrew "and" that joined them to an earlier message. */
function formatQuestion(tokens) {
  const text = `${capitalize(formatTokens(tokens))}?`;
  return hasConjunction(tokens[0]) ? text.replace(/^ו/, '') : text;
}

/** Returns the text that a reader needs before `question`: its premise, or the name of what it refers to. */
function writeIntroduction(question, conversation) {
  if (question.premise) return formatSentence(question.premise);
  const referent = findReferent(question, conversation);
  return referent && `${capitalize(referent)}:`;
}

/**
 * Returns a `title` for `question` that is clear outside the chat, and the rest of its message as the `detail`.
 * Where the title cannot name its subject, the detail opens with the sentence that does.
 * @param {import('./question.js').Question} question
 */
export function writeQuestion(question, conversation) {
  const { post, sentence, premise } = question;
  const tokens = selectTitleTokens(question);
  const resolvedTokens = premise ? tokens : resolvePersonalPronoun(tokens, post, conversation);
  const text = formatQuestion(resolvedTokens);
  const introduction = resolvedTokens === tokens ? writeIntroduction(question, conversation) : null;
  const isIntroduced = Boolean(introduction) && introduction.length + text.length < MAX_TITLE_LENGTH;
  const isInTitle = (other) =>
    other === sentence ? tokens.length === question.tokens.length : other === premise && isIntroduced;
  const context = post.message.sentences.filter((other) => !isInTitle(other) && other.terms.length > 0);
  const background = !introduction && resolvedTokens === tokens && findBackground(question, conversation.posts);
  return {
    title: balancePairedMarks(isIntroduced ? `${introduction} ${text}` : text),
    detail: background
      ? quoteSentences([background, ...context], conversation.chat.members)
      : context.map(formatSentence).join(' '),
  };
}
