import { buildItem } from '../text/build-item.js';
import { isShortChat } from '../threads/posts.js';
import { capitalize, formatSentence, formatTokens } from '../threads/wording.js';
import { isOnlyEchoed, isPlainlyAnswered } from './answers.js';
import { describeQuestion, isPlainlyOpen } from './features.js';
import { findQuestion } from './question.js';
import { findReplies, measureOverlap } from './replies.js';

/** A missed question costs a reader more than one that turns out to be answered, so less than even odds suffice. */
const MIN_SCORE_BY_LANGUAGE = { en: -1.3, he: -0.4 };
const MIN_REPEAT_OVERLAP = 0.7;
const MAX_LOOKBACK_QUESTION_COUNT = 20;
const MAX_TITLE_LENGTH = 110;

function isOpen(question, conversation, decisionIndexes) {
  const { chat, posts, model } = conversation;
  const { index, sentences } = question.post.message;
  const isAcceptedProposal = sentences.length === 1 && decisionIndexes.has(index);
  if (isAcceptedProposal) return false;
  const replies = findReplies(question, conversation, decisionIndexes);
  if (isPlainlyAnswered(question, replies, chat.members)) return false;
  const features = describeQuestion(question, replies, conversation);
  // "How is it November already??"
  if (features.isRhetorical && features.isEmphatic) return false;
  // In banter, a doubtful question is usually a joke, so the threshold approaches even odds.
  const minScore = MIN_SCORE_BY_LANGUAGE[question.sentence.language] / (1 + conversation.banterLevel);
  if (model.score('question', question, features) >= minScore || isOnlyEchoed(replies)) return true;
  return isShortChat(posts) && isPlainlyOpen(features);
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
 * @param {object[]} decisions The chat's decisions, which answer only a question about what to choose.
 */
export function extractQuestions(conversation, decisions) {
  const decisionIndexes = new Set(decisions.flatMap((decision) => decision.sourceRefs));
  const questions = conversation.posts
    .map((post) => findQuestion(post, conversation))
    .filter((question) => question && isOpen(question, conversation, decisionIndexes));
  return groupRepeats(questions).map(buildQuestionItem);
}
