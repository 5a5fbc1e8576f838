import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Text } from './Text';

export function DiscardPrompt({ onDiscard, onKeepEditing }) {
  const { t } = useTranslation('common');
  return (
    <View className="gap-2">
      <Text color="textMuted" className="mb-2 px-1">
        {t('discard.message')}
      </Text>
      <Button label={t('discard.confirm')} variant="danger" onPress={onDiscard} />
      <Button label={t('discard.keepEditing')} variant="secondary" onPress={onKeepEditing} />
    </View>
  );
}
