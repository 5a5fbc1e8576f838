/** A possible speaker's name and its colon, at the start of the text or after a sentence. */
const SPEAKER_LABEL = /(?:^|(?<=[.!?…:,] ))([^.!?…:,]+): /g;
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;

/**
 * Splits an item's `detail` into quotes. Each has the form "Name: text", where the name is all or part of one of
 * `senders`, and they are either on separate lines or in one paragraph. Other text has a null `speaker`.
 *
 * @returns {{ speaker: string | null, text: string }[]}
 */
export function splitQuotes(detail, senders) {
  const lines = detail.split('\n');
  return lines.flatMap((line) => {
    const labels = Array.from(line.matchAll(SPEAKER_LABEL)).filter(([, name]) => isSenderName(name, senders));
    // With one quote per line, a later name is part of the quote, as in a rota.
    return splitAtLabels(line, lines.length > 1 ? labels.filter((label) => label.index === 0) : labels);
  });
}

function splitAtLabels(line, labels) {
  const unattributedQuote = { speaker: null, text: line.slice(0, labels[0]?.index).trim() };
  const quotes = labels.map((label, index) => ({
    speaker: label[1],
    text: line.slice(label.index + label[0].length, labels[index + 1]?.index).trim(),
  }));
  return [unattributedQuote, ...quotes].filter((quote) => quote.text !== '');
}

function isSenderName(name, senders) {
  const delimitWords = (text) => ` ${text} `.replace(WORD_SEPARATORS, ' ');
  return senders.some((sender) => sender.includes(name) && delimitWords(sender).includes(delimitWords(name)));
}
