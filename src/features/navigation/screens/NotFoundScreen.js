import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScrollScreen } from '../../../components/ui';
import { useSession } from '../../auth/use-session';

export function NotFoundScreen() {
  const { t } = useTranslation('common');
  const { user } = useSession();
  return (
    <ScrollScreen hasOfflineBanner={false}>
      <EmptyState
        icon={Compass}
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo(user ? '/' : '/sign-in') }}
        className="grow justify-center"
      />
    </ScrollScreen>
  );
}
