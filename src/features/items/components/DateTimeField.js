import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FieldButton } from '../../../components/ui';
import { useLocale } from '../../../i18n/locale-context';
import { useFormatters } from '../../../i18n/use-formatters';
import { useDevice } from '../../../lib/device-context';
import { useNow } from '../../../lib/use-now';
import { hasTime, parseWallClock, removeTime } from '../../../lib/wall-clock';
import { useTheme } from '../../../theme/theme-context';
import { applyPickedDate, getInitialPickerValue } from '../item-form';

/** Edits the form's `date`, a wall-clock string or null. The time field appears once there is a day. */
export function DateTimeField({ control, label }) {
  const { t } = useTranslation('items');
  const { formatLongDay, formatTime } = useFormatters();
  const { value, onChange } = useController({ control, name: 'date' }).field;
  const { pickerProps, togglePicker, closeWithValue } = usePicker(value, onChange);

  return (
    <>
      <FieldButton
        label={label}
        icon={Calendar}
        value={value && formatLongDay(value)}
        placeholder={t('form.noDate')}
        clearLabel={t('form.clearDate')}
        onPress={() => togglePicker('date')}
        onClear={() => closeWithValue(null)}
      />
      {pickerProps.mode === 'date' && <Picker {...pickerProps} label={label} />}
      {value !== null && (
        <FieldButton
          label={t('form.time')}
          icon={Clock}
          value={hasTime(value) ? formatTime(value) : null}
          placeholder={t('form.noTime')}
          clearLabel={t('form.clearTime')}
          onPress={() => togglePicker('time')}
          onClear={() => closeWithValue(removeTime(value))}
        />
      )}
      {pickerProps.mode === 'time' && <Picker {...pickerProps} label={t('form.time')} />}
    </>
  );
}

/**
 * An inline picker reports no change for its preselected value, so opening one writes that value to the form at once.
 * Cancelling a dialog picker restores the last confirmed value.
 */
function usePicker(value, onChange) {
  const now = useNow();
  const [mode, setMode] = useState(null);
  const confirmedValueRef = useRef(value);

  function togglePicker(nextMode) {
    Keyboard.dismiss();
    confirmedValueRef.current = value;
    onChange(getInitialPickerValue(value, nextMode, now));
    setMode(nextMode === mode ? null : nextMode);
  }

  function confirmDate(date) {
    confirmedValueRef.current = applyPickedDate(value, mode, date);
    onChange(confirmedValueRef.current);
  }

  function closeWithValue(nextValue) {
    setMode(null);
    onChange(nextValue);
  }

  const pickerProps = {
    mode,
    value,
    onChange: confirmDate,
    onDismiss: () => closeWithValue(confirmedValueRef.current),
  };
  return { pickerProps, togglePicker, closeWithValue };
}

function Picker({ value, ...props }) {
  const { DateTimePicker } = useDevice();
  const { localeTag } = useLocale();
  const { colorScheme } = useTheme();
  return <DateTimePicker {...props} value={parseWallClock(value)} localeTag={localeTag} colorScheme={colorScheme} />;
}
