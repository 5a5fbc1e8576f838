import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { getLanguageDirection } from '../../i18n/languages';
import { useLocale } from '../../i18n/locale-context';
import { useFormatters } from '../../i18n/use-formatters';
import { useDevice } from '../../lib/device-context';
import { buildDigestText, buildItemText } from './share-text';

/** Returns stable `shareDigest(chat, items)` and `shareItem(item, chat)`, which show their own errors. */
export function useShareActions() {
  const { sharing } = useDevice();
  const { t } = useTranslation('share');
  const { language } = useLocale();
  const formatters = useFormatters();

  return useMemo(() => {
    const context = { t, formatters, direction: getLanguageDirection(language) };

    async function shareText(text) {
      try {
        await sharing.shareText(text);
      } catch {
        showToast({ message: t('failed'), tone: 'danger' });
      }
    }

    return {
      shareDigest: (chat, items) => shareText(buildDigestText({ chat, items, now: new Date() }, context)),
      shareItem: (item, chat) => shareText(buildItemText({ item, chat }, context)),
    };
  }, [formatters, language, sharing, t]);
}
