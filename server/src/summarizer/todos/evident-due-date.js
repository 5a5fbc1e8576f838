import { getListMarker } from '../acts/enumeration.js';
import { getTime } from '../dates/wall-clock.js';
import { isDueBefore } from './occasions.js';
import { isListed } from './todo.js';

const hasPosition = (position) => (option) => option.statedDate.position === position;

/** Tells whether an option is a deadline in the heading or the last line of a list: "All by Friday". */
function isListDeadline({ statedDate }) {
  if (!statedDate.date.isDeadline || statedDate.sentence.message !== statedDate.source.message) return false;
  const { sentence, position } = statedDate;
  const { message, index, tokens, terms } = sentence;
  if (position === 'before') return tokens.at(-1).separator.includes(':') || tokens[0].lineIndex === 0;
  const isOwnLine = message.sentences[index - 1].tokens[0].lineIndex < tokens[0].lineIndex;
  return isOwnLine && getListMarker(sentence) === null && terms.length <= 1;
}

/** Returns the only deadline or relative day among the dates that a task states itself. */
function findOwnDate(todo, options) {
  const [first, ...others] = [...options.filter(hasPosition('source')), ...options.filter(hasPosition('after'))];
  const { date, sentence, isInOwnAct } = first.statedDate;
  const isFirm =
    date.isDeadline ||
    date.kind === 'relative' ||
    todo.acts.some((act) => act.form === 'closingDate') ||
    (todo.acts[0].form === 'listEntry' && date.kind !== 'weekday');
  // "I'll order it tonight, it should be here on Friday"
  const isRemark = ({ statedDate }) =>
    statedDate.sentence === sentence && !statedDate.isInOwnAct && !statedDate.date.isDeadline;
  // "Sure, tonight"
  const isBareAnswer = sentence.message.sender === todo.assignee && sentence.terms.length <= 1;
  // "In the morning" has no day of its own, and means tomorrow.
  const isNextMorning =
    !date.hasDay &&
    getTime(date.value) === null &&
    sentence.tokens.at(-1).date === date &&
    todo.acts[0].type === 'commitment' &&
    !todo.refersToOccasion;
  return (isInOwnAct || isBareAnswer) && ((date.hasDay && isFirm) || isNextMorning) && others.every(isRemark)
    ? first
    : undefined;
}

/** Returns the one of the `statedOptions` of `todo` that needs no weighing, or undefined. */
export function findEvidentStatedOption(todo, statedOptions) {
  if (statedOptions.some(hasPosition('source'))) return findOwnDate(todo, statedOptions);
  return statedOptions.find((option) => isListed(todo) && isListDeadline(option));
}

/** Returns the option for the event that a to-do without a date of its own has as its deadline, or undefined. */
export function findEvidentOccasionOption(todo, statedOptions, occasionOptions) {
  if (statedOptions.some(hasPosition('source'))) return undefined;
  return occasionOptions.find(({ reference, occasion }) => reference.isNamedInPassage && isDueBefore(todo, occasion));
}
