import { isAmountAt } from '../acts/action.js';
import { listPrecedingMessages } from './context.js';
import { EVIDENCE_WEIGHTS } from './evidence-weights.js';
import { sumWeights } from './similarity.js';

const TENTATIVE_FORMS = [
  'imperative',
  'tersePlan',
  'jointPlan',
  'memberPlan',
  'groupPlan',
  'instruction',
  'deadline',
  'plan',
  'pluralImperative',
];
const REACTION_MESSAGE_COUNT = 3;

/** Tells whether `todo` has enough support so far to attract replies that could belong to another. */
export function isPlausible(todo) {
  return (
    !TENTATIVE_FORMS.includes(todo.act.form) ||
    todo.dueDate !== null ||
    todo.history.has('agreed') ||
    todo.history.has('volunteered')
  );
}

/** Returns the named features that tell a real task from advice, a joke or a private plan. */
export function listEvidence({ chat, turns }, todo, dueAt) {
  const { act, turn } = todo;
  const { action } = act;
  const { message } = turn;
  const reactions = turns
    .slice(message.index + 1, message.index + 1 + REACTION_MESSAGE_COUNT)
    .filter((next) => next.message.sender !== message.sender);
  const preceding = listPrecedingMessages(chat, message).map(({ index }) => turns[index]);
  const audience = todo.isForEveryone ? 'everyone' : todo.assignee ? 'member' : 'nobody';
  const features = {
    bias: true,
    [`verb.${action.category}`]: true,
    [`${act.type}.${audience}`]: true,
    isDone: todo.status === 'done',
    hasDeadline: Boolean(todo.dueDate?.isDeadline),
    hasStatedDate: todo.dueDate !== null,
    isDueLater: dueAt !== null && dueAt.slice(0, 10) > message.sentAt.slice(0, 10),
    hasAmount: action.tokens.some((_, index) => isAmountAt(action.tokens, index)),
    hasNumber: action.tokens.some((token) => token.kind === 'number' && !token.date),
    hasNoObject: todo.actions.every((other) => other.isAnaphoric),
    hasNoSubject: todo.actions.every((other) => other.terms.length === 0) && !todo.antecedent,
    hasLongObject: action.terms.length >= 2,
    isHypothetical: act.isHypothetical,
    isAdvice: act.modals.includes('advice'),
    isImmediate: turn.markers.has('immediate'),
    isJoke: turn.markers.has('joke'),
    isAdvert: turn.markers.has('advert'),
    isPayment: turn.markers.has('payment'),
    isLongMessage: message.tokens.length > 15,
    isShortMessage: message.tokens.length < 7,
    opensConversation: preceding.length === 0 || message.timeMs - preceding[0].message.timeMs > 3600e3,
    isThanked: reactions.some((next) => next.markers.has('thanks')),
    isLaughedAt: reactions.some((next) => next.markers.has('joke')),
    followsAdviceRequest: preceding.some((earlier) => earlier.markers.has('adviceRequest')),
    followsJoke: preceding.slice(0, 2).some((earlier) => earlier.markers.has('joke')),
    subjectRecurs: action.terms.some(
      (term) =>
        chat.termIndex.getWeight(term) > 3 &&
        chat.termIndex
          .findMessages(term, message.index + 1, message.index + 100)
          .some(
            (later) =>
              later.timeMs - message.timeMs > 6 * 3600e3 &&
              (later.sender === message.sender || later.sender === todo.assignee),
          ),
    ),
  };
  for (const form of todo.forms) features[`form.${form}`] = true;
  for (const step of todo.history) features[`history.${step}`] = true;
  return features;
}

export function isRealTask(evidence) {
  return sumWeights(EVIDENCE_WEIGHTS, evidence) > 0;
}
