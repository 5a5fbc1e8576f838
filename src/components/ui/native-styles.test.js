// Class names yield no styles in Jest. These tests compile them as Metro does for a phone, where NativeWind supports
// less CSS than a browser and drops the rest silently.
import 'react-native-css-interop/dist/runtime/components';

import { execFileSync } from 'node:child_process';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Pin from 'lucide-react-native/icons/pin';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

import { renderComponent } from '../../../test/render-component';
import { ThemePicker } from '../../features/settings/components/ThemePicker';
import { Button, Checkbox, Chip, IconButton, MessageText, TextButton, UserText } from '.';

beforeAll(() => {
  const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
  });
  StyleSheet.registerCompiled(cssToReactNativeRuntime(css, { inlineRem: 16 }));
});

// In a right-to-left layout, React Native draws 'left' on the right.
test.each([
  ['en', 'Hello', 'left'],
  ['en', 'שלום', 'right'],
  ['he', 'שלום', 'left'],
  ['he', 'Hello', 'right'],
])('in the %s layout, the message line "%s" has textAlign %s', async (language, text, textAlign) => {
  await renderComponent(<MessageText text={text} />, { language });

  expect(screen.getByText(text)).toHaveStyle({ textAlign });
});

test('aligns a title of the opposite direction with the layout', async () => {
  await renderComponent(<UserText text="הורי ג׳2" />);

  expect(screen.getByText('הורי ג׳2')).toHaveStyle({ textAlign: 'left', writingDirection: 'rtl' });
});

test('draws a highlight in the accent colours', async () => {
  await renderComponent(<UserText text="cups" highlights={[{ startOffset: 0, endOffset: 3 }]} />);

  expect(screen.getByTestId('highlight')).toHaveStyle({ backgroundColor: '#C9F04F', color: '#14261F' });
});

test('recolours mounted text when the theme changes', async () => {
  await renderComponent(<ThemePicker />);
  expect(screen.getByText('Light')).toHaveStyle({ color: '#58655D' });

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  await waitFor(() => expect(screen.getByText('Light')).toHaveStyle({ color: '#A3B0A6' }));
});

test.each([
  ['small Button', <Button key="control" label="Target" size="small" />, { minHeight: 44, minWidth: 44 }],
  ['TextButton', <TextButton key="control" label="Target" />, { minHeight: 44, minWidth: 44 }],
  ['Chip', <Chip key="control" role="button" label="Target" />, { minHeight: 44, minWidth: 44 }],
  ['IconButton', <IconButton key="control" icon={Pin} label="Target" />, { height: 44, width: 44 }],
  ['Checkbox', <Checkbox key="control" role="button" label="Target" />, { height: 44, width: 44 }],
])('%s has a 44-point touch target', async (_name, control, expectedStyle) => {
  await renderComponent(control);

  expect(screen.getByRole('button', { name: 'Target' })).toHaveStyle(expectedStyle);
});

test('dims a control while it is pressed', async () => {
  await renderComponent(<Button label="Save" />);

  fireEvent(screen.getByRole('button'), 'pressIn');

  expect(screen.getByRole('button').props.style.opacity).toBeCloseTo(0.6);
});
