import { buildItem } from '../text/build-item.js';
import { capitalize, formatSentence, formatTokens } from '../threads/wording.js';
import { describeAnswers } from './answers.js';
import { describeQuestion, findQuestion } from './question.js';

const MIN_QUESTION_SCORE = -0.3;

function isOpen(question, conversation) {
  const features = { ...describeQuestion(question, conversation), ...describeAnswers(question, conversation) };
  return conversation.model.score('question', question, features) >= MIN_QUESTION_SCORE;
}

function buildQuestionItem({ sentence, tokens }) {
  const { message } = sentence;
  return buildItem({
    type: 'question',
    title: `${capitalize(formatTokens(tokens))}?`,
    detail: message.sentences
      .filter((other) => other !== sentence)
      .map(formatSentence)
      .join(' '),
    sources: [sentence],
    askedBy: message.sender,
    askedAt: message.sentAt,
  });
}

/**
 * Returns the real questions to the group that nobody answered.
 * @param {import('../threads/index.js').Conversation} conversation
 */
export function extractQuestions(conversation) {
  return conversation.posts
    .map((post) => findQuestion(post, conversation))
    .filter((question) => question && isOpen(question, conversation))
    .map(buildQuestionItem);
}
