import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../../../test/interactions';
import { getDay, renderDigest } from '../../../../test/item-screens';

const CUPS = { type: 'todo', title: 'Bring cups', assignee: 'Tom', dueAt: getDay(2) };

async function openEditor(item) {
  const view = await renderDigest({ items: [item], selfSender: 'Maya Cohen' });
  fireEvent(await screen.findByText(item.title), 'longPress');
  await pressButton('Edit');
  await screen.findByLabelText('Title');
  return view;
}

async function expectSavedItem({ fetchItems }, expectedFields) {
  await pressButton('Save');
  await waitFor(async () => expect(await fetchItems()).toMatchObject([expectedFields]));
}

test("saves a to-do's title, assignee and due date", async () => {
  const view = await openEditor(CUPS);

  fireEvent.changeText(screen.getByLabelText('Title'), 'Bring plates');
  fireEvent.changeText(screen.getByLabelText('Who'), 'Grandma');
  await pressButton(/^Due date/);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date('2030-05-06T12:00'));

  await expectSavedItem(view, { title: 'Bring plates', assignee: 'Grandma', dueAt: '2030-05-06' });
});

test.each([
  ['You', { assignee: 'Maya Cohen', assignedToAll: false }],
  ['Everyone', { assignee: null, assignedToAll: true }],
  ['Nobody yet', { assignee: null, assignedToAll: false }],
])('assigns a to-do to "%s"', async (option, expected) => {
  const view = await openEditor(CUPS);

  await pressByRole('radio', option);

  await expectSavedItem(view, expected);
});

test('removes a due date', async () => {
  const view = await openEditor(CUPS);

  await pressButton('Remove the date');

  await expectSavedItem(view, { dueAt: null });
});

test('"Set date" gives an undated event a date, a time and a place', async () => {
  const view = await renderDigest({ items: [{ type: 'event', title: 'Trip' }] });

  await pressButton('Set date: Trip');
  await pressButton('Date, No date');
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date('2030-05-06T12:00'));
  await pressButton('Time, No time');
  fireEvent(screen.getByTestId('time-picker'), 'change', new Date('2030-05-06T08:30'));
  fireEvent.changeText(screen.getByLabelText('Place'), 'Science Museum');

  await expectSavedItem(view, { startAt: '2030-05-06T08:30', allDay: false, place: 'Science Museum' });
});

test("the picker gets the phone's region, which sets its hour cycle and first weekday", async () => {
  await openEditor(CUPS);

  await pressButton(/^Due date/);

  expect(screen.getByTestId('date-picker')).toHaveProp('localeTag', 'en-GB');
});

test('cancelling the picker leaves the date empty', async () => {
  await openEditor({ ...CUPS, dueAt: null });

  await pressButton('Due date, No date');
  fireEvent(screen.getByTestId('date-picker'), 'dismiss');

  expect(await screen.findByRole('button', { name: 'Due date, No date' })).toBeOnTheScreen();
});

test.each([
  ['Enter a title', '  '],
  ['Use up to 120 characters', 'a'.repeat(121)],
])('an invalid title shows "%s"', async (expected, title) => {
  await openEditor(CUPS);

  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await pressButton('Save');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('closing with typed text asks before discarding it', async () => {
  await openEditor(CUPS);

  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'Bring plates'));
  fireEvent.press(within(screen.getByLabelText('Edit to-do')).getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
