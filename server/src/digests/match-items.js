import { normalizeSearchText } from '@tachles/common';
import { HOUR_MS } from '../lib/time.js';
import { getWordSet } from '../lib/words.js';

const MAX_TIME_ZONE_SHIFT_MS = 14 * HOUR_MS;
/** Bounds the pair count when thousands of items share a message or a title. */
const MAX_CANDIDATES_PER_KEY = 50;
/** Replies add source messages between imports, so the title is the more stable evidence. */
const TITLE_WEIGHT = 2;

/** Each rule pairs items that share a key and have a positive score, best score first. */
const SIMILARITY_RULES = [
  // Titles distinguish the items of a message that has several.
  { listKeys: listSourceKeys, scorePair: scoreSharedSources },
  // A renamed contact or another time zone on the phone changes the hashes, but not the text.
  { listKeys: listTextKeys, scorePair: scoreSharedText },
];

function listSourceKeys({ type, hashes }) {
  return [...hashes].map((hash) => `${type}:${hash}`);
}

function listTextKeys({ type, title, firstText }) {
  return [`${type}:title:${title}`, `${type}:message:${firstText}`];
}

function computeJaccardIndex(firstSet, secondSet) {
  const sharedCount = [...firstSet].filter((value) => secondSet.has(value)).length;
  return sharedCount === 0 ? 0 : sharedCount / (firstSet.size + secondSet.size - sharedCount);
}

function scoreSharedSources(entry, previous) {
  const titleSimilarity = computeJaccardIndex(entry.titleWords, previous.titleWords);
  // A reply to one task can start another, which must not inherit the first one's done or dismissed flag.
  if (entry.type === 'todo' && titleSimilarity === 0 && entry.firstHash !== previous.firstHash) return 0;
  return computeJaccardIndex(entry.hashes, previous.hashes) + titleSimilarity * TITLE_WEIGHT;
}

function scoreSharedText(entry, previous) {
  const proximity = 1 - Math.abs(entry.firstSentAtMs - previous.firstSentAtMs) / MAX_TIME_ZONE_SHIFT_MS;
  return proximity * computeJaccardIndex(entry.titleWords, previous.titleWords);
}

/** A message belongs to one topic, but can hold several items of another type. */
function scoreMerge(entry, previous) {
  return Number(entry.type === 'topic' || [...previous.titleWords].every((word) => entry.titleWords.has(word)));
}

function groupByKeys(values, listKeys) {
  const groups = new Map();
  for (const value of values) {
    for (const key of listKeys(value)) {
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(value);
    }
  }
  return groups;
}

/** Pairs the items that have the same type, title and source messages, in order. */
function matchIdenticalItems(items, previousItems) {
  const getKey = ({ type, sourceHashes, extracted }) => `${type}:${sourceHashes.join()}:${extracted.title}`;
  const candidatesByKey = groupByKeys(previousItems, (item) => [getKey(item)]);
  const pairs = items.map((item) => [item, candidatesByKey.get(getKey(item))?.shift()]);
  return new Map(pairs.filter(([, previousItem]) => previousItem !== undefined));
}

function buildEntry(item, messageHashes) {
  const { title, excerpts } = item.extracted;
  return {
    item,
    type: item.type,
    title: normalizeSearchText(title),
    titleWords: getWordSet(title),
    hashes: new Set(item.sourceHashes),
    firstHash: item.sourceHashes.find((hash) => messageHashes.has(hash)),
    firstText: excerpts[0].text,
    firstSentAtMs: Date.parse(`${excerpts[0].sentAt}Z`),
  };
}

function listScoredPairs(entries, previousEntries, { listKeys, scorePair }) {
  const candidatesByKey = groupByKeys(previousEntries, listKeys);
  const listCandidates = (key) => candidatesByKey.get(key)?.slice(0, MAX_CANDIDATES_PER_KEY) ?? [];
  return entries
    .flatMap((entry) =>
      Array.from(new Set(listKeys(entry).flatMap(listCandidates)), (previous) => ({
        item: entry.item,
        previousItem: previous.item,
        score: scorePair(entry, previous),
      })),
    )
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}

/**
 * Returns a one-to-one Map from each matched member of `items` to its version in `previousItems`.
 * `messageHashes` is the Set of the messages in the export of `items`.
 */
export function matchItems(items, previousItems, messageHashes) {
  const matches = matchIdenticalItems(items, previousItems);
  const matchedItems = new Set([...matches].flat());
  const isUnmatched = (item) => !matchedItems.has(item);
  const listUnmatchedEntries = (candidates) =>
    candidates.filter(isUnmatched).map((item) => buildEntry(item, messageHashes));
  for (const rule of SIMILARITY_RULES) {
    const previousEntries = listUnmatchedEntries(previousItems);
    if (previousEntries.length === 0) break;
    for (const { item, previousItem } of listScoredPairs(listUnmatchedEntries(items), previousEntries, rule)) {
      if (!isUnmatched(item) || !isUnmatched(previousItem)) continue;
      matches.set(item, previousItem);
      matchedItems.add(item).add(previousItem);
    }
  }
  return matches;
}

/** Returns the Set of the `previousItems` that share a message with one of `items` and would duplicate it. */
export function findMergedItems(items, previousItems, messageHashes) {
  if (previousItems.length === 0) return new Set();
  const buildEntries = (candidates) => candidates.map((item) => buildEntry(item, messageHashes));
  const rule = { listKeys: listSourceKeys, scorePair: scoreMerge };
  return new Set(
    listScoredPairs(buildEntries(items), buildEntries(previousItems), rule).map((pair) => pair.previousItem),
  );
}
