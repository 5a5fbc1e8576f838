import { hash } from 'node:crypto';
import { buildSearchText } from '@tachles/common';
import { buildExcerpts } from './excerpts.js';
import { createStatementFinder } from './statements.js';
import { validateSummarizerItem } from './summarizer-output.js';

const MINUTE_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const MESSAGE_HASH_LENGTH = 16;

/** Identifies a message across exports, in which its index differs. Android exports have no seconds. */
function hashMessage({ sender, sentAt, text }) {
  const identity = `${sentAt.slice(0, MINUTE_PRECISION_LENGTH)}\0${sender}\0${text}`;
  return hash('sha256', identity, 'base64url').slice(0, MESSAGE_HASH_LENGTH);
}

const isCancelledTodo = (candidate) => candidate?.type === 'todo' && candidate.cancelled === true;

function buildItem({ type, sourceRanges, ...fields }, { messages, messageHashes, findStatementTimes }) {
  const { sourceRefs } = fields;
  const excerpts = buildExcerpts(messages, sourceRefs, sourceRanges);
  const extracted = { ...fields, excerpts, statedAt: findStatementTimes(fields) };
  return {
    type,
    sentAt: messages[sourceRefs.at(-1)].sentAt,
    extracted,
    searchText: buildSearchText(extracted),
    sourceRanges,
    sourceHashes: [...new Set(sourceRefs.map((index) => messageHashes[index]))],
  };
}

/**
 * Returns `buildDigest`, the CPU-bound part of a job. It performs no I/O, so it can run on a worker thread.
 * `buildDigest` resolves to `{ items, cancelledTodos, messageHashes, invalidItemCount }`. `cancelledTodos` are not
 * stored: they only identify the to-dos of earlier imports that the group has since called off.
 */
export function createDigestBuilder(summarize) {
  return async function buildDigest({ messagesJson, langHint, dateOrder, timeZone }) {
    const messages = JSON.parse(messagesJson);
    const messageHashes = messages.map(hashMessage);
    const candidates = await summarize(messages, langHint, { dateOrder, timeZone, includeCancelledTodos: true });
    const findStatementTimes = createStatementFinder(messages, dateOrder);
    const buildValidItems = (someCandidates) =>
      someCandidates
        .map((candidate) => validateSummarizerItem(candidate, messages))
        .filter(Boolean)
        .map((item) => buildItem(item, { messages, messageHashes, findStatementTimes }));
    const items = buildValidItems(candidates.filter((candidate) => !isCancelledTodo(candidate)));
    const cancelledTodos = buildValidItems(candidates.filter(isCancelledTodo));
    const invalidItemCount = candidates.length - items.length - cancelledTodos.length;
    return { items, cancelledTodos, messageHashes, invalidItemCount };
  };
}
