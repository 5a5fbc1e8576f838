import { MAX_MESSAGE_COUNT } from '@tachles/common';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, PageTitle } from '../../../components/ui';
import { joinDetails } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/use-formatters';
import { formatSpaceLabel } from '../../items/item-labels';
import { useItemOrigins } from '../../items/use-item-origins';

export function DigestTitle({ chat }) {
  const { t } = useTranslation('digest');
  const { formatExpiry, formatPeriod } = useFormatters();
  const space = useItemOrigins().spacesById.get(chat.spaceId);
  const subtitle = joinDetails([
    formatPeriod(chat.periodStart, chat.periodEnd),
    t('common:messageCount', { count: chat.messageCount }),
    formatExpiry(chat.summaryExpiresAt),
  ]);

  return (
    <View className="gap-3">
      <PageTitle eyebrow={space && formatSpaceLabel(space)} title={chat.title} subtitle={subtitle} />
      {chat.isTruncated && <Notice icon={Scissors} message={t('truncated', { limit: MAX_MESSAGE_COUNT })} />}
    </View>
  );
}
