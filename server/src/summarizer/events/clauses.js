// Locates a date or a place among the clauses of its message or sentence.

/** Returns the one of `clauses` in which the date or place `span` starts. */
export function findClauseOf(span, { clauses }) {
  return clauses.findLast(({ startOffset }) => startOffset <= span.startOffset) ?? clauses[0];
}

export const isInClauses = ({ startOffset }, clauses) =>
  clauses.some((clause) => clause.startOffset <= startOffset && startOffset < clause.endOffset);
