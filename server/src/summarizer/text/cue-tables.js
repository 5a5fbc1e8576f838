import { compileBilingualPhrases } from './phrases.js';

/** Compiles each table of a language module together with its namesake in the other, since chats mix languages. */
export function compileTables(en, he) {
  return Object.fromEntries(Object.keys(en).map((name) => [name, compileBilingualPhrases(en[name], he[name])]));
}
