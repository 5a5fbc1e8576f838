import X from 'lucide-react-native/icons/x';

import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';
import { UserText } from './UserText';

/** Looks like a TextField, and opens a picker. */
export function FieldButton({ label, value, placeholder, icon, onPress, onClear, clearLabel, ...fieldProps }) {
  const text = value || placeholder;
  return (
    <Field label={label} {...fieldProps}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-2.5 self-stretch px-3.5 py-2"
      >
        {icon && <Icon icon={icon} color="textMuted" />}
        <UserText text={text} color={value ? 'text' : 'textMuted'} className="flex-1" />
      </Touchable>
      {Boolean(value) && onClear && (
        <IconButton
          icon={X}
          label={clearLabel}
          variant="plain"
          color="textMuted"
          className="-ms-3.5"
          onPress={onClear}
        />
      )}
    </Field>
  );
}
