import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/render-component';
import { showToast } from './ToastHost';

// With real timers, a frame of the toast's animation can fire outside act().
jest.useFakeTimers();

test('shows the message', async () => {
  await renderComponent(null);

  act(() => showToast({ message: 'Chat deleted' }));

  expect(screen.getByText('Chat deleted')).toBeOnTheScreen();
});

test('runs the action and hides', async () => {
  const onPress = jest.fn();
  await renderComponent(null);
  act(() => showToast({ message: 'Dismissed', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Dismissed')).toBeNull();
});
