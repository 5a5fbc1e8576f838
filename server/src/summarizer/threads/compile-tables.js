import { compileBilingualPhrases, findPhrases } from '../text/phrases.js';

/** Compiles each table of a language module together with its namesake in the other, since chats mix languages. */
export function compileTables(en, he) {
  return Object.fromEntries(Object.keys(en).map((name) => [name, compileBilingualPhrases(en[name], he[name])]));
}

/** Returns the labels of the phrases of `table` that occur in `tokens`. */
export function collectLabels(tokens, table) {
  return new Set(findPhrases(tokens, table).map((match) => match.label));
}
