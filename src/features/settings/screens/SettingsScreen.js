import { useTranslation } from 'react-i18next';

import { PageTitle, ScrollScreen } from '../../../components/ui';
import { useSession } from '../../auth/use-session';
import { AccountSection } from '../components/AccountSection';
import { DisplaySection } from '../components/DisplaySection';
import { PrivacySection } from '../components/PrivacySection';
import { ProfileCard } from '../components/ProfileCard';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { user } = useSession();
  return (
    <ScrollScreen>
      <PageTitle eyebrow={t('common:appName')} title={t('common:tabs.settings')} />
      {user && <ProfileCard user={user} />}
      <DisplaySection />
      <PrivacySection />
      <AccountSection />
    </ScrollScreen>
  );
}
