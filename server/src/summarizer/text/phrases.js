import { flatMapArray } from './collections.js';
import { normalizeWord } from './normalize.js';
import { splitTokens } from './token-patterns.js';
import { getWordId, NO_WORD_IDS, registerWord, UNLISTED_WORD_ID, WORD_ID_LIMIT } from './word-ids.js';

/** Is no node's child, so it also stands for a missing child. */
const ROOT_NODE = 0;
const NODE_LIMIT = 2 ** 14;
const MAX_LOOKBEHIND_TOKEN_COUNT = 4;
/** The number of `firstNodes` entries in one cache line. */
const COLUMN_COUNT = 32;

/** @typedef {{ start: number, end: number, label: string | true }} PhraseMatch Token indexes; `end` is exclusive. */

/**
 * A trie over word ids. A node is an index into `labels` and `childMasks`.
 * @typedef {object} PhraseTable
 * @property {(string | true | null)[]} labels The label of the phrase that ends at each node.
 * @property {number[]} childMasks For each node, the `getWordBit` of every word that can follow it.
 * @property {Map<number, number>} nodesByEdge See `getEdgeKey`.
 * @property {Uint16Array} firstNodes The root's children, where nearly every match fails. It is a matrix with a row for
 *   each word id, which tables share: a stage tests one word against many of its tables.
 * @property {number} column That of this table in `firstNodes`.
 * @property {string[]} labelNames
 * @property {import('./flags.js').Flags | null} unsetFlags Set by `getUnsetFlags`.
 * @property {number} maxLength The token count of its longest phrase.
 * @property {boolean} allowPrefixes
 */

let latestTable = null;

const getEdgeKey = (parentNode, wordId) => parentNode * WORD_ID_LIMIT + wordId;
/** A shift count is taken modulo 32. */
const getWordBit = (wordId) => 1 << wordId;

function createTable(labelNames, allowPrefixes) {
  const column = latestTable ? (latestTable.column + 1) % COLUMN_COUNT : 0;
  const firstNodes = column > 0 ? latestTable.firstNodes : new Uint16Array(WORD_ID_LIMIT * COLUMN_COUNT);
  latestTable = {
    labels: [null],
    childMasks: [0],
    nodesByEdge: new Map(),
    firstNodes,
    column,
    labelNames,
    unsetFlags: null,
    maxLength: 0,
    allowPrefixes,
  };
  return latestTable;
}

const getFirstNode = ({ firstNodes, column }, wordId) => firstNodes[wordId * COLUMN_COUNT + column];

function getChild({ childMasks, nodesByEdge }, node, wordId) {
  if (wordId === UNLISTED_WORD_ID || (childMasks[node] & getWordBit(wordId)) === 0) return ROOT_NODE;
  return nodesByEdge.get(getEdgeKey(node, wordId)) ?? ROOT_NODE;
}

function addChild(table, parentNode, wordId) {
  const existingNode = parentNode === ROOT_NODE ? getFirstNode(table, wordId) : getChild(table, parentNode, wordId);
  if (existingNode) return existingNode;
  const node = table.labels.length;
  if (node === NODE_LIMIT) throw new RangeError(`node count of a phrase table exceeds NODE_LIMIT ${NODE_LIMIT}`);
  table.labels.push(null);
  table.childMasks.push(0);
  table.childMasks[parentNode] |= getWordBit(wordId);
  if (parentNode === ROOT_NODE) table.firstNodes[wordId * COLUMN_COUNT + table.column] = node;
  else table.nodesByEdge.set(getEdgeKey(parentNode, wordId), node);
  return node;
}

/** Returns the word ids of one alternative of a phrase, which may be several tokens: "sign-up". */
const registerTokens = (text) => splitTokens(text).map((tokenText) => registerWord(normalizeWord(tokenText)));

function addPhrase(table, phrase, label) {
  const addPath = (startNode, wordIds) => wordIds.reduce((node, wordId) => addChild(table, node, wordId), startNode);
  let nodes = [ROOT_NODE];
  let maxLength = 0;
  for (const slot of phrase.split(' ')) {
    const alternatives = slot.split('|').map(registerTokens);
    maxLength += Math.max(...alternatives.map((wordIds) => wordIds.length));
    const children = flatMapArray(nodes, (node) => alternatives.map((wordIds) => addPath(node, wordIds)));
    nodes = slot.endsWith('?') ? [...nodes, ...children] : children;
  }
  table.maxLength = Math.max(table.maxLength, maxLength);
  for (const node of nodes) table.labels[node] ??= label;
}

/**
 * Compiles phrases into a trie over word ids. In a phrase, `can|could` lists alternatives and `please?` is optional.
 * A table matches only tokens that are created after it, so compile it when its module loads.
 * @param {string[] | Record<string, string[]>} phrases A list, or lists by the label that a match reports.
 * @param {{ allowPrefixes?: boolean }} options `allowPrefixes` accepts any Hebrew prefix on any word, which suits
 *   nouns. Without it only ו is accepted, on the first word.
 * @returns {PhraseTable}
 */
export function compilePhrases(phrases, { allowPrefixes = false } = {}) {
  const groups = Array.isArray(phrases) ? [[true, phrases]] : Object.entries(phrases);
  const table = createTable(Array.isArray(phrases) ? [] : Object.keys(phrases), allowPrefixes);
  for (const [label, group] of groups) group.forEach((phrase) => addPhrase(table, phrase, label));
  return table;
}

/** Compiles the English and the Hebrew version of a table into one, since chats mix the languages. */
export function compileBilingualPhrases(english, hebrew, options) {
  if (Array.isArray(english)) return compilePhrases([...english, ...hebrew], options);
  const groups = Object.entries(english).map(([label, phrases]) => [label, [...phrases, ...hebrew[label]]]);
  return compilePhrases(Object.fromEntries(groups), options);
}

function findUnprefixedFirstNode(table, { unprefixedIds, conjunctId }) {
  if (!table.allowPrefixes) return getFirstNode(table, conjunctId);
  let node = ROOT_NODE;
  for (let index = 0; !node && index < unprefixedIds.length; index++) node = getFirstNode(table, unprefixedIds[index]);
  return node;
}

function findFirstNode(table, token) {
  const node = getFirstNode(table, token.wordId);
  return node || token.unprefixedIds === NO_WORD_IDS ? node : findUnprefixedFirstNode(table, token);
}

function findChild(table, parentNode, { wordId, unprefixedIds }) {
  let node = getChild(table, parentNode, wordId);
  if (!table.allowPrefixes) return node;
  for (let index = 0; !node && index < unprefixedIds.length; index++)
    node = getChild(table, parentNode, unprefixedIds[index]);
  return node;
}

/** Returns the longest PhraseMatch that continues from `firstNode`, the node of `tokens[start]`, or null. */
function completePhrase(tokens, start, table, firstNode) {
  let match = null;
  for (let node = firstNode, end = start + 1; node; end++) {
    const label = table.labels[node];
    if (label) match = { start, end, label };
    node = end < tokens.length ? findChild(table, node, tokens[end]) : ROOT_NODE;
  }
  return match;
}

/** Returns the longest PhraseMatch of `table` that begins at `tokens[start]`, or null. */
export function matchPhraseAt(tokens, start, table) {
  if (start >= tokens.length) return null;
  const firstNode = findFirstNode(table, tokens[start]);
  return firstNode ? completePhrase(tokens, start, table, firstNode) : null;
}

/** Like `matchPhraseAt`, but reads `tokens[start]` as the normalized `word`, such as the lemma of a verb. */
export function matchPhraseAs(word, tokens, start, table) {
  const firstNode = getFirstNode(table, getWordId(word));
  return firstNode ? completePhrase(tokens, start, table, firstNode) : null;
}

/** Returns the Hebrew prefix that `token` has if it is the first word of a phrase of `table`. */
export function getMatchedPrefix({ normalized, forms, wordId, unprefixedIds }, table) {
  if (unprefixedIds === NO_WORD_IDS || getFirstNode(table, wordId)) return '';
  const formIndex = unprefixedIds.findIndex((unprefixedId) => getFirstNode(table, unprefixedId)) + 1;
  return normalized.slice(0, normalized.length - forms[formIndex].length);
}

/** Returns the first PhraseMatch of `table` in `tokens` at or after `fromIndex`, or null. */
export function findPhrase(tokens, table, fromIndex = 0) {
  for (let start = fromIndex; start < tokens.length; start++) {
    const firstNode = findFirstNode(table, tokens[start]);
    const match = firstNode ? completePhrase(tokens, start, table, firstNode) : null;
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
  for (let start = Math.max(end - Math.min(table.maxLength, MAX_LOOKBEHIND_TOKEN_COUNT), 0); start < end; start++) {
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
