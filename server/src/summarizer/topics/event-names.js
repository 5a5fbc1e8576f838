import { HEBREW_PREPOSITION_PREFIX } from '../languages/he/grammar.js';
import { flatMapArray } from '../text/collections.js';
import { UNLISTED_WORD_ID } from '../text/word-ids.js';

/** A listed word that starts with the letter of a preposition is taken as a whole: בית, ליגה. */
function startsComplement({ isStopWord, normalized, wordId }, index) {
  return index > 0 && (isStopWord || (wordId === UNLISTED_WORD_ID && HEBREW_PREPOSITION_PREFIX.test(normalized)));
}

/** Returns the tokens of a noun phrase before its complement: "Trip" of "Trip to the zoo". */
export function removeComplement(tokens) {
  const end = tokens.findIndex(startsComplement);
  return end === -1 ? tokens : tokens.slice(0, end);
}

/**
 * Returns the keywords by which a message can name `event`: those of its title before any complement ("to the zoo"),
 * with the head noun first. A title is plain text, so they are taken from the event's sources.
 */
export function listNameKeywords({ sourceRefs }, titleTokens, { chat: { messages }, listKeywords }) {
  const words = [...removeComplement(titleTokens)];
  // The head of a noun phrase is its first word in Hebrew, and its last in English.
  if (words[0]?.language !== 'he') words.reverse();
  const sourceTokens = flatMapArray(sourceRefs, (index) => messages[index].tokens);
  const findSourceToken = ({ forms }) =>
    sourceTokens.find(
      (token) =>
        token.term &&
        (token.forms.includes(forms[0]) || forms.includes(token.normalized) || token.forms.at(-1) === forms.at(-1)),
    );
  return listKeywords(words.map(findSourceToken).filter(Boolean)).filter(({ kind }) => kind !== 'name');
}
