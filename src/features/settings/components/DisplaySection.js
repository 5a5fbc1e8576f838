import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel } from '../../../components/ui';
import { useSettings } from '../../../lib/settings';
import { LanguageSheet } from './LanguageSheet';
import { ThemePicker } from './ThemePicker';

export function DisplaySection() {
  const { t } = useTranslation('settings');
  const { settings } = useSettings();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <>
      <SectionLabel label={t('display')} />
      <RowGroup>
        <ThemePicker />
        <ListRow
          icon={Globe}
          title={t('language.title')}
          value={t(`language.options.${settings.language}`)}
          hasChevron
          onPress={() => setIsLanguageSheetOpen(true)}
        />
      </RowGroup>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </>
  );
}
