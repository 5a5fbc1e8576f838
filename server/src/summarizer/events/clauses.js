// Locates a date or a place among the clauses of its message or sentence.

/** Returns the one of `clauses` in which the date or place `span` starts. */
export function findClauseOf(span, { clauses }) {
  let index = clauses.length - 1;
  while (index > 0 && clauses[index].startOffset > span.startOffset) index--;
  return clauses[index];
}

export const isInClause = ({ startOffset }, clause) =>
  clause.startOffset <= startOffset && startOffset < clause.endOffset;
export const isInClauses = (span, clauses) => clauses.length > 0 && clauses.some((clause) => isInClause(span, clause));
