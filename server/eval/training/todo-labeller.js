// Derives the right answer to each decision of the to-do model from the labelled to-dos of a chat.
// An answer is true, false, or null where the labels do not settle it.
import { getDate } from '../../src/summarizer/dates/wall-clock.js';
import { findBest } from '../../src/summarizer/text/collections.js';
import { isSameLine } from '../../src/summarizer/text/spans.js';

const isSource = (label, message) => label.sourceRefs.includes(message.index);
const isRelated = (label, message) => label.relatedRefs.includes(message.index);
const isAbout = (label, message) => isSource(label, message) || isRelated(label, message);
const hasKeyword = (label, text) => label.keywords.some((keyword) => text.toLowerCase().includes(keyword));
const joinTokens = (tokens) => tokens.map((token) => token.text + token.separator).join('');
const isTerse = (act) => ['tersePlan', 'jointPlan', 'deadline', 'allocation'].includes(act.form);

function fitsAssignee(label, act) {
  if (act.type === 'commitment') return label.assignee.includes(act.turn.message.sender);
  if (act.addressee) return label.assignee.includes(act.addressee);
  return act.type === 'volunteerCall' ? !label.assignedToAll : label.assignedToAll || !act.isForEveryone;
}

/** Returns how well `act` states the labelled to-do, or 0 if it does not. Labels cite messages, not clauses. */
function measureFit(label, act) {
  const { clause } = act.action;
  const { message } = clause;
  if (!isAbout(label, message)) return 0;
  const isFirstSource = message.index === Math.min(...label.sourceRefs);
  const isNamedInSentence = hasKeyword(label, clause.sentence.text);
  const isPossibleReply =
    !isTerse(act) && (act.type === 'commitment' ? !label.assignedToAll : !label.assignee.includes(message.sender));
  if (!isNamedInSentence && !isFirstSource && !isPossibleReply) return 0;
  if (act.type === 'commitment' && label.assignedToAll && isFirstSource) return 0;
  const signs = [
    isSource(label, message),
    isNamedInSentence,
    hasKeyword(label, clause.text),
    fitsAssignee(label, act),
    !isTerse(act),
  ];
  return signs.filter(Boolean).length;
}

/** Returns the act of `turn` that best states the labelled to-do. */
const findMainAct = (label, turn) => findBest([...turn.acts, ...turn.listEntries], (act) => measureFit(label, act), 2);

/** Returns `{ [decision]: (subject, option) => answer }` for the `labels` of one chat. */
export function createTodoLabeller(labels) {
  const labelsByAct = new Map();

  /** An act belongs to a label if it is the main act for it in its message, or elaborates on that in the same line. */
  function findActLabel(act) {
    if (!labelsByAct.has(act)) {
      const isInMainLine = (label) =>
        measureFit(label, act) >= 2 && isSameLine(findMainAct(label, act.turn).action.clause, act.action.clause);
      labelsByAct.set(
        act,
        findBest(labels.filter(isInMainLine), (label) => measureFit(label, act), 2),
      );
    }
    return labelsByAct.get(act);
  }
  const findTodoLabel = (todo) => findActLabel(todo.acts[0]);

  function isStatement(act) {
    const label = findActLabel(act);
    if (!label) return false;
    if (label.optional || !isSource(label, act.turn.message)) return null;
    const isMain = measureFit(label, act) === measureFit(label, findMainAct(label, act.turn));
    if (isTerse(act) && (!isMain || act.turn.message.index > label.sourceRefs[0] + 10)) return false;
    return isMain && (fitsAssignee(label, act) || act.type !== 'commitment') ? true : null;
  }

  function isSameTask(act, todo) {
    const label = findActLabel(act);
    return label !== null && todo.acts.some((other) => findActLabel(other) === label);
  }

  function isFollowUp({ todo, turn }) {
    const label = findTodoLabel(todo);
    if (!label) return false;
    return isRelated(label, turn.message) ? null : isSource(label, turn.message);
  }

  function isVolunteering({ message, markers }, todo) {
    const label = findTodoLabel(todo);
    if (!label || label.assignedToAll || !isAbout(label, message)) return false;
    return label.assignee.includes(message.sender) || markers.acceptance;
  }

  /** Of several to-dos for one label, only the one that cites most of its sources is right. */
  function isBestMatch(todo, rivals) {
    const label = todo.acts.map(findActLabel).find(Boolean);
    if (!label) return false;
    const countSources = ({ sources }) =>
      new Set(sources.map(({ message }) => message).filter((message) => isSource(label, message))).size;
    const matches = [todo, ...rivals].filter((other) => other.acts.map(findActLabel).find(Boolean) === label);
    return label.optional
      ? null
      : todo === findBest(matches, (other) => countSources(other) + other.score / 4, -Infinity);
  }

  /** Wraps a test that only a labelled to-do can answer. */
  const withLabel =
    (test) =>
    (subject, option, rivals = []) => {
      const todo = subject.todo ?? subject;
      const label = findTodoLabel(todo);
      return label && isBestMatch(todo, rivals) !== false ? test(label, subject, option) : null;
    };

  return {
    act: isStatement,
    commitment: isSameTask,
    restatement: isSameTask,
    progress: isFollowUp,
    reminder: ({ turn }, todo) => isFollowUp({ todo, turn }),
    reschedule(turn, todo) {
      const label = findTodoLabel(todo);
      return (
        Boolean(label?.dueAt) &&
        isAbout(label, turn.message) &&
        turn.dueDates.some((date) => getDate(date.value) === getDate(label.dueAt))
      );
    },
    acceptance: isVolunteering,
    completion: withLabel((label, { turn }) => label.done && turn.message.index >= Math.max(...label.sourceRefs) - 1),
    antecedent: withLabel((label, todo, { phrase }) => hasKeyword(label, joinTokens(phrase.tokens))),
    wording: withLabel(
      (label, todo, { action }) =>
        hasKeyword(label, `${action.lemma} ${joinTokens(action.tokens)}`) && !action.isAnaphoric,
    ),
    dueDate: withLabel((label, todo, option) => Boolean(label.dueAt?.startsWith(option.day))),
    audience: withLabel((label) => label.assignedToAll),
    todo: (todo, option, rivals = []) => isBestMatch(todo, rivals),
  };
}
