import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../i18n/use-error-message';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation('common');
  const getErrorMessage = useErrorMessage();
  const action = onRetry && { label: t('retry'), onPress: () => onRetry() };

  if (error.code === 'offline') {
    return (
      <EmptyState icon={WifiOff} tone="neutral" title={t('offline')} message={t('offlineMessage')} action={action} />
    );
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
