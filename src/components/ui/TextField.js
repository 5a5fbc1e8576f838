import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { TextInput, View } from 'react-native';

import { getTextDirection } from '../../i18n/bidi';
import { getLanguageDirection } from '../../i18n/languages';
import { useLocale } from '../../i18n/locale-context';
import { getFontFamily } from '../../theme/fonts';
import { useTheme } from '../../theme/theme-context';
import tokens from '../../theme/tokens.json';
import { Field } from './Field';
import { Icon } from './Icon';
import { IsInSheetContext } from './sheet-context';
import { MAX_FONT_SCALE } from './Text';

const INTERNATIONAL_PHONE_PREFIX = '+';

// BottomSheetTextInput takes no class names.
const INPUT_STYLE = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  paddingHorizontal: 14,
  paddingVertical: 12,
  fontSize: tokens.typeScale.row.fontSize,
};

function useInputStyle({ value, placeholder = '', direction }) {
  const { colors } = useTheme();
  const { language } = useLocale();
  const defaultDirection = value.startsWith(INTERNATIONAL_PHONE_PREFIX) ? 'ltr' : getLanguageDirection(language);
  const valueDirection = direction ?? getTextDirection(value) ?? defaultDirection;
  const writingDirection = value ? valueDirection : defaultDirection;
  return {
    ...INPUT_STYLE,
    color: colors.text,
    fontFamily: getFontFamily(value || placeholder, 'regular'),
    writingDirection,
    // Unlike Text, TextInput does not swap left and right in a right-to-left layout.
    textAlign: writingDirection === 'rtl' ? 'right' : 'left',
  };
}

/** A labelled input whose direction and font follow its value, unless `direction` fixes the former. */
export function TextField({ label, isLabelHidden, error, hint, icon, trailing, ...inputProps }) {
  const { value = '', direction, style, onFocus, onBlur, ...nativeProps } = inputProps;
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputStyle = useInputStyle({ value, placeholder: nativeProps.placeholder, direction });
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} isLabelHidden={isLabelHidden} error={error} hint={hint} isFocused={isFocused}>
      {icon && (
        <View className="-me-1 ps-3.5">
          <Icon icon={icon} color="textMuted" />
        </View>
      )}
      <Input
        aria-label={label}
        value={value}
        style={[inputStyle, style]}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.text}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...nativeProps}
      />
      {trailing}
    </Field>
  );
}
