import { normalizeWord } from './normalize.js';
import { splitTokens } from './token-patterns.js';

const HEBREW_CONJUNCTION = 'ו';
const MAX_LOOKBEHIND_TOKEN_COUNT = 4;

/** @typedef {{ start: number, end: number, label: string | true }} PhraseMatch Token indexes; `end` is exclusive. */

const createNode = () => ({ children: new Map(), label: null });

function addWord(parent, word) {
  return splitTokens(word).reduce((node, tokenText) => {
    const key = normalizeWord(tokenText);
    if (!node.children.has(key)) node.children.set(key, createNode());
    return node.children.get(key);
  }, parent);
}

function addPhrase(root, phrase, label) {
  let nodes = [root];
  for (const slot of phrase.split(' ')) {
    const children = nodes.flatMap((node) => slot.split('|').map((word) => addWord(node, word)));
    nodes = slot.endsWith('?') ? [...nodes, ...children] : children;
  }
  for (const node of nodes) node.label ??= label;
}

/**
 * Compiles phrases into a trie over tokens. In a phrase, `can|could` lists alternatives and `please?` is optional.
 * @param {string[] | Record<string, string[]>} phrases A list, or lists by the label that a match reports.
 * @param {{ allowPrefixes?: boolean }} options `allowPrefixes` accepts any Hebrew prefix on any word, which suits
 *   nouns. Without it only ו is accepted, on the first word.
 */
export function compilePhrases(phrases, { allowPrefixes = false } = {}) {
  const root = createNode();
  const groups = Array.isArray(phrases) ? [[true, phrases]] : Object.entries(phrases);
  for (const [label, group] of groups) group.forEach((phrase) => addPhrase(root, phrase, label));
  return { root, allowPrefixes };
}

/** Compiles the English and the Hebrew version of a table into one, since chats mix the languages. */
export function compileBilingualPhrases(english, hebrew, options) {
  if (Array.isArray(english)) return compilePhrases([...english, ...hebrew], options);
  const groups = Object.entries(english).map(([label, phrases]) => [label, [...phrases, ...hebrew[label]]]);
  return compilePhrases(Object.fromEntries(groups), options);
}

function findChild(node, token, table) {
  const { forms } = token;
  let child = node.children.get(token.normalized);
  if (child || forms.length < 2) return child;
  if (!table.allowPrefixes)
    return node === table.root && forms[0].startsWith(HEBREW_CONJUNCTION) ? node.children.get(forms[1]) : child;
  for (let index = 1; !child && index < forms.length; index++) child = node.children.get(forms[index]);
  return child;
}

/** Returns the longest PhraseMatch of `table` that begins at `tokens[start]`, or null. */
export function matchPhraseAt(tokens, start, table) {
  let match = null;
  let node = table.root;
  for (let index = start; index < tokens.length; index++) {
    node = findChild(node, tokens[index], table);
    if (!node) break;
    if (node.label) match = { start, end: index + 1, label: node.label };
  }
  return match;
}

/** Returns the first PhraseMatch of `table` in `tokens` at or after `fromIndex`, or null. */
export function findPhrase(tokens, table, fromIndex = 0) {
  for (let start = fromIndex; start < tokens.length; start++) {
    const match = matchPhraseAt(tokens, start, table);
    if (match) return match;
  }
  return null;
}

/** Returns every non-overlapping PhraseMatch of `table` in `tokens`. */
export function findPhrases(tokens, table) {
  const matches = [];
  for (let match = findPhrase(tokens, table); match; match = findPhrase(tokens, table, match.end)) matches.push(match);
  return matches;
}

export function hasPhrase(tokens, table) {
  return findPhrase(tokens, table) !== null;
}

/** Returns the index of the first token at or after `start` that is not part of a run of phrases of `table`. */
export function skipPhrases(tokens, start, table) {
  let index = start;
  for (let match; (match = matchPhraseAt(tokens, index, table));) index = match.end;
  return index;
}

/** Returns the longest PhraseMatch of `table` that ends just before `tokens[end]`, or null. */
export function matchPhraseBefore(tokens, end, table) {
  for (let start = Math.max(end - MAX_LOOKBEHIND_TOKEN_COUNT, 0); start < end; start++) {
    const match = matchPhraseAt(tokens, start, table);
    if (match?.end === end) return match;
  }
  return null;
}

/** Returns `tokens` without the phrases of `table`. */
export function removePhrases(tokens, table) {
  const matches = findPhrases(tokens, table);
  if (matches.length === 0) return tokens;
  return tokens.filter((_, index) => !matches.some(({ start, end }) => index >= start && index < end));
}
