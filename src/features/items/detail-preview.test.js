import { buildItem } from '../../../test/build-item';
import { buildDetailPreview } from './detail-preview';

const BOX = { title: 'Tick the box', detail: 'The form has a photo consent section. Tick the box if you agree.' };

const buildPreview = (fields) => buildDetailPreview(buildItem(fields), ['Dana Levi', 'Tom']);

test.each([
  BOX,
  { type: 'decision', title: 'הולכים על הכחול', detail: 'צובעים את חדר המדרגות אחרי החגים. הולכים על הכחול.' },
])('returns the detail that explains "$title"', (fields) => {
  expect(buildPreview(fields)).toBe(fields.detail);
});

test.each([
  ['Bring cups', ''],
  ['Bring cups', 'Can someone please bring cups on Friday?'],
  ['להביא כוסות, צלחות, מפיות', 'מישהו יכול בבקשה להביא את הכוסות והצלחות והמפיות?'],
])('returns null for "%s" with the detail "%s"', (title, detail) => {
  expect(buildPreview({ title, detail })).toBeNull();
});

test.each([{ type: 'event' }, { type: 'decision', poll: { voteCount: 3, totalVoteCount: 4 } }])(
  'returns null for %j',
  (fields) => {
    expect(buildPreview({ ...BOX, ...fields })).toBeNull();
  },
);

test('omits a URL', () => {
  const detail = 'Photo consent is missing for most kids. https://example.com/forms/3b?id=12';

  expect(buildPreview({ ...BOX, detail })).toBe('Photo consent is missing for most kids.');
});

test("joins the quotes without their speakers' names, and omits one that repeats the title", () => {
  const detail = 'Dana: Where is the photo consent?\nTom: Last page.\nDana: Tick the box.';

  expect(buildPreview({ ...BOX, detail })).toBe('Where is the photo consent? — Last page.');
});

test('returns null for a to-do whose title is long', () => {
  const title = 'Send the costume into school in a named carrier bag';
  const detail = `The nativity play takes place on Wednesday in the church hall. ${title}`;

  expect(buildDetailPreview({ type: 'todo', title, detail })).toBeNull();
});

test('omits a quote that is only a URL', () => {
  const detail = 'Dana: Photo consent is missing for most kids.\nTom: https://example.com/forms/3b';

  expect(buildPreview({ ...BOX, detail })).toBe('Photo consent is missing for most kids.');
});

test("keeps the names in a member's list of who brings what", () => {
  const detail = 'For the picnic on Friday: Dana: paper cups, Tom: plates and napkins';

  expect(buildPreview({ title: 'Bring tableware', detail })).toBe(detail);
});

test('returns the detail of a long title if it quotes a second member', () => {
  const title = 'Open the portal and change the amount before the first payment';
  const detail = `Tom: Does autopay update itself when dues rise?\nDana: ${title}`;

  expect(buildPreview({ title, detail })).toBe('Does autopay update itself when dues rise?');
});
