import { buildItem } from '../text/build-item.js';
import { hasPhrase } from '../text/phrases.js';
import { balancePairedMarks } from '../threads/paired-marks.js';
import { isShortChat } from '../threads/posts.js';
import { repeatsCancellation } from './cancellations.js';
import { findCandidates } from './candidates.js';
import { isAside, statesAmount } from './content.js';
import { OBJECT_PRONOUNS } from './cues.js';
import { findDiscussion, isAgreement } from './discussion.js';
import { describeDeliberation, describeReception, describeWording, listResponses } from './features.js';
import { mergeDecisions } from './merge.js';
import { readPollDecision, writePollDecision } from './polls.js';
import { hasEvidence, isExplicitDecision, isLikelyDecision, isPrivateDecision } from './rules.js';
import { findSubject } from './subject.js';
import { isBareOption, isVague } from './vagueness.js';
import { writeDecision } from './wording.js';

const MIN_DECISION_SCORE = -0.5;
/** Bounds the work per chat. Beyond it, only the latest candidate statements and polls are read. */
const MAX_CANDIDATE_COUNT = 5000;
/** A round of votes can be longer than other discussions. */
const MAX_VOTING_DISTANCE = 20;
const CHANGE_CUES = ['reversal', 'replacement'];
const SCHEDULING_FORMS = ['conclusion', 'outcome', 'consultation', 'closure'];

/** Tells whether a statement that is no decision on its own can still replace an earlier one. */
function mayOverride({ cues, sentence }) {
  if (cues.personal || sentence.isQuestion) return false;
  return cues.reversal || (cues.replacement && (cues.outcome || cues.resolution));
}

function findBareOptionSubject({ content }, discussion, conversation) {
  return (
    findSubject(content, discussion, conversation) ??
    findSubject(content, findDiscussion(discussion.post, conversation.posts, MAX_VOTING_DISTANCE), conversation)
  );
}

/** @returns {import('./merge.js').Decision | null} */
function readStatementDecision(statement, post, conversation, candidates) {
  const { posts, model } = conversation;
  const { sentence, content, cues } = statement;
  if (content.length === 0 || isAside(content)) return null;
  const keywords = conversation.listKeywords(content);
  const wording = describeWording(statement, keywords, post);
  const { form, hasSeveralCues, hasNoKeyword } = wording;
  // "So Friday at 4 in the park" belongs to an event.
  if (SCHEDULING_FORMS.includes(form) && wording.isEventDate) return null;
  // "Great, everyone pay by Tuesday" belongs to a to-do.
  if (form === 'conclusion' && wording.hasDate && post.newItemType === 'todo') return null;
  const discussion = findDiscussion(post, posts);
  const responses = listResponses(post, posts);
  const features = {
    banterLevel: conversation.banterLevel,
    wording,
    deliberation: describeDeliberation(statement, keywords, discussion, candidates.offerFlags),
    reception: describeReception(form, keywords, post, responses, candidates.statementsByIndex),
  };
  if (isPrivateDecision(statement, responses, features)) return null;
  const isDecision =
    (model.score('decision', statement, features) >= MIN_DECISION_SCORE && hasEvidence(features)) ||
    isExplicitDecision(features) ||
    (isShortChat(posts) && isLikelyDecision(statement, features));
  if (!isDecision && !mayOverride(statement)) return null;

  const hasPronoun =
    keywords.length <= 1 && !wording.hasNoun && hasPhrase(content, OBJECT_PRONOUNS) && !statesAmount(content);
  const isOption = isBareOption(statement);
  const lacksSubject = isOption || isVague(statement, keywords);
  let subject = null;
  if (isOption) subject = findBareOptionSubject(statement, discussion, conversation);
  else if (lacksSubject || form === 'proposal') subject = findSubject(content, discussion, conversation);
  const isAcceptance = (response) => response.senderIndex !== post.senderIndex && isAgreement(response);
  const agreement = form === 'proposal' ? responses.find(isAcceptance) : null;
  const isBareReversal = form === 'reversal' && !hasSeveralCues && !features.deliberation.repeatsOfferedChoice;
  return {
    form,
    discussion,
    statement,
    keywords,
    subject,
    sources: agreement ? [sentence, agreement.message] : [sentence],
    isTentative: !isDecision || isBareReversal || ((hasNoKeyword || hasPronoun) && !subject),
    change: CHANGE_CUES.find((label) => cues[label]) ?? null,
    isBareOption: isOption,
    isVague: lacksSubject,
  };
}

function buildDecisionItem(decision, conversation) {
  const fields = decision.statement ? writeDecision(decision, conversation) : writePollDecision(decision);
  const { title, detail, sources, poll = null } = fields;
  return buildItem({ type: 'decision', title: balancePairedMarks(title), detail, sources, poll });
}

/**
 * Returns the choices that the group settled by agreement, by a poll or by an announcement, each in its final state.
 * @param {import('../threads/index.js').Conversation} conversation
 */
export function extractDecisions(conversation) {
  const candidates = findCandidates(conversation);
  const decisions = candidates.entries
    .slice(-MAX_CANDIDATE_COUNT)
    .map(({ post, statement }) =>
      statement
        ? readStatementDecision(statement, post, conversation, candidates)
        : readPollDecision(post, conversation),
    );
  return mergeDecisions(decisions.filter(Boolean))
    .filter((decision) => !repeatsCancellation(decision))
    .map((decision) => buildDecisionItem(decision, conversation));
}
