// Derives the right answer to each decision of the to-do model from the labelled to-dos of a chat.
// An answer is true, false, or null where the labels do not settle it.

const isSource = (label, message) => label.sourceRefs.includes(message.index);
const isRelated = (label, message) => label.relatedRefs.includes(message.index);
const hasKeyword = (label, text) => label.keywords.some((keyword) => text.toLowerCase().includes(keyword));
const joinTokens = (tokens) => tokens.map((token) => token.text + token.separator).join('');

function fitsAssignee(label, act) {
  if (act.type === 'commitment') return label.assignee.includes(act.turn.message.sender);
  if (act.addressee) return label.assignee.includes(act.addressee);
  return act.type === 'volunteerCall' ? !label.assignedToAll : label.assignedToAll || !act.isForEveryone;
}

/** Returns how well `act` states the labelled to-do: 0 if its message is not about it, up to 5. */
function measureFit(label, act) {
  const { clause } = act.action;
  if (!isSource(label, clause.message) && !isRelated(label, clause.message)) return 0;
  const signs = [
    isSource(label, clause.message),
    hasKeyword(label, clause.text),
    hasKeyword(label, clause.sentence.text),
    fitsAssignee(label, act),
  ];
  return 1 + signs.filter(Boolean).length;
}

/** Returns `{ [decision]: (subject, option) => answer }` for the `labels` of one chat. */
export function createLabeller(labels) {
  function findLabel(acts) {
    const fits = labels.map((label) => acts.reduce((sum, act) => sum + measureFit(label, act), 0));
    const bestFit = Math.max(0, ...fits);
    return bestFit > 0 ? labels[fits.indexOf(bestFit)] : null;
  }
  const findTodoLabel = (todo) => findLabel(todo.acts.slice(0, 1)) && findLabel(todo.acts);

  function isStatement(act) {
    const label = findLabel([act]);
    if (!label) return false;
    if (label.optional || !isSource(label, act.turn.message)) return null;
    const isBestInTurn = act.turn.acts.every((other) => measureFit(label, other) <= measureFit(label, act));
    const isNamed = hasKeyword(label, act.action.clause.text);
    if (fitsAssignee(label, act)) return isNamed || isBestInTurn ? true : null;
    return isNamed || isBestInTurn ? null : false;
  }

  function isSameTask(act, todo) {
    const label = findLabel([act]);
    return label !== null && label === findTodoLabel(todo);
  }

  function isFollowUp({ todo, turn }) {
    const label = findTodoLabel(todo);
    if (!label) return false;
    return isRelated(label, turn.message) ? null : isSource(label, turn.message);
  }

  /** Wraps a test that only a labelled to-do can answer. */
  const withLabel = (test) => (subject, option) => {
    const label = findTodoLabel(subject.todo ?? subject);
    return label && test(label, subject, option);
  };

  return {
    act: isStatement,
    commitment: isSameTask,
    restatement: isSameTask,
    progress: isFollowUp,
    reminder: isFollowUp,
    volunteer({ message, markers }, todo) {
      const label = findTodoLabel(todo);
      if (!label || label.assignedToAll || !(isSource(label, message) || isRelated(label, message))) return false;
      return label.assignee.includes(message.sender) || markers.has('acceptance');
    },
    completion: withLabel((label, { turn }) => label.done && turn.message.index >= Math.max(...label.sourceRefs) - 1),
    antecedent: withLabel((label, todo, phrase) => hasKeyword(label, joinTokens(phrase.tokens))),
    dueDate: withLabel((label, todo, option) => Boolean(label.dueAt?.startsWith(option.day))),
    audience: withLabel((label) => label.assignedToAll),
    todo(todo, _, rivals) {
      const label = findLabel(todo.acts);
      if (!label) return false;
      const measureMatch = (other) =>
        findLabel(other.acts) === label
          ? Math.max(...other.acts.map((act) => measureFit(label, act))) +
            new Set(other.sources.map(({ message }) => message).filter((message) => isSource(label, message))).size +
            other.score / 100
          : 0;
      return label.optional ? null : rivals.every((other) => measureMatch(other) <= measureMatch(todo));
    },
  };
}
