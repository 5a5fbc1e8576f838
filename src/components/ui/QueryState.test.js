import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/render-component';
import { QueryState } from './QueryState';
import { Text } from './Text';

function renderQuery(query) {
  return renderComponent(<QueryState query={query}>{(data) => <Text>{data}</Text>}</QueryState>);
}

test('shows progress while loading', async () => {
  await renderQuery({ isLoading: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('renders the data', async () => {
  await renderQuery({ data: 'School' });

  expect(screen.getByText('School')).toBeOnTheScreen();
});

test.each([
  ['offline', "You're offline"],
  ['timeout', 'The server is taking too long. Try again.'],
  ['unlisted_code', 'Something went wrong. Try again.'],
  [undefined, 'Something went wrong. Try again.'],
])('explains the error code %s', async (code, expectedText) => {
  await renderQuery({ error: { code } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('refetches on Retry', async () => {
  const refetch = jest.fn();
  await renderQuery({ error: { code: 'timeout' }, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledWith();
});
