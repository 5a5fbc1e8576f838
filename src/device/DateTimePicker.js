import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { locale } from './locale';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' };
const IOS_STYLE = { alignSelf: 'center' };

/**
 * The system's date or time picker, mounted while the user picks. On iOS it is inline and calls `onChange(date)` for
 * each adjustment. On Android it is a dialog that calls `onChange(date)` when confirmed and `onDismiss()` once closed.
 */
export const DateTimePicker = Platform.select({ ios: InlinePicker, android: DialogPicker });

function InlinePicker({ mode, value, onChange, localeTag, colorScheme, label }) {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      display={IOS_DISPLAY_BY_MODE[mode]}
      locale={localeTag}
      mode={mode}
      onValueChange={(_event, date) => onChange(date)}
      style={IOS_STYLE}
      themeVariant={colorScheme}
      value={value}
    />
  );
}

// The library's own Android component reopens the dialog whenever a callback prop changes identity.
function DialogPicker({ mode, value, onChange, onDismiss }) {
  const handleDismiss = useEffectEvent(() => onDismiss());
  const handleConfirm = useEffectEvent((date) => {
    onChange(date);
    onDismiss();
  });
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      is24Hour: locale.uses24HourClock(),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
