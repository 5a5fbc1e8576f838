import { compileBilingualPhrases, findPhrase } from './phrases.js';

/** Most texts have no cue, so they share one set. */
const NO_LABELS = new Set();

/** Compiles each table of a language module together with its namesake in the other, since chats mix languages. */
export function compileTables(en, he) {
  return Object.fromEntries(Object.keys(en).map((name) => [name, compileBilingualPhrases(en[name], he[name])]));
}

/** Returns the labels of the phrases of `table` that occur in `tokens`. The result must not be modified. */
export function collectLabels(tokens, table) {
  let labels = NO_LABELS;
  for (let match = findPhrase(tokens, table); match; match = findPhrase(tokens, table, match.end)) {
    if (labels === NO_LABELS) labels = new Set();
    labels.add(match.label);
  }
  return labels;
}
