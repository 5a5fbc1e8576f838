import { skipPhrases } from '../text/phrases.js';
import { FILLERS } from './cues.js';

const MENTION_PREFIX = /@~?\s?$/;
const MAX_MENTION_PREFIX_LENGTH = 3;

function findMention({ tokens, message }, members) {
  if (!message.text.includes('@')) return null;
  const index = tokens.findIndex(({ startOffset }) =>
    MENTION_PREFIX.test(message.text.slice(Math.max(startOffset - MAX_MENTION_PREFIX_LENGTH, 0), startOffset)),
  );
  return index === -1 ? null : members.matchNameAt(tokens, index);
}

function findLeadingName({ clauses }, members) {
  for (const { tokens } of clauses) {
    const start = skipPhrases(tokens, 0, FILLERS);
    const name = start < tokens.length && !tokens[start].date && members.matchNameAt(tokens, start);
    if (name) return name;
  }
  return null;
}

function findTrailingName({ tokens }, members) {
  const index = tokens.findLastIndex((token) => token.term);
  return index === -1 ? null : members.matchNameAt(tokens, index);
}

/**
 * Returns `{ sender, isTrailing }` for the member to whom `sentence` is addressed, or null.
 * A trailing name is weak evidence, since it may be an object: "send it to Dana".
 */
export function findAddressee(sentence, members) {
  const leadingName = findMention(sentence, members) ?? findLeadingName(sentence, members);
  const name = leadingName ?? findTrailingName(sentence, members);
  return name && name.sender !== sentence.message.sender ? { sender: name.sender, isTrailing: !leadingName } : null;
}
