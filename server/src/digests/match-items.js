import { normalizeSearchText } from '@tachles/common';
import { HOUR_MS } from '../lib/time.js';

const MAX_TIME_ZONE_SHIFT_MS = 14 * HOUR_MS;
/** Bounds the pair count when thousands of items share a message or a title. */
const MAX_CANDIDATES_PER_KEY = 50;
/** Replies add source messages between imports, so the title is the more stable evidence. */
const TITLE_WEIGHT = 2;

function buildEntry(item) {
  const title = normalizeSearchText(item.extracted.title);
  return {
    item,
    title,
    titleWords: new Set(title.split(' ')),
    hashes: new Set(item.sourceHashes),
    sentAtMs: Date.parse(`${item.sentAt}Z`),
  };
}

function computeJaccardIndex(firstSet, secondSet) {
  const sharedCount = [...firstSet].filter((value) => secondSet.has(value)).length;
  return sharedCount / (firstSet.size + secondSet.size - sharedCount);
}

function scoreSimilarity(entry, previous) {
  const titleSimilarity = computeJaccardIndex(entry.titleWords, previous.titleWords);
  return computeJaccardIndex(entry.hashes, previous.hashes) + TITLE_WEIGHT * titleSimilarity;
}

/** Each pass pairs the remaining items of one type that share a key and have a positive score, best score first. */
const MATCHING_PASSES = [
  // A shared source message and the same title, which distinguishes the items of a message that has several.
  { listKeys: ({ hashes, title }) => [...hashes].map((hash) => `${hash}:${title}`), scorePair: scoreSimilarity },
  // A shared source message.
  { listKeys: ({ hashes }) => [...hashes], scorePair: scoreSimilarity },
  // A renamed contact or another time zone on the phone changes the hashes, but not the title.
  {
    listKeys: ({ title }) => [title],
    scorePair: (entry, previous) => MAX_TIME_ZONE_SHIFT_MS - Math.abs(entry.sentAtMs - previous.sentAtMs),
  },
];

function listScoredPairs(entries, previousEntries, { listKeys, scorePair }) {
  const listTypedKeys = (entry) => listKeys(entry).map((key) => `${entry.item.type}:${key}`);
  const candidatesByKey = new Map();
  for (const previous of previousEntries) {
    for (const key of listTypedKeys(previous)) {
      const candidates = candidatesByKey.get(key) ?? [];
      if (candidates.length < MAX_CANDIDATES_PER_KEY) candidatesByKey.set(key, [...candidates, previous]);
    }
  }
  return entries
    .flatMap((entry) => {
      const candidates = new Set(listTypedKeys(entry).flatMap((key) => candidatesByKey.get(key) ?? []));
      return [...candidates].map((previous) => ({ entry, previous, score: scorePair(entry, previous) }));
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}

/** Returns a one-to-one Map from each matched member of `items` to its version in `previousItems`. */
export function matchItems(items, previousItems) {
  const matches = new Map();
  if (previousItems.length === 0) return matches;
  const unmatchedEntries = new Set(items.map(buildEntry));
  const unmatchedPreviousEntries = new Set(previousItems.map(buildEntry));
  for (const pass of MATCHING_PASSES) {
    for (const { entry, previous } of listScoredPairs([...unmatchedEntries], unmatchedPreviousEntries, pass)) {
      if (!unmatchedEntries.has(entry) || !unmatchedPreviousEntries.has(previous)) continue;
      matches.set(entry.item, previous.item);
      unmatchedEntries.delete(entry);
      unmatchedPreviousEntries.delete(previous);
    }
  }
  return matches;
}
