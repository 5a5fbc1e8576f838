// A compound is written with or without its hyphens: "e-mail", "email". Each function takes folded text.

const INNER_HYPHENS = /(?<=\p{L})-(?=\p{L})/gu;

export function joinCompounds(foldedText) {
  return foldedText.replace(INNER_HYPHENS, '');
}

export function listInnerHyphenOffsets(foldedText) {
  return [...foldedText.matchAll(INNER_HYPHENS)].map((match) => match.index);
}

/** Returns each hyphenated compound without its hyphens. */
export function listJoinedCompounds(foldedText) {
  const compounds = foldedText.split(' ').filter((word) => word.includes('-') && joinCompounds(word) !== word);
  return compounds.map(joinCompounds);
}
