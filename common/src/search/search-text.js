import { listJoinedCompounds } from './compounds.js';
import { listStemCandidates } from './hebrew-stems.js';
import { foldCharacters } from './normalize.js';

const WORDS = /[^ -]+/g;
const HEBREW_WORDS = /[א-ת]+/g;

/**
 * Returns the text that search terms are matched against: the item's distinct normalized words, each compound again
 * without its hyphens, and each Hebrew word again without its possible prefixes. A space precedes every entry, so a
 * term can require the start of a word.
 */
export function buildSearchText({ title, detail, place, assignee, excerpts = [] }) {
  const fields = [title, detail, place, assignee, ...excerpts.map((excerpt) => excerpt.text)];
  const foldedText = foldCharacters(fields.filter(Boolean).join(' '));
  const text = [foldedText, ...listJoinedCompounds(foldedText)].join(' ');
  const stems = (text.match(HEBREW_WORDS) ?? []).flatMap(listStemCandidates);
  return ` ${[...new Set([...(text.match(WORDS) ?? []), ...stems])].join(' ')}`;
}
