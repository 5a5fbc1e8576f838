import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinClassNames, MessageText, Text, UserText } from '../../../components/ui';
import { useFormatters } from '../../../i18n/use-formatters';

/** Renders one row of `buildSourceRows`. */
export function SourceRow({ row }) {
  if (row.kind === 'day') return <DaySeparator sentAt={row.sentAt} />;
  if (row.kind === 'gap') return <GapSeparator count={row.count} />;
  return <MessageBubble message={row.message} />;
}

function DaySeparator({ sentAt }) {
  const { formatLongDay } = useFormatters();
  return (
    <Text variant="caption" color="textMuted" align="center" role="heading" className="pb-2 pt-3">
      {formatLongDay(sentAt)}
    </Text>
  );
}

function GapSeparator({ count }) {
  const { t } = useTranslation('source');
  return (
    <View className="flex-row items-center gap-3 pb-3 pt-1">
      <View className="h-px flex-1 bg-border" />
      <Text variant="caption" color="textMuted" align="center" className="shrink">
        {t('gap', { count })}
      </Text>
      <View className="h-px flex-1 bg-border" />
    </View>
  );
}

function MessageBubble({ message }) {
  const { t } = useTranslation('source');
  const { formatTime } = useFormatters();
  const { sender, sentAt, text, highlights, isCited } = message;

  return (
    <View
      testID={isCited ? 'cited-message' : 'context-message'}
      accessible
      className={joinClassNames(
        'mb-2 me-9 gap-0.5 rounded-tile px-3.5 py-2.5',
        isCited ? 'bg-accent-muted' : 'bg-surface',
      )}
    >
      <View className="flex-row gap-3">
        <UserText
          text={sender}
          variant="caption"
          color="textMuted"
          className="flex-1"
          aria-label={isCited ? t('citedSender', { sender }) : sender}
        />
        <Text variant="caption" color="textMuted">
          {formatTime(sentAt)}
        </Text>
      </View>
      <MessageText text={text} highlights={highlights} />
    </View>
  );
}
