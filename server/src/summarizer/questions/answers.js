// Tells the cases in which a question is answered beyond doubt.
import { hasPhrase, matchPhraseAt } from '../text/phrases.js';
import { HOUR_MS } from '../text/time.js';
import { getDelayMs } from '../threads/posts.js';
import { getAnswerForm, givesReference, isTerse, tellsNews } from './answer-forms.js';
import { BACK_REFERENCES, DETAIL_NOUNS, QUESTION_CUES, QUESTION_TYPES, REPORT_OPENINGS } from './cues.js';
import { addressesAsker, findAnswerCues, measureOverlap, saysYesOrNo } from './replies.js';

const MIN_REPORT_OVERLAP = 0.25;
const MIN_ANSWER_OVERLAP = 0.5;
const MIN_RESTATEMENT_OVERLAP = 0.8;
const MAX_GUESS_TOKEN_COUNT = 2;
const MAX_SUGGESTION_DELAY_MS = 2 * HOUR_MS;
const MAX_TERSE_ANSWER_DELAY_MS = 6 * HOUR_MS;

/** Tells whether `post` answers `question` beyond doubt, wherever it stands. */
export function isPlainAnswer(question, post, members) {
  const overlap = measureOverlap(question, post);
  const isByAsker = post.message.sender === question.post.message.sender;
  if (overlap >= MIN_RESTATEMENT_OVERLAP && question.keywords.length > 1 && !isByAsker) return true;
  if (overlap >= MIN_REPORT_OVERLAP && matchPhraseAt(post.message.tokens, 0, REPORT_OPENINGS)) return true;
  const isNext = post.message.index === question.post.message.index + 1;
  if (isNext && !isByAsker && repeatsSubject(question, post)) return true;
  const isRelated = overlap >= MIN_ANSWER_OVERLAP || addressesAsker(question, post, members);
  return isRelated && getAnswerForm(question, post, members) === 'fitting';
}

/** Tells whether `reply` opens with an option of `question`, or with yes or no if it offers none. */
function opensWithChoice({ post, tokens, cues, type }, reply) {
  if (!cues.has('alternative')) return type === 'polar' && reply.passage === post.passage && saysYesOrNo(reply);
  const [opening] = reply.message.tokens;
  const mayBeOption = !opening.isStopWord || reply.message.terms.length === 0;
  return mayBeOption && tokens.some(({ forms }) => forms.includes(opening.normalized));
}

/** Matches a `reply` of the fitting form that is terse, or else continues the passage of a wh-question. */
function isFittingAnswer(question, reply, members) {
  const { post, type, cues } = question;
  const isContinuation = type !== 'polar' && reply.passage === post.passage && !tellsNews(reply.message);
  if (!isTerse(reply.message) && !isContinuation && !givesReference(question, reply.message)) return false;
  if (cues.has('alternative') && measureOverlap(question, reply) > 0) return true;
  const mayBeNews = reply.message.terms.length > 1 && getDelayMs(post, reply) > MAX_TERSE_ANSWER_DELAY_MS;
  return !mayBeNews && getAnswerForm(question, reply, members) === 'fitting';
}

/** Matches "Siblings are welcome" after "Can we bring siblings?". */
function repeatsSubject({ keywords }, reply) {
  const isSubject = ({ kind }) => kind !== 'verb';
  return (
    keywords.some(isSubject) && keywords.every((keyword) => !isSubject(keyword) || reply.keywords.includes(keyword))
  );
}

/** Matches a `reply` on the same subject after which the asker writes again, or which takes up a casual question. */
function isExchange({ post, sign, type, cues }, reply) {
  const { passage, message } = post;
  if (reply.passage !== passage || tellsNews(reply.message)) return false;
  const askerContinues = passage[passage.indexOf(reply) + 1]?.message.sender === message.sender;
  const givesAdvice = type === 'open' && !cues.has('inquiry') && hasPhrase(reply.message.tokens, BACK_REFERENCES);
  return askerContinues || givesAdvice || sign === 'opening' || post.newItemType === 'todo';
}

/** Matches an offer that makes `question` a to-do of the member who replies. */
function acceptsTask({ post }, { keywords, message }) {
  return keywords.some((keyword) => keyword.item?.assignee === message.sender && post.keywords.includes(keyword));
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
export function isSuggestion({ hasQuestion, message: { tokens, terms } }) {
  if (!hasQuestion) return false;
  if (tokens.length > MAX_GUESS_TOKEN_COUNT) return matchPhraseAt(tokens, 0, QUESTION_CUES)?.label === 'suggestion';
  return terms.length > 0 && !matchPhraseAt(tokens, 0, QUESTION_TYPES) && !matchPhraseAt(tokens, 0, DETAIL_NOUNS);
}

function isAnsweredBySuggestion({ post, asksForChoice, type, cues }, [next]) {
  if (!next || next.message.sender === post.message.sender || !isSuggestion(next)) return false;
  if (cues.has('search') || getDelayMs(post, next) > MAX_SUGGESTION_DELAY_MS) return false;
  return cues.has('alternative') || (type !== 'polar' && (asksForChoice || isTerse(next.message)));
}

/** Tells whether the asker's next post withdraws the question, or thanks a member who has just replied. */
function isClosedByAsker({ post }, { following, statements }) {
  const ownPost = following.find(({ message }) => message.sender === post.message.sender);
  if (!ownPost) return false;
  const cues = findAnswerCues(ownPost);
  return cues.has('resolution') || (cues.has('thanks') && following[0] === statements[0] && following[1] === ownPost);
}

/** Tells the cases that need no model: a terse or restating answer, a suggestion, or "never mind" from the asker. */
export function isPlainlyAnswered(question, replies, members) {
  const { following, statements, direct } = replies;
  return (
    (direct.length > 0 && isDirectAnswer(question, direct[0], members)) ||
    isClosedByAsker(question, replies) ||
    isAnsweredBySuggestion(question, following) ||
    statements.some((post) => isPlainAnswer(question, post, members))
  );
}
