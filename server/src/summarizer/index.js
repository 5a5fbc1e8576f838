import { extractEvents } from './events/index.js';
import { analyzeChat } from './text/analyze-chat.js';
import { extractTodos } from './todos/index.js';

/**
 * Extracts the digest items of a chat. Pure: the result depends only on the arguments.
 * @param {{ index: number, sender: string, sentAt: string, text: string }[]} messages Indexed from 0.
 * @param {'auto' | 'he' | 'en'} langHint The language of text that does not show its own.
 * @param {{ dateOrder?: 'dayFirst' | 'monthFirst', timeZone?: string }} [options]
 */
export function summarize(messages, langHint, options) {
  const chat = analyzeChat(messages, langHint, options);
  const events = extractEvents(chat);
  return [...events, ...extractTodos(chat, events)];
}
