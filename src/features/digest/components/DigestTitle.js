import { MAX_MESSAGE_COUNT } from '@tachles/common';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, PageTitle } from '../../../components/ui';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/use-formatters';
import { findNewerImport } from '../../chats/chat-imports';
import { formatSpaceLabel } from '../../items/item-labels';
import { useItemOrigins } from '../../items/use-item-origins';

const NO_BREAK_SPACE = '\u00a0';

export function DigestTitle({ chat }) {
  const { t } = useTranslation('digest');
  const { formatExpiry, formatPeriod } = useFormatters();
  const { chatsById, spacesById } = useItemOrigins();
  const space = spacesById.get(chat.spaceId);
  const newerChat = findNewerImport([...chatsById.values()], chat);
  const subtitle = joinDetails([
    formatPeriod(chat.periodStart, chat.periodEnd),
    t('common:messageCount', { count: chat.messageCount }),
    formatExpiry(chat.summaryExpiresAt).replaceAll(' ', NO_BREAK_SPACE),
  ]);

  return (
    <View className="gap-3">
      <PageTitle eyebrow={space && formatSpaceLabel(space)} title={chat.title} subtitle={subtitle} />
      {newerChat && (
        <Notice
          icon={RefreshCw}
          message={t('superseded.message')}
          action={{ label: t('superseded.action'), onPress: () => router.replace(`/chats/${newerChat.id}`) }}
        />
      )}
      {chat.isTruncated && <Notice icon={Scissors} message={t('truncated', { limit: MAX_MESSAGE_COUNT })} />}
    </View>
  );
}
