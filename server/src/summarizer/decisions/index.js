import { buildItem } from '../text/build-item.js';
import { flatMapArray, mapArray } from '../text/collections.js';
import { matchPhraseAt } from '../text/phrases.js';
import { isShortChat } from '../threads/posts.js';
import { capitalize } from '../threads/wording.js';
import { statesAmount } from './content.js';
import { SUBSTITUTION_ENDINGS } from './cues.js';
import { findDiscussion, isAgreement } from './discussion.js';
import { describeDiscussion, describeWording, isExplicitDecision, isLikelyDecision } from './features.js';
import { mergeDecisions } from './merge.js';
import { readPollDecision } from './polls.js';
import { listStatements } from './statements.js';
import { writeDecision } from './wording.js';

const MIN_DECISION_SCORE = -0.5;

/** @returns {import('./merge.js').Decision | null} */
function readStatementDecision(statement, conversation, statementsByIndex) {
  const { sentence, content, cues } = statement;
  const keywords = conversation.listKeywords(content);
  // Without a cue, a keyword or an amount, "ok, see you at 5" is only an acknowledgement.
  if (content.length === 0 || (keywords.length === 0 && cues.size === 0 && !statesAmount(content))) return null;
  const discussion = findDiscussion(sentence.message, conversation);
  const wording = describeWording(statement, keywords);
  const features = { wording, discussion: describeDiscussion(statement, keywords, discussion, statementsByIndex) };
  const score = conversation.model.score('decision', statement, features);
  const isDecision =
    score >= MIN_DECISION_SCORE ||
    isExplicitDecision(features) ||
    (isShortChat(conversation.posts) && isLikelyDecision(features, statement, discussion.post));
  const mayOverride = cues.has('reversal') || (cues.has('replacement') && cues.has('outcome') && !sentence.isQuestion);
  if (!isDecision && (!mayOverride || cues.has('personal'))) return null;

  const { form, hasSeveralCues } = wording;
  const { title, detail } = writeDecision(statement, keywords, discussion, conversation);
  const agreement = form === 'proposal' ? discussion.replies.find(isAgreement) : null;
  return {
    form,
    message: sentence.message,
    title,
    detail,
    keywords,
    sources: agreement ? [sentence, agreement.message] : [sentence],
    poll: null,
    amountUnit: keywords.length === 0 && statesAmount(content) ? content.findLast((token) => token.term).term : null,
    isTentative: !isDecision || (form === 'reversal' && !hasSeveralCues),
    replacesPrevious: content.length > 1 && matchPhraseAt(content, content.length - 1, SUBSTITUTION_ENDINGS) !== null,
    change: ['reversal', 'replacement'].find((label) => cues.has(label)),
  };
}

/**
 * Returns the choices that the group settled by agreement, by a poll or by an announcement, each in its final state.
 * @param {import('../threads/index.js').Conversation} conversation
 */
export function extractDecisions(conversation) {
  const { messages } = conversation.chat;
  const statementsByIndex = mapArray(messages, listStatements);
  const readDecision = (statement) => readStatementDecision(statement, conversation, statementsByIndex);
  const candidates = flatMapArray(messages, (message) =>
    message.kind === 'poll'
      ? [readPollDecision(message, conversation)]
      : mapArray(statementsByIndex[message.index], readDecision),
  );
  return mergeDecisions(candidates.filter(Boolean), conversation).map(({ title, detail, sources, poll }) =>
    buildItem({ type: 'decision', title: capitalize(title), detail, sources, poll }),
  );
}
