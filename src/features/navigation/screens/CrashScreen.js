import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '../../../components/ui';
import { UiProviders } from '../../../components/UiProviders';
import { useIsOnline } from '../../../lib/connectivity';
import { useDevice } from '../../../lib/device-context';
import { useServices } from '../../../lib/services-context';

/** The router's error boundary. It replaces the root layout, so it mounts the providers itself. */
export function CrashScreen({ retry }) {
  const { splash } = useDevice();
  const { queryClient } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    splash.hide();
  }, [splash]);

  function handleRetry() {
    // Cached data that makes a screen throw would do so again before its refetch. Offline, it cannot be replaced.
    if (isOnline) queryClient.removeQueries();
    retry();
  }

  return (
    <UiProviders>
      <CrashMessage onRetry={handleRetry} />
    </UiProviders>
  );
}

function CrashMessage({ onRetry }) {
  const { t } = useTranslation('common');
  return (
    <ScrollScreen hasOfflineBanner={false}>
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), onPress: onRetry }}
        className="grow justify-center"
      />
    </ScrollScreen>
  );
}
