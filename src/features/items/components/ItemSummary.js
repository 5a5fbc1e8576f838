import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, UserText } from '../../../components/ui';
import { isolateText } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/use-formatters';
import { buildDetailPreview } from '../detail-preview';
import { formatItemCaption } from '../item-labels';
import { isDetailInRow } from '../item-types';
import { findMatchSnippet } from '../match-snippet';
import { ItemTags } from './ItemTags';
import { ItemTitle } from './ItemTitle';
import { QuoteList } from './QuoteList';
import { SearchableText } from './SearchableText';

const DESCRIPTION_LINE_COUNT = 3;

/**
 * An item's text and tags. `space` adds the line that names its Chat, `showsPreview` adds the detail of a to-do or
 * decision, and `searchQuery` highlights the matches.
 */
export function ItemSummary({ item, chat, space, searchQuery, showsPreview, now, hasDateTile }) {
  const { t } = useTranslation('items');
  const formatters = useFormatters();
  const caption = formatItemCaption(item, { t, formatters, now, hasDateTile });

  return (
    <View className="flex-1 gap-0.5">
      <ItemTitle item={item} searchQuery={searchQuery} variant="row" />
      <ItemDescription item={item} chat={chat} searchQuery={searchQuery} showsPreview={showsPreview} />
      {caption !== '' && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
      {space && chat && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {`${space.emoji} ${isolateText(chat.title)}`}
        </Text>
      )}
      <ItemTags item={item} selfSender={chat?.selfSender} now={now} />
    </View>
  );
}

function ItemDescription({ item, chat, searchQuery, showsPreview }) {
  const textProps = { color: 'textMuted', numberOfLines: DESCRIPTION_LINE_COUNT };
  const snippet = searchQuery ? findMatchSnippet(item, searchQuery) : null;
  if (snippet) return <UserText {...snippet} {...textProps} />;
  const preview = showsPreview ? buildDetailPreview(item, chat?.senders) : null;
  if (preview) return <UserText text={preview} {...textProps} />;
  if (!isDetailInRow(item)) return null;
  if (item.type === 'question') return <SearchableText text={item.detail} searchQuery={searchQuery} {...textProps} />;
  return <QuoteList item={item} senders={chat?.senders} searchQuery={searchQuery} />;
}
