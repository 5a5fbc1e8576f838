import { buildItem } from '../text/build-item.js';
import { capitalize, formatSentence, formatTokens } from '../threads/wording.js';
import { describeAnswers, measureOverlap } from './answers.js';
import { describeQuestion, findQuestion } from './question.js';

/** A missed question costs a reader more than one that turns out to be answered. */
const MIN_QUESTION_SCORE = -0.9;
const MIN_REPEAT_OVERLAP = 0.7;
const MAX_LOOKBACK_QUESTION_COUNT = 20;
const MAX_TITLE_LENGTH = 110;

function isOpen(question, conversation) {
  const features = Object.assign(describeQuestion(question, conversation), describeAnswers(question, conversation));
  const score = conversation.model.score('question', question, features);
  return (score >= MIN_QUESTION_SCORE || features.isOnlyEchoed) && !features.isPlainlyAnswered;
}

/** Groups the times that one question was asked. */
function groupRepeats(questions) {
  const groups = [];
  for (const question of questions) {
    const group = groups
      .slice(-MAX_LOOKBACK_QUESTION_COUNT)
      .find(
        ([first]) =>
          Math.min(measureOverlap(first, question.post), measureOverlap(question, first.post)) >= MIN_REPEAT_OVERLAP,
      );
    if (group) group.push(question);
    else groups.push([question]);
  }
  return groups;
}

/** Returns the question's tokens. A long one starts at its interrogative clause. */
function selectTitleTokens({ sentence, tokens }) {
  if (sentence.text.length <= MAX_TITLE_LENGTH) return tokens;
  const clause = sentence.clauses.find(({ isQuestion, terms }) => isQuestion && terms.length > 1);
  return tokens.slice(Math.max(tokens.indexOf(clause?.tokens[0]), 0));
}

function buildQuestionItem(repeats) {
  const [question] = repeats;
  const { sender, sentAt, sentences } = question.post.message;
  const titleTokens = selectTitleTokens(question);
  const isInTitle = (sentence) => sentence === question.sentence && titleTokens.length === question.tokens.length;
  const context = sentences.filter((sentence) => !isInTitle(sentence) && sentence.terms.length > 0);
  return buildItem({
    type: 'question',
    title: `${capitalize(formatTokens(titleTokens))}?`,
    detail: context.map(formatSentence).join(' '),
    sources: repeats.map(({ sentence }) => sentence),
    askedBy: sender,
    askedAt: sentAt,
  });
}

/**
 * Returns the real questions to the group that nobody answered.
 * @param {import('../threads/index.js').Conversation} conversation
 */
export function extractQuestions(conversation) {
  const questions = conversation.posts
    .map((post) => findQuestion(post, conversation))
    .filter((question) => question && isOpen(question, conversation));
  return groupRepeats(questions).map(buildQuestionItem);
}
