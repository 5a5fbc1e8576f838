import { findSearchMatches } from '@tachles/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, UserText } from '../../../components/ui';
import { isolateText } from '../../../i18n/bidi';
import { useFormatters } from '../../../i18n/use-formatters';
import { formatItemCaption } from '../item-labels';
import { findMatchSnippet } from '../match-snippet';
import { ItemTags } from './ItemTags';

const SNIPPET_LINE_COUNT = 3;

function findHighlights(text, searchQuery) {
  return searchQuery ? findSearchMatches(text, searchQuery) : [];
}

/** An item's text and tags. `space` adds the line that names its Chat, and `searchQuery` highlights the matches. */
export function ItemSummary({ item, chat, space, searchQuery, now, hasDateTile }) {
  const { t } = useTranslation('items');
  const formatters = useFormatters();
  const caption = formatItemCaption(item, { t, formatters, now, hasDateTile });
  const isStruckThrough = item.done || item.cancelled;

  return (
    <View className="flex-1 gap-0.5">
      <UserText
        text={item.title}
        highlights={findHighlights(item.title, searchQuery)}
        variant="row"
        color={isStruckThrough || item.dismissed ? 'textMuted' : 'text'}
        className={isStruckThrough ? 'line-through' : 'no-underline'}
      />
      <ItemDescription item={item} searchQuery={searchQuery} />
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

function ItemDescription({ item, searchQuery }) {
  const snippet = searchQuery ? findMatchSnippet(item, searchQuery) : null;
  if (snippet) return <UserText {...snippet} color="textMuted" numberOfLines={SNIPPET_LINE_COUNT} />;
  if (item.type !== 'topic' || !item.detail) return null;
  return <UserText text={item.detail} highlights={findHighlights(item.detail, searchQuery)} color="textMuted" />;
}
