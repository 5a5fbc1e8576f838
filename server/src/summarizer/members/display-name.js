import { POSSESSIVE_ENDING } from '../languages/en/grammar.js';
import * as en from '../languages/en/names.js';
import * as he from '../languages/he/names.js';
import { tokenizeWithoutTerms } from '../text/tokens.js';

const NAME_END = /[(,|]|\s[-–]/;
/** The first word of a two-word first name: "בת שבע". */
const NAME_PARTICLE = 'בת';
const NAME_TITLES = new Set([...en.NAME_TITLES, ...he.NAME_TITLES]);
const NAME_DESCRIPTORS = new Set([...en.NAME_DESCRIPTORS, ...he.NAME_DESCRIPTORS]);

function isAfterName(token, previous) {
  return (
    token.kind !== 'word' ||
    NAME_DESCRIPTORS.has(token.normalized) ||
    POSSESSIVE_ENDING.test(token.text) ||
    NAME_END.test(previous.separator)
  );
}

/**
 * Splits a display name such as "Coach Mike Ross (U10)".
 * @returns {{ tokens: object[], firstName: object | undefined, otherNames: object[] }} All its tokens, the token of
 *   "Mike", and those of "Coach" and "Ross".
 */
export function parseDisplayName(sender) {
  const tokens = tokenizeWithoutTerms(sender);
  const start = tokens.findIndex((token) => token.kind === 'word');
  if (start === -1) return { tokens, firstName: undefined, otherNames: [] };
  const end = tokens.findIndex((token, index) => index > start && isAfterName(token, tokens[index - 1]));
  const names = tokens.slice(start, end === -1 ? undefined : end);
  const firstName = names.find((token) => !NAME_TITLES.has(token.normalized)) ?? names[0];
  return { tokens, firstName, otherNames: names.filter((token) => token !== firstName) };
}

/** Returns the first name of a parsed display name as written, or null if it has none. */
export function formatFirstName({ firstName, otherNames }) {
  if (!firstName) return null;
  const nextName = otherNames.find(({ startOffset }) => startOffset > firstName.startOffset);
  return firstName.text === NAME_PARTICLE && nextName ? `${NAME_PARTICLE} ${nextName.text}` : firstName.text;
}
