const LABEL_END = ': ';
const LABEL_ENDS = new RegExp(LABEL_END, 'g');
const SENTENCE_ENDS = /[.!?…] /g;
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/**
 * Splits an item's `detail` into quotes. Each has the form "Name: text", where the name is all or part of one of
 * `senders`, and they are either on separate lines or in one paragraph. Other text has a null `speaker`.
 *
 * @returns {{ speaker: string | null, text: string }[]}
 */
export function splitQuotes({ type, detail }, senders) {
  const lines = detail.split('\n').filter((line) => line.trim() !== '');
  // With one quote per line, a later name is part of the quote, as in a rota.
  if (lines.length !== 1) return lines.map((line) => parseQuote(line, senders));
  // These types name no speaker in a single line, so any name in it was typed by the member.
  if (type === 'event' || type === 'todo') return [{ speaker: null, text: lines[0] }];
  return splitParagraph(lines[0], senders);
}

function splitParagraph(paragraph, senders) {
  const { speaker, text } = parseQuote(paragraph, senders);
  const sentenceOffsets = Array.from(text.matchAll(SENTENCE_ENDS), (match) => match.index + match[0].length);
  const nextOffset = speaker && sentenceOffsets.find((offset) => findSpeaker(text.slice(offset), senders));
  if (!nextOffset) return [{ speaker, text }];
  return [{ speaker, text: text.slice(0, nextOffset).trim() }, ...splitParagraph(text.slice(nextOffset), senders)];
}

function parseQuote(line, senders) {
  const speaker = findSpeaker(line, senders);
  return { speaker, text: speaker ? line.slice(speaker.length + LABEL_END.length) : line };
}

/** Returns the longest name that labels `text`, or null. A name can contain punctuation, including a colon. */
function findSpeaker(text, senders) {
  const names = Array.from(text.matchAll(LABEL_ENDS), (match) => text.slice(0, match.index));
  return names.filter((name) => name && isSenderName(name, senders)).pop() ?? null;
}

function isSenderName(name, senders) {
  const delimitWords = (text) => ` ${text} `.replace(WORD_SEPARATORS, ' ');
  return senders.some((sender) => sender.includes(name) && delimitWords(sender).includes(delimitWords(name)));
}
