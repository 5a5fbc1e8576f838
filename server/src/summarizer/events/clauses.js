// Locates a date or a place among the clauses of its message.

/** Returns the clause of `message` in which `date` starts. */
export function findClauseOf(date, { clauses }) {
  return clauses.findLast(({ startOffset }) => startOffset <= date.startOffset) ?? clauses[0];
}

export const isInClauses = ({ startOffset }, clauses) =>
  clauses.some((clause) => clause.startOffset <= startOffset && startOffset < clause.endOffset);
