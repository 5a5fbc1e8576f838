import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Tag, TagRow, Text } from '../../../components/ui';

const PROGRESS_BY_STATUS = { reading: 0.4, summarizing: 0.7 };

/** The progress of a Chat, the reason why it failed, or the item counts of its digest. */
export function ChatStatus({ chat }) {
  const { t } = useTranslation('chats');

  if (chat.status === 'done') return <ItemCounts itemCounts={chat.itemCounts} />;
  if (chat.status === 'failed') {
    return (
      <TagRow className="mt-1.5">
        <Tag icon={CircleAlert} tone="danger" label={t('errors:summarize_failed')} />
      </TagRow>
    );
  }

  const label = t(`status.${chat.status}`);
  return (
    <View className="mt-1.5 gap-1.5">
      <Text variant="tag" color="accentText">
        {label}
      </Text>
      <ProgressBar progress={PROGRESS_BY_STATUS[chat.status]} label={label} />
    </View>
  );
}

function ItemCounts({ itemCounts }) {
  const { t } = useTranslation('chats');
  const entries = Object.entries(itemCounts).filter(([, count]) => count > 0);
  return (
    <TagRow className="mt-1.5">
      {entries.length === 0 && <Tag label={t('noItems')} />}
      {entries.map(([type, count]) => (
        <Tag key={type} tone={type === 'todo' ? 'soft' : 'neutral'} label={t(`itemCounts.${type}`, { count })} />
      ))}
    </TagRow>
  );
}
