import { getListMarker } from '../acts/enumeration.js';
import { getTime } from '../dates/wall-clock.js';
import { isDueBefore } from './occasions.js';
import { isListed } from './todo.js';

const isInSource = ({ statedDate }) => statedDate.position === 'source';

/** Tells whether an option is a deadline in the heading or the last line of a list: "All by Friday". */
function isListDeadline({ statedDate }) {
  if (!statedDate.date.isDeadline || statedDate.sentence.message !== statedDate.source.message) return false;
  const { sentence, position } = statedDate;
  const { message, index, tokens, terms } = sentence;
  if (position === 'before') return tokens.at(-1).separator.includes(':') || tokens[0].lineIndex === 0;
  const isOwnLine = message.sentences[index - 1].tokens[0].lineIndex < tokens[0].lineIndex;
  return isOwnLine && getListMarker(sentence) === null && terms.length <= 1;
}

/** Returns the first of `options`, which is in a source, if it is the task's only deadline or relative day. */
function findOwnDate(todo, options) {
  const first = options[0];
  const { date, sentence, isInOwnAct } = first.statedDate;
  const isFirm =
    date.isDeadline ||
    date.kind === 'relative' ||
    todo.acts.some((act) => act.form === 'closingDate') ||
    (todo.acts[0].form === 'listEntry' && date.kind !== 'weekday');
  // "I'll order it tonight, it should be here on Friday"
  const isRemark = ({ statedDate }) =>
    statedDate.sentence === sentence && !statedDate.isInOwnAct && !statedDate.date.isDeadline;
  const isRival = (option) =>
    option !== first && (isInSource(option) || option.statedDate.position === 'after') && !isRemark(option);
  // "Sure, tonight"
  const isBareAnswer = sentence.message.sender === todo.assignee && sentence.terms.length <= 1;
  // "In the morning" has no day of its own, and means tomorrow.
  const isNextMorning =
    !date.hasDay &&
    getTime(date.value) === null &&
    sentence.tokens.at(-1).date === date &&
    todo.acts[0].type === 'commitment' &&
    !todo.refersToOccasion;
  return (isInOwnAct || isBareAnswer) && ((date.hasDay && isFirm) || isNextMorning) && !options.some(isRival)
    ? first
    : undefined;
}

/** Returns the one of the `statedOptions` of `todo` that needs no weighing, or undefined. */
export function findEvidentStatedOption(todo, statedOptions) {
  if (statedOptions.some(isInSource)) return findOwnDate(todo, statedOptions);
  return statedOptions.find((option) => isListDeadline(option) && isListed(todo));
}

/** Returns the option for the event that a to-do without a date of its own has as its deadline, or undefined. */
export function findEvidentOccasionOption(todo, statedOptions, occasionOptions) {
  if (statedOptions.some(isInSource)) return undefined;
  return occasionOptions.find(({ reference, occasion }) => reference.isNamedInPassage && isDueBefore(todo, occasion));
}
