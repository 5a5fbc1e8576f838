import Quote from 'lucide-react-native/icons/quote';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadingState, Notice, RowList } from '../../../components/ui';
import { useIsOnline } from '../../../lib/connectivity';
import { useNow } from '../../../lib/use-now';
import { useSource } from '../api';
import { buildSourceRows, selectSourceMessages } from '../source-rows';
import { SourceRow } from './SourceRow';

const FALLBACK_ICONS = { expired: ShieldCheck, offline: Quote, failed: TriangleAlert };

export function SourceMessageList({ item, chat, header }) {
  const now = useNow();
  const isOnline = useIsOnline();
  const { data: source, error, refetch } = useSource(item.id);
  const selection = selectSourceMessages({ item, chat, source, error, isOnline, now });

  return (
    <RowList
      data={buildSourceRows(selection?.messages ?? [])}
      renderItem={({ item: row }) => <SourceRow row={row} />}
      ListHeaderComponent={
        <View className="gap-2">
          {header}
          {selection?.fallbackReason && <FallbackNotice reason={selection.fallbackReason} onRetry={refetch} />}
          {!selection && <LoadingState />}
        </View>
      }
    />
  );
}

function FallbackNotice({ reason, onRetry }) {
  const { t } = useTranslation('source');
  const isFailure = reason === 'failed';
  return (
    <Notice
      icon={FALLBACK_ICONS[reason]}
      message={t(`fallbacks.${reason}`)}
      tone={isFailure ? 'danger' : 'neutral'}
      action={isFailure ? { label: t('common:retry'), onPress: () => onRetry() } : undefined}
    />
  );
}
