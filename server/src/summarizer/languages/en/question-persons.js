// The people whom a pronoun in a question or a decision can stand for.
import { capitalize } from '../../text/capitalize.js';
import { parseList } from '../../text/word-list.js';
import { ABBREVIATIONS, CAPITALIZED_WORD, POSSESSIVE_ENDING } from './grammar.js';

export const PRONOUNS = { male: parseList('he, hes, him, his'), female: parseList('she, shes, her') };

/** These serve as names, alone or before one. */
const TITLES = {
  male: parseList('dad, daddy, papa, grandad, granddad, grandpa, gramps, uncle'),
  female: parseList('mum, mom, mam, mummy, mama, gran, granny, grandma, nan, nana, aunt, auntie, aunty, mrs, ms, miss'),
  any: parseList('dr, coach'),
};
const ROLES = parseList(`
  teacher, headteacher, principal, tutor, instructor, doctor, nurse, dentist, vet, physio, carer, plumber, electrician, builder
  roofer, engineer, gardener, cleaner, caretaker, landlord, driver, photographer, magician, entertainer, caterer, babysitter
`);

const addPossessives = (nouns) => nouns.map((noun) => `${noun}|${noun}'s`);

export const PERSON_NOUNS = {
  male: addPossessives(TITLES.male).concat('mr'),
  female: addPossessives(TITLES.female),
  any: [...TITLES.any, ...ROLES],
};

const POSSESSIVES = parseList('my, your, his, her, their');
const GIVING_VERBS = parseList('get, give, buy, send, make');

/** Reads the person whose noun is `tokens[index]`. `name` is null for "my mum", whom a title cannot name. */
export function readPerson(tokens, index) {
  const { normalized, separator } = tokens[index];
  if (ROLES.includes(normalized)) return { name: `the ${normalized}`, tokenCount: 1 };
  if (POSSESSIVES.includes(tokens[index - 1]?.normalized)) return { name: null, tokenCount: 1 };
  const next = tokens[index + 1];
  // A surname follows "Mrs" even in lower case.
  const hasSurname = ABBREVIATIONS.includes(normalized)
    ? next?.term
    : separator === ' ' && CAPITALIZED_WORD.test(next?.text ?? '');
  const words = tokens.slice(index, index + (hasSurname ? 2 : 1)).map(({ text }) => capitalize(text));
  return { name: words.join(' ').replace(POSSESSIVE_ENDING, ''), tokenCount: words.length };
}

/** Returns the text that replaces the pronoun at `tokens[index]`. */
export function replacePronoun(tokens, index, name) {
  const { normalized, separator } = tokens[index];
  const isRecipient = tokens[index - 1]?.verbs.some(({ lemma }) => GIVING_VERBS.includes(lemma));
  const isPossessiveHer = normalized === 'her' && separator === ' ' && tokens[index + 1]?.term && !isRecipient;
  return isPossessiveHer || normalized.endsWith('s') ? `${name}'s` : name;
}
