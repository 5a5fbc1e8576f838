import { buildItem } from '../text/build-item.js';
import { capitalize } from '../threads/wording.js';
import { findDiscussion, isAgreement } from './discussion.js';
import { describeDiscussion, describeWording, isExplicitDecision } from './features.js';
import { mergeDecisions } from './merge.js';
import { readPollDecision } from './polls.js';
import { getForm, listStatements } from './statements.js';
import { writeDecision } from './wording.js';

const MIN_DECISION_SCORE = -0.5;

/** @returns {import('./merge.js').Decision | null} */
function readStatementDecision(statement, conversation, statementsByPost) {
  const { sentence, content, cues } = statement;
  if (content.length === 0) return null;
  const keywords = conversation.listKeywords(content);
  const discussion = findDiscussion(sentence.message, conversation);
  const features = {
    ...describeWording(statement, keywords),
    ...describeDiscussion(statement, keywords, discussion, statementsByPost),
  };
  const score = conversation.model.score('decision', statement, features);
  const isDecision = score >= MIN_DECISION_SCORE || isExplicitDecision(features);
  if (!isDecision && (!cues.has('reversal') || cues.has('personal'))) return null;

  const { title, detail } = writeDecision(statement, keywords, discussion, conversation);
  const form = getForm(statement);
  const agreement = form === 'proposal' ? discussion.replies.find(isAgreement) : null;
  return {
    form,
    message: sentence.message,
    title,
    detail,
    keywords,
    sources: agreement ? [sentence, agreement.message] : [sentence],
    poll: null,
    isTentative: !isDecision || (form === 'reversal' && !features.hasSeveralCues),
    change: ['reversal', 'replacement'].find((label) => cues.has(label)),
  };
}

/**
 * Returns the choices that the group settled by agreement, by a poll or by an announcement, each in its final state.
 * @param {import('../threads/index.js').Conversation} conversation
 */
export function extractDecisions(conversation) {
  const statementsByPost = new Map(conversation.posts.map((post) => [post, listStatements(post.message)]));
  const candidates = conversation.posts.flatMap((post) => {
    if (post.message.kind === 'poll') return readPollDecision(post.message, conversation);
    return statementsByPost
      .get(post)
      .map((statement) => readStatementDecision(statement, conversation, statementsByPost));
  });
  return mergeDecisions(candidates.filter(Boolean), conversation).map(({ title, detail, sources, poll }) =>
    buildItem({ type: 'decision', title: capitalize(title), detail, sources, poll }),
  );
}
