import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable, UserText } from '../../../components/ui';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/use-formatters';
import { ChatStatus } from './ChatStatus';

export function ChatCard({ chat, isSuperseded, onOpenMenu }) {
  const { t } = useTranslation('chats');
  const { formatDate, formatPeriod } = useFormatters();
  const path = chat.status === 'done' ? `/chats/${chat.id}` : `/chats/${chat.id}/processing`;
  const details = [
    isSuperseded && t('earlierImport'),
    formatPeriod(chat.periodStart, chat.periodEnd),
    t('expiresOn', { date: formatDate(chat.summaryExpiresAt) }),
  ];

  return (
    <View className="flex-row">
      <Touchable className="flex-1 gap-0.5 py-3.5 ps-4" onPress={() => router.navigate(path)} onLongPress={onOpenMenu}>
        <UserText text={chat.title} variant="row" color={isSuperseded ? 'textMuted' : 'text'} numberOfLines={2} />
        <Text variant="caption" color="textMuted">
          {joinDetails(details)}
        </Text>
        {!(isSuperseded && chat.status === 'done') && <ChatStatus chat={chat} />}
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t('menu', { title: chat.title })}
        variant="plain"
        color="textMuted"
        className="me-1 mt-0.5"
        onPress={onOpenMenu}
      />
    </View>
  );
}
