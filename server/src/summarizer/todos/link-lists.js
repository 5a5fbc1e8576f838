import { sliceText } from '../text/spans.js';
import { DAY_MS, MINUTE_MS } from '../text/time.js';

const MAX_REPOST_DELAY_MS = 21 * DAY_MS;
/** After this, "Mon - Dana" is next week's rota. */
const MAX_ROTA_REPOST_DELAY_MS = 4 * DAY_MS;
/** Two members who fill in one slot within this time copied the same version of the list. The first keeps it. */
const MAX_COLLISION_DELAY_MS = 5 * MINUTE_MS;
const KEY_TERM_COUNT = 2;
const LIST_ENTRY_SCORE = 1.5;

/** Returns, for each entry, a key that it keeps when the list is posted again. */
function listEntryKeys(entries) {
  const counts = new Map();
  return entries.map(({ action: { tokens, terms, clause } }) => {
    const name = tokens[0].term ? `#${terms.slice(0, KEY_TERM_COUNT).join()}` : sliceText(clause.message, tokens);
    counts.set(name, (counts.get(name) ?? 0) + 1);
    return `${name} ${counts.get(name)}`;
  });
}

function addEntry(store, entry) {
  entry.score = LIST_ENTRY_SCORE;
  const todo = store.add(entry);
  const isSlot = !entry.action.tokens.some((token) => token.term);
  const headingTerms = entry.heading.flatMap((sentence) => sentence.terms);
  if (isSlot) store.addTerms(todo, headingTerms);
  else store.addContextTerms(todo, headingTerms);
  return { todo, names: new Set() };
}

function fillEntry({ store, chat }, { todo, names }, { addressee: name, turn: { message }, utterance }, isRepost) {
  if (!name || names.has(name)) return;
  names.add(name);
  if (todo.assignee && message.timeMs - todo.lastMessage.timeMs <= MAX_COLLISION_DELAY_MS) return;
  // A member who adds a name that is no member's has signed with a nickname, a surname or a child's name.
  const isOwnEntry = name === message.sender || (isRepost && !chat.members.has(name));
  store.assign(todo, isOwnEntry ? message.sender : name, isOwnEntry ? 'accepted' : 'requested');
  store.cite(todo, utterance.sentence);
}

/** Returns the line of an earlier list that `entry` repeats, or undefined. */
function findPostedLine({ listLinesByKey }, key, { action, turn }) {
  const line = listLinesByKey.get(key);
  const maxDelayMs = action.tokens[0].date?.kind === 'weekday' ? MAX_ROTA_REPOST_DELAY_MS : MAX_REPOST_DELAY_MS;
  return line && turn.message.timeMs - line.todo.message.timeMs <= maxDelayMs ? line : undefined;
}

/** Adds a to-do for each new line of a sign-up list, and assigns the lines that a repost fills in. */
export function linkListEntries(context, { listEntries }) {
  const keys = listEntryKeys(listEntries);
  const postedLines = listEntries.map((entry, index) => findPostedLine(context, keys[index], entry));
  const isRepost = postedLines.some(Boolean);
  listEntries.forEach((entry, index) => {
    const line = postedLines[index] ?? addEntry(context.store, entry);
    context.listLinesByKey.set(keys[index], line);
    fillEntry(context, line, entry, isRepost);
  });
}
