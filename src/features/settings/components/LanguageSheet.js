import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet, RadioRow, Sheet } from '../../../components/ui';
import { resolveLanguage } from '../../../i18n/languages';
import { useLocale } from '../../../i18n/locale-context';
import { useDevice } from '../../../lib/device-context';
import { useSettings } from '../../../lib/settings';
import { useSaveSettings } from '../use-save-settings';

const LANGUAGE_OPTIONS = ['system', 'he', 'en'];

/** Saves the language setting, after a warning if that restarts the app. LocaleProvider performs the restart. */
export function LanguageSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const { locale } = useDevice();
  const { language } = useLocale();
  const saveSettings = useSaveSettings();
  const [pendingOption, setPendingOption] = useState(null);

  function saveOption(option) {
    onClose();
    saveSettings({ language: option });
  }

  function selectOption(option) {
    if (resolveLanguage(option, locale) === language) saveOption(option);
    else setPendingOption(option);
  }

  if (!pendingOption) return <OptionSheet onSelect={selectOption} onClose={onClose} />;
  return (
    <ConfirmSheet
      title={t(`language.switchTo.${resolveLanguage(pendingOption, locale)}`)}
      message={t('language.restartMessage')}
      confirmLabel={t('language.restart')}
      isDanger={false}
      onConfirm={() => saveOption(pendingOption)}
      onClose={onClose}
    />
  );
}

function OptionSheet({ onSelect, onClose }) {
  const { t } = useTranslation('settings');
  const { settings } = useSettings();
  return (
    <Sheet title={t('language.title')} onClose={onClose}>
      <View role="radiogroup" className="-mx-3">
        {LANGUAGE_OPTIONS.map((option) => (
          <RadioRow
            key={option}
            title={t(`language.options.${option}`)}
            isSelected={option === settings.language}
            onPress={() => onSelect(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
