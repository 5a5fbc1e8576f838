import { findSearchMatches } from '@tachles/common';

/** Short enough that the match is on a snippet's first lines on a narrow screen. */
const MAX_LEADING_CONTEXT_LENGTH = 28;
const WHITE_SPACE = /\s+/g;

/**
 * Returns `{ text, highlights }` for the first field of `item` that contains a word of `query` which the title lacks,
 * or null when the title alone explains the match.
 */
export function findMatchSnippet(item, query) {
  const remainingQuery = query
    .split(WHITE_SPACE)
    .filter((word) => findSearchMatches(item.title, word).length === 0)
    .join(' ');
  // Each line of a detail is another quote, which must not run into the next speaker's name.
  const detailLines = item.detail.split('\n');
  const fields = [...detailLines, ...item.excerpts.map((excerpt) => excerpt.text), item.place, item.assignee];
  for (const field of fields.filter(Boolean)) {
    const line = field.replace(WHITE_SPACE, ' ');
    const [firstMatch] = findSearchMatches(line, remainingQuery);
    if (firstMatch) {
      const text = trimLeadingContext(line, firstMatch.startOffset);
      return { text, highlights: findSearchMatches(text, query) };
    }
  }
  return null;
}

function trimLeadingContext(line, matchOffset) {
  if (matchOffset <= MAX_LEADING_CONTEXT_LENGTH) return line;
  const spaceOffset = line.indexOf(' ', matchOffset - MAX_LEADING_CONTEXT_LENGTH);
  const hasWordBoundary = spaceOffset !== -1 && spaceOffset < matchOffset;
  return `…${line.slice(hasWordBoundary ? spaceOffset + 1 : matchOffset)}`;
}
