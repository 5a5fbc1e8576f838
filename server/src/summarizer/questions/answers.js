// Tells the cases in which a question is answered beyond doubt.
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { HOUR_MS } from '../text/time.js';
import { sharesKeyword } from '../threads/keywords.js';
import { getDelayMs } from '../threads/posts.js';
import { getAnswerForm, givesReference, isTerse, tellsNews } from './answer-forms.js';
import { BACK_REFERENCES, DETAIL_NOUNS, QUESTION_CUES, QUESTION_TYPES, REPORT_OPENINGS } from './cues.js';
import { measureOverlap } from './overlap.js';
import { addressesAsker, findAnswerCues, saysYesOrNo } from './replies.js';

const MIN_REPORT_OVERLAP = 0.25;
const MIN_ANSWER_OVERLAP = 0.5;
const MIN_RESTATEMENT_OVERLAP = 0.8;
const MAX_GUESS_TOKEN_COUNT = 2;
const MAX_SUGGESTION_DELAY_MS = 2 * HOUR_MS;
const MAX_TERSE_ANSWER_DELAY_MS = 6 * HOUR_MS;

/** Tells whether `post`, which has `overlap` with `question`, answers it beyond doubt, wherever it stands. */
export function isPlainAnswer(question, post, overlap, members) {
  const isByAsker = post.senderIndex === question.post.senderIndex;
  if (overlap >= MIN_RESTATEMENT_OVERLAP && question.keywords.length > 1 && !isByAsker) return true;
  if (overlap >= MIN_REPORT_OVERLAP && matchPhraseAt(post.message.tokens, 0, REPORT_OPENINGS)) return true;
  const isNext = post.index === question.post.index + 1;
  if (isNext && !isByAsker && repeatsSubject(question, post)) return true;
  const isRelated = overlap >= MIN_ANSWER_OVERLAP || addressesAsker(question, post, members);
  return isRelated && getAnswerForm(question, post, members) === 'fitting';
}

/** Tells whether `reply` opens with an option of `question`, or with yes or no if it offers none. */
function opensWithChoice({ post, tokens, cues, type }, reply) {
  if (!cues.alternative) return type === 'polar' && reply.passage === post.passage && saysYesOrNo(reply);
  const opening = reply.message.tokens[0];
  const mayBeOption = !opening.isStopWord || reply.message.terms.length === 0;
  return mayBeOption && tokens.some(({ forms }) => forms.includes(opening.normalized));
}

/** Matches a `reply` of the fitting form that is terse, or else continues the passage of a wh-question. */
function isFittingAnswer(question, reply, members) {
  const { post, type, cues } = question;
  const isContinuation = type !== 'polar' && reply.passage === post.passage && !tellsNews(reply.message);
  if (!isTerse(reply.message) && !isContinuation && !givesReference(question, reply.message)) return false;
  if (cues.alternative && measureOverlap(question, reply) > 0) return true;
  const mayBeNews = reply.message.terms.length > 1 && getDelayMs(post, reply) > MAX_TERSE_ANSWER_DELAY_MS;
  return !mayBeNews && getAnswerForm(question, reply, members) === 'fitting';
}

/** Matches "Siblings are welcome" after "Can we bring siblings?". */
function repeatsSubject({ keywords }, reply) {
  if (!sharesKeyword(keywords, reply.keywords)) return false;
  const subjects = keywords.filter(({ kind }) => kind !== 'verb');
  return subjects.length > 0 && subjects.every((keyword) => reply.keywords.includes(keyword));
}

/** Matches a `reply` on the same subject after which the asker writes again, or which takes up a casual question. */
function isExchange({ post, sign, type, cues }, reply) {
  const { passage } = post;
  if (reply.passage !== passage) return false;
  const nextIndex = reply.index - passage[0].index + 1;
  const askerContinues = nextIndex < passage.length && passage[nextIndex].senderIndex === post.senderIndex;
  const givesAdvice = type === 'open' && !cues.inquiry && hasPhrase(reply.message.tokens, BACK_REFERENCES);
  return (
    (askerContinues || givesAdvice || sign === 'opening' || post.newItemType === 'todo') && !tellsNews(reply.message)
  );
}

/** Matches an offer that makes `question` a to-do of the member who replies. */
function acceptsTask({ post }, { items, message }) {
  return post.items.length > 0 && items.some((item) => item.assignee === message.sender && post.items.includes(item));
}

/** Tells whether the first `reply` to `question` answers it beyond doubt. */
export function isDirectAnswer(question, reply, members) {
  const { tokens } = reply.message;
  if (tokens.length === 0) return false;
  return (
    isExchange(question, reply) ||
    acceptsTask(question, reply) ||
    opensWithChoice(question, reply) ||
    isFittingAnswer(question, reply, members) ||
    repeatsSubject(question, reply) ||
    members.matchNameAt(tokens, tokens.length - 1)?.sender === question.post.message.sender
  );
}

/** Matches "How about a photo album?" and "Flowers?". */
export function isSuggestion({ hasQuestion, message }) {
  if (!hasQuestion) return false;
  const { tokens, terms } = message;
  if (tokens.length > MAX_GUESS_TOKEN_COUNT) return matchPhraseAt(tokens, 0, QUESTION_CUES)?.label === 'suggestion';
  return terms.length > 0 && !matchPhraseAt(tokens, 0, QUESTION_TYPES) && !matchPhraseAt(tokens, 0, DETAIL_NOUNS);
}

export function isAnsweredBySuggestion({ post, asksForChoice, type, cues }, following) {
  if (following.length === 0) return false;
  const next = following[0];
  if (next.senderIndex === post.senderIndex || !isSuggestion(next)) return false;
  if (cues.search || getDelayMs(post, next) > MAX_SUGGESTION_DELAY_MS) return false;
  return cues.alternative || (type !== 'polar' && (asksForChoice || isTerse(next.message)));
}

/** Tells whether the asker's next post withdraws the question, or thanks a member who has just replied. */
export function isClosedByAsker({ post }, { following, firstStatement }) {
  const ownPost = following.find(({ senderIndex }) => senderIndex === post.senderIndex);
  if (!ownPost) return false;
  const cues = findAnswerCues(ownPost);
  return cues.resolution || (cues.thanks && following[0] === firstStatement && following[1] === ownPost);
}
