import { vars } from 'nativewind';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinClassNames, Text, Touchable } from '../../../components/ui';
import { useSettings } from '../../../lib/settings';
import tokens from '../../../theme/tokens.json';
import { useSaveSettings } from '../use-save-settings';

const COLOR_SCHEMES_BY_THEME = { system: ['light', 'dark'], light: ['light'], dark: ['dark'] };
/** Above this scale, a label is wider than a third of a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.6;

export function ThemePicker() {
  const { t } = useTranslation('settings');
  const { settings } = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <View role="radiogroup" aria-label={t('theme.title')} className="flex-row gap-2 p-3">
      {Object.keys(COLOR_SCHEMES_BY_THEME).map((theme) => (
        <ThemeOption
          key={theme}
          theme={theme}
          isSelected={theme === settings.theme}
          onPress={() => saveSettings({ theme })}
        />
      ))}
    </View>
  );
}

function ThemeOption({ theme, isSelected, onPress }) {
  const { t } = useTranslation('settings');
  return (
    <Touchable role="radio" aria-checked={isSelected} className="flex-1 gap-1.5" onPress={onPress}>
      <View className={joinClassNames('rounded-tile border-2 p-0.5', isSelected ? 'border-text' : 'border-surface')}>
        <View className="h-16 flex-row overflow-hidden rounded-xl border border-border">
          {COLOR_SCHEMES_BY_THEME[theme].map((colorScheme) => (
            <PalettePreview key={colorScheme} colorScheme={colorScheme} />
          ))}
        </View>
      </View>
      <Text
        variant="tag"
        color={isSelected ? 'text' : 'textMuted'}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {t(`theme.options.${theme}`)}
      </Text>
    </Touchable>
  );
}

/** Three lines of text, one highlighted, in the palette of `colorScheme` whatever the current theme. */
function PalettePreview({ colorScheme }) {
  return (
    <View className="flex-1" style={vars(tokens.colors[colorScheme])}>
      <View className="flex-1 justify-center gap-1.5 bg-background px-2.5">
        <View className="h-1.5 w-3/5 rounded-full bg-text" />
        <View className="h-2.5 rounded-sm bg-accent" />
        <View className="h-1.5 w-4/5 rounded-full bg-input-border" />
      </View>
    </View>
  );
}
