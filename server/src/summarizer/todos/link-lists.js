import { createAction } from '../acts/action.js';
import { sliceText } from '../text/spans.js';
import { DAY_MS } from '../text/time.js';
import { findSentenceDueDate, updateDueDate } from './due-date.js';

const MAX_REPOST_DELAY_MS = 10 * DAY_MS;
const HEADING_TERM_STRENGTH = 0.9;

function createEntryAct({ tokens, sentence }) {
  const verb =
    tokens.length > 1 && tokens[0].verbs.find((reading) => reading.tense !== 'past' && reading.category !== 'other');
  const [clause] = sentence.clauses;
  const action = verb
    ? createAction(clause, verb, tokens.slice(1))
    : createAction(clause, { category: 'bring' }, tokens);
  return {
    type: 'volunteerCall',
    form: 'listEntry',
    subject: null,
    addressee: null,
    modals: [],
    isHypothetical: false,
    action,
  };
}

/** Returns the key that a line keeps when the list is posted again. */
function getEntryKey({ tokens, sentence }) {
  return tokens.find((token) => token.term)?.term && !tokens[0].date
    ? tokens
        .filter((token) => token.term)
        .slice(0, 2)
        .map((token) => token.term)
        .join(' ')
    : sliceText(sentence.message, tokens);
}

function addEntry({ store }, entry, turn) {
  const todo = store.add(createEntryAct(entry), turn);
  const headings = turn.utterances.filter(({ sentence }) => sentence.index < entry.sentence.index).slice(-3);
  todo.history.add('called');
  todo.headings = headings;
  if (!entry.tokens.some((token) => token.term)) {
    store.addTerms(
      todo,
      headings.flatMap((heading) => heading.terms),
      HEADING_TERM_STRENGTH,
    );
  }
  if (!entry.tokens.every((token) => token.kind === 'number') || entry.tokens.length === 1)
    updateDueDate(todo, findSentenceDueDate(entry.sentence));
  return todo;
}

/** Adds a to-do for each new line of a sign-up list, and assigns the lines that a repost fills in. */
export function linkListEntries(context, turn) {
  const { store, todosByListKey } = context;
  const keyCounts = new Map();
  for (const entry of turn.listEntries) {
    const baseKey = getEntryKey(entry);
    keyCounts.set(baseKey, (keyCounts.get(baseKey) ?? 0) + 1);
    const key = `${baseKey} ${keyCounts.get(baseKey)}`;
    const posted = todosByListKey.get(key);
    const isRepost = posted && turn.message.timeMs - posted.todo.lastMessage.timeMs <= MAX_REPOST_DELAY_MS;
    const todo = isRepost ? posted.todo : addEntry(context, entry, turn);
    if (isRepost && (!entry.assignee || posted.assignees.has(entry.assignee))) continue;
    todosByListKey.set(key, { todo, assignees: new Set([...(isRepost ? posted.assignees : []), entry.assignee]) });
    if (!entry.assignee) continue;
    store.assign(todo, entry.assignee, entry.assignee === turn.message.sender || isRepost ? 'accepted' : 'requested');
    store.cite(todo, entry.sentence);
  }
}
