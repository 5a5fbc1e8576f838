import { addMilliseconds, DAY_MS } from '../src/lib/time.js';

function addDays(wallClock, dayCount) {
  const date = addMilliseconds(new Date(`${wallClock}Z`), dayCount * DAY_MS);
  return date.toISOString().split('T')[0];
}

/** Returns the `sourceRefs` and `sourceRanges` of an item that cites these whole messages. */
export function citeMessages(...messages) {
  return {
    sourceRefs: messages.map(({ index }) => index),
    sourceRanges: messages.map(({ index, text }) => ({ messageIndex: index, startOffset: 0, endOffset: text.length })),
  };
}

/** Returns six fixed items, dated after the last message. The nth item cites the nth message, wrapping around. */
export function summarizeFake(messages) {
  const [firstMessage] = messages;
  const { sentAt } = messages.at(-1);
  const items = [
    { type: 'todo', title: 'Bring cups', assignee: firstMessage.sender, dueAt: addDays(sentAt, 3) },
    { type: 'event', title: 'Class party', startAt: `${addDays(sentAt, 7)}T17:00`, place: 'School yard' },
    { type: 'event', title: 'Museum trip', startAt: null },
    { type: 'decision', title: 'The gift is a book voucher' },
    {
      type: 'question',
      title: 'Is there school on Friday?',
      askedBy: firstMessage.sender,
      askedAt: firstMessage.sentAt,
    },
    { type: 'topic', title: 'Party planning', detail: 'The group planned the class party.' },
  ];
  return items.map((item, index) => ({ detail: '', ...item, ...citeMessages(messages[index % messages.length]) }));
}
