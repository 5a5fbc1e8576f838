import { act, screen } from '@testing-library/react-native';

import { pressButton, pressByRole } from '../../../../test/interactions';
import { createFailingAdapter, getDay, seedChat } from '../../../../test/item-screens';
import { createAccount, renderApp } from '../../../../test/render-app';

const TODOS = [
  { title: 'Sign the form', assignedToAll: true, dueAt: getDay(-1) },
  { title: 'Order the cake', assignee: 'Maya Cohen', dueAt: getDay(0) },
  { title: 'Buy a card', assignee: 'Maya Cohen' },
  { title: 'Pay for the trip', assignedToAll: true, dueAt: getDay(-40) },
  { title: 'Bring cups', assignee: 'Tom', dueAt: getDay(20) },
  { title: 'Drive the kids' },
  { title: 'Book the hall', assignee: 'Tom', done: true },
].map((fields) => ({ type: 'todo', ...fields }));

async function renderTodos({ selfSender = 'Maya Cohen', ...renderOptions } = {}) {
  const { account } = await seedChat({ items: TODOS, selfSender });
  return renderApp({ account, url: '/todos', ...renderOptions });
}

/** Recycled rows are not in display order in the element tree, so the titles are sorted. */
async function findTodoTitles() {
  const checkboxes = await screen.findAllByRole('checkbox');
  return checkboxes.map((checkbox) => checkbox.props.accessibilityLabel).sort();
}

test("opens on the user's and everyone's to-dos, grouped by due date", async () => {
  await renderTodos();

  expect(await findTodoTitles()).toEqual(['Buy a card', 'Order the cake', 'Sign the form']);
  expect(screen.root).toHaveTextContent(/Overdue · 1.*Show 1 earlierToday · 1.*No date · 1/);
});

test.each([
  ['Nobody yet 1', ['Drive the kids']],
  ['All 5', ['Bring cups', 'Buy a card', 'Drive the kids', 'Order the cake', 'Sign the form']],
  ['Done', ['Book the hall']],
])('the filter "%s" lists %j', async (name, expected) => {
  await renderTodos();

  await pressByRole('tab', name);

  expect(await findTodoTitles()).toEqual(expected);
});

test('a checked to-do stays listed until the filter changes', async () => {
  await renderTodos();

  await pressByRole('checkbox', 'Buy a card');
  expect(await screen.findByRole('checkbox', { name: 'Buy a card', checked: true })).toBeOnTheScreen();
  await pressByRole('tab', 'All 4');

  expect(await findTodoTitles()).not.toContain('Buy a card');
});

test('a to-do can be completed offline', async () => {
  const { device } = await renderTodos();
  await screen.findByText('Buy a card');
  act(() => device.connectivity.setConnected(false));

  await pressByRole('checkbox', 'Buy a card');
  await screen.findByRole('tab', { name: 'All 4' });
  await pressByRole('tab', 'Done');

  expect(await findTodoTitles()).toEqual(['Book the hall', 'Buy a card']);
});

test("picking a name adds that sender's to-dos to the list", async () => {
  await renderTodos({ selfSender: null });

  await pressButton('Pick my name');
  await pressByRole('radio', 'Tom');

  expect(await screen.findByText('Bring cups')).toBeOnTheScreen();
});

test('shows an error rather than a partial list when the Chats fail to load', async () => {
  await renderTodos({ httpAdapter: createFailingAdapter(/^\/chats$/).httpAdapter });

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
});

test('offers Import to a user without to-dos', async () => {
  await renderApp({ account: await createAccount(), url: '/todos' });

  expect(await screen.findByText('No to-dos yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import chat' })).toBeOnTheScreen();
});

test.each([
  ['en', '1 to-do is due today'],
  ['he', 'יש משימה אחת להיום'],
])("Home's headline says what is due (%s)", async (language, expected) => {
  await renderTodos({ url: '/', language });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("Home's headline does not claim that nothing is due before the user has picked a name", async () => {
  const { account } = await seedChat({
    items: [{ type: 'todo', title: 'Bring cups', assignee: 'Tom', dueAt: getDay(0) }],
  });

  await renderApp({ account });

  expect(await screen.findByText('Pick your name to see your to-dos')).toBeOnTheScreen();
});
