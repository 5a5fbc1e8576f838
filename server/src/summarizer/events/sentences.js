/** What goes beyond these limits is a pasted document rather than an announcement. They bound the work per message. */
const MAX_SENTENCE_COUNT = 80;
const MAX_TOKEN_COUNT = 120;
const MAX_END_OFFSET = 6000;

/** Returns those of `sentences`, which are of one message, that events are read from. */
export function limitSentences(sentences) {
  return sentences.filter(
    ({ index, tokens, endOffset }) =>
      index < MAX_SENTENCE_COUNT && tokens.length <= MAX_TOKEN_COUNT && endOffset <= MAX_END_OFFSET,
  );
}
