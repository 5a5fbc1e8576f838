import { mergeRanges } from '../ranges.js';
import { joinCompounds, listInnerHyphenOffsets, listJoinedCompounds } from './compounds.js';
import { foldCharacters } from './normalize.js';
import { parseQuery } from './terms.js';

const PREFIX_CONTEXT_LENGTH = 8;
const ENDS_AT_STEM_START = /(?:^|[^א-ת])[ובלהמשכ]*$/;

/** Returns the sorted, disjoint `{ startOffset, endOffset }` ranges of `text` that match a word of `query`. */
export function findSearchMatches(text, query) {
  const queryWords = listHighlightWords(query);
  const ranges = listFoldings(text).flatMap(({ foldedText, sourceOffsets }) =>
    queryWords
      .flatMap((queryWord) => findWordRanges(foldedText, queryWord))
      .map((range) => mapToSourceRange(range, sourceOffsets)),
  );
  return mergeRanges(ranges);
}

/** "e-mail" highlights "email" and "mail", but not every "e". */
function listHighlightWords(query) {
  const compoundWords = listJoinedCompounds(foldCharacters(query)).flatMap(parseQuery);
  const queryWords = parseQuery(query).filter(({ word }) => word.length > 1 || compoundWords.length === 0);
  return [...queryWords, ...compoundWords];
}

/** Returns `text` folded with its compounds as written and, if it has any, with them joined. */
function listFoldings(text) {
  const folding = foldWithOffsets(text);
  const hyphenOffsets = listInnerHyphenOffsets(folding.foldedText);
  if (hyphenOffsets.length === 0) return [folding];
  const sourceOffsets = folding.sourceOffsets.filter((_, offset) => !hyphenOffsets.includes(offset));
  return [folding, { foldedText: joinCompounds(folding.foldedText), sourceOffsets }];
}

function findWordRanges(foldedText, { word, stem, fallbackTerm }) {
  const ranges = [
    ...findOccurrences(foldedText, word),
    ...findOccurrences(foldedText, stem).filter(({ startOffset }) => isStemStart(foldedText, startOffset)),
  ];
  return ranges.length > 0 ? ranges : findOccurrences(foldedText, fallbackTerm);
}

/** `sourceOffsets[i]` is the offset in `text` of the character that produced `foldedText[i]`. */
function foldWithOffsets(text) {
  let foldedText = '';
  let offset = 0;
  const sourceOffsets = [];
  for (const character of text) {
    foldedText += foldCharacters(character);
    while (sourceOffsets.length < foldedText.length) sourceOffsets.push(offset);
    offset += character.length;
  }
  sourceOffsets.push(text.length);
  return { foldedText, sourceOffsets };
}

function mapToSourceRange({ startOffset, endOffset }, sourceOffsets) {
  // A ligature folds to several characters, and a match that ends inside one covers all of it.
  let nextIndex = endOffset;
  while (sourceOffsets[nextIndex] === sourceOffsets[endOffset - 1]) nextIndex += 1;
  return { startOffset: sourceOffsets[startOffset], endOffset: sourceOffsets[nextIndex] };
}

function findOccurrences(text, term) {
  const ranges = [];
  for (let offset = text.indexOf(term); offset !== -1; offset = text.indexOf(term, offset + term.length)) {
    ranges.push({ startOffset: offset, endOffset: offset + term.length });
  }
  return ranges;
}

function isStemStart(text, offset) {
  return ENDS_AT_STEM_START.test(text.slice(Math.max(0, offset - PREFIX_CONTEXT_LENGTH), offset));
}
