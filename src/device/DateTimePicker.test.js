import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date('2027-01-25T10:00');

function buildProps() {
  const value = new Date('2027-01-22T10:00');
  return {
    mode: 'date',
    value,
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    localeTag: 'he-IL',
    colorScheme: 'dark',
    label: 'Date',
  };
}

function defineInlineTests() {
  test("shows a calendar in the app's locale and theme", () => {
    render(<DateTimePicker {...buildProps()} />);

    expect(screen.getByLabelText('Date').props).toMatchObject({
      display: 'inline',
      locale: 'he-IL',
      themeVariant: 'dark',
    });
  });

  test('reports an adjustment and stays open', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    fireEvent(screen.getByLabelText('Date'), 'valueChange', {}, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
}

function defineDialogTests() {
  const { open: openDialog, dismiss: dismissDialog } = DateTimePickerAndroid;

  beforeEach(() => jest.clearAllMocks());

  test('reports the confirmed date and closes', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    openDialog.mock.lastCall[0].onValueChange({}, PICKED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(PICKED_DATE);
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes without a change when cancelled', () => {
    const props = buildProps();
    render(<DateTimePicker {...props} />);

    openDialog.mock.lastCall[0].onDismiss();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog when its parent renders again', () => {
    render(<DateTimePicker {...buildProps()} />);

    screen.rerender(<DateTimePicker {...buildProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog when unmounted', () => {
    render(<DateTimePicker {...buildProps()} />).unmount();

    expect(dismissDialog).toHaveBeenCalledWith('date');
  });
}

describe('DateTimePicker', Platform.select({ ios: defineInlineTests, android: defineDialogTests }));
