import { matchPhraseAt } from '../text/phrases.js';
import { ANSWER_OPENINGS, QUESTION_CUES } from './cues.js';
import { findAnswerCues, measureOverlap, saysYesOrNo } from './replies.js';

const MIN_ANSWER_OVERLAP = 0.5;
const MIN_RESTATEMENT_OVERLAP = 0.8;
const MAX_TERSE_TOKEN_COUNT = 4;
const HEBREW_LOCATIVE_PREFIX = 'ב';

export const isTerse = ({ message }) => message.tokens.length <= MAX_TERSE_TOKEN_COUNT;

// Each is ({ post, opening, start, cues }) → boolean. `start` is the index of the first word after any name.
const FIT_TESTS_BY_TYPE = {
  polar: ({ post, opening, cues }) => (opening === 'person' && !cues.has('alternative')) || saysYesOrNo(post),
  open: ({ opening }) => opening === 'person' || opening === 'polar',
  place: ({ post: { message }, start }) =>
    message.kind === 'location' || message.tokens[start]?.normalized.startsWith(HEBREW_LOCATIVE_PREFIX),
  amount: ({ post: { message } }) => message.tokens.some((token) => token.kind === 'number'),
  time: ({ post: { message } }) => message.tokens.some((token) => token.kind === 'number' || token.date),
};

/** Returns how `post` opens: 'fitting' if as `question` requires, such as with a time for "when". */
export function getAnswerForm({ type, cues }, post, members) {
  const { message } = post;
  if (message.tokens.length === 0) return 'other';
  const start = members.matchNameAt(message.tokens, 0)?.end ?? 0;
  const opening = matchPhraseAt(message.tokens, start, ANSWER_OPENINGS)?.label;
  if (opening === type || FIT_TESTS_BY_TYPE[type]?.({ post, opening, start, cues })) return 'fitting';
  return opening ? 'responsive' : 'other';
}

/** Tells whether `post` answers `question` beyond doubt, wherever it stands. */
function isPlainAnswer(question, post, members) {
  const { sender, tokens } = post.message;
  const asker = question.post.message.sender;
  const overlap = measureOverlap(question, post);
  if (overlap >= MIN_RESTATEMENT_OVERLAP && question.keywords.length > 1 && sender !== asker) return true;
  const isRelated =
    overlap >= MIN_ANSWER_OVERLAP || (tokens.length > 0 && members.matchNameAt(tokens, 0)?.sender === asker);
  return isRelated && getAnswerForm(question, post, members) === 'fitting';
}

/** Tells whether `reply` opens with an option of `question`, or with yes or no if it offers none. */
function opensWithChoice({ post, tokens, cues, type }, reply) {
  if (!cues.has('alternative')) return type === 'polar' && reply.passage === post.passage && saysYesOrNo(reply);
  const [opening] = reply.message.tokens;
  const mayBeOption = !opening.isStopWord || reply.message.tokens.length === 1;
  return mayBeOption && tokens.some(({ forms }) => forms.includes(opening.normalized));
}

const namesOption = (question, reply) => question.cues.has('alternative') && measureOverlap(question, reply) > 0;

/** Matches a first `reply` that is terse and fits, opens with a choice, or ends with the asker's name. */
function isDirectAnswer(question, reply, members) {
  const { tokens } = reply.message;
  if (tokens.length === 0) return false;
  return (
    (isTerse(reply) && (getAnswerForm(question, reply, members) === 'fitting' || namesOption(question, reply))) ||
    opensWithChoice(question, reply) ||
    members.matchNameAt(tokens, tokens.length - 1)?.sender === question.post.message.sender
  );
}

/** Matches "How about a photo album?" after "What should we get?". */
function isAnsweredBySuggestion({ post, asksForChoice, type, cues }, [next]) {
  const asksForOption = cues.has('alternative') || (asksForChoice && type !== 'polar');
  if (!asksForOption || next?.passage !== post.passage) return false;
  return matchPhraseAt(next.message.tokens, 0, QUESTION_CUES)?.label === 'suggestion';
}

/** Tells the cases that need no model: a terse or restating answer, a suggestion, or "never mind" from the asker. */
export function isPlainlyAnswered(question, { following, statements, direct: [first], late }, members) {
  if (first && isDirectAnswer(question, first, members)) return true;
  const ownPost = following.find(({ message }) => message.sender === question.post.message.sender);
  if (ownPost && findAnswerCues(ownPost).has('resolution')) return true;
  const isAnswer = (post) => isPlainAnswer(question, post, members);
  return isAnsweredBySuggestion(question, following) || statements.some(isAnswer) || late.some(isAnswer);
}

/** Tells whether the only reaction is "following" or the like, which shows that the question is real. */
export function isOnlyEchoed({ following: [next], direct }) {
  return direct.length === 0 && Boolean(next) && findAnswerCues(next).has('echo');
}
