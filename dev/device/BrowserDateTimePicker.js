import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = { padding: 12, border: '1px solid gray', borderRadius: 14, font: '16px system-ui' };

export function BrowserDateTimePicker({ mode, value, onChange, localeTag, colorScheme, label }) {
  const pattern = PATTERN_BY_MODE[mode];

  function handleChange({ target }) {
    if (target.value) onChange(parse(target.value, pattern, value));
  }

  return (
    <input
      key={mode}
      aria-label={label}
      data-testid={`${mode}-picker`}
      defaultValue={format(value, pattern)}
      lang={localeTag}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
      type={mode}
    />
  );
}
