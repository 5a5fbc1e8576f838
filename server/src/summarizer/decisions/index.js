import { buildItem } from '../text/build-item.js';
import { flatMapArray } from '../text/collections.js';
import { hasPhrase } from '../text/phrases.js';
import { balancePairedMarks } from '../threads/paired-marks.js';
import { isShortChat } from '../threads/posts.js';
import { findCandidates } from './candidates.js';
import { isAside, statesAmount } from './content.js';
import { OBJECT_PRONOUNS } from './cues.js';
import { extendDiscussion, findDiscussion, isAgreement } from './discussion.js';
import { describeDeliberation, describeReception, describeWording } from './features.js';
import { mergeDecisions } from './merge.js';
import { readPollDecision, writePollDecision } from './polls.js';
import { hasEvidence, isExplicitDecision, isLikelyDecision, isPrivateDecision } from './rules.js';
import { findSubject } from './subject.js';
import { isBareOption, isVague } from './vagueness.js';
import { writeDecision } from './wording.js';

const MIN_DECISION_SCORE = -0.5;
/** Bounds the work per chat. Beyond it, only the latest candidate statements and polls are read. */
const MAX_CANDIDATE_COUNT = 5000;
const SCHEDULING_FORMS = ['conclusion', 'outcome', 'consultation', 'closure'];

/** Tells whether a statement that is no decision on its own can still replace an earlier one. */
function mayOverride({ cues, sentence }) {
  if (cues.has('personal') || sentence.isQuestion) return false;
  return cues.has('reversal') || (cues.has('replacement') && (cues.has('outcome') || cues.has('resolution')));
}

function findStatementSubject(statement, discussion, conversation) {
  const subject = findSubject(statement.content, discussion, conversation);
  if (subject || !isBareOption(statement)) return subject;
  return findSubject(statement.content, extendDiscussion(discussion, conversation.posts), conversation);
}

/** @returns {import('./merge.js').Decision | null} */
function readStatementDecision(statement, post, conversation, candidates) {
  const { posts, model } = conversation;
  const { sentence, content, cues } = statement;
  if (content.length === 0 || isAside(content)) return null;
  const keywords = conversation.listKeywords(content);
  const discussion = findDiscussion(post, posts);
  const wording = describeWording(statement, keywords, post);
  const { form, hasSeveralCues, hasNoKeyword } = wording;
  // "So Friday at 4 in the park" belongs to an event.
  if (SCHEDULING_FORMS.includes(form) && wording.isEventDate) return null;
  // "Great, everyone pay by Tuesday" belongs to a to-do.
  if (form === 'conclusion' && wording.hasDate && post.newItemType === 'todo') return null;
  const features = {
    banterLevel: conversation.banterLevel,
    wording,
    deliberation: describeDeliberation(statement, keywords, discussion, candidates.offers),
    reception: describeReception(form, keywords, discussion, candidates.statementsByPost),
  };
  if (isPrivateDecision(statement, discussion, features)) return null;
  const isDecision =
    (model.score('decision', statement, features) >= MIN_DECISION_SCORE && hasEvidence(features)) ||
    isExplicitDecision(features) ||
    (isShortChat(posts) && isLikelyDecision(statement, features));
  if (!isDecision && !mayOverride(statement)) return null;

  const hasPronoun =
    keywords.length <= 1 && !wording.hasNoun && hasPhrase(content, OBJECT_PRONOUNS) && !statesAmount(content);
  const subject =
    isVague(statement, keywords) || form === 'proposal'
      ? findStatementSubject(statement, discussion, conversation)
      : null;
  const agreement = form === 'proposal' ? discussion.replies.find(isAgreement) : null;
  const isBareReversal = form === 'reversal' && !hasSeveralCues && !features.deliberation.repeatsOfferedChoice;
  return {
    form,
    discussion,
    statement,
    keywords,
    subject,
    sources: agreement ? [sentence, agreement.message] : [sentence],
    isTentative: !isDecision || isBareReversal || ((hasNoKeyword || hasPronoun) && !subject),
    change: ['reversal', 'replacement'].find((label) => cues.has(label)),
  };
}

/**
 * Returns the choices that the group settled by agreement, by a poll or by an announcement, each in its final state.
 * @param {import('../threads/index.js').Conversation} conversation
 */
export function extractDecisions(conversation) {
  const candidates = findCandidates(conversation);
  const entries = flatMapArray([...candidates.statementsByPost], ([post, statements]) =>
    post.message.kind === 'poll' ? [{ post }] : statements.map((statement) => ({ post, statement })),
  );
  const decisions = entries
    .slice(-MAX_CANDIDATE_COUNT)
    .map(({ post, statement }) =>
      statement
        ? readStatementDecision(statement, post, conversation, candidates)
        : readPollDecision(post, conversation),
    );
  return mergeDecisions(decisions.filter(Boolean)).map((decision) => {
    const fields = decision.statement ? writeDecision(decision, conversation) : writePollDecision(decision);
    return buildItem({ type: 'decision', poll: null, ...fields, title: balancePairedMarks(fields.title) });
  });
}
