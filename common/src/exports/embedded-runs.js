import { detectHeaderFormat } from './header-format.js';

/**
 * The end of an entry's body, from its first header with the other clock: 12 hours in a file of 24, or the reverse.
 *
 * @typedef {object} EmbeddedRun
 * @property {string} text Starts with a line break.
 * @property {import('./header-format.js').HeaderFormat} format
 * @property {string} previousSentAt Of the entry that contains the run.
 * @property {string | null} nextSentAt Of the following entry; null at the end of the file.
 */

/** Returns `{ runs, addEntry }`. `addEntry` takes every entry of a file in `format`, in order. */
export function createRunCollector({ lineBreak, hasDayPeriod }) {
  const runs = [];
  let openRun = null;

  function findRun(sentAt, body) {
    const lines = body.slice(body.indexOf(lineBreak));
    const format = detectHeaderFormat(lines, (candidate) => candidate.hasDayPeriod !== hasDayPeriod);
    return (
      format && { text: lines.slice(lines.search(format.pattern)), format, previousSentAt: sentAt, nextSentAt: null }
    );
  }

  function addEntry(sentAt, body, hasHeaderLikeLine) {
    if (openRun) openRun.nextSentAt = sentAt;
    openRun = hasHeaderLikeLine ? findRun(sentAt, body) : null;
    if (openRun) runs.push(openRun);
  }

  return { runs, addEntry };
}
