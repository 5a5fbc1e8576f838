import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFailingAdapter, findRow, pressByRole, renderDigest } from '../../../../test/item-screens';
import { buildMessages } from '../../../../test/render-app';

const items = [{ type: 'todo', title: 'Bring cups', assignee: 'Tom' }];

test('the to-dos of the chosen sender read "You"', async () => {
  await renderDigest({ items });

  await pressByRole('button', 'Pick my name');
  await pressByRole('radio', 'Tom');

  expect(await (await findRow('Bring cups')).findByText('You')).toBeOnTheScreen();
});

test('Skip removes the prompt', async () => {
  await renderDigest({ items });

  await pressByRole('button', 'Skip');

  await waitFor(() => expect(screen.queryAllByText('Which one is you?').length).toBe(0));
});

test('the choice can be changed from the menu', async () => {
  await renderDigest({ items, selfSender: 'Tom' });
  const row = await findRow('Bring cups');

  await pressByRole('button', 'More actions');
  await pressByRole('button', 'Which one is you?');
  await pressByRole('radio', 'Dana Levi');

  expect(await row.findByText('Tom')).toBeOnTheScreen();
});

test('a sender beyond the listed ones is found by typing', async () => {
  const messages = buildMessages(Array.from({ length: 100 }, (_, index) => [`Parent ${index}`, 'Thanks']));
  await renderDigest({ items, messages });

  await pressByRole('button', 'Pick my name');
  fireEvent.changeText(await screen.findByLabelText('Find your name'), '99');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Parent 99');
});

test('a failed save shows an error', async () => {
  const { httpAdapter } = createFailingAdapter(/^\/chats\/[\w-]+$/);
  await renderDigest({ items }, { httpAdapter });

  await pressByRole('button', 'Pick my name');
  await pressByRole('radio', 'Tom');

  expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
});
