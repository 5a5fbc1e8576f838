import { POLL_LABELS, POLL_OPTION_LABELS } from './markers.js';
import { joinTemplates } from './templates.js';

const POLL_QUESTION = new RegExp(`^${joinTemplates(POLL_LABELS)}\\s*(.+)`);
const POLL_OPTION = new RegExp(`^${joinTemplates(POLL_OPTION_LABELS)} (.+) \\(([^()]+)\\)$`);
const VOTE_COUNT = /\d+/;
/** Hebrew spells out a count of one. */
const SINGLE_VOTE = /אחת|אחד/;

/**
 * Reads a WhatsApp poll from the text of a message. Returns null for any other message.
 *
 * @returns {{ question: string, options: { text: string, voteCount: number }[] } | null}
 */
export function parsePoll(text) {
  const question = POLL_QUESTION.exec(text)?.[1];
  if (!question) return null;
  const options = text
    .split('\n')
    .map((line) => POLL_OPTION.exec(line.trim()))
    .filter(Boolean)
    .map(([, optionText, voteText]) => ({ text: optionText, voteCount: parseVoteCount(voteText) }));
  return options.length > 0 ? { question, options } : null;
}

function parseVoteCount(voteText) {
  if (SINGLE_VOTE.test(voteText)) return 1;
  return Number(VOTE_COUNT.exec(voteText)?.[0] ?? 0);
}
