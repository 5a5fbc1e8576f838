import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { useSettings } from '../../lib/settings';

/** Returns a function that stores setting changes, and tells the user if the phone's storage rejects them. */
export function useSaveSettings() {
  const { t } = useTranslation('settings');
  const { updateSettings } = useSettings();
  return (changes) => updateSettings(changes).catch(() => showToast({ message: t('saveFailed'), tone: 'danger' }));
}
