import { normalizeWord } from './normalize.js';
import { splitTokens } from './token-patterns.js';
import { getWordId, registerWord, UNLISTED_WORD_ID } from './word-ids.js';

const MAX_LOOKBEHIND_TOKEN_COUNT = 4;

/** @typedef {{ start: number, end: number, label: string | true }} PhraseMatch Token indexes; `end` is exclusive. */

const createNode = () => ({ children: null, label: null });

function addChild(node, wordId) {
  node.children ??= new Map();
  if (!node.children.has(wordId)) node.children.set(wordId, createNode());
  return node.children.get(wordId);
}

/** Returns the word ids of one alternative of a phrase, which may be several tokens: "sign-up". */
const registerTokens = (text) => splitTokens(text).map((tokenText) => registerWord(normalizeWord(tokenText)));

function addPhrase(root, phrase, label) {
  let nodes = [root];
  for (const slot of phrase.split(' ')) {
    const alternatives = slot.split('|').map(registerTokens);
    const children = nodes.flatMap((node) => alternatives.map((wordIds) => wordIds.reduce(addChild, node)));
    nodes = slot.endsWith('?') ? [...nodes, ...children] : children;
  }
  for (const node of nodes) node.label ??= label;
}

/**
 * Compiles phrases into a trie over word ids. In a phrase, `can|could` lists alternatives and `please?` is optional.
 * A table matches only tokens that are created after it, so compile it when its module loads.
 * @param {string[] | Record<string, string[]>} phrases A list, or lists by the label that a match reports.
 * @param {{ allowPrefixes?: boolean }} options `allowPrefixes` accepts any Hebrew prefix on any word, which suits
 *   nouns. Without it only ו is accepted, on the first word.
 */
export function compilePhrases(phrases, { allowPrefixes = false } = {}) {
  const root = createNode();
  const groups = Array.isArray(phrases) ? [[true, phrases]] : Object.entries(phrases);
  for (const [label, group] of groups) group.forEach((phrase) => addPhrase(root, phrase, label));
  // Nearly every lookup fails at the first word, and an array tells that faster than the Map.
  const firstWordIds = [...(root.children?.keys() ?? [])];
  const isFirstWord = new Uint8Array(Math.max(UNLISTED_WORD_ID, ...firstWordIds) + 1);
  for (const wordId of firstWordIds) isFirstWord[wordId] = 1;
  return { root, isFirstWord, allowPrefixes };
}

/** Compiles the English and the Hebrew version of a table into one, since chats mix the languages. */
export function compileBilingualPhrases(english, hebrew, options) {
  if (Array.isArray(english)) return compilePhrases([...english, ...hebrew], options);
  const groups = Object.entries(english).map(([label, phrases]) => [label, [...phrases, ...hebrew[label]]]);
  return compilePhrases(Object.fromEntries(groups), options);
}

function getFirstNode({ root, isFirstWord }, wordId) {
  return wordId < isFirstWord.length && isFirstWord[wordId] ? root.children.get(wordId) : undefined;
}

function findUnprefixedChild(node, { unprefixedIds }) {
  let child;
  for (let index = 0; !child && index < unprefixedIds.length; index++) child = node.children.get(unprefixedIds[index]);
  return child;
}

function findFirstNode(token, table) {
  return (
    getFirstNode(table, token.wordId) ??
    (table.allowPrefixes ? findUnprefixedChild(table.root, token) : getFirstNode(table, token.conjunctId))
  );
}

function findChild(node, token, table) {
  return node.children.get(token.wordId) ?? (table.allowPrefixes ? findUnprefixedChild(node, token) : undefined);
}

/** Returns the longest PhraseMatch that continues from `firstNode`, the node of `tokens[start]`, or null. */
function completePhrase(tokens, start, table, firstNode) {
  let match = null;
  for (let node = firstNode, end = start + 1; node; end++) {
    if (node.label) match = { start, end, label: node.label };
    node = node.children && end < tokens.length ? findChild(node, tokens[end], table) : undefined;
  }
  return match;
}

/** Returns the longest PhraseMatch of `table` that begins at `tokens[start]`, or null. */
export function matchPhraseAt(tokens, start, table) {
  if (start >= tokens.length) return null;
  const firstNode = findFirstNode(tokens[start], table);
  return firstNode ? completePhrase(tokens, start, table, firstNode) : null;
}

/** Like `matchPhraseAt`, but reads `tokens[start]` as the normalized `word`, such as the lemma of a verb. */
export function matchPhraseAs(word, tokens, start, table) {
  const firstNode = getFirstNode(table, getWordId(word));
  return firstNode ? completePhrase(tokens, start, table, firstNode) : null;
}

/** Returns the Hebrew prefix that `token` has if it is the first word of a phrase of `table`. */
export function getMatchedPrefix({ normalized, forms, wordId }, table) {
  if (forms.length === 1 || getFirstNode(table, wordId)) return '';
  const word = forms.find((form) => getFirstNode(table, getWordId(form))) ?? normalized;
  return normalized.slice(0, normalized.length - word.length);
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
