import { ATOMIC_RUNS, getTextDirection, ISOLATE_INITIATORS, ISOLATE_TERMINATOR } from './bidi';

/** @typedef {{ startOffset: number, endOffset: number }} Range */

/** @returns {Range} The first occurrence of `substring`, which `text` must contain. */
export function findRange(text, substring) {
  const startOffset = text.indexOf(substring);
  return { startOffset, endOffset: startOffset + substring.length };
}

/**
 * Splits `text` into lines, each with the part of `highlights` that it contains, in offsets relative to the line.
 * @param {Range[]} highlights
 */
export function splitLines(text, highlights) {
  let lineOffset = 0;
  return text.split('\n').map((line) => {
    const lineHighlights = highlights
      .map(({ startOffset, endOffset }) => ({
        startOffset: Math.max(startOffset - lineOffset, 0),
        endOffset: Math.min(endOffset - lineOffset, line.length),
      }))
      .filter(({ startOffset, endOffset }) => startOffset < endOffset);
    lineOffset += line.length + 1;
    return { text: line, highlights: lineHighlights };
  });
}

/**
 * Splits `text` at the boundaries of `highlights`, which may overlap, and isolates the phone numbers, URLs, mentions
 * and time ranges that run against `direction`. An isolate may span segments, since they render as one paragraph.
 * @param {Range[]} highlights
 * @returns {{ text: string, isHighlighted: boolean }[]}
 */
export function buildSegments(text, highlights, direction) {
  const runs = findOpposingRuns(text, direction);
  const offsets = listBoundaries([...highlights, ...runs], text.length);
  const initiators = new Map(runs.map((run) => [run.startOffset, ISOLATE_INITIATORS[run.direction]]));
  const terminators = new Map(runs.map((run) => [run.endOffset, ISOLATE_TERMINATOR]));

  const segments = [];
  for (let index = 1; index < offsets.length; index += 1) {
    const startOffset = offsets[index - 1];
    const endOffset = offsets[index];
    const segmentText =
      (initiators.get(startOffset) ?? '') + text.slice(startOffset, endOffset) + (terminators.get(endOffset) ?? '');
    const isHighlighted = highlights.some((range) => range.startOffset <= startOffset && startOffset < range.endOffset);
    const previousSegment = segments[segments.length - 1];
    if (previousSegment?.isHighlighted === isHighlighted) previousSegment.text += segmentText;
    else segments.push({ text: segmentText, isHighlighted });
  }
  return segments;
}

function findOpposingRuns(text, direction) {
  return Array.from(text.matchAll(ATOMIC_RUNS), (match) => ({
    startOffset: match.index,
    endOffset: match.index + match[0].length,
    direction: match[0].startsWith('@') ? (getTextDirection(match[0]) ?? 'ltr') : 'ltr',
  })).filter((run) => run.direction !== direction);
}

function listBoundaries(ranges, textLength) {
  const offsets = new Set([0, textLength, ...ranges.flatMap((range) => [range.startOffset, range.endOffset])]);
  return [...offsets].filter((offset) => offset >= 0 && offset <= textLength).sort((first, second) => first - second);
}
