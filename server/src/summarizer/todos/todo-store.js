import { appendToGroup } from '../text/collections.js';
import { DAY_MS } from '../text/time.js';

const MAX_IDLE_MS = 35 * DAY_MS;
const MAX_RECENT_TODO_COUNT = 8;
const MAX_TODO_COUNT_PER_KEY = 5;
/** Further acts add nothing to what is known about a task, and each makes comparisons with it slower. */
const MAX_ACT_COUNT = 8;
/** A term that occurs in at most this share of the messages counts in full. So does any term of a very short chat. */
const RARE_TERM_SHARE = 1 / 30;
const RARE_TERM_MESSAGE_COUNT = 5;
const MIN_PLAUSIBLE_SCORE = -1;

/**
 * The state of a task, as far as the chat has been read.
 * @typedef {object} Todo
 * @property {object} message The message that raised the task.
 * @property {object} lastMessage The latest message about it.
 * @property {import('../acts/index.js').Act[]} acts Every act that states it.
 * @property {number} score The highest score of those acts.
 * @property {Set<string>} terms The terms that name it.
 * @property {Set<string>} contextTerms The other terms of the sentences around it.
 * @property {'open' | 'requested' | 'accepted' | 'done' | 'cancelled'} status
 * @property {string | null} assignee
 * @property {boolean} isReleased The assignee has backed out, and nobody has taken over yet.
 * @property {number} promptIndex The index of the last message in which another member brought it up.
 * @property {Set<'called' | 'volunteered' | 'agreed' | 'refused'>} history
 * @property {object | null} antecedent What the pronoun of its first act stands for.
 * @property {object[]} sources The sentences to cite.
 */

export const getMainAct = (todo) => todo.acts.find((act) => act.score === todo.score);
export const isPlausible = (todo) => todo.score >= MIN_PLAUSIBLE_SCORE;

/** Holds the to-dos of a chat, indexed by recency, term and member, so that no lookup scans them all. */
export class TodoStore {
  todos = [];
  #recentTodos = [];
  #todosByTerm = new Map();
  #todosByMember = new Map();
  #todosByMessage = new Map();
  #organizers = new Set();
  #chat;

  constructor(chat) {
    this.#chat = chat;
  }

  /** @returns {Todo} */
  add(act) {
    const { message } = act.turn;
    const todo = {
      message,
      lastMessage: message,
      acts: [],
      score: act.score,
      terms: new Set(),
      contextTerms: new Set(),
      status: 'open',
      assignee: null,
      isReleased: false,
      promptIndex: -Infinity,
      history: new Set(),
      antecedent: null,
      sources: [],
    };
    this.todos.push(todo);
    this.addAct(todo, act);
    return todo;
  }

  addAct(todo, act) {
    if (todo.acts.length < MAX_ACT_COUNT) {
      todo.acts.push(act);
      todo.score = Math.max(todo.score, act.score);
    }
    if (act.type !== 'commitment' && act.score > 0) this.#organizers.add(act.turn.message.sender);
    if (act.type === 'volunteerCall') todo.history.add('called');
    this.addTerms(todo, act.action.terms);
    this.cite(todo, act.action.clause.sentence);
  }

  addTerms(todo, terms, termSet = todo.terms) {
    for (const term of terms) {
      if (!todo.terms.has(term) && !todo.contextTerms.has(term)) appendToGroup(this.#todosByTerm, term, todo);
      termSet.add(term);
    }
  }

  assign(todo, assignee, status) {
    if (assignee !== todo.assignee) appendToGroup(this.#todosByMember, assignee, todo);
    Object.assign(todo, { assignee, status, isReleased: false });
  }

  cite(todo, sentence) {
    if (todo.sources.at(-1) === sentence) return;
    if (todo.sources.at(-1)?.message !== sentence.message) appendToGroup(this.#todosByMessage, sentence.message, todo);
    todo.sources.push(sentence);
    todo.lastMessage = sentence.message;
    this.#recentTodos = [todo, ...this.#recentTodos.filter((other) => other !== todo)].slice(0, MAX_RECENT_TODO_COUNT);
  }

  listTodosCiting(message) {
    return listLatest(this.#todosByMessage, message);
  }

  isCited(message) {
    return this.listTodosCiting(message).some((todo) => todo.score > 0);
  }

  hasRaisedTask(sender) {
    return this.#organizers.has(sender);
  }

  isLatest(todo) {
    return this.#recentTodos.find(isPlausible) === todo;
  }

  /** Returns the to-dos that `message` may be about: the recent ones, its sender's, and those with one of `terms`. */
  findCandidates(message, terms) {
    const candidates = new Set([...this.#recentTodos, ...listLatest(this.#todosByMember, message.sender)]);
    for (const term of terms) listLatest(this.#todosByTerm, term).forEach((todo) => candidates.add(todo));
    return [...candidates].filter(
      (todo) => todo.status !== 'cancelled' && message.timeMs - todo.lastMessage.timeMs <= MAX_IDLE_MS,
    );
  }

  /** Returns how much of the name of `todo` is in `terms`: 1 for each rare shared term, less for a common one. */
  measureOverlap(todo, terms) {
    return this.#sumRarity(terms.filter((term) => todo.terms.has(term)));
  }

  measureContextOverlap(todo, terms) {
    return this.#sumRarity(terms.filter((term) => todo.contextTerms.has(term) && !todo.terms.has(term)));
  }

  #sumRarity(terms) {
    const { messages, termIndex } = this.#chat;
    const rareCount = Math.max(messages.length * RARE_TERM_SHARE, RARE_TERM_MESSAGE_COUNT);
    return terms.reduce((sum, term) => sum + Math.min(Math.sqrt(rareCount / termIndex.countMessages(term)), 1), 0);
  }
}

function listLatest(index, key) {
  return index.get(key)?.slice(-MAX_TODO_COUNT_PER_KEY).reverse() ?? [];
}
