import { normalizeSearchText } from '@tachles/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup, Text } from '../../../components/ui';
import { useNow } from '../../../lib/use-now';
import { ItemRow } from '../../items/components/ItemRow';
import { QuoteList } from '../../items/components/QuoteList';
import { isDetailInRow } from '../../items/item-types';
import { useItemOrigins } from '../../items/use-item-origins';
import { SourceToolbar } from './SourceToolbar';

/** A detail that quotes the title or a message is already shown there. */
function hasDistinctDetail({ title, detail, excerpts }) {
  const shownTexts = [title, ...excerpts.map((excerpt) => excerpt.text)].map(normalizeSearchText);
  return !shownTexts.some((text) => text.includes(normalizeSearchText(detail)));
}

export function SourceItemCard({ item, chat, actions }) {
  const { t } = useTranslation('source');
  const now = useNow();
  const space = useItemOrigins().spacesById.get(item.spaceId);

  return (
    <View className="gap-2">
      <Text variant="section" color="accentText" role="heading" className="px-1 pt-2">
        {t(`headings.${item.type}`)}
      </Text>
      <RowGroup>
        <ItemRow item={item} chat={chat} space={space} now={now} actions={actions} />
        {!isDetailInRow(item) && hasDistinctDetail(item) && (
          <View className="px-4 py-1.5">
            <QuoteList item={item} senders={chat.senders} />
          </View>
        )}
        <SourceToolbar item={item} chat={chat} actions={actions} />
      </RowGroup>
    </View>
  );
}
