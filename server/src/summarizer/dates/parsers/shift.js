/** Returns the noun that starts at `first`, after an optional "last", "this" or "next". */
export function skipShift(first) {
  return first.tags.shift === undefined ? first : first.next;
}

/** Parses "last", "this" or "next" at `first` or, as Hebrew has it, after `noun`, into `{ shift, last }`. */
export function parseShift(first, noun) {
  const { trailingShift } = noun.next.tags;
  if (trailingShift !== undefined) return { shift: trailingShift, last: noun.next };
  return { shift: first.tags.shift ?? null, last: noun };
}
