import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderComponent } from '../../../test/render-component';
import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';
import { Text } from './Text';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function renderSheet(props, options) {
  const onClose = jest.fn();
  await renderComponent(
    <Sheet title="2027" onClose={onClose} {...props}>
      <Text>Content</Text>
    </Sheet>,
    options,
  );
  await screen.findByText(/Content/);
  return { onClose };
}

test('closes on its close button', async () => {
  const { onClose } = await renderSheet();

  pressButton('Close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes on a press of the backdrop', async () => {
  const { onClose } = await renderSheet();

  fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closes on the hardware back button, instead of the screen beneath', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const { onClose } = await renderSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => expect(handleBackPress()).toBe(true));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('disappears without calling onClose when it is unmounted', async () => {
  const { onClose } = await renderSheet();

  screen.rerender(null);

  expect(screen.queryByText('Content')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test('exposes no English accessibility label in Hebrew', async () => {
  await renderSheet({}, { language: 'he' });

  expect(screen.queryAllByLabelText(/[a-z]/i)).toHaveLength(0);
});

test('hides the screen, but not itself, from TalkBack', async () => {
  const isHiddenFromTalkBack = (element) =>
    element !== null &&
    (element.props.importantForAccessibility === 'no-hide-descendants' || isHiddenFromTalkBack(element.parent));
  await renderSheet();

  expect(isHiddenFromTalkBack(screen.getByTestId('component-root', { includeHiddenElements: true }))).toBe(true);
  expect(isHiddenFromTalkBack(screen.getByText('Content'))).toBe(false);
});

describe('with unsaved changes', () => {
  test('closes only after the discard is confirmed', async () => {
    const { onClose } = await renderSheet({ isDirty: true });

    pressButton('Close');
    expect(onClose).not.toHaveBeenCalled();
    pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('returns to its content when the discard is declined', async () => {
    await renderSheet({ isDirty: true });

    pressButton('Close');
    pressButton('Keep editing');

    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

test('a menu closes before it runs the action', async () => {
  const calls = [];
  const actions = [{ label: 'Share', onPress: () => calls.push('action') }];
  await renderComponent(<MenuSheet title="Item" actions={actions} onClose={() => calls.push('close')} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(calls).toEqual(['close', 'action']);
});
