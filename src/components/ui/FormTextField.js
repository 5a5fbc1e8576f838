import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A TextField bound to react-hook-form. The messages in `rules` are translated strings. */
export function FormTextField({ control, name, rules, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
