import { useEffect, useState } from 'react';

import { useDevice } from '../lib/device-context';
import { useSettings } from '../lib/settings';
import { getLanguageDirection, resolveLanguage } from './languages';
import { syncLayoutDirection } from './layout-direction';

/**
 * Returns the language to render. It follows the setting only once the layout direction matches, so Hebrew never appears
 * in a left-to-right layout before the reload. It is null while a start-up reload is pending.
 */
export function useAppliedLanguage() {
  const device = useDevice();
  const { settings } = useSettings();
  const language = resolveLanguage(settings.language, device.locale);
  const direction = getLanguageDirection(language);
  const [appliedLanguage, setAppliedLanguage] = useState(() =>
    device.layout.isRtl() === (direction === 'rtl') ? language : null,
  );

  useEffect(() => {
    syncLayoutDirection(device, direction).then(
      ({ isReloadPending }) => {
        if (!isReloadPending) setAppliedLanguage(language);
      },
      // The direction is stored natively, so after a failed reload it applies at the next start.
      () => setAppliedLanguage(language),
    );
  }, [device, language, direction]);

  return appliedLanguage;
}
