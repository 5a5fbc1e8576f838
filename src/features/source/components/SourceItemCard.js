import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageText, RowGroup, Text } from '../../../components/ui';
import { useNow } from '../../../lib/use-now';
import { ItemRow } from '../../items/components/ItemRow';
import { useItemOrigins } from '../../items/use-item-origins';
import { SourceToolbar } from './SourceToolbar';

export function SourceItemCard({ item, chat, actions }) {
  const { t } = useTranslation('source');
  const now = useNow();
  const space = useItemOrigins().spacesById.get(item.spaceId);
  // A topic's row already shows its detail.
  const hasDetail = item.type !== 'topic' && Boolean(item.detail) && item.detail !== item.title;

  return (
    <View className="gap-2">
      <Text variant="section" color="accentText" role="heading" className="px-1 pt-2">
        {t(`headings.${item.type}`)}
      </Text>
      <RowGroup>
        <ItemRow item={item} chat={chat} space={space} now={now} actions={actions} />
        {hasDetail && (
          <View className="px-4 py-3">
            <MessageText text={item.detail} color="textMuted" />
          </View>
        )}
        <SourceToolbar item={item} chat={chat} actions={actions} />
      </RowGroup>
    </View>
  );
}
