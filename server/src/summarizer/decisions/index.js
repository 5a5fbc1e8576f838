import { buildItem } from '../text/build-item.js';
import { capitalize, formatTokens, quoteSentences } from '../threads/wording.js';
import { describeStatement, getForm } from './features.js';
import { mergeDecisions } from './merge.js';
import { readPollDecision } from './polls.js';
import { listStatements } from './statements.js';

const MIN_DECISION_SCORE = -0.5;

function readStatementDecision(statement, conversation, statementsByPost) {
  const { sentence, content, cues } = statement;
  if (content.length === 0) return null;
  const keywords = [...new Set(content.map(conversation.getKeyword))].filter(Boolean);
  const features = describeStatement(statement, keywords, conversation, statementsByPost);
  if (conversation.model.score('decision', statement, features) < MIN_DECISION_SCORE) return null;
  return {
    form: getForm(statement),
    message: sentence.message,
    subject: null,
    outcome: formatTokens(content),
    keywords,
    detail: quoteSentences([sentence], conversation.chat.members),
    sources: [sentence],
    poll: null,
    change: ['reversal', 'replacement'].find((label) => cues.has(label)),
  };
}

export function extractDecisions(conversation) {
  const statementsByPost = new Map(conversation.posts.map((post) => [post, listStatements(post.message)]));
  const candidates = conversation.posts.flatMap((post) => [
    readPollDecision(post.message, conversation),
    ...statementsByPost.get(post).map((statement) => readStatementDecision(statement, conversation, statementsByPost)),
  ]);
  return mergeDecisions(candidates.filter(Boolean), conversation).map(({ subject, outcome, detail, sources, poll }) =>
    buildItem({
      type: 'decision',
      title: capitalize(subject ? `${subject}: ${outcome}` : outcome),
      detail,
      sources,
      poll,
    }),
  );
}
