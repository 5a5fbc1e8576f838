import { listLemmas } from '../acts/action.js';
import { listConcepts } from '../acts/markers.js';
import { appendToGroup, createFilledArray, getLast } from '../text/collections.js';
import { DAY_MS } from '../text/time.js';
import { createTodo, isLikely, isNear, isPlausible, setActs } from './todo.js';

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
/** Bounds the search of a TermSet, which every reminder of a to-do can add to. */
const MAX_TERM_COUNT = 200;
const NO_TODOS = [];
const NO_TERMS = [];

/** Holds the to-dos of a chat, indexed by recency, term and member, so that no lookup scans them all. */
export class TodoStore {
  todos = [];
  /** The index of the latest message that a to-do cites. */
  lastCitedIndex = -1;
  /** Latest first. The arrays of the indexes below have the latest last. */
  #recentTodos = [];
  #todosByTerm = new Map();
  #todosByMember = new Map();
  #todosByRequester = new Map();
  #todosByMessageIndex;
  #searchCount = 0;
  #termIndex;
  #rareMessageCount;
  #occasions;

  constructor({ messages, termIndex }, occasions) {
    this.#todosByMessageIndex = createFilledArray(messages.length, NO_TODOS);
    this.#termIndex = termIndex;
    this.#rareMessageCount = Math.max(messages.length * RARE_TERM_SHARE, RARE_TERM_MESSAGE_COUNT);
    this.#occasions = occasions;
  }

  add(act) {
    const todo = createTodo(act);
    this.todos.push(todo);
    if (act.type !== 'commitment' && isPlausible(act)) appendToGroup(this.#todosByRequester, todo.message.sender, todo);
    this.addAct(todo, act);
    return todo;
  }

  addAct(todo, act) {
    const { action, turn } = act;
    if (todo.acts.length < MAX_ACT_COUNT) setActs(todo, [...todo.acts, act]);
    if (act.type === 'volunteerCall') todo.isCalledFor = true;
    for (const lemma of listLemmas(action)) if (!todo.lemmas.includes(lemma)) todo.lemmas.push(lemma);
    // Many tasks are "for the party", so the name of an event does not tell them apart.
    const ownTerms = action.terms.filter(
      (term) => term === action.nounTerm || !this.#occasions.isUpcomingName(term, turn.message),
    );
    this.addTerms(todo, ownTerms.length > 0 ? ownTerms : action.terms);
    this.addTerms(todo, action.terms, todo.contextTerms);
    this.addTerms(todo, listConcepts(action.clause.tokens, action.category === 'pay'), todo.contextTerms);
    this.cite(todo, action.clause.sentence);
  }

  addTerms(todo, terms, termSet = todo.terms) {
    for (let index = 0; index < terms.length && termSet.values.length < MAX_TERM_COUNT; index++) {
      const term = terms[index];
      if (!todo.terms.has(term) && !todo.contextTerms.has(term)) appendToGroup(this.#todosByTerm, term, todo);
      termSet.add(term);
    }
  }

  assign(todo, assignee, status) {
    if (!listLatest(this.#todosByMember, assignee).includes(todo)) appendToGroup(this.#todosByMember, assignee, todo);
    todo.assignee = assignee;
    todo.status = status;
    todo.isReleased = false;
    todo.revision++;
  }

  cite(todo, sentence) {
    const { message } = sentence;
    const lastSource = getLast(todo.sources);
    todo.revision++;
    if (lastSource === sentence) return;
    if (lastSource?.message !== message)
      this.#todosByMessageIndex[message.index] = prependTodo(
        todo,
        this.listTodosCiting(message),
        MAX_TODO_COUNT_PER_KEY,
      );
    if (message.dates.length > 0) todo.dueDateCache = null;
    todo.sources.push(sentence);
    todo.lastMessage = message;
    this.lastCitedIndex = Math.max(this.lastCitedIndex, message.index);
    if (this.#recentTodos[0] !== todo) this.#recentTodos = prependTodo(todo, this.#recentTodos, MAX_RECENT_TODO_COUNT);
  }

  /** Returns the last few to-dos that have cited `message`, latest first. */
  listTodosCiting(message) {
    return this.#todosByMessageIndex[message.index];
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
    const candidates = this.#startSearch();
    this.#addLatest(candidates, this.#todosByMember.get(message.sender), message);
    return candidates.length > 0
      ? candidates.filter((todo) => todo.assignee === message.sender && todo.status !== 'done')
      : candidates;
  }

  /** Returns the latest of the recent to-dos that is live at `message` and satisfies `isMatch`, or undefined. */
  findRecentTodo(message, isMatch) {
    return this.#recentTodos.find((todo) => isMatch(todo) && isLive(todo, message));
  }

  /**
   * Returns the to-dos that `message` may be about: the recent ones, its sender's, and those with one of `terms` or
   * `concepts`.
   */
  findCandidates(message, terms = NO_TERMS, concepts = NO_TERMS) {
    const candidates = this.#startSearch();
    for (let index = 0; index < this.#recentTodos.length; index++)
      this.#addCandidate(candidates, this.#recentTodos[index], message);
    this.#addLatest(candidates, this.#todosByMember.get(message.sender), message);
    if (message.dates.length > 0) this.#addLatest(candidates, this.#todosByRequester.get(message.sender), message);
    this.#addNamedTodos(candidates, message, terms);
    this.#addNamedTodos(candidates, message, concepts);
    return candidates;
  }

  /** Returns the to-dos that are live at `message` and have one of `terms`. */
  listNamedTodos(message, terms) {
    const candidates = this.#startSearch();
    this.#addNamedTodos(candidates, message, terms);
    return candidates;
  }

  /** Returns how much of the name of `todo` is in `terms`: 1 for each rare shared term, less for a common one. */
  measureOverlap(todo, terms) {
    let overlap = 0;
    for (let index = 0; index < terms.length; index++)
      if (todo.terms.has(terms[index])) overlap += this.#getRarity(terms[index]);
    return overlap;
  }

  measureMaxOverlap(todos, terms) {
    return todos.reduce((max, todo) => Math.max(max, this.measureOverlap(todo, terms)), 0);
  }

  measureContextOverlap(todo, terms) {
    let overlap = 0;
    for (let index = 0; index < terms.length; index++) {
      const term = terms[index];
      if (todo.contextTerms.has(term) && !todo.terms.has(term)) overlap += this.#getRarity(term);
    }
    return overlap;
  }

  #startSearch() {
    this.#searchCount++;
    return [];
  }

  #addCandidate(candidates, todo, message) {
    if (todo.searchIndex === this.#searchCount) return;
    todo.searchIndex = this.#searchCount;
    if (isLive(todo, message)) candidates.push(todo);
  }

  #addLatest(candidates, todos, message) {
    if (!todos) return;
    const endIndex = Math.max(todos.length - MAX_TODO_COUNT_PER_KEY, 0);
    for (let index = todos.length - 1; index >= endIndex; index--)
      this.#addCandidate(candidates, todos[index], message);
  }

  #addNamedTodos(candidates, message, terms) {
    for (let index = 0; index < terms.length && candidates.length < MAX_CANDIDATE_COUNT; index++)
      this.#addLatest(candidates, this.#todosByTerm.get(terms[index]), message);
  }

  #getRarity(term) {
    return Math.min(Math.sqrt(this.#rareMessageCount / this.#termIndex.countMessages(term)), 1);
  }
}

/** Returns `todo` and then the others of `todos`, `maxCount` in all. */
function prependTodo(todo, todos, maxCount) {
  const result = [todo];
  for (let index = 0; index < todos.length && result.length < maxCount; index++)
    if (todos[index] !== todo) result.push(todos[index]);
  return result;
}

const listLatest = (todosByKey, key) => todosByKey.get(key)?.slice(-MAX_TODO_COUNT_PER_KEY) ?? NO_TODOS;

/** An unlikely to-do that nobody takes up at once is forgotten. */
function isLive(todo, message) {
  if (todo.status === 'cancelled' || message.timeMs - todo.lastMessage.timeMs > MAX_IDLE_MS) return false;
  return todo.score >= MIN_LASTING_SCORE || todo.isCalledFor || todo.isVolunteeredFor || isNear(todo, message);
}
