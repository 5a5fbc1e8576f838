import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../lib/connectivity';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export function OfflineBanner() {
  const { t } = useTranslation('common');
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      className="mx-screen mb-1 flex-row items-center justify-center gap-2 rounded-tile bg-surface-muted px-3 py-1.5"
    >
      <Icon icon={WifiOff} size={15} />
      <Text variant="caption" className="shrink">
        {t('offlineBanner')}
      </Text>
    </View>
  );
}

/** Announces a lost connection to screen readers. A layout calls this once, as every mounted screen has a banner. */
export function useOfflineAnnouncement() {
  const { t } = useTranslation('common');
  useAnnouncement(useIsOnline() ? null : t('offlineBanner'));
}
