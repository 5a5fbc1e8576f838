import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../test/render-component';
import { TextField } from './TextField';

test.each([
  ['en', 'הורי ג׳2', { textAlign: 'right', writingDirection: 'rtl', fontFamily: 'hebrew-regular' }],
  ['he', 'Class 3B', { textAlign: 'left', writingDirection: 'ltr', fontFamily: 'latin-regular' }],
  ['he', '+972 55-555-0142', { textAlign: 'left', writingDirection: 'ltr' }],
  ['he', '', { textAlign: 'right', writingDirection: 'rtl' }],
  ['en', '', { textAlign: 'left', writingDirection: 'ltr' }],
])('in the %s layout, styles the value "%s" by its script', async (language, value, expectedStyle) => {
  await renderComponent(<TextField label="Name" value={value} />, { language });

  expect(screen.getByLabelText('Name')).toHaveStyle(expectedStyle);
});

test('replaces the hint with the error', async () => {
  await renderComponent(<TextField label="Name" hint="Optional" error="Too long" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too long');
  expect(screen.queryByText('Optional')).toBeNull();
});

test('announces the error to screen readers', async () => {
  await renderComponent(<TextField label="Name" error="Required" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Required');
});
