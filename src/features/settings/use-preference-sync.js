import { useEffect } from 'react';

import { useIsOnline } from '../../lib/connectivity';
import { useSettings } from '../../lib/settings';
import { useSession } from '../auth/use-session';
import { useUpdateProfile } from './api';

/**
 * Copies the phone's theme and language to the account whenever they differ. A request sent at the moment of the
 * change would be lost offline, or to the reload that a language change causes.
 */
export function usePreferenceSync() {
  const { language, theme } = useSettings().settings;
  const { user } = useSession();
  const isOnline = useIsOnline();
  const { mutate: updateProfile } = useUpdateProfile();
  const isOutdated = user !== null && (user.locale !== language || user.theme !== theme);

  useEffect(() => {
    if (isOnline && isOutdated) updateProfile({ locale: language, theme });
  }, [isOnline, isOutdated, language, theme, updateProfile]);
}
