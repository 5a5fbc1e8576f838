import { listLemmas } from '../acts/action.js';
import { listConcepts } from '../acts/markers.js';
import { DAY_MS } from '../text/time.js';
import { createTodo, isLikely, isNear, isOfOther, isPlausible } from './todo.js';

const MAX_IDLE_MS = 35 * DAY_MS;
const MAX_RECENT_TODO_COUNT = 8;
const MAX_CANDIDATE_COUNT = 30;
const MIN_LASTING_SCORE = -2;
const MAX_TODO_COUNT_PER_KEY = 5;
/** Further acts add nothing to what is known about a task, and each makes comparisons with it slower. */
const MAX_ACT_COUNT = 8;
/** A term that occurs in at most this share of the messages counts in full. So does any term of a very short chat. */
const RARE_TERM_SHARE = 1 / 30;
const RARE_TERM_MESSAGE_COUNT = 5;
const NO_TODOS = [];

/** Holds the to-dos of a chat, indexed by recency, term and member, so that no lookup scans them all. */
export class TodoStore {
  todos = [];
  /** The index of the latest message that a to-do cites. */
  lastCitedIndex = -1;
  #recentTodos = [];
  #todosByTerm = new Map();
  #todosByMember = new Map();
  #todosByMessageIndex = new Map();
  #todosByRequester = new Map();
  #chat;
  #occasions;

  constructor(chat, occasions) {
    this.#occasions = occasions;
    this.#chat = chat;
  }

  add(act) {
    const todo = createTodo(act);
    this.todos.push(todo);
    if (act.type !== 'commitment' && isPlausible(act)) addLatest(this.#todosByRequester, todo.message.sender, todo);
    this.addAct(todo, act);
    return todo;
  }

  addAct(todo, act) {
    if (todo.acts.length < MAX_ACT_COUNT) {
      todo.acts.push(act);
      todo.score = Math.max(todo.score, act.score);
    }
    if (act.type === 'volunteerCall') todo.history.add('called');
    for (const lemma of listLemmas(act.action)) todo.lemmas.add(lemma);
    // Many tasks are "for the party", so the name of an event does not tell them apart.
    const ownTerms = act.action.terms.filter(
      (term) => term === act.action.nounTerm || !this.#occasions.isUpcomingName(term, act.turn.message),
    );
    this.addTerms(todo, ownTerms.length > 0 ? ownTerms : act.action.terms);
    this.addTerms(todo, act.action.terms, todo.contextTerms);
    this.addTerms(todo, listConcepts(act.action.clause.tokens, act.action.category === 'pay'), todo.contextTerms);
    this.cite(todo, act.action.clause.sentence);
  }

  addTerms(todo, terms, termSet = todo.terms) {
    for (const term of terms) {
      if (!todo.terms.has(term) && !todo.contextTerms.has(term)) addLatest(this.#todosByTerm, term, todo);
      termSet.add(term);
    }
  }

  assign(todo, assignee, status) {
    if (!listLatest(this.#todosByMember, assignee).includes(todo)) addLatest(this.#todosByMember, assignee, todo);
    todo.assignee = assignee;
    todo.status = status;
    todo.isReleased = false;
    todo.revision++;
  }

  cite(todo, sentence) {
    todo.revision++;
    if (todo.sources.at(-1) === sentence) return;
    if (todo.sources.at(-1)?.message !== sentence.message)
      addLatest(this.#todosByMessageIndex, sentence.message.index, todo);
    if (sentence.message.dates.length > 0) todo.dueDateCache = null;
    todo.sources.push(sentence);
    todo.lastMessage = sentence.message;
    this.lastCitedIndex = Math.max(this.lastCitedIndex, sentence.message.index);
    if (this.#recentTodos[0] === todo) return;
    this.#recentTodos = [todo, ...this.#recentTodos.filter((other) => other !== todo)].slice(0, MAX_RECENT_TODO_COUNT);
  }

  listTodosCiting(message) {
    return listLatest(this.#todosByMessageIndex, message.index);
  }

  isCited(message) {
    return this.listTodosCiting(message).some(isLikely);
  }

  hasRaisedTask(sender) {
    return listLatest(this.#todosByRequester, sender).some(isLikely);
  }

  isLatest(todo) {
    return this.#recentTodos.find(isPlausible) === todo;
  }

  /** Returns the unfinished to-dos of the sender of `message`, latest first. */
  listAssignedTodos(message) {
    const isAssigned = (todo) => todo.assignee === message.sender && todo.status !== 'done' && isLive(todo, message);
    return listLatest(this.#todosByMember, message.sender).filter(isAssigned);
  }

  /** Returns the latest of the recent to-dos that is live at `message` and satisfies `isMatch`, or undefined. */
  findRecentTodo(message, isMatch) {
    return this.#recentTodos.find((todo) => isLive(todo, message) && isMatch(todo));
  }

  /** Returns the to-dos that `message` may be about: the recent ones, its sender's, and those with one of `terms`. */
  findCandidates(message, terms) {
    const candidates = [];
    addCandidates(candidates, this.#recentTodos, message);
    addCandidates(candidates, listLatest(this.#todosByMember, message.sender), message);
    if (message.dates.length > 0)
      addCandidates(candidates, listLatest(this.#todosByRequester, message.sender), message);
    return this.#addNamedTodos(candidates, message, terms);
  }

  /** Returns the to-dos that are live at `message` and have one of `terms`. */
  listNamedTodos(message, terms) {
    return this.#addNamedTodos([], message, terms);
  }

  /** Returns the candidates for `turn` that are tasks of other members than its sender. */
  listTodosOfOthers({ message, terms, concepts }) {
    return this.findCandidates(message, [...terms, ...concepts]).filter((todo) => isOfOther(todo, message));
  }

  /** Returns how much of the name of `todo` is in `terms`: 1 for each rare shared term, less for a common one. */
  measureOverlap(todo, terms) {
    let overlap = 0;
    for (const term of terms) if (todo.terms.has(term)) overlap += this.#getRarity(term);
    return overlap;
  }

  measureMaxOverlap(todos, terms) {
    return todos.reduce((max, todo) => Math.max(max, this.measureOverlap(todo, terms)), 0);
  }

  measureContextOverlap(todo, terms) {
    let overlap = 0;
    for (const term of terms)
      if (todo.contextTerms.has(term) && !todo.terms.has(term)) overlap += this.#getRarity(term);
    return overlap;
  }

  #addNamedTodos(candidates, message, terms) {
    for (const term of terms) {
      if (candidates.length < MAX_CANDIDATE_COUNT)
        addCandidates(candidates, listLatest(this.#todosByTerm, term), message);
    }
    return candidates;
  }

  #getRarity(term) {
    const { messages, termIndex } = this.#chat;
    const rareCount = Math.max(messages.length * RARE_TERM_SHARE, RARE_TERM_MESSAGE_COUNT);
    return Math.min(Math.sqrt(rareCount / termIndex.countMessages(term)), 1);
  }
}

/** Adds `todo` to the latest to-dos that `index` keeps for `key`. An array that a caller holds does not change. */
function addLatest(index, key, todo) {
  const earlierTodos = index.get(key);
  index.set(key, earlierTodos ? [todo].concat(earlierTodos.slice(0, MAX_TODO_COUNT_PER_KEY - 1)) : [todo]);
}

function listLatest(index, key) {
  return index.get(key) ?? NO_TODOS;
}

function addCandidates(candidates, todos, message) {
  for (const todo of todos) if (isLive(todo, message) && !candidates.includes(todo)) candidates.push(todo);
}

/** An unlikely to-do that nobody takes up at once is forgotten. */
function isLive(todo, message) {
  if (todo.status === 'cancelled' || message.timeMs - todo.lastMessage.timeMs > MAX_IDLE_MS) return false;
  return todo.score >= MIN_LASTING_SCORE || todo.history.size > 0 || isNear(todo, message);
}
