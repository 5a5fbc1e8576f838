import { listLemmas } from '../acts/action.js';
import { listConcepts } from '../acts/markers.js';
import { createFilledArray, getLast } from '../text/collections.js';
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
  /** Latest first, like the arrays of the indexes below. */
  #recentTodos = [];
  #todosByTerm;
  /** Indexed by the negated concept. */
  #todosByConcept = [];
  /** Indexed by `senderIndex`, like `#todosByRequester`. */
  #todosByAssignee;
  #todosByRequester;
  #todosByMessageIndex;
  #indexesBySender;
  #searchCount = 0;
  #termIndex;
  #rareMessageCount;
  #occasions;

  constructor({ messages, senders, termIndex, termLimit }, occasions) {
    this.#todosByTerm = createFilledArray(termLimit, NO_TODOS);
    this.#todosByAssignee = createFilledArray(senders.length, NO_TODOS);
    this.#todosByRequester = createFilledArray(senders.length, NO_TODOS);
    this.#indexesBySender = new Map(senders.map((sender, index) => [sender, index]));
    this.#todosByMessageIndex = createFilledArray(messages.length, NO_TODOS);
    this.#termIndex = termIndex;
    this.#rareMessageCount = Math.max(messages.length * RARE_TERM_SHARE, RARE_TERM_MESSAGE_COUNT);
    this.#occasions = occasions;
  }

  add(act) {
    const todo = createTodo(act);
    this.todos.push(todo);
    if (act.type !== 'commitment' && isPlausible(act))
      indexTodo(this.#todosByRequester, todo.message.senderIndex, todo);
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
    this.addContextTerms(todo, action.terms);
    for (const concept of listConcepts(action.clause.tokens, action.category === 'pay')) {
      indexTodo(this.#todosByConcept, -concept, todo);
      todo.concepts.add(concept);
    }
    this.cite(todo, action.clause.sentence);
  }

  /** Adds `terms` to those that name `todo`, by which a search finds it. */
  addTerms(todo, terms) {
    for (let index = 0; index < terms.length && todo.terms.values.length < MAX_TERM_COUNT; index++) {
      indexTodo(this.#todosByTerm, terms[index], todo);
      todo.terms.add(terms[index]);
    }
  }

  /** Adds the first `maxCount` of `terms` to the context of `todo`. Those only support a link, so they have no index. */
  addContextTerms({ contextTerms }, terms, maxCount = MAX_TERM_COUNT) {
    const count = Math.min(terms.length, maxCount, MAX_TERM_COUNT - contextTerms.values.length);
    for (let index = 0; index < count; index++) contextTerms.add(terms[index]);
  }

  assign(todo, assignee, status) {
    const senderIndex = this.#indexesBySender.get(assignee);
    if (senderIndex !== undefined) indexTodo(this.#todosByAssignee, senderIndex, todo);
    todo.assignee = assignee;
    todo.status = status;
    todo.isReleased = false;
    todo.revision++;
  }

  cite(todo, sentence) {
    const { message } = sentence;
    todo.revision++;
    if (getLast(todo.sources) === sentence) return;
    indexTodo(this.#todosByMessageIndex, message.index, todo);
    if (message.dates.length > 0) todo.dueDateCache = null;
    todo.sources.push(sentence);
    todo.lastMessage = message;
    if (this.#recentTodos[0] !== todo) this.#recentTodos = prependTodo(todo, this.#recentTodos, MAX_RECENT_TODO_COUNT);
  }

  /** Returns the last few to-dos that have cited `message`, latest first. */
  listTodosCiting(message) {
    return this.#todosByMessageIndex[message.index];
  }

  /** Like `listTodosCiting`, for the message before the given one. */
  listTodosCitingPrevious({ index }) {
    return index > 0 ? this.#todosByMessageIndex[index - 1] : NO_TODOS;
  }

  isCited(message) {
    return this.listTodosCiting(message).some(isLikely);
  }

  /** Tells whether the sender of a message has lately asked others for something. */
  hasRaisedTask({ senderIndex }) {
    return this.#todosByRequester[senderIndex].some(isLikely);
  }

  isLatest(todo) {
    return this.#recentTodos.find(isPlausible) === todo;
  }

  /** Returns the unfinished to-dos of the sender of `message`, latest first. */
  listAssignedTodos(message) {
    const todos = listOpenTodos(this.#todosByAssignee, message.senderIndex, message);
    return todos.length > 0 ? todos.filter((todo) => todo.assignee === message.sender) : todos;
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
    this.#addCandidates(candidates, this.#recentTodos, message);
    this.#addCandidates(candidates, listOpenTodos(this.#todosByAssignee, message.senderIndex, message), message);
    if (message.dates.length > 0) this.#addCandidates(candidates, this.#todosByRequester[message.senderIndex], message);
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

  #addCandidates(candidates, todos, message) {
    for (let index = 0; index < todos.length; index++) {
      const todo = todos[index];
      if (todo.searchIndex === this.#searchCount) continue;
      todo.searchIndex = this.#searchCount;
      if (isLive(todo, message)) candidates.push(todo);
    }
  }

  #addNamedTodos(candidates, message, terms) {
    for (let index = 0; index < terms.length && candidates.length < MAX_CANDIDATE_COUNT; index++) {
      const term = terms[index];
      const todos = listOpenTodos(term > 0 ? this.#todosByTerm : this.#todosByConcept, Math.abs(term), message);
      this.#addCandidates(candidates, todos, message);
    }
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

/** Adds `todo` to the last few to-dos of `key`, unless it is among them. */
function indexTodo(todosByKey, key, todo) {
  const todos = todosByKey[key] ?? NO_TODOS;
  if (!todos.includes(todo)) todosByKey[key] = prependTodo(todo, todos, MAX_TODO_COUNT_PER_KEY);
}

const isOpen = (todo, message) => todo.status !== 'done' && isLive(todo, message);

/** Returns the to-dos of `key` that are open at `message`. The others cannot reopen, so it removes them. */
function listOpenTodos(todosByKey, key, message) {
  const todos = todosByKey[key] ?? NO_TODOS;
  if (todos.length === 0 || todos.every((todo) => isOpen(todo, message))) return todos;
  todosByKey[key] = todos.filter((todo) => isOpen(todo, message));
  return todosByKey[key];
}

/** An unlikely to-do that nobody takes up at once is forgotten. */
function isLive(todo, message) {
  if (todo.status === 'cancelled' || message.timeMs - todo.lastMessage.timeMs > MAX_IDLE_MS) return false;
  return todo.score >= MIN_LASTING_SCORE || todo.isCalledFor || todo.isVolunteeredFor || isNear(todo, message);
}
