import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '../../../components/ui';
import { useSetSelfSender } from '../../chats/api';
import { SelfSenderSheet } from './SelfSenderSheet';

export function SelfSenderPrompt({ chat, message }) {
  const { t } = useTranslation('digest');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setSelfSender = useSetSelfSender();

  return (
    <View className="gap-1 rounded-card bg-accent-muted px-4 pb-2 pt-4">
      <Text variant="row">{t('selfSender.title')}</Text>
      <Text color="textMuted">{message}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Button label={t('selfSender.choose')} size="small" onPress={() => setIsSheetOpen(true)} />
        <Button label={t('selfSender.skip')} size="small" variant="ghost" onPress={() => setSelfSender(chat, null)} />
      </View>
      {isSheetOpen && <SelfSenderSheet chat={chat} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
