import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '../../../components/ui';
import { UiProviders } from '../../../components/UiProviders';
import { useDevice } from '../../../lib/device-context';

/** The router's error boundary. It replaces the root layout, so it mounts the providers itself. */
export function CrashScreen({ retry }) {
  const { splash } = useDevice();

  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <UiProviders>
      <CrashMessage onRetry={retry} />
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
