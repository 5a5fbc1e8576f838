import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../test/render-component';
import { Button } from './Button';

test.each([
  [{}, 1],
  [{ disabled: true }, 0],
  [{ isLoading: true }, 0],
])('with the props %j, a press calls onPress %d times', async (props, expectedCount) => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} {...props} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});
