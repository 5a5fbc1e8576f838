import { compilePhrases, findPhrases } from '../text/phrases.js';

function mergeTables(english, hebrew) {
  if (Array.isArray(english)) return [...english, ...hebrew];
  return Object.fromEntries(Object.keys(english).map((label) => [label, [...english[label], ...hebrew[label]]]));
}

/** Compiles each table of a language module together with its namesake in the other, since chats mix languages. */
export function compileTables(en, he) {
  return Object.fromEntries(Object.keys(en).map((name) => [name, compilePhrases(mergeTables(en[name], he[name]))]));
}

/** Returns the labels of the phrases of `table` that occur in `tokens`. */
export function collectLabels(tokens, table) {
  return new Set(findPhrases(tokens, table).map((match) => match.label));
}
