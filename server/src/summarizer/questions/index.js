import { buildItem } from '../text/build-item.js';
import { flatMapArray } from '../text/collections.js';
import { describeQuestion, describeReplies } from './features.js';
import { measureOverlap } from './overlap.js';
import { findQuestion, mayHaveQuestion } from './question.js';
import { findInconclusiveReplies } from './reception.js';
import { isPlainlyOpen } from './rules.js';
import { writeQuestion } from './wording.js';

/** A missed question costs a reader more than one that turns out to be answered, so less than even odds suffice. */
const MIN_SCORE_BY_LANGUAGE = { en: -0.8, he: -0.4 };
const MIN_REPEAT_OVERLAP = 0.7;
const MAX_LOOKBACK_QUESTION_COUNT = 20;

function isOpen(question, conversation, replyContext) {
  const replies = findInconclusiveReplies(question, replyContext);
  if (!replies) return false;
  const features = {
    wording: describeQuestion(question, conversation),
    reception: describeReplies(question, replies, replyContext.members),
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
    const isRepeated = (group) =>
      measureOverlap(group[0], question.post) >= MIN_REPEAT_OVERLAP &&
      measureOverlap(question, group[0].post) >= MIN_REPEAT_OVERLAP;
    const group = groups.slice(-MAX_LOOKBACK_QUESTION_COUNT).find(isRepeated);
    if (group) group.push(question);
    else groups.push([question]);
  }
  return groups;
}

function buildQuestionItem(repeats, conversation) {
  const [question] = repeats;
  const { sender, sentAt } = question.post.message;
  const { title, detail } = writeQuestion(question, conversation);
  return buildItem({
    type: 'question',
    title,
    detail,
    sources: flatMapArray(repeats, ({ premise, sentence }) => (premise ? [premise, sentence] : [sentence])),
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
  const decisionRanges = flatMapArray(decisions, (decision) => decision.sourceRanges);
  const decisionFlags = new Uint8Array(posts.length);
  for (const { messageIndex } of decisionRanges) decisionFlags[messageIndex] = 1;
  const isDecided = ({ message, startOffset }) =>
    decisionFlags[message.index] === 1 &&
    decisionRanges.some(
      (range) =>
        range.messageIndex === message.index && range.startOffset <= startOffset && startOffset < range.endOffset,
    );
  const replyContext = { posts, members: chat.members, decisionFlags };
  const questions = [];
  for (const post of posts) {
    const question = mayHaveQuestion(post) ? findQuestion(post, conversation) : null;
    if (question && !isDecided(question.sentence) && isOpen(question, conversation, replyContext))
      questions.push(question);
  }
  return groupRepeats(questions).map((repeats) => buildQuestionItem(repeats, conversation));
}
