import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Notice, ScrollScreen, Text, Wordmark } from '../../../components/ui';
import { LanguageSheet } from '../../settings/components/LanguageSheet';
import { useSession } from '../use-session';
import { DigestIllustration } from './DigestIllustration';
import { EmailForm } from './EmailForm';

export function EmailStep({ defaultEmail, onCodeSent }) {
  const { t } = useTranslation('auth');
  const { isExpired } = useSession();
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  // As the footer, the form stays above the keyboard while the introduction scrolls.
  return (
    <ScrollScreen hasOfflineBanner={false} footer={<EmailForm defaultEmail={defaultEmail} onCodeSent={onCodeSent} />}>
      <View className="grow justify-center gap-6">
        <View className="flex-row items-center justify-between">
          <Wordmark isLarge />
          <IconButton icon={Globe} label={t('settings:language.title')} onPress={() => setIsLanguageSheetOpen(true)} />
        </View>
        {isExpired && <Notice icon={Clock} tone="soft" message={t('sessionExpired')} />}
        <View className="px-1">
          <Text role="heading" variant="title">
            {t('headline')}
          </Text>
          <Text variant="subtitle">{t('subheadline')}</Text>
        </View>
        <DigestIllustration />
      </View>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </ScrollScreen>
  );
}
