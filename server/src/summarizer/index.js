import { extractDecisions } from './decisions/index.js';
import { extractEvents } from './events/index.js';
import { extractQuestions } from './questions/index.js';
import { analyzeChat } from './text/analyze-chat.js';
import { analyzeConversation } from './threads/index.js';
import { extractTodos } from './todos/index.js';
import { extractTopics } from './topics/index.js';

/**
 * Extracts the digest items of a chat. Pure: the result depends only on the arguments.
 * @param {{ index: number, sender: string, sentAt: string, text: string }[]} messages Indexed from 0.
 * @param {'auto' | 'he' | 'en'} langHint The language of text that does not show its own.
 * @param {{ dateOrder?: 'dayFirst' | 'monthFirst', timeZone?: string, includeCancelledTodos?: boolean }} [options]
 *   With `includeCancelledTodos`, a task that was called off is a to-do with `cancelled: true` instead of no item.
 */
export function summarize(messages, langHint, options) {
  const chat = analyzeChat(messages, langHint, options);
  const events = extractEvents(chat);
  const { todos, cancelledTodos } = extractTodos(chat, events);
  const conversation = analyzeConversation(chat, [...events, ...todos]);
  const decisions = extractDecisions(conversation);
  return [
    ...events,
    ...todos,
    ...(options?.includeCancelledTodos ? cancelledTodos.map((todo) => ({ ...todo, cancelled: true })) : []),
    ...decisions,
    ...extractQuestions(conversation, decisions),
    ...extractTopics(conversation, decisions),
  ];
}
