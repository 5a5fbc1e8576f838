import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../../../test/interactions';
import { findRow, getDay, renderDigest } from '../../../../test/item-screens';

const CUPS = { type: 'todo', title: 'Bring cups' };
const PARTY = { type: 'event', title: 'Class party', startAt: `${getDay(1)}T17:00`, place: 'Hadar Park' };

test.each([
  ['Nobody yet', CUPS],
  ['Everyone', { ...CUPS, assignedToAll: true }],
  ['Overdue · yesterday', { ...CUPS, dueAt: getDay(-1) }],
  ['Tomorrow 17:00 · Hadar Park', PARTY],
  [
    'Poll · 14 of 17 votes · yesterday',
    { type: 'decision', title: 'A book', poll: { voteCount: 14, totalVoteCount: 17 } },
  ],
  ['Dana Levi · yesterday', { type: 'question', title: 'Is there school?', askedBy: 'Dana Levi' }],
  ['It blocks the ramp.', { type: 'question', title: 'Whose van is that?', detail: 'It blocks the ramp.' }],
  [
    'The hall has none, and thirty kids are coming.',
    { ...CUPS, detail: 'The hall has none, and thirty kids are coming.' },
  ],
])('a row reads "%s"', async (expected, item) => {
  await renderDigest({ items: [item] });

  expect((await findRow(item.title)).getByText(expected)).toBeOnTheScreen();
});

test("a topic's row gives each name and quote its own direction", async () => {
  await renderDigest({
    items: [{ type: 'topic', title: 'The gate', detail: 'Dana: It is stuck.\nTom: הטכנאי בדרך.' }],
  });

  const row = await findRow('The gate');

  expect(row.getAllByTestId('quote')).toHaveLength(2);
  expect(row.getByText('Tom')).toHaveStyle({ writingDirection: 'ltr' });
  expect(row.getByText('הטכנאי בדרך.')).toHaveStyle({ writingDirection: 'rtl' });
});

test("a topic's row names the speaker of consecutive quotes once", async () => {
  await renderDigest({ items: [{ type: 'topic', title: 'The gate', detail: 'Tom: It is stuck.\nTom: Fixed now.' }] });

  expect((await findRow('The gate')).getAllByText('Tom')).toHaveLength(1);
});

test('the checkbox saves the done state and plays a haptic', async () => {
  const { device, fetchItems } = await renderDigest({ items: [CUPS] });

  await pressByRole('checkbox', 'Bring cups');

  await waitFor(async () => expect(await fetchItems()).toMatchObject([{ done: true }]));
  expect(screen.getByRole('checkbox')).toBeChecked();
  expect(device.calls.haptics).toHaveLength(1);
});

test('the pin saves its state and plays a haptic', async () => {
  const { device, fetchItems } = await renderDigest({ items: [CUPS] });

  await pressButton('Pin: Bring cups');

  await waitFor(async () => expect(await fetchItems()).toMatchObject([{ pinned: true }]));
  expect(device.calls.haptics).toHaveLength(1);
});

describe('Add to calendar', () => {
  test('opens the prefilled event form', async () => {
    const { device } = await renderDigest({ items: [PARTY] });

    await pressButton('Add to calendar: Class party');

    expect(device.calls.calendarEvents).toMatchObject([{ title: 'Class party', location: 'Hadar Park' }]);
  });

  test('is disabled for an event without a date', async () => {
    await renderDigest({ items: [{ type: 'event', title: 'Trip' }] });

    expect(await screen.findByText('Date unclear')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to calendar: Trip' })).toBeDisabled();
  });

  test('is absent from a cancelled event', async () => {
    await renderDigest({ items: [{ ...PARTY, cancelled: true }] });

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('Add to calendar')).toBeNull();
  });

  test('is offered for a pinned to-do that expires before its date', async () => {
    await renderDigest({ items: [{ ...CUPS, dueAt: getDay(45) }] });

    await pressButton('Pin: Bring cups');

    expect(await screen.findByText(/^Expires on .*, before its date/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to calendar: Bring cups' })).toBeEnabled();
  });
});

describe('dismissal', () => {
  async function dismissTodo() {
    const view = await renderDigest({ items: [CUPS] });
    fireEvent(await screen.findByText('Bring cups'), 'longPress');
    await pressButton('Dismiss');
    await screen.findByText('Show 1 dismissed');
    return view;
  }

  test('hides the item and saves the change', async () => {
    const { fetchItems } = await dismissTodo();

    expect(screen.queryByTestId('item-row')).toBeNull();
    await waitFor(async () => expect(await fetchItems()).toMatchObject([{ dismissed: true }]));
  });

  test('is reverted by Undo', async () => {
    await dismissTodo();

    await pressButton('Undo');

    expect(await screen.findByRole('checkbox', { name: 'Bring cups' })).toBeOnTheScreen();
  });

  test('is reverted later from the Dismissed section', async () => {
    await dismissTodo();

    await pressButton('Show 1 dismissed');
    await pressButton('Restore: Bring cups');

    expect(await screen.findByRole('checkbox', { name: 'Bring cups' })).toBeOnTheScreen();
  });
});
