import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Emoji, FieldLabel, joinClassNames, Touchable } from '../../../components/ui';

const SPACE_EMOJIS = '💬 🎒 🧸 🎓 🏡 🏢 🌳 ❤️ ⚽ 🏀 🏊 🩰 🎵 🎨 ✈️ ⛺ 🎉 💼'.split(' ');
export const [DEFAULT_SPACE_EMOJI] = SPACE_EMOJIS;

export function EmojiPicker({ control, name }) {
  const { t } = useTranslation('spaces');
  const { field } = useController({ control, name });

  return (
    <View className="gap-1">
      <FieldLabel label={t('form.emoji')} />
      <View role="radiogroup" aria-label={t('form.emoji')} className="-mx-1 flex-row flex-wrap">
        {SPACE_EMOJIS.map((emoji) => (
          <EmojiOption
            key={emoji}
            emoji={emoji}
            isSelected={emoji === field.value}
            onPress={() => field.onChange(emoji)}
          />
        ))}
      </View>
    </View>
  );
}

function EmojiOption({ emoji, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={emoji}
      aria-checked={isSelected}
      className="grow basis-[16%] p-1"
      onPress={onPress}
    >
      <View
        className={joinClassNames(
          'h-touch items-center justify-center rounded-tile border-2',
          isSelected ? 'border-accent-text bg-accent-muted' : 'border-surface-muted bg-surface-muted',
        )}
      >
        <Emoji emoji={emoji} size={22} />
      </View>
    </Touchable>
  );
}
