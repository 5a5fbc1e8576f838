import { buildItem } from '../text/build-item.js';
import { isDirectAnswer, isPlainAnswer, isPlainlyAnswered } from './answers.js';
import { describeQuestion, describeReplies } from './features.js';
import { findQuestion } from './question.js';
import { findReplies, listLateStatements, measureOverlap } from './replies.js';
import { isPlainlyOpen } from './rules.js';
import { writeQuestion } from './wording.js';

/** A missed question costs a reader more than one that turns out to be answered, so less than even odds suffice. */
const MIN_SCORE_BY_LANGUAGE = { en: -0.8, he: -0.4 };
const MIN_REPEAT_OVERLAP = 0.7;
const MAX_LOOKBACK_QUESTION_COUNT = 20;

function isOpen(question, conversation, replyContext) {
  const { members } = replyContext;
  // The next post answers most questions, and then the later ones need no reading.
  const [nextReply] = findReplies(question, replyContext, 1).direct;
  if (nextReply && isDirectAnswer(question, nextReply, members)) return false;
  const replies = findReplies(question, replyContext);
  if (isPlainlyAnswered(question, replies, members)) return false;
  const lateStatements = listLateStatements(question, members);
  if (lateStatements.some((post) => isPlainAnswer(question, post, members))) return false;

  const features = {
    wording: describeQuestion(question, conversation),
    reception: describeReplies(question, replies, lateStatements, members),
  };
  // In banter, a doubtful question is usually a joke, so the threshold approaches even odds.
  const minScore = MIN_SCORE_BY_LANGUAGE[question.sentence.language] / (1 + features.wording.banterLevel);
  return (
    conversation.model.score('question', question, features) >= minScore ||
    isPlainlyOpen(question, features, conversation)
  );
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

function buildQuestionItem(repeats, conversation) {
  const [question] = repeats;
  const { sender, sentAt } = question.post.message;
  return buildItem({
    type: 'question',
    ...writeQuestion(question, conversation),
    sources: repeats.flatMap(({ premise, sentence }) => (premise ? [premise, sentence] : [sentence])),
    askedBy: sender,
    askedAt: sentAt,
  });
}

/**
 * Returns the real questions to the group that nobody answered.
 * @param {import('../threads/index.js').Conversation} conversation
 * @param {object[]} decisions The chat's decisions, which answer only a question about what to choose.
 */
export function extractQuestions(conversation, decisions) {
  const { posts, chat } = conversation;
  const decisionRanges = decisions.flatMap((decision) => decision.sourceRanges);
  const decisionIndexes = new Set(decisionRanges.map((range) => range.messageIndex));
  const isDecided = ({ message, startOffset }) =>
    decisionIndexes.has(message.index) &&
    decisionRanges.some(
      (range) =>
        range.messageIndex === message.index && range.startOffset <= startOffset && startOffset < range.endOffset,
    );
  const replyContext = { posts, members: chat.members, decisionIndexes };
  const questions = [];
  for (const post of posts) {
    const question = findQuestion(post, conversation);
    if (question && !isDecided(question.sentence) && isOpen(question, conversation, replyContext))
      questions.push(question);
  }
  return groupRepeats(questions).map((repeats) => buildQuestionItem(repeats, conversation));
}
